import { found } from '@pickup/core/api-error';
import {
  addClosure,
  createVehicle,
  deleteVehicle,
  getAcademy,
  getSetup,
  removeClosure,
  updateAcademy,
  updateVehicle,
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
  return { ...details, closureDays: closures.map(({ day }) => day), vehicles };
}

async function changeVehicle(
  db: Db,
  id: string,
  change: Updateable<Tables['vehicle']>,
): Promise<Vehicle> {
  const update = db.updateTable('vehicle').set(change).where('id', '=', id);
  return found(await update.where('deletedAt', 'is', null).returning(VEHICLE).executeTakeFirst());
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

  api.serve(updateAcademy, ({ body, today, inAcademy }) =>
    inAcademy(async (db) => {
      if (Object.keys(body).length > 0) await db.updateTable('academy').set(body).execute();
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
    inAcademy((db) =>
      db
        .insertInto('vehicle')
        .values({ ...body, createdAt: now })
        .returning(VEHICLE)
        .executeTakeFirstOrThrow(),
    ),
  );

  api.serve(updateVehicle, ({ params, body, inAcademy }) =>
    inAcademy((db) => changeVehicle(db, params.id, body)),
  );

  api.serve(deleteVehicle, ({ params: { id }, now, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      await changeVehicle(db, id, { deletedAt: now });
      await db.updateTable('route').set({ vehicleId: null }).where('vehicleId', '=', id).execute();
    }),
  );
};
