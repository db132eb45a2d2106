import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@pickup/core/seoul-time';
import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY = 250;
/** A listener that the network has cut off hears nothing, so it must ask to find out. */
const PROBE_INTERVAL = 10 * SECOND;

export interface Channel {
  /** Rejects while the connection is down. Each payload must be under 8,000 bytes. */
  notify: (payloads: string[]) => Promise<void>;
  close: () => Promise<void>;
}

interface Listener {
  onPayload: (payload: string) => void;
  /** Whatever was sent while the connection was down has been missed. */
  onReconnect: () => void;
}

/** PostgreSQL's `changes` channel, on one connection of its own that mends itself. */
export async function openChannel(
  connectionString: string,
  log: Logger,
  { onPayload, onReconnect }: Listener,
): Promise<Channel> {
  const closing = new AbortController();

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client({
      connectionString,
      application_name: 'pickup-changes',
      connectionTimeoutMillis: 5 * SECOND,
      query_timeout: 5 * SECOND,
      pipeline: true,
    });
    fresh.on('error', (err) => log.warn({ err }, 'lost the connection for live updates'));
    fresh.on('notification', ({ payload = '' }) => onPayload(payload));
    try {
      await fresh.connect();
      await fresh.query('listen changes');
    } catch (error) {
      fresh.connection.stream.destroy();
      throw error;
    }
    fresh.once('end', () => void (mending = reconnect()));
    return fresh;
  }

  async function reconnect(): Promise<void> {
    while (!closing.signal.aborted) {
      try {
        await sleep(RECONNECT_DELAY, null, closing);
        client = await connect();
        onReconnect();
        return;
      } catch (err) {
        log.debug({ err }, 'could not reconnect for live updates');
      }
    }
  }

  async function notify(payloads: string[]): Promise<void> {
    const used = client;
    try {
      await used.query(`select pg_notify('changes', it) from unnest($1::text[]) it`, [payloads]);
    } catch (error) {
      used.connection.stream.destroy();
      throw error;
    }
  }

  let mending = Promise.resolve();
  let client = await connect();
  const probe = setInterval(() => void notify([]).catch(() => undefined), PROBE_INTERVAL);

  return {
    notify,
    async close() {
      closing.abort();
      clearInterval(probe);
      await mending;
      await client.end();
    },
  };
}
