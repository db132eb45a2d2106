import type { Board } from '@pickup/core/contract/board';
import type { Route } from '@pickup/core/contract/roster-entities';
import { seoulMoment, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { selectTrips } from '../trips/index.ts';
import { isClosed } from './is-closed.ts';
import type { Seat } from './seats.ts';

export type BoardOf<Child> = Omit<Board, 'students'> & { students: Child[] };

export async function loadBoards<Child extends Seat>(
  db: Db,
  routes: readonly Route[],
  day: Day,
  loadChildren: (db: Db, routeIds: string[], day: Day) => Promise<Child[]>,
): Promise<BoardOf<Child>[]> {
  const routeIds = routes.map(({ id }) => id);
  const [riders, trips, closed] = await Promise.all([
    loadChildren(db, routeIds, day),
    selectTrips(db)
      .where(
        sql<boolean>`id = any(array(
        select (select id from trip where route_id = route.id order by ended_at desc nulls first limit 1)
        from unnest(${routeIds}::uuid[]) as route (id)))`,
      )
      .where((trip) =>
        trip('endedAt', 'is', null).or('endedAt', '>=', seoulMoment(day).toISOString()),
      )
      .execute(),
    isClosed(db, day),
  ]);
  const ridersOf = Map.groupBy(riders, ({ routeId }) => routeId);
  const tripOf = new Map(trips.map((trip) => [trip.routeId, trip]));
  return routes.map((route) => ({
    route,
    day,
    closed,
    trip: tripOf.get(route.id) ?? null,
    students: ridersOf.get(route.id) ?? [],
  }));
}
