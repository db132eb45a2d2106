import { hash } from 'node:crypto';
import type { ColumnField } from '@pickup/core/contract/roster-files';
import { layoutKey, type Table } from '@pickup/core/roster/sheet/lay-out';
import type { StoredMemory } from '@pickup/core/roster/stored-memory';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { inBatches } from './in-slices.ts';

export async function loadMemories(db: Db): Promise<Map<string, StoredMemory>> {
  // As text, which spares every key in it the conversion that column names get.
  const { rows } = await sql<{ studentId: string; memory: string }>`
    select student_id, coalesce(jsonb_set(memory, '{guardians}', guardians), memory)::text as memory
    from import_memory`.execute(db);
  return new Map(
    rows.map(({ studentId, memory }) => [studentId, JSON.parse(memory) as StoredMemory]),
  );
}

export function saveMemories(
  db: Db,
  memories: readonly { id: string; memory: StoredMemory }[],
  now: Date,
): Promise<void> {
  return inBatches(db, memories, (batch) =>
    sql`
      insert into import_memory (student_id, memory, guardians, imported_at)
      select id, memory - 'guardians', memory -> 'guardians', ${now}
      from json_to_recordset(${JSON.stringify(batch)}) as (id uuid, memory jsonb)
      on conflict (student_id) do update
      set memory = excluded.memory, guardians = excluded.guardians, imported_at = excluded.imported_at
    `.execute(db),
  );
}

/** The students who have stayed deleted since an undo deleted them. */
export async function loadRevivable(db: Db): Promise<Set<string>> {
  const { rows } = await sql<{ studentId: string }>`
    select student_id from import_memory
    where memory ? 'undoneAt'
      and (memory ->> 'undoneAt')::timestamptz = (select deleted_at from student where id = student_id)
  `.execute(db);
  return new Set(rows.map(({ studentId }) => studentId));
}

// What was taken for a header may be a child's row, so only its hash is kept.
const hashOf = (key: string): string => hash('sha256', key);

/** Gives the fields that an administrator once chose for a sheet with the same headers. */
export async function loadChosenColumns(
  db: Db,
): Promise<(key: string) => ColumnField[] | undefined> {
  const layouts = await db
    .selectFrom('importLayout')
    .select(['headersHash', sql<ColumnField[]>`fields`.as('fields')])
    .execute();
  const chosen = new Map(layouts.map(({ headersHash, fields }) => [headersHash, fields]));
  return (key) => chosen.get(hashOf(key));
}

export async function saveChosenColumns(
  db: Db,
  { columns, chosen }: Table,
  now: Date,
): Promise<void> {
  const key = layoutKey(columns);
  if (!chosen || !key) return;
  const choice = { fields: columns.map(({ field }) => field), importedAt: now };
  await db
    .insertInto('importLayout')
    .values({ headersHash: hashOf(key), ...choice })
    .onConflict((conflict) => conflict.columns(['academyId', 'headersHash']).doUpdateSet(choice))
    .execute();
}
