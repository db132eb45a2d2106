import { weekdayOf, type Day } from '../seoul-time.ts';

export const koreanWeekday = (day: Day): string => '월화수목금토일'.charAt(weekdayOf(day) - 1);

export const koreanDate = (day: Day): string =>
  `${Number(day.slice(5, 7))}월 ${Number(day.slice(8))}일`;

/** `2027-03-08` as `3월 8일(월)`. */
export const koreanDay = (day: Day): string => `${koreanDate(day)}(${koreanWeekday(day)})`;
