import { found } from '@pickup/core/api-error';
import {
  createVehicle,
  deleteVehicle,
  updateVehicle,
  VehicleInput,
  type Vehicle,
} from '@pickup/core/contract/academy';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { setUsualCrew } from './crews.ts';

export async function loadVehicles(db: Db): Promise<Vehicle[]> {
  const crew = sql`select user_id from crew_member where vehicle_id = vehicle.id`;
  const vehicles = await db
    .selectFrom('vehicle')
    .select([
      'id',
      'name',
      'plate',
      'driverName',
      'seats',
      sql<string[]>`array(${crew} and duty = 'chaperone' order by user_id)`.as('chaperoneIds'),
      sql<string | null>`(${crew} and duty = 'driver')`.as('driverId'),
    ])
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .execute();
  return vehicles.map((vehicle) => withVersion(VehicleInput, vehicle));
}

export const requireVehicle = async (db: Db, id: string): Promise<Vehicle> =>
  found((await loadVehicles(db)).find((vehicle) => vehicle.id === id));

async function saveVehicle(
  db: Db,
  id: string,
  { chaperoneIds, driverId, ...details }: z.output<typeof VehicleInput>,
): Promise<Vehicle> {
  await db.updateTable('vehicle').set(details).where('id', '=', id).execute();
  if (chaperoneIds) await setUsualCrew(db, id, 'chaperone', chaperoneIds);
  if (driverId !== undefined) await setUsualCrew(db, id, 'driver', driverId ? [driverId] : []);
  return requireVehicle(db, id);
}

/** The row stays for its trips, and so does its crew, who may still be on one. */
async function retireVehicle(db: Db, id: string, now: Date): Promise<void> {
  await lockRoster(db);
  await requireVehicle(db, id);
  // Locked by id, as a trip's routes are, so that the two cannot deadlock.
  await sql`
    update route set vehicle_id = null
    where id = any(array(select id from route where vehicle_id = ${id} order by id for no key update))
  `.execute(db);
  await db
    .updateTable('runException')
    .set({ vehicleId: null })
    .where('vehicleId', '=', id)
    .where('day', '>=', seoulDay(now))
    .execute();
  await db.updateTable('vehicle').set({ deletedAt: now }).where('id', '=', id).execute();
}

export function serveVehicles(api: Api): void {
  api.serve(createVehicle, ({ body, now, inAcademy }) =>
    inAcademy(async (db) => {
      const { id } = await db
        .insertInto('vehicle')
        .values({ name: body.name, createdAt: now })
        .returning('id')
        .executeTakeFirstOrThrow();
      return saveVehicle(db, id, body);
    }),
  );

  api.serve(updateVehicle, ({ params: { id }, body: { version, ...vehicle }, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      requireVersion(VehicleInput, await requireVehicle(db, id), version);
      return saveVehicle(db, id, vehicle);
    }),
  );

  api.serve(deleteVehicle, ({ params: { id }, now, inAcademy }) =>
    inAcademy((db) => retireVehicle(db, id, now)),
  );
}
