import { hash } from 'node:crypto';
import {
  learnRoute,
  TRIPS_TO_LEARN_FROM,
  type Course,
  type LearnedRoute,
} from '@pickup/core/forecast/learn';
import { packRoute, unpackRoute } from '@pickup/core/forecast/packed-route';
import { MINUTE } from '@pickup/core/seoul-time';
import type { Landmark } from '@pickup/core/watchdog/landmark';
import { landmarksOf, TRIPS_THAT_PLACE_A_STOP } from '@pickup/core/watchdog/learn-landmarks';
import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { withCounterparts } from '../timetable/index.ts';
import { readCourse } from './course.ts';

export interface PastTrip {
  id: string;
}

/** These routes' latest recorded trips, under whichever timetable they were made, the oldest first. */
export const selectPastTrips = (routeIds: Given<readonly string[]>): RawBuilder<PastTrip> => sql`
  select id from (
    select distinct past.* from (${withCounterparts(routeIds)}) as route, lateral (
      select trip.id, ended_at from trip_run join trip on trip.id = trip_id
      where trip_run.route_id = route.id and ended_at is not null and point_count > 0 and not void
        and (select true from location_point where trip_id = trip.id limit 1)
      order by joined_at desc limit ${TRIPS_TO_LEARN_FROM}) past
    order by ended_at desc limit ${TRIPS_TO_LEARN_FROM}) latest
  order by ended_at`;

export const loadPastTrips = compiledOnce<{ routeIds: readonly string[] }, PastTrip>(
  (_, { routeIds }) => selectPastTrips(routeIds),
);

export const digestOf = (trips: readonly PastTrip[]): string =>
  hash('sha256', trips.map(({ id }) => id).join());

// What is learned comes from the trips' encrypted paths, and is never stored.
const readCourses = (
  db: Db,
  services: Pick<Services, 'keyring'>,
  trips: readonly PastTrip[],
): Promise<Course[]> => Promise.all(trips.map(({ id }) => readCourse(db, services, id)));

export async function learnLandmarks(
  db: Db,
  services: Pick<Services, 'keyring'>,
  routeIds: readonly string[],
): Promise<Map<string, Landmark>> {
  const trips = await loadPastTrips(db, { routeIds });
  return landmarksOf(await readCourses(db, services, trips.slice(-TRIPS_THAT_PLACE_A_STOP)));
}

// By the trips learned from, so that a lesson is out of reach once one of their paths is destroyed.
const lessons = new LRUCache<string, ReturnType<typeof packRoute>>({
  max: 3000,
  ttl: 5 * MINUTE,
  updateAgeOnGet: true,
  ttlAutopurge: true,
});

export async function learnFromPaths(
  db: Db,
  services: Pick<Services, 'keyring'>,
  trips: readonly PastTrip[],
): Promise<LearnedRoute> {
  const digest = digestOf(trips);
  let lesson = lessons.get(digest);
  if (!lesson) {
    lesson = packRoute(learnRoute(await readCourses(db, services, trips)));
    lessons.set(digest, lesson);
  }
  return unpackRoute(lesson);
}
