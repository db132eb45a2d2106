import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addQuarters, daysOf, firstDayOf, lastDayOf, quarterOf } from './quarter.ts';
import { addDays } from './seoul-time.ts';

test('quarters run across years, and know leap days', () => {
  expect(addQuarters('2027-Q1', -1)).toBe('2026-Q4');
  expect(['2027-Q1', '2028-Q1', '2027-Q4'].map((it) => daysOf(it).length)).toEqual([90, 91, 92]);
});

test('every day lies in its quarter, between the first day and the last', async () => {
  await fc.assert(
    fc.property(fc.nat(36_000), (count) => {
      const day = addDays('2000-01-01', count);
      const quarter = quarterOf(day);
      const days = daysOf(quarter);
      expect(days).toContain(day);
      expect([days.at(0), days.at(-1)]).toEqual([firstDayOf(quarter), lastDayOf(quarter)]);
    }),
  );
});
