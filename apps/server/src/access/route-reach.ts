import { found } from '@pickup/core/api-error';
import type { Duty } from '@pickup/core/contract/board';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Given } from '../db/compiled-once.ts';
import type { Db } from '../db/database.ts';
import type { Staff } from './caller.ts';

type Person = { [Field in 'id' | 'role']: Given<Staff[Field]> };

/** A substitute's day lasts until the trip they started has ended. */
const isAssigned = ({ id }: Person, today: Given<Day>): RawBuilder<boolean> => sql`exists (
  select from assignment
  where route_id = route.id and user_id = ${id}
    and (day is null or day = ${today} or exists (
      select from trip join trip_run on trip_id = trip.id
      where trip.academy_id = route.academy_id and ended_at is null and trip_run.route_id = route.id
        and chaperone_id = assignment.user_id and trip.day = assignment.day)))`;

/**
 * In the usual crew of the route's vehicle, or of any other that makes today's run. So a crew keeps
 * a run that it has set out on, whatever happens to the route or the vehicle meanwhile.
 */
const isInCrew = (
  { id }: Person,
  today: Given<Day>,
  duty: Duty,
): RawBuilder<boolean> => sql`exists (
  select from crew_member
  where user_id = ${id} and duty = ${duty} and (
    vehicle_id in (route.vehicle_id, (
      select vehicle_id from run_exception
      where academy_id = route.academy_id and day = ${today} and route_id = route.id))
    or exists (
      select from trip
      where academy_id = route.academy_id and vehicle_id = crew_member.vehicle_id
        and (ended_at is null or day = ${today})
        and (select true from trip_run where trip_id = trip.id and route_id = route.id))))`;

/** A crew keeps a route for a day after its timetable, for late taps, and until its trip has ended. */
const isCurrent = (today: Given<Day>): RawBuilder<boolean> => sql`(
  route.last_day is null or route.last_day + 1 >= ${today} or exists (
    select from trip join trip_run on trip_id = trip.id
    where trip.academy_id = route.academy_id and ended_at is null and trip_run.route_id = route.id))`;

/** Whether the caller may work the row `route`: an administrator, or one of its chaperones. */
export const withinReach = (caller: Person, today: Given<Day>): RawBuilder<boolean> =>
  sql`(route.deleted_at is null and (
    ${caller.role} = 'admin'
    or ${isCurrent(today)} and (${isAssigned(caller, today)} or ${isInCrew(caller, today, 'chaperone')})))`;

/** Whether the caller may read the row `route`: its driver may too. */
export const withinSight = (caller: Person, today: Given<Day>): RawBuilder<boolean> =>
  sql`(${withinReach(caller, today)}
    or route.deleted_at is null and ${isCurrent(today)} and ${isInCrew(caller, today, 'driver')})`;

/** Whether the caller may work one of the runs that the row `trip` carries. */
export const tripWithinReach = (
  caller: Person,
  today: Given<Day>,
): RawBuilder<boolean> => sql`exists (
  select from trip_run join route on route.id = trip_run.route_id
  where trip_run.trip_id = trip.id and ${withinReach(caller, today)})`;

/** Those of the routes that the caller may work. */
export function routesInReach(
  db: Db,
  caller: Staff,
  today: Day,
  ids: readonly string[],
): Promise<{ id: string }[]> {
  return db
    .selectFrom('route')
    .select('id')
    .where(sql<boolean>`id = any(${ids})`)
    .where(withinReach(caller, today))
    .execute();
}

export async function requireRoute(db: Db, caller: Staff, today: Day, id: string): Promise<void> {
  found((await routesInReach(db, caller, today, [id]))[0]);
}
