import type { Rider } from '../contract/board.ts';
import type { Place } from '../contract/trips.ts';
import { millisOf } from '../seoul-time.ts';
import type { EventType } from './taps.ts';
import type { TripFacts } from './trip-rules.ts';

/** Where a tap on a child happens, if the ride goes as planned; null where that is not known. */
export function placeOf(type: EventType, { direction }: Pick<Rider, 'direction'>): Place | null {
  if (type === 'arrival' || type === 'walking_departure') return 'academy';
  if (!direction || type === 'accounted_for' || type === 'did_not_ride') return null;
  const leavesTheVan = type === 'alighting';
  return leavesTheVan === (direction === 'from_academy') ? 'stop' : 'academy';
}

/** Whether a child who is aboard has boarded another van since, or been seen elsewhere. */
export const hasMovedOn = ({ status, elsewhere }: Rider): boolean =>
  status === 'aboard' && elsewhere?.overtakes === true;

/** A carried child is listed under their usual stop, even if this van does not go there. */
const isOffRoute = ({ visitId, stopName, rides, exceptions }: Rider): boolean =>
  stopName !== '' && !visitId && rides.length === 0 && exceptions.some(({ carried }) => carried);

/** Since boarding, the child was sent to another van, turned round, or carried back to the academy. */
function mayGetOffAnywhere(rider: Rider, trip: TripFacts): boolean {
  const boardedThisWay = trip.aboard.some(
    ({ studentId, direction }) => studentId === rider.id && direction === rider.direction,
  );
  if (!boardedThisWay) return true;
  if (rider.direction !== 'from_academy') return false;
  const carriedBack = millisOf(trip.returnedAt ?? 0) > millisOf(rider.statusEvent?.occurredAt ?? 0);
  return carriedBack || rider.attendance === 'moved';
}

/** Where a tap is known to have happened, so that a guardian may be told; otherwise null. */
export function knownPlaceOf(type: EventType, rider: Rider, trip?: TripFacts): Place | null {
  if (hasMovedOn(rider)) return null;
  if (type === 'alighting' && trip && mayGetOffAnywhere(rider, trip)) return null;
  const place = placeOf(type, rider);
  return place === 'stop' && isOffRoute(rider) ? null : place;
}
