import type { RunException, Timetable } from '../contract/timetables.ts';
import type { Day } from '../seoul-time.ts';

type Dated = Pick<Timetable, 'id' | 'fromDay' | 'toDay'>;

/** What holds for the whole academy on one day. */
export interface CalendarDay {
  day: Day;
  closed: boolean;
  timetables: readonly Dated[];
  runExceptions: readonly RunException[];
}

/**
 * The timetable in force on a day. One with an end, such as a vacation's, interrupts those without.
 * Among equals, the one that began last holds.
 */
export function timetableOn<Table extends Dated>(
  timetables: readonly Table[],
  day: Day,
): Table | undefined {
  const covering = timetables.filter(
    ({ fromDay, toDay }) => (fromDay ?? day) <= day && day <= (toDay ?? day),
  );
  const interruptions = covering.filter(({ toDay }) => toDay !== null);
  const rivals = interruptions.length > 0 ? interruptions : covering;
  return rivals.sort((a, b) => (a.fromDay ?? '').localeCompare(b.fromDay ?? '')).at(-1);
}
