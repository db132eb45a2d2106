import { opposed } from '../forecast/match.ts';
import {
  distance,
  fixOf,
  headingAt,
  secondsInto,
  seenAt,
  spotAt,
  trackOf,
  type Track,
} from '../forecast/track.ts';
import { metresBetween } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { SECOND } from '../seoul-time.ts';
import { earliestAt, foresee, hasDropOff, visitsToMake, type Presence } from './foresight.ts';
import type { Landmark } from './landmarks.ts';
import type { MeasuredFix } from './standstill.ts';
import { isAccurate, steadyFixes } from './steady-fixes.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';
import { placeOfTap } from './whereabouts.ts';

/** Metres from a stop within which a path comes by it. Fixes 30 s apart cut corners. */
const NEAR = 150;
/** Metres beyond its nearest point at which the van has left, and from the stop at which it is gone. */
const LEFT = 50;
const GONE = 170;
/** Seconds between the points at which a path is tried. */
const STEP = 5;
/** The real stop may lie this far up the road from its landmark. */
const LANDMARK_LAG = 30 * SECOND;

const HERE = { x: 0, y: 0 };

/** A jump can make the van seem to come from the wrong side, so it must drive on that way too. */
function isWrongWay(track: Track, t: number, { heading }: Landmark): boolean {
  const moments = [t, t + POINT_INTERVAL / SECOND];
  return moments.every((moment) => opposed(headingAt(track, moment), heading));
}

/** When a path that came by a place after `earliest` left it; null unless it is well away by now. */
function leftAt(path: readonly MeasuredFix[], place: Landmark, earliest: number): number | null {
  const latest = path.filter(isAccurate).slice(-2);
  const [awayBefore = 0, away = 0] = latest.map((fix) => metresBetween(fix, place));
  const isComingBack = away < awayBefore && away < 2 * GONE;
  if (away < GONE || isComingBack) return null;

  const track = trackOf(steadyFixes(path), place);
  // The latest fix may be a jump, so the path counts only as far as the one before.
  const end = fixOf(track, track.length - 2).t;
  const near: { t: number; metres: number }[] = [];
  for (let t = Math.max(0, secondsInto(track, earliest)); t <= end; t += STEP) {
    const metres = distance(spotAt(track, t), HERE);
    if (metres <= NEAR && seenAt(track, t)) near.push({ t, metres });
  }
  if (near.every(({ t }) => isWrongWay(track, t, place))) return null;

  const reach = Math.min(...near.map(({ metres }) => metres)) + LEFT;
  const lastThere = near.findLast(({ metres }) => metres <= reach);
  if (!lastThere || awayBefore <= reach) return null;
  return track.startedAt + lastThere.t * SECOND;
}

function byPosition(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number | null {
  const place = trip.landmarks.get(visit.key) ?? placeOfTap(trip, progress, visit);
  if (progress.length === 0 || !place?.isSure) return null;
  // A road may lead past a stop long before that stop's turn.
  const before = visitsToMake(trip, progress).filter((other) => comesBefore(other, visit));
  if (before.some((other) => hasDropOff(trip, other))) return null;
  const due = foresee(trip, progress, visit);
  if (due === null && (visit.guessed || before.length > 0)) return null;

  const left = leftAt(trip.path, place, earliestAt(trip, progress, visit));
  return left && left - LANDMARK_LAG;
}

/** When the van carried on past a stop, by a later stop's tap or by its position; null if it has not. */
export function passedAt(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number | null {
  if (visit.place !== 'stop') return null;
  const laterTap = progress.find(
    (it) => comesBefore(visit, it.visit) && !visit.guessed && !it.visit.guessed,
  );
  const moments = [laterTap?.at, byPosition(trip, progress, visit)].flatMap((at) => at ?? []);
  return moments.length > 0 ? Math.min(...moments) : null;
}
