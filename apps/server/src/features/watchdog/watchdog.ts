import { SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { Gauge } from 'prom-client';
import type { Services } from '../../services.ts';
import { sweep } from './sweep.ts';

export const SWEEP_INTERVAL = 10 * SECOND;
/** Sweeps fall due by `services.now()`, which may jump, so the timer only looks at that clock. */
const GLANCE_INTERVAL = 200;

/** Sweeps whenever no server has done so lately. Returns the way to stop. */
export function startWatchdog(services: Services): () => Promise<void> {
  const lastSweep = new Gauge({
    name: 'pickup_watchdog_last_sweep_seconds',
    help: 'When this process last finished a sweep for alerts, in Unix time',
    registers: [services.metrics],
  });
  let triedAt = 0;
  let running: Promise<void> | null = null;

  async function takeTurn(now: Date): Promise<void> {
    const { numUpdatedRows } = await services.database.acrossAcademies
      .updateTable('watchdogTurn')
      .set({ takenAt: now })
      .where(sql`abs(extract(epoch from taken_at - ${now}))`, '>=', SWEEP_INTERVAL / SECOND)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await sweep(services);
    lastSweep.set(now.getTime() / SECOND);
  }

  const timer = setInterval(() => {
    const now = services.now();
    if (running || Math.abs(now.getTime() - triedAt) < SWEEP_INTERVAL) return;
    triedAt = now.getTime();
    running = takeTurn(now)
      .catch((err: unknown) => services.log.error({ err }, 'the watchdog could not sweep'))
      .finally(() => (running = null));
  }, GLANCE_INTERVAL);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
