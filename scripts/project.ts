import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

export interface Finished {
  ok: boolean;
  /** Both streams, in the order they were written. */
  output: string;
}

/** Runs a line of shell at the project's root, with the project's tools on PATH. */
export async function shell(line: string): Promise<Finished> {
  const child = spawn(line, {
    shell: true,
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The tests start the same programs dozens of times.
      NODE_COMPILE_CACHE: join(ROOT, 'node_modules/.cache/node'),
    },
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  }
  await once(child, 'close');
  return { ok: child.exitCode === 0, output: Buffer.concat(chunks).toString() };
}

export async function shellOrThrow(line: string): Promise<void> {
  const { ok, output } = await shell(line);
  if (!ok) throw new Error(`${line} failed:\n${output}`);
}
