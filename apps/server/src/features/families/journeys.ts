import { hash } from 'node:crypto';
import {
  learnRoute,
  TRIPS_TO_LEARN_FROM,
  type Journey,
  type LearnedRoute,
} from '@pickup/core/arrival/learn';
import { stopOfTap } from '@pickup/core/arrival/stops';
import type { Route } from '@pickup/core/contract/roster-entities';
import { MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { readPath } from '../trips/index.ts';

export type RouteWay = Pick<Route, 'id' | 'direction'>;

export async function readJourney(
  db: Db,
  services: Services,
  { direction }: RouteWay,
  tripId: string,
): Promise<Journey> {
  const [fixes, events] = await Promise.all([
    readPath(db, services, tripId),
    db
      .selectFrom('standingEvent')
      .select(['type', 'studentId as id', 'stopName', 'occurredAt'])
      .where('tripId', '=', tripId)
      .where('type', '<>', 'accounted_for')
      .orderBy('occurredAt')
      .execute(),
  ]);
  const taps = events.map(({ type, occurredAt, ...child }) => ({
    stop: stopOfTap(type, child, direction),
    at: occurredAt,
  }));
  return { fixes, taps };
}

// By the trips learned from, so that a lesson is out of reach once one of their paths is destroyed.
const lessons = new LRUCache<string, LearnedRoute>({
  max: 3000,
  ttl: 5 * MINUTE,
  updateAgeOnGet: true,
  ttlAutopurge: true,
});

/** What a route's latest recorded trips teach. It comes from their encrypted paths, and is never stored. */
export async function learnFromPaths(
  db: Db,
  services: Services,
  route: RouteWay,
): Promise<LearnedRoute> {
  const latestFirst = await db
    .selectFrom('trip')
    .select('id')
    .where('routeId', '=', route.id)
    .where('endedAt', 'is not', null)
    .where('pointCount', '>', 0)
    .where(sql<boolean>`(select true from location_point where trip_id = trip.id limit 1)`)
    .orderBy('endedAt', 'desc')
    .limit(TRIPS_TO_LEARN_FROM)
    .execute();
  const tripIds = latestFirst.map(({ id }) => id).reverse();
  const key = hash('sha256', [route.direction, ...tripIds].join());
  const known = lessons.get(key);
  if (known) return known;

  const journeys = await Promise.all(tripIds.map((id) => readJourney(db, services, route, id)));
  const lesson = learnRoute(journeys);
  lessons.set(key, lesson);
  return lesson;
}
