import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { ROOT } from './project.ts';

const AS_NODE_20 = `data:text/javascript,
  Object.defineProperty(process.versions, 'node', { value: '20.0.0' }); process.execArgv = []`;

const folder = await mkdtempDisposable(join(tmpdir(), 'pickup-launcher-'));
afterAll(() => folder.remove());

async function launchOnOldNode(source: string, ...args: string[]) {
  const script = join(folder.path, 'script.mts');
  await writeFile(script, source);
  const line = ['--import', AS_NODE_20, 'launcher/run.js', relative(ROOT, script), ...args];
  return spawn(process.execPath, line, { cwd: ROOT });
}

test('an old Node hands a script to a new one, with its arguments and exit code', async () => {
  const source = 'console.log(`${process.ppid} ${process.argv.slice(2)}`); process.exitCode = 3';
  const launcher = await launchOnOldNode(source, '한빛 영어', '--admin');
  const [output, [code]] = await Promise.all([text(launcher.stdout), once(launcher, 'exit')]);
  expect([output, code]).toEqual([`${launcher.pid!} 한빛 영어,--admin\n`, 3]);
});

test.each(['SIGTERM', 'SIGKILL'] as const)(
  '%s to the launcher stops its script',
  async (signal) => {
    const launcher = await launchOnOldNode(`
    const alive = setTimeout(() => {}, 30_000);
    process.on('SIGTERM', () => { console.error('stopped'); clearTimeout(alive) });
    console.log('ready')`);
    await once(launcher.stdout, 'data');
    launcher.kill(signal);
    expect(await text(launcher.stderr)).toBe('stopped\n');
  },
);

test.each([[[]], [['--import', AS_NODE_20]]])(
  'the command runs with its heap options (%#)',
  (old) => {
    const report = `data:text/javascript,process.on('exit',()=>console.error(process.execArgv.join()))`;
    const { status, stderr } = spawnSync(
      process.execPath,
      [...old, 'launcher/pickup-notifier.js', '--version'],
      { cwd: ROOT, encoding: 'utf8', env: { ...process.env, NODE_OPTIONS: `--import ${report}` } },
    );
    expect([status, stderr]).toEqual([0, expect.stringContaining('--heap-growing-percent')]);
  },
);
