import { updateVehicle } from '@pickup/core/contract/academy';
import { carryChild, getBoard, listRuns, type Carrying } from '@pickup/core/contract/board';
import { createException, deleteException } from '@pickup/core/contract/exceptions';
import { updateRoute } from '@pickup/core/contract/routes';
import { getStudent } from '@pickup/core/contract/students';
import { getToday } from '@pickup/core/contract/today';
import { DAY } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestAcademy, type TestVan } from '../../../test/academy.ts';
import { addVehicle, comingIn, goingHome, STOPS, toldOf } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

let academy: TestAcademy;
beforeEach(async () => {
  server.clock.set(MONDAY_AFTERNOON);
  academy = await addAcademy(server);
});

async function onToday({ route }: TestVan) {
  const { runs } = await academy.admin.call(getToday);
  return runs.find((run) => run.route.id === route.id)!.seats;
}

async function bothWays() {
  const pickUp = await academy.addVan([], { direction: 'to_academy', departureTime: '14:30' });
  const home = await academy.addVan([], { direction: 'from_academy', departureTime: '16:00' });
  const child = await academy.addStudent({ name: '김민준', stopName: '공원' }, [
    pickUp.route.id,
    home.route.id,
  ]);
  return { pickUp, home, child };
}

test('a no-show tells the guardian, its undoing corrects that, and a later run still expects the child', async () => {
  const { pickUp, home, child } = await bothWays();
  const body = { kind: 'no_show', studentId: child.id, routeId: pickUp.route.id } as const;
  const noShow = await pickUp.chaperone.call(createException, { body });
  expect(await toldOf(server, child)).toEqual(['공원에서 타지 않았습니다. (확인)']);
  expect((await home.board()).students).toMatchObject([
    { expectedToday: true, elsewhere: { type: 'no_show' } },
  ]);

  await pickUp.chaperone.call(deleteException, { params: noShow });
  expect((await toldOf(server, child)).at(-1)).toContain('미탑승 알림은 잘못 보낸 것입니다');
  expect((await pickUp.board()).students).toMatchObject([{ expectedToday: true }]);
});

test('a run that was never made shows as missed once the child has gone on', async () => {
  const { pickUp, home, child } = await bothWays();
  expect(await onToday(pickUp)).toMatchObject([{ standing: 'waiting' }]);
  await home.tap('boarding', [child]);
  await home.tap('alighting', [child]);
  expect(await onToday(pickUp)).toMatchObject([{ standing: 'missed' }]);
});

test.each([
  ['14:00', 'waiting'],
  ['15:00', 'missed'],
])(
  'after a ride home at %s on a route with no time, the 14:30 pick-up shows %s',
  async (time, standing) => {
    const pickUp = await academy.addVan([], { direction: 'to_academy', departureTime: '14:30' });
    const home = await academy.addVan([], { direction: 'from_academy' });
    const child = await academy.addStudent({ name: '김민준' }, [pickUp.route.id, home.route.id]);
    server.clock.set(`2027-03-08T${time}:00+09:00`);
    await home.tap('boarding', [child]);
    expect(await onToday(pickUp)).toMatchObject([{ standing }]);
    server.clock.set('2027-03-08T15:10:00+09:00');
    await home.tap('alighting', [child]);
    expect(await onToday(pickUp)).toMatchObject([{ standing }]);
  },
);

