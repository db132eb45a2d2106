import { getBoard } from '@pickup/core/contract/board';
import { createRoute } from '@pickup/core/contract/routes';
import { deleteStudent, listStudents, updateStudent } from '@pickup/core/contract/students';
import { dismissMissedEdits, listMissedEdits } from '@pickup/core/contract/timetables';
import { seoulMoment } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  addPlannedAcademy,
  AFTER_VACATION,
  FRIDAY,
  NEXT_MONDAY,
  NEXT_TERM,
  TODAY,
  VACATION,
} from '../../../test/planning.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
const turnTo = (day: string) => server.clock.set(seoulMoment(day, '09:00'));
beforeEach(() => turnTo(TODAY));

const USUAL = ['민준 푸른초 14:10', '민준 공원 16:10'];

test('a change of stop holds from its day, and a later edit of the other ride keeps it', async () => {
  const { moveStop, planOn, missed } = await addPlannedAcademy(server);
  const saved = await moveStop('공원', '새집', { fromDay: NEXT_MONDAY });
  expect(saved.ridesChangeOn).toBe(NEXT_MONDAY);
  expect(await planOn(FRIDAY)).toEqual(USUAL);
  expect(await planOn(NEXT_MONDAY)).toEqual(['민준 푸른초 14:10', '민준 새집']);

  await moveStop('푸른초', '후문');
  expect(await planOn(FRIDAY)).toEqual(['민준 후문', '민준 공원 16:10']);
  expect(await planOn(NEXT_MONDAY)).toEqual(['민준 후문', '민준 새집']);

  await moveStop('후문', '정문', { fromDay: NEXT_MONDAY });
  expect(await planOn(NEXT_MONDAY)).toEqual(['민준 정문', '민준 새집']);
  expect(await missed()).toEqual([]);
});

test('a planned change outlasts an edit of the same ride, and the director is shown it', async () => {
  const { moveStop, planOn, missed } = await addPlannedAcademy(server);
  await moveStop('공원', '새집', { fromDay: NEXT_MONDAY });
  await moveStop('공원', '할머니 댁');
  expect(await planOn(NEXT_MONDAY)).toContain('민준 새집');
  expect(await missed()).toEqual([`민준 ${NEXT_MONDAY}`]);

  await moveStop('새집', '할머니 댁', { day: NEXT_MONDAY });
  expect(await missed()).toEqual([]);
  expect(await moveStop('', '')).toMatchObject({ ridesChangeOn: null });
});

test('a crew no longer sees a child whose rides have ended', async () => {
  const { call, chaperone, child, brings } = await addPlannedAcademy(server);
  await call(updateStudent, { params: child, body: { ...child, rides: [], fromDay: NEXT_MONDAY } });
  const riders = async () => (await chaperone.call(getBoard, { params: brings })).students;
  expect(await riders()).toMatchObject([{ expectedToday: true }]);

  turnTo(NEXT_MONDAY);
  expect(await riders()).toEqual([]);
  expect(await chaperone.call(listStudents, { query: { day: TODAY } })).toEqual([]);
});

test('a new child and a new stop reach the copies that were made before', async () => {
  const { copy, enrol, moveStop, brings, planOn, routesOn, missed } =
    await addPlannedAcademy(server);
  await copy(VACATION);
  await copy(NEXT_TERM);
  await enrol('서연', [{ routeId: brings.id, stopName: '도서관' }]);
  await moveStop('공원', '새집');

  const visitsOn = async (day: string) => (await routesOn(day)).map(({ visits }) => visits);
  for (const day of [VACATION.fromDay, AFTER_VACATION, NEXT_TERM.fromDay]) {
    expect(await planOn(day)).toEqual(['민준 푸른초 14:10', '서연 도서관', '민준 새집']);
    expect(await visitsOn(day)).toEqual(await visitsOn(TODAY));
  }
  expect(await missed()).toEqual([]);
});

test('preparing a vacation leaves the term alone, and asks nothing', async () => {
  const { copy, moveStop, planOn, missed } = await addPlannedAcademy(server);
  await copy(VACATION);
  await moveStop('푸른초', '집 앞', { day: VACATION.fromDay });
  expect(await planOn(VACATION.toDay)).toContain('민준 집 앞');
  expect([await planOn(TODAY), await planOn(AFTER_VACATION)]).toEqual([USUAL, USUAL]);
  expect(await missed()).toEqual([]);
});

test('a child who joins in the vacation is listed for the term, until the director has looked', async () => {
  const { call, copy, enrol, routesOn, planOn, missed } = await addPlannedAcademy(server);
  await copy(VACATION);
  turnTo(VACATION.fromDay);
  const rides = [{ routeId: (await routesOn(VACATION.fromDay))[0]!.id, stopName: '푸른초' }];
  await enrol('서연', rides);
  await call(deleteStudent, { params: await enrol('하준', rides) });
  expect(await planOn(AFTER_VACATION)).toEqual(USUAL);
  expect(await missed()).toEqual([`서연 ${AFTER_VACATION}`]);

  const body = { ids: (await call(listMissedEdits)).map(({ id }) => id) };
  await (await addPlannedAcademy(server)).call(dismissMissedEdits, { body });
  expect(await missed()).toHaveLength(1);
  await call(dismissMissedEdits, { body });
  expect(await missed()).toEqual([]);
});

test('a new route reaches the next term; its child is listed for the vacation, which lacks it', async () => {
  const { call, copy, enrol, planOn, missed } = await addPlannedAcademy(server);
  await copy(VACATION);
  await copy(NEXT_TERM);
  const late = await call(createRoute, { body: { name: '저녁', departureTime: '19:00' } });
  const rides = [{ routeId: late.id, stopName: '역' }];
  await enrol('서연', rides);
  expect(await planOn(NEXT_TERM.fromDay)).toEqual([...USUAL, '서연 역']);
  expect(await missed()).toEqual([`서연 ${VACATION.fromDay}`]);

  await expect(enrol('하준', rides, VACATION.fromDay)).rejects.toMatchObject({
    code: 'differs_on_that_day',
  });
  await expect(enrol('하준', rides, '2027-03-07')).rejects.toMatchObject({ code: 'day_passed' });
});

test('the plan shows an edit to a ride, a visit or a stop at once, however often it was read', async () => {
  const { id, moveStop, planOn } = await addPlannedAcademy(server);
  const { db } = server;
  expect(await planOn(TODAY)).toEqual(USUAL);
  await db
    .updateTable('stop')
    .set({ name: '정문' })
    .where('academyId', '=', id)
    .where('name', '=', '푸른초')
    .execute();
  expect(await planOn(TODAY)).toEqual(['민준 정문 14:10', '민준 공원 16:10']);
  await db
    .updateTable('visit')
    .set({ plannedTime: '16:20' })
    .where('academyId', '=', id)
    .where('plannedTime', '=', '16:10')
    .execute();
  expect(await planOn(TODAY)).toEqual(['민준 정문 14:10', '민준 공원 16:20']);
  await moveStop('공원', '');
  expect(await planOn(TODAY)).toEqual(['민준 정문 14:10', '민준']);
});
