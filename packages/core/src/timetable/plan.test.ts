import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anException, aRide, aRun, MONDAY, visitsTo } from '../../test/timetable.ts';
import type { DayException } from '../contract/roster-entities.ts';
import { addDays } from '../seoul-time.ts';
import { timetableOn } from './calendar.ts';
import { expectationOf } from './plan.ts';

const rides = [
  aRide({ stopName: '푸른초 정문', weekdays: [1] }),
  aRide({ stopName: '할머니 댁', weekdays: [3] }),
];

/** The stop at which a route expects the child, or else why it does not. */
function expectedAt(
  id: string,
  day: string,
  changes: Partial<DayException>[] = [],
  closed = false,
) {
  const child = { rides, exceptions: changes.map(anException) };
  const { attendance, stopName } = expectationOf(child, aRun({ id }, { day, closed }));
  return attendance === 'expected' ? stopName : attendance;
}

test('a child is expected on their weekdays, at that day’s stop', () => {
  const week = [0, 1, 2].map((days) => expectedAt('own', addDays(MONDAY, days)));
  expect(week).toEqual(['푸른초 정문', 'not_today', '할머니 댁']);
});

test('nobody is expected while the academy is closed, at another stop either', () => {
  const otherStop = { kind: 'other_ride', routeId: 'own', stopName: '도서관' } as const;
  expect(expectedAt('own', MONDAY, [otherStop])).toBe('도서관');
  expect(expectedAt('own', MONDAY, [], true)).toBe('not_today');
  expect(expectedAt('own', MONDAY, [otherStop], true)).toBe('not_today');
});

test('an absence holds for every route, unless it names one, and explains a no-show', () => {
  const noShow = { kind: 'no_show', routeId: 'own' } as const;
  expect(expectedAt('own', MONDAY, [{ kind: 'absence' }])).toBe('absent');
  expect(expectedAt('own', MONDAY, [noShow])).toBe('no_show');
  expect(expectedAt('own', MONDAY, [noShow, { kind: 'absence' }])).toBe('absent');
  expect(expectedAt('own', MONDAY, [{ kind: 'absence', routeId: 'other' }])).toBe('푸른초 정문');
  expect(expectedAt('own', MONDAY, [{ kind: 'note' }])).toBe('푸른초 정문');
});

test('a child sent to another van is expected there alone; one merely typed in there, on both', () => {
  const move = {
    kind: 'other_ride',
    routeId: 'other',
    insteadOfRouteId: 'own',
    stopName: '도서관',
  } as const;
  expect(expectedAt('own', MONDAY, [move])).toBe('moved');
  expect(expectedAt('other', MONDAY, [move])).toBe('도서관');
  expect(expectedAt('own', MONDAY, [{ ...move, carried: true }])).toBe('푸른초 정문');
});

test('a stop visited twice lets off at its first visit and collects at its second', () => {
  const visits = visitsTo(['공원', '15:05'], ['푸른초', '15:10'], ['공원', '15:15']);
  const weekdayTimes = [{ weekday: 3, departureTime: '16:20' }];
  const timesOn = (day: string) =>
    (['from_academy', 'to_academy'] as const).map((direction) => {
      const child = { rides: [aRide({ stopName: '공원', direction })], exceptions: [] };
      return expectationOf(child, aRun({ departureTime: '15:00', weekdayTimes, visits }, { day }))
        .plannedTime;
    });
  expect(timesOn(MONDAY)).toEqual(['15:05', '15:15']);
  expect(timesOn(addDays(MONDAY, 2))).toEqual(['16:25', '16:35']);
});

test('a vacation holds on its own days alone, whatever terms begin around it', async () => {
  const days = fc.integer({ min: 0, max: 30 }).map((count) => addDays(MONDAY, count));
  const holds = fc.property(fc.uniqueArray(days), days, days, days, (starts, one, other, day) => {
    const terms = starts.map((fromDay) => ({ id: fromDay, fromDay, toDay: null as string | null }));
    const [fromDay, toDay] = [one, other].sort() as [string, string];
    const term = starts
      .filter((start) => start <= day)
      .sort()
      .at(-1);
    const inForce = timetableOn([{ id: 'vacation', fromDay, toDay }, ...terms], day);
    expect(inForce?.id).toBe(fromDay <= day && day <= toDay ? 'vacation' : term);
  });
  await fc.assert(holds);
});
