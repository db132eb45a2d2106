import { expect, test } from 'vitest';
import { legBetween, paceOf } from './legs.ts';
import type { WatchedVisit } from './visits.ts';

const visit = (key: string, plannedAt: number | null = null) =>
  ({ key, plannedAt }) as WatchedVisit;

const tappedAt = (times: Record<string, number>) =>
  Object.fromEntries(Object.entries(times).map(([key, at]) => [key, { first: at, last: at + 1 }]));

test('a leg runs from the last tap at one visit to the first at another, either way round', () => {
  const times = { a: 0, b: 10, c: 30, d: 70 };
  const pace = paceOf([tappedAt(times)]);
  for (const [from, start] of Object.entries(times)) {
    for (const [to, end] of Object.entries(times)) {
      expect(legBetween(pace, visit(from), visit(to))).toBe(Math.max(0, Math.abs(end - start) - 1));
    }
  }
  expect(legBetween(pace, visit('a'), visit('never made'))).toBeNull();
});

test('a plan holds until three trips have made the leg', () => {
  const trips = [11, 31, 21].map((b) => tappedAt({ a: 0, b }));
  const [from, to] = [visit('a', 100), visit('b', 105)];
  expect(legBetween(paceOf([...trips.slice(1), tappedAt({ a: 0 })]), from, to)).toBe(5);
  expect(legBetween(paceOf(trips), from, to)).toBe(20);
});
