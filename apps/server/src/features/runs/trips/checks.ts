import { ApiError } from '@pickup/core/api-error';
import type { Trip } from '@pickup/core/contract/trips';
import { emptyCheckRefusal, uncheckedTrip, vanOf } from '@pickup/core/runs/trip-rules';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { withinReach } from '../../../access/route-reach.ts';
import type { Db } from '../../../db/database.ts';
import type { Act } from '../act.ts';
import { lockRuns } from '../locks.ts';
import { requireTrip, selectTripFacts } from './select-trips.ts';

async function holdTrip(act: Act, tripId: string): Promise<Trip> {
  const { db, caller, now } = act;
  const { routeIds, chaperoneId, vehicleId } = await requireTrip(db, tripId);
  // The van's next crew may make its check. So may a substitute whose day ended during the trip.
  const mayCheck = sql<boolean>`(${chaperoneId === caller.id} or exists (
    select from route
    where (id = any(${routeIds}) or vehicle_id = ${vehicleId}) and ${withinReach(caller, seoulDay(now))}))`;
  await lockRuns(act, { routeIds }, mayCheck);
  return requireTrip(db, tripId);
}

export async function checkBelts(act: Act, tripId: string): Promise<void> {
  const { db, caller, now } = act;
  const trip = await holdTrip(act, tripId);
  if (trip.beltsConfirmedAt) return;
  if (trip.endedAt && millisOf(trip.endedAt) <= millisOf(now))
    throw new ApiError('belts_after_trip');
  await db
    .updateTable('trip')
    .set({ beltsConfirmedAt: now, beltsConfirmedByName: caller.name })
    .where('id', '=', tripId)
    .execute();
}

export async function checkEmptyVan(act: Act, tripId: string): Promise<Pick<Trip, 'routeId'>> {
  const { db, caller, now } = act;
  const trip = await holdTrip(act, tripId);
  if (trip.emptyConfirmedAt) return trip;
  const activeTrips = await selectTripFacts(db).where('endedAt', 'is', null).execute();
  const vanTrips = activeTrips.filter((other) => vanOf(other) === vanOf(trip));
  const refusal = emptyCheckRefusal(trip, vanTrips, now);
  if (refusal) throw new ApiError(refusal);
  await db
    .updateTable('trip')
    .set({ emptyConfirmedAt: now, emptyConfirmedByName: caller.name })
    .where('id', '=', tripId)
    .execute();
  return trip;
}

/** The trips whose empty-van check is owed now, on the vans that made these ended trips. */
export async function uncheckedTripIds(
  db: Db,
  endedIds: readonly string[],
  now: Date,
): Promise<Set<string>> {
  if (endedIds.length === 0) return new Set();
  const theseAndLater = sql<boolean>`trip.id = any(array(
    select later.id from trip ended join trip later using (academy_id)
    where ended.id = any(${endedIds}) and (later.ended_at is null or later.ended_at >= ended.ended_at)
      and coalesce(later.vehicle_id, later.route_id) = coalesce(ended.vehicle_id, ended.route_id)))`;
  const byVan = Map.groupBy(await selectTripFacts(db).where(theseAndLater).execute(), vanOf);
  return new Set([...byVan.values()].flatMap((trips) => uncheckedTrip(trips, now)?.id ?? []));
}
