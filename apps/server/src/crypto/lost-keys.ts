import type { Db } from '../db/database.ts';
import { untilServersHaveRead } from './rotate.ts';
import { discardUnderOtherKeys } from './sealed-rows.ts';
import { SEALED_TABLES } from './sealed-tables.ts';
import { createSecrets, readSecrets } from './secrets-file.ts';
import { newestKeyIds, newSecrets } from './secrets.ts';

/** Makes a new secrets file, and destroys what only the lost one could open. */
export async function replaceLostKeys(file: string, db: Db): Promise<void> {
  // First, so that nothing is destroyed if the file cannot be written.
  await createSecrets(file, newSecrets());
  const keys = newestKeyIds(await readSecrets(file));
  async function discardPositions(from: Db): Promise<void> {
    for (const table of SEALED_TABLES) await discardUnderOtherKeys(from, table, keys.location);
  }

  await db.transaction().execute(async (together) => {
    await discardPositions(together);
    await together.updateTable('keysInUse').set(keys).execute();
    await together.deleteFrom('session').execute();
  });
  // A server that is still running has sealed with the lost key in the meantime.
  await untilServersHaveRead();
  await discardPositions(db);
}
