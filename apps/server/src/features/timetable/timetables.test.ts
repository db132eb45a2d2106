import type { ApiError } from '@pickup/core/api-error';
import { createException, listExceptions } from '@pickup/core/contract/exceptions';
import { addSubstitute, listOwnSubstitutions, updateRoute } from '@pickup/core/contract/routes';
import {
  createTimetable,
  deleteTimetable,
  listTimetables,
  updateTimetable,
} from '@pickup/core/contract/timetables';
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
beforeEach(() => server.clock.set(seoulMoment(TODAY, '09:00')));

test('a copy has the same crews, visits and rides, on routes of its own', async () => {
  const { call, copy, brings, routesOn, planOn } = await addPlannedAcademy(server);
  const term = await copy(NEXT_TERM);
  const { id, version, timetableId, ...same } = brings;
  const [copied] = await routesOn(NEXT_TERM.fromDay);
  expect(copied).toMatchObject({ ...same, timetableId: term.id });
  expect(copied!.id).not.toBe(id);
  expect(await planOn(NEXT_TERM.fromDay)).toEqual(await planOn(TODAY));
  expect((await call(listTimetables))[1]).toMatchObject({ routeCount: 2, studentCount: 1 });
});

test.each(['before', 'after'])(
  'exceptions and substitutes made %s a copy hold through it, its new dates and its deletion',
  async (when) => {
    const { call, copy, addStaff, child, brings, takesHome, planOn, missed } =
      await addPlannedAcademy(server);
    const substitute = await addStaff();
    const [studentId, day] = [child.id, VACATION.fromDay];
    const early = when === 'after' ? await copy(VACATION) : undefined;
    await call(createException, {
      body: {
        kind: 'absence',
        studentId,
        routeId: brings.id,
        fromDay: FRIDAY,
        toDay: AFTER_VACATION,
      },
    });
    await call(createException, {
      body: { kind: 'other_ride', studentId, routeId: takesHome.id, day, stopName: '역' },
    });
    await call(addSubstitute, { params: brings, body: { userId: substitute.id, day } });
    const vacation = early ?? (await copy(VACATION));

    async function expectAllToHold() {
      expect(await planOn(day)).toEqual(['민준 역']);
      for (const absent of [FRIDAY, VACATION.toDay, AFTER_VACATION]) {
        expect(await planOn(absent)).toEqual(['민준 공원 16:10']);
      }
      expect(await substitute.call(listOwnSubstitutions)).toMatchObject([
        { day, routeName: '등원' },
      ]);
      expect(await missed()).toEqual([]);
    }
    await expectAllToHold();
    await call(updateTimetable, { params: vacation, body: { fromDay: VACATION.toDay } });
    await expectAllToHold();
    await call(updateTimetable, { params: vacation, body: { fromDay: NEXT_MONDAY } });
    await expectAllToHold();
    await call(deleteTimetable, { params: vacation });
    await expectAllToHold();
    expect(await call(listTimetables)).toMatchObject([{ routeCount: 2 }]);
  },
);

test('an exception whose route a new timetable lacks is kept, and the director is shown it', async () => {
  const { call, child, brings, missed } = await addPlannedAcademy(server);
  const day = VACATION.toDay;
  const body = {
    kind: 'other_ride',
    studentId: child.id,
    routeId: brings.id,
    day,
    stopName: '역',
  } as const;
  await call(createException, { body });
  await call(createTimetable, { body: VACATION });
  expect(await call(listExceptions)).toHaveLength(1);
  expect(await missed()).toEqual([`민준 ${day}`]);
  await expect(call(createException, { body })).rejects.toMatchObject({
    code: 'differs_on_that_day',
  });
});

test('a vacation that a dated edit has cut in two still ends as one', async () => {
  const { call, copy, routesOn, brings } = await addPlannedAcademy(server);
  await copy(VACATION);
  const body = { departureTime: '10:00', fromDay: '2027-03-24' };
  const { timetableId: id } = await call(updateRoute, { params: brings, body });
  await call(updateTimetable, { params: { id }, body: { toDay: '2027-03-25' } });
  expect((await routesOn('2027-03-26'))[0]).toEqual(brings);
});

test('dates that have passed stay, and so does the first timetable', async () => {
  const { call, copy, timetableId } = await addPlannedAcademy(server);
  const first = { id: timetableId };
  const vacation = await copy(VACATION);
  const term = await copy(NEXT_TERM);
  const outcomeOf = (params: { id: string }, body: object) =>
    call(updateTimetable, { params, body }).then(
      () => 'saved',
      (error: unknown) => (error as ApiError).code,
    );

  expect(await outcomeOf(term, VACATION)).toBe('timetable_exists');
  expect(await outcomeOf(term, { toDay: FRIDAY })).toBe('bad_input');
  expect(await outcomeOf(first, { name: '1학기' })).toBe('saved');
  expect(await outcomeOf(first, { toDay: FRIDAY })).toBe('first_timetable');
  await expect(call(deleteTimetable, { params: first })).rejects.toMatchObject({
    code: 'first_timetable',
  });

  server.clock.set(seoulMoment(VACATION.toDay));
  expect(await outcomeOf(vacation, { fromDay: VACATION.toDay })).toBe('day_passed');
  expect(await outcomeOf(vacation, { ...VACATION, toDay: AFTER_VACATION })).toBe('saved');
});
