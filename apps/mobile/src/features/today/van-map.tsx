import { listAlerts } from '@pickup/core/contract/alerts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { MapView, type Pin } from '@/map';
import { useText } from '@/text';
import { Empty } from '@/ui/states';
import { RADIUS, useColors, useIsWide } from '@/ui/theme';
import { todayText } from './text';
import { useVans } from './use-vans';

/** With `onlyRouteIds`, the vans of those routes alone. */
export function VanMap({ onlyRouteIds }: { onlyRouteIds?: string[] }): ReactNode {
  const t = useText(todayText);
  const { sunken } = useColors();
  const wide = useIsWide();
  const alerts = useAnswer(listAlerts).data ?? [];
  const pins = useVans().flatMap(
    ({ routeId, tripId, routeName, position, age, stale }): Pin | [] => {
      if (!position || !age || onlyRouteIds?.includes(routeId) === false) return [];
      const alarmed = alerts.some((alert) => alert.tripId === tripId);
      const { lat, lng } = position;
      return {
        lat,
        lng,
        label: routeName,
        detail: age,
        look: alarmed ? 'alarm' : stale ? 'stale' : 'van',
      };
    },
  );

  if (pins.length > 0) {
    return <MapView drawing={{ stretches: [], pins }} style={wide ? styles.pane : styles.strip} />;
  }
  return (
    wide && (
      <View style={[styles.pane, { backgroundColor: sunken }]}>
        <Empty icon="pin" title={t.noVans} message={t.noVansAdvice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center', borderRadius: RADIUS },
  strip: { height: 280 },
});
