import { RUN_KINDS } from '@pickup/core/contract/alert-kind';
import type { AlertTimes } from '@pickup/core/contract/alerts';
import type { WeekdayTime } from '@pickup/core/contract/roster-entities';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { departureOn } from '@pickup/core/timetable/times';
import type { WatchedTrip } from '@pickup/core/watchdog/watched-trip';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { inMillis } from '../../db/in-millis.ts';
import { withDefaults } from './alert-times.ts';
import { planStamp } from './plan-stamp.ts';

/** What people have recorded of a trip. */
export interface TripRecord extends Omit<
  WatchedTrip,
  'visits' | 'pace' | 'landmarks' | 'path' | 'awaitsEmptyCheck'
> {
  id: string;
  academyId: string;
  routeId: string;
  routeIds: string[];
  vehicleId: string | null;
  day: Day;
  planStamp: string;
}

type Row = Omit<TripRecord, 'times'> & {
  weekdayTimes: WeekdayTime[];
  times: Partial<AlertTimes> | null;
};

const readRecords = compiledOnce<{ tripIds: readonly string[] }, Row>(
  (_, { tripIds }) => sql`
  select trip.id, trip.academy_id, route_id, vehicle_id, day, started_at, departed_at, ended_at,
    runs.*, taps.*,
    (select departure_time from route where id = trip.route_id),
    (select weekday_times from route where id = trip.route_id),
    (select times from alert_setting where academy_id = trip.academy_id),
    (select coalesce(json_agg(it), '[]') from (
      select student_id as id, ${inMillis(sql`boarded_at`)} as boarded_at, (
        select min(boarded_at) from trip_student
        where student_id = rider.student_id and status = 'aboard' and trip_id <> trip.id
      ) as boarded_elsewhere_at, (
        select max(seen_at) from sighting where trip_id = trip.id and student_id = rider.student_id
      ) as seen_at
      from trip_student rider where trip_id = trip.id and status = 'aboard') it
    ) as aboard,
    (select coalesce(json_agg(it), '[]') from (
      select id, kind, student_ids, since, raised_at from alert
      where trip_id = trip.id and cleared_at is null and kind <> all(${RUN_KINDS})
      order by raised_at) it
    ) as open_alerts
  from trip, lateral (
    select array_agg(route.id) as route_ids, string_agg(${planStamp(sql`trip.day`)}, ' ') as plan_stamp
    from trip_run join route on route.id = trip_run.route_id where trip_id = trip.id
  ) runs, lateral (
    select greatest(max(occurred_at), max(withdrawn_at), trip.started_at) as last_tap_at,
      coalesce(json_agg(json_build_object('studentId', student_id, 'type', type, 'place', place,
          'at', ${inMillis(sql`occurred_at`)}) order by occurred_at, seq)
        filter (where withdrawn_at is null), '[]') as taps
    from (
      select student_id, type, place, occurred_at, seq,
        (select created_at from withdrawal where event_id = event.id) as withdrawn_at
      from event where trip_id = trip.id offset 0) tap
  ) taps
  where trip.id = any(${tripIds}::uuid[])`,
);

export async function loadTripRecords(db: Db, tripIds: readonly string[]): Promise<TripRecord[]> {
  if (tripIds.length === 0) return [];
  const rows = await readRecords(db, { tripIds });
  return rows.map((row) => ({
    ...row,
    departureTime: departureOn(row, weekdayOf(row.day)),
    times: withDefaults(row.times),
  }));
}
