import {
  AlertKind,
  createSighting,
  getWatchdogState,
  listAlerts,
  listRepeatedSightings,
  type Alert,
} from '@pickup/core/contract/alerts';
import { sql } from 'kysely';
import { tripWithinReach } from '../../access/route-reach.ts';
import type { Feature } from '../../http/feature.ts';
import { serveAlertTimes } from './alert-times.ts';
import { recordSighting, repeatedSightings } from './sightings.ts';
import { attend } from './sweep.ts';
import { MAX_WATCHDOG_LAG, watchdogLag } from './turns.ts';

export { MAX_WATCHDOG_LAG, watchdogLag } from './turns.ts';
export { startWatchdog } from './watchdog.ts';

export const watchdog: Feature = (api, services) => {
  api.serve(listAlerts, ({ caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { rows } = await sql<Alert>`
        select alert.id, kind, trip_id, since, raised_at, escalated_at,
          route.id as route_id, route.name as route_name, chaperone_name,
          (select phone from app_user where id = chaperone_id) as chaperone_phone,
          (select coalesce(json_agg(it), '[]') from (
            select id, name from student where id = any(student_ids) order by name) it
          ) as students
        from alert join trip on trip.id = trip_id join route on route.id = coalesce((
          select route_id from trip_student
          where trip_id = trip.id and student_id = any(student_ids) and left_at is null limit 1
        ), trip.route_id)
        where cleared_at is null and ${tripWithinReach(caller, today)}
        order by array_position(${AlertKind.options}::text[], kind), since`.execute(db);
      return rows;
    }),
  );

  api.serve(createSighting, async ({ params, body, caller, now, inAcademy }) => {
    const { academyId } = caller;
    await inAcademy((db) => recordSighting(db, caller, { tripId: params.id, sighting: body, now }));
    // The sighting is stored, so the next sweep ends its alerts if this cannot.
    await attend(services, academyId, [params.id]).catch((err: unknown) =>
      services.log.warn({ err, academyId }, 'could not update alerts after a sighting'),
    );
  });

  api.serve(listRepeatedSightings, ({ today, inAcademy }) =>
    inAcademy((db) => repeatedSightings(db, today)),
  );

  api.serve(getWatchdogState, async () => {
    const lagMs = await watchdogLag(services.database.acrossAcademies);
    return { behind: lagMs > MAX_WATCHDOG_LAG, lagMs };
  });

  serveAlertTimes(api);
};
