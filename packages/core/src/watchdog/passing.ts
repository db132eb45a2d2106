import type { Landmark } from '../forecast/landmarks.ts';
import { opposed } from '../forecast/match.ts';
import {
  distance,
  fixOf,
  headingAt,
  lastFixOf,
  seenAt,
  spotAt,
  trackOf,
} from '../forecast/track.ts';
import { SECOND } from '../seoul-time.ts';
import { earliestAt, foresee, hasDropOff, visitsToMake, type Presence } from './foresight.ts';
import type { MeasuredFix } from './standstill.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';
import { placeOfTap, steadyFixes } from './whereabouts.ts';

/** Metres from a stop within which a path comes by it. Fixes 30 s apart cut corners. */
const NEAR = 120;
/** Metres beyond its nearest point at which the van has left, and from the stop at which it is gone. */
const LEFT = 50;
const GONE = 170;
/** Seconds between the points at which a path is tried. */
const STEP = 5;
/** A stop learned from late taps lies up to this far down the road from the real one. */
const LANDMARK_LAG = 35 * SECOND;

const HERE = { x: 0, y: 0 };

/** When a path that came by a place after `earliest` left it; null unless it is well away by now. */
function leftAt(path: readonly MeasuredFix[], place: Landmark, earliest: number): number | null {
  const track = trackOf(steadyFixes(path), place);
  const [previous, last] = [fixOf(track, track.length - 2), lastFixOf(track)];
  if (track.length < 3 || distance(last, HERE) < GONE) return null;

  // The latest fix may be a jump, so the path counts only as far as the one before.
  const near: { t: number; metres: number }[] = [];
  for (let t = Math.max(0, (earliest - track.startedAt) / SECOND); t <= previous.t; t += STEP) {
    const metres = distance(spotAt(track, t), HERE);
    if (metres <= NEAR && seenAt(track, t)) near.push({ t, metres });
  }
  if (near.every(({ t }) => opposed(headingAt(track, t), place.heading))) return null;

  const reach = Math.min(...near.map(({ metres }) => metres)) + LEFT;
  const lastThere = near.findLast(({ metres }) => metres <= reach);
  if (!lastThere || distance(previous, HERE) <= reach) return null;
  return track.startedAt + lastThere.t * SECOND;
}

function byPosition(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number | null {
  const place = trip.landmarks.get(visit.key) ?? placeOfTap(trip, progress, visit);
  if (progress.length === 0 || !place) return null;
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
