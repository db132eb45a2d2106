import { RUN_KINDS } from '@pickup/core/contract/alert-kind';
import { EMPTY_CHECK_WINDOW } from '@pickup/core/runs/trip-rules';
import { HOUR } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { planStamp } from './plan-stamp.ts';

export interface Glance {
  id: string;
  /** It changes whenever the trip's record does. */
  digest: string;
  pointCount: number;
  hasEnded: boolean;
}

/** Every trip that has an alert or could be due one. */
const watchedTripIds = (now: Date): RawBuilder<unknown> => sql`array(
  select id from trip where ended_at is null
  union all select id from trip
    where empty_confirmed_at is null and ended_at >= ${new Date(now.getTime() - EMPTY_CHECK_WINDOW)}
      and (
        select true from trip later
        where academy_id = trip.academy_id and ended_at > trip.ended_at and vehicle_id = trip.vehicle_id
          and exists (select from trip_student where trip_id = later.id)
        limit 1) is null
  union all select trip_id from alert where cleared_at is null and kind <> all(${RUN_KINDS}))`;

/**
 * Tells which trips have changed, without reading them: these, or else all that are watched. Events,
 * withdrawals and sightings are never edited, so counting them is enough.
 */
export async function glanceAtTrips(
  acrossAcademies: Db,
  now: Date,
  tripIds?: readonly string[],
): Promise<Glance[]> {
  const { rows } = await sql<Glance>`
    with aboard as (
      select trip_id, student_id, boarded_at, count(*) over (partition by student_id) as vans
      from trip_student where status = 'aboard'
    ), riders as (
      select trip_id as id, sum(hashtext(concat(student_id, boarded_at, vans))) as stamp
      from aboard group by trip_id
    ), withdrawals as (
      select trip_id as id, count(*) from withdrawal join event on event.id = event_id
      where withdrawal.created_at >= ${new Date(now.getTime() - HOUR)} group by trip_id
    ), alerts as (
      select trip_id as id, string_agg(concat(id, student_ids), '' order by id) as stamp
      from alert where cleared_at is null group by trip_id
    )
    select id, point_count, ended_at is not null as has_ended, md5(row(
      started_at, departed_at, ended_at, vehicle_id, riders.stamp, withdrawals.count, alerts.stamp,
      (select count(*) from event where trip_id = trip.id),
      (select count(*) from sighting where trip_id = trip.id),
      (select times from alert_setting where academy_id = trip.academy_id),
      (select string_agg(${planStamp(sql`trip.day`)}, ' ')
        from trip_run join route on route.id = trip_run.route_id where trip_id = trip.id)
    )::text) as digest
    from trip left join riders using (id) left join withdrawals using (id) left join alerts using (id)
    where id = any(${tripIds ? sql`${tripIds}::uuid[]` : watchedTripIds(now)})`.execute(
    acrossAcademies,
  );
  return rows;
}
