import type { Ride } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';
import { placeRides, removeRidesOf, selectRides, writeRides } from './rides.ts';
import { selectRoutes } from './select-routes.ts';

/** Takes a child off every route, in a way that `restoreRidesOf` can undo. */
export async function shelveRidesOf(db: Db, studentId: string): Promise<void> {
  const columns = sql`student_id, route_id, visit_id, stop_name, direction, weekdays_stated,
    from_day, to_day`;
  const shelve = sql`
    insert into former_ride (${columns}, weekdays)
    select ${columns}, array(select json_array_elements_text(weekdays)::smallint)
    from (${selectRides(sql`student_id = ${studentId}`)}) theirs`;
  await inOrder(
    () => forgetFormerRides(db, [studentId]),
    () => shelve.execute(db),
    () => removeRidesOf(db, studentId),
  );
}

/** A stop that has been renamed is followed, and one that has left its route rejoins it. */
export async function restoreRidesOf(db: Db, id: string, today: Day): Promise<void> {
  const { rows } = await sql<Ride & { timetableId: string }>`
    with gone as (delete from former_ride where student_id = ${id} returning *)
    select timetable_id, route_id, visit_id, gone.direction, to_json(weekdays) as weekdays,
      weekdays_stated, from_day, to_day, coalesce((
        select name from visit join stop on stop.id = stop_id
        where route_id = gone.route_id and visit.id = visit_id), stop_name) as stop_name
    from gone join route on route.id = route_id
    where deleted_at is null and coalesce(to_day, ${today}) >= ${today}`.execute(db);
  const routes = selectRoutes(db).where(sql<boolean>`id = any(${rows.map((it) => it.routeId)})`);

  const restored: Ride[] = [];
  const periods = Map.groupBy(rows, ({ fromDay, toDay }) => [fromDay, toDay].join());
  for (const rides of periods.values()) {
    const { fromDay, toDay } = rides[0] ?? {};
    const [placed] = await placeRides(db, await routes.execute(), [{ id, rides }]);
    for (const ride of placed?.rides ?? []) restored.push({ ...ride, fromDay, toDay });
  }
  const timetableIds = rows.map(({ timetableId }) => timetableId);
  await writeRides(db, timetableIds, [{ id, rides: restored }]);
}

/** `db` may be one that sees every academy. */
export async function forgetFormerRides(db: Db, studentIds: readonly string[]): Promise<void> {
  await sql`delete from former_ride where student_id = any(${studentIds})`.execute(db);
}
