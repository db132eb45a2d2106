import type { Ride, Student } from '@pickup/core/contract/roster-entities';
import type { StudentOnDay } from '@pickup/core/contract/students';
import type { GuardianRecord } from '@pickup/core/roster/student-record';
import type { Day } from '@pickup/core/seoul-time';
import { turningDays } from '@pickup/core/timetable/calendar';
import { ridesOn } from '@pickup/core/timetable/carry/rides';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import { loadListedIds, routesOfDay } from '../runs/index.ts';
import {
  inTimetableOf,
  loadCalendar,
  loadRidesByChild,
  loadRoutes,
  routesOn,
} from '../timetable/index.ts';

export type WholeStudent = Omit<StudentOnDay, 'guardians'> & { guardians: GuardianRecord[] };

/** Without `ids`, every student is wanted. */
const isWanted = (column: string, ids?: readonly string[]): RawBuilder<boolean> =>
  ids ? sql`${sql.ref(column)} = any(${ids})` : sql`true`;

/**
 * These students, or all, with deleted ones and removed guardians. The tables are joined here,
 * since just after a large import PostgreSQL's statistics would plan a slow join.
 */
export async function loadWithGuardians(
  db: Db,
  ids?: readonly string[],
): Promise<Omit<WholeStudent, 'rides' | 'ridesChangeOn'>[]> {
  const [students, guardians] = await Promise.all([
    sql<Omit<Student, 'guardians' | 'rides'>>`
      select id, academy_id, name, name_initials, grade, note, handover_to,
        deleted_at is not null as deleted
      from student where ${isWanted('id', ids)} and anonymised_at is null
      order by name, grade, id`.execute(db),
    sql<GuardianRecord & { studentId: string }>`
      select student_id, id, name, phone, to_json(muted_types) as muted_types,
        link_consent_at is not null as link_consent, link_consent_withdrawn,
        removed_at is not null as removed
      from guardian where ${isWanted('student_id', ids)} order by position`.execute(db),
  ]);
  const guardiansOf = Map.groupBy(guardians.rows, ({ studentId }) => studentId);
  return students.rows.map((student) => ({
    ...student,
    guardians: guardiansOf.get(student.id) ?? [],
  }));
}

const DIRECTION_ORDER = [null, 'to_academy', 'from_academy'];

/** Each child's rides in a day's timetable, in the order in which the routes are shown. */
async function loadRidesInTimetable(
  db: Db,
  day: Day,
  ids?: readonly string[],
): Promise<Map<string, Ride[]>> {
  const theirs = isWanted('student_id', ids);
  const routes = await loadRoutes(
    db,
    sql`${inTimetableOf(await loadCalendar(db, day))}
      and id = any(array(select distinct route_id from ride where ${theirs}))`,
  );
  const inOrder = DIRECTION_ORDER.flatMap((way) => routes.filter((it) => it.direction === way));
  const places = new Map(inOrder.map(({ id }, place) => [id, place]));
  const placeOf = ({ routeId }: Ride): number => places.get(routeId) ?? 0;
  const byChild = await loadRidesByChild(db, routes, theirs);
  for (const own of byChild.values()) own.sort((a, b) => placeOf(a) - placeOf(b));
  return byChild;
}

/** As `loadWithGuardians`, with their rides as they are on a day. */
export async function loadWholeStudents(
  db: Db,
  day: Day,
  ids?: readonly string[],
): Promise<WholeStudent[]> {
  const [ridesOf, students] = await Promise.all([
    loadRidesInTimetable(db, day, ids),
    loadWithGuardians(db, ids),
  ]);
  return students.map((student) => {
    const inTimetable = ridesOf.get(student.id) ?? [];
    return {
      ...student,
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

export async function loadDeletedStudents(db: Db, today: Day): Promise<Student[]> {
  const deleted = await db
    .selectFrom('student')
    .select('id')
    .where('deletedAt', 'is not', null)
    .execute();
  return loadShown(
    db,
    today,
    deleted.map(({ id }) => id),
  );
}
