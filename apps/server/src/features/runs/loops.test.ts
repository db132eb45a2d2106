import { randomUUID } from 'node:crypto';
import { listAlerts } from '@pickup/core/contract/alerts';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { changeVan, getTrip, listTrips, startTrip } from '@pickup/core/contract/trips';
import { MINUTE } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestAcademy, type TestVan } from '../../../test/academy.ts';
import { addVehicle, comingIn, goingHome, toldOf } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { sweep } from '../watchdog/sweep.ts';
import { endIdleTrips } from './trips/idle-trips.ts';

const server = await startTestServer();
const { clock, services } = server;
afterAll(server.close);

let academy: TestAcademy;
let vehicle: Awaited<ReturnType<typeof addVehicle>>;
beforeEach(async () => {
  clock.set(MONDAY_AFTERNOON);
  academy = await addAcademy(server);
  vehicle = await addVehicle(academy);
});

const trips = () => academy.admin.call(listTrips, { query: {} });
const stateOf = async (loop: TestVan) => (await loop.board()).trip?.state;
const depart = ({ chaperone, route }: TestVan) =>
  chaperone.call(startTrip, { body: { localId: randomUUID(), routeId: route.id } });

async function alertsAfter(minutes: number) {
  clock.advance(minutes * MINUTE);
  await sweep(services);
  return (await academy.admin.call(listAlerts)).map(({ kind }) => kind);
}

test('a loop is one trip, which outlasts an empty van, and each notice names the right place', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), comingIn('이서연', '푸른초')]);
  const [minjun, seoyeon] = loop.students;
  await loop.tap('boarding', [minjun]);
  await toldOf(server, minjun);
  await loop.tap('alighting', [minjun]);
  expect(await loop.board()).toMatchObject({
    trip: { state: 'active' },
    van: { headCount: 0, uncheckedTrip: null },
  });
  expect(await alertsAfter(25)).toEqual([]);

  await loop.tap('boarding', [seoyeon]);
  await toldOf(server, seoyeon);
  await loop.tap('arrival', [seoyeon]);
  expect(await trips()).toMatchObject([{ state: 'ended', studentCount: 2 }]);
  expect(await toldOf(server, minjun)).toEqual([
    '하원 차량에 승차했습니다.',
    '공원에서 하차했습니다.',
  ]);
  expect(await toldOf(server, seoyeon)).toEqual([
    '푸른초에서 등원 차량에 승차했습니다.',
    '학원에 도착했습니다.',
  ]);
});

test('two routes on one vehicle share a head count, a trip and a check', async () => {
  const home = await vehicle.addLoop([goingHome('김민준', '푸른초')], { name: '하원' });
  const pickUp = await vehicle.addLoop([comingIn('이서연', '공원'), comingIn('박서준', '공원')], {
    name: '등원',
  });
  await home.tap('boarding', home.students);
  await pickUp.tap('boarding', pickUp.students);
  expect((await home.board()).van).toMatchObject({ headCount: 3, aboardOtherRuns: 2 });
  expect((await pickUp.board()).van).toMatchObject({ headCount: 3, aboardOtherRuns: 1 });

  await home.tap('alighting', home.students);
  const { van, trip } = await home.board();
  expect(van).toMatchObject({ headCount: 2, uncheckedTrip: null });
  await expect(home.chaperone.call(confirmEmptyVan, { params: trip! })).rejects.toMatchObject({
    code: 'van_not_empty',
  });
  expect(await alertsAfter(8)).toEqual([]);

  await pickUp.tap('arrival', pickUp.students);
  expect(await trips()).toMatchObject([{ state: 'ended', routeName: '하원 + 등원' }]);
  await pickUp.chaperone.call(confirmEmptyVan, { params: trip! });
  expect(await alertsAfter(8)).toEqual([]);
});

