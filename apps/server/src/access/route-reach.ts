import { found } from '@pickup/core/api-error';
import type { Route } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database.ts';
import type { Tables } from '../db/tables/index.ts';
import type { Staff } from './caller.ts';

/**
 * Whether the row `route` is the caller's: any route for an administrator, otherwise one assigned
 * to them. A substitute's day lasts until the trip they started has ended.
 */
export function withinReach(
  caller: { [Field in 'id' | 'role']: Staff[Field] | Expression<Staff[Field]> },
  today: Day,
): RawBuilder<boolean> {
  return sql`(route.deleted_at is null and (${caller.role} = 'admin' or exists (
    select from assignment
    where route_id = route.id and user_id = ${caller.id}
      and (day is null or day = ${today} or exists (
        select from trip
        where route_id = route.id and ended_at is null
          and chaperone_id = assignment.user_id and trip.day = assignment.day)))))`;
}

/** The caller's routes, in the order of the day. */
export function selectRoutes(
  db: Db,
  caller: Staff,
  today: Day,
): SelectQueryBuilder<Tables, 'route', Route> {
  return db
    .selectFrom('route')
    .select([
      'id',
      'academyId',
      'name',
      'active',
      'direction',
      'departureTime',
      'vehicleId',
      'stops',
    ])
    .select(
      sql<string[]>`array(
        select user_id from assignment where route_id = route.id and day is null order by user_id
      )`.as('chaperoneIds'),
    )
    .where(withinReach(caller, today))
    .orderBy('departureTime')
    .orderBy('name');
}

export async function requireRoute(db: Db, caller: Staff, today: Day, id: string): Promise<Route> {
  return found(await selectRoutes(db, caller, today).where('id', '=', id).executeTakeFirst());
}
