import { ApiError, found } from '@pickup/core/api-error';
import type { RouteChange } from '@pickup/core/contract/routes';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import { renameStops, setStops } from './stops.ts';

/** Waits for any send on the route, so that what it tells stays true until the commit. */
async function holdRoute(db: Db, id: string): Promise<{ stops: string[]; onTrip: boolean }> {
  await lockRoster(db);
  const [route, trip] = await Promise.all([
    db
      .selectFrom('route')
      .select('stops')
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .execute(),
    db
      .selectFrom('trip')
      .select('id')
      .where('routeId', '=', id)
      .where('endedAt', 'is', null)
      .execute(),
  ]);
  return { ...found(route[0]), onTrip: trip.length > 0 };
}

async function requireVehicle(db: Db, id: string): Promise<void> {
  const vehicles = db.selectFrom('vehicle').select('id').where('deletedAt', 'is', null);
  found(await vehicles.where('id', '=', id).executeTakeFirst());
}

/** Locks them too, so that none is unlinked before being assigned. */
export async function requireStaff(db: Db, ids: readonly string[]): Promise<void> {
  const { rows } = await sql`select from app_user where id = any(${ids}) for key share`.execute(db);
  if (rows.length < new Set(ids).size) throw new ApiError('not_found');
}

async function setChaperones(db: Db, routeId: string, userIds: readonly string[]): Promise<void> {
  await requireStaff(db, userIds);
  await db
    .deleteFrom('assignment')
    .where('routeId', '=', routeId)
    .where('day', 'is', null)
    .execute();
  await sql`
    insert into assignment (route_id, user_id)
    select distinct ${routeId}::uuid, unnest(${userIds}::uuid[])`.execute(db);
}

export async function changeRoute(
  db: Db,
  id: string,
  { chaperoneIds, stops, renamedStops = [], ...fields }: Omit<RouteChange, 'version'>,
  today: Day,
): Promise<void> {
  const route = await holdRoute(db, id);
  if (fields.active === false && route.onTrip) throw new ApiError('route_on_trip');
  if (fields.vehicleId) await requireVehicle(db, fields.vehicleId);
  if (chaperoneIds) await setChaperones(db, id, chaperoneIds);
  if (Object.keys(fields).length > 0) {
    await db.updateTable('route').set(fields).where('id', '=', id).execute();
  }

  const newNames = new Map(renamedStops.map(({ from, to }) => [from, to]));
  if (newNames.size > 0) await renameStops(db, id, newNames, today);
  await setStops(db, id, stops ?? route.stops.map((stop) => newNames.get(stop) ?? stop));
}

/** The row stays for its past trips. */
export async function retireRoute(db: Db, id: string, now: Date): Promise<void> {
  if ((await holdRoute(db, id)).onTrip) throw new ApiError('route_on_trip');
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