test('a loop ends and owes its check even though the next class has begun to board', async () => {
  const first = await vehicle.addLoop([comingIn('김민준', '공원')]);
  const second = await vehicle.addLoop([goingHome('이서연', '공원')]);
  await first.tap('boarding', first.students);
  await second.tap('boarding', second.students);
  expect((await second.board()).van.headCount).toBe(2);
  await first.tap('arrival', first.students);

  const { trip } = await first.board();
  expect([trip!.state, await stateOf(second)]).toEqual(['ended', 'active']);
  expect((await second.board()).van).toMatchObject({
    headCount: 1,
    uncheckedTrip: { id: trip!.id },
  });
  expect(await alertsAfter(6)).toEqual(['empty_check_missing']);
  await second.chaperone.call(confirmEmptyVan, { params: trip! });
  expect(await alertsAfter(0)).toEqual([]);
});

test('a check that is missing stops being asked for after twelve hours', async () => {
  const loop = await vehicle.addLoop([comingIn('김민준', '공원')]);
  await loop.tap('boarding', loop.students);
  await loop.tap('arrival', loop.students);
  expect(await alertsAfter(12 * 60 - 1)).toEqual(['empty_check_missing']);
  expect(await alertsAfter(2)).toEqual([]);
});

test('no loop can be confirmed empty while a child of an earlier one is still aboard', async () => {
  const first = await vehicle.addLoop([goingHome('김민준', '공원'), goingHome('박서준', '도서관')]);
  const second = await vehicle.addLoop([goingHome('이서연', '공원')]);
  await first.tap('boarding', first.students);
  await first.tap('alighting', first.students.slice(0, 1));
  await second.tap('boarding', second.students);
  await second.tap('alighting', second.students);

  const { van, trip } = await second.board();
  expect(van).toMatchObject({ headCount: 1, uncheckedTrip: null });
  await expect(second.chaperone.call(confirmEmptyVan, { params: trip! })).rejects.toMatchObject({
    code: 'van_not_empty',
  });
});

test('only a child at a later stop holds a trip open, and only until they are accounted for', async () => {
  const passed = await vehicle.addLoop([goingHome('김민준', '도서관'), comingIn('이서연', '공원')]);
  await passed.tap('boarding', passed.students.slice(0, 1));
  await passed.tap('alighting', passed.students.slice(0, 1));
  expect(await stateOf(passed)).toBe('ended');

  const ahead = await vehicle.addLoop([goingHome('박서준', '공원'), comingIn('최지우', '공원')]);
  await ahead.tap('boarding', ahead.students.slice(0, 1));
  await ahead.tap('alighting', ahead.students.slice(0, 1));
  expect(await stateOf(ahead)).toBe('active');
  await ahead.tap('no_show', ahead.students.slice(1));
  expect(await stateOf(ahead)).toBe('ended');
});

test('an empty van’s trip ends by itself after 30 minutes, at its last tap', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), comingIn('이서연', '도서관')]);
  await loop.tap('boarding', loop.students.slice(0, 1));
  const [last] = await loop.tap('alighting', loop.students.slice(0, 1));
  clock.advance(29 * MINUTE);
  await endIdleTrips(services);
  expect(await stateOf(loop)).toBe('active');
  clock.advance(MINUTE);
  await endIdleTrips(services);
  expect(await trips()).toMatchObject([{ endedAt: last!.occurredAt }]);
});

test('출발 starts the trip that the first boarding joins, and a repeat starts no other', async () => {
  const loop = await vehicle.addLoop([comingIn('김민준', '공원')]);
  const body = { localId: randomUUID(), routeId: loop.route.id };
  const { id } = await loop.chaperone.call(startTrip, { body });
  expect(await loop.tap('boarding', loop.students)).toMatchObject([{ tripId: id }]);
  await loop.tap('arrival', loop.students);
  await loop.chaperone.call(startTrip, { body });
  expect(await trips()).toMatchObject([{ id, state: 'ended', startedBy: body.localId }]);
});

test('withdrawing a trip’s only boarding leaves no run, and asks for no check', async () => {
  const loop = await vehicle.addLoop([comingIn('김민준', '공원'), comingIn('이서연', '도서관')]);
  const [boarding] = await loop.tap('boarding', loop.students.slice(0, 1));
  await loop.chaperone.call(withdrawEvent, { params: { id: boarding!.eventId! } });
  expect(await loop.board()).toMatchObject({ trip: null, van: { uncheckedTrip: null } });
  expect(await trips()).toEqual([]);
  expect(await alertsAfter(10)).toEqual([]);
});

