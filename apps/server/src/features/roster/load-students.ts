import type { Student } from '@pickup/core/contract/roster-entities';
import type { GuardianRecord } from '@pickup/core/roster/merge-student';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { routesOfDay, studentIdsInSight } from '../runs/index.ts';
import { inTimetableOf, loadCalendar, selectRides } from '../timetable/index.ts';

type Owned<Part> = Part & { studentId: string };
type WholeStudent = Omit<Student, 'guardians'> & { guardians: GuardianRecord[] };

/**
 * These students, or all, with deleted ones, removed guardians, and their rides in a day's timetable.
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
  return students.rows.map((student) => ({
    ...student,
    guardians: guardiansOf.get(student.id) ?? [],
    rides: ridesOf.get(student.id) ?? [],
  }));
}

export const asShown = (student: WholeStudent): Student => ({
  ...student,
  guardians: student.guardians.filter(({ removed }) => !removed),
});

const loadShown = async (db: Db, day: Day, ids?: readonly string[]): Promise<Student[]> =>
  (await loadWholeStudents(db, day, ids)).map(asShown);

/**
 * The students whom the caller may see, or just the one with `id`. A chaperone sees the children
 * on their own boards, and only the rides on their own routes.
 */
export async function loadStudents(
  db: Db,
  caller: Staff,
  today: Day,
  id?: string,
): Promise<Student[]> {
  const only = id ? [id] : undefined;
  if (caller.role === 'admin')
    return (await loadShown(db, today, only)).filter(({ deleted }) => !deleted);

  const routes = await routesOfDay(db, caller, await loadCalendar(db, today));
  const own = routes.map((route) => route.id);
  const inSight = await studentIdsInSight(db, own, today);
  const students = await loadShown(
    db,
    today,
    inSight.filter((it) => !id || it === id),
  );
  return students.map((student) => ({
    ...student,
    rides: student.rides.filter(({ routeId }) => own.includes(routeId)),
  }));
}

export const loadDeletedStudents = async (db: Db, today: Day): Promise<Student[]> =>
  (await loadShown(db, today)).filter(({ deleted }) => deleted);
