import { EventEmitter } from 'node:events';
import type { MessageDispatcher } from '@pickup/core/dispatcher';
import type { Pusher } from '@pickup/core/pusher';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import type { Keyring } from './crypto/keyring.ts';
import { FOR_WORKERS, openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { FEATURES, WORKERS } from './features/index.ts';
import { boardLoader } from './features/runs/index.ts';
import { createApi } from './http/api.ts';
import { createApp } from './http/app.ts';
import { requireDeclaredAccess, type DeclaredAccess } from './http/declared-access.ts';
import type { Feature } from './http/feature.ts';
import { serveOpenApi } from './http/openapi.ts';
import { serveWebApp } from './http/web-app.ts';
import { openBus } from './live/bus.ts';
import { changesOn } from './live/changes.ts';
import { positionsOn } from './live/positions.ts';
import { recentBoardsOn } from './live/recent-boards.ts';
import { watchersOn } from './live/watchers.ts';
import { watchForOverload } from './overload.ts';
import { packageFile } from './package-file.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import { createVitals } from './vitals.ts';
import type { StopWorker } from './workers.ts';

export interface ServerParts {
  settings: Settings;
  databaseUrl: string;
  keyring: Keyring;
  dispatcher: MessageDispatcher;
  /** Without one, nothing is pushed. */
  pusher?: Pusher;
  log: Logger;
  now?: () => Date;
  isOverloaded?: () => boolean;
  messageViewerUrl?: string;
  moreFeatures?: Feature[];
}

export interface Server {
  url: string;
  services: Services;
  declaredAccess: DeclaredAccess;
  close: () => Promise<void>;
}

/** Wires the whole product together and listens. Its parts stop in the reverse of this order. */
export async function startServer(parts: ServerParts): Promise<Server> {
  const { settings, databaseUrl, keyring, dispatcher, log, moreFeatures = [] } = parts;
  await using started = new AsyncDisposableStack();

  await migrate(databaseUrl);
  const database = started.adopt(openDatabase(databaseUrl, log), (it) => it.close());
  const bus = started.adopt(await openBus(databaseUrl, log), (it) => it.close());
  const changes = started.adopt(changesOn(bus), (it) => it.close());
  const watchers = started.adopt(watchersOn(bus), (it) => it.close());
  // Workers have connections of their own, so that no rush of requests delays an alert or a message.
  const workersDatabase = started.adopt(openDatabase(databaseUrl, log, FOR_WORKERS), (it) =>
    it.close(),
  );
  const stops: StopWorker[] = [];
  started.defer(async () => {
    await Promise.all(stops.map((stop) => stop()));
  });
  const app = started.adopt(await createApp(settings, log), (it) => it.close());

  const now = parts.now ?? ((): Date => new Date());
  const services: Services = {
    settings,
    log,
    database,
    outbox: new EventEmitter(),
    changes,
    positions: positionsOn(bus, keyring),
    watchers,
    recentBoards: recentBoardsOn(changes, now, boardLoader(database)),
    keyring,
    dispatcher,
    pusher: parts.pusher ?? null,
    vitals: createVitals(),
    isOverloaded: parts.isOverloaded ?? started.use(watchForOverload(log)).isOverloaded,
    publicUrl: () => settings.PUBLIC_URL ?? app.listeningOrigin,
    now,
    metrics: new Registry(),
    messageViewerUrl: parts.messageViewerUrl ?? null,
  };
  const declaredAccess = requireDeclaredAccess(app);
  await serveOpenApi(app);
  await serveWebApp(app, packageFile('apps/mobile/dist'));
  const api = createApi(app, services);
  for (const feature of [...FEATURES, ...moreFeatures]) feature(api, services);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  // Not before the server listens, since a guardian's link needs its address.
  for (const start of WORKERS) {
    stops.push(await start({ ...services, database: workersDatabase }));
  }

  const running = started.move();
  return { url, services, declaredAccess, close: () => running.disposeAsync() };
}
