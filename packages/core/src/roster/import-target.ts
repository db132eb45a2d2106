import { ApiError } from '../api-error.ts';
import { Name } from '../contract/fields.ts';
import type { ImportOptions } from '../contract/roster-files.ts';
import type { Timetable } from '../contract/timetables.ts';
import type { Day } from '../seoul-time.ts';
import { spellsFrom, timetableOn } from '../timetable/calendar.ts';

/** The timetable that takes an import's rides. */
export interface ImportTarget extends Omit<Timetable, 'id'> {
  /** null while it is still to be made. */
  id: string | null;
  /** The timetable that would hold without it, and of which it starts as a copy. */
  originalId: string | null;
  isDated: boolean;
  /** The first day, from today on, on which it is in force. */
  firstDay: Day | null;
}

export const firstDayInForce = (
  timetables: readonly Timetable[],
  id: string | null,
  today: Day,
): Day | null =>
  spellsFrom(timetables, today).find(({ timetable }) => timetable.id === id)?.fromDay ?? null;

/** The day from which an import is carried into later plans. A new vacation is for that time alone. */
export const carriedFromOf = (
  { toDay, firstDay }: Pick<ImportTarget, 'toDay' | 'firstDay'>,
  madeTimetable: boolean,
): Day | null => (madeTimetable && toDay ? null : firstDay);

const SEASON = /(?:봄|여름|가을|겨울)? ?방학|\d ?(?:학기|분기)/;

export function importTarget(
  timetables: readonly Timetable[],
  options: Pick<ImportOptions, 'fromDay' | 'toDay'>,
  title: string,
  today: Day,
): ImportTarget {
  const { fromDay = today, toDay = null } = options;
  const isDated = Boolean(options.fromDay ?? options.toDay);
  const known = isDated
    ? timetables.find((it) => it.fromDay === fromDay && it.toDay === toDay)
    : timetableOn(timetables, today);
  if ((toDay ?? today) < today || (!known && fromDay < today)) throw new ApiError('day_passed');

  const name = Name.safeParse(SEASON.exec(title)?.[0]).data ?? `${fromDay}~${toDay ?? ''}`;
  const target =
    known ??
    (isDated ? { id: null, name, fromDay, toDay } : { id: null, name: '', fromDay: null, toDay });
  // A new term that begins during a vacation follows the old term, not the vacation.
  const others = timetables.filter(
    (it) => it !== known && (target.toDay !== null || it.toDay === null),
  );
  const original = target.fromDay ? timetableOn(others, target.fromDay) : undefined;
  const id = target.id ?? 'new';
  const firstDay = firstDayInForce(
    known ? timetables : [...timetables, { ...target, id }],
    id,
    today,
  );
  return { ...target, originalId: original?.id ?? null, isDated, firstDay };
}
