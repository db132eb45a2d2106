import { SECOND } from '@pickup/core/seoul-time';
import { Gauge } from 'prom-client';
import type { Services } from '../../services.ts';
import { meetDeadlines, sweep } from './sweep.ts';
import { claimTurn, recordSweep, SWEEP_INTERVAL, watchdogLag } from './turns.ts';

/** A server that takes every turn and finishes none must not keep the others from sweeping. */
const TRUSTED_LAG = 2 * SWEEP_INTERVAL;
/** Sweeps fall due by `services.now()`, which may jump, so the timer only looks at that clock. */
export const TICK = 200;

/** Sweeps whenever no server has done so lately. Returns the way to stop. */
export function startWatchdog(services: Services): () => Promise<void> {
  const lastSweep = new Gauge({
    name: 'pickup_watchdog_last_sweep_seconds',
    help: 'When this process last finished a sweep that stored every alert, in Unix time',
    registers: [services.metrics],
  });
  let triedAt = 0;
  /** Only the server that made the last sweep keeps the deadlines that it found. */
  let nextDueAt = Infinity;
  let running: Promise<void> | null = null;

  async function takeTurn(now: Date): Promise<void> {
    const db = services.database.acrossAcademies;
    if ((await claimTurn(db, now)) || (await watchdogLag(db)) > TRUSTED_LAG) {
      const round = await sweep(services);
      nextDueAt = round.nextDueAt;
      await recordSweep(db, round.failedIds);
      if (round.failedIds.length === 0) lastSweep.set(services.now().getTime() / SECOND);
    }
    // Even if an academy failed: it would on any server, and stopping them all would stop every tap.
    services.vitals.beat('watchdog');
  }

  async function keepDeadline(): Promise<void> {
    nextDueAt = (await meetDeadlines(services)).nextDueAt;
  }

  const timer = setInterval(() => {
    const now = services.now();
    const isTurnDue = Math.abs(now.getTime() - triedAt) >= SWEEP_INTERVAL;
    if (running || (!isTurnDue && now.getTime() < nextDueAt)) return;
    if (isTurnDue) triedAt = now.getTime();
    nextDueAt = Infinity;
    running = (isTurnDue ? takeTurn(now) : keepDeadline())
      .catch((err: unknown) => services.log.error({ err }, 'the watchdog could not sweep'))
      .finally(() => (running = null));
  }, TICK);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
