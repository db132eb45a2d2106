import type { Planned } from '@pickup/core/roster/plan-import';
import { toStore } from '@pickup/core/roster/stored-memory';
import {
  addsStudent,
  changesAnything,
  type StudentChange,
} from '@pickup/core/roster/student-record';
import { studentLog } from '@pickup/core/roster/undo/student-log';
import { changesTimetable, timetableChange } from '@pickup/core/roster/undo/timetable-change';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../../db/database.ts';
import type { Revision } from '../../timetable/index.ts';
import type { Author } from '../link-consent.ts';
import { inBatches } from './in-slices.ts';
import { saveMemories } from './memory.ts';
import { writeChanges } from './write-changes.ts';

interface Destination extends Pick<Revision, 'carriedFrom'> {
  timetableId: string | null;
  madeTimetable: boolean;
}

/** Writes what was planned, with what it takes to undo it and to meet the next file. Returns its id. */
export async function saveImport(
  db: Db,
  planned: Planned,
  destination: Destination,
  author: Author,
): Promise<string> {
  const { roster, plan } = planned;
  const { timetableId, carriedFrom } = destination;
  const id = newId();
  const touched = [...plan.listed, ...plan.ended];
  const changes = touched.filter(changesAnything);
  const log = (): Promise<void> =>
    logImport(db, { id, changes, at: author.at }, planned, destination);
  if (!timetableId) {
    await log();
    return id;
  }

  const revision = { timetableId, before: roster.timetable, after: plan.timetable, carriedFrom };
  await writeChanges(db, changes, revision, author, async () => {
    const memories = touched.map(({ after }) => ({
      id: after.id,
      memory: toStore(after.memory, timetableId, roster.memories.get(after.id)),
    }));
    await saveMemories(db, memories, author.at);
    await log();
  });
  return id;
}

async function logImport(
  db: Db,
  { id, changes, at }: { id: string; changes: StudentChange[]; at: Date },
  { roster, plan }: Planned,
  { timetableId, madeTimetable }: Destination,
): Promise<void> {
  const change = timetableChange(roster.timetable, plan.timetable);
  const isIdle = changes.length === 0 && !madeTimetable && !changesTimetable(change);
  const created = changes.filter(addsStudent).length;
  await db
    .insertInto('rosterImport')
    .values({
      id,
      timetableId,
      madeTimetable,
      timetableChange: isIdle ? null : JSON.stringify(change),
      created,
      updated: changes.length - created,
      createdAt: at,
    })
    .execute();
  await inBatches(db, changes, (batch) => {
    const logs = batch.map((it) => ({
      id: it.after.id,
      log: studentLog(it, roster.memories.get(it.after.id)),
    }));
    return sql`
      insert into import_change (import_id, student_id, change, guardians)
      select ${id}, id, log - 'guardians', log -> 'guardians'
      from json_to_recordset(${JSON.stringify(logs)}) as (id uuid, log jsonb)`.execute(db);
  });
}
