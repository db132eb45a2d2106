import type { Route } from '@pickup/core/contract/roster-entities';
import { byId } from '@pickup/core/roster/routes/records';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { alike } from '@pickup/core/timetable/carry/edit';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { loadSuccessorIds } from './calendar.ts';
import { carryRouteDeletion, carryRouteEdit } from './carry-routes.ts';
import { copyClasses, copyRoutes } from './copy.ts';
import { selectRoutes } from './select-routes.ts';

// An import writes many routes at once. These carry what it does, as an edit by hand is carried.

interface Parts {
  classIds: readonly string[];
  routeIds: readonly string[];
}

const loadRoutes = async (db: Db, ids: readonly string[]): Promise<Route[]> =>
  ids.length === 0 ? [] : selectRoutes(db).where('id', 'in', ids).execute();

/** A later term may have its own class or route of that name, from its own file. */
async function lackingIn(
  db: Db,
  timetableId: string,
  table: 'class' | 'route',
  ids: readonly string[],
): Promise<string[]> {
  const stands = table === 'route' ? sql`deleted_at is null` : sql`true`;
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.id(table)} added where id = any(${ids}) and not exists (
      select from ${sql.id(table)} where timetable_id = ${timetableId} and ${stands}
        and (name = added.name or lineage_id = added.lineage_id))`.execute(db);
  return rows.map(({ id }) => id);
}

export async function carryAdditions(
  db: Db,
  timetableId: string,
  { classIds, routeIds }: Parts,
  today: Day,
): Promise<void> {
  for (const laterId of await loadSuccessorIds(db, timetableId, today)) {
    const lackingClassIds = await lackingIn(db, laterId, 'class', classIds);
    await copyClasses(db, sql`id = any(${lackingClassIds})`, laterId);
    await copyRoutes(db, await lackingIn(db, laterId, 'route', routeIds), laterId);
  }
}

/** A visit with no stated place or time is carried with its children's rides. */
const statedPartOf = (route: Route): Route => ({
  ...route,
  stops: [],
  visits: route.visits.filter(({ orderStated, plannedTime }) => orderStated || plannedTime),
});

/** Runs `edit`, and carries what it has done to these routes. */
export async function carryEdits(
  db: Db,
  routeIds: readonly string[],
  today: Day,
  edit: () => Promise<unknown>,
): Promise<void> {
  const unedited = byId(await loadRoutes(db, routeIds));
  await edit();
  for (const after of await loadRoutes(db, routeIds)) {
    const before = unedited.get(after.id) ?? after;
    if (alike(statedPartOf(before), statedPartOf(after))) continue;
    await carryRouteEdit(db, { before, after }, today);
  }
}

/** Call it before they are deleted. A class that a later route still serves stays there. */
export async function carryRemovals(
  db: Db,
  timetableId: string,
  { classIds, routeIds }: Parts,
  now: Date,
): Promise<void> {
  for (const route of await loadRoutes(db, routeIds)) await carryRouteDeletion(db, route, now);
  await sql`
    delete from class
    where timetable_id = any(${await loadSuccessorIds(db, timetableId, seoulDay(now))})
      and lineage_id in (select lineage_id from class where id = any(${classIds}))
      and not exists (
        select from route
        where deleted_at is null and class.id in (brings_class_id, takes_home_class_id))`.execute(
    db,
  );
}
