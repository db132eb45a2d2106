import { offsetBy, type Position } from '@pickup/core/geo';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Trace } from '../../src/replay/traces.ts';

const ACADEMY = { lat: 37.5, lng: 127 };
const HALT = 30 * SECOND;
const FIX_INTERVAL = 5 * SECOND;

interface Road {
  route: string;
  drivingMinutes: number;
  /** How far along the road each stop is, from 0 to 1. */
  shares: number[];
  placeAt: (share: number) => Position;
}

const ROADS: Road[] = [
  {
    route: 'a ring',
    drivingMinutes: 12,
    shares: [0, 0.15, 0.3, 0.5, 0.6, 0.8, 1],
    placeAt: (share) =>
      offsetBy(ACADEMY, 800 * Math.sin(2 * Math.PI * share), 800 * Math.cos(2 * Math.PI * share)),
  },
  {
    // It passes its later stops on the way out, on the other side of the road.
    route: 'out and back',
    drivingMinutes: 14,
    shares: [0, 0.1, 0.3, 0.6, 0.75, 0.85, 1],
    placeAt: (share) => offsetBy(ACADEMY, 6000 * Math.min(share, 1 - share), share > 0.5 ? 15 : 0),
  },
];

function traceOf({ route, drivingMinutes, shares, placeAt }: Road, pace: number): Trace {
  const trip = `${route} at ${pace}`;
  const driving = drivingMinutes * MINUTE * pace;
  const times = shares.map((share, stop) => Math.round(share * driving + stop * HALT));
  const fixes = Array.from({ length: Math.ceil(times.at(-1)! / FIX_INTERVAL) + 1 }, (_, index) => {
    const recordedAt = index * FIX_INTERVAL;
    const stop = times.findLastIndex((time) => time <= recordedAt);
    const driven = Math.max(0, recordedAt - times[stop]! - HALT);
    return { trip, route, recordedAt, ...placeAt(shares[stop]! + driven / driving) };
  });
  const stops = shares.map((share, stop) => {
    const timetableMinute = Math.round(share * drivingMinutes + (stop * HALT) / MINUTE);
    return { route, stop, name: String(stop), timetableMinute, ...placeAt(share) };
  });
  const arrivals = times.map((arrivedAt, stop) => ({ trip, stop, arrivedAt }));
  return { trip, route, fixes, stops, arrivals };
}

export const INVENTED_LOOPS = ROADS.flatMap((road) =>
  [0.85, 0.95, 1, 1.1, 1.25].map((pace) => traceOf(road, pace)),
);
