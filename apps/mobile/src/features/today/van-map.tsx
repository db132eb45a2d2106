import { listAlerts } from '@pickup/core/contract/alerts';
import type { Today } from '@pickup/core/contract/today';
import { vanOf } from '@pickup/core/runs/trip-rules';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAnswer } from '@/api/queries';
import { MapView, type Pin } from '@/map';
import { useMovingVans, usePick } from './picked-vans';
import { useVans } from './use-vans';

interface VanMapProps {
  today: Today;
  /** The vans on these trips alone. */
  onlyTripIds?: string[];
  style: StyleProp<ViewStyle>;
}

/** It takes room only while a van is out and has a position. */
export function VanMap({ today, onlyTripIds, style }: VanMapProps): ReactNode {
  useMovingVans();
  usePick(onlyTripIds ?? []);
  const alerts = useAnswer(listAlerts).data ?? [];
  const trips = new Map(today.runs.map(({ trip }) => [trip?.id, trip]));
  function vanOn(tripId: string): string {
    const trip = trips.get(tripId);
    return trip ? vanOf(trip) : tripId;
  }
  const wanted = onlyTripIds?.map(vanOn);

  // Between two loops a van is on two trips, and its freshest fix is set last.
  const seen = useVans().sort((a, b) => (b.position?.ageMs ?? 0) - (a.position?.ageMs ?? 0));
  const pins = new Map<string, Pin>();
  for (const { tripId, routeName, position, age, stale } of seen) {
    const van = vanOn(tripId);
    if (!position || !age || wanted?.includes(van) === false) continue;
    const calmLook = stale ? 'stale' : 'van';
    pins.set(van, {
      id: van,
      lat: position.lat,
      lng: position.lng,
      label: trips.get(tripId)?.vehicleName || routeName,
      detail: age,
      look: alerts.some(({ vanId }) => vanId === van) ? 'alarm' : calmLook,
    });
  }
  return (
    pins.size > 0 && <MapView drawing={{ stretches: [], pins: [...pins.values()] }} style={style} />
  );
}
