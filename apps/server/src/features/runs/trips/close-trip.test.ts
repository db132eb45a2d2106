import { closeTrip } from '@pickup/core/contract/sends';
import { getTrip } from '@pickup/core/contract/trips';
import { DAY } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

test('yesterday’s trip closes once every child is accounted for, and tells no guardian', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연']);
  await van.tap('boarding', van.students);
  server.clock.advance(DAY);
  const params = (await van.board()).trip!;
  const children = van.students.map(({ id }) => ({ studentId: id, reason: '보호자와 통화함' }));

  await expect(
    van.chaperone.call(closeTrip, { params, body: { children: children.slice(1) } }),
  ).rejects.toMatchObject({ code: 'children_unaccounted' });
  expect(await van.statuses()).toEqual(['aboard', 'aboard']);

  await van.chaperone.call(closeTrip, { params, body: { children } });
  expect(await van.statuses()).toEqual(['waiting', 'waiting']);
  const trip = await academy.admin.call(getTrip, { params });
  expect(trip.state).toBe('ended');
  expect(trip.events.at(-1)).toMatchObject({ type: 'accounted_for', reason: '보호자와 통화함' });

  const toGuardians = await server.db
    .selectFrom('message')
    .select('type')
    .where('guardianId', 'is not', null)
    .execute();
  expect(toGuardians).toEqual([{ type: 'boarding' }, { type: 'boarding' }]);
});
