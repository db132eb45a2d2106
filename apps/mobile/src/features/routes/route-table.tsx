import { Direction } from '@pickup/core/contract/roster-entities';
import { formatDeparture } from '@pickup/core/timetable/times';
import type { ReactElement, ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/theme';
import type { Selection } from '@/ui/use-selection';
import { riderCount, type RouteRow } from './route-rows';
import { routesText } from './text';

function CrewAndMarks({ route }: { route: RouteRow }): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  return (
    <Inline gap={4} style={{ maxWidth: '100%' }}>
      {route.crewNames.length === 0 ? (
        <Chip tone="caution" icon="person" label={t.unassigned} />
      ) : (
        <Text variant="small">{route.crewNames.join(', ')}</Text>
      )}
      {route.substitutes.map(({ userId, userName, day }) => (
        <Chip
          key={userId + day}
          icon="swap"
          label={`${common.day(day)} ${t.substituteShort} ${userName}`}
        />
      ))}
      {route.visits.some(({ orderStated }) => !orderStated) && (
        <Chip icon="route" label={t.guessed} />
      )}
      {!route.departureStated && <Chip icon="clock" label={t.departureEstimated} />}
      {!route.ridersConfirmed && <Chip icon="people" label={t.ridersUnconfirmed} />}
      {!route.active && <Chip icon="offline" label={t.paused} />}
    </Inline>
  );
}

interface RouteTableProps {
  routes: readonly RouteRow[];
  selection: Selection<RouteRow>;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (route: RouteRow) => void;
  onMenu: (route: RouteRow) => void;
}

export function RouteTable({
  routes,
  selection,
  onOpen,
  onMenu,
  ...parts
}: RouteTableProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);

  function directionOf(route: RouteRow): string {
    const ways = [route, ...route.rides].map(({ direction }) => direction);
    return Direction.options
      .filter((direction) => ways.includes(direction))
      .map((direction) => common.direction[direction])
      .join(' · ');
  }
  const menuButton = (route: RouteRow): ReactNode => (
    <IconButton icon="more" label={t.more(route.name)} onPress={() => onMenu(route)} />
  );
  const departureOf = (route: RouteRow): string =>
    formatDeparture(route.departureTime, route.departureStated);
  const tickOf = (route: RouteRow): ReactElement => (
    <Checkbox
      hideLabel
      label={route.name}
      checked={selection.has(route)}
      onChange={(ticked) => selection.set([route], ticked)}
    />
  );

  const columns: TableColumn<RouteRow>[] = [
    { title: t.name, flex: 2.5, cell: ({ name }) => name },
    {
      title: t.time,
      cell: (route) => <Text variant="name">{departureOf(route) || '–'}</Text>,
    },
    { title: t.direction, flex: 1.2, cell: directionOf },
    { title: t.vehicle, cell: ({ vehicleName }) => vehicleName },
    { title: t.students, cell: (route) => riderCount([route]) },
    { title: t.chaperones, flex: 3, cell: (route) => <CrewAndMarks route={route} /> },
    { title: '', width: TARGET, cell: menuButton },
  ];

  return (
    <Table
      {...parts}
      items={routes}
      columns={columns}
      tick={tickOf}
      onOpen={onOpen}
      narrow={(route) => (
        <Row
          title={[departureOf(route), route.name].filter(Boolean).join('  ')}
          detail={[directionOf(route), route.vehicleName, t.count(riderCount([route]))]
            .filter(Boolean)
            .join(' · ')}
          end={
            <Inline gap={0} style={{ marginRight: -16 }}>
              {menuButton(route)}
              {tickOf(route)}
            </Inline>
          }
          onPress={() => onOpen(route)}
        >
          <CrewAndMarks route={route} />
        </Row>
      )}
    />
  );
}
