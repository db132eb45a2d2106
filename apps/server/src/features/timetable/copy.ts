import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { inOrder } from '../../db/in-order.ts';

/** Copies a table's rows with some columns replaced. The rest go unnamed, so none is forgotten. */
function copyRows(
  table: string,
  replaced: Record<string, RawBuilder<unknown>>,
  source: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const pairs = Object.entries(replaced).map(([name, value]) => sql`${sql.lit(name)}, ${value}`);
  return sql`
    insert into ${sql.id(table)}
    select copied.* from (
      select ${sql.id(table)} as original, jsonb_build_object(${sql.join(pairs)}) as replaced
      from ${sql.id(table)} ${source}
    ) chosen, jsonb_populate_record(original, replaced) copied`;
}

const classIn = (timetableId: string, classId: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
  select counterpart.id from class join class counterpart using (lineage_id)
  where class.id = ${classId} and counterpart.timetable_id = ${timetableId})`;

/** Joins rows that have a `route_id` among these to that route's `counterpart` in a timetable. */
const onRoutes = (routeIds: readonly string[], timetableId: string): RawBuilder<unknown> => sql`
  join route on route.id = route_id and route.id = any(${routeIds})
  join route counterpart on counterpart.lineage_id = route.lineage_id
    and counterpart.timetable_id = ${timetableId} and counterpart.deleted_at is null`;

const ON_COUNTERPART = { route_id: sql`counterpart.id` };

const newIn = (timetableId: string): Record<string, RawBuilder<unknown>> => ({
  id: sql`gen_random_uuid()`,
  timetable_id: sql`${timetableId}::uuid`,
});

export async function copyClasses(
  db: Db,
  which: RawBuilder<unknown>,
  timetableId: string,
): Promise<void> {
  await copyRows('class', newIn(timetableId), sql`where ${which}`).execute(db);
}

/** With their chaperones and visits. A visit keeps its id, and with it what was learned of it. */
export async function copyRoutes(
  db: Db,
  routeIds: readonly string[],
  timetableId: string,
): Promise<void> {
  const route = {
    ...newIn(timetableId),
    brings_class_id: classIn(timetableId, sql`brings_class_id`),
    takes_home_class_id: classIn(timetableId, sql`takes_home_class_id`),
  };
  const theirs = onRoutes(routeIds, timetableId);
  await inOrder(
    () => copyRows('route', route, sql`where id = any(${routeIds})`).execute(db),
    () => copyRows('visit', ON_COUNTERPART, theirs).execute(db),
    () => copyRows('assignment', ON_COUNTERPART, sql`${theirs} where day is null`).execute(db),
  );
}

/** Fills a new timetable with what another holds from the new one's first day. */
export async function copyContents(
  db: Db,
  fromId: string,
  { id, fromDay }: { id: string; fromDay: Day },
): Promise<void> {
  const routes = await db
    .selectFrom('route')
    .select('id')
    .where('timetableId', '=', fromId)
    .where('deletedAt', 'is', null)
    .execute();
  const routeIds = routes.map((route) => route.id);
  await copyClasses(db, sql`timetable_id = ${fromId}`, id);
  await copyRoutes(db, routeIds, id);
  // A deleted student's too, so that restoring them does not end at this timetable.
  for (const table of ['ride', 'former_ride']) {
    await copyRows(
      table,
      { ...ON_COUNTERPART, from_day: sql`case when from_day > ${fromDay} then from_day end` },
      sql`${onRoutes(routeIds, id)} where to_day is null or to_day >= ${fromDay}`,
    ).execute(db);
  }
}

/** A class's counterpart in a timetable; null if it has none there. */
export async function classCounterpart(
  db: Db,
  classId: string | null,
  timetableId: string,
): Promise<string | null> {
  if (!classId) return null;
  const counterpart = classIn(timetableId, sql`${classId}`);
  const { rows } = await sql<{ id: string | null }>`select ${counterpart} as id`.execute(db);
  return rows[0]?.id ?? null;
}
