/** 1 for Monday to 7 for Sunday. */
export const EVERY_DAY: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = {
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

const KOREAN = WEEKDAY_NAMES.ko.join('');

// In this order: 매일, 평일 and 요일 hold the letter for Sunday, and Th starts like Tuesday's T.
const SPELLINGS: [RegExp, string][] = [
  [/주\s?\d\s?[회일]|매주|요일|\band\b/g, ''],
  [/매일|전체|daily|every\s?day|\ball\b/g, '월~일'],
  [/평일|주중|weekdays?/g, '월~금'],
  [/주말|weekends?/g, '토일'],
  [/[\p{Pd}∼〜]|\bto\b|부터/gu, '~'],
  [/sat(?:urday)?|sa/g, '토'],
  [/sun(?:day)?|su/g, '일'],
  [/thu(?:rs?(?:day)?)?|th/g, '목'],
  [/tue(?:s(?:day)?)?|tu?/g, '화'],
  [/mon(?:day)?|mo?/g, '월'],
  [/wed(?:nesday)?|we?/g, '수'],
  [/fri(?:day)?|fr?/g, '금'],
  [/[\s,./·・\u119e;&+|()]|까지|[반만]$/g, ''],
];

/** Reads 월수금, 월~금, 화요일·목요일, 평일, Mon-Fri, MWF and the like; null for anything else. */
export function parseWeekdays(typed: string): number[] | null {
  const letters = SPELLINGS.reduce(
    (text, [spelling, meaning]) => text.replace(spelling, meaning),
    typed.normalize('NFKC').toLowerCase(),
  ).replace(/([월화수목금토일])~([월화수목금토일])/g, (_, first: string, last: string) => {
    const onward = (KOREAN + KOREAN).slice(KOREAN.indexOf(first));
    return onward.slice(0, onward.indexOf(last) + 1);
  });
  const days = Array.from(letters, (letter) => KOREAN.indexOf(letter) + 1);
  return days.length === 0 || days.includes(0) ? null : inWeekOrder(days);
}
