import { ApiError } from '@pickup/core/api-error';
import type { Trip } from '@pickup/core/contract/trips';
import { isLeftOpen, tripToJoin } from '@pickup/core/runs/trip-rules';
import { v7 as newId } from 'uuid';
import { afterCommit } from '../../../db/database.ts';
import { inOrder } from '../../../db/in-order.ts';
import { changeVehicleOfRuns, requireVehicle } from '../../timetable/index.ts';
import type { Act } from '../act.ts';
import { lockOwnRuns } from '../locks.ts';
import { putAboard, takeOff } from './aboard.ts';
import { requireTrip, selectTripFacts } from './select-trips.ts';
import { endTrip, insertTrip, joinTrip } from './trip-life.ts';

/** The children stay aboard, so no guardian is told that they got off. A repeat changes nothing. */
export async function moveToVan(
  act: Act,
  tripId: string,
  { localId, vehicleId }: { localId: string; vehicleId: string },
): Promise<Trip> {
  const { db, services, caller, now } = act;
  const seen = await requireTrip(db, tripId);
  const [, , activeTrips] = await inOrder(
    () => lockOwnRuns(act, { routeIds: seen.routeIds, vehicleIds: [vehicleId] }),
    () => requireVehicle(db, vehicleId),
    () => selectTripFacts(db).where('endedAt', 'is', null).execute(),
  );
  const vanTrips = activeTrips.filter((it) => it.vehicleId === vehicleId);
  const done = vanTrips.find(
    ({ id, continuesTripId }) => id === tripId || continuesTripId === tripId,
  );
  if (done) return done;
  const trip = activeTrips.find(({ id }) => id === tripId);
  if (!trip) throw new ApiError('trip_ended');
  if (isLeftOpen(trip, now)) throw new ApiError('trip_left_open');

  const { routeId, routeIds, day } = trip;
  const studentIds = trip.aboard.map(({ studentId }) => studentId);
  const boardingIds = await takeOff(db, tripId, { routeIds, studentIds }, now);
  const joined = tripToJoin(vanTrips, [], now);
  const id = joined?.id ?? newId();
  await inOrder(
    () => endTrip(db, tripId, now),
    () =>
      db.updateTable('trip').set({ movedByName: caller.name }).where('id', '=', tripId).execute(),
    () => joined ?? insertTrip(act, { id, routeId, vehicleId, localId, day, startedAt: now }),
    () => db.updateTable('trip').set({ continuesTripId: tripId }).where('id', '=', id).execute(),
    () => joinTrip(db, id, routeIds, now),
    () => putAboard(db, id, boardingIds),
    () => changeVehicleOfRuns(db, routeIds, day, vehicleId),
  );
  // The day's news changes too, which a tap's word does not cover.
  afterCommit(db, () => services.changes.announce({ academyId: caller.academyId, routeId }));
  return requireTrip(db, id);
}
