import { ApiError } from '@pickup/core/api-error';
import type { Board } from '@pickup/core/contract/board';
import { closingEventOf } from '@pickup/core/contract/sends';
import type { Trip } from '@pickup/core/contract/trips';
import { isAboard } from '@pickup/core/runs/standing';
import { isActive } from '@pickup/core/runs/trip-rules';
import { v7 as newId } from 'uuid';
import { inOrder } from '../../../db/in-order.ts';
import type { Act } from '../act.ts';
import { insertEvents, type EventDraft } from '../events.ts';
import { loadBoards } from '../load-boards.ts';
import { lockOwnRuns } from '../locks.ts';
import { takeBack } from '../taps/withdraw.ts';
import { takeOff } from './aboard.ts';
import { requireTrip } from './select-trips.ts';
import { endTrip, forgetBoarding } from './trip-life.ts';

type Reasons = ReadonlyMap<string, string>;

async function accountFor(
  act: Act,
  trip: Trip,
  { route, students }: Board,
  reasons: Reasons,
): Promise<void> {
  const { db, now } = act;
  const events = students.filter(isAboard).map((rider): EventDraft => {
    const reason = reasons.get(rider.id);
    if (!reason) throw new ApiError('children_unaccounted');
    return { id: newId(), type: closingEventOf(reason), rider, place: null, reason };
  });
  for (const { type, rider } of events) {
    if (type !== 'did_not_ride' || !rider.statusEvent) continue;
    await takeBack(act, rider.statusEvent.id, { linkStays: true });
    await forgetBoarding(db, rider.statusEvent.id);
  }
  // Filed under the trip's own day, so that today's run still starts at waiting.
  const { id: tripId, day } = trip;
  await insertEvents(act, { routeId: route.id, tripId, day, runDay: day, occurredAt: now }, events);
  await takeOff(db, tripId, { routeIds: [route.id], studentIds: [...reasons.keys()] }, now);
}

/** Nobody knows when these children really left, so no guardian is told a time. */
export async function closeTrip(act: Act, tripId: string, reasons: Reasons): Promise<Trip> {
  const { db, now } = act;
  const { routeIds } = await requireTrip(db, tripId);
  const [, trip] = await inOrder(
    () => lockOwnRuns(act, { routeIds, studentIds: [...reasons.keys()] }),
    () => requireTrip(db, tripId),
  );
  if (!isActive(trip)) return trip;

  for (const board of await loadBoards(db, trip.routeIds, trip.day, now)) {
    await accountFor(act, trip, board, reasons);
  }
  await endTrip(db, tripId, now);
  return requireTrip(db, tripId);
}
