import type { Ride, Student } from '@pickup/core/contract/roster-entities';
import type { GuardianRecord } from '@pickup/core/roster/merge-student';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { selectRoutes } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import { loadRiders } from '../board/index.ts';

type Owned<Part> = Part & { studentId: string };
type WholeStudent = Omit<Student, 'guardians'> & { guardians: GuardianRecord[] };

/**
 * These students, or all, with deleted ones and removed guardians. The three tables are joined
 * here, since just after a large import PostgreSQL's statistics would plan a slow join.
 */
export async function loadWholeStudents(db: Db, ids?: readonly string[]): Promise<WholeStudent[]> {
  const wanted = (column: string): RawBuilder<unknown> =>
    ids ? sql`${sql.ref(column)} = any(${ids})` : sql`true`;
  const [students, guardians, rides] = await Promise.all([
    sql<Omit<Student, 'guardians' | 'rides'>>`
      select id, academy_id, name, name_initials, grade, deleted_at is not null as deleted
      from student where ${wanted('id')} and anonymised_at is null
      order by name, grade, id`.execute(db),
    sql<Owned<GuardianRecord>>`
      select student_id, id, name, phone, to_json(muted_types) as muted_types,
        link_consent_at is not null as link_consent, link_consent_withdrawn,
        removed_at is not null as removed
      from guardian where ${wanted('student_id')} order by position`.execute(db),
    sql<Owned<Ride>>`
      select student_id, route_id, stop_name, to_json(weekdays) as weekdays
      from ride where ${wanted('student_id')}
      order by array_position(
        array(select id from route order by direction desc, departure_time, name, id), route_id
      ), ride.weekdays`.execute(db),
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

const loadShown = async (db: Db, ids?: readonly string[]): Promise<Student[]> =>
  (await loadWholeStudents(db, ids)).map(asShown);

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
  if (caller.role === 'admin') return (await loadShown(db, only)).filter(({ deleted }) => !deleted);

  const own = (await selectRoutes(db, caller, today).execute()).map((route) => route.id);
  const riders = await loadRiders(db, own, today, only);
  const students = await loadShown(
    db,
    riders.map((rider) => rider.id),
  );
  return students.map((student) => ({
    ...student,
    rides: student.rides.filter(({ routeId }) => own.includes(routeId)),
  }));
}

export const loadDeletedStudents = async (db: Db): Promise<Student[]> =>
  (await loadShown(db)).filter(({ deleted }) => deleted);
