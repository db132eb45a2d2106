// A program reads a record, edits the fields that it knows, and sends it back.
import { updateRoute } from '@pickup/core/contract/routes';
import { getStudent, updateStudent } from '@pickup/core/contract/students';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { goingHome, STOPS } from '../../../test/loops.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
const { admin, addVan } = await addAcademy(server);

test('of a route’s stops and visits, the list that was edited holds', async () => {
  const { route } = await (await addVan([], { stops: STOPS })).board();
  const stops = STOPS.toReversed();
  const reversed = await admin.call(updateRoute, { params: route, body: { ...route, stops } });
  expect(reversed.visits).toEqual(route.visits.toReversed());

  const body = { ...reversed, visits: route.visits };
  expect((await admin.call(updateRoute, { params: route, body })).stops).toEqual(STOPS);
});

test('a ride keeps its direction, its visit and its guessed weekdays where they are left out', async () => {
  const van = await addVan([goingHome('김민준', '공원')], { stops: [...STOPS, '공원'] });
  const params = van.students[0]!;
  const { name, guardians, rides } = await admin.call(getStudent, { params });
  const { routeId, stopName, weekdays } = rides[0]!;
  async function save(more: object) {
    const body = { name, guardians, rides: [{ routeId, stopName, weekdays, ...more }] };
    return (await admin.call(updateStudent, { params, body })).rides;
  }
  const ride = { ...rides[0], visitId: (await van.board()).visits.at(-1)!.id };
  await save(ride);

  expect(await save({})).toEqual([ride]);
  expect(await save({ stopName: '도서관' })).toMatchObject([
    { stopName: '도서관', direction: 'from_academy' },
  ]);
  const stated = { direction: null, weekdaysStated: true };
  expect(await save(stated)).toMatchObject([stated]);
});
