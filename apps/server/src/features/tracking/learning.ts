import { hash } from 'node:crypto';
import {
  learnRoute,
  TRIPS_TO_LEARN_FROM,
  type LearnedRoute,
  type Course,
} from '@pickup/core/forecast/learn';
import { packRoute, unpackRoute } from '@pickup/core/forecast/packed-route';
import { stopOfTap } from '@pickup/core/forecast/stops';
import { MINUTE } from '@pickup/core/seoul-time';
import { landmarksOf, type Landmark } from '@pickup/core/watchdog/landmarks';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { withCounterparts } from '../timetable/index.ts';
import { readPath } from './path.ts';

export async function readCourse(
  db: Db,
  services: Pick<Services, 'keyring'>,
  tripId: string,
): Promise<Course> {
  const [fixes, events] = await Promise.all([
    readPath(db, services, tripId),
    db
      .selectFrom('standingEvent')
      .select([
        'type',
        'place',
        'occurredAt',
        'studentId as id',
        'direction',
        'visitId',
        'stopName',
      ])
      .where('tripId', '=', tripId)
      .where('type', 'in', ['boarding', 'alighting', 'arrival'])
      .orderBy('occurredAt')
      .execute(),
  ]);
  const taps = events.flatMap(({ type, place, occurredAt, ...child }) => {
    const stop = stopOfTap(type, place, child);
    return stop ? { stop, at: occurredAt } : [];
  });
  return { fixes, taps };
}

/** These routes' latest recorded trips, under whichever timetable they were made. */
export async function tripsToLearnFrom(
  db: Db,
  routeIds: readonly string[],
): Promise<{ tripIds: string[]; digest: string }> {
  const { rows: latestFirst } = await sql<{ id: string }>`
    select distinct past.* from (${withCounterparts(routeIds)}) as route, lateral (
      select trip.id, ended_at from trip_run join trip on trip.id = trip_id
      where trip_run.route_id = route.id and ended_at is not null and point_count > 0 and not void
        and (select true from location_point where trip_id = trip.id limit 1)
      order by joined_at desc limit ${TRIPS_TO_LEARN_FROM}) past
    order by ended_at desc limit ${TRIPS_TO_LEARN_FROM}`.execute(db);
  const tripIds = latestFirst.map(({ id }) => id).reverse();
  return { tripIds, digest: hash('sha256', tripIds.join()) };
}

/** Learns one thing from those trips. It comes from their encrypted paths, and is never stored. */
function learner<Lesson extends object>(learn: (courses: Course[]) => Lesson) {
  // By the trips learned from, so that a lesson is out of reach once one of their paths is destroyed.
  const lessons = new LRUCache<string, Lesson>({
    max: 3000,
    ttl: 5 * MINUTE,
    updateAgeOnGet: true,
    ttlAutopurge: true,
  });
  return async (db: Db, services: Pick<Services, 'keyring'>, routeIds: readonly string[]) => {
    const { tripIds, digest } = await tripsToLearnFrom(db, routeIds);
    let lesson = lessons.get(digest);
    if (!lesson) {
      lesson = learn(await Promise.all(tripIds.map((id) => readCourse(db, services, id))));
      lessons.set(digest, lesson);
    }
    return { lesson, learnedFrom: digest };
  };
}

export const learnLandmarks = learner<ReadonlyMap<string, Landmark>>(landmarksOf);

const learnPackedRoute = learner((courses) => packRoute(learnRoute(courses)));

export async function learnFromPaths(
  db: Db,
  services: Pick<Services, 'keyring'>,
  routeIds: readonly string[],
): Promise<LearnedRoute & { learnedFrom: string }> {
  const { lesson, learnedFrom } = await learnPackedRoute(db, services, routeIds);
  return { ...unpackRoute(lesson), learnedFrom };
}