test('all children move to another van in one step, and nobody is told that they got off', async () => {
  const spare = await addVehicle(academy, '2호차');
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), goingHome('이서연', '도서관')]);
  const [boarding] = await loop.tap('boarding', loop.students);
  await toldOf(server, loop.students[0]);
  const move = {
    params: { id: boarding!.tripId! },
    body: { localId: randomUUID(), vehicleId: spare.id },
  };
  const moved = await loop.chaperone.call(changeVan, move);
  expect(await loop.chaperone.call(changeVan, move)).toEqual(moved);
  expect(await loop.board()).toMatchObject({
    vehicleId: spare.id,
    trip: { id: moved.id, vehicleName: '2호차' },
    van: { headCount: 2, uncheckedTrip: { vehicleName: '1호차' } },
  });
  await loop.chaperone.call(confirmEmptyVan, { params: move.params });

  await loop.tap('alighting', loop.students);
  expect(await stateOf(loop)).toBe('ended');
  expect(await toldOf(server, loop.students[0])).toEqual([
    '하원 차량에 승차했습니다.',
    '공원에서 하차했습니다.',
  ]);
});

test('a child who was carried back to the academy is not said to alight at their stop', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), comingIn('이서연', '도서관')]);
  const [minjun, seoyeon] = loop.students;
  await loop.tap('boarding', loop.students);
  await loop.tap('arrival', [seoyeon]);
  await loop.tap('alighting', [minjun]);
  expect((await toldOf(server, minjun)).at(-1)).toBe('차량에서 하차했습니다.');
});

test('a child with a handover rule stays out of a bulk alighting, and their receiver is recorded', async () => {
  const loop = await vehicle.addLoop([
    goingHome('김민준', '공원', { handoverTo: ['할머니'] }),
    goingHome('이서연', '공원'),
  ]);
  await loop.tap('boarding', loop.students);
  await loop.tap('alighting', loop.students);
  expect(await loop.statuses()).toEqual(['aboard', 'alighted']);
  const [notice] = await loop.tap('alighting', loop.students.slice(0, 1), { receivedBy: '할머니' });
  const { events } = await academy.admin.call(getTrip, { params: { id: notice!.tripId! } });
  expect(events.at(-1)).toMatchObject({
    studentName: '김민준',
    receivedBy: '할머니',
    place: 'stop',
  });
});

test('once the next class has boarded, the last loop names no stop and waits for nobody', async () => {
  const first = await vehicle.addLoop([
    goingHome('김민준', '공원'),
    goingHome('박서준', '푸른초'),
    comingIn('최지우', '도서관'),
  ]);
  const second = await vehicle.addLoop([goingHome('이서연', '공원')]);
  const [minjun, seojun] = first.students;
  await first.tap('boarding', [minjun, seojun]);
  await first.tap('alighting', [minjun]);
  await second.tap('boarding', second.students);
  await first.tap('alighting', [seojun]);
  expect((await toldOf(server, seojun)).at(-1)).toBe('차량에서 하차했습니다.');
  expect(await stateOf(first)).toBe('ended');
});

test('출발 on the next loop does not join the last one’s trip', async () => {
  const first = await vehicle.addLoop([comingIn('김민준', '공원')]);
  const second = await vehicle.addLoop([goingHome('이서연', '공원')]);
  await first.tap('boarding', first.students);
  await depart(second);
  await second.tap('boarding', second.students);
  await first.tap('arrival', first.students);
  expect([await stateOf(first), await stateOf(second)]).toEqual(['ended', 'active']);
});

test('a no-show at the door does not undo 출발', async () => {
  const loop = await vehicle.addLoop([goingHome('김민준', '공원'), goingHome('이서연', '공원')]);
  const { id } = await depart(loop);
  await loop.tap('no_show', loop.students.slice(0, 1));
  expect(await loop.tap('boarding', loop.students.slice(1))).toMatchObject([{ tripId: id }]);
});
