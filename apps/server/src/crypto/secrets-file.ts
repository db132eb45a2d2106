import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  chown,
  link,
  open,
  readFile,
  realpath,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname } from 'node:path';
import { isRoot } from '../../../../launcher/install.js';
import { OperatorError } from '../operator-error.ts';
import { Secrets } from './secrets.ts';

export const PUT_IT_BACK =
  'Put back the file that belongs to this database, from a backup or another of its servers. ' +
  'The stored paths open only with that file. If it is lost for good, see "keys reset".';

export async function readSecrets(file: string): Promise<Secrets> {
  const fault = (text: string): Error => new OperatorError(`The secrets file ${file} ${text}`);
  if (!existsSync(file)) throw fault(`is missing. ${PUT_IT_BACK}`);
  if ((await stat(file)).mode & 0o077) throw fault(`is open to others. Type: chmod 600 ${file}`);
  const secrets = parseSecrets(await readFile(file, 'utf8'));
  if (!secrets) throw fault(`is damaged. ${PUT_IT_BACK}`);
  return secrets;
}

export function parseSecrets(text: string): Secrets | null {
  try {
    return Secrets.parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the keys.
    return null;
  }
}

export const textOfSecrets = (secrets: Secrets): string => `${JSON.stringify(secrets, null, 2)}\n`;

/** Leaves a file that is already there as it is, even one that another server is making now. */
export function createSecrets(file: string, secrets: Secrets): Promise<void> {
  return writeWhole(file, secrets, async (draft) => {
    if (isRoot) {
      // Root may be restoring into the folder of a server that is not root.
      const { uid, gid } = await stat(dirname(file));
      await chown(draft, uid, gid);
    }
    await link(draft, file).catch((error: unknown) => {
      if (!existsSync(file)) throw error;
    });
  });
}

/** Keeps the file's owner, so that root can rotate the keys of a server that is not root. */
export async function replaceSecrets(path: string, secrets: Secrets): Promise<void> {
  const file = await realpath(path);
  const { uid, gid } = await stat(file);
  await writeWhole(file, secrets, async (draft) => {
    await chown(draft, uid, gid);
    await rename(draft, file);
  });
}

/** A key must be on disk before anything is sealed with it, and no reader may see half a file. */
async function writeWhole(
  file: string,
  secrets: Secrets,
  putInPlace: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, textOfSecrets(secrets), { mode: 0o600, flush: true });
  await putInPlace(draft).finally(() => rm(draft, { force: true }));
  await using folder = await open(dirname(file));
  await folder.sync();
}
