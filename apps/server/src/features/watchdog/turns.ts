import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { SWEEP_INTERVAL } from '@pickup/core/watchdog/deadline';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

export { SWEEP_INTERVAL };

/** With no good sweep for longer than this, the watchdog is behind. */
export const MAX_WATCHDOG_LAG = MINUTE;

/** False if another server has begun a sweep within the interval. */
export async function claimTurn(acrossAcademies: Db, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await acrossAcademies
    .updateTable('watchdogTurn')
    .set({ takenAt: now })
    .where(sql`abs(extract(epoch from taken_at - ${now}))`, '>=', SWEEP_INTERVAL / SECOND)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** An academy whose alerts were not stored stays as far behind as the last sweep that stored them. */
export async function recordSweep(
  acrossAcademies: Db,
  failedIds: readonly string[],
): Promise<void> {
  await sql`
    update watchdog_turn set swept_at = now(), left_behind = (
      select coalesce(jsonb_object_agg(id, coalesce(left_behind -> id, to_jsonb(swept_at))), '{}')
      from unnest(${failedIds}::text[]) id)`.execute(acrossAcademies);
}

/**
 * Milliseconds since a sweep last stored an academy's alerts, or else every academy's. The
 * database's clock measures it, so servers need not agree on the time.
 */
export async function watchdogLag(acrossAcademies: Db, academyId?: string): Promise<number> {
  const storedAt = sql`least(swept_at, (
    select min(value::timestamptz) from jsonb_each_text(left_behind)
    where key = coalesce(${academyId ?? null}, key)))`;
  const turn = await acrossAcademies
    .selectFrom('watchdogTurn')
    .select(sql<number>`abs(extract(epoch from now() - ${storedAt}))::float8`.as('seconds'))
    .executeTakeFirst();
  return Math.round((turn?.seconds ?? 0) * SECOND);
}
