import * as z from 'zod';
import { DAY, millisOf } from '../seoul-time.ts';
import { Day } from './fields.ts';

export const MAX_SPAN_DAYS = 366;

/** Days in a row, both ends included. */
export const DaySpan = z
  .object({ fromDay: Day, toDay: Day })
  .refine(
    ({ fromDay, toDay }) =>
      fromDay <= toDay && millisOf(toDay) - millisOf(fromDay) < MAX_SPAN_DAYS * DAY,
    {
      path: ['toDay'],
      error: 'must be fromDay or within a year after it',
      params: { rule: 'span' },
    },
  );
export type DaySpan = z.infer<typeof DaySpan>;
