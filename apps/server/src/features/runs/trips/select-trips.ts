import { found } from '@pickup/core/api-error';
import type { Trip } from '@pickup/core/contract/trips';
import type { TripFacts } from '@pickup/core/runs/trip-rules';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Given } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import type { Tables } from '../../../db/tables.ts';

/** A void trip made no run: it is in no list, on no board and in no record. */
export const isOnRecord = sql<boolean>`not trip.void`;

export function selectTrips(db: Db): SelectQueryBuilder<Tables, 'trip', Trip> {
  const ownRuns = sql`trip_run where trip_id = trip.id order by joined_at`;
  return db
    .selectFrom('trip')
    .select([
      'id',
      'academyId',
      'routeId',
      'vehicleId',
      'vehicleName',
      'chaperoneId',
      'chaperoneName',
      'startedBy',
      'state',
      'day',
      'startedAt',
      'departedAt',
      'endedAt',
      'continuesTripId',
      'recorded',
      'pointCount',
      'lastPointAt',
      'beltsConfirmedAt',
      'emptyConfirmedAt',
      sql<string[]>`array(select route_id from ${ownRuns})`.as('routeIds'),
      sql<string>`array_to_string(array(select route_name from ${ownRuns}), ' + ')`.as('routeName'),
      sql<number>`(select count(distinct student_id) from trip_student where trip_id = trip.id)`.as(
        'studentCount',
      ),
    ]);
}

type Progress = Pick<TripFacts, 'lastTapAt' | 'underWay' | 'returnedAt'>;

/** Trips on record as the rules need them, the oldest first. An ended trip's events are not read. */
export function selectTripFacts(db: Db): SelectQueryBuilder<Tables, 'trip', TripFacts> {
  const nextClassBoardedAt = sql`(
    select max(occurred_at) from standing_event
    where type = 'boarding' and place = 'academy' and trip_id = any(array(
      select id from trip later
      where trip.ended_at is null and later.academy_id = trip.academy_id and later.day >= trip.day
        and later.vehicle_id = trip.vehicle_id and later.started_at > trip.started_at)))`;
  const progress = sql<Progress>`(
    select greatest(max(occurred_at), trip.started_at, trip.departed_at) as last_tap_at,
      trip.continues_trip_id is not null
        or bool_or(place = 'stop' or direction = 'to_academy') is true as under_way,
      greatest(${nextClassBoardedAt},
        max(occurred_at) filter (where place = 'academy' and type in ('alighting', 'arrival'))) as returned_at
    from standing_event where trip_id = trip.id and trip.ended_at is null)`;
  const aboard = sql<TripFacts['aboard']>`(
    select coalesce(json_agg(it), '[]') from (
      select student_id, route_id, (select direction from event where id = boarding_id)
      from trip_student where trip_id = trip.id and status = 'aboard' and trip.ended_at is null) it)`;
  return selectTrips(db)
    .crossJoinLateral(progress.as('progress'))
    .select(['lastTapAt', 'underWay', 'returnedAt', aboard.as('aboard')])
    .where(isOnRecord)
    .orderBy('startedAt');
}

export const requireTrip = async (db: Db, id: string): Promise<Trip> =>
  found(await selectTrips(db).where('id', '=', id).executeTakeFirst());

/** Whether the row `trip` has carried one of these routes. */
export const carriesAnyOf = (routeIds: Given<readonly string[]>): RawBuilder<boolean> =>
  sql`array(select route_id from trip_run where trip_id = trip.id) && ${routeIds}::uuid[]`;

/** Every vehicle with a part in these routes' runs: the usual, the day's, and their trips'. */
export const vehiclesOf = (
  routeIds: Given<readonly string[]>,
  day: Given<Day>,
): RawBuilder<unknown> => sql`
  select vehicle_id from route where id = any(${routeIds})
  union
  select vehicle_id from run_exception where day = ${day} and route_id = any(${routeIds})
  union
  select vehicle_id from trip where ended_at is null and ${carriesAnyOf(routeIds)}
  union
  select (select vehicle_id from trip where id = trip_id) from trip_run
  where route_id = any(${routeIds}) and joined_at >= ${day}::timestamp at time zone 'Asia/Seoul'`;

/** The trips of these routes and of their vans: those under way, and any that ended since a moment. */
export function selectVanTrips(
  db: Db,
  routeIds: Given<readonly string[]>,
  day: Given<Day>,
  endedSince?: Given<Date>,
): SelectQueryBuilder<Tables, 'trip', TripFacts> {
  const endedLately = endedSince ? sql`ended_at >= ${endedSince}` : sql`false`;
  return selectTripFacts(db)
    .where(sql<boolean>`(ended_at is null or ${endedLately})`)
    .where(
      sql<boolean>`(vehicle_id = any(array(${vehiclesOf(routeIds, day)})) or ${carriesAnyOf(routeIds)})`,
    );
}

const iso = (instant: string): string => new Date(instant).toISOString();

/** For a trip that came as JSON, where PostgreSQL spells instants otherwise than the API does. */
export const withIsoInstants = (trip: TripFacts): TripFacts => ({
  ...trip,
  startedAt: iso(trip.startedAt),
  lastTapAt: iso(trip.lastTapAt),
  departedAt: trip.departedAt && iso(trip.departedAt),
  returnedAt: trip.returnedAt && iso(trip.returnedAt),
  endedAt: trip.endedAt && iso(trip.endedAt),
  lastPointAt: trip.lastPointAt && iso(trip.lastPointAt),
  beltsConfirmedAt: trip.beltsConfirmedAt && iso(trip.beltsConfirmedAt),
  emptyConfirmedAt: trip.emptyConfirmedAt && iso(trip.emptyConfirmedAt),
});
