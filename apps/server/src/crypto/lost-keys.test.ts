import { rm } from 'node:fs/promises';
import { getTrip } from '@pickup/core/contract/trips';
import { expect, test } from 'vitest';
import { addAcademy, addUser } from '../../test/academy.ts';
import { emptyDataDir, runCommand } from '../../test/command.ts';
import { startDriving } from '../../test/driving.ts';
import { freshDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { openSite } from '../cli/site.ts';

test('"keys reset" keeps the roster and gives up the paths, only if their key is lost', async () => {
  await using stack = new AsyncDisposableStack();
  const place = stack.use(await emptyDataDir({ DATABASE_URL: await freshDatabase() }));
  const { databaseUrl, keyring } = stack.use(await openSite(place.settings));
  const server = await startTestServer({ databaseUrl, keyring });
  stack.defer(server.close);
  const academy = await addAcademy(server);
  const van = await startDriving(academy, server.clock);
  const reset = (...flags: string[]) => runCommand(['keys', 'reset', ...flags], place.env);

  expect((await reset('--destroy-positions')).output).toMatch('is still there');
  await rm(place.secretsFile);
  expect((await reset()).output).toMatch('--destroy-positions');
  expect(await van.shownPath()).toEqual(van.latitudes);

  expect(await reset('--destroy-positions')).toMatchObject({ code: 0 });
  stack.use(await openSite(place.settings));
  expect(await server.db.selectFrom('session').selectAll().execute()).toEqual([]);
  const admin = await addUser(server, { academyId: academy.id, role: 'admin' });
  expect(await admin.call(getTrip, { params: { id: van.tripId } })).toMatchObject({
    points: [],
    events: [{ studentName: '김민준' }],
  });
  const next = await startDriving(await addAcademy(server), server.clock);
  expect(await next.shownPath()).toEqual(next.latitudes);
});
