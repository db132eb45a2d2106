import type { Rider } from '../contract/board.ts';
import type { Place } from '../contract/trips.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import type { EventType } from './taps.ts';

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

/**
 * Where a tap is known to have happened. A child who was sent to another van, or who was still
 * aboard when the van came back to the academy, may be getting off anywhere.
 */
export function knownPlaceOf(
  type: EventType,
  rider: Rider,
  returnedAt: Moment | null,
): Place | null {
  if (type !== 'alighting' || rider.direction !== 'from_academy') {
    return hasMovedOn(rider) ? null : placeOf(type, rider);
  }
  const boardedAt = millisOf(rider.statusEvent?.occurredAt ?? 0);
  const carriedBack = returnedAt !== null && millisOf(returnedAt) > boardedAt;
  return carriedBack || hasMovedOn(rider) || rider.attendance === 'moved' ? null : 'stop';
}
