import type { Rider } from '../contract/board.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { placeOf } from './place.ts';
import { getsOff, judgeTap, STATUS_AFTER, type Tap } from './taps.ts';

function afterTap(rider: Rider, { type, tappedAt, localId = '' }: Tap): Rider {
  const occurredAt = new Date(tappedAt).toISOString();
  const place = placeOf(type, rider);
  const boardedAt = getsOff(type) ? rider.statusEvent?.occurredAt : undefined;
  // The event goes by the tap's key until the server has it.
  const statusEvent = { id: localId, type, occurredAt, place, boardedAt };
  if (type === 'no_show') {
    return { ...rider, statusEvent, attendance: 'no_show', expectedToday: false };
  }
  const latest = Math.max(millisOf(tappedAt), millisOf(rider.lastEventAt ?? 0));
  return {
    ...rider,
    status: STATUS_AFTER[type],
    statusEvent,
    onActiveTrip: rider.onActiveTrip || type === 'boarding',
    lastEventAt: new Date(latest).toISOString(),
  };
}

/** A run's riders as they will stand once the tap commits. */
export function applyTap(riders: readonly Rider[], tap: Tap, now: Moment): Rider[] {
  const { accepted } = judgeTap(riders, tap, now);
  return riders.map((rider) => (accepted.includes(rider) ? afterTap(rider, tap) : rider));
}
