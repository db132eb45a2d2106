import { SECOND } from '@pickup/core/seoul-time';
import ky from 'ky';
import type { Worker } from '../../workers.ts';
import { MAX_WATCHDOG_LAG, watchdogLag } from '../watchdog/index.ts';
import { statusOf } from './health.ts';

const TIMEOUT = 5 * SECOND;

/**
 * Calls `HEARTBEAT_URL` after each sweep, unless `/healthz` would fail or any academy's alerts are
 * behind, so that a monitor notices when the calls stop.
 */
export const startHeartbeat: Worker = (services) => {
  const { database, settings, vitals, log } = services;
  const stopping = new AbortController();

  async function call(url: string): Promise<void> {
    const status = await statusOf(services);
    const lagMs = await watchdogLag(database.acrossAcademies).catch(() => Infinity);
    if (status !== 'ready' || lagMs > MAX_WATCHDOG_LAG) {
      log.warn({ status, lagMs }, 'no heartbeat was sent');
      return;
    }
    try {
      const response = await ky(url, { retry: 0, timeout: TIMEOUT, signal: stopping.signal });
      await response.body?.cancel();
    } catch (err) {
      if (!stopping.signal.aborted) log.warn({ err }, 'the heartbeat did not reach its monitor');
    }
  }

  const stopListening = vitals.onBeat('watchdog', () => {
    if (settings.HEARTBEAT_URL) void call(settings.HEARTBEAT_URL);
  });
  return () => {
    stopListening();
    stopping.abort();
    return Promise.resolve();
  };
};
