import type { Board } from '@pickup/core/contract/board';
import type { Route } from '@pickup/core/contract/roster-entities';
import { boardOf, routesListing } from '@pickup/core/runs/board';
import { EMPTY_CHECK_WINDOW } from '@pickup/core/runs/trip-rules';
import { millisOf, seoulMoment, type Day } from '@pickup/core/seoul-time';
import type { CalendarDay } from '@pickup/core/timetable/calendar';
import { planRun } from '@pickup/core/timetable/plan';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinSight } from '../../access/route-reach.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { inTimetableOf, selectRoutes } from '../timetable/index.ts';
import { listedOn, loadListedChildren } from './load-children.ts';
import { loadVanTrips } from './trips/select-trips.ts';

/** The caller's routes in the day's timetable, and any other that is still on a trip. */
export function routesOfDay(db: Db, caller: Staff, calendar: CalendarDay): Promise<Route[]> {
  const onTrip = sql`id = any(array(
    select route_id from trip_run where trip_id = any(array(select id from trip where ended_at is null))))`;
  return selectRoutes(db)
    .where(sql<boolean>`(${inTimetableOf(calendar)} or ${onTrip})`)
    .where(withinSight(caller, calendar.day))
    .execute();
}

export async function studentIdsInSight(
  db: Db,
  routeIds: readonly string[],
  day: Day,
): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`select ${listedOn(routeIds, day)} as ids`.execute(
    db,
  );
  return rows.flatMap(({ ids }) => ids);
}

async function boardMaker(
  db: Db,
  routeIds: readonly string[],
  day: Day,
  now: Date,
): Promise<(route: Route) => Board> {
  const endedSince = Math.min(millisOf(seoulMoment(day)), millisOf(now) - EMPTY_CHECK_WINDOW);
  const [{ calendar, children }, trips] = await Promise.all([
    loadListedChildren(db, routeIds, day),
    loadVanTrips(db, routeIds, day, new Date(endedSince)),
  ]);
  const listings = children.flatMap((child) =>
    Array.from(routesListing(child), (routeId) => ({ routeId, child })),
  );
  const listingsOf = Map.groupBy(listings, ({ routeId }) => routeId);
  return (route) => {
    const listed = listingsOf.get(route.id)?.map(({ child }) => child) ?? [];
    return boardOf(planRun(route, calendar), listed, trips, now);
  };
}

/** These routes' runs on a day, as they stand. */
export async function loadBoards(
  db: Db,
  routes: readonly Route[],
  day: Day,
  now: Date,
): Promise<Board[]> {
  const routeIds = routes.map(({ id }) => id);
  return routes.map(await boardMaker(db, routeIds, day, now));
}

const readRoutes = compiledOnce<{ routeIds: readonly string[] }, Route>((db, { routeIds }) =>
  selectRoutes(db).where(sql<boolean>`id = any(${routeIds})`),
);

/** The same in one round trip, for routes whose ids are known. It checks nobody's right to them. */
export async function loadBoardsById(
  db: Db,
  routeIds: readonly string[],
  day: Day,
  now: Date,
): Promise<Board[]> {
  const [routes, makeBoard] = await Promise.all([
    readRoutes(db, { routeIds }),
    boardMaker(db, routeIds, day, now),
  ]);
  return routes.map(makeBoard);
}
