import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packageFile } from '../src/package-file.ts';
import { readSettings, secretsFileOf } from '../src/settings.ts';

/** Runs the real command line as a process, with no setting but those given. */
export function startCommand(
  args: string[],
  env: Record<string, string>,
  account?: { uid: number; gid: number },
) {
  const child = spawn(process.execPath, [packageFile('apps/server/src/cli/main.ts'), ...args], {
    ...account,
    cwd: env.DATA_DIR,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      PORT: '0',
      TILE_URL: '',
      NODE_COMPILE_CACHE: packageFile('.cache/node'),
      ...env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const finished = once(child, 'close').then(() => ({ code: child.exitCode, output }));
  const kill = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return finished;
  };
  return {
    finished,
    kill,
    output: () => output,
    async [Symbol.asyncDispose]() {
      await kill('SIGTERM');
    },
  };
}

export const runCommand = (args: string[], env: Record<string, string>) =>
  startCommand(args, env).finished;

/** A DATA_DIR that goes when its scope ends. */
export async function emptyDataDir(more: Record<string, string> = {}) {
  const folder = await mkdtempDisposable(join(tmpdir(), 'pickup-site-'));
  const env = { DATA_DIR: folder.path, LOG_LEVEL: 'error', TILE_URL: '', ...more };
  const settings = readSettings(env);
  return { ...folder, env, settings, secretsFile: secretsFileOf(settings) };
}
