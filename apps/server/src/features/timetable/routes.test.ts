import { createVehicle } from '@pickup/core/contract/academy';
import {
  addSubstitute,
  createRoute,
  deleteRoute,
  listRoutes,
  listSubstitutes,
  removeSubstitute,
  updateRoute,
} from '@pickup/core/contract/routes';
import { createStudent, listStudents } from '@pickup/core/contract/students';
import { listTrips } from '@pickup/core/contract/trips';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer, type TestServer } from '../../../test/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('routes are listed by time and van number, and a child’s rides in before those home', async () => {
  const { admin, addVan, addStudent } = await addAcademy(server);
  const vans = [
    await addVan([], { name: '1호차' }),
    await addVan([], { name: '10호차', departureTime: '14:00', direction: 'from_academy' }),
    await addVan([], { name: '2호차', departureTime: '14:00', direction: 'from_academy' }),
    await addVan([], { name: '3호차', departureTime: '15:00', direction: 'to_academy' }),
  ];
  const names = new Map(vans.map(({ route }) => [route.id, route.name]));
  await addStudent({ name: '김민준' }, [...names.keys()]);

  const routes = await admin.call(listRoutes);
  const [student] = await admin.call(listStudents);

  expect(routes.map(({ name }) => name).join()).toBe('2호차,10호차,3호차,1호차');
  expect(student!.rides.map((it) => names.get(it.routeId)).join()).toBe('1호차,3호차,2호차,10호차');
});

test('a route needs only a name, and a change touches only the fields given', async () => {
  const { admin, addStaff } = await addAcademy(server);
  const chaperone = await addStaff();
  const { id } = await admin.call(createRoute, { body: { name: '1호차' } });
  expect(await chaperone.call(listRoutes)).toEqual([]);

  const details = { departureTime: '14:30', stops: ['나', '가'], chaperoneIds: [chaperone.id] };
  await admin.call(updateRoute, { params: { id }, body: details });
  await admin.call(updateRoute, { params: { id }, body: { name: '1호차 등원' } });
  expect(await chaperone.call(listRoutes)).toMatchObject([{ ...details, name: '1호차 등원' }]);
});

test('another academy’s staff and vehicles are unknown', async () => {
  const [{ admin }, other] = await Promise.all([addAcademy(server), addAcademy(server)]);
  const vehicle = await other.admin.call(createVehicle, { body: { name: '1호차' } });
  for (const foreign of [{ chaperoneIds: [other.admin.id] }, { vehicleId: vehicle.id }]) {
    await expect(
      admin.call(createRoute, { body: { name: '1호차', ...foreign } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  }
  expect(await admin.call(listRoutes)).toEqual([]);
});

test('children follow a renamed stop, and a stop in use cannot be dropped', async () => {
  const { admin } = await addAcademy(server);
  const { id } = await admin.call(createRoute, { body: { name: '1호차' } });
  const rides = ['푸른초', '푸른초교', '공원'].map((stopName, day) => ({
    routeId: id,
    stopName,
    weekdays: [day + 1],
  }));
  await admin.call(createStudent, {
    body: { name: '김민준', guardians: [{ name: '엄마', phone: '010-0000-1001' }], rides },
  });

  const { stops } = await admin.call(updateRoute, {
    params: { id },
    body: { stops: ['푸른초'], renamedStops: [{ from: '푸른초교', to: '푸른초' }] },
  });
  expect(stops).toEqual(['푸른초', '공원']);
  expect(await admin.call(listStudents)).toMatchObject([
    {
      rides: [
        { stopName: '푸른초', weekdays: [1, 2] },
        { stopName: '공원', weekdays: [3] },
      ],
    },
  ]);
});

test('a route on a trip can be neither deleted nor paused; afterwards its students and trips stay', async () => {
  const { admin, addVan } = await addAcademy(server);
  const { route, students, tap } = await addVan(['김민준']);
  const params = { id: route.id };
  await tap('boarding', students);
  await expect(admin.call(deleteRoute, { params })).rejects.toMatchObject({
    code: 'route_on_trip',
  });
  await expect(admin.call(updateRoute, { params, body: { active: false } })).rejects.toMatchObject({
    code: 'route_on_trip',
  });

  await tap('alighting', students);
  await admin.call(deleteRoute, { params });
  expect(await admin.call(listRoutes)).toEqual([]);
  expect(await admin.call(listStudents)).toMatchObject([{ name: '김민준', rides: [] }]);
  expect(await admin.call(listTrips, { query: {} })).toMatchObject([{ routeName: '1호차' }]);
});

test('a substitute has the route on their day alone', async () => {
  const { admin, addVan, addStaff } = await addAcademy(server);
  const { route, chaperone } = await addVan();
  const substitute = await addStaff({ name: '오대신' });
  const give = (day: string) =>
    admin.call(addSubstitute, { params: { id: route.id }, body: { userId: substitute.id, day } });

  await expect(give('2027-03-07')).rejects.toMatchObject({ code: 'day_passed' });
  await give('2027-03-09');
  expect(await substitute.call(listRoutes)).toEqual([]);
  await give('2027-03-08');
  expect(await substitute.call(listRoutes)).toMatchObject([{ chaperoneIds: [chaperone.id] }]);

  await admin.call(removeSubstitute, {
    params: { id: route.id, userId: substitute.id, day: '2027-03-08' },
  });
  expect(await substitute.call(listRoutes)).toEqual([]);
  expect(await admin.call(listSubstitutes)).toMatchObject([
    { userName: '오대신', day: '2027-03-09' },
  ]);
});
