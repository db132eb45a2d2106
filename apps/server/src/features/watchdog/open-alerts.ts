import { RUN_KINDS } from '@pickup/core/contract/alert-kind';
import { AlertKind, type Alert } from '@pickup/core/contract/alerts';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { tripWithinReach, withinReach, withinSight } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';

const alertWithinReach = (caller: Staff, today: Day): RawBuilder<boolean> => sql`
  case when alert.kind = any(${RUN_KINDS})
    then exists (select from route where id = alert.route_id and ${withinReach(caller, today)})
    else exists (select from trip where id = alert.trip_id and ${tripWithinReach(caller, today)}) end`;

/** Whether the caller may see the row `alert`. Its driver is called about it, and so may too. */
export const alertWithinSight = (caller: Staff, today: Day): RawBuilder<boolean> =>
  sql`(${alertWithinReach(caller, today)}
    or exists (select from route where id = alert.route_id and ${withinSight(caller, today)}))`;

type Listed = Omit<Alert, 'incident'>;

/** The open alerts on the caller's routes, the gravest first. */
export async function openAlerts(db: Db, caller: Staff, today: Day): Promise<Listed[]> {
  const worksTheRoute = withinReach({ id: sql`app_user.id`, role: 'chaperone' }, today);
  const { rows } = await sql<Listed>`
    select alert.id, kind, trip_id, van_id, since, raised_at, escalated_at,
      route.id as route_id, route.name as route_name,
      coalesce(chaperone_name, chaperone.name, '') as chaperone_name,
      chaperone.phone as chaperone_phone,
      case when ${alertWithinReach(caller, today)} then 'chaperone' else 'driver' end as duty,
      (select coalesce(json_agg(it), '[]') from (
        select id, name from student where id = any(student_ids) order by name) it
      ) as students
    from alert
    left join trip on trip.id = trip_id
    join route on route.id = coalesce((
      select route_id from trip_student
      where trip_id = trip.id and student_id = any(student_ids) and left_at is null limit 1
    ), alert.route_id)
    left join app_user chaperone on chaperone.id = coalesce(
      chaperone_id, (select id from app_user where ${worksTheRoute} order by name limit 1))
    where cleared_at is null and ${alertWithinSight(caller, today)}
    order by array_position(${AlertKind.options}::text[], kind), since`.execute(db);
  return rows;
}
