import { SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import type { Claim } from './claims.ts';
import { isAhead } from './line.ts';
import { after, AT_ONCE, LEASE, LONGEST_PAUSE, RETRY_AFTER } from './progress.ts';

/** How far the clocks of two servers may differ without either doubting the other. */
const CLOCK_SLACK = 10 * SECOND;

export async function renewLeases(db: Db, claims: readonly Claim[], now: Date): Promise<void> {
  const ids = claims.map(({ id }) => id);
  await sql`
    update message set due_at = ${after(now, LEASE)}
    where id = any(array(
      select id from message
      join unnest(${ids}::uuid[], ${claims.map(({ turn }) => turn)}::int[])
        as held (id, turn) using (id, turn)
      where message.id = any(${ids})
      for no key update of message skip locked))`.execute(db);
}

/** A message that is due later than any pause allows was put off before the clock stepped back. */
export async function undoClockStep(db: Db, now: Date): Promise<void> {
  await sql`
    update message set due_at = ${AT_ONCE}
    where id = any(array(
      select id from message
      where unfinished and due_at > case when fail_reason in ('unconfirmed', 'superseded') or withdrawn
        then ${after(now, LONGEST_PAUSE.lateReport + CLOCK_SLACK)}::timestamptz
        else ${after(now, RETRY_AFTER + CLOCK_SLACK)}::timestamptz end
      for no key update skip locked))`.execute(db);
}

/** Behind a message that waits for the gateway, the rest of its line turns red for the same reason. */
export async function showHeldUp(
  db: Db,
  now: Date,
): Promise<Pick<Claim, 'academyId' | 'routeId'>[]> {
  const cause = sql`(
    select earlier.trouble from message earlier
    where ${isAhead} and earlier.holds_line and earlier.fail_reason = earlier.trouble limit 1)`;
  const { rows } = await sql<Pick<Claim, 'academyId' | 'routeId'>>`
    update message set state = 'failed', fail_reason = ${cause}, updated_at = ${now}
    where id = any(array(
      select id from message
      where unfinished and state = 'queued' and left_at is null and due_at <= ${now}
        and ${cause} is not null
      for no key update skip locked))
    returning academy_id, route_id`.execute(db);
  return rows;
}
