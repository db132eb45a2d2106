import type { Student } from '@pickup/core/contract/roster-entities';
import type { StudentOnDay } from '@pickup/core/contract/students';
import type { GuardianRecord } from '@pickup/core/roster/student-record';
import type { Day } from '@pickup/core/seoul-time';
import { turningDays } from '@pickup/core/timetable/calendar';
import { ridesOn } from '@pickup/core/timetable/carry/rides';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { loadListedIds, routesOfDay } from '../runs/index.ts';
import { inTimetableOf, loadCalendar, routesOn, selectRides } from '../timetable/index.ts';

type Owned<Part> = Part & { studentId: string };
export type WholeStudent = Omit<StudentOnDay, 'guardians'> & { guardians: GuardianRecord[] };

/**
 * These students, or all, with deleted ones, removed guardians, and their rides as they are on a day.
 * The three tables are joined here, since just after a large import PostgreSQL's statistics would plan a slow join.
 */
export async function loadWholeStudents(
  db: Db,
  day: Day,
  ids?: readonly string[],
): Promise<WholeStudent[]> {
  const routeIds = sql`array(
    select id from route where ${inTimetableOf(await loadCalendar(db, day))}
    order by direction desc, departure_time, name, id)`;
  const wanted = (column: string): RawBuilder<unknown> =>
    ids ? sql`${sql.ref(column)} = any(${ids})` : sql`true`;
  const [students, guardians, rides] = await Promise.all([
    sql<Omit<Student, 'guardians' | 'rides'>>`
      select id, academy_id, name, name_initials, grade, note, handover_to,
        deleted_at is not null as deleted
      from student where ${wanted('id')} and anonymised_at is null
      order by name, grade, id`.execute(db),
    sql<Owned<GuardianRecord>>`
      select student_id, id, name, phone, to_json(muted_types) as muted_types,
        link_consent_at is not null as link_consent, link_consent_withdrawn,
        removed_at is not null as removed
      from guardian where ${wanted('student_id')} order by position`.execute(db),
    selectRides(sql`${wanted('student_id')} and array_position(${routeIds}, route_id) > 0
      order by array_position(${routeIds}, route_id), ride.weekdays`).execute(db),
  ]);
  const guardiansOf = Map.groupBy(guardians.rows, ({ studentId }) => studentId);
  const ridesOf = Map.groupBy(rides.rows, ({ studentId }) => studentId);
  return students.rows.map((student) => {
    const inTimetable = ridesOf.get(student.id) ?? [];
    return {
      ...student,
      guardians: guardiansOf.get(student.id) ?? [],
      rides: ridesOn(inTimetable, day),
      ridesChangeOn: turningDays(inTimetable, day)[0] ?? null,
    };
  });
}

export const asShown = (student: WholeStudent): StudentOnDay => ({
  ...student,
  guardians: student.guardians.filter(({ removed }) => !removed),
});

const loadShown = async (db: Db, day: Day, ids?: readonly string[]): Promise<StudentOnDay[]> =>
  (await loadWholeStudents(db, day, ids)).map(asShown);

/**
 * The students whom the caller may see, or just the one with `id`. A chaperone sees the children
 * on their own boards today, and only the rides on their own routes.
 */
export async function loadStudents(
  db: Db,
  caller: Staff,
  today: Day,
  id?: string,
  day = today,
): Promise<StudentOnDay[]> {
  const only = id ? [id] : undefined;
  if (caller.role === 'admin')
    return (await loadShown(db, day, only)).filter(({ deleted }) => !deleted);

  const routes = await routesOfDay(db, caller, await loadCalendar(db, today));
  const inSight = await loadListedIds(
    db,
    routes.map((route) => route.id),
    today,
  );
  const routesThen =
    day === today ? routes : await routesOn(db, caller, today, await loadCalendar(db, day));
  const own = routesThen.map((route) => route.id);
  const students = await loadShown(
    db,
    day,
    inSight.filter((it) => !id || it === id),
  );
  return students.map((student) => ({
    ...student,
    rides: student.rides.filter(({ routeId }) => own.includes(routeId)),
  }));
}

export const loadDeletedStudents = async (db: Db, today: Day): Promise<Student[]> =>
  (await loadShown(db, today)).filter(({ deleted }) => deleted);
