import { existsSync } from 'node:fs';
import { mkdtempDisposable, open } from 'node:fs/promises';
import { join } from 'node:path';
import { createSecrets, readSecrets, replaceSecrets } from '../crypto/secrets-file.ts';
import { newestKeyIds, withNewKey, type Secrets } from '../crypto/secrets.ts';
import { askDatabase } from '../db/check-database.ts';
import { CREATE_ACADEMY_ROLE } from '../db/migrations/001-academies.ts';
import { OperatorError } from '../operator-error.ts';
import { secretsFileOf, type Settings } from '../settings.ts';
import { unpackBackup } from './archive.ts';
import { runPostgresTool, type Postgres } from './postgres-tool.ts';

const afterLoading = (signingKeyId: string): string => `
  update public.keys_in_use set signing = '${signingKeyId}';
  insert into public.unfinished_restore default values;
  analyze`;

/** Fills an empty database from a backup, wholly or not at all. */
export async function restoreBackup(
  file: string,
  postgres: Postgres,
  settings: Settings,
): Promise<void> {
  const hasTables = "select exists (select from pg_tables where schemaname = 'public')";
  if (await askDatabase(postgres.databaseUrl, hasTables)) {
    throw new OperatorError(
      'This database is not empty, and a restore overwrites nothing. ' +
        'Set DATA_DIR to a new folder, or DATABASE_URL to a new database.',
    );
  }
  await using scratch = await mkdtempDisposable(join(settings.DATA_DIR, 'restore-'));
  const parts = await unpackBackup(file, scratch.path);
  const secrets = withNewKey(await readSecrets(parts.secrets), 'signing');
  await installSecrets(secretsFileOf(settings), secrets);

  await suitOlderPostgres(parts.dump);
  const steps = [
    ...['--no-psqlrc', '--single-transaction', '--set', 'ON_ERROR_STOP=1'],
    // Roles belong to the whole PostgreSQL server, so no dump has them.
    ...['--command', CREATE_ACADEMY_ROLE],
    ...['--file', parts.dump],
    ...['--command', afterLoading(newestKeyIds(secrets).signing)],
  ];
  await runPostgresTool('psql', steps, postgres, scratch.path);
}

/** From 17 on, a dump begins by resetting a time limit that 15 and 16 refuse as unknown. */
async function suitOlderPostgres(dump: string): Promise<void> {
  await using file = await open(dump, 'r+');
  const line = (await file.read()).buffer.indexOf('\nSET transaction_timeout') + 1;
  if (line > 0) await file.write('--', line);
}

/** A file that is already there keeps its keys, which may be all that opens some other database. */
async function installSecrets(file: string, secrets: Secrets): Promise<void> {
  if (!existsSync(file)) return createSecrets(file, secrets);
  const there = await readSecrets(file);
  const merged = (kind: keyof Secrets): Secrets[typeof kind] => [
    ...secrets[kind],
    ...there[kind].filter((key) => !secrets[kind].includes(key)),
  ];
  await replaceSecrets(file, { signing: merged('signing'), location: merged('location') });
}
