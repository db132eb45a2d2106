import { DAY, millisOf } from '../seoul-time.ts';
import * as z from '../shaken/zod.ts';
import { Day, filter } from './fields.ts';

const MAX_SPAN_DAYS = 366;

/** For an object with a first and a last day, of which either may be missing. */
export const daysInOrder = z.refine<{ fromDay?: string | null; toDay?: string | null }>(
  ({ fromDay, toDay }) => !fromDay || !toDay || fromDay <= toDay,
  { path: ['toDay'], error: 'must not be before fromDay', params: { rule: 'dayOrder' } },
);

/** Days in a row, both ends included. */
export const DaySpan = z
  .object({ fromDay: Day, toDay: Day })
  .check(daysInOrder)
  .refine(({ fromDay, toDay }) => millisOf(toDay) - millisOf(fromDay) < MAX_SPAN_DAYS * DAY, {
    path: ['toDay'],
    error: 'must be within a year after fromDay',
    params: { rule: 'span' },
  });
export type DaySpan = z.infer<typeof DaySpan>;

/** Asks how things stand on a day, today by default. */
export const OnDay = z.object({ day: filter(Day) });
