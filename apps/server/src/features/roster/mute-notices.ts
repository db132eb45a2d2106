import { MUTABLE_TYPES, type MutableType } from '@pickup/core/runs/taps';
import type { Db } from '../../db/database.ts';

/** From now on the guardian gets every notice but these. */
export async function muteNotices(
  db: Db,
  guardianId: string,
  types: readonly MutableType[],
): Promise<void> {
  const mutedTypes = MUTABLE_TYPES.filter((type) => types.includes(type));
  await db.updateTable('guardian').set({ mutedTypes }).where('id', '=', guardianId).execute();
}
