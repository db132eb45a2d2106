import { getRouteHabits, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { uploadPoints } from '@pickup/core/contract/trips';
import { offsetBy } from '@pickup/core/geo';
import { seoulMoment } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { comingIn } from '../../../test/loops.ts';
import { NEXT_MONDAY } from '../../../test/planning.ts';
import { startTestServer } from '../../../test/server.ts';
import { learnFromPaths, loadPastTrips } from '../tracking/learning.ts';
import { bearOutOrders } from './habits.ts';

const server = await startTestServer();
afterAll(server.close);
const { services } = server;

test('three runs bear out a guessed order and give times, which a copy of the route keeps', async () => {
  const { id: academyId, admin, addVan } = await addAcademy(server);
  const children = [comingIn('민준', '공원'), comingIn('서연', '푸른초')];
  const { route, students, chaperone, tap } = await addVan(children, { departureTime: '15:00' });

  async function drive(day: string) {
    server.clock.set(seoulMoment(day, '15:05'));
    const [notice] = await tap('boarding', [students[0]]);
    server.clock.set(seoulMoment(day, '15:09'));
    await tap('boarding', [students[1]]);
    const points = [6, 7, 8].map((minute) => ({
      ...offsetBy({ lat: 37.5, lng: 127 }, minute * 400, 0),
      recordedAt: seoulMoment(day, `15:0${minute}`).toISOString(),
    }));
    const body = { sentAt: server.clock.now().toISOString(), points };
    await chaperone.call(uploadPoints, { params: { id: notice!.tripId! }, body });
    await tap('arrival', students);
    await bearOutOrders(services);
  }
  const stated = async (day?: string) =>
    (await admin.call(listRoutes, { query: { day } }))[0]!.visits.map((it) => it.orderStated);
  const timesOf = async (params: { id: string }) =>
    (await admin.call(getRouteHabits, { params })).usualTimes.map(({ time }) => time);

  const body = { departureTime: '16:00', fromDay: NEXT_MONDAY };
  const copy = await admin.call(updateRoute, { params: route, body });
  await drive('2027-03-08');
  await drive('2027-03-09');
  expect(await stated()).toEqual([false, false]);
  await drive('2027-03-10');
  expect([...(await stated()), ...(await stated(NEXT_MONDAY))]).toEqual([true, true, true, true]);

  expect(await timesOf(route)).toEqual(['15:05', '15:09']);
  expect(await timesOf(copy)).toEqual(['16:05', '16:09']);
  const learned = await services.database.withAcademy(academyId, async (db) =>
    learnFromPaths(db, services, await loadPastTrips(db, { routeIds: [copy.id] })),
  );
  expect(learned.trips).toHaveLength(3);

  await admin.call(updateRoute, { params: route, body: { departureTime: '15:30' } });
  expect(await timesOf(route)).toEqual([]);
});
