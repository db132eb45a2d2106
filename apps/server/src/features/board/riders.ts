import { planDay } from '@pickup/core/boarding/day-plan';
import { statusOf } from '@pickup/core/boarding/rules';
import type { BoardStudent } from '@pickup/core/contract/board';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

export interface Rider extends BoardStudent {
  routeId: string;
}

type RiderRow = Omit<Rider, 'status' | 'expectedToday' | 'stopName'> & {
  aboard: boolean;
  closed: boolean;
};

/**
 * The children whom routes may carry on a day (their own, visitors and anyone aboard), each as
 * they stand on that route, in the order of their names.
 */
export async function loadRiders(
  db: Db,
  routeIds: readonly string[],
  day: Day,
  onlyStudentIds?: readonly string[],
): Promise<Rider[]> {
  const wanted = onlyStudentIds
    ? sql`route_id = any(${routeIds}) and student_id = any(${onlyStudentIds})`
    : sql`route_id = any(${routeIds})`;
  const { rows } = await sql<RiderRow>`
    with seat as (
      select route_id, student_id from ride where ${wanted}
      union
      select route_id, student_id from day_exception
      where ${wanted} and kind = 'other_ride' and ${day} between from_day and to_day
      union
      select route_id, student_id from trip join trip_student on trip_id = trip.id
      where ${wanted} and ended_at is null and left_at is null
    )
    select seat.route_id, student.id, student.academy_id, name, name_initials, grade, false as deleted,
      exists (select from closure_day where day = ${day}) as closed,
      own.status is not null as on_active_trip,
      own.status is not distinct from 'aboard' as aboard,
      exists (
        select from trip_student
        where student_id = student.id and status = 'aboard' and trip_id is distinct from own.trip_id
      ) as aboard_elsewhere,
      (select max(occurred_at) from standing_event where student_id = student.id and day >= ${day})
        as last_event_at,
      (select to_json(it) from (
        select id, type, occurred_at from standing_event
        where student_id = student.id and route_id = seat.route_id and day = case own.status
          when 'aboard' then (own.boarded_at at time zone 'Asia/Seoul')::date else ${day} end
        order by seq desc limit 1) it
      ) as status_event,
      (select coalesce(json_agg(it), '[]') from (
        select id, name, phone, muted_types, link_consent_at is not null as link_consent
        from guardian where student_id = student.id and removed_at is null order by position) it
      ) as guardians,
      (select coalesce(json_agg(it), '[]') from (
        select route_id, stop_name, weekdays
        from ride where student_id = student.id and route_id = seat.route_id order by stop_name) it
      ) as rides,
      (select coalesce(json_agg(it order by created_at), '[]') from day_exception it
        where student_id = student.id and ${day} between from_day and to_day
      ) as exceptions
    from seat
    join student on student.id = seat.student_id and deleted_at is null
    left join lateral (
      select trip_id, status, boarded_at from trip_student
      where student_id = seat.student_id
        and trip_id = (select id from trip where route_id = seat.route_id and ended_at is null)
      limit 1
    ) own on true
    order by name, student.id`.execute(db);

  return rows.map(({ aboard, closed, ...rider }) => ({
    ...rider,
    ...planDay(rider, { routeId: rider.routeId, day, closed }),
    status: statusOf(aboard, rider.statusEvent?.type ?? null),
  }));
}
