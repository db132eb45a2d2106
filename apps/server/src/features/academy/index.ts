import { found } from '@pickup/core/api-error';
import {
  AcademyDetails,
  addClosure,
  createVehicle,
  deleteVehicle,
  getAcademy,
  getSetup,
  removeClosure,
  updateAcademy,
  updateVehicle,
  VehicleInput,
  type Academy,
  type Vehicle,
} from '@pickup/core/contract/academy';
import type { Answer } from '@pickup/core/contract/endpoint';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type Updateable } from 'kysely';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Tables } from '../../db/tables/index.ts';
import type { Feature } from '../../http/feature.ts';
import { requireVersion, withVersion } from '../../http/version.ts';

const VEHICLE = ['id', 'name', 'plate', 'driverName'] as const;

async function loadAcademy(db: Db, today: Day): Promise<Academy> {
  const [details, closures, vehicles] = await Promise.all([
    db.selectFrom('academy').select(['id', 'name', 'phone', 'createdAt']).executeTakeFirstOrThrow(),
    db.selectFrom('closureDay').select('day').where('day', '>=', today).orderBy('day').execute(),
    db
      .selectFrom('vehicle')
      .select(VEHICLE)
      .where('deletedAt', 'is', null)
      .orderBy('name')
      .execute(),
  ]);
  return {
    ...withVersion(AcademyDetails, details),
    closureDays: closures.map(({ day }) => day),
    vehicles: vehicles.map((vehicle) => withVersion(VehicleInput, vehicle)),
  };
}

async function changeVehicle(
  db: Db,
  id: string,
  change: Updateable<Tables['vehicle']>,
): Promise<Vehicle> {
  const update = db.updateTable('vehicle').set(change).where('id', '=', id);
  const vehicle = await update.where('deletedAt', 'is', null).returning(VEHICLE).executeTakeFirst();
  return withVersion(VehicleInput, found(vehicle));
}

export const academy: Feature = (api) => {
  api.serve(getAcademy, ({ today, inAcademy }) => inAcademy((db) => loadAcademy(db, today)));

  api.serve(getSetup, async ({ inAcademy }) => {
    const { rows } = await inAcademy((db) =>
      sql<Answer<typeof getSetup>>`
        select exists (select from student) as roster,
          (select phone <> '' from academy) and exists (select from vehicle) as academy,
          (select count(*) > 1 from app_user) as staff,
          (select max(day) is not null from trip) or (
            select every(exists (select from assignment where route_id = route.id)) is true
            from route where deleted_at is null and active
          ) as routes`.execute(db),
    );
    return found(rows[0]);
  });

  api.serve(updateAcademy, ({ body: { version, ...details }, today, inAcademy }) =>
    inAcademy(async (db) => {
      const current = await db
        .selectFrom('academy')
        .selectAll()
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      requireVersion(AcademyDetails, current, version);
      if (Object.keys(details).length > 0) await db.updateTable('academy').set(details).execute();
      return loadAcademy(db, today);
    }),
  );

  api.serve(addClosure, ({ body: { fromDay, toDay }, inAcademy }) =>
    inAcademy((db) =>
      sql`
        insert into closure_day (day)
        select generate_series(${fromDay}::date, ${toDay}::date, '1 day')
        on conflict do nothing`.execute(db),
    ),
  );

  api.serve(removeClosure, ({ query: { fromDay, toDay }, inAcademy }) =>
    inAcademy((db) =>
      db.deleteFrom('closureDay').where('day', '>=', fromDay).where('day', '<=', toDay).execute(),
    ),
  );

  api.serve(createVehicle, ({ body, now, inAcademy }) =>
    inAcademy(async (db) => {
      const vehicle = await db
        .insertInto('vehicle')
        .values({ ...body, createdAt: now })
        .returning(VEHICLE)
        .executeTakeFirstOrThrow();
      return withVersion(VehicleInput, vehicle);
    }),
  );

  api.serve(updateVehicle, ({ params: { id }, body: { version, ...vehicle }, inAcademy }) =>
    inAcademy(async (db) => {
      const current = await db
        .selectFrom('vehicle')
        .select(VEHICLE)
        .where('id', '=', id)
        .where('deletedAt', 'is', null)
        .forNoKeyUpdate()
        .executeTakeFirst();
      requireVersion(VehicleInput, found(current), version);
      return changeVehicle(db, id, vehicle);
    }),
  );

  api.serve(deleteVehicle, ({ params: { id }, now, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await changeVehicle(db, id, { deletedAt: now });
      await db.updateTable('route').set({ vehicleId: null }).where('vehicleId', '=', id).execute();
    }),
  );
};
