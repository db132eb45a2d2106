// All that `core` needs to judge some runs, as the parts of one statement.
import type { Route } from '@pickup/core/contract/roster-entities';
import type { TripFacts } from '@pickup/core/runs/trip-rules';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import type { SelectsOf } from '../../db/read-together.ts';
import { selectRoutes } from '../timetable/index.ts';
import { childrenIn, childSelects, type ChildRows, type DayChildren } from './load-children.ts';
import { selectVanTrips, withIsoInstants } from './trips/select-trips.ts';

export interface RunRows extends ChildRows {
  routes: Route[];
  trips: TripFacts[];
}

export interface RunFacts extends DayChildren, Pick<RunRows, 'routes' | 'trips'> {}

/** Of the children's rides, only those on these routes are read. */
export const runSelects = (
  db: Db,
  routeIds: Given<readonly string[]>,
  day: Given<Day>,
  endedSince?: Given<Date>,
): SelectsOf<RunRows> => ({
  ...childSelects(day, sql`route_id = any(${routeIds})`),
  routes: selectRoutes(db).where(sql<boolean>`id = any(${routeIds})`),
  trips: selectVanTrips(db, routeIds, day, endedSince),
});

export function runFactsIn(rows: RunRows, day: Day): RunFacts {
  const { calendar, children } = childrenIn(rows, day);
  return { calendar, children, routes: rows.routes, trips: rows.trips.map(withIsoInstants) };
}
