import { FEWEST_TRIPS } from './predict.ts';
import { median } from './statistics.ts';

/** For each past trip, when each stop was first and last tapped, in milliseconds from its start. */
export type PastTaps = readonly Record<string, { first: number; last: number }>[];

/** The usual milliseconds between two stops, or null while too few trips have made both. */
export function usualLeg(pastTaps: PastTaps, from: string, to: string): number | null {
  const legs = pastTaps.flatMap(({ [from]: start, [to]: end }) =>
    start && end ? Math.max(0, end.first - start.last, start.first - end.last) : [],
  );
  return legs.length < FEWEST_TRIPS ? null : median(legs);
}
