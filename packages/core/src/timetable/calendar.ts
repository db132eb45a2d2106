import type { RunException, Timetable } from '../contract/timetables.ts';
import { addDays, weekdayOf, type Day } from '../seoul-time.ts';

export type Dated = Pick<Timetable, 'id' | 'fromDay' | 'toDay'>;

/** Days in a row, open at an end that has no day. */
interface OpenSpan {
  fromDay?: Day | null;
  toDay?: Day | null;
}

/** What holds for the whole academy on one day. */
export interface CalendarDay {
  day: Day;
  closed: boolean;
  timetables: readonly Dated[];
  runExceptions: readonly RunException[];
}

export const covers = ({ fromDay, toDay }: OpenSpan, day: Day): boolean =>
  (!fromDay || fromDay <= day) && (!toDay || day <= toDay);

export const nextMonday = (day: Day): Day => addDays(day, 8 - weekdayOf(day));

export const laterOf = (day: Day, other?: Day | null): Day => (other && other > day ? other : day);

/** The days after `day` on which one of the spans begins or is first over, in order. */
export function turningDays(spans: readonly OpenSpan[], day: Day): Day[] {
  const days = spans.flatMap(({ fromDay, toDay }) => [
    fromDay ?? day,
    toDay ? addDays(toDay, 1) : day,
  ]);
  return [...new Set(days)].filter((turning) => turning > day).sort();
}

/**
 * The timetable in force on a day. One with an end, such as a vacation's, interrupts those without.
 * Among equals, the one that began last holds, and of those the one that ends first.
 */
export function timetableOn<Table extends Dated>(
  timetables: readonly Table[],
  day: Day,
): Table | undefined {
  const covering = timetables.filter((timetable) => covers(timetable, day));
  const interruptions = covering.filter(({ toDay }) => toDay !== null);
  const rivals = interruptions.length > 0 ? interruptions : covering;
  const byPrecedence = (a: Dated, b: Dated): number =>
    (b.fromDay ?? '').localeCompare(a.fromDay ?? '') ||
    (a.toDay ?? '').localeCompare(b.toDay ?? '');
  return rivals.sort(byPrecedence)[0];
}

/** Days in a row on which one timetable is in force. */
export interface Spell<Table extends Dated = Dated> {
  timetable: Table;
  fromDay: Day;
  toDay: Day | null;
  /** Its timetable has had an earlier spell. */
  resumes: boolean;
}

/** Which timetable holds when, from a day on. One that a vacation interrupts has two spells. */
export function spellsFrom<Table extends Dated>(
  timetables: readonly Table[],
  day: Day,
): Spell<Table>[] {
  const spells: Spell<Table>[] = [];
  for (const fromDay of [day, ...turningDays(timetables, day)]) {
    const timetable = timetableOn(timetables, fromDay);
    const running = spells.find(({ toDay }) => toDay === null);
    if (running?.timetable === timetable) continue;
    if (running) running.toDay = addDays(fromDay, -1);
    const resumes = spells.some((spell) => spell.timetable === timetable);
    if (timetable) spells.push({ timetable, fromDay, toDay: null, resumes });
  }
  return spells;
}

/** The first day from `day` on which a timetable is in force; undefined if there is none. */
export const firstDayInForce = (
  timetables: readonly Dated[],
  id: string,
  day: Day,
): Day | undefined =>
  spellsFrom(timetables, day).find(({ timetable }) => timetable.id === id)?.fromDay;
