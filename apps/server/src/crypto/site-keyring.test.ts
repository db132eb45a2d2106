import { existsSync } from 'node:fs';
import { chmod, copyFile, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { listTrips } from '@pickup/core/contract/trips';
import { expect, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { emptyDataDir, runCommand } from '../../test/command.ts';
import { startDriving } from '../../test/driving.ts';
import { blankDatabase, freshDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { openSite } from '../cli/site.ts';
import { addKey, switchKey } from './rotate.ts';
import { newSecrets } from './secrets.ts';
import { keysInUse } from './site-keyring.ts';

test('servers that start together on a blank database agree on its schema and keys', async () => {
  await using place = await emptyDataDir({ DATABASE_URL: await blankDatabase() });
  await using running = new AsyncDisposableStack();
  const start = async () => {
    const { databaseUrl, keyring } = running.use(await openSite(place.settings));
    running.defer((await startTestServer({ databaseUrl, keyring })).close);
    return keyring;
  };
  const [first, ...others] = await Promise.all([start(), start(), start()]);

  const sealed = first.seal(Buffer.from('position'), 'trip');
  for (const other of others) expect(other.open(sealed, 'trip').toString()).toBe('position');
  expect(() => first.open(sealed, 'another trip')).toThrow();
  expect((await stat(place.secretsFile)).mode & 0o777).toBe(0o600);
});

test.each([
  ['is missing', (file: string) => rm(file)],
  ['is damaged', (file: string) => writeFile(file, '{"signing": [')],
  ["is another database's", (file: string) => writeFile(file, JSON.stringify(newSecrets()))],
  ['is open to others', (file: string) => chmod(file, 0o644)],
])('a site whose secrets file %s does not open, and gets no new key', async (fault, spoil) => {
  await using place = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  const contents = async () => existsSync(place.secretsFile) && readFile(place.secretsFile, 'utf8');
  await (await openSite(place.settings))[Symbol.asyncDispose]();
  await spoil(place.secretsFile);
  const spoiled = await contents();

  await expect(openSite(place.settings)).rejects.toThrow(`${place.secretsFile} ${fault}`);
  expect(await contents()).toBe(spoiled);
});

async function runningSite() {
  const stack = new AsyncDisposableStack();
  const place = stack.use(await emptyDataDir({ DATABASE_URL: await freshDatabase() }));
  const { databaseUrl, keyring } = stack.use(await openSite(place.settings));
  const server = await startTestServer({ databaseUrl, keyring });
  stack.defer(server.close);
  return Object.assign(stack, { place, server, academy: await addAcademy(server) });
}

test.concurrent('"keys rotate" moves every point to a new key while a van uploads', async () => {
  await using site = await runningSite();
  const { db, clock } = site.server;
  const van = await startDriving(site.academy, clock);
  const before = await keysInUse(db);

  expect(await van.during(runCommand(['keys', 'rotate'], site.place.env))).toMatchObject({
    code: 0,
  });
  await van.advance();

  const after = await keysInUse(db);
  expect(after.location).not.toBe(before.location);
  expect(after.signing).toBe(before.signing);
  const used = await db.selectFrom('locationPoint').select('keyId').distinct().execute();
  expect(used).toEqual([{ keyId: after.location }]);
  expect(await van.shownPath()).toEqual(van.latitudes);
});

test.concurrent(
  'a server with its own copy of the file follows a key that was added first',
  async ({ expect }) => {
    await using site = await runningSite();
    await using elsewhere = await emptyDataDir();
    const { db, services } = site.server;
    const sealingKey = () => services.keyring.seal(Buffer.alloc(1), '').keyId;

    await copyFile(site.place.secretsFile, elsewhere.secretsFile);
    const added = await addKey(elsewhere.secretsFile, db, 'location');
    await copyFile(elsewhere.secretsFile, site.place.secretsFile);
    expect(sealingKey()).not.toBe(added);

    await switchKey(elsewhere.secretsFile, db, 'location');
    await expect.poll(sealingKey).toBe(added);
  },
);

test.concurrent(
  'a new signing key ends sign-ins and links on a running server',
  async ({ expect }) => {
    await using site = await runningSite();
    const linkKey = () => site.server.services.keyring.keyFor('guardian-link');
    const before = linkKey();

    await switchKey(site.place.secretsFile, site.server.db, 'signing');

    await expect.poll(linkKey).not.toEqual(before);
    await expect(site.academy.admin.call(listTrips, { query: {} })).rejects.toMatchObject({
      status: 401,
    });
  },
);
