import type { Text } from './ko.ts';

export function datesIn(locale: string): Pick<Text, 'day' | 'date' | 'weekday'> {
  const format = (parts: Intl.DateTimeFormatOptions) => (day: string) =>
    new Date(day).toLocaleDateString(locale, { ...parts, timeZone: 'UTC' });
  return {
    day: format({ month: 'short', day: 'numeric', weekday: 'short' }),
    date: format({ month: 'short', day: 'numeric' }),
    weekday: format({ weekday: 'short' }),
  };
}
