import { ApiError, found } from '@pickup/core/api-error';
import type { Trip } from '@pickup/core/contract/trips';
import { v7 as newId } from 'uuid';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadRiders } from '../board/index.ts';
import { selectTrips } from '../trips/index.ts';
import { announceBoards } from './announce-boards.ts';
import { recordEvents } from './events.ts';
import { lockRoute } from './locks.ts';
import { activeTripId, endTripIfEmpty, seatChildren } from './trip-life.ts';

interface Closure {
  tripId: string;
  children: { studentId: string; reason: string }[];
}

/** Nobody knows when these children really left, so no guardian is told a time. */
export async function closeForgottenTrip(
  db: Db,
  services: Services,
  caller: Staff,
  { tripId, children }: Closure,
): Promise<Trip> {
  const now = services.now();
  const readTrip = async (): Promise<Trip> =>
    found(await selectTrips(db).where('id', '=', tripId).executeTakeFirst());
  const { routeId, day } = await readTrip();
  const reasons = new Map(children.map(({ studentId, reason }) => [studentId, reason]));
  const route = await lockRoute(db, caller, routeId, now, [...reasons.keys()]);
  if ((await activeTripId(db, routeId)) !== tripId) return readTrip();

  const aboard = (await loadRiders(db, [routeId], day))
    .filter(({ status }) => status === 'aboard')
    .map((rider) => ({ ...rider, eventId: newId(), reason: reasons.get(rider.id) }));
  if (aboard.some(({ reason }) => !reason)) throw new ApiError('children_unaccounted');
  const studentIds = aboard.map(({ id }) => id);

  // Filed under the trip's own day, so that today's board still starts at waiting.
  await recordEvents(
    db,
    caller,
    { routeId, tripId, type: 'accounted_for', day, occurredAt: now },
    aboard,
  );
  await seatChildren(db, tripId, studentIds);
  await endTripIfEmpty(db, tripId, now);
  announceBoards(db, services, route);
  return readTrip();
}
