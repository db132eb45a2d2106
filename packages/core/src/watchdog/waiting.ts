import type { Fix } from '../geo.ts';
import { POINT_INTERVAL } from '../points.ts';
import { millisOf, MINUTE } from '../seoul-time.ts';
import { earliestAt, foresee, hasPickUp, visitsToMake, type Presence } from './foresight.ts';
import { metresFrom } from './landmark.ts';
import { lastStandstill, type Span } from './standstill.ts';
import { steadyFixes } from './steady-fixes.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';
import { placeOfTap } from './whereabouts.ts';

/** How long a van may stand at a pick-up, as outside a school, before it is asked about. */
export const LONGEST_WAIT = 14.5 * MINUTE;
/** Anything shorter may be a red light. */
const SHORTEST_WAIT = 2 * MINUTE;
/** Long enough to find the wait again while the van drives off and the tap is still to come. */
const LOOK_BACK = 6 * MINUTE;
/** A wait's last few fixes may jump or go missing, and its tap may come after the van has left. */
const DRIVING_OFF = 2.5 * MINUTE;
/** Metres. Where the kerb is full, a van waits round the corner. */
const NEARBY = 300;
/** A van that halts further ahead of its time than this has not reached the stop. */
const EARLIEST_ARRIVAL = 4 * MINUTE;

export interface Wait {
  visit: WatchedVisit;
  /** Until then it explains why the van stands still. */
  until: number;
  /** The van is at its next stop, and not merely near a stop, which explains a late child too. */
  isAtStop: boolean;
}

/** Fixes that jump just as the van halts must not make its wait seem to begin later. */
function haltedAt(path: readonly Fix[], { from }: Span): number {
  const onTheWay = steadyFixes(path)
    .map(({ recordedAt }) => millisOf(recordedAt))
    .findLast((at) => at + POINT_INTERVAL < from);
  return onTheWay ? onTheWay + POINT_INTERVAL : from;
}

/** The van's latest standstill, if its own fixes show it waiting for a child who has yet to board. */
export function waitAtPickUp(trip: WatchedTrip, progress: readonly Presence[]): Wait | null {
  const toMake = visitsToMake(trip, progress);
  const pickUps = toMake.filter((visit) => hasPickUp(trip, visit));
  const still = pickUps.length > 0 && lastStandstill(trip.path, LOOK_BACK);
  if (!still || still.until - still.from < SHORTEST_WAIT) return null;

  const from = Math.max(haltedAt(trip.path, still), progress.at(-1)?.at ?? 0);
  const until = Math.min(from + LONGEST_WAIT, still.until + DRIVING_OFF);
  const mayBeNext = (visit: WatchedVisit): boolean =>
    visit.guessed ||
    !toMake.some((other) => other !== progress.at(-1)?.visit && comesBefore(other, visit));

  const waits = pickUps.flatMap((visit): Wait | [] => {
    const place = trip.landmarks.get(visit.key) ?? placeOfTap(trip, progress, visit);
    if (place) {
      const metres = metresFrom(place, still.spot);
      if (metres > NEARBY) return [];
      return { visit, until, isAtStop: mayBeNext(visit) && metres <= place.radius };
    }
    // Where the stop's place is unknown, only the clock can say that the van has reached it.
    if (!mayBeNext(visit) || from + SHORTEST_WAIT < earliestAt(trip, progress, visit)) return [];
    const dueThere = foresee(trip, progress, visit) ?? Infinity;
    return { visit, until, isAtStop: from >= dueThere - EARLIEST_ARRIVAL };
  });
  return waits.find(({ isAtStop }) => isAtStop) ?? waits[0] ?? null;
}
