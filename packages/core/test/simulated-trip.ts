import { offsetBy, type Position } from '../src/geo.ts';
import { POINT_INTERVAL } from '../src/points.ts';
import { SECOND } from '../src/seoul-time.ts';

/** Metres from the academy. The van stands here for `halt` seconds, and taps if `stop` is named. */
export interface Waypoint {
  east: number;
  north: number;
  stop?: string;
  halt?: number;
}

export interface SimulatedTrip {
  fixes: (Position & { recordedAt: number })[];
  taps: { stop: string; at: number }[];
}

export const placeOf = ({ north, east }: Waypoint): Position =>
  offsetBy({ lat: 37.4996, lng: 127.0628 }, north, east);

/** Drives straight from each waypoint to the next, at `speed` metres a second. */
export function simulateTrip(way: readonly Waypoint[], start: number, speed = 8): SimulatedTrip {
  const trip: SimulatedTrip = { fixes: [], taps: [] };
  let now = start;

  function move(from: Waypoint, to: Waypoint, seconds: number): void {
    const end = now + Math.round(seconds * SECOND);
    for (let at = start + trip.fixes.length * POINT_INTERVAL; at < end; at += POINT_INTERVAL) {
      const share = (at - now) / (end - now);
      const east = from.east + share * (to.east - from.east);
      const north = from.north + share * (to.north - from.north);
      trip.fixes.push({ ...placeOf({ east, north }), recordedAt: at });
    }
    now = end;
  }

  way.forEach((to, index) => {
    const from = way[index - 1] ?? to;
    move(from, to, Math.hypot(to.east - from.east, to.north - from.north) / speed);
    if (to.stop) trip.taps.push({ stop: to.stop, at: now });
    move(to, to, to.halt ?? 0);
  });
  return trip;
}
