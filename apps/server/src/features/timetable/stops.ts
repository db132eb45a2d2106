import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { withCounterparts } from './select-routes.ts';

/** The academy's stops of these names, by name. Those that it lacks are made. */
export async function stopsNamed(db: Db, names: readonly string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ id: string; name: string }>`
    with known as (select id, name from stop where name = any(${names})),
    made as (
      insert into stop (name) (select unnest(${names}::text[]) except select name from known)
      returning id, name
    )
    select * from known union all select * from made order by id`.execute(db);
  return new Map(rows.map(({ id, name }) => [name, id]));
}

/** Renames a stop that only one route and its counterparts visit. Returns whether it was one. */
export async function renameOwnStop(
  db: Db,
  routeId: string,
  stopId: string,
  name: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update stop set name = ${name}
    where id = ${stopId}
      and not exists (
        select from visit where stop_id = stop.id and route_id not in (${withCounterparts([routeId])}))
      and not exists (select from stop namesake where namesake.name = ${name})`.execute(db);
  return Boolean(numAffectedRows);
}

/**
 * A stop may be named after a child's home. So erasing children also removes each visit with no
 * rides left, if they were tapped there or no person put it on its route. `db` may be one that sees
 * every academy.
 */
export async function forgetStopsOf(
  db: Db,
  academyId: string,
  studentIds: readonly string[],
): Promise<void> {
  await sql`
    delete from visit
    where academy_id = ${academyId}
      and (not order_stated or imported_time is not null
        or id in (select visit_id from event where student_id = any(${studentIds})))
      and not exists (
        select from ride where (academy_id, route_id, visit_id) = (visit.academy_id, visit.route_id, visit.id))
  `.execute(db);
  await sql`
    delete from stop
    where academy_id = ${academyId} and not exists (select from visit where stop_id = stop.id)
  `.execute(db);
}
