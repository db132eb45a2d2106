import { Direction } from '../../contract/roster-entities.ts';
import { keyOf, saysNo, saysNoVan, saysYes } from './cells.ts';
import type { ClassEntry } from './entry.ts';
import { classIn, NUMBERED_CLASS, timesIn, withColon } from './times-in-text.ts';
import { directionIn, VAN, vanIn } from './van-words.ts';

/** What a cell under a weekday, or under 차량 이용, says of a child who rides. */
export interface Mark {
  directions?: readonly Direction[];
  van?: string;
  class?: ClassEntry;
  /** Its other words. */
  rest: string;
}

const WAYS = /(?:등[·/]?하원|등원|하원)만?|왕복|pick-?up|drop-?off|both/gi;
const NOT_ONE_WAY = /(등원|하원) ?(?:[x×]|안 ?[함탐]|도보)/i;

function directionsIn(text: string): readonly Direction[] | undefined {
  const refused = NOT_ONE_WAY.exec(text)?.[1];
  if (refused) return Direction.options.filter((it) => it !== directionIn(refused));
  if (text.search(WAYS) < 0) return undefined;
  const only = directionIn(text);
  return only ? [only] : Direction.options;
}

/** Reads O, 14:00, 2부, 2호차, 하원만 and their mixtures; null for a child who does not ride. */
export function readMark(cell: string, evening: boolean): Mark | null {
  if (!cell || saysNo(cell) || saysNoVan(cell)) return null;
  if (saysYes(cell) || /^(?:이용|탑승|신청)함?$/.test(keyOf(cell))) return { rest: '' };
  const text = withColon(cell);
  const { times, rest } = timesIn(text, evening);
  const name = NUMBERED_CLASS.exec(rest)?.[0] ?? '';
  const lesson = name || times.length > 0 ? classIn(text, evening) : null;
  const words = [NUMBERED_CLASS, VAN, NOT_ONE_WAY, WAYS, /^부/].reduce(
    (left, known) => left.replace(known, ''),
    rest,
  );
  return {
    directions: directionsIn(text),
    van: vanIn(text),
    class: lesson ? { ...lesson, name } : undefined,
    rest: /[\p{L}\d]{2}|[^\s\p{P}o]|\?/iu.test(words) ? words.trim() : '',
  };
}

/**
 * Gives `readMark` for the cells under a sheet's weekdays, which repeat a few values many times.
 * Beside a 2 or a 3, a 1 is the first class and not a tick.
 */
export function dayCellReader(
  cells: ReadonlySet<string>,
  evening: boolean,
): (cell: string) => Mark | null {
  const numbersClasses = cells.values().some((cell) => /^[2-9]$/.test(cell));
  const marks = new Map<string, Mark | null>();
  return (cell) => {
    if (!marks.has(cell))
      marks.set(cell, readMark(numbersClasses ? cell.replace(/^[1-9]$/, '$&부') : cell, evening));
    return marks.get(cell) ?? null;
  };
}
