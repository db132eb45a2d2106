import { MUTABLE_TYPES, type MutableType } from '@pickup/core/runs/taps';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** From now on the guardian gets every notice but these, whatever the academy's default. */
export async function muteNotices(
  db: Db,
  guardianId: string,
  types: readonly MutableType[],
): Promise<void> {
  const mutedTypes = MUTABLE_TYPES.filter((type) => types.includes(type));
  await db
    .updateTable('guardian')
    .set({ mutedTypes, choseNotices: true })
    .where('id', '=', guardianId)
    .execute();
}

/** The notices that a guardian goes without until they, or staff for them, choose. */
export async function loadMutedByDefault(db: Db): Promise<MutableType[]> {
  const setting = await db.selectFrom('linkSetting').select('mutedByDefault').executeTakeFirst();
  return setting?.mutedByDefault ?? [];
}

/** Gives a new default to all who have not chosen. It must come before that default is stored. */
export async function followNewDefault(db: Db, mutedTypes: MutableType[]): Promise<void> {
  const old = await loadMutedByDefault(db);
  // Whoever differs from the old default had their notices chosen in a form or a file.
  await sql`
    update guardian set chose_notices = true
    where not (muted_types @> ${old} and muted_types <@ ${old})`.execute(db);
  await db.updateTable('guardian').set({ mutedTypes }).where('choseNotices', '=', false).execute();
}
