import { existsSync } from 'node:fs';
import { mkdtempDisposable, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { create, extract } from 'tar';
import { createSecrets, readSecrets } from '../crypto/secrets-file.ts';
import { OperatorError, reasonOf } from '../operator-error.ts';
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
  await using scratch = await mkdtempDisposable(`${file}.draft-`);
  const inScratch = (name: string): string => join(scratch.path, name);

  // The job queue stays behind: its jobs would send their messages again.
  const what = ['--no-owner', '--exclude-schema=pgboss', '--file', inScratch(DUMP)];
  await runPostgresTool('pg_dump', what, postgres, scratch.path);
  // After the dump, so that it has every key that the dump uses, even during a rotation.
  await createSecrets(inScratch(SECRETS), await readSecrets(secretsFile));

  const archive = create({ cwd: scratch.path, gzip: true, portable: true }, [SECRETS, DUMP]);
  await writeFile(inScratch('archive'), archive, { mode: 0o600, flush: true });
  await rename(inScratch('archive'), file);
}

/** Unpacks a backup into a private folder, and returns the paths of its parts. */
export async function unpackBackup(
  file: string,
  folder: string,
): Promise<{ dump: string; secrets: string }> {
  const refusal = (why: string): Error =>
    new OperatorError(`${file} is not a whole backup: ${why}`);
  const options = { file, cwd: folder, strict: true, preserveOwner: false };
  await extract(options, [DUMP, SECRETS]).catch((error: unknown) => {
    throw refusal(reasonOf(error));
  });
  const missing = [DUMP, SECRETS].find((name) => !existsSync(join(folder, name)));
  if (missing) throw refusal(`it has no ${missing}`);
  return { dump: join(folder, DUMP), secrets: join(folder, SECRETS) };
}
