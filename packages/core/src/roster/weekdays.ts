/** 1 for Monday to 7 for Sunday. */
export const EVERY_DAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_NAMES = {
  ko: ['월', '화', '수', '목', '금', '토', '일'],
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
};

export const inWeekOrder = (days: readonly number[]): number[] =>
  EVERY_DAY.filter((day) => days.includes(day));

export const shareADay = (some: readonly number[], others: readonly number[]): boolean =>
  some.some((day) => others.includes(day));

/** Weekdays in week order, as people write them: 매일, 월~금, 월수금. */
export function formatWeekdays(days: readonly number[], language: 'ko' | 'en'): string {
  const korean = language === 'ko';
  if (days.length === EVERY_DAY.length) return korean ? '매일' : 'Daily';
  const names = days.map((day) => WEEKDAY_NAMES[language][day - 1]);
  const inARow = days.length > 3 && Math.max(...days) - Math.min(...days) < days.length;
  if (inARow) return [names[0], names.at(-1)].join(korean ? '~' : '–');
  return names.join(korean ? '' : ', ');
}
