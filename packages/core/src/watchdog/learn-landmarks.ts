import { placeTaps, type Course } from '../forecast/learn.ts';
import { FEWEST_TRIPS } from '../forecast/statistics.ts';
import {
  departureOf,
  distance,
  nearestBetween,
  spotAt,
  trackOf,
  type Spot,
  type TimedSpot,
  type Track,
} from '../forecast/track.ts';
import { offsetBy, type Position } from '../geo.ts';
import type { Landmark } from './landmark.ts';
import { steadyFixes } from './steady-fixes.ts';
import type { Pass } from './usual-road.ts';

/** More add little, and each must be decrypted whenever a van sets out. */
export const TRIPS_THAT_PLACE_A_STOP = 8;

/** Seconds by which a tap may be late. */
const DELAYS = [0, 10, 20, 30, 40, 50, 60];
/** Seconds. The more taps there are, the prompter the promptest: this, divided by their number. */
const PROMPTEST_DELAY = 300;
/** Metres, over all trips, by which a place may fit worse than the best and still be the stop. */
const TOLERANCE = 65;
/** Metres. Fixes scatter, and a line between two of them cuts corners. */
const LEARNED_RADIUS = 70;
/** Metres by which an approach that went astray misses any place. */
const ASTRAY = 100;
/** Metres between the places of a stretch that are worth keeping. */
const SPACING = 25;

interface SpotOnTrack extends TimedSpot {
  track: Track;
}

/** Where a van was in the minute before a tap, from the tap backwards. The stop is on it. */
type Approach = SpotOnTrack[];

const approachTo = ({ track, t }: SpotOnTrack): Approach =>
  DELAYS.map((delay) => {
    const { x, y } = spotAt(track, t - delay);
    return { x, y, t: t - delay, track };
  });

/** How far an approach misses a spot. One that went astray counts for no more than a near miss. */
function missOf(approach: Approach, spot: Spot): number {
  return approach.reduce((least, from, index) => {
    const nearest = nearestBetween(from, approach[index + 1] ?? from, spot);
    return Math.min(least, distance(spot, nearest));
  }, ASTRAY);
}

/** The part of the road that the approaches share, by least squares. */
function sharedStretch(approaches: readonly Approach[]): SpotOnTrack[] {
  const delays = DELAYS.filter((delay) => delay <= PROMPTEST_DELAY / approaches.length);
  const candidates = approaches
    .flatMap((approach) => approach.slice(0, delays.length))
    .map((spot) => ({
      spot,
      miss: approaches.reduce((sum, it) => sum + missOf(it, spot) ** 2, 0),
    }));
  const least = Math.min(...candidates.map(({ miss }) => miss));
  return candidates.filter(({ miss }) => miss <= least + TOLERANCE ** 2).map(({ spot }) => spot);
}

/** A server holds every stop of every van on the road, so it keeps few places, in whole metres. */
function thinnedAround(middle: Spot, stretch: readonly Spot[]): Spot[] {
  const kept: Spot[] = [];
  for (const { x, y } of stretch) {
    const place = { x: Math.round(x - middle.x), y: Math.round(y - middle.y) };
    if (kept.every((other) => distance(other, place) >= SPACING)) kept.push(place);
  }
  return kept;
}

function middleOf(stretch: readonly SpotOnTrack[]): SpotOnTrack {
  const reaches = stretch.map((spot) => ({
    spot,
    reach: stretch.reduce((most, other) => Math.max(most, distance(spot, other)), 0),
  }));
  return reaches.reduce((best, next) => (next.reach < best.reach ? next : best)).spot;
}

/** The first moment at which an approach was nearest to a spot. */
function passOf(approach: Approach, spot: Spot, origin: Position): Pass {
  const { track, t } = approach.reduce((a, b) => (distance(a, spot) < distance(b, spot) ? a : b));
  return { track, origin, t };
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

  const landmarks = new Map<string, Landmark>();
  for (const [stop, own] of Map.groupBy(taps, (tap) => tap.stop)) {
    const approaches = own.filter(({ seen }) => seen).map(approachTo);
    if (approaches.length === 0) continue;
    const stretch = sharedStretch(approaches);
    const middle = middleOf(stretch);
    landmarks.set(stop, {
      ...offsetBy(origin, middle.y, middle.x),
      passes: approaches.slice(-FEWEST_TRIPS).map((it) => passOf(it, middle, origin)),
      stretch: thinnedAround(middle, stretch),
      radius: LEARNED_RADIUS,
      isSure: own.length >= FEWEST_TRIPS,
    });
  }
  return landmarks;
}
