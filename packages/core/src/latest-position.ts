import {
  IMPOSSIBLE_SPEED,
  LONGEST_SILENCE,
  metresBetween,
  timeBetween,
  withoutSpikes,
  type Fix,
} from './geo.ts';
import { CLOCK_TOLERANCE } from './points.ts';
import { SECOND } from './seoul-time.ts';

/** Metres. A receiver that sees the sky does better; one that guesses from masts does worse. */
const USUAL_ERROR_AT_MOST = 100;
/** Metres that two good fixes of one place may lie apart. */
const JITTER = 100;

/** A vague fix counts only after a silence, and then only if it rules out the place known. */
function isTooVague(known: Fix, fix: Fix): boolean {
  const error = fix.accuracy ?? 0;
  if (error <= Math.max(USUAL_ERROR_AT_MOST, 2 * (known.accuracy ?? 0))) return false;
  return timeBetween(known, fix) <= LONGEST_SILENCE || metresBetween(known, fix) <= error;
}

const isWithinReach = (from: Fix, to: Fix): boolean =>
  metresBetween(from, to) <= JITTER + (IMPOSSIBLE_SPEED * timeBetween(from, to)) / SECOND;

export interface Whereabouts {
  believed: Fix;
  /** The last fix, if no van could have reached it. Should the next agree, `believed` was the stray. */
  doubted?: Fix;
}

/** Where a van is taken to be after one more fix. A late or stray one does not move it. */
export function afterFix(known: Whereabouts | undefined, fix: Fix): Whereabouts {
  if (!known) return { believed: fix };
  const { believed, doubted } = known;
  if (timeBetween(doubted ?? believed, fix) <= 0 || isTooVague(believed, fix)) return known;
  const isBorneOut = isWithinReach(believed, fix) || (doubted && isWithinReach(doubted, fix));
  return isBorneOut ? { believed: fix } : { believed, doubted: fix };
}

/** The last fix of a path that is not a stray. */
export const endOfPath = (path: readonly Fix[]): Fix | undefined =>
  withoutSpikes(path).reduce<Fix | undefined>(
    (known, fix) => (known && isTooVague(known, fix) ? known : fix),
    undefined,
  );

/** Where a van is, given the end of its stored path and the position that it last reported. */
export function latestPosition(stored?: Fix, reported?: Fix): Fix | undefined {
  if (!stored || !reported) return stored ?? reported;
  const lead = timeBetween(stored, reported);
  if (lead > 0) return afterFix({ believed: stored }, reported).believed;
  // A stored point keeps its phone's time, which may be a little ahead.
  return -lead <= CLOCK_TOLERANCE ? reported : afterFix({ believed: reported }, stored).believed;
}
