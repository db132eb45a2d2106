import { metresBetween, type Fix } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf } from '../seoul-time.ts';

export interface MeasuredFix extends Fix {
  /** In metres. */
  accuracy?: number | null;
}

/** Metres. A parked phone's fixes wander by 30 m, and now and then by three times that. */
const WANDER = 100;
const FIXES_TO_FIND_THE_SPOT = 9;

const middle = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

/**
 * The span for which a path shows the van where it last was, or null if it was last seen moving.
 * It takes two fixes in a row to show movement, since one alone may be a stray.
 */
export function lastStandstill(
  path: readonly MeasuredFix[],
): { from: number; until: number } | null {
  const latest = path.slice(-FIXES_TO_FIND_THE_SPOT);
  const spot = {
    lat: middle(latest.map(({ lat }) => lat)),
    lng: middle(latest.map(({ lng }) => lng)),
  };
  const away = path.map((fix) => metresBetween(fix, spot) > Math.max(WANDER, fix.accuracy ?? 0));
  const lastMoving = away.findLastIndex((isAway, index) => isAway && away[index - 1]);
  const still = path.filter((_, index) => index > lastMoving && !away[index]);
  const [first, last] = [still.at(0), still.at(-1)];
  if (!first || !last) return null;
  // A fix speaks only until the next is due: silence is no proof of standing still.
  return { from: millisOf(first.recordedAt), until: millisOf(last.recordedAt) + POINT_INTERVAL };
}
