import { LONGEST_SILENCE, metresBetween } from '../geo.ts';
import { MINUTE } from '../seoul-time.ts';
import { earliestAt, hasPickUp, visitsToMake, type Presence } from './foresight.ts';
import { lastStandstill } from './standstill.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTrip } from './watched-trip.ts';
import { placeOfTap } from './whereabouts.ts';

/** How long a van may stand at a pick-up, as outside a school, before it is asked about. */
export const LONGEST_WAIT = 16 * MINUTE;
/** Anything shorter may be a red light. */
const SHORTEST_WAIT = 2 * MINUTE;
/** Long enough to find the wait again while the van drives off and the tap is still to come. */
const LOOK_BACK = 6 * MINUTE;

export interface Wait {
  visit: WatchedVisit;
  /** Until then it explains why the van is still, silent or late. */
  until: number;
}

/** The van's latest standstill, if its own fixes show it waiting for a child who has yet to board. */
export function waitAtPickUp(trip: WatchedTrip, progress: readonly Presence[]): Wait | null {
  const toMake = visitsToMake(trip, progress);
  const pickUps = toMake.filter((visit) => hasPickUp(trip, visit));
  const still = pickUps.length > 0 && lastStandstill(trip.path, LOOK_BACK);
  if (!still || still.until - still.from < SHORTEST_WAIT) return null;

  const mayBeNext = (visit: WatchedVisit): boolean =>
    visit.guessed ||
    !toMake.some((other) => other !== progress.at(-1)?.visit && comesBefore(other, visit));
  const visit = pickUps.find((pickUp) => {
    const place = trip.landmarks.get(pickUp.key) ?? placeOfTap(trip, progress, pickUp);
    if (place) return metresBetween(place, still.spot) <= place.radius;
    return mayBeNext(pickUp) && still.from >= earliestAt(trip, progress, pickUp);
  });
  if (!visit) return null;
  // A few fixes may jump or go missing, and the tap may come after the van has driven off.
  return { visit, until: Math.min(still.from + LONGEST_WAIT, still.until + LONGEST_SILENCE) };
}
