import type { LinkSettings, LinkSettingsChange } from '@pickup/core/contract/guardian-link';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import { followNewDefault } from '../roster/index.ts';

export async function loadLinkSettings(db: Db): Promise<LinkSettings> {
  const chosen = await db.selectFrom('linkSetting').selectAll().executeTakeFirst();
  return chosen ?? { approachMessages: false, approachByDefault: false, mutedByDefault: [] };
}

export async function saveLinkSettings(db: Db, change: LinkSettingsChange): Promise<LinkSettings> {
  if (change.mutedByDefault) {
    await lockRoster(db);
    await followNewDefault(db, change.mutedByDefault);
  }
  return db
    .insertInto('linkSetting')
    .values(change)
    .onConflict((conflict) => conflict.column('academyId').doUpdateSet(change))
    .returningAll()
    .executeTakeFirstOrThrow();
}
