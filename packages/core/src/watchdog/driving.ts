import { metresBetween, timeBetween, type Fix } from '../geo.ts';
import { millisOf, SECOND } from '../seoul-time.ts';
import { steadyFixes } from './steady-fixes.ts';

/** Metres a second: twice a walk, and more than a parked phone's fixes wander. */
const SLOWEST_DRIVE = 2.7;
/** The share of its road that a van gains as the crow flies. Fixes that jump gain less. */
const HEADWAY = 0.7;

function isDrive(first: Fix, middle: Fix, last: Fix): boolean {
  const [there, onward] = [metresBetween(first, middle), metresBetween(middle, last)];
  const speeds = [there / timeBetween(first, middle), onward / timeBetween(middle, last)];
  return (
    Math.min(...speeds) * SECOND >= SLOWEST_DRIVE &&
    metresBetween(first, last) >= HEADWAY * (there + onward)
  );
}

/** When a path last showed its van driving; null if it never did. */
export function lastDrivingAt(path: readonly Fix[]): number | null {
  const fixes = steadyFixes(path);
  const fix = fixes.findLast((middle, index) => {
    const [first, last] = [fixes[index - 1], fixes[index + 1]];
    return first && last && isDrive(first, middle, last);
  });
  return fix ? millisOf(fix.recordedAt) : null;
}
