import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';
import type { Happening } from './events.ts';

export async function activeTripId(db: Db, routeId: string): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from trip where route_id = ${routeId} and ended_at is null`.execute(db);
  return rows[0]?.id;
}

export async function startTrip(
  db: Db,
  caller: Staff,
  boarding: Happening,
  localId: string,
): Promise<void> {
  await sql`
    insert into trip (id, route_id, chaperone_id, chaperone_name, vehicle_id, driver_name,
      started_by, day, started_at, recorded)
    select ${boarding.tripId}, route.id, ${caller.id}, ${caller.name}, vehicle_id,
      coalesce(driver_name, ''), ${localId}, ${boarding.day}, ${boarding.occurredAt},
      ${caller.locationConsent === true}
    from route left join vehicle on vehicle.id = vehicle_id
    where route.id = ${boarding.routeId}`.execute(db);
}

/** Derives these children's standing on a trip from its events. */
export async function seatChildren(
  db: Db,
  tripId: string,
  studentIds: readonly string[],
): Promise<void> {
  await sql`
    insert into trip_student (trip_id, student_id, status, boarded_at, left_at)
    select distinct on (student_id) trip_id, student_id,
      case type when 'boarding' then 'aboard' else 'alighted' end,
      case type when 'boarding' then occurred_at else lead(occurred_at) over latest_first end,
      case type when 'boarding' then null else occurred_at end
    from standing_event
    where trip_id = ${tripId} and student_id = any(${studentIds})
    window latest_first as (partition by student_id order by seq desc)
    order by student_id, seq desc
    on conflict (trip_id, student_id) do update
    set status = excluded.status, boarded_at = excluded.boarded_at, left_at = excluded.left_at`.execute(
    db,
  );
}

/** The last alighting may arrive late, so points recorded after it are dropped here too. */
export async function endTripIfEmpty(db: Db, tripId: string, at: Date): Promise<void> {
  // A statement of its own, so that the next sees the points of any upload that it had to wait for.
  const lock = sql`select from trip where id = ${tripId} for no key update`;
  const end = sql`
    with ending as (
      select greatest(${at}, started_at, (select max(left_at) from trip_student where trip_id = trip.id))
        as ended_at
      from trip
      where id = ${tripId} and ended_at is null
        and not exists (select from trip_student where trip_id = trip.id and status = 'aboard')
    ), dropped as (
      delete from location_point using ending where trip_id = ${tripId} and recorded_at > ended_at
    )
    update trip
    set ended_at = ending.ended_at, (point_count, last_point_at) = (
      select count(*), max(recorded_at) from location_point
      where trip_id = trip.id and recorded_at <= ending.ended_at)
    from ending where id = ${tripId}`;
  await Promise.all([lock.execute(db), end.execute(db)]);
}

/** The van was not empty after all, so that confirmation goes too. */
export async function reopenTrip(db: Db, tripId: string): Promise<void> {
  await db
    .updateTable('trip')
    .set({ endedAt: null, emptyConfirmedAt: null, emptyConfirmedByName: null })
    .where('id', '=', tripId)
    .execute();
}
