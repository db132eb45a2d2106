import { DEFAULT_ALERT_TIMES, type AlertTimes } from '@pickup/core/contract/alerts';
import type { WeekdayTime } from '@pickup/core/contract/roster-entities';
import { EMPTY_CHECK_WINDOW } from '@pickup/core/runs/trip-rules';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { departureOn } from '@pickup/core/timetable/times';
import { mayBeStandingStill } from '@pickup/core/watchdog/causes';
import type { WatchedTrip } from '@pickup/core/watchdog/watched-trip';
import { sql, type Selectable } from 'kysely';
import { openPosition } from '../../crypto/position-cipher.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { uncheckedTripIds } from '../runs/index.ts';

export interface TripUnderWatch extends WatchedTrip {
  id: string;
  academyId: string;
  routeId: string;
}

type Row = Omit<TripUnderWatch, 'times' | 'path' | 'awaitsEmptyCheck'> & {
  day: Day;
  weekdayTimes: WeekdayTime[];
  times: Partial<AlertTimes> | null;
};
type PathOpener = Pick<Services, 'keyring' | 'log'>;
type SealedPoint = Selectable<Tables['locationPoint']>;

/** Read beyond a standstill's own length, to bridge fixes that went missing at its start. */
const SPARE_MINUTES = 5;

/** The trips named, or else every trip that has an alert or could be due one. */
export async function loadWatchedTrips(
  db: Db,
  services: PathOpener,
  now: Date,
  tripIds?: readonly string[],
): Promise<TripUnderWatch[]> {
  const watched = tripIds
    ? sql`${tripIds}::uuid[]`
    : sql`array(
        select id from trip where ended_at is null
        union all select id from trip
          where empty_confirmed_at is null and ended_at >= ${new Date(now.getTime() - EMPTY_CHECK_WINDOW)}
        union all select trip_id from alert where cleared_at is null)`;

  const { rows } = await sql<Row>`
    select trip.id, trip.academy_id, route_id, day, started_at, ended_at, taps.*,
      (select departure_time from route where id = trip.route_id),
      (select times from alert_setting where academy_id = trip.academy_id),
      (select weekday_times from route where id = trip.route_id),
      exists (select from trip_student where trip_id = trip.id and status = 'alighted')
        as anyone_alighted,
      (select coalesce(json_agg(it), '[]') from (
        select student_id as id, boarded_at, (
          select min(boarded_at) from trip_student
          where student_id = rider.student_id and status = 'aboard' and trip_id <> trip.id
        ) as boarded_elsewhere_at, (
          select max(seen_at) from sighting where trip_id = trip.id and student_id = rider.student_id
        ) as seen_at
        from trip_student rider where trip_id = trip.id and status = 'aboard') it
      ) as aboard,
      (select coalesce(json_agg(it), '[]') from (
        select kind, student_ids, since, raised_at, escalated_at
        from alert where trip_id = trip.id and cleared_at is null) it
      ) as open_alerts
    from trip, lateral (
      -- A withdrawn tap, and its withdrawal, still show that somebody was minding the board.
      select greatest(max(occurred_at), max(withdrawn_at), trip.started_at) as last_tap_at,
        coalesce(json_agg(occurred_at) filter (where at_academy and withdrawn_at is null), '[]')
          as arrivals
      from (
        select occurred_at,
          type in ('alighting', 'arrival') and place = 'academy' as at_academy,
          (select created_at from withdrawal where event_id = event.id) as withdrawn_at
        from event where trip_id = trip.id) tap
    ) taps
    where trip.id = any(${watched})`.execute(db);

  const endedIds = rows.filter(({ endedAt }) => endedAt).map(({ id }) => id);
  const unchecked = await uncheckedTripIds(db, endedIds, now);
  const trips = rows.map((row) => ({
    ...row,
    departureTime: departureOn(row, weekdayOf(row.day)),
    awaitsEmptyCheck: unchecked.has(row.id),
    times: { ...DEFAULT_ALERT_TIMES, ...row.times },
    path: [],
  }));
  const quiet = trips.filter((trip) => mayBeStandingStill(trip, now));
  if (quiet.length === 0) return trips;

  const pointsOf = Map.groupBy(await latestPoints(db, quiet), ({ tripId }) => tripId);
  return trips.map((trip) => ({ ...trip, path: openPath(services, pointsOf.get(trip.id) ?? []) }));
}

async function latestPoints(db: Db, trips: readonly TripUnderWatch[]): Promise<SealedPoint[]> {
  const { rows } = await sql<SealedPoint>`
    select point.*
    from unnest(
      ${trips.map(({ id }) => id)}::uuid[],
      ${trips.map(({ times }) => times.standingStill + SPARE_MINUTES)}::int[]) wanted (id, minutes)
    join trip using (id)
    join location_point point
      on trip_id = trip.id and recorded_at >= last_point_at - make_interval(mins => minutes)
    order by recorded_at`.execute(db);
  return rows;
}

/** A path that will not open must not blind the watchdog to that van's taps, or to other vans. */
function openPath({ keyring, log }: PathOpener, points: SealedPoint[]): TripUnderWatch['path'] {
  try {
    return points.map((point) => ({
      recordedAt: point.recordedAt,
      ...openPosition(keyring, point),
    }));
  } catch (err) {
    log.error({ err, tripId: points[0]?.tripId }, 'the watchdog could not decrypt a path');
    return [];
  }
}
