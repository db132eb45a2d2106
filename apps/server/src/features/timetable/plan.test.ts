import { getPlan } from '@pickup/core/contract/plan';
import { createRoute, updateRoute } from '@pickup/core/contract/routes';
import { createStudent } from '@pickup/core/contract/students';
import { createTimetable } from '@pickup/core/contract/timetables';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

/** A road driven out and back, with one child going home to its first stop and one coming from it. */
async function outAndBack() {
  const { admin } = await addAcademy(server);
  const visits = [
    { stopName: '공원', plannedTime: '15:05' },
    { stopName: '푸른초', plannedTime: '15:10' },
    { stopName: '공원', plannedTime: '15:15' },
  ];
  const route = await admin.call(createRoute, {
    body: { name: '1호차', departureTime: '15:00', visits },
  });
  for (const direction of ['from_academy', 'to_academy'] as const) {
    const guardians = [{ name: '어머니', phone: '010-0000-1234' }];
    const rides = [{ routeId: route.id, stopName: '공원', direction }];
    await admin.call(createStudent, { body: { name: direction, guardians, rides } });
  }
  const planOn = async (day?: string) =>
    (await admin.call(getPlan, { query: { day } })).runs
      .flatMap(({ riders }) => riders)
      .map(({ direction, stopName, plannedTime }) => [direction, stopName, plannedTime].join(' '))
      .sort();
  return { admin, route, planOn };
}

test('each visit of a stop has its own riders and time, which move with the departure', async () => {
  const { admin, route, planOn } = await outAndBack();
  expect(await planOn()).toEqual(['from_academy 공원 15:05', 'to_academy 공원 15:15']);
  await admin.call(updateRoute, { params: { id: route.id }, body: { departureTime: '15:30' } });
  expect(await planOn()).toEqual(['from_academy 공원 15:35', 'to_academy 공원 15:45']);
});

test('a renamed stop keeps its identity and its visits', async () => {
  const { admin, route, planOn } = await outAndBack();
  const body = { renamedStops: [{ from: '공원', to: '햇살공원' }] };
  const { visits } = await admin.call(updateRoute, { params: { id: route.id }, body });
  expect(visits).toMatchObject(route.visits.map(({ id, stopId }) => ({ id, stopId })));
  expect(await planOn()).toEqual(['from_academy 햇살공원 15:05', 'to_academy 햇살공원 15:15']);
});

test('a dated timetable starts and ends by itself', async () => {
  const { admin, planOn } = await outAndBack();
  await admin.call(createTimetable, {
    body: { name: '방학', fromDay: '2027-03-10', toDay: '2027-03-11' },
  });
  const plans = await Promise.all(
    ['09', '10', '11', '12'].map((date) => planOn(`2027-03-${date}`)),
  );
  expect(plans.map(({ length }) => length)).toEqual([2, 0, 0, 2]);
});
