import { POINT_INTERVAL } from '../points.ts';
import { millisOf } from '../seoul-time.ts';
import type { Presence } from './foresight.ts';
import { landmarkAt, type Landmark } from './landmark.ts';
import { steadyFixes } from './steady-fixes.ts';
import type { WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';

/** Where the van was when this visit was last tapped. */
export function placeOfTap(
  { path }: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): Landmark | null {
  const tap = progress.findLast((it) => it.visit === visit);
  if (!tap) return null;
  const fix = steadyFixes(path).findLast(
    ({ recordedAt }) => Math.abs(millisOf(recordedAt) - tap.at) <= POINT_INTERVAL,
  );
  return fix ? landmarkAt(fix) : null;
}
