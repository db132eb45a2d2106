import { ApiError } from '@pickup/core/api-error';
import type { Route, Visit } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn, type CalendarDay } from '@pickup/core/timetable/calendar';
import { counterpartFinder, type CounterpartFinder } from '@pickup/core/timetable/carry/followers';
import { byDeparture } from '@pickup/core/timetable/times';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinSight } from '../../access/route-reach.ts';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { byName } from './by-name.ts';

const ownVisits = sql`visit where route_id = route.id order by position`;
// As a join it would go through every stop for each route, until a new academy has statistics.
const stopName = sql`(select name from stop where stop.id = stop_id)`;

function selectWithoutStops(db: Db): SelectQueryBuilder<Tables, 'route', Omit<Route, 'stops'>> {
  return db
    .selectFrom('route')
    .select([
      'id',
      'academyId',
      'timetableId',
      'name',
      'active',
      'direction',
      'departureTime',
      'departureStated',
      'weekdayTimes',
      'vehicleId',
      'bringsClassId',
      'takesHomeClassId',
      'ridersConfirmed',
      sql<string[]>`array(
        select user_id from assignment where route_id = route.id and day is null order by user_id
      )`.as('chaperoneIds'),
      sql<Visit[]>`(select coalesce(json_agg(it), '[]') from (
        select visit.id, stop_id, ${stopName} as stop_name, planned_time, order_stated from ${ownVisits}
      ) it)`.as('visits'),
    ])
    .orderBy('departureTime')
    .orderBy('name');
}

/** Every route, whoever may see it, in the order of the day. */
export const selectRoutes = (db: Db): SelectQueryBuilder<Tables, 'route', Route> =>
  selectWithoutStops(db).select(
    sql<string[]>`array(select ${stopName} from ${ownVisits})`.as('stops'),
  );

/** As `selectRoutes`, for a whole timetable: it spares PostgreSQL reading each visit twice. */
export async function loadRoutes(db: Db, which: Expression<boolean>): Promise<Route[]> {
  const routes = await selectWithoutStops(db).where(which).execute();
  return routes
    .map((route) => ({ ...route, stops: route.visits.map(({ stopName }) => stopName) }))
    .sort((a, b) => byDeparture(a, b) || byName(a, b));
}

/** Whether the row `route` belongs to the timetable that is in force on a day. */
export const inTimetableOf = ({ timetables, day }: CalendarDay): RawBuilder<boolean> =>
  sql`route.timetable_id = ${timetableOn(timetables, day)?.id ?? null}`;

/** The caller's routes in a day's timetable. */
export const routesOn = (
  db: Db,
  caller: Staff,
  today: Day,
  calendar: CalendarDay,
): Promise<Route[]> =>
  loadRoutes(db, sql`${inTimetableOf(calendar)} and ${withinSight(caller, today)}`);

/** Selects the ids of these routes and of their counterparts in every timetable, deleted or not. */
export const withCounterparts = (
  routeIds: Given<readonly string[]>,
): RawBuilder<{ id: string }> => sql`
  select id from route
  where lineage_id = any(array(select lineage_id from route where id = any(${routeIds})))`;

/** Gives the way to find the counterparts of the routes that these name. */
export async function loadCounterparts(
  db: Db,
  naming: readonly { routeId: string; insteadOfRouteId?: string | null }[],
): Promise<CounterpartFinder<{ id: string }>> {
  const routeIds = naming.flatMap((it) => [it.routeId, it.insteadOfRouteId ?? it.routeId]);
  const routes = await db
    .selectFrom('route')
    .select(['id', 'timetableId', 'lineageId'])
    .where(sql<boolean>`id in (${withCounterparts(routeIds)})`)
    .where('deletedAt', 'is', null)
    .execute();
  return counterpartFinder(routes);
}

export async function requireCounterpart(
  db: Db,
  routeId: string,
  timetableId: string,
): Promise<string> {
  const counterpartOf = await loadCounterparts(db, [{ routeId }]);
  const counterpart = counterpartOf(routeId, timetableId);
  if (!counterpart) throw new ApiError('differs_on_that_day');
  return counterpart.id;
}
