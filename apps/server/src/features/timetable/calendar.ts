import type { RunException, Timetable } from '@pickup/core/contract/timetables';
import type { Day } from '@pickup/core/seoul-time';
import { firstDayInForce, type CalendarDay } from '@pickup/core/timetable/calendar';
import { followersOn, type Follower } from '@pickup/core/timetable/carry/followers';
import { sql, type RawBuilder } from 'kysely';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { readTogether, type RowsOf } from '../../db/read-together.ts';

/** Before any dated timetable. */
export const FIRST_DAY = '1999-12-31';

type CalendarSelects = {
  closures: RawBuilder<{ day: Day }>;
  timetables: RawBuilder<Timetable>;
  runExceptions: RawBuilder<RunException>;
};

export type CalendarRows = RowsOf<CalendarSelects>;

/** For `readTogether`; `calendarOf` takes their rows. */
export const calendarSelects = (fromDay: Given<Day>, toDay = fromDay): CalendarSelects => ({
  closures: sql`select day from closure_day where day between ${fromDay} and ${toDay}`,
  timetables: sql`select id, name, from_day, to_day from timetable`,
  runExceptions: sql`
    select route_id, day, vehicle_id, delay_minutes, cancelled from run_exception
    where day between ${fromDay} and ${toDay}`,
});

export function calendarOf(day: Day, rows: CalendarRows): CalendarDay {
  const { closures, timetables, runExceptions } = rows;
  const isThatDay = (row: { day: Day }): boolean => row.day === day;
  return {
    day,
    closed: closures.some(isThatDay),
    timetables,
    runExceptions: runExceptions.filter(isThatDay),
  };
}

export const loadCalendar = async (db: Db, day: Day): Promise<CalendarDay> =>
  calendarOf(day, await readTogether(db, calendarSelects(day)));

export const loadTimetables = (db: Db): Promise<Timetable[]> =>
  db.selectFrom('timetable').select(['id', 'name', 'fromDay', 'toDay']).execute();

/** The timetables that will be in force after this one. */
export async function loadFollowers(db: Db, id: string, today: Day): Promise<Follower[]> {
  const timetables = await loadTimetables(db);
  const day = firstDayInForce(timetables, id, today);
  return day ? followersOn(timetables, day) : [];
}

export async function loadSuccessorIds(db: Db, id: string, today: Day): Promise<string[]> {
  const followers = await loadFollowers(db, id, today);
  return followers.filter(({ relation }) => relation === 'successor').map((it) => it.id);
}
