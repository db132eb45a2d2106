import { randomUUID } from 'node:crypto';
import { deleteVehicle, updateVehicle } from '@pickup/core/contract/academy';
import { getBoard } from '@pickup/core/contract/board';
import { createException } from '@pickup/core/contract/exceptions';
import { deleteRoute, updateRoute } from '@pickup/core/contract/routes';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { changeVan, listTrips } from '@pickup/core/contract/trips';
import { DAY, millisOf, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestAcademy, type TestVan } from '../../../test/academy.ts';
import { addVehicle, comingIn, goingHome, toldOf } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { endIdleTrips } from './trips/idle-trips.ts';

const server = await startTestServer();
const { clock, services } = server;
afterAll(server.close);

let academy: TestAcademy;
let vehicle: Awaited<ReturnType<typeof addVehicle>>;
let spare: typeof vehicle;
beforeEach(async () => {
  clock.set(MONDAY_AFTERNOON);
  academy = await addAcademy(server);
  vehicle = await addVehicle(academy);
  spare = await addVehicle(academy, '2호차');
});

async function moveToSpare({ chaperone, board }: TestVan) {
  const body = { localId: randomUUID(), vehicleId: spare.id };
  return chaperone.call(changeVan, { params: (await board()).trip!, body });
}

test.each(['replaced', 'deleted'])(
  'a crew finishes its run though the vehicle is %s on the way',
  async (change) => {
    const { route, students, tap } = await vehicle.addLoop([goingHome('김민준', '공원')]);
    const crew = await academy.addStaff();
    const { call } = academy.admin;
    const params = { id: vehicle.id };
    await call(updateVehicle, { params, body: { name: vehicle.name, chaperoneIds: [crew.id] } });
    await tap('boarding', students, { by: crew });

    if (change === 'deleted') await call(deleteVehicle, { params });
    else await call(updateRoute, { params: route, body: { vehicleId: spare.id } });
    await tap('alighting', students, { by: crew });
    const board = () => crew.call(getBoard, { params: route });
    expect((await board()).van.uncheckedTrip).toMatchObject({ vehicleName: '1호차' });
    clock.advance(DAY);
    await expect(board()).rejects.toMatchObject({ code: 'not_found' });
  },
);

test('a deleted vehicle no longer stands in for another', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원')]);
  await loop.tap('boarding', loop.students);
  await moveToSpare(loop);
  await academy.admin.call(deleteVehicle, { params: { id: spare.id } });
  expect(await loop.board()).toMatchObject({ vehicleId: vehicle.id, van: { headCount: 1 } });
});

test('a route that has joined another’s trip can be neither paused nor deleted', async () => {
  const home = await vehicle.addLoop([goingHome('김민준', '푸른초')]);
  const pickUp = await vehicle.addLoop([comingIn('이서연', '공원')]);
  await home.tap('boarding', home.students);
  await pickUp.tap('boarding', pickUp.students);
  const { call } = academy.admin;
  const params = pickUp.route;
  const refusal = { code: 'route_on_trip' };
  await expect(call(updateRoute, { params, body: { active: false } })).rejects.toMatchObject(
    refusal,
  );
  await expect(call(deleteRoute, { params })).rejects.toMatchObject(refusal);
});

test('a child whose ride is turned round on the way is not said to alight at a stop', async () => {
  const van = await academy.addVan(['김민준'], { direction: 'to_academy' });
  await van.tap('boarding', van.students);
  await academy.admin.call(updateRoute, { params: van.route, body: { direction: 'from_academy' } });
  await van.tap('alighting', van.students);
  expect((await toldOf(server, van.students[0])).at(-1)).toBe('차량에서 하차했습니다.');
});

test('an empty van’s trip ends when the last child to collect is reported absent', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), comingIn('이서연', '도서관')]);
  const [minjun, seoyeon] = loop.students;
  await loop.tap('boarding', [minjun]);
  await loop.tap('alighting', [minjun]);
  clock.advance(10 * MINUTE);
  const { day } = await loop.board();
  const absence = await academy.admin.call(createException, {
    body: { kind: 'absence', studentId: seoyeon!.id, routeId: null, fromDay: day, toDay: day },
  });
  await endIdleTrips(services);

  const { trip, van } = await loop.board();
  expect(van.uncheckedTrip).toMatchObject({ id: trip!.id });
  // The time allowed for the check starts only now.
  expect(millisOf(trip!.endedAt!)).toBeGreaterThanOrEqual(millisOf(absence.createdAt));
});

test('a spare van’s trip ends the same way, though nothing was tapped on it', async () => {
  const loop = await vehicle.addLoop([comingIn('이서연', '도서관')]);
  const [boarding] = await loop.tap('boarding', loop.students);
  await moveToSpare(loop);
  await loop.chaperone.call(withdrawEvent, { params: { id: boarding!.eventId! } });
  const { day, trip } = await loop.board();
  expect(trip).toMatchObject({ state: 'active' });

  const studentId = boarding!.studentId!;
  await academy.admin.call(createException, {
    body: { kind: 'absence', studentId, routeId: null, fromDay: day, toDay: day },
  });
  await endIdleTrips(services);
  expect((await loop.board()).trip).toBeNull();
});

test('withdrawing the only boarding after a change of van leaves no run on either', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원')]);
  const [boarding] = await loop.tap('boarding', loop.students);
  await moveToSpare(loop);
  await loop.chaperone.call(withdrawEvent, { params: { id: boarding!.eventId! } });
  expect(await academy.admin.call(listTrips, { query: {} })).toEqual([]);
});

test('an alighting withdrawn after a change of van puts the child with the others', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), goingHome('이서연', '도서관')]);
  await loop.tap('boarding', loop.students);
  const [mistake] = await loop.tap('alighting', loop.students.slice(0, 1));
  const { id } = await moveToSpare(loop);
  await loop.chaperone.call(withdrawEvent, { params: { id: mistake!.eventId! } });
  expect((await loop.board()).van).toMatchObject({ headCount: 2, activeTrips: [{ id }] });
});

test('routes of one van that tap at once share one trip, and end it', async () => {
  const loops: TestVan[] = [];
  for (const name of ['김민준', '이서연', '박서준', '최지우']) {
    loops.push(await vehicle.addLoop([goingHome(name, '공원')]));
  }
  // In the first round the requests may only queue for their connections.
  const rounds = [1, 2, 3];
  for (const round of rounds) {
    await Promise.all(loops.map(({ tap, students }) => tap('boarding', students)));
    await Promise.all(loops.map(({ tap, students }) => tap('alighting', students)));
    const trips = await academy.admin.call(listTrips, { query: {} });
    expect(trips).toMatchObject(Array(round).fill({ state: 'ended', studentCount: 4 }));
  }
});
