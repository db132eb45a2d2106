import type { RunException, Timetable } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether, type RowsOf } from '../../db/read-together.ts';

type CalendarSelects = {
  closures: RawBuilder<{ day: Day }>;
  timetables: RawBuilder<Timetable>;
  runExceptions: RawBuilder<RunException>;
};

/** For `readTogether`; `calendarOf` takes their rows. */
export const calendarSelects = (day: Day): CalendarSelects => ({
  closures: sql`select day from closure_day where day = ${day}`,
  timetables: sql`select id, name, from_day, to_day from timetable`,
  runExceptions: sql`select route_id, day, vehicle_id from run_exception where day = ${day}`,
});

export function calendarOf(day: Day, rows: RowsOf<CalendarSelects>): CalendarDay {
  const { closures, timetables, runExceptions } = rows;
  return { day, closed: closures.length > 0, timetables, runExceptions };
}

export const loadCalendar = async (db: Db, day: Day): Promise<CalendarDay> =>
  calendarOf(day, await readTogether(db, calendarSelects(day)));
