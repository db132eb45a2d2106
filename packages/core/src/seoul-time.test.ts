import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, MINUTE, seoulDay, seoulMoment, seoulTime, weekdayOf } from './seoul-time.ts';

const moments = fc.date({ min: new Date('2000'), max: new Date('2099'), noInvalidDate: true });
const inSeoul = (locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { timeZone: 'Asia/Seoul', ...options });

test('the day, time and weekday are those of the time zone database', async () => {
  const clock = inSeoul('sv', { dateStyle: 'short', timeStyle: 'short' });
  const weekday = inSeoul('ko', { weekday: 'narrow' });
  await fc.assert(
    fc.property(moments, (moment) => {
      expect(`${seoulDay(moment)} ${seoulTime(moment)}`).toBe(clock.format(moment));
      expect('월화수목금토일'[weekdayOf(seoulDay(moment)) - 1]).toBe(weekday.format(moment));
    }),
  );
});

test('a day and a time lead back to their minute', async () => {
  await fc.assert(
    fc.property(moments, (moment) => {
      const minute = Math.floor(moment.getTime() / MINUTE) * MINUTE;
      expect(seoulMoment(seoulDay(moment), seoulTime(moment)).getTime()).toBe(minute);
    }),
  );
});

test('the day turns at 15:00 UTC', () => {
  expect(seoulDay('2027-03-08T14:59:59.999Z')).toBe('2027-03-08');
  expect(seoulDay('2027-03-08T15:00:00.000Z')).toBe('2027-03-09');
});

test('days add across months, years and leap days', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});
