import type { PlanWarning, Week } from '@pickup/core/contract/week';
import { addDays, type Day } from '@pickup/core/seoul-time';
import { timetableOn } from '@pickup/core/timetable/calendar';
import { planWeek } from '@pickup/core/timetable/week';
import { daysOfWeek, mondayOf } from '@pickup/core/timetable/week-days';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import { calendarOf, calendarSelects } from './calendar.ts';
import { loadExceptions, loadFleet } from './plan-facts.ts';
import { loadTimetableFacts } from './timetable-facts.ts';

async function withNames(db: Db, warnings: PlanWarning[]): Promise<Week['warnings']> {
  if (warnings.length === 0) return [];
  const ids = [...new Set(warnings.map(({ subjectId }) => subjectId))];
  const { rows } = await sql<{ id: string; name: string }>`
    select id, name from student where id = any(${ids})
    union all select id, name from vehicle where id = any(${ids})
    union all select id, name from app_user where id = any(${ids})`.execute(db);
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return warnings.map((it) => ({ ...it, subjectName: names.get(it.subjectId) ?? '' }));
}

/** The week that holds a day. More than one timetable may be in force in it. */
export async function loadWeek(db: Db, day: Day): Promise<Week> {
  const span = { fromDay: mondayOf(day), toDay: addDays(mondayOf(day), 6) };
  const [fleet, exceptions, calendarRows] = await Promise.all([
    loadFleet(db, span),
    loadExceptions(db, span),
    readTogether(db, calendarSelects(span.fromDay, span.toDay)),
  ]);
  const calendars = daysOfWeek(day).map((each) => calendarOf(each, calendarRows));
  const timetableIds = calendars.flatMap((it) => timetableOn(it.timetables, it.day)?.id ?? []);
  const facts = await loadTimetableFacts(db, timetableIds);

  const week = planWeek({ ...fleet, ...facts, exceptions, calendars });
  return { ...week, warnings: await withNames(db, week.warnings) };
}
