import { hash } from 'node:crypto';
import type { Board } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { stopsAhead } from '@pickup/core/forecast/stops';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { forecast, type Forecast } from './forecast.ts';
import { digestOf, loadPastTrips } from './learning.ts';

interface Made {
  forecast: Forecast;
  /** A digest of what it was made from. */
  basis: string;
  routeIds: string[];
  at: number;
}

const LONGEST_USE = MINUTE;
const latestOfTrip = new LRUCache<string, Made>({ ttl: LONGEST_USE, ttlAutopurge: true });

type ForecastTrip = Pick<Trip, 'id' | 'academyId' | 'routeIds' | 'pointCount' | 'lastPointAt'>;

async function latestOr(
  makeAnew: (previous?: Forecast) => Promise<Forecast>,
  trip: ForecastTrip,
  boards: readonly Board[],
  now: Date,
): Promise<Forecast> {
  const at = millisOf(now);
  const silent = at - millisOf(trip.lastPointAt ?? 0) > LONGEST_SILENCE;
  const riders = boards.flatMap(({ students }) => students);
  const ahead = riders.map((rider) => [rider.id, ...stopsAhead(rider)].join()).sort();
  const basis = hash('sha256', JSON.stringify([trip.pointCount, trip.lastPointAt, silent, ahead]));
  const known = latestOfTrip.get(trip.id);
  if (known?.basis === basis && at - known.at < LONGEST_USE) return known.forecast;

  const made = await makeAnew(known?.forecast);
  latestOfTrip.set(trip.id, { forecast: made, basis, routeIds: trip.routeIds, at });
  return made;
}

/** One forecast for all who look at a trip, until its path grows or its riders change. */
export const sharedForecast = (
  db: Db,
  services: Services,
  trip: ForecastTrip,
  boards: readonly Board[],
): Promise<Forecast> =>
  latestOr(
    (previous) => forecast(db, services, trip, boards, previous),
    trip,
    boards,
    services.now(),
  );

/** The same outside any transaction. It opens one only to make a new forecast. */
export function recentForecast(
  services: Services,
  trip: ForecastTrip,
  boards: readonly Board[],
): Promise<Forecast> {
  const makeAnew = (previous?: Forecast): Promise<Forecast> =>
    services.database.withAcademy(trip.academyId, (db) =>
      forecast(db, services, trip, boards, previous),
    );
  return latestOr(makeAnew, trip, boards, services.now());
}

/** Forgets a trip's forecast at once if a path that it was learned from has been destroyed. */
export async function dropUnfoundedForecast(db: Db, tripId: string): Promise<void> {
  const known = latestOfTrip.get(tripId);
  if (!known) return;
  const digest = digestOf(await loadPastTrips(db, known));
  if (digest !== known.forecast.learnedFrom) latestOfTrip.delete(tripId);
}
