import { randomUUID } from 'node:crypto';
import { getMe } from '@pickup/core/contract/accounts';
import { listAlerts } from '@pickup/core/contract/alerts';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { listTrips, startTrip } from '@pickup/core/contract/trips';
import { watchOf } from '@pickup/core/families/watch';
import { foresee } from '@pickup/core/runs/foresee/foresee';
import { standingOf } from '@pickup/core/runs/standing';
import { MINUTE } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestAcademy, type TestVan } from '../../../../test/academy.ts';
import { addVehicle, comingIn, goingHome } from '../../../../test/loops.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../../test/server.ts';
import { sweep } from '../../watchdog/sweep.ts';
import { endIdleTrips } from '../trips/idle-trips.ts';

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

const addLoop = () =>
  vehicle.addLoop([goingHome('김민준', '공원'), comingIn('이서연', '푸른초', { weekdays: [1] })]);

/** 김민준 has been taken home, and 이서연's no-show has ended the trip. */
async function endedByNoShow() {
  const loop = await addLoop();
  const [minjun, seoyeon] = loop.students;
  await loop.tap('boarding', [minjun]);
  clock.advance(MINUTE);
  await loop.tap('alighting', [minjun]);
  clock.advance(MINUTE);
  await loop.tap('no_show', [seoyeon]);
  expect((await loop.board()).trip?.state).toBe('ended');
  return loop;
}

/** Undoes 이서연's no-show, and checks that a phone with no signal foresees the same trip. */
async function undoNoShow(loop: TestVan) {
  clock.advance(MINUTE);
  const now = services.now();
  const before = await loop.board();
  const { id: studentId, statusEvent } = before.students.find(({ name }) => name === '이서연')!;
  await academy.admin.call(withdrawEvent, { params: { id: statusEvent!.id } });
  const board = await loop.board();

  const deed = { kind: 'correction', routeId: loop.route.id, studentId, type: 'no_show' } as const;
  const done = { localId: randomUUID(), deed, madeAt: now.getTime() };
  const [foreseen] = foresee([before], done, await loop.chaperone.call(getMe));
  expect(foreseen?.trip).toMatchObject(board.trip!);

  const rider = board.students.find(({ id }) => id === studentId)!;
  return {
    trip: board.trip?.state,
    standing: standingOf(rider, board, now),
    guardianSees: watchOf(board, rider, now),
  };
}

async function alertsAfter(minutes: number) {
  clock.advance(minutes * MINUTE);
  await endIdleTrips(services);
  await sweep(services);
  return (await academy.admin.call(listAlerts)).map(({ kind }) => kind);
}

test('the trip goes on, in the guardian’s sight and with no alert, and carries the child', async () => {
  const loop = await endedByNoShow();
  expect(await undoNoShow(loop)).toMatchObject({
    trip: 'active',
    standing: 'waiting',
    guardianSees: { tripId: (await loop.board()).trip?.id },
  });
  expect(await alertsAfter(15)).toEqual([]);

  await loop.tap('boarding', [loop.students[1]]);
  expect(await academy.admin.call(listTrips, { query: {} })).toMatchObject([{ studentCount: 2 }]);
});

test('a child whom the van then never collects is not forgotten', async () => {
  await undoNoShow(await endedByNoShow());
  expect(await alertsAfter(30)).toContain('not_collected');
});

test('a van that left empty goes on too, whichever of its no-shows is undone', async () => {
  const loop = await vehicle.addLoop([comingIn('이서연', '공원'), comingIn('박서준', '푸른초')]);
  const body = { localId: randomUUID(), routeId: loop.route.id };
  await loop.chaperone.call(startTrip, { body });
  for (const student of loop.students) {
    clock.advance(MINUTE);
    await loop.tap('no_show', [student]);
  }
  expect(await undoNoShow(loop)).toMatchObject({ trip: 'active', standing: 'waiting' });
});

const STAYS_ENDED = { trip: 'ended', standing: 'missed' };

test('a trip that would have lapsed by now stays ended', async () => {
  const loop = await endedByNoShow();
  clock.advance(28 * MINUTE);
  expect(await undoNoShow(loop)).toMatchObject(STAYS_ENDED);
  expect(await alertsAfter(0)).toContain('not_collected');
});

test('a trip stays ended once its van has begun another', async () => {
  const loop = await endedByNoShow();
  const next = await vehicle.addLoop([goingHome('박서준', '공원')], { name: '다음' });
  await next.tap('boarding', next.students);
  expect(await undoNoShow(loop)).toMatchObject(STAYS_ENDED);
});

test('a trip that a person has closed stays ended', async () => {
  const loop = await addLoop();
  const [minjun, seoyeon] = loop.students;
  const [boarding] = await loop.tap('boarding', [minjun]);
  await loop.tap('no_show', [seoyeon]);
  clock.advance(MINUTE);
  await academy.admin.call(closeTrip, {
    params: { id: boarding!.tripId! },
    body: { children: [{ studentId: minjun!.id, reason: '공원에서 내렸음' }] },
  });
  expect(await undoNoShow(loop)).toMatchObject(STAYS_ENDED);
});
