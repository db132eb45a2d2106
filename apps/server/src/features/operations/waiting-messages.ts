import { TROUBLES } from '@pickup/core/messages/fail-reasons';
import { millisOf } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** The messages that wait for the gateway or for its report. The wait is in milliseconds. */
export async function waitingMessages(
  db: Db,
  now: Date,
): Promise<{ count: number; longestWait: number }> {
  const { count, since } = await db
    .selectFrom('message')
    .select([sql<number>`count(*)`.as('count'), sql<string | null>`min(updated_at)`.as('since')])
    .where(sql<boolean>`unfinished and (state = 'queued' or fail_reason = any(${TROUBLES}))`)
    .where('medium', '<>', 'push')
    .executeTakeFirstOrThrow();
  return { count, longestWait: since ? now.getTime() - millisOf(since) : 0 };
}
