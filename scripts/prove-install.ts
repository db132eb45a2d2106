// `npm run test:install`: installs the product outside the checkout, from its tarball and from the
// git URL of its last commit, and runs each installation.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { chmod, mkdir, mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { SignedIn } from '@pickup/core/contract/accounts';
import ky from 'ky';
import { announce } from '../launcher/install.js';
import project from '../package.json' with { type: 'json' };
import { ROOT } from './project.ts';

const PHONE_TOOLCHAIN = '**/node_modules/{@expo,expo*,@react-native,react*,metro*,hermes*}';

// As from a terminal: `npm run` would hand down the checkout's own prefix.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(?!config_(registry|userconfig))/.test(name),
  ),
);

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error', '--no-audit', '--no-fund'], {
    cwd,
    env,
    stdio: 'inherit',
  });
}

async function proveServing(folder: string, command: string): Promise<void> {
  const settings = { DATA_DIR: 'data', PORT: '0', TILE_URL: '', DISPATCHER: './dispatcher.mjs' };
  using server = spawn(join(folder, 'node_modules/.bin', project.name), [command], {
    cwd: folder,
    env: { PATH: env.PATH, HOME: env.HOME, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 180_000,
  });
  const exited = once(server, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (text) =>
      String(text)
        .match(/http:\/\/[\d.]+:\d+/)
        ?.forEach(resolve),
    );
    server.on('exit', () => reject(new Error(`${command} stopped before it listened`)));
  });

  await ky(`${url}/healthz`);
  const script = /<script src="([^"]+)"/.exec(await ky(`${url}/login`).text())?.[1];
  assert(script, 'The web app has no script');
  await ky(url + script).text();
  await ky(`${url}/ride`).text();

  // A workbook is written on a worker thread, whose file is bundled apart.
  const json = {
    name: '한지원',
    phone: '010-0000-1234',
    email: 'someone@example.com',
    password: 'two words 2 remember',
  };
  const { accessToken } = await ky.post(`${url}/api/v1/auth/signup`, { json }).json<SignedIn>();
  await ky(`${url}/api/v1/me/personal-data`, {
    headers: { authorization: `Bearer ${accessToken}` },
  }).bytes();

  server.kill();
  assert.deepEqual(await exited, [0, null]);
  console.log(`✓ ${command} serves the web app and stops cleanly`);
}

async function prove(folder: string, source: string): Promise<void> {
  announce(`Installing ${source}`);
  await mkdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await writeFile(join(folder, 'dispatcher.mjs'), 'export default { send() {} }');
  npm(folder, 'install', source);

  const installed = (pattern: string): string[] => globSync(pattern, { cwd: folder });
  assert.deepEqual(installed(PHONE_TOOLCHAIN), []);
  for (const built of ['dist/*-worker.js', 'guardian-page/dist/*']) {
    assert(installed(`node_modules/${project.name}/apps/server/${built}`)[0], `No ${built}`);
  }
  console.log('✓ it has its built files and none of the phone toolchain');
  for (const command of ['trial', 'serve']) await proveServing(folder, command);
}

await using scratch = await mkdtempDisposable(join(tmpdir(), 'pickup-install-'));
await chmod(scratch.path, 0o711);
npm(ROOT, 'pack', '--pack-destination', scratch.path);
await prove(join(scratch.path, 'tarball'), `../${project.name}-${project.version}.tgz`);
await prove(join(scratch.path, 'git'), `git+${pathToFileURL(ROOT).href}`);
