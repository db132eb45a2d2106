import type { EventEmitter } from 'node:events';
import type { MessageDispatcher } from '@pickup/core/dispatcher';
import type { Pusher } from '@pickup/core/pusher';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Keyring } from './crypto/keyring.ts';
import type { Database } from './db/database.ts';
import type { Changes } from './live/changes.ts';
import type { Positions } from './live/positions.ts';
import type { RecentBoards } from './live/recent-boards.ts';
import type { Watchers } from './live/watchers.ts';
import type { Settings } from './settings.ts';
import type { Vitals } from './vitals.ts';

/** What a running server is made of. `server.ts` builds it and hands it to every feature. */
export interface Services {
  settings: Settings;
  /** `PUBLIC_URL`, or else the address that the server listens on. */
  publicUrl: () => string;
  /** The only clock: tests move it. */
  now: () => Date;
  log: Logger;
  metrics: Registry;
  vitals: Vitals;
  isOverloaded: () => boolean;
  database: Database;
  /** Tells this process's delivery worker that messages have been queued. */
  outbox: EventEmitter<{ queued: [] }>;
  changes: Changes;
  positions: Positions;
  watchers: Watchers;
  recentBoards: RecentBoards;
  keyring: Keyring;
  dispatcher: MessageDispatcher;
  pusher: Pusher | null;
  /** Where messages go instead of to phones, when the dispatcher is not a real one. */
  messageViewerUrl: string | null;
}
