import { SECOND } from '@pickup/core/seoul-time';
import ky from 'ky';
import type { Worker } from '../../workers.ts';

const TIMEOUT = 5 * SECOND;

/** Calls `HEARTBEAT_URL` after each good sweep, so that a monitor notices when the calls stop. */
export const startHeartbeat: Worker = ({ settings: { HEARTBEAT_URL }, vitals, log }) => {
  const stopping = new AbortController();

  async function call(url: string): Promise<void> {
    try {
      const response = await ky(url, { retry: 0, timeout: TIMEOUT, signal: stopping.signal });
      await response.body?.cancel();
    } catch (err) {
      if (!stopping.signal.aborted) log.warn({ err }, 'the heartbeat did not reach its monitor');
    }
  }

  const stopListening = vitals.onBeat('watchdog', () => {
    if (HEARTBEAT_URL) void call(HEARTBEAT_URL);
  });
  return () => {
    stopListening();
    stopping.abort();
    return Promise.resolve();
  };
};
