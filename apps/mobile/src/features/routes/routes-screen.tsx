import { getAcademy } from '@pickup/core/contract/academy';
import { Direction, type Ride, type Route } from '@pickup/core/contract/roster-entities';
import { listRoutes, listSubstitutes, type Substitute } from '@pickup/core/contract/routes';
import { listStaff } from '@pickup/core/contract/staff';
import { listStudents } from '@pickup/core/contract/students';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { NextSetupStep } from '@/features/academy';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { RouteForm } from './route-form';
import { RouteMenu } from './route-menu';
import { routesText } from './text';

export function RoutesScreen(): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const wide = useIsWide();
  const query = useAnswer(listRoutes);
  const { data: staff = [] } = useAnswer(listStaff);
  const { data: students = [] } = useAnswer(listStudents);
  const { data: substitutes = [] } = useAnswer(listSubstitutes);
  const vehicles = useAnswer(getAcademy).data?.vehicles ?? [];
  const [editing, setEditing] = useState<{ route?: Versioned<Route> }>();
  const [menuOf, setMenuOf] = useState<Route>();

  const ridesOf = (route?: Route): Ride[] =>
    students.flatMap(({ rides }) => rides.filter(({ routeId }) => routeId === route?.id));
  const ridersOf = ({ id }: Route): number =>
    students.filter(({ rides }) => rides.some(({ routeId }) => routeId === id)).length;
  const substitutesOf = ({ id }: Route): Substitute[] =>
    substitutes.filter(({ routeId }) => routeId === id);
  function directionOf(route: Route): string {
    const ways = [route, ...ridesOf(route)].map(({ direction }) => direction);
    return Direction.options
      .filter((direction) => ways.includes(direction))
      .map((direction) => common.direction[direction])
      .join(' · ');
  }
  const vehicleOf = ({ vehicleId }: Route): string =>
    vehicles.find(({ id }) => id === vehicleId)?.name ?? '';
  const menuButton = (route: Route): ReactNode => (
    <IconButton icon="more" label={t.more(route.name)} onPress={() => setMenuOf(route)} />
  );

  const chaperoneIdsOf = ({ chaperoneIds, vehicleId }: Route): string[] => [
    ...chaperoneIds,
    ...(vehicles.find(({ id }) => id === vehicleId)?.chaperoneIds ?? []),
  ];
  const crewOf = (route: Route): ReactNode => (
    <Inline gap={4} style={{ maxWidth: '100%' }}>
      {chaperoneIdsOf(route).length === 0 ? (
        <Chip tone="caution" icon="person" label={t.unassigned} />
      ) : (
        <Text variant="small">
          {staff
            .flatMap(({ id, name }) => (chaperoneIdsOf(route).includes(id) ? name : []))
            .join(', ')}
        </Text>
      )}
      {substitutesOf(route).map(({ userId, userName, day }) => (
        <Chip
          key={userId + day}
          icon="swap"
          label={`${common.day(day)} ${t.substituteShort} ${userName}`}
        />
      ))}
      {route.visits.some(({ orderStated }) => !orderStated) && (
        <Chip icon="route" label={t.guessed} />
      )}
      {!route.ridersConfirmed && <Chip icon="people" label={t.ridersUnconfirmed} />}
      {!route.active && <Chip icon="offline" label={t.paused} />}
    </Inline>
  );

  const columns: TableColumn<Versioned<Route>>[] = [
    { title: t.name, flex: 2.5, cell: ({ name }) => name },
    {
      title: t.time,
      flex: 1.2,
      cell: ({ departureTime }) => <Text variant="name">{departureTime ?? '–'}</Text>,
    },
    { title: t.direction, cell: directionOf },
    { title: t.vehicle, cell: vehicleOf },
    { title: t.students, cell: ridersOf },
    { title: t.chaperones, flex: 3, cell: crewOf },
    { title: '', flex: 0.7, cell: menuButton },
  ];
  const add = <Button kind="primary" icon="plus" label={t.add} onPress={() => setEditing({})} />;

  return (
    <Screen title={t.title} width="full" scroll={false} actions={wide && add} footer={!wide && add}>
      <Loaded query={query}>
        {(routes) => (
          <Table
            items={routes}
            columns={columns}
            header={<NextSetupStep />}
            narrow={(route) => (
              <Row
                title={[route.departureTime, route.name].filter(Boolean).join('  ')}
                detail={[directionOf(route), vehicleOf(route), t.count(ridersOf(route))]
                  .filter(Boolean)
                  .join(' · ')}
                end={menuButton(route)}
                onPress={() => setEditing({ route })}
              >
                {crewOf(route)}
              </Row>
            )}
            empty={<Empty icon="route" title={t.none} message={t.noneAdvice} />}
            onOpen={(route) => setEditing({ route })}
          />
        )}
      </Loaded>
      {editing && (
        <RouteForm
          route={editing.route}
          staff={staff}
          vehicles={vehicles}
          rides={ridesOf(editing.route)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {menuOf && (
        <RouteMenu
          route={menuOf}
          staff={staff}
          riders={ridersOf(menuOf)}
          substitutes={substitutesOf(menuOf)}
          onClose={() => setMenuOf(undefined)}
        />
      )}
    </Screen>
  );
}
