import { offsetBy, withoutSpikes, type Fix, type Position } from '../geo.ts';
import { millisOf, SECOND, type Moment } from '../seoul-time.ts';

/** Metres east and north of a route's origin. */
export interface Spot {
  x: number;
  y: number;
}

/** Where the van was, `t` seconds after its first fix. */
export interface TimedSpot extends Spot {
  t: number;
}

/** One trip's path, packed, since a server holds twenty for each van that is being watched. */
export interface Track {
  startedAt: number;
  length: number;
  packed: Float32Array;
}

/** Metres within which two fixes may be one place, given a receiver's error and a kerb's length. */
export const SAME_PLACE = 100;

export function spotOf({ lat, lng }: Position, origin: Position): Spot {
  const metreAway = offsetBy(origin, 1, 1);
  return {
    x: (lng - origin.lng) / (metreAway.lng - origin.lng),
    y: (lat - origin.lat) / (metreAway.lat - origin.lat),
  };
}

/** Takes at least one fix, in time order. */
export function trackOf(path: readonly Fix[], origin: Position): Track {
  const fixes = withoutSpikes(path);
  const startedAt = millisOf(fixes[0]?.recordedAt ?? 0);
  const numbers = fixes.flatMap((fix) => {
    const { x, y } = spotOf(fix, origin);
    return [(millisOf(fix.recordedAt) - startedAt) / SECOND, x, y];
  });
  return { startedAt, length: fixes.length, packed: new Float32Array(numbers) };
}

export const secondsInto = (track: Track, moment: Moment): number =>
  (millisOf(moment) - track.startedAt) / SECOND;

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));

/** An index past either end gives the fix at that end. */
export function fixOf({ packed, length }: Track, index: number): TimedSpot {
  const at = 3 * clamp(index, 0, length - 1);
  return { t: packed[at] ?? 0, x: packed[at + 1] ?? 0, y: packed[at + 2] ?? 0 };
}

export const lastFixOf = (track: Track): TimedSpot => fixOf(track, track.length - 1);

export const distance = (a: Spot, b: Spot): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

const partWay = (a: TimedSpot, b: TimedSpot, share: number): TimedSpot => ({
  t: a.t + share * (b.t - a.t),
  x: a.x + share * (b.x - a.x),
  y: a.y + share * (b.y - a.y),
});

/** The point between two fixes that is nearest to a spot. */
export function nearestBetween(a: TimedSpot, b: TimedSpot, spot: Spot): TimedSpot {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const share = ((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  return partWay(a, b, clamp(share, 0, 1));
}

/** The index of the last fix at or before `t`; -1 if there is none. */
function indexAt(track: Track, t: number): number {
  let [low, high] = [-1, track.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (fixOf(track, middle).t <= t) low = middle;
    else high = middle;
  }
  return low;
}

export function spotAt(track: Track, t: number): Spot {
  const index = indexAt(track, t);
  const [a, b] = [fixOf(track, index), fixOf(track, index + 1)];
  return a.t === b.t ? a : partWay(a, b, (t - a.t) / (b.t - a.t));
}

/** Whether some fix is near enough in time to say where the van was. */
export function seenAt(track: Track, t: number): boolean {
  const index = indexAt(track, t);
  return [index, index + 1].some((near) => Math.abs(fixOf(track, near).t - t) <= 45);
}

/** The direction, in radians, in which the van came to where it was; null if it had not moved. */
export function headingAt(track: Track, t: number): number | null {
  const here = spotAt(track, t);
  for (let index = indexAt(track, t); index >= 0; index--) {
    const from = fixOf(track, index);
    if (distance(from, here) > SAME_PLACE) return Math.atan2(here.y - from.y, here.x - from.x);
  }
  return null;
}

/** When the van was last seen where its trip began; null if it is still there. */
export function departureOf(track: Track): number | null {
  for (let index = 1; index < track.length; index++) {
    if (distance(fixOf(track, 0), fixOf(track, index)) > SAME_PLACE) {
      return fixOf(track, index - 1).t;
    }
  }
  return null;
}

/** The moment at which a van left the place where its trip began; null while it is still there. */
export function setOutAt(path: readonly Fix[]): number | null {
  if (!path[0]) return null;
  const track = trackOf(path, path[0]);
  const departure = departureOf(track);
  return departure === null ? null : track.startedAt + departure * SECOND;
}

/** The last fix before each time that the van came within so many metres of a spot. */
export function approachesTo(track: Track, spot: Spot, metres: number): TimedSpot[] {
  const approaches: TimedSpot[] = [];
  for (let index = 1; index < track.length; index++) {
    const from = fixOf(track, index - 1);
    const nearest = nearestBetween(from, fixOf(track, index), spot);
    if (distance(nearest, spot) <= metres) approaches.push(from);
  }
  return approaches;
}
