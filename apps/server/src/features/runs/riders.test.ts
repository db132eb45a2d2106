import { updateVehicle } from '@pickup/core/contract/academy';
import { carryChild, getBoard, listRuns } from '@pickup/core/contract/board';
import { createException, deleteException } from '@pickup/core/contract/exceptions';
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
