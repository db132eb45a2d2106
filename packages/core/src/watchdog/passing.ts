import { distance, fixOf, secondsInto, seenAt, spotAt, trackOf } from '../forecast/track.ts';
import { metresBetween, timeBetween, type Fix, type Position } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf, MINUTE, SECOND } from '../seoul-time.ts';
import { earliestAt, foresee, hasDropOff, visitsToMake, type Presence } from './foresight.ts';
import type { Landmark } from './landmark.ts';
import { isAccurate, steadyFixes } from './steady-fixes.ts';
import { cameAndWentAt, isOnUsualRoad } from './usual-road.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';
import { placeOfTap } from './whereabouts.ts';

/** Metres from a stop within which a path comes by it. Fixes 30 s apart cut corners. */
const NEAR = 150;
/** Metres beyond its nearest point at which the van has left, and from the stop at which it is gone. */
const LEFT = 50;
const GONE = 170;
/** Metres by which a van that is still coming may seem to have been nearer. */
const JITTER = 60;
/** Seconds between the points at which a path is tried. */
const STEP = 5;
/** By the time that it has left, a van has been drawing away for about this long. */
const DRAWING_AWAY = 20 * SECOND;
/** The real stop may lie this far up the road from its landmark. */
const LANDMARK_LAG = 10 * SECOND;
/** A path is followed from this long before a pass that would be due its alert now. */
const APPROACH = 4 * MINUTE;

const HERE = { x: 0, y: 0 };

/** When a path came by a place after `earliest`; null unless it is well away by now. */
function nearestAt(path: readonly Fix[], place: Position, earliest: number): number | null {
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

  const reach = Math.min(...near.map(({ metres }) => metres)) + LEFT;
  const lastThere = near.findLast(({ metres }) => metres <= reach);
  if (!lastThere || awayBefore <= reach) return null;
  return track.startedAt + lastThere.t * SECOND - DRAWING_AWAY;
}

/** The latest accurate fixes, about a point's interval apart however often they came. */
function latestFixes(path: readonly Fix[], since: number, span: number): Fix[] {
  const fixes: Fix[] = [];
  for (const fix of path.filter(isAccurate)) {
    const previous = fixes.at(-1);
    const isDue = !previous || timeBetween(previous, fix) >= (2 / 3) * POINT_INTERVAL;
    if (isDue && millisOf(fix.recordedAt) >= since) fixes.push(fix);
  }
  return fixes.slice(-span / POINT_INTERVAL);
}

/** By the road that past trips took or, where the van has come another way, by distance alone. */
function wentByAt({ path, times }: WatchedTrip, place: Landmark, earliest: number): number | null {
  const fixes = latestFixes(path, earliest - MINUTE, times.passedStop * MINUTE + APPROACH);
  const metres = fixes.map((fix) => metresBetween(fix, place));
  const isStillComing = (metres.at(-1) ?? 0) < Math.min(...metres) + JITTER;
  if (fixes.length < 3 || isStillComing) return null;
  return isOnUsualRoad(fixes, place.passes)
    ? cameAndWentAt(fixes, place.passes)
    : nearestAt(path, place, earliest);
}

function byPosition(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number | null {
  if (progress.length === 0 || trip.path.length === 0) return null;
  // A road may lead past a stop long before that stop's turn.
  const before = visitsToMake(trip, progress).filter((other) => comesBefore(other, visit));
  if (before.some((other) => hasDropOff(trip, other))) return null;
  const due = foresee(trip, progress, visit);
  if (due === null && (visit.guessed || before.length > 0)) return null;
  const place = trip.landmarks.get(visit.key) ?? placeOfTap(trip, progress, visit);
  if (!place?.isSure) return null;

  const wentBy = wentByAt(trip, place, earliestAt(trip, progress, visit));
  return wentBy && Math.round(wentBy) - LANDMARK_LAG;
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
