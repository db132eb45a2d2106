import { createReadStream, existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { create, entries, WriteEntry, type ReadEntry } from 'tar';
import { parseSecrets, readSecrets, textOfSecrets } from '../crypto/secrets-file.ts';
import type { Secrets } from '../crypto/secrets.ts';
import { OperatorError, reasonOf } from '../operator-error.ts';
import { openSpool, writeWhole } from './leave-nothing.ts';
import { runPostgresTool, type Postgres } from './postgres-tool.ts';

// A backup is a gzipped tar of these two, so ordinary tools can open it too.
const DUMP = 'database.sql';
const SECRETS = 'secrets.json';

/** One consistent moment of the database, taken while it is in use, with the keys that open it. */
export async function writeBackup(
  file: string,
  postgres: Postgres,
  secretsFile: string,
): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);

  // A tar gives each part's size before its contents, so the dump has to wait somewhere.
  await using dump = await openSpool(dirname(file));
  const what = ['--no-owner'];
  await runPostgresTool('pg_dump', what, postgres, ({ stdout }) => dump.fill(stdout));
  // After the dump, so that it has every key that the dump uses, even during a rotation.
  const secrets = textOfSecrets(await readSecrets(secretsFile));

  const privateFile = { mode: 0o600, mtime: new Date() };
  const parts = [
    new WriteEntry({ ...privateFile, path: DUMP, size: await dump.size() }, dump.read()),
    new WriteEntry({ ...privateFile, path: SECRETS }, secrets),
  ];
  await writeWhole(file, create({ gzip: true, portable: true }, parts));
}

const partsOf = (file: string): AsyncIterable<ReadEntry> =>
  entries(createReadStream(file), { strict: true });

/** Reads a backup to its end, refuses it unless it is whole, and returns its keys. */
export async function checkBackup(file: string): Promise<Secrets> {
  const refusal = (why: string): Error =>
    new OperatorError(`${file} is not a whole backup: ${why}`);
  let secrets: Secrets | null = null;
  let hasDump = false;
  try {
    for await (const part of partsOf(file)) {
      if (part.path === SECRETS) secrets = parseSecrets(await part.text());
      if (part.path === DUMP) hasDump = true;
    }
  } catch (error) {
    throw refusal(reasonOf(error));
  }
  if (!hasDump) throw refusal(`it has no ${DUMP}`);
  if (!secrets) throw refusal(`it has no readable ${SECRETS}`);
  return secrets;
}

export async function* dumpOf(file: string): AsyncGenerator<Uint8Array> {
  for await (const part of partsOf(file)) {
    if (part.path === DUMP) yield* part.body;
  }
}
