import type { Db } from '../db/database.ts';
import { abandonUnfinished } from '../features/messages/outbox.ts';

/**
 * A backup cannot know what happened after it: which waiting messages went, who was signed out,
 * which links were revoked. So nothing in it is sent, and nothing in it lets anyone in. Whatever
 * opens a restored database first does this, so an interrupted `restore` cannot skip it.
 */
export function finishRestore(acrossAcademies: Db, now: Date): Promise<void> {
  return acrossAcademies.transaction().execute(async (db) => {
    const { numDeletedRows } = await db.deleteFrom('unfinishedRestore').executeTakeFirst();
    if (!numDeletedRows) return;
    await abandonUnfinished(db, now);
    await db.deleteFrom('session').execute();
    await db.deleteFrom('familySignIn').execute();
  });
}
