import { existsSync } from 'node:fs';
import { chmod, mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { finishRestore } from '../backup/finish-restore.ts';
import type { Keyring } from '../crypto/keyring.ts';
import { openSiteKeyring } from '../crypto/site-keyring.ts';
import { checkDatabase } from '../db/check-database.ts';
import { openDatabase, type Database } from '../db/database.ts';
import { migrate } from '../db/migrate.ts';
import { startPrivatePostgres } from '../db/private-postgres.ts';
import { createLog } from '../log.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings, secretsFileOf, type Settings } from '../settings.ts';

/** One installation's PostgreSQL, running and answering. Hold it with `await using`. */
export interface SitePostgres extends AsyncDisposable {
  databaseUrl: string;
  postgresMajor: number;
}

/** One installation's data, open. Hold it with `await using`. */
export interface Site extends SitePostgres {
  settings: Settings;
  log: Logger;
  database: Database;
  keyring: Keyring;
}

const privateFolderOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'postgres');

/** Opens the database, up to date, and its secrets. It works while a server uses the same site. */
export async function openSite(settings = readSettings(process.env)): Promise<Site> {
  await using opened = new AsyncDisposableStack();
  const site = opened.use(await openSiteWithoutKeys(settings));
  const keyring = opened.use(
    await openSiteKeyring(secretsFileOf(settings), site.database.acrossAcademies, site.log),
  );
  return { ...site, keyring, ...handOver(opened) };
}

export async function openSiteWithoutKeys(settings: Settings): Promise<Omit<Site, 'keyring'>> {
  await using opened = new AsyncDisposableStack();
  const log = createLog(settings.LOG_LEVEL);
  const postgres = opened.use(await reachPostgres(settings, log));
  await migrate(postgres.databaseUrl);
  const database = opened.adopt(openDatabase(postgres.databaseUrl, log), (it) => it.close());
  await finishRestore(database.acrossAcademies, new Date());
  return { ...postgres, settings, log, database, ...handOver(opened) };
}

export const hasDatabase = (settings: Settings): boolean =>
  Boolean(settings.DATABASE_URL) || existsSync(privateFolderOf(settings));

export function openExistingSite(settings = readSettings(process.env)): Promise<Site> {
  requireDatabase(settings);
  return openSite(settings);
}

/** For commands that would seem to succeed on the empty site that a wrong DATA_DIR makes. */
export function requireDatabase(settings: Settings): void {
  if (hasDatabase(settings)) return;
  throw new OperatorError(
    `${settings.DATA_DIR} holds no database. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}

/** The database that `DATABASE_URL` names, or else the private one, with its contents untouched. */
export async function reachPostgres(settings: Settings, log?: Logger): Promise<SitePostgres> {
  await using opened = new AsyncDisposableStack();
  await makeDataDir(settings.DATA_DIR);
  let databaseUrl = settings.DATABASE_URL;
  if (!databaseUrl) {
    const postgres = await startPrivatePostgres(privateFolderOf(settings), {}, log);
    opened.defer(postgres.stop);
    databaseUrl = postgres.urlOf('postgres');
  }
  return { databaseUrl, postgresMajor: await checkDatabase(databaseUrl), ...handOver(opened) };
}

/** The trial's own site, on loopback. It shares no database, key or mail server with the real one. */
export async function openTrialSite(overrides: Record<string, string> = {}): Promise<Site> {
  const { PORT, DATA_DIR, TILE_URL, TILE_ATTRIBUTION, RATE_LIMIT_FACTOR, LOG_LEVEL } = process.env;
  const settings = readSettings({
    PORT,
    DATA_DIR,
    TILE_URL,
    TILE_ATTRIBUTION,
    RATE_LIMIT_FACTOR,
    LOG_LEVEL: LOG_LEVEL ?? 'warn',
    ...overrides,
  });
  await makeDataDir(settings.DATA_DIR);
  return openSite({ ...settings, DATA_DIR: join(settings.DATA_DIR, 'trial') });
}

function handOver(opened: AsyncDisposableStack): AsyncDisposable {
  const open = opened.move();
  return { [Symbol.asyncDispose]: () => open.disposeAsync() };
}

/** PostgreSQL's account must be able to pass through it. What lies inside is private. */
async function makeDataDir(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o711 });
  if (process.getuid?.() === 0) await chmod(folder, (await stat(folder)).mode | 0o011);
}
