import { isDeepStrictEqual } from 'node:util';
import { ApiError, found } from '@pickup/core/api-error';
import type { Route } from '@pickup/core/contract/roster-entities';
import type { RouteChange } from '@pickup/core/contract/routes';
import { seoulDay } from '@pickup/core/seoul-time';
import { shiftVisits } from '@pickup/core/timetable/times';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import { classCounterpart } from './copy.ts';
import { setChaperones } from './crews.ts';
import { selectRoutes } from './select-routes.ts';
import { requireVehicle } from './vehicles.ts';
import { renameStops, setVisits, visitsNamed } from './visits.ts';

export async function addRoutes(
  db: Db,
  timetableId: string,
  routes: readonly Pick<Route, 'id' | 'name' | 'direction'>[],
): Promise<void> {
  await sql`
    insert into route (timetable_id, id, name, direction)
    select ${timetableId}, * from json_to_recordset(${JSON.stringify(routes)})
      as (id uuid, name text, direction text)`.execute(db);
}

/** Waits for any send on the route, so that what it tells stays true until the commit. */
export async function holdRoute(db: Db, id: string): Promise<Route> {
  const route = selectRoutes(db).where('id', '=', id).where('deletedAt', 'is', null);
  const [, held] = await inOrder(
    () => lockRoster(db),
    () => route.forNoKeyUpdate().executeTakeFirst(),
  );
  return found(held);
}

async function refuseOnTrip(db: Db, routeId: string): Promise<void> {
  const trip = await db
    .selectFrom('trip')
    .innerJoin('tripRun', 'tripId', 'trip.id')
    .select('id')
    .where('tripRun.routeId', '=', routeId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (trip) throw new ApiError('route_on_trip');
}

async function noteRetiming(db: Db, before: Route, after: Route): Promise<void> {
  const timesOf = (route: Route): unknown => [route.departureTime, route.weekdayTimes];
  if (isDeepStrictEqual(timesOf(before), timesOf(after))) return;
  await sql`
    update route set retimed_after = (select max(day) from event where route_id = route.id)
    where id = ${after.id}`.execute(db);
}

/** Changes a route that `holdRoute` holds. */
export async function changeRoute(
  db: Db,
  route: Route,
  change: Omit<RouteChange, 'version'>,
): Promise<Route> {
  const { id } = route;
  const { chaperoneIds, visits, stops, renamedStops, weekdayTimes, ...fields } = change;
  if (fields.active === false) await refuseOnTrip(db, id);
  if (fields.vehicleId) await requireVehicle(db, fields.vehicleId);
  for (const field of ['bringsClassId', 'takesHomeClassId'] as const) {
    fields[field] &&= found(await classCounterpart(db, fields[field], route.timetableId));
  }
  if (chaperoneIds) await setChaperones(db, id, chaperoneIds);
  if (renamedStops)
    await renameStops(db, route, new Map(renamedStops.map((it) => [it.from, it.to])));
  await db
    .updateTable('route')
    .set({ ...fields, weekdayTimes: JSON.stringify(weekdayTimes ?? route.weekdayTimes) })
    .where('id', '=', id)
    .execute();

  const changed = await holdRoute(db, id);
  await noteRetiming(db, route, changed);
  // Correcting an estimated departure does not move the times that a sheet stated.
  const formerDeparture = route.departureStated ? route.departureTime : null;
  const known = shiftVisits(changed.visits, formerDeparture, changed.departureTime);
  // A route that was read, edited and sent back has both lists, and the edited one holds.
  const onlyStopsEdited =
    isDeepStrictEqual(visits, route.visits) && !isDeepStrictEqual(stops, route.stops);
  const order = stops && (!visits || onlyStopsEdited) ? visitsNamed(known, stops) : visits;
  await setVisits(db, { id, visits: known }, order ?? known);
  return holdRoute(db, id);
}

/** The row stays for its past trips. */
export async function retireRoute(db: Db, id: string, now: Date): Promise<void> {
  await holdRoute(db, id);
  await refuseOnTrip(db, id);
  await Promise.all([
    db.updateTable('route').set({ deletedAt: now }).where('id', '=', id).execute(),
    db.deleteFrom('ride').where('routeId', '=', id).execute(),
    db.deleteFrom('assignment').where('routeId', '=', id).execute(),
    db
      .deleteFrom('dayException')
      .where('routeId', '=', id)
      .where('toDay', '>=', seoulDay(now))
      .execute(),
  ]);
}
