import { found } from '@pickup/core/api-error';
import type { Board } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { getOrAdd } from '@pickup/core/get-or-add';
import { boardOf, routesListing } from '@pickup/core/runs/board';
import type { ChildFacts } from '@pickup/core/runs/rider';
import { EMPTY_CHECK_WINDOW } from '@pickup/core/runs/trip-rules';
import { millisOf, seoulDay, seoulMoment, type Day } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { compiledOnce } from '../../db/compiled-once.ts';
import type { Database, Db } from '../../db/database.ts';
import { selectTogether } from '../../db/read-together.ts';
import type { LoadBoards } from '../../live/recent-boards.ts';
import { listedOn } from './listed.ts';
import { withChildren } from './load-children.ts';
import { runFactsIn, runSelects, type RunRows } from './run-facts.ts';

const readRuns = compiledOnce<{ routeIds: readonly string[]; day: Day; endedSince: Date }, RunRows>(
  (db, { routeIds, day, endedSince }) =>
    selectTogether(
      runSelects(db, routeIds, day, endedSince),
      withChildren(listedOn(routeIds, day), day),
    ),
);

/** These routes' runs on a day as they stand, in the order of the day. It checks nobody's right. */
export async function loadBoards(
  db: Db,
  routeIds: readonly string[],
  day: Day,
  now: Date,
): Promise<Board[]> {
  if (routeIds.length === 0) return [];
  const endedSince = Math.min(millisOf(seoulMoment(day)), millisOf(now) - EMPTY_CHECK_WINDOW);
  const [rows] = await readRuns(db, { routeIds, day, endedSince: new Date(endedSince) });
  const { calendar, children, routes, trips } = runFactsIn(found(rows), day);

  const childrenOn = new Map<string, ChildFacts[]>();
  for (const child of children) {
    for (const routeId of routesListing(child)) getOrAdd(childrenOn, routeId, () => []).push(child);
  }
  return routes.map((route) =>
    boardOf(planRun(route, calendar), childrenOn.get(route.id) ?? [], trips, now),
  );
}

/** Today's boards of the routes that these trips carry. Those already `loaded` are not read again. */
export async function boardsOfTrips(
  db: Db,
  trips: readonly Pick<Trip, 'routeIds'>[],
  loaded: readonly Board[],
  now: Date,
): Promise<Board[]> {
  const routeIds = trips.flatMap((trip) => trip.routeIds);
  const atHand = loaded.filter(({ route }) => routeIds.includes(route.id));
  const missingIds = routeIds.filter((id) => !atHand.some(({ route }) => route.id === id));
  return [...atHand, ...(await loadBoards(db, missingIds, seoulDay(now), now))];
}

/** Loads today's boards in a transaction of its own. */
export const boardLoader =
  ({ withAcademy }: Database): LoadBoards =>
  (academyId, routeIds, now) =>
    withAcademy(academyId, (db) => loadBoards(db, routeIds, seoulDay(now), now), 'snapshot');