test('a whole name puts any enrolled child on the run, at their own stop, for that day', async () => {
  const own = await academy.addVan([goingHome('김민준', '푸른초')]);
  const other = await academy.addVan([], { stops: STOPS });
  const [child] = own.students;
  const type = (name: string) =>
    other.chaperone.call(carryChild, { params: other.route, body: { name } });

  await expect(type('민준')).rejects.toMatchObject({ code: 'unknown_name' });
  expect(await type('김 민준')).toMatchObject({ studentId: child!.id });
  const { visits, students } = await other.board();
  expect(students).toMatchObject([{ direction: 'from_academy', visitId: visits[1]!.id }]);
  expect(await onToday(other)).toMatchObject([{ carriedBy: other.chaperone.name }]);
  expect(await onToday(own)).toMatchObject([{ standing: 'waiting' }]);

  await other.tap('boarding', [child]);
  await other.tap('alighting', [child]);
  expect(await onToday(own)).toMatchObject([{ standing: 'moved' }]);
  server.clock.advance(DAY);
  await expect(other.chaperone.call(getStudent, { params: child! })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a carried child stays accounted for on their own run after they have ridden a third', async () => {
  const { pickUp, home, child } = await bothWays();
  const other = await academy.addVan([], { direction: 'to_academy' });
  await other.chaperone.call(carryChild, { params: other.route, body: { name: child.name } });
  await other.tap('boarding', [child]);
  await other.tap('arrival', [child]);
  await home.tap('boarding', [child]);
  expect(await onToday(pickUp)).toMatchObject([{ standing: 'moved' }]);
});

test('namesakes are asked about before either is carried', async () => {
  const { students } = await academy.addVan([
    { name: '최지우', grade: '초1' },
    { name: '최지우', grade: '초5' },
  ]);
  const van = await academy.addVan();
  const type = (studentId?: string) =>
    van.chaperone.call(carryChild, { params: van.route, body: { name: '최지우', studentId } });
  expect(await type()).toMatchObject({
    studentId: null,
    namesakes: [{ grade: '초1' }, { grade: '초5' }],
  });
  await type(students[1]!.id);
  expect((await van.board()).students).toMatchObject([{ grade: '초5' }]);
});

test('a vehicle’s usual chaperone works its routes, and its driver only reads them', async () => {
  const vehicle = await addVehicle(academy);
  const loop = await vehicle.addLoop([comingIn('김민준', '공원')]);
  const [chaperone, driver] = [await academy.addStaff(), await academy.addStaff()];
  const body = { name: vehicle.name, chaperoneIds: [chaperone.id], driverId: driver.id };
  await academy.admin.call(updateVehicle, { params: { id: vehicle.id }, body });

  expect((await driver.call(listRuns)).runs).toMatchObject([{ duty: 'driver' }]);
  expect(await driver.call(getBoard, { params: loop.route })).toMatchObject({ duty: 'driver' });
  await expect(loop.tap('boarding', loop.students, { by: driver })).rejects.toMatchObject({
    code: 'not_found',
  });
  await loop.tap('boarding', loop.students, { by: chaperone });
  expect(await loop.statuses()).toEqual(['aboard']);
});

const carryOn = ({ chaperone, route }: TestVan, body: Carrying) =>
  chaperone.call(carryChild, { params: route, body });

test('runs are put in order by the day’s own times', async () => {
  const { pickUp, home, child } = await bothWays();
  const leaveOnMondays = ({ route }: TestVan, departureTime: string) =>
    academy.admin.call(updateRoute, {
      params: route,
      body: { weekdayTimes: [{ weekday: 1, departureTime }] },
    });
  await leaveOnMondays(pickUp, '13:00');
  await leaveOnMondays(home, '14:20');
  await pickUp.tap('boarding', [child]);
  await pickUp.tap('arrival', [child]);
  expect(await onToday(home)).toMatchObject([{ standing: 'waiting' }]);
});

test('last night’s trip home does not make today’s pick-up missed', async () => {
  const { pickUp, home, child } = await bothWays();
  server.clock.set('2027-03-08T23:50:00+09:00');
  await home.tap('boarding', [child]);
  server.clock.set('2027-03-09T00:10:00+09:00');
  expect(await onToday(pickUp)).toMatchObject([{ standing: 'waiting' }]);
  await home.tap('alighting', [child]);
  expect(await onToday(pickUp)).toMatchObject([{ standing: 'waiting' }]);
});

test('a no-show alarms no guardian whose child has come on another van', async () => {
  const { pickUp, child } = await bothWays();
  const other = await academy.addVan([], { direction: 'to_academy' });
  await carryOn(other, { name: child.name });
  await other.tap('boarding', [child]);
  await other.tap('arrival', [child]);
  await pickUp.tap('no_show', [child]);
  expect((await toldOf(server, child)).at(-1)).toBe('학원에 도착했습니다.');
});

test('a no-show alarms no guardian whose child has been taken home since', async () => {
  const { pickUp, home, child } = await bothWays();
  await home.tap('boarding', [child]);
  await home.tap('alighting', [child]);
  expect(await pickUp.tap('no_show', [child])).toMatchObject([{ status: 'muted' }]);
});

test('a guardian is told when a child who came does not turn up to go home', async () => {
  const { pickUp, home, child } = await bothWays();
  await pickUp.tap('boarding', [child]);
  await expect(home.tap('no_show', [child])).rejects.toMatchObject({ code: 'aboard_a_van' });
  await pickUp.tap('arrival', [child]);
  expect(await home.tap('no_show', [child])).toMatchObject([{ status: 'queued' }]);
});

test('choosing a carried child’s stop afterwards still accounts for them on their own run', async () => {
  const { home, child } = await bothWays();
  const other = await academy.addVan([], { stops: STOPS });
  await carryOn(other, { name: child.name, direction: 'from_academy' });
  await other.tap('boarding', [child]);
  await carryOn(other, { name: child.name, visitId: (await other.board()).visits[2]!.id });
  expect(await onToday(home)).toMatchObject([{ standing: 'moved' }]);
  expect((await other.board()).students).toMatchObject([
    { direction: 'from_academy', stopName: '도서관' },
  ]);
});

test('a carried child is not said to board at a stop that the van does not visit', async () => {
  const { child } = await bothWays();
  const other = await academy.addVan([], { direction: 'to_academy', stops: ['도서관'] });
  await carryOn(other, { name: child.name });
  await other.tap('boarding', [child]);
  expect(await toldOf(server, child)).toEqual(['등원 차량에 승차했습니다.']);
});

test('a crew cannot give itself a carried child for another day', async () => {
  const { child } = await bothWays();
  const other = await academy.addVan();
  await carryOn(other, { name: child.name });
  const ride = { studentId: child.id, routeId: other.route.id, day: '2027-03-09', stopName: '' };
  await expect(
    other.chaperone.call(createException, { body: { ...ride, kind: 'other_ride' } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
