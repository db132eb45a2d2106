import type { Day } from '../../seoul-time.ts';
import { Fault } from '../problems.ts';
import { keyOf, saysNo, saysYes } from './cells.ts';

const GONE_WORDS = '퇴원|휴원|퇴소|퇴관|휴관|퇴회|휴회|탈퇴|졸업|그만둠|withdrawn|paused';
const GONE = new RegExp(
  `^(?:${GONE_WORDS}|수료|종료|중단|삭제|대기|미등록|left|inactive)[생중함]?$`,
);
const ENROLLED = /^(?:재원|재학|재?등록|수강|수련|신규|복귀|복학|정상|active|enrolled)[생중]?$/;

export const isStatus = (cell: string): boolean =>
  GONE.test(keyOf(cell)) || ENROLLED.test(keyOf(cell));

const MARK = new RegExp(
  `(?:^|[ ([-]+)(?:${GONE_WORDS})(?: ?[생중함])?[)\\]]?$|^[([](?:${GONE_WORDS})[)\\]] ?`,
  'i',
);

/** A name without the (퇴원) beside it. */
export const withoutGoneMark = (cell: string): string => cell.replace(MARK, '');

/** A date as 2026-08-31, 20260831, 26.8.31 or Excel's own 8/31/26. */
function dayIn(cell: string): Day | undefined {
  const { year, month, day } =
    (
      /^(?<month>\d\d?)\/(?<day>\d\d?)\/(?:20)?(?<year>\d\d)$/.exec(cell) ??
      /(?<!\d)(?:20)?(?<year>\d\d)\D{1,2}(?<month>\d\d?)\D{1,2}(?<day>\d\d?)(?!\d)/.exec(cell) ??
      /^(?:20)?(?<year>\d\d)(?<month>\d\d)(?<day>\d\d)$/.exec(cell)
    )?.groups ?? {};
  return year && month && day && `20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export interface EnrolmentCells {
  /** Under 재원 여부 or 상태. */
  statuses: string[];
  /** Under 휴원 여부 or 퇴원일. */
  departures: string[];
  note: string;
}

const MENTION = new RegExp(GONE_WORDS, 'i');
const lettersOf = (cell: string): string => keyOf(cell).replace(/\d+[년월일]|\P{L}/gu, '');

/** Whether a row's child has left or paused. What leaves that unclear is added to `remarks`. */
export function isGone(cells: EnrolmentCells, today: Day, remarks: Fault[]): boolean {
  const { statuses, departures, note } = cells;
  const saysEnrolled = (cell: string): boolean => saysYes(cell) || ENROLLED.test(keyOf(cell));
  const saysGone = (cell: string): boolean =>
    GONE.test(lettersOf(cell)) && (dayIn(cell) ?? today) <= today;
  const isPast = (cell: string): boolean => (dayIn(cell) ?? today) < today;

  if (statuses.some((cell) => saysGone(cell) || (saysNo(cell) && cell !== '-'))) return true;
  if (departures.some((cell) => saysYes(cell) || saysGone(cell))) return true;
  // A child who came back keeps the date on which they once left.
  if (!statuses.some(saysEnrolled)) {
    const noteIsSure = MENTION.test(note) && saysGone(note) && (!/\d/.test(note) || isPast(note));
    if (departures.some(isPast) || noteIsSure) return true;
  }

  const unclear = [
    ...statuses.filter((cell) => !saysEnrolled(cell)),
    ...departures.filter((cell) => !saysNo(cell) && !isPast(cell)),
    MENTION.test(note) ? note : '',
  ];
  remarks.push(...unclear.filter(Boolean).map((cell) => new Fault('bad_status', cell)));
  return false;
}
