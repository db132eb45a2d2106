import { existsSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createSecrets, readSecrets, replaceSecrets } from '../crypto/secrets-file.ts';
import { newestKeyIds, withNewKey, type Secrets } from '../crypto/secrets.ts';
import { askDatabase } from '../db/check-database.ts';
import { CREATE_ACADEMY_ROLE } from '../db/migrations/001-academies.ts';
import { OperatorError } from '../operator-error.ts';
import { secretsFileOf, type Settings } from '../settings.ts';
import { checkBackup, dumpOf } from './archive.ts';
import { runPostgresTool, type Postgres } from './postgres-tool.ts';

const afterLoading = (signingKeyId: string): string => `
  update public.keys_in_use set signing = '${signingKeyId}';
  insert into public.unfinished_restore default values;
  analyze;`;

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
  const secrets = withNewKey(await checkBackup(file), 'signing');
  await installSecrets(secretsFileOf(settings), secrets);

  // With --single-transaction, psql would commit whatever it had read when this process died.
  async function* script(): AsyncGenerator<string | Uint8Array> {
    yield 'begin;';
    // Roles belong to the whole PostgreSQL server, so no dump has them.
    yield CREATE_ACADEMY_ROLE;
    yield* suitOlderPostgres(dumpOf(file));
    yield afterLoading(newestKeyIds(secrets).signing);
    yield 'commit;';
  }
  const flags = ['--no-psqlrc', '--set', 'ON_ERROR_STOP=1', '--file', '-'];
  await runPostgresTool('psql', flags, postgres, ({ stdin, stdout }) => {
    stdout.resume();
    return pipeline(script, stdin);
  });
}

const PREAMBLE_BYTES = 4096;

/** From 17 on, a dump begins by resetting a time limit that 15 and 16 refuse as unknown. */
async function* suitOlderPostgres(dump: AsyncGenerator<Uint8Array>): AsyncGenerator<Uint8Array> {
  let start = Buffer.alloc(0);
  while (start.length < PREAMBLE_BYTES) {
    const next = await dump.next();
    if (next.done) break;
    start = Buffer.concat([start, next.value]);
  }
  const line = start.indexOf('\nSET transaction_timeout') + 1;
  if (line > 0) start.write('--', line);
  yield start;
  yield* dump;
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
