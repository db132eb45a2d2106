import { millisOf } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** The messages whose outcome is not yet known. The wait is in milliseconds. */
export async function waitingMessages(
  db: Db,
  now: Date,
): Promise<{ count: number; longestWait: number }> {
  const { count, since } = await db
    .selectFrom('message')
    .select([sql<number>`count(*)`.as('count'), sql<string | null>`min(updated_at)`.as('since')])
    .where('dueAt', 'is not', null)
    .where('status', '=', sql.lit('queued'))
    .executeTakeFirstOrThrow();
  return { count, longestWait: since ? now.getTime() - millisOf(since) : 0 };
}
