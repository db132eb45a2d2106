import type { Position } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import type { TimedFix, Itinerary } from '../../src/replay/script.ts';
import { ACADEMY, type InventedVan } from './hanbit.ts';

/** From one stop to the next, or a little less. */
export const USUAL_LEG = 105 * SECOND;
const legTime = (): number => Math.round(USUAL_LEG * (1 - Math.random() / 5));

/** One loop of an invented van, a little quicker or slower each time. */
export function inventItinerary(van: InventedVan, departsAt: number): Itinerary {
  const fixes: TimedFix[] = [];
  let from: TimedFix = { ...ACADEMY, at: departsAt };

  function driveTo({ lat, lng }: Position): number {
    const arrivesAt = from.at + legTime();
    for (
      let at = departsAt + fixes.length * POINT_INTERVAL;
      at <= arrivesAt;
      at += POINT_INTERVAL
    ) {
      const share = (at - from.at) / (arrivesAt - from.at);
      const between = (start: number, end: number): number => start + (end - start) * share;
      fixes.push({ at, lat: between(from.lat, lat), lng: between(from.lng, lng) });
    }
    from = { lat, lng, at: arrivesAt };
    return arrivesAt;
  }

  const arrivals = new Map(van.stops.map((stop) => [stop.name, driveTo(stop)]));
  return { departsAt, arrivals, returnsAt: driveTo(ACADEMY), fixes };
}
