import type { Stop } from '@pickup/core/contract/stops';
import type { Position } from '@pickup/core/geo';
import type { ReactNode } from 'react';
import { MapView, type Pin } from '@/map';

interface RouteMapProps {
  /** One for each visit, in driving order; undefined for a visit whose stop is not saved yet. */
  stops: readonly (Stop | undefined)[];
  chosenId?: string;
  /** Where it opens while none of the stops has a pin. */
  near?: Position;
  onPick?: (position: Position) => void;
}

/** A route's pins, numbered as they are visited. No line joins them: the road between is not known. */
export function RouteMap({ stops, chosenId, near, onPick }: RouteMapProps): ReactNode {
  const pins = stops.flatMap((stop, index): Pin[] => {
    const numbers = stops.flatMap((other, place) => (other?.id === stop?.id ? place + 1 : []));
    if (!stop?.pin || numbers[0] !== index + 1) return [];
    return [
      { ...stop.pin, label: numbers.join(' · '), look: stop.id === chosenId ? 'chosen' : 'stop' },
    ];
  });
  if (pins.length === 0 && !onPick) return null;
  return (
    <MapView drawing={{ stretches: [], pins, near }} onPick={onPick} style={{ height: 300 }} />
  );
}
