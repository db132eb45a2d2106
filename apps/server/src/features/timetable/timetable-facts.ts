import { found } from '@pickup/core/api-error';
import type { Route } from '@pickup/core/contract/roster-entities';
import { MINUTE } from '@pickup/core/seoul-time';
import type { Schedules } from '@pickup/core/timetable/expected-riders';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import { loadRides } from './load-rides.ts';
import { loadRoutes } from './select-routes.ts';

export interface TimetableFacts extends Pick<Schedules, 'rides'> {
  routes: readonly Route[];
}

/** Every table that `loadRoutes` and `loadRides` read. */
const SOURCES = ['route', 'visit', 'stop', 'assignment', 'ride'];

/** It differs after any change to the academy's rows, since `xmin` names the writer of each. */
async function stampOf(db: Db, timetableIds: readonly string[]): Promise<string> {
  const stamps = SOURCES.map(
    (table) => sql`(select (count(*), sum(xmin::text::bigint)) from ${sql.table(table)})`,
  );
  const { rows } = await sql<{ stamp: string }>`
    select concat(current_academy(), ${timetableIds}::uuid[], ${sql.join(stamps)}) as stamp`.execute(
    db,
  );
  return found(rows[0]).stamp;
}

const MOST_ROWS_KEPT = 50_000;
const byStamp = new LRUCache<string, TimetableFacts>({
  maxSize: MOST_ROWS_KEPT,
  sizeCalculation: ({ rides, routes }) =>
    routes.reduce((rows, { visits }) => rows + 1 + visits.length, 1 + rides.length),
  ttl: 10 * MINUTE,
  ttlAutopurge: true,
});

/**
 * These timetables' routes and rides. A director goes through many days of one plan, so they are
 * read again only once they have changed. Call it in a snapshot.
 */
export async function loadTimetableFacts(
  db: Db,
  timetableIds: readonly string[],
): Promise<TimetableFacts> {
  const stamp = await stampOf(db, [...new Set(timetableIds)]);
  const known = byStamp.get(stamp);
  if (known) return known;

  const theirs = sql<boolean>`timetable_id = any(${timetableIds}) and deleted_at is null`;
  const [rides, routes] = await Promise.all([loadRides(db, theirs), loadRoutes(db, theirs)]);
  byStamp.set(stamp, { rides, routes });
  return { rides, routes };
}
