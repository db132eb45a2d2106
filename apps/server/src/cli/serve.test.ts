import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chown, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createSend } from '@pickup/core/contract/sends';
import { expect, test, vi } from 'vitest';
import { addAcademy, type TestVan } from '../../test/academy.ts';
import { testClock } from '../../test/clock.ts';
import { emptyDataDir, runCommand, startCommand } from '../../test/command.ts';
import { freshDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { STORED_RELEASES } from '../../test/stored-release.ts';
import { apiClient } from '../http/client.ts';
import type { Settings } from '../settings.ts';
import { openSite } from './site.ts';

const PATIENTLY = { timeout: 40_000 };

async function ownDispatcher(folder: string) {
  const file = join(folder, 'dispatcher.mjs');
  await writeFile(file, "export default { send: async () => ({ result: 'kakao' }) }");
  return file;
}

async function addVans(settings: Settings) {
  await using site = await openSite(settings);
  const { databaseUrl, keyring } = site;
  const server = await startTestServer({ databaseUrl, keyring, clock: testClock() });
  const academy = await addAcademy(server);
  const vans = await Promise.all(
    ['김민준', '이서연', '박서준'].map((name) => academy.addVan([name])),
  );
  await server.close();
  return vans;
}

test('killing the server or PostgreSQL under load loses nothing that was acknowledged', async () => {
  await using stack = new AsyncDisposableStack();
  const place = stack.use(await emptyDataDir());
  const env = { ...place.env, LOG_LEVEL: 'info', DISPATCHER: await ownDispatcher(place.path) };
  const pidFile = join(place.path, 'postgres/postmaster.pid');
  const vans = await addVans(place.settings);

  let url = '';
  async function serve() {
    const command = stack.use(startCommand(['serve'], env));
    url = await vi.waitUntil(() => /http:[\d/.:]+/.exec(command.output())?.[0], PATIENTLY);
    return command;
  }

  const acknowledged: string[] = [];
  const load = new AbortController();
  stack.defer(() => load.abort());
  /** Boards and alights for ever, and repeats a send until it is answered, as a phone does. */
  async function tapAway({ route, students, chaperone }: TestVan) {
    let tap = { localId: randomUUID(), boards: true };
    while (!load.signal.aborted) {
      const type = tap.boards ? 'boarding' : 'alighting';
      const [notice] = await apiClient(url, chaperone.token)(createSend, {
        body: { localId: tap.localId, type, routeId: route.id, studentIds: [students[0]!.id] },
      }).catch(() => []);
      if (notice) {
        acknowledged.push(notice.id);
        tap = { localId: randomUUID(), boards: !tap.boards };
      }
      await setTimeout(notice ? 0 : 100);
    }
  }
  const thirtyMore = () => {
    const enough = acknowledged.length + 30;
    return vi.waitUntil(() => acknowledged.length >= enough, PATIENTLY);
  };

  const first = await serve();
  const phones = Promise.all(vans.map(tapAway));
  await thirtyMore();

  process.kill(parseInt(await readFile(pidFile, 'utf8')), 'SIGKILL');
  await expect.poll(first.output).toMatch('starting it again');
  await thirtyMore();

  await first.kill('SIGKILL');
  await expect.poll(() => existsSync(pidFile), { message: 'an orphan' }).toBe(false);
  const second = await serve();
  await thirtyMore();

  expect(await second.kill('SIGTERM')).toMatchObject({ code: 0 });
  load.abort();
  await phones;
  expect(existsSync(pidFile)).toBe(false);
  expect(first.output() + second.output()).not.toMatch(/\p{Script=Hangul}|\+8210|eyJ/u);

  const { acrossAcademies: db } = stack.use(await openSite(place.settings)).database;
  const stored = await db
    .selectFrom('message')
    .select('id')
    .where('id', 'in', acknowledged)
    .execute();
  expect(stored).toHaveLength(acknowledged.length);
}, 180_000);

// Every system has this account.
const SERVICE = { uid: 1, gid: 1 };
// It takes root, and a Node and a checkout that other accounts can read.
const canActAsService =
  spawnSync(
    process.execPath,
    ['--eval', 'fs.readFileSync(process.argv[1])', import.meta.filename],
    SERVICE,
  ).status === 0;

test.runIf(canActAsService)(
  'the service starts on what root restored into its folder',
  async () => {
    await using place = await emptyDataDir();
    await chown(place.path, SERVICE.uid, SERVICE.gid);
    const backup = join(STORED_RELEASES, '0.1.0/backup.tgz');
    expect(await runCommand(['restore', backup], place.env)).toMatchObject({ code: 0 });

    const env = { ...place.env, LOG_LEVEL: 'info', DISPATCHER: await ownDispatcher(place.path) };
    await using service = startCommand(['serve'], env, SERVICE);
    await vi.waitUntil(service.output, PATIENTLY);
    await expect.poll(service.output).toMatch('http://127.0.0.1');
  },
  120_000,
);

test('"serve" does not start without a dispatcher, and makes nothing', async () => {
  await using place = await emptyDataDir();
  const { code, output } = await runCommand(['serve'], place.env);
  expect([code, existsSync(place.secretsFile)]).toEqual([1, false]);
  expect(output).toMatch('DISPATCHER');
  expect(output).not.toMatch(/^ +at /m);
});

test('"doctor" names each fault and goes on to the rest', async () => {
  await using place = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  const DISPATCHER = await ownDispatcher(place.path);
  const { code, output } = await runCommand(['doctor'], {
    ...place.env,
    DISPATCHER,
    HOST: '0.0.0.0',
  });
  expect(code).toBe(1);
  expect(output).toMatch('HOST: listening beyond loopback needs TLS');
  expect(output).toMatch('PostgreSQL has fsync off');
  expect(output.match(/(?<=^FAULT +)\w+/gm)).toEqual(['tls', 'database']);
  expect(output).toMatch(/^ok +keys/m);
});
