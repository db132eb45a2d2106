import { parseWeekdays } from '../../timetable/weekdays.ts';

/** Words that hold on some weekdays, or with null on the rest. */
export interface Dated {
  text: string;
  weekdays: number[] | null;
}

const DAY_WORD = /[월화수목금토일]|주중|주말|mon|tue|wed|thu|fri|sat|sun|mwf|tth/i;

/** As `parseWeekdays`, for places where a lone M or 전체 means something else. */
export const namedWeekdays = (text: string): number[] | null =>
  DAY_WORD.test(text) ? parseWeekdays(text) : null;

const DAYS = '(?<days>[월화수목금토일요평주중말매~,·/-]+|[a-z,/-]{3,})';
const FORMS = [
  /^(?<text>.+?) ?[([](?<days>[^()[\]]+)[)\]]$/s,
  /^[([](?<days>[^()[\]]+)[)\]]\s?(?<text>.+)$/s,
  new RegExp(`^${DAYS}(?: ?: ?|\\s|(?=[등하]원))(?<text>.+)$`, 'is'),
  new RegExp(`^(?<text>.+)\\s${DAYS}$`, 'is'),
];

/** Parts 1호차(월수금), 화목 2호차 and the like into the words and their weekdays. */
export function withoutWeekdays(whole: string): Dated {
  for (const form of FORMS) {
    const { text = '', days = '' } = form.exec(whole)?.groups ?? {};
    const weekdays = namedWeekdays(days);
    if (weekdays) return { text: text.trim(), weekdays };
  }
  return { text: whole, weekdays: null };
}

const BETWEEN_DAYS = /(?<=(?<![가-힣])[월화수목금토일]) ?[,/] ?(?=[월화수목금토일](?![가-힣]))/g;
const BETWEEN_PARTS = /[,;/\n](?![^(]*\))|(?<=.\([월화수목금토일~]+\)) /;

/** A cell such as `1호차(월수금), 2호차(화목)`. One that names no weekday is a single part. */
export function datedParts(cell: string): Dated[] {
  const whole = [{ text: cell, weekdays: null }];
  if (!DAY_WORD.test(cell)) return whole;
  const parts = cell
    .replace(BETWEEN_DAYS, '')
    .replaceAll('\n(', '(')
    .split(BETWEEN_PARTS)
    .map((part) => withoutWeekdays(part.trim()))
    .filter(({ text }) => text);
  // 수 약국 is a chemist's, and Sun Plaza a building.
  const mereName =
    parts.length === 1 && parts[0]?.weekdays?.length === 1 && !/[(:]|요일/.test(cell);
  return parts.some(({ weekdays }) => weekdays) && !mereName ? parts : whole;
}

/** The part that holds on a weekday. */
export const partOn = <Part extends Pick<Dated, 'weekdays'>>(
  parts: readonly Part[],
  day: number,
): Part | undefined =>
  parts.find(({ weekdays }) => weekdays?.includes(day)) ?? parts.find(({ weekdays }) => !weekdays);
