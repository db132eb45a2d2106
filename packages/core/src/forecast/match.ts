import { distance, fixOf, headingAt, nearestBetween, spotAt, type Track } from './track.ts';

export interface Match {
  /** Seconds into the other trip. */
  t: number;
  /** In metres: 0 when both trips came to the very same spot in the very same way. */
  mismatch: number;
}

/** Fixes 30 s apart cut corners, so two trips along one road can lie this many metres apart. */
const SAME_ROAD = 250;

/** Where the van was a while ago tells a halt from a drive, and one pass of a road from another. */
const LOOKS_BACK = [30, 60, 120, 240].map((seconds) => ({ seconds, weight: 10 / seconds }));

const opposed = (a: number | null, b: number | null): boolean =>
  a !== null && b !== null && Math.cos(a - b) < -0.5;

/** The moment, from `earliest` on, at which another trip was where this one was at `t`. */
export function matchMoment(track: Track, t: number, other: Track, earliest = 0): Match | null {
  const here = spotAt(track, t);
  const heading = headingAt(track, t);
  const trail = LOOKS_BACK.map(({ seconds, weight }) => ({
    seconds,
    weight,
    spot: spotAt(track, t - seconds),
  }));

  let best: Match | null = null;
  for (let index = 1; index < other.length; index++) {
    const end = fixOf(other, index);
    if (end.t < earliest) continue;
    const near = nearestBetween(fixOf(other, index - 1), end, here);
    let mismatch = distance(here, near);
    if (mismatch > SAME_ROAD) continue;
    for (const { seconds, weight, spot } of trail) {
      mismatch += weight * distance(spot, spotAt(other, near.t - seconds));
    }
    if (mismatch < (best?.mismatch ?? Infinity) && !opposed(heading, headingAt(other, near.t))) {
      best = { t: near.t, mismatch };
    }
  }
  return best;
}
