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

export async function recordGoodSweep(acrossAcademies: Db): Promise<void> {
  await sql`update watchdog_turn set swept_at = now()`.execute(acrossAcademies);
}

/**
 * Milliseconds since any server finished a good sweep. The database's clock measures it, so servers
 * need not agree on the time.
 */
export async function watchdogLag(acrossAcademies: Db): Promise<number> {
  const turn = await acrossAcademies
    .selectFrom('watchdogTurn')
    .select(sql<number>`abs(extract(epoch from now() - swept_at))::float8`.as('seconds'))
    .executeTakeFirst();
  return Math.round((turn?.seconds ?? 0) * SECOND);
}
