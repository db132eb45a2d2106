import { found } from '@pickup/core/api-error';
import {
  AcademyDetails,
  addClosure,
  getAcademy,
  getSetup,
  listHolidays,
  removeClosure,
  updateAcademy,
  type Academy,
} from '@pickup/core/contract/academy';
import type { Answer } from '@pickup/core/contract/endpoint';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { holidaysFrom } from './holidays.ts';
import { loadVehicles } from './vehicles.ts';

async function loadAcademy(db: Db, today: Day): Promise<Academy> {
  const [details, closures, vehicles] = await Promise.all([
    db.selectFrom('academy').select(['id', 'name', 'phone', 'createdAt']).executeTakeFirstOrThrow(),
    db.selectFrom('closureDay').select('day').where('day', '>=', today).orderBy('day').execute(),
    loadVehicles(db),
  ]);
  return {
    ...withVersion(AcademyDetails, details),
    closureDays: closures.map(({ day }) => day),
    vehicles,
  };
}

export function serveAcademy(api: Api): void {
  api.serve(getAcademy, ({ today, inAcademy }) => inAcademy((db) => loadAcademy(db, today)));

  api.serve(getSetup, async ({ today, inAcademy }) => {
    const { rows } = await inAcademy((db) =>
      sql<Answer<typeof getSetup>>`
        select exists (select from student) as roster,
          (select phone <> '' from academy) and exists (select from vehicle) as academy,
          (select count(*) > 1 from app_user) as staff,
          (select max(day) is not null from trip) or (
            select every(exists (select from assignment where route_id = route.id)
              or exists (select from crew_member where vehicle_id = route.vehicle_id and duty = 'chaperone')) is true
            from route where deleted_at is null and active and (last_day is null or last_day >= ${today})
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

  api.serve(listHolidays, ({ today }) => holidaysFrom(today));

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
}
