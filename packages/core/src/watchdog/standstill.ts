import { metresBetween, type Fix } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf, SECOND } from '../seoul-time.ts';

export interface MeasuredFix extends Fix {
  /** In metres. */
  accuracy?: number | null;
}

/** Metres. A parked phone's fixes wander by 30 m, and now and then by three times that. */
const WANDER = 100;
/** A slowing van is within that distance of its spot for about this long before it stops. */
const ROLLING_IN = 15 * SECOND;
const FIXES_TO_FIND_THE_SPOT = 9;

const middle = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

/**
 * The span for which a path shows the van where it last was, or null if it was last seen moving.
 * It takes three fixes in a row to show movement, since one or two may be strays.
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
  const lastMoving = away.findLastIndex(
    (isAway, index) => isAway && away[index - 1] && away[index - 2],
  );
  const still = path.filter((_, index) => index > lastMoving && !away[index]);
  const [first, last] = [still.at(0), still.at(-1)];
  if (!first || !last) return null;
  // A fix speaks only until the next is due: silence is no proof of standing still.
  return {
    from: millisOf(first.recordedAt) + ROLLING_IN,
    until: millisOf(last.recordedAt) + POINT_INTERVAL,
  };
}
