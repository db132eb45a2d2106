import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { createKeyring } from './keyring.ts';
import { resealTable } from './sealed-rows.ts';
import { SEALED_TABLES } from './sealed-tables.ts';
import { readSecrets, replaceSecrets } from './secrets-file.ts';
import { newestKeyIds, withNewKey, type KeyKind } from './secrets.ts';
import { KEY_REFRESH_MILLIS, keysInUse } from './site-keyring.ts';

export const untilServersHaveRead = (): Promise<void> => setTimeout(2 * KEY_REFRESH_MILLIS);

/** The id of a key that is in the file and not yet in use. It adds one unless one is waiting. */
export function addKey(file: string, db: Db, kind: KeyKind): Promise<string> {
  return db.transaction().execute(async (locked) => {
    // Two commands at once would each write a file without the other's key.
    await sql`select pg_advisory_xact_lock(hashtext('secrets file'))`.execute(locked);
    const [inUse, secrets] = await Promise.all([keysInUse(locked), readSecrets(file)]);
    const newest = newestKeyIds(secrets)[kind];
    if (newest !== inUse[kind]) return newest;
    const extended = withNewKey(secrets, kind);
    await replaceSecrets(file, extended);
    return newestKeyIds(extended)[kind];
  });
}

/** Running servers all learn the new key before any of them uses it. */
export async function switchKey(file: string, db: Db, kind: KeyKind): Promise<string> {
  const id = await addKey(file, db, kind);
  await untilServersHaveRead();
  await db.transaction().execute(async (together) => {
    await together.updateTable('keysInUse').set(kind, id).execute();
    if (kind === 'signing') await together.deleteFrom('session').execute();
  });
  await untilServersHaveRead();
  return id;
}

/** Seals every stored position with the key in use. Returns how many changed. */
export async function resealPositions(file: string, db: Db): Promise<number> {
  const inUse = await keysInUse(db);
  const keyring = createKeyring(await readSecrets(file), inUse);
  let resealed = 0;
  for (const table of SEALED_TABLES) {
    resealed += await resealTable(db, table, keyring, inUse.location);
  }
  return resealed;
}
