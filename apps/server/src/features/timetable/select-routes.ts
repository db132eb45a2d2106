import type { Route, Visit } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';
import { timetableOn, type CalendarDay } from '@pickup/core/timetable/calendar';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinSight } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

const ownVisits = sql`visit join stop on stop.id = stop_id where route_id = route.id order by position`;

/** Every route, whoever may see it, in the order of the day. */
export function selectRoutes(db: Db): SelectQueryBuilder<Tables, 'route', Route> {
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
      'weekdayTimes',
      'vehicleId',
      'bringsClassId',
      'takesHomeClassId',
      'ridersConfirmed',
      sql<string[]>`array(
        select user_id from assignment where route_id = route.id and day is null order by user_id
      )`.as('chaperoneIds'),
      sql<Visit[]>`(select coalesce(json_agg(it), '[]') from (
        select visit.id, stop_id, stop.name as stop_name, planned_time, order_stated from ${ownVisits}
      ) it)`.as('visits'),
      sql<string[]>`array(select stop.name from ${ownVisits})`.as('stops'),
    ])
    .orderBy('departureTime')
    .orderBy('name');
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
  selectRoutes(db).where(inTimetableOf(calendar)).where(withinSight(caller, today)).execute();
