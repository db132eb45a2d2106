import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { openConnection, type Connection } from '../db/connection.ts';

const RECONNECT_DELAY = 250;

/** Each running server has one connection of this name. */
export const CHANNEL_CONNECTION = 'pickup-changes';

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

  async function connect(): Promise<Connection> {
    const fresh = await openConnection(connectionString, CHANNEL_CONNECTION);
    fresh.client.on('error', (err) => log.warn({ err }, 'lost the connection for live updates'));
    fresh.client.on('notification', ({ payload = '' }) => onPayload(payload));
    try {
      await fresh.query('listen changes');
    } catch (error) {
      await fresh.client.end();
      throw error;
    }
    fresh.client.once('end', () => void (mending = reconnect()));
    return fresh;
  }

  async function reconnect(): Promise<void> {
    while (!closing.signal.aborted) {
      try {
        await sleep(RECONNECT_DELAY, null, closing);
        connection = await connect();
        onReconnect();
        return;
      } catch (err) {
        log.debug({ err }, 'could not reconnect for live updates');
      }
    }
  }

  async function notify(payloads: string[]): Promise<void> {
    const text = `select pg_notify('changes', it) from unnest($1::text[]) it`;
    await connection.query({ text, values: [payloads] });
  }

  let mending = Promise.resolve();
  let connection = await connect();

  return {
    notify,
    async close() {
      closing.abort();
      await mending;
      await connection.client.end();
    },
  };
}
