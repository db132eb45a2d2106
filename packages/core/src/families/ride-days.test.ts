import { expect, test } from 'vitest';
import { aRide, aRoute, TIMETABLES } from '../../test/timetable.ts';
import type { DayException } from '../contract/roster-entities.ts';
import { koreanDay } from './korean-day.ts';
import { rideDays } from './ride-days.ts';

const exception = (day: number, fields: Partial<DayException>) => {
  const fromDay = `2027-03-${String(day).padStart(2, '0')}`;
  const blank = { routeId: null, insteadOfRouteId: null, kind: 'absence', source: 'staff' };
  return { ...blank, fromDay, toDay: fromDay, ...fields } as DayException;
};

test('two weeks of the days on which some van expects the child', () => {
  const days = rideDays(
    {
      rides: ['in', 'out'].map((routeId) => aRide({ routeId, weekdays: [1, 3, 5] })),
      routes: ['in', 'out', 'weekend'].map((id) => aRoute({ id })),
      timetables: TIMETABLES,
      closureDays: ['2027-03-17'],
      exceptions: [
        exception(10, { source: 'guardian' }),
        exception(12, {}),
        exception(13, { kind: 'other_ride', routeId: 'weekend' }),
        exception(15, { routeId: 'in' }),
      ],
    },
    '2027-03-08',
  );
  expect(days.map(({ day, state }) => `${koreanDay(day)} ${state}`)).toEqual([
    '3월 8일(월) riding',
    '3월 10일(수) absent',
    '3월 12일(금) excused',
    '3월 13일(토) riding',
    '3월 15일(월) riding',
    '3월 19일(금) riding',
  ]);
});
