import type { Trip } from '@pickup/core/contract/trips';
import { IDLE_LIMIT, isOver } from '@pickup/core/runs/trip-rules';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';
import { inOrder } from '../../../db/in-order.ts';
import type { Act } from '../act.ts';
import { loadBoards } from '../load-boards.ts';
import { removeBoarding } from './aboard.ts';
import { carriesAnyOf, selectTripFacts, selectTrips } from './select-trips.ts';

export interface NewTrip {
  id: string;
  routeId: string;
  vehicleId: string | null;
  /** The phone that knows this id records the trip. */
  localId: string;
  day: Day;
  startedAt: Date;
}

/** Copies the names that the safety record must keep as they were. */
export async function insertTrip({ db, caller }: Act, trip: NewTrip): Promise<void> {
  await sql`
    insert into trip (id, route_id, started_by, day, started_at, chaperone_id,
      chaperone_name, recorded, vehicle_id, vehicle_name, plate, driver_name)
    select ${trip.id}, ${trip.routeId}, ${trip.localId}, ${trip.day}, ${trip.startedAt},
      ${caller.id}, ${caller.name}, ${caller.locationConsent === true},
      id, coalesce(name, ''), coalesce(plate, ''),
      coalesce((
        select app_user.name from crew_member join app_user on app_user.id = user_id
        where vehicle_id = vehicle.id and duty = 'driver'), driver_name, '')
    from (select ${trip.vehicleId}::uuid as id) wanted left join vehicle using (id)`.execute(db);
}

export async function joinTrip(
  db: Db,
  tripId: string,
  routeIds: readonly string[],
  at: Date,
): Promise<void> {
  await sql`
    insert into trip_run (trip_id, joined_at, route_id, route_name)
    select ${tripId}, ${at}, id, name from route where id = any(${routeIds})
    on conflict do nothing`.execute(db);
}

/** Whether the row `trip` neither carried a child nor looked for one at a stop. */
const madeNoRun = sql<boolean>`(not exists (select from trip_student where trip_id = trip.id)
  and not exists (select from standing_event where trip_id = trip.id and place = 'stop'))`;

/** The last alighting may arrive late, so points recorded after it are dropped here too. */
export async function endTrip(
  db: Db,
  tripId: string,
  at: Date | string,
  { lapsed = false } = {},
): Promise<void> {
  // A statement of its own, so that the next sees the points of any upload that it had to wait for.
  const lock = sql`select from trip where id = ${tripId} for no key update`;
  const end = sql`
    with ending as (
      select greatest(${at}, started_at,
        (select max(left_at) from trip_student where trip_id = trip.id)) as ended_at
      from trip
      where id = ${tripId} and ended_at is null
        and not exists (select from trip_student where trip_id = trip.id and left_at is null)
    ),
    dropped as (
      delete from location_point using ending where trip_id = ${tripId} and recorded_at > ended_at
    )
    update trip set ended_at = ending.ended_at,
      lapsed = ${lapsed}, void = ${madeNoRun},
      (point_count, last_point_at) = (
        select count(*), max(recorded_at) from location_point
        where trip_id = trip.id and recorded_at <= ending.ended_at)
    from ending where id = ${tripId}`;
  await inOrder(
    () => lock.execute(db),
    () => end.execute(db),
  );
}

/** Call it after a tap or correction that may have left a van empty, or with nobody more to collect. */
export async function endTripIfOver(
  db: Db,
  { id, routeIds, day }: Pick<Trip, 'id' | 'routeIds' | 'day'>,
  at: Date,
): Promise<void> {
  const [trip, runs] = await Promise.all([
    selectTripFacts(db).where('id', '=', id).executeTakeFirst(),
    loadBoards(db, routeIds, day, at),
  ]);
  if (trip && isOver(trip, runs, at)) await endTrip(db, id, at);
}

/** The same after a change to who is expected on a run. */
export async function endTripOfRunIfOver({ db, now }: Act, routeId: string): Promise<void> {
  const trip = await selectTrips(db)
    .where('endedAt', 'is', null)
    .where(carriesAnyOf([routeId]))
    .executeTakeFirst();
  if (trip) await endTripIfOver(db, trip, now);
}

/** The crew had not been idle, only out of reach. So their trip goes on, unless another followed it. */
export async function resumeLapsedTrip({ db, now }: Act, routeId: string): Promise<void> {
  await sql`
    update trip set ended_at = null, lapsed = false, void = false,
      empty_confirmed_at = null, empty_confirmed_by_name = null
    where lapsed and ended_at > ${new Date(now.getTime() - IDLE_LIMIT)} and id = (
      select trip_id from trip_run where route_id = ${routeId} order by joined_at desc limit 1)`.execute(
    db,
  );
}

/** For a boarding that is withdrawn. An ended trip that carried nobody else leaves the record. */
export async function forgetBoarding(db: Db, boardingId: string): Promise<void> {
  const tripIds = await removeBoarding(db, boardingId);
  await sql`
    update trip set void = true
    where id = any(${tripIds}) and ended_at is not null and ${madeNoRun}`.execute(db);
}

/** The van was not empty after all, so that confirmation goes too. */
export async function reopenTrip(db: Db, tripId: string): Promise<void> {
  await db
    .updateTable('trip')
    .set({ endedAt: null, emptyConfirmedAt: null, emptyConfirmedByName: null })
    .where('id', '=', tripId)
    .execute();
}
