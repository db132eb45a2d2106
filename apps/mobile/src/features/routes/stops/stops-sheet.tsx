import { listRoutes } from '@pickup/core/contract/routes';
import { listStops, type Stop } from '@pickup/core/contract/stops';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useDayInView } from '@/ui/use-day-in-view';
import { RouteMap } from './route-map';
import { StopForm } from './stop-form';
import { stopsText } from './text';

interface StopsSheetProps {
  routeId: string;
  /** For use above the route's own form, which has the names. */
  pinOnly?: boolean;
  onClose: () => void;
}

export function StopsSheet({ routeId, pinOnly, onClose }: StopsSheetProps): ReactNode {
  const t = useText(stopsText);
  const { day } = useDayInView();
  const { data: routes = [] } = useAnswer(listRoutes, { query: { day } });
  const query = useAnswer(listStops);
  const [opened, setOpened] = useState<Stop>();
  const route = routes.find(({ id }) => id === routeId);
  if (!route) return null;

  const visited = route.visits.map(({ stopId }) => query.data?.find(({ id }) => id === stopId));
  const othersAt = ({ id }: Stop): number =>
    routes.filter((it) => it !== route && it.visits.some(({ stopId }) => stopId === id)).length;
  const rowOf = (stop: Stop | undefined, index: number): ReactNode =>
    stop && (
      <Row
        key={index}
        title={`${index + 1}. ${stop.name}`}
        detail={othersAt(stop) > 0 ? t.sharedWith(othersAt(stop)) : undefined}
        end={
          <View>
            {stop.pin ? (
              <Chip tone="done" icon="pin" label={t.pinned} />
            ) : (
              <Chip label={t.unpinned} />
            )}
          </View>
        }
        onPress={() => setOpened(stop)}
      />
    );

  return (
    <Sheet title={`${route.name} · ${t.title}`} onClose={onClose}>
      <Loaded query={query}>
        {(stops) => (
          <>
            {visited.length === 0 && <Text color="inkSoft">{t.none}</Text>}
            <RouteMap stops={visited} />
            <View>{visited.map(rowOf)}</View>
            {opened && (
              <StopForm
                route={route}
                stop={opened}
                stops={stops}
                shared={othersAt(opened) > 0}
                pinOnly={pinOnly}
                onClose={() => setOpened(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
