import { FEWEST_TRIPS, median } from '../forecast/statistics.ts';
import type { WatchedVisit } from './visits.ts';

/** For each past trip, when each visit was first and last tapped, in milliseconds from its start. */
export type PastTaps = readonly Record<string, { first: number; last: number }>[];

/** What past trips took between any two visits. It is packed, since a server holds one for each van. */
export interface Pace {
  keys: readonly string[];
  /** For each pair of keys: how many trips made both, and their median milliseconds. */
  legs: Int32Array;
}

export function paceOf(pastTaps: PastTaps): Pace {
  const keys = [...new Set(pastTaps.flatMap(Object.keys))];
  const timesOf = keys.map((key) => pastTaps.map((trip) => trip[key]));
  const legs = timesOf.flatMap((ends, later) =>
    timesOf.slice(0, later).flatMap((starts) => {
      const driven: number[] = [];
      starts.forEach((start, trip) => {
        const end = ends[trip];
        if (start && end) driven.push(Math.max(0, end.first - start.last, start.first - end.last));
      });
      return [driven.length, median(driven)];
    }),
  );
  return { keys, legs: Int32Array.from(legs) };
}

export const NO_PACE = paceOf([]);

function usualLeg({ keys, legs }: Pace, from: string, to: string): { trips: number; time: number } {
  const pair = [keys.indexOf(from), keys.indexOf(to)];
  const [earlier, later] = [Math.min(...pair), Math.max(...pair)];
  if (earlier < 0) return { trips: 0, time: 0 };
  const pairsBefore = (later * (later - 1)) / 2 + earlier;
  return { trips: legs[2 * pairsBefore] ?? 0, time: legs[2 * pairsBefore + 1] ?? 0 };
}

/**
 * The milliseconds between two visits; null if nothing is planned or learned. A plan counts for more
 * than a trip or two, and for less than a habit.
 */
export function legBetween(pace: Pace, from: WatchedVisit, to: WatchedVisit): number | null {
  if (from.key === to.key) return 0;
  const { trips, time } = usualLeg(pace, from.key, to.key);
  if (trips < FEWEST_TRIPS && from.plannedAt && to.plannedAt)
    return Math.abs(to.plannedAt - from.plannedAt);
  return trips > 0 ? time : null;
}
