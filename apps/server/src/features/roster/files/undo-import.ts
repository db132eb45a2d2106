import { ApiError, found } from '@pickup/core/api-error';
import type { PastImport } from '@pickup/core/contract/roster-files';
import { carriedFromOf, firstDayInForce } from '@pickup/core/roster/import-target';
import { byId } from '@pickup/core/roster/routes/records';
import { undoStudent, type StudentLog } from '@pickup/core/roster/undo/student-log';
import { undoTimetable, type TimetableChange } from '@pickup/core/roster/undo/timetable-change';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { lockRoster } from '../../../db/roster-lock.ts';
import {
  loadTimetableRecord,
  loadTimetables,
  removeUnusedVehicles,
} from '../../timetable/index.ts';
import type { Author } from '../link-consent.ts';
import { removeStudent } from '../save-student.ts';
import { undoableSince } from './forget.ts';
import { inBatches } from './in-slices.ts';
import { loadRoster } from './load-roster.ts';
import { saveMemories } from './memory.ts';
import { writeChanges } from './write-changes.ts';

export const undoableImports = (db: Db, now: Date): Promise<PastImport[]> =>
  db
    .selectFrom('rosterImport')
    .select(['id', 'createdAt', 'created', 'updated'])
    .where(sql<boolean>`timetable_change is not null and undone_at is null`)
    .where(sql<boolean>`created_at >= ${undoableSince(now)}`)
    .orderBy('id', 'desc')
    .execute();

async function loadLogs(db: Db, importId: string): Promise<Map<string, StudentLog>> {
  const { rows } = await sql<{ studentId: string; log: StudentLog }>`
    select student_id, jsonb_set(change, '{guardians}', guardians) as log
    from import_change where import_id = ${importId}`.execute(db);
  return new Map(rows.map(({ studentId, log }) => [studentId, log]));
}

/** Takes back what an import did, except where a person has changed the same thing since. */
export async function undoRosterImport(db: Db, id: string, author: Author): Promise<void> {
  const { at: now } = author;
  const today = seoulDay(now);
  await lockRoster(db);
  const { timetableId, madeTimetable, timetableChange, undoneAt } = found(
    await db
      .selectFrom('rosterImport')
      .select(['timetableId', 'madeTimetable', 'undoneAt'])
      .select(sql<TimetableChange | null>`timetable_change`.as('timetableChange'))
      .where(sql<boolean>`id = ${id} and created_at >= ${undoableSince(now)}`)
      .executeTakeFirst(),
  );
  if (undoneAt !== null || !timetableChange) return;
  const [latest] = await undoableImports(db, now);
  if (latest?.id !== id) throw new ApiError('later_import');

  const timetables = await loadTimetables(db);
  const firstDay = firstDayInForce(timetables, timetableId, today);
  const toDay = timetables.find((it) => it.id === timetableId)?.toDay ?? null;
  const [roster, withDropped, logs] = await Promise.all([
    loadRoster(db, { timetableId, day: firstDay ?? today }, today, () => ({})),
    loadTimetableRecord(db, timetableId, today, timetableChange.droppedRouteIds),
    loadLogs(db, id),
  ]);
  const routes = byId(withDropped.routes);
  const undone = roster.students.flatMap((student) => {
    const log = logs.get(student.id);
    const memory = roster.memories.get(student.id) ?? {};
    return log && !student.deleted ? undoStudent({ student, memory, log }, routes, now) : [];
  });
  const students = byId([...roster.students, ...undone.map(({ after }) => after)]);
  const rides = [...students.values()].flatMap((student) => student.rides);
  const after = undoTimetable(withDropped, timetableChange, rides);

  const carriedFrom = carriedFromOf({ firstDay, toDay }, madeTimetable);
  const revision = timetableId
    ? { timetableId, before: roster.timetable, after, carriedFrom, removesTimetable: madeTimetable }
    : null;
  await writeChanges(db, undone, revision, author);
  const addedIds = undone.flatMap(({ wasAdded, after }) => (wasAdded ? after.id : [])).sort();
  await inBatches(db, addedIds, (batch) =>
    Promise.all(batch.map((it) => removeStudent(db, it, now))),
  );
  await removeUnusedVehicles(db, timetableChange.addedIds, now);

  await saveMemories(
    db,
    undone.map(({ after, memory }) => ({ id: after.id, memory })),
    now,
  );
  await sql`delete from import_change where import_id = ${id}`.execute(db);
  await db.updateTable('rosterImport').set({ undoneAt: now }).where('id', '=', id).execute();
}
