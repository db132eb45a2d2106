import { offsetBy, type Position } from '../geo.ts';
import type { LearnedRoute } from './learn.ts';
import { matchMoment } from './match.ts';
import { FEWEST_TRIPS } from './predict.ts';
import { median } from './statistics.ts';
import { headingAt, lastFixOf, SAME_PLACE, seenAt, spotAt, type Track } from './track.ts';

/** Where a stop is. */
export interface Landmark extends Position {
  /** The direction, in radians, in which the van comes to it; null if no trip has shown that. */
  heading: number | null;
  /** Metres within which a van that is at the stop may be. */
  radius: number;
}

/** A place that a person has pinned, or where the van itself was just seen. */
export const landmarkAt = ({ lat, lng }: Position): Landmark => ({
  lat,
  lng,
  heading: null,
  radius: 1.2 * SAME_PLACE,
});

interface TapOnTrack {
  track: Track;
  t: number;
}

/** Taps far from the others have been left out by now, so these agree on the place. */
const FEWEST_TAPS = 2;
/** Metres that a van may cover before a late tap. The more taps, the nearer the first is to the stop. */
const LATE_TAP_DISTANCE = 400;
/** Seconds. A tap further ahead of the usual one than this was made by mistake. */
const EARLIEST_TAP = 60;

/** Taps come late more often than early, so the first along the road is the nearest to the stop. */
function nearestToStop(taps: readonly TapOnTrack[]): TapOnTrack | undefined {
  const remaining = ({ track, t }: TapOnTrack): number => lastFixOf(track).t - t;
  const road = taps.reduce((a, b) => (remaining(a) > remaining(b) ? a : b)).track;
  const alongRoad = taps
    .flatMap((tap) => {
      const match = matchMoment(tap.track, Math.min(tap.t, lastFixOf(tap.track).t), road);
      return match ? { tap, t: match.t } : [];
    })
    .sort((a, b) => a.t - b.t);
  const usual = median(alongRoad.map(({ t }) => t));
  // A path stops short of the tap that ends its trip, so such a tap only seems to be early.
  return alongRoad.find(({ tap, t }) => t >= usual - (remaining(tap) > 0 ? EARLIEST_TAP : 0))?.tap;
}

/** The stops whose place enough trips have borne out. */
export function landmarksOf({ origin, stops, trips }: LearnedRoute): Map<string, Landmark> {
  const landmarks = new Map<string, Landmark>();
  for (const stop of stops.keys()) {
    const taps = trips.flatMap(({ track, visits }) => {
      const passing = visits.get(stop);
      return passing?.tapped && seenAt(track, passing.t) ? { track, t: passing.t } : [];
    });
    const tap = trips.length >= FEWEST_TRIPS && taps.length >= FEWEST_TAPS && nearestToStop(taps);
    if (!tap) continue;
    const { x, y } = spotAt(tap.track, tap.t);
    landmarks.set(stop, {
      ...offsetBy(origin, y, x),
      heading: headingAt(tap.track, tap.t),
      radius: SAME_PLACE + LATE_TAP_DISTANCE / taps.length,
    });
  }
  return landmarks;
}
