import { placeTaps, type Course } from '../forecast/learn.ts';
import { FEWEST_TRIPS } from '../forecast/predict.ts';
import {
  departureOf,
  distance,
  headingAt,
  nearestBetween,
  SAME_PLACE,
  spotAt,
  trackOf,
  type Spot,
  type TimedSpot,
  type Track,
} from '../forecast/track.ts';
import { metresBetween, offsetBy, type Position } from '../geo.ts';
import { steadyFixes } from './steady-fixes.ts';

/** Where a stop most likely is. */
export interface Landmark extends Position {
  /** The direction, in radians, in which the van comes to it; null if no trip has shown that. */
  heading: number | null;
  /** Every place along the road where it may be. */
  stretch: Position[];
  /** Metres from one of those within which a van that is at the stop may be. */
  radius: number;
  /** A first trip or two may have been driven or tapped wrongly. */
  isSure: boolean;
}

/** A place that a person has pinned, or where the van itself was just seen. */
export const landmarkAt = ({ lat, lng }: Position): Landmark => ({
  lat,
  lng,
  heading: null,
  stretch: [{ lat, lng }],
  radius: 1.2 * SAME_PLACE,
  isSure: true,
});

export const metresFrom = ({ stretch }: Landmark, position: Position): number =>
  Math.min(...stretch.map((place) => metresBetween(place, position)));

/** Seconds by which a tap may be late. */
const DELAYS = [0, 10, 20, 30, 40, 50, 60];
/** Seconds. The more taps there are, the prompter the promptest: this, divided by their number. */
const PROMPTEST_DELAY = 180;
/** Metres, over all trips, by which a place may fit worse than the best and still be the stop. */
const TOLERANCE = 50;
/** Metres. Fixes scatter, and a line between two of them cuts corners. */
const LEARNED_RADIUS = 70;

interface SpotOnTrack extends TimedSpot {
  track: Track;
}

/** Where a van was in the minute before a tap, from the tap backwards. The stop is on it. */
type Approach = SpotOnTrack[];

const approachTo = ({ track, t }: SpotOnTrack): Approach =>
  DELAYS.map((delay) => ({ ...spotAt(track, t - delay), t: t - delay, track }));

/** How far an approach misses a spot. One that went astray counts for no more than a near miss. */
function missOf(approach: Approach, spot: Spot): number {
  const misses = approach.map((from, index) =>
    distance(spot, nearestBetween(from, approach[index + 1] ?? from, spot)),
  );
  return Math.min(SAME_PLACE, ...misses);
}

/** The part of the road that the approaches share. */
function sharedStretch(approaches: readonly Approach[]): SpotOnTrack[] {
  const delays = DELAYS.filter((delay) => delay <= PROMPTEST_DELAY / approaches.length);
  const candidates = approaches
    .flatMap((approach) => approach.slice(0, delays.length))
    .map((spot) => ({ spot, miss: approaches.reduce((sum, it) => sum + missOf(it, spot), 0) }));
  const least = Math.min(...candidates.map(({ miss }) => miss));
  return candidates.filter(({ miss }) => miss <= least + TOLERANCE).map(({ spot }) => spot);
}

function middleOf(stretch: readonly SpotOnTrack[]): SpotOnTrack {
  const reach = (spot: Spot): number => Math.max(...stretch.map((it) => distance(spot, it)));
  return stretch.reduce((best, spot) => (reach(spot) < reach(best) ? spot : best));
}

/** The mean of the directions in which the approaches came nearest to a spot. */
function usualHeading(approaches: readonly Approach[], spot: Spot): number | null {
  let [east, north] = [0, 0];
  for (const approach of approaches) {
    const { track, t } = approach.reduce((a, b) => (distance(a, spot) < distance(b, spot) ? a : b));
    const heading = headingAt(track, t);
    if (heading === null) continue;
    east += Math.cos(heading);
    north += Math.sin(heading);
  }
  const doMostAgree = Math.hypot(east, north) > approaches.length / 2;
  return doMostAgree ? Math.atan2(north, east) : null;
}

/** A stop is where its past trips all were in the minute before it was tapped. */
export function landmarksOf(courses: readonly Course[]): Map<string, Landmark> {
  const origin = courses.find(({ fixes }) => fixes.length > 0)?.fixes[0];
  if (!origin) return new Map();
  const taps = courses.flatMap((course) => {
    const track = trackOf(steadyFixes(course.fixes), origin);
    // A trip that went nowhere was tapped at a desk.
    if (departureOf(track) === null) return [];
    return placeTaps(track, course.taps).map((tap) => ({ ...tap, track }));
  });

  const positionOf = ({ x, y }: Spot): Position => offsetBy(origin, y, x);
  const landmarks = new Map<string, Landmark>();
  for (const [stop, own] of Map.groupBy(taps, (tap) => tap.stop)) {
    const approaches = own.filter(({ seen }) => seen).map(approachTo);
    if (approaches.length === 0) continue;
    const stretch = sharedStretch(approaches);
    const middle = middleOf(stretch);
    landmarks.set(stop, {
      ...positionOf(middle),
      heading: usualHeading(approaches, middle),
      stretch: stretch.map(positionOf),
      radius: LEARNED_RADIUS,
      isSure: own.length >= FEWEST_TRIPS,
    });
  }
  return landmarks;
}
