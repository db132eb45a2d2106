import { readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getTrip } from '@pickup/core/contract/trips';
import type { Outcome } from '@pickup/core/dispatcher';
import { MINUTE } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { addAcademy, addUser } from '../../test/academy.ts';
import { emptyDataDir, runCommand } from '../../test/command.ts';
import { startDriving } from '../../test/driving.ts';
import { blankDatabase, freshDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { openSite, reachPostgres } from '../cli/site.ts';
import { apiClient } from '../http/client.ts';
import { writeBackup } from './archive.ts';
import { restoreBackup } from './restore.ts';

test('a backup taken under load restores with every path, no sign-in and no old message', async () => {
  await using stack = new AsyncDisposableStack();
  const here = stack.use(await emptyDataDir({ DATABASE_URL: await freshDatabase() }));
  const { databaseUrl, keyring } = stack.use(await openSite(here.settings));
  // At the backup, one notice is with the gateway and one waits for its retry.
  const answer = Promise.withResolvers<Outcome>();
  const old = await startTestServer({
    databaseUrl,
    keyring,
    dispatcher: {
      send: ({ variables }) =>
        variables.student === '김민준' ? answer.promise : Promise.resolve({ result: 'failed' }),
    },
  });
  stack.defer(old.close);
  stack.defer(() => answer.resolve({ result: 'kakao' }));
  const academy = await addAcademy(old);
  const van = await startDriving(academy, old.clock);
  await startDriving(academy, old.clock, '이서연');

  const file = join(here.path, 'backup.tgz');
  expect(await van.during(runCommand(['backup', file], here.env))).toMatchObject({ code: 0 });
  expect((await stat(file)).mode & 0o777).toBe(0o600);

  const emptyMachine = stack.use(await emptyDataDir());
  expect(await runCommand(['restore', file], emptyMachine.env)).toMatchObject({ code: 0 });
  const site = stack.use(await openSite(emptyMachine.settings));
  const sent: string[] = [];
  const restored = await startTestServer({
    databaseUrl: site.databaseUrl,
    keyring: site.keyring,
    clock: old.clock,
    dispatcher: {
      send({ variables }) {
        sent.push(variables.student);
        return Promise.resolve({ result: 'kakao' });
      },
      lookup: () => Promise.resolve(null),
    },
  });
  stack.defer(restored.close);

  const params = { id: van.tripId };
  const asBefore = apiClient(restored.url, academy.admin.token);
  await expect(asBefore(getTrip, { params })).rejects.toMatchObject({ status: 401 });
  expect(await restored.db.selectFrom('session').selectAll().execute()).toEqual([]);
  expect(site.keyring.keyFor('guardian-link')).not.toEqual(keyring.keyFor('guardian-link'));

  const admin = await addUser(restored, { academyId: academy.id, role: 'admin' });
  const { points, pointCount } = await admin.call(getTrip, { params });
  expect(pointCount).toBeGreaterThan(1);
  expect(points.map(({ lat }) => lat)).toEqual(van.latitudes.slice(0, pointCount));

  // Past the retry's time. A new notice goes after anything older that is due.
  old.clock.advance(2 * MINUTE);
  await startDriving(await addAcademy(restored), old.clock, '박서준');
  const messages = restored.db.selectFrom('message').select(['status', 'failReason']).orderBy('id');
  const unconfirmed = { status: 'failed', failReason: 'unconfirmed' };
  await expect
    .poll(() => messages.execute())
    .toMatchObject([unconfirmed, unconfirmed, { status: 'sent_kakao' }]);
  expect(sent).toEqual(['박서준']);
});

test('nothing is overwritten, and half a backup restores nothing', async () => {
  await using here = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  await using site = await openSite(here.settings);
  const [whole, cut] = [join(here.path, 'whole.tgz'), join(here.path, 'cut.tgz')];
  for (const file of [whole, cut]) await writeBackup(file, site, here.secretsFile);
  await truncate(cut, (await stat(cut)).size - 500);
  const badChecksum = join(here.path, 'bad-checksum.tgz');
  const bytes = await readFile(whole);
  await writeFile(badChecksum, bytes.fill(0, bytes.length - 8));

  await expect(writeBackup(whole, site, here.secretsFile)).rejects.toThrow('already exists');
  await expect(restoreBackup(whole, site, here.settings)).rejects.toThrow('not empty');

  const settings = { ...here.settings, DATABASE_URL: await blankDatabase() };
  await using blank = await reachPostgres(settings);
  for (const file of [cut, badChecksum, here.secretsFile, 'nowhere.tgz']) {
    await expect(restoreBackup(file, blank, settings)).rejects.toThrow('not a whole backup');
  }
  await restoreBackup(whole, blank, settings);

  // The one secrets file now opens both databases.
  await using first = await openSite(here.settings);
  await using second = await openSite(settings);
  expect(first.keyring.keyFor('sign-in')).not.toEqual(second.keyring.keyFor('sign-in'));
});
