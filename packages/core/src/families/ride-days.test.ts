import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRide, aRoute, TIMETABLES } from '../../test/timetable.ts';
import { Standing } from '../contract/board.ts';
import type { FamilyRide } from '../contract/family.ts';
import type { DayException } from '../contract/roster-entities.ts';
import { addDays } from '../seoul-time.ts';
import { judgeAbsence, partsWhere, wordsFor } from './absence.ts';
import { koreanDay } from './korean-day.ts';
import { plannedDay, rideDays } from './ride-days.ts';

const exception = (day: number, fields: Partial<DayException>) => {
  const fromDay = `2027-03-${String(day).padStart(2, '0')}`;
  const blank = { routeId: null, insteadOfRouteId: null, kind: 'absence', source: 'staff' };
  return { ...blank, fromDay, toDay: fromDay, ...fields } as DayException;
};

/** From Monday 8 March, for a child who rides both ways three days a week. The 17th is closed. */
function twoWeeks(exceptions: DayException[]) {
  const rides = ['in', 'out'].map((routeId) => aRide({ routeId, weekdays: [1, 3, 5] }));
  const routes = ['in', 'out', 'weekend'].map((id) => aRoute({ id }));
  return Array.from({ length: 14 }, (_, index) => {
    const day = addDays('2027-03-08', index);
    const calendar = {
      day,
      closed: day === '2027-03-17',
      timetables: TIMETABLES,
      runExceptions: [],
    };
    return plannedDay({ rides, exceptions }, routes, calendar);
  });
}

test('two weeks of the days on which some van expects the child', () => {
  const days = twoWeeks([
    exception(10, { source: 'guardian' }),
    exception(12, { source: 'guardian' }),
    exception(12, {}),
    exception(13, { kind: 'other_ride', routeId: 'weekend' }),
    exception(15, { routeId: 'in' }),
  ]);
  expect(rideDays(days).map(({ day, state }) => `${koreanDay(day)} ${state}`)).toEqual([
    '3월 8일(월) riding',
    '3월 10일(수) absent',
    '3월 12일(금) excused',
    '3월 13일(토) riding',
    '3월 15일(월) riding',
    '3월 19일(금) riding',
  ]);
});

test('many days are named as a span only if no ride within it is left out', () => {
  const days = twoWeeks([]);
  const all = partsWhere(days, () => true);
  expect(wordsFor(all, days).span).toBe('3월 8일(월)~3월 19일(금)');
  const allButOne = partsWhere(days, (ride) => ride !== days[2]!.rides[0]);
  expect(wordsFor(allButOne, days).span).toBeUndefined();
});

test('no word changes a ride that has begun, or promises a van that may not come', async () => {
  const ride = fc.record({
    routeId: fc.uuid(),
    standing: fc.constantFrom(...Standing.options),
    reported: fc.boolean(),
    excused: fc.boolean(),
    late: fc.boolean(),
  });
  await fc.assert(
    fc.property(fc.array(ride), fc.boolean(), (rides, absent) => {
      const day = { day: '2027-03-08', closed: false, rides: rides as FamilyRide[] };
      const { changes, news } = judgeAbsence([day], { routeId: null, absent });
      for (const changed of changes.flatMap((part) => part.rides)) {
        expect(['waiting', 'absent']).toContain(changed.standing);
      }
      for (const promised of absent ? [] : news.flatMap((part) => part.rides)) {
        expect(promised).toMatchObject({ excused: false, late: false });
      }
    }),
  );
});
