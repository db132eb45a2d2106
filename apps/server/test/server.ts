import type { MessageDispatcher, OutgoingMessage } from '@pickup/core/dispatcher';
import { pino } from 'pino';
import { createKeyring } from '../src/crypto/keyring.ts';
import { newSecrets } from '../src/crypto/secrets.ts';
import { apiClient } from '../src/http/client.ts';
import { startServer, type ServerParts } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { testClock, type TestClock } from './clock.ts';
import { freshDatabase } from './postgres.ts';

/** A Monday afternoon in Seoul, so that no test meets midnight unless it asks to. */
export const MONDAY_AFTERNOON = '2027-03-08T15:00:00+09:00';

export interface TestServerOptions extends Partial<ServerParts> {
  env?: Record<string, string>;
  clock?: TestClock;
  /** Off unless asked for, since its alerts would race any test that moves the clock. */
  watchdog?: boolean;
}

/** The whole server on loopback, with a database of its own unless it is given one. */
export async function startTestServer(options: TestServerOptions = {}) {
  const clock = options.clock ?? testClock(MONDAY_AFTERNOON);
  const databaseUrl = options.databaseUrl ?? (await freshDatabase());
  const sent: OutgoingMessage[] = [];
  const dispatcher: MessageDispatcher = {
    send(message) {
      sent.push(message);
      return Promise.resolve({ result: 'kakao' });
    },
  };
  const server = await startServer({
    settings: readSettings({ PORT: '0', TILE_URL: '', ...options.env }),
    keyring: createKeyring(newSecrets()),
    log: pino({ level: 'error' }),
    now: clock.now,
    // A busy machine must not change what a test sees.
    isOverloaded: () => false,
    dispatcher,
    ...options,
    databaseUrl,
  });
  const db = server.services.database.acrossAcademies;
  if (!options.watchdog && !options.databaseUrl) await db.deleteFrom('watchdogTurn').execute();
  return {
    ...server,
    databaseUrl,
    clock,
    /** What reached the default dispatcher. */
    sent,
    db,
    /** Calls as a stranger. */
    call: apiClient(server.url),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
