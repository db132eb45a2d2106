import { SECOND } from '@pickup/core/seoul-time';
import { Gauge } from 'prom-client';
import type { Services } from '../../services.ts';
import { sweep } from './sweep.ts';
import { claimTurn, recordGoodSweep, SWEEP_INTERVAL, watchdogLag } from './turns.ts';

/** A server that takes every turn and finishes none must not keep the others from sweeping. */
const TRUSTED_LAG = 2 * SWEEP_INTERVAL;
/** Sweeps fall due by `services.now()`, which may jump, so the timer only looks at that clock. */
const GLANCE_INTERVAL = 200;

/** Sweeps whenever no server has done so lately. Returns the way to stop. */
export function startWatchdog(services: Services): () => Promise<void> {
  const lastSweep = new Gauge({
    name: 'pickup_watchdog_last_sweep_seconds',
    help: 'When this process last finished a sweep that stored every alert, in Unix time',
    registers: [services.metrics],
  });
  let triedAt = 0;
  let running: Promise<void> | null = null;

  async function takeTurn(now: Date): Promise<void> {
    const db = services.database.acrossAcademies;
    if ((await claimTurn(db, now)) || (await watchdogLag(db)) > TRUSTED_LAG) {
      await sweep(services);
      await recordGoodSweep(db);
      lastSweep.set(services.now().getTime() / SECOND);
    }
    services.vitals.beat('watchdog');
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
