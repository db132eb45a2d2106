import {
  AlertKind,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  listAlerts,
  setAlertTimes,
  type Alert,
} from '@pickup/core/contract/alerts';
import { sql } from 'kysely';
import { withinReach } from '../../access/route-reach.ts';
import type { Feature } from '../../http/feature.ts';

export { MAX_WATCHDOG_LAG, watchdogLag } from './turns.ts';
export { startWatchdog } from './watchdog.ts';

export const watchdog: Feature = (api) => {
  api.serve(listAlerts, ({ caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { rows } = await sql<Alert>`
        select alert.id, kind, trip_id, since, raised_at, escalated_at,
          route.id as route_id, route.name as route_name, chaperone_name,
          (select phone from app_user where id = chaperone_id) as chaperone_phone,
          (select coalesce(json_agg(it), '[]') from (
            select id, name from student where id = any(student_ids) order by name) it
          ) as students
        from alert join trip on trip.id = trip_id join route on route.id = trip.route_id
        where cleared_at is null and ${withinReach(caller, today)}
        order by array_position(${AlertKind.options}::text[], kind), since`.execute(db);
      return rows;
    }),
  );

  api.serve(getAlertTimes, async ({ inAcademy }) => {
    const setting = await inAcademy((db) =>
      db.selectFrom('alertSetting').select('times').executeTakeFirst(),
    );
    return setting?.times ?? DEFAULT_ALERT_TIMES;
  });

  api.serve(setAlertTimes, async ({ body, inAcademy }) => {
    const times = JSON.stringify(body);
    await inAcademy((db) =>
      db
        .insertInto('alertSetting')
        .values({ times })
        .onConflict((conflict) => conflict.column('academyId').doUpdateSet({ times }))
        .execute(),
    );
    return body;
  });
};
