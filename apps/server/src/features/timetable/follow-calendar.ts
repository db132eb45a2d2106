import type { Day } from '@pickup/core/seoul-time';
import { spellsFrom, type Dated } from '@pickup/core/timetable/calendar';
import { partsOf } from '@pickup/core/timetable/carry/exception';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { FIRST_DAY } from './calendar.ts';
import { recordMissedEdits, type Miss } from './missed-edits.ts';
import { loadCounterparts } from './select-routes.ts';

/** Tells each route when its timetable is over, since its crew's access ends with it. */
export async function markLastDays(db: Db, timetables: readonly Dated[]): Promise<void> {
  const spells = spellsFrom(timetables, FIRST_DAY);
  const lastDays = timetables.map(({ id }) => {
    const last = spells.findLast(({ timetable }) => timetable.id === id);
    return { id, day: last ? last.toDay : FIRST_DAY };
  });
  // Locked by id, as a trip's routes are, so that the two cannot deadlock.
  await sql`
    with outdated as materialized (
      select route.id, day
      from route join json_to_recordset(${JSON.stringify(lastDays)}) as last (id uuid, day date)
        on last.id = timetable_id
      where last_day is distinct from day order by route.id for no key update of route
    )
    update route set last_day = day from outdated where route.id = outdated.id`.execute(db);
}

/** Moves substitutes and changes to runs to the routes that are driven on their days. */
async function moveDuties(db: Db, timetables: readonly Dated[], since: Day): Promise<void> {
  const spells = spellsFrom(timetables, since).map(({ timetable, fromDay, toDay }) => ({
    id: timetable.id,
    days: `[${fromDay},${toDay ?? ''}]`,
  }));
  const misplaced = sql`
    using route, route counterpart,
      json_to_recordset(${JSON.stringify(spells)}) as spell (id uuid, days daterange)
    where route.id = route_id and day <@ spell.days and route.timetable_id <> spell.id
      and (counterpart.lineage_id, counterpart.timetable_id) = (route.lineage_id, spell.id)
      and counterpart.deleted_at is null`;
  await sql`
    with moved as (delete from assignment ${misplaced} returning counterpart.id, day, user_id)
    insert into assignment (route_id, day, user_id) table moved on conflict do nothing`.execute(db);
  await sql`
    with moved as (
      delete from run_exception ${misplaced}
      returning counterpart.id, day, run_exception.vehicle_id, announced_vehicle_id, delay_minutes, cancelled)
    insert into run_exception (route_id, day, vehicle_id, announced_vehicle_id, delay_minutes, cancelled)
    table moved on conflict do nothing
  `.execute(db);
}

async function moveExceptions(db: Db, timetables: readonly Dated[], since: Day): Promise<void> {
  const exceptions = await db
    .selectFrom('dayException')
    .selectAll()
    .where('toDay', '>=', since)
    .where('carried', '=', false)
    .where('routeId', 'is not', null)
    .$narrowType<{ routeId: string }>()
    .execute();
  const counterpartOf = await loadCounterparts(db, exceptions);
  const misses: Miss[] = [];
  for (const { id, ...exception } of exceptions) {
    const parts = partsOf(exception, timetables, counterpartOf);
    for (const { scope, timetableId } of parts.filter(({ stranded }) => stranded)) {
      misses.push({ timetableId, fromDay: scope.fromDay, studentId: exception.studentId });
    }
    if (parts.every(({ scope }) => scope.routeId === exception.routeId)) continue;
    const rows = parts.map(({ scope }, index) => ({
      ...exception,
      ...scope,
      id: index === 0 ? id : undefined,
    }));
    await db.deleteFrom('dayException').where('id', '=', id).execute();
    await db.insertInto('dayException').values(rows).execute();
  }
  await recordMissedEdits(db, misses);
}

/** Call it when timetables come, go or move: all that names a route and a day follows them. */
export async function followCalendar(
  db: Db,
  timetables: readonly Dated[],
  since: Day,
): Promise<void> {
  await markLastDays(db, timetables);
  await moveDuties(db, timetables, since);
  await moveExceptions(db, timetables, since);
}
