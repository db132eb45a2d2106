import { UNDO_DAYS } from '@pickup/core/contract/roster-files';
import { DAY } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/database.ts';

/** A little over a year, for an academy that imports each March. */
const MEMORY_DAYS = 400;

const TABLES_BY_STUDENT = [sql.table('import_change'), sql.table('import_memory')];

export const undoableSince = (now: Date): Date => new Date(now.getTime() - UNDO_DAYS * DAY);

export async function forgetOldImports(acrossAcademies: Db, now: Date): Promise<void> {
  const stale = sql`imported_at < ${new Date(now.getTime() - MEMORY_DAYS * DAY)}`;
  await sql`delete from roster_import where created_at < ${undoableSince(now)}`.execute(
    acrossAcademies,
  );
  await sql`delete from import_memory where ${stale}`.execute(acrossAcademies);
  await sql`delete from import_layout where ${stale}`.execute(acrossAcademies);
}

export async function forgetImportedStudents(db: Db, ids: readonly string[]): Promise<void> {
  for (const table of TABLES_BY_STUDENT)
    await sql`delete from ${table} where student_id = any(${ids})`.execute(db);
}

/** Takes the guardians who meet a condition out of all that is kept of imports. */
export async function forgetImportedGuardians(db: Db, which: RawBuilder<unknown>): Promise<void> {
  for (const table of TABLES_BY_STUDENT) {
    await sql`
      with erased as (select id, student_id from guardian where ${which})
      update ${table} set guardians = to_jsonb(array(
        select it from jsonb_array_elements(guardians) it
        where (it ->> 'id')::uuid not in (select id from erased)))
      where guardians is not null and student_id in (select student_id from erased)`.execute(db);
  }
}

/** What is kept of imports about one child, for the export of their personal data. */
export async function importRecordsOf(
  db: Db,
  studentId: string,
): Promise<{ at: string; record: string }[]> {
  const { rows } = await sql<{ at: string; record: string }>`
    select imported_at as at, concat_ws(' ', memory, guardians) as record
    from import_memory where student_id = ${studentId}
    union all
    select created_at, concat_ws(' ', change, guardians)
    from import_change join roster_import on id = import_id where student_id = ${studentId}
    order by at`.execute(db);
  return rows;
}
