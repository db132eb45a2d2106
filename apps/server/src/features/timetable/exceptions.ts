import { ApiError, found } from '@pickup/core/api-error';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { partsOf } from '@pickup/core/timetable/carry/exception';
import { mayChange } from '@pickup/core/timetable/exception-reach';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { routesInReach } from '../../access/route-reach.ts';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { loadTimetables } from './calendar.ts';
import { recordMissedEdits } from './missed-edits.ts';
import { loadCounterparts } from './select-routes.ts';

export type ExceptionDraft = Omit<DayException, 'id' | 'source' | 'createdByName' | 'createdAt'>;

/** The exceptions that cover a day and meet a condition, the oldest first. */
export const selectExceptions = (
  day: Given<Day>,
  condition: RawBuilder<unknown>,
): RawBuilder<DayException> => sql`
  select * from standing_exception
  where to_day >= ${day} and from_day <= ${day} and ${condition}
  order by created_at`;

/** What the draft says again or overrules: a child cannot take one ride in two places. */
function supersededBy(draft: ExceptionDraft): RawBuilder<boolean> {
  const { studentId, kind, fromDay, toDay, routeId, insteadOfRouteId, carried, note } = draft;
  return sql`(student_id, kind, from_day, to_day) = (${studentId}, ${kind}, ${fromDay}, ${toDay})
    and source = 'staff' and carried = ${carried} and (kind <> 'note' or note = ${note})
    and (route_id is not distinct from ${routeId}
      or not carried and coalesce(instead_of_route_id, route_id) = ${insteadOfRouteId ?? routeId})`;
}

async function requireReach(
  db: Db,
  caller: Staff,
  today: Day,
  changed: ExceptionDraft[],
): Promise<void> {
  const touched = changed.flatMap((it) => [it.routeId ?? [], it.insteadOfRouteId ?? []].flat());
  const routes = await routesInReach(db, caller, today, touched);
  if (!changed.every((exception) => mayChange(exception, caller.role, routes))) {
    throw new ApiError('not_found');
  }
}

/** A draft for later days, once for each timetable that it meets, on that timetable's routes. */
async function draftsOf(db: Db, draft: ExceptionDraft, today: Day): Promise<ExceptionDraft[]> {
  const { routeId, studentId } = draft;
  if (!routeId || draft.toDay <= today) return [draft];
  const onRoute = { ...draft, routeId };
  const [timetables, counterpartOf] = await Promise.all([
    loadTimetables(db),
    loadCounterparts(db, [onRoute]),
  ]);
  const parts = partsOf(onRoute, timetables, counterpartOf).filter((it) => it.scope.toDay >= today);
  const stranded = parts.filter((part) => part.stranded);
  if (stranded.length === parts.length) throw new ApiError('differs_on_that_day');
  await recordMissedEdits(
    db,
    stranded.map(({ timetableId, scope }) => ({ timetableId, studentId, fromDay: scope.fromDay })),
  );
  return parts.map(({ scope }) => ({ ...draft, ...scope }));
}

/** Answers with its first part, where the timetable changes within its days. */
export async function recordException(
  db: Db,
  caller: Staff,
  draft: ExceptionDraft,
  now: Date,
): Promise<DayException> {
  const today = seoulDay(now);
  await requireReach(db, caller, today, [draft]);
  if (draft.toDay < today) throw new ApiError('day_passed');
  const recorded: DayException[] = [];
  for (const part of await draftsOf(db, draft, today)) {
    recorded.push(await recordPart(db, caller, part, now));
  }
  return found(recorded[0]);
}

async function recordPart(
  db: Db,
  caller: Staff,
  draft: ExceptionDraft,
  now: Date,
): Promise<DayException> {
  const superseded = await db
    .deleteFrom('dayException')
    .where(supersededBy(draft))
    .returningAll()
    .execute();
  await requireReach(db, caller, seoulDay(now), [draft, ...superseded]);
  return db
    .insertInto('dayException')
    .values({ ...draft, createdByName: caller.name, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeException(
  db: Db,
  caller: Staff,
  today: Day,
  id: string,
): Promise<DayException | undefined> {
  const removed = await db.deleteFrom('dayException').where('id', '=', id).returningAll().execute();
  await requireReach(db, caller, today, removed);
  return removed[0];
}

export async function removeExceptionsOf(db: Db, studentId: string): Promise<void> {
  await db.deleteFrom('dayException').where('studentId', '=', studentId).execute();
}
