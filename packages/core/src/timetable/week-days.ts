import { addDays, weekdayOf, type Day } from '../seoul-time.ts';
import { EVERY_DAY } from './weekdays.ts';

export const mondayOf = (day: Day): Day => addDays(day, 1 - weekdayOf(day));

/** Monday to Sunday of the week that holds a day. */
export const daysOfWeek = (day: Day): Day[] =>
  EVERY_DAY.map((weekday) => addDays(mondayOf(day), weekday - 1));
