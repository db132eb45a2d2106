import { expect, test } from 'vitest';
import type { DayException } from '../contract/roster-entities.ts';
import { planDay } from './plan.ts';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-03-08', '2027-03-09', '2027-03-10'];
const rides = [
  { routeId: 'own', stopName: '푸른초 정문', weekdays: [1] },
  { routeId: 'own', stopName: '할머니 댁', weekdays: [3] },
];

function plan(routeId: string, day: string, changes: Partial<DayException>[] = [], closed = false) {
  const exceptions = changes.map(
    (it) => ({ routeId: null, stopName: null, insteadOfRouteId: null, ...it }) as DayException,
  );
  const { expectedToday, stopName } = planDay({ rides, exceptions }, { routeId, day, closed });
  return expectedToday && stopName;
}

test('a child is expected on their weekdays, at that day’s stop', () => {
  const week = [MONDAY, TUESDAY, WEDNESDAY].map((day) => plan('own', day));
  expect(week).toEqual(['푸른초 정문', false, '할머니 댁']);
});

test('nobody is expected while the academy is closed', () => {
  expect(plan('own', MONDAY, [], true)).toBe(false);
});

test('an absence holds for every route, unless it names one', () => {
  expect(plan('own', MONDAY, [{ kind: 'absence' }])).toBe(false);
  expect(plan('own', MONDAY, [{ kind: 'no_show', routeId: 'own' }])).toBe(false);
  expect(plan('own', MONDAY, [{ kind: 'absence', routeId: 'other' }])).toBe('푸른초 정문');
  expect(plan('own', MONDAY, [{ kind: 'note' }])).toBe('푸른초 정문');
});

test('a child on another van is expected there alone', () => {
  const move = { kind: 'other_ride', routeId: 'other', insteadOfRouteId: 'own' } as const;
  expect(plan('own', MONDAY, [{ ...move, stopName: '도서관' }])).toBe(false);
  expect(plan('other', MONDAY, [{ ...move, stopName: '도서관' }])).toBe('도서관');
});

test('a child may use another stop of their own van', () => {
  const move = { kind: 'other_ride', routeId: 'own', insteadOfRouteId: 'own' } as const;
  expect(plan('own', MONDAY, [{ ...move, stopName: '도서관' }])).toBe('도서관');
});
