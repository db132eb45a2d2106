import { addMinutes } from '../../timetable/times.ts';
import type { ClassEntry } from './entry.ts';

const TIME =
  /(?:(?<before>오전|오후|저녁|[ap]m) ?)?(?<![\d:])(?<hour>[01]?\d|2[0-3])(?: ?[:：] ?(?<minute>[0-5]\d)(?::\d\d)?|시(?!간)(?: ?(?<spoken>[0-5]?\d)(?![\d호부시:])분?| ?(?<half>반))?)(?: ?(?<after>[ap]m))?/gi;

/**
 * The times in a text, and its other words. No van calls at 2:35 in the night, so that is 14:35.
 * 7:20 may be either, and `evening` says which.
 */
export function timesIn(text: string, evening = false): { times: string[]; rest: string } {
  if (!/[:：시]/.test(text)) return { times: [], rest: text };
  const times = Array.from(text.matchAll(TIME), ({ groups = {} }) => {
    const { before, after, hour = '', minute, spoken, half } = groups;
    const said = before ?? after;
    const afternoon = said
      ? /오후|저녁|pm/i.test(said)
      : /^0?[1-5]$|^6$/.test(hour) || (evening && /^[7-9]$/.test(hour));
    const hours = afternoon ? (Number(hour) % 12) + 12 : Number(hour);
    return addMinutes('00:00', hours * 60 + Number(minute ?? spoken ?? (half ? 30 : 0)));
  });
  if (times.length === 0) return { times, rest: text };
  const rest = text.replace(TIME, ' ').replace(/\([\s~-]*\)|^[\s~/,-]+|[\s~/,-]+$/g, '');
  return { times, rest: rest.trim() };
}

/** Whether a text writes the late afternoon as 5:20 or 6시, so that a 7:20 beside it is the evening. */
export const countsToTwelve = (text: string): boolean => /(?<![\d:])[56][:시]/.test(text);

const MINUTES_PER_DAY = 24 * 60;

/** In a cell that is meant for a time, 1435, 14.35 and Excel's 0.6076 are all 14:35. */
export function withColon(cell: string): string {
  if (/^0\.\d+$/.test(cell)) return addMinutes('00:00', Math.round(Number(cell) * MINUTES_PER_DAY));
  return cell.replace(/^(\d{1,2})[.;]?([0-5]\d)$/, '$1:$2');
}

export const NUMBERED_CLASS = /\d+ ?(?:부|교시|타임)/;

/** Reads 1부, 14:00, 3시부 or 2부 (15:20~16:20). */
export function classIn(text: string, evening: boolean): ClassEntry | null {
  const { times, rest } = timesIn(text, evening);
  const [startTime = null, end = null] = times;
  const name = rest.replace(/^(?:부|반|타임|수업)$/, '').replace(/\s+/g, ' ');
  if (!name && !startTime) return null;
  const endTime = startTime && end && end <= startTime ? addMinutes(end, 12 * 60) : end;
  return { name, startTime, endTime };
}
