import { existsSync } from 'node:fs';
import type { Logger } from 'pino';
import type { Db } from '../db/database.ts';
import { OperatorError } from '../operator-error.ts';
import { createKeyring, type Keyring } from './keyring.ts';
import { createSecrets, PUT_IT_BACK, readSecrets } from './secrets-file.ts';
import { holdsKeys, newestKeyIds, newSecrets, type KeyIds } from './secrets.ts';

export const KEY_REFRESH_MILLIS = 1000;

export const keysInUse = (db: Db): Promise<KeyIds> =>
  db.selectFrom('keysInUse').select(['signing', 'location']).executeTakeFirstOrThrow();

/**
 * The file holds the keys, and the database names those in use. Both are read again every second,
 * so that a rotation needs no restart.
 */
export async function openSiteKeyring(
  file: string,
  db: Db,
  log: Logger,
): Promise<Keyring & AsyncDisposable> {
  await adoptFirstKeys(file, db);
  let current = await loadKeyring(file, db);
  let isFailing = false;
  async function refresh(): Promise<void> {
    try {
      current = await loadKeyring(file, db);
      isFailing = false;
    } catch (err) {
      if (!isFailing) log.warn({ err }, 'the keys could not be read again; keeping those loaded');
      isFailing = true;
    }
  }

  let refreshing: Promise<void> | undefined;
  const timer = setInterval(() => {
    refreshing ??= refresh().finally(() => (refreshing = undefined));
  }, KEY_REFRESH_MILLIS);
  return {
    seal: (plain, boundTo) => current.seal(plain, boundTo),
    open: (sealed, boundTo) => current.open(sealed, boundTo),
    keyFor: (purpose) => current.keyFor(purpose),
    async [Symbol.asyncDispose]() {
      clearInterval(timer);
      await refreshing;
    },
  };
}

/** Keys are made only for a database that has never had any. */
async function adoptFirstKeys(file: string, db: Db): Promise<void> {
  if (await db.selectFrom('keysInUse').select('signing').executeTakeFirst()) return;
  if (!existsSync(file)) await createSecrets(file, newSecrets());
  await db
    .insertInto('keysInUse')
    .values(newestKeyIds(await readSecrets(file)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function loadKeyring(file: string, db: Db): Promise<Keyring> {
  // In this order, because a key reaches the file before the database names it.
  const inUse = await keysInUse(db);
  const secrets = await readSecrets(file);
  if (holdsKeys(secrets, inUse)) return createKeyring(secrets, inUse);
  throw new OperatorError(
    `The secrets file ${file} is another database's, or out of date. ${PUT_IT_BACK}`,
  );
}
