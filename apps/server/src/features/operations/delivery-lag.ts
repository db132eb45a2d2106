import { millisOf, SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** With no good round for longer than this, delivery has stalled. */
export const MAX_DELIVERY_LAG = 30 * SECOND;

/**
 * The longest that a message has been due with no worker taking it, in milliseconds. Only the first
 * of each line counts, since the others may be waiting for it.
 */
export async function deliveryLag(acrossAcademies: Db, now: Date): Promise<number> {
  // A new message is due by any clock, so its `due_at` does not say since when.
  const { rows } = await sql<{ since: string }>`
    select since from (
      select distinct on (student_id, recipient) greatest(due_at, updated_at) as since from message
      where unfinished order by student_id, recipient, seq) first_in_line
    where since < ${now} order by since limit 1`.execute(acrossAcademies);
  return rows[0] ? now.getTime() - millisOf(rows[0].since) : 0;
}
