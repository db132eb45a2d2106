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

// By the id of the trip under way. Nothing learned is kept anywhere else, or for longer.
const learned = new LRUCache<string, LearnedRoute>({
  max: 3000,
  ttl: 30 * MINUTE,
  ttlAutopurge: true,
});

/** What a route's latest recorded trips teach, read from their encrypted paths. */
export async function learnForTrip(
  db: Db,
  services: Services,
  route: RouteWay,
  tripId: string,
): Promise<LearnedRoute> {
  const known = learned.get(tripId);
  if (known) return known;
  const latestFirst = await db
    .selectFrom('trip')
    .select('id')
    .where('routeId', '=', route.id)
    .where('endedAt', 'is not', null)
    .where(sql<boolean>`(select true from location_point where trip_id = trip.id limit 1)`)
    .orderBy('endedAt', 'desc')
    .limit(TRIPS_TO_LEARN_FROM)
    .execute();
  const fresh = learnRoute(
    await Promise.all(latestFirst.reverse().map(({ id }) => readJourney(db, services, route, id))),
  );
  learned.set(tripId, fresh);
  return fresh;
}
