import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { createKeyring, type Keyring } from '../crypto/keyring.ts';
import { newSecrets, Secrets } from '../crypto/secrets.ts';
import { openDatabase, type Database } from '../db/database.ts';
import { migrate } from '../db/migrate.ts';
import { startPrivatePostgres } from '../db/private-postgres.ts';
import { createLog } from '../log.ts';
import { readSettings, type Settings } from '../settings.ts';

/** One installation's data, open. Hold it with `await using`. */
export interface Site extends AsyncDisposable {
  settings: Settings;
  log: Logger;
  databaseUrl: string;
  database: Database;
  keyring: Keyring;
}

/** Opens the database, up to date, and its secrets. It works while a server uses the same site. */
export async function openSite(settings = readSettings(process.env)): Promise<Site> {
  await using opened = new AsyncDisposableStack();
  const log = createLog(settings.LOG_LEVEL);
  await makeDataDir(settings.DATA_DIR);
  const databaseUrl =
    settings.DATABASE_URL ??
    opened
      .adopt(await startPrivatePostgres(join(settings.DATA_DIR, 'postgres')), (it) => it.stop())
      .urlOf('postgres');
  await migrate(databaseUrl);
  const database = opened.adopt(openDatabase(databaseUrl, log), (it) => it.close());
  const file = join(settings.DATA_DIR, 'secrets.json');
  if (!existsSync(file)) await writeFile(file, JSON.stringify(newSecrets()), { mode: 0o600 });
  const keyring = createKeyring(Secrets.parse(JSON.parse(await readFile(file, 'utf8'))));

  const open = opened.move();
  const close = (): Promise<void> => open.disposeAsync();
  return { settings, log, databaseUrl, database, keyring, [Symbol.asyncDispose]: close };
}

/** The trial's own site, on loopback. It shares no database, key or mail server with the real one. */
export async function openTrialSite(overrides: Record<string, string> = {}): Promise<Site> {
  const { PORT, DATA_DIR, TILE_URL, TILE_ATTRIBUTION, RATE_LIMIT_FACTOR, LOG_LEVEL } = process.env;
  const settings = readSettings({
    ...{ PORT, DATA_DIR, TILE_URL, TILE_ATTRIBUTION, RATE_LIMIT_FACTOR },
    LOG_LEVEL: LOG_LEVEL ?? 'warn',
    ...overrides,
  });
  await makeDataDir(settings.DATA_DIR);
  return openSite({ ...settings, DATA_DIR: join(settings.DATA_DIR, 'trial') });
}

async function makeDataDir(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await chmod(folder, 0o711);
}
