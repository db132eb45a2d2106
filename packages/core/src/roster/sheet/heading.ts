import type { Direction } from '../../contract/roster-entities.ts';
import { inWeekOrder } from '../../timetable/weekdays.ts';
import type { ClassEntry } from './entry.ts';
import { NUMBERED_CLASS, timesIn } from './times-in-text.ts';
import { directionIn, VAN, vanIn } from './van-words.ts';
import { namedWeekdays } from './weekdays-in-text.ts';

/** What a sheet's name, a title or a line between rows says of all the rows below it. */
export interface Heading {
  van?: string;
  direction?: Direction;
  weekdays?: number[];
  class?: ClassEntry;
  /** As in 4시 하원, where the time names a run and not a class. */
  runTime?: string;
  gone?: boolean;
}

// With its weekday and hour, as where a sheet says when it was printed.
const DATE = /(?:(?:\d+[./-] ?){2}\d+\.?|\d+\/\d+|\d+월 ?\d+일) ?(?:\(.\)|.요일)?(?: \d+:\d+)?/g;
const GONE = /(?:퇴원|휴원|퇴소|퇴관|휴관)[생자]?/;
const FILLER = /^(?:등?하?원|차량|명단|운행표?|시간표|재원생?|[부반])$/;

const wordsOf = (text: string): string[] => text.split(/[^\p{L}\d~-]+/u).filter(Boolean);

export function readHeading(title: string, evening = false): Heading {
  const text = title.replace(DATE, ' ');
  const { times, rest } = timesIn(text, evening);
  const [startTime = null, endTime = null] = times;
  const van = vanIn(text);
  const direction = directionIn(text);
  const weekdays = inWeekOrder(wordsOf(rest).flatMap((word) => namedWeekdays(word) ?? []));
  const name = NUMBERED_CLASS.exec(rest)?.[0] ?? '';

  const heading: Heading = {};
  if (van && !vanIn(text.replaceAll(van, ''))) heading.van = van;
  if (direction) heading.direction = direction;
  if (weekdays.length > 0) heading.weekdays = weekdays;
  if (direction && startTime) heading.runTime = startTime;
  else if (name || startTime) heading.class = { name, startTime, endTime };
  if (text.includes('재원')) heading.gone = false;
  else if (GONE.test(text) && !/포함|제외/.test(text)) heading.gone = true;
  return heading;
}

export const saysAnything = (heading: Heading): boolean => Object.keys(heading).length > 0;

/** Whether a text has no word that could be a child's name. */
export const isOnlyHeading = (text: string): boolean =>
  wordsOf(timesIn(text).rest.replace(VAN, '').replace(NUMBERED_CLASS, '').replace(GONE, '')).every(
    (word) => FILLER.test(word) || namedWeekdays(word),
  );
