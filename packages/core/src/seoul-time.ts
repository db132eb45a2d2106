/** A calendar day in Seoul, as `YYYY-MM-DD`. Days of this form sort as text. */
export type Day = string;
/** A moment in any form that `new Date` reads. */
export type Moment = Date | string | number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Korea has kept UTC+9 all year since 1988, so no time zone database is needed.
const SEOUL_OFFSET = 9 * HOUR;

export const millisOf = (moment: Moment): number =>
  typeof moment === 'string' ? Date.parse(moment) : Math.trunc(moment.valueOf());

const wallClock = (moment: Moment): string =>
  new Date(millisOf(moment) + SEOUL_OFFSET).toISOString();

// Nearly every moment that a server is asked about is today's, and spelling a day is slow.
let lastSpelled = { number: NaN, day: '' };

export function seoulDay(moment: Moment): Day {
  const number = Math.floor((millisOf(moment) + SEOUL_OFFSET) / DAY);
  if (number !== lastSpelled.number) lastSpelled = { number, day: wallClock(moment).slice(0, 10) };
  return lastSpelled.day;
}

/** The time of day in Seoul, as `HH:MM`. */
export const seoulTime = (moment: Moment): string => wallClock(moment).slice(11, 16);

/** The moment at which Seoul's clocks show `time` on `day`. */
export const seoulMoment = (day: Day, time = '00:00'): Date => new Date(`${day}T${time}:00+09:00`);

export const addDays = (day: Day, days: number): Day =>
  seoulDay(millisOf(seoulMoment(day)) + days * DAY);

// A plan asks about one day for each of thousands of children, and parsing it is slow.
let lastAsked: { day: Day; weekday: number } | undefined;

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  if (lastAsked?.day !== day) lastAsked = { day, weekday: new Date(day).getUTCDay() || 7 };
  return lastAsked.weekday;
}
