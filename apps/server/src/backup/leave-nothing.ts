import { spawn } from 'node:child_process';
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

// Working files that are gone afterwards, even if this process is killed.

export interface Spool extends AsyncDisposable {
  fill: (source: AsyncIterable<Uint8Array>) => Promise<void>;
  size: () => Promise<number>;
  read: () => AsyncIterable<Uint8Array>;
}

/** Holds more than memory could, in a file with no name, under a key that only this process has. */
export async function openSpool(folder: string): Promise<Spool> {
  const path = join(folder, `.spool-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  const key = randomBytes(32);
  const iv = randomBytes(16);
  return {
    fill: (source) =>
      pipeline(source, createCipheriv('aes-256-ctr', key, iv), (sealed) => writeFile(file, sealed)),
    size: async () => (await file.stat()).size,
    async *read() {
      const decipher = createDecipheriv('aes-256-ctr', key, iv);
      for await (const sealed of file.createReadStream({ start: 0 })) {
        yield decipher.update(sealed as Buffer);
      }
    },
    [Symbol.asyncDispose]: () => file.close(),
  };
}

// Its input closes however the parent dies.
const REMOVE_AFTERWARDS = `trap '' TERM; read -r _; rm -f -- "$0"`;

/** The file appears whole or not at all, readable only by its owner. */
export async function writeWhole(file: string, contents: AsyncIterable<Uint8Array>): Promise<void> {
  const draft = `${file}.draft-${randomUUID()}`;
  const remover = spawn('/bin/sh', ['-c', REMOVE_AFTERWARDS, draft], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  const removed = once(remover, 'exit');
  try {
    await writeFile(draft, contents, { mode: 0o600, flush: true });
    await rename(draft, file);
  } finally {
    remover.stdin.destroy();
    await removed;
  }
}
