import { landmarkAt, type Landmark } from '../forecast/landmarks.ts';
import { metresBetween } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf } from '../seoul-time.ts';
import type { Presence } from './foresight.ts';
import type { MeasuredFix } from './standstill.ts';
import type { WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';

/** Metres. A fix that admits a greater error cannot tell one stop from the next. */
const WORST_ACCURACY = 100;
/** Metres. A path that is this much longer for one fix has jumped there and back. */
const LONGEST_DETOUR = 300;

/** The fixes that can be believed to the nearest stop. */
export function steadyFixes(path: readonly MeasuredFix[]): MeasuredFix[] {
  const accurate = path.filter(({ accuracy }) => (accuracy ?? 0) <= WORST_ACCURACY);
  const detours = accurate.map((fix, index) => {
    const [before, after] = [accurate[index - 1], accurate[index + 1]];
    if (!before || !after) return 0;
    return metresBetween(before, fix) + metresBetween(fix, after) - metresBetween(before, after);
  });
  // A jump makes its neighbours look like detours too, though like shorter ones.
  return accurate.filter((_, index) => {
    const [before = 0, own = 0, after = 0] = [-1, 0, 1].map((step) => detours[index + step]);
    return own < Math.max(LONGEST_DETOUR, before, after);
  });
}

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
