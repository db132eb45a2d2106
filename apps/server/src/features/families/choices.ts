import type { Choices } from '@pickup/core/contract/family';
import type { Db } from '../../db/database.ts';
import { muteNotices } from '../roster/index.ts';
import { changeWish, loadWishes } from './approach-wishes.ts';

export async function loadChoices(db: Db, guardianId: string): Promise<Choices> {
  const [{ mutedTypes }, approach] = await Promise.all([
    db
      .selectFrom('guardian')
      .select('mutedTypes')
      .where('id', '=', guardianId)
      .executeTakeFirstOrThrow(),
    loadWishes(db, guardianId),
  ]);
  return { mutedTypes, approach };
}

export async function changeChoices(
  db: Db,
  guardianId: string,
  { mutedTypes, approach = [] }: Partial<Choices>,
): Promise<void> {
  if (mutedTypes) await muteNotices(db, guardianId, mutedTypes);
  for (const wish of approach) await changeWish(db, guardianId, wish);
}
