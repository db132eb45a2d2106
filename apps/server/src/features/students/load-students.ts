import type { Guardian, Ride, Student } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';

type Owned<Part> = Part & { studentId: string };

/** Three flat queries, joined here: for a whole academy that beats a subquery for each child. */
async function loadWhere(
  db: Db,
  wantedStudent: RawBuilder<unknown>,
  wantedRide: RawBuilder<unknown> = sql`true`,
): Promise<Student[]> {
  const [students, guardians, rides] = await Promise.all([
    sql<Omit<Student, 'guardians' | 'rides'>>`
      select id, academy_id, name, name_initials, grade, deleted_at is not null as deleted
      from student where ${wantedStudent} order by name, grade, id`.execute(db),
    sql<Owned<Guardian>>`
      select student_id, guardian.id, guardian.name, phone, to_json(muted_types) as muted_types,
        link_consent_at is not null as link_consent
      from guardian join student on student.id = student_id
      where removed_at is null and ${wantedStudent} order by position`.execute(db),
    sql<Owned<Ride>>`
      select student_id, route_id, stop_name, to_json(weekdays) as weekdays
      from ride join student on student.id = student_id join route on route.id = route_id
      where ${wantedStudent} and ${wantedRide}
      order by direction desc, departure_time, route.name, route_id, ride.weekdays`.execute(db),
  ]);
  const guardiansOf = Map.groupBy(guardians.rows, ({ studentId }) => studentId);
  const ridesOf = Map.groupBy(rides.rows, ({ studentId }) => studentId);
  return students.rows.map((student) => ({
    ...student,
    guardians: guardiansOf.get(student.id) ?? [],
    rides: ridesOf.get(student.id) ?? [],
  }));
}

/**
 * The students whom the caller may see, or just the one with `id`. A chaperone sees the children
 * on their own boards, and only the rides on their own routes.
 */
export function loadStudents(db: Db, caller: Staff, today: Day, id?: string): Promise<Student[]> {
  const listed = sql`student.deleted_at is null and ${id ? sql`student.id = ${id}` : sql`true`}`;
  if (caller.role === 'admin') return loadWhere(db, listed);

  const own = sql`route_id in (select id from route where ${withinReach(caller, today)})`;
  const onOwnBoard = sql`student.id in (
    select student_id from ride where ${own}
    union all
    select student_id from day_exception
    where ${own} and kind = 'other_ride' and ${today} between from_day and to_day
    union all
    select student_id from trip join trip_student on trip_id = trip.id
    where ${own} and ended_at is null and status = 'aboard')`;
  return loadWhere(db, sql`${listed} and ${onOwnBoard}`, own);
}

export const loadDeletedStudents = (db: Db): Promise<Student[]> =>
  loadWhere(db, sql`student.deleted_at is not null and anonymised_at is null`);
