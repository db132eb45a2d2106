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

/** What a forecast takes from a board. */
const planOf = ({ departureTime, delayMinutes, visits, students }: Board): string[] => [
  [departureTime, delayMinutes].join(),
  ...visits.map(({ id, plannedTime, orderStated }) => [id, plannedTime, orderStated].join()),
  ...students.map((rider) => [rider.id, ...stopsAhead(rider)].join()),
];

/** One forecast for all who look at a trip, until its path grows or its riders or times change. */
export async function sharedForecast(
  db: Db,
  services: Services,
  trip: Pick<Trip, 'id' | 'routeIds' | 'pointCount' | 'lastPointAt'>,
  boards: readonly Board[],
): Promise<Forecast> {
  const at = millisOf(services.now());
  const silent = at - millisOf(trip.lastPointAt ?? 0) > LONGEST_SILENCE;
  const plan = boards.flatMap(planOf).sort();
  const basis = hash('sha256', JSON.stringify([trip.pointCount, trip.lastPointAt, silent, plan]));
  const known = latestOfTrip.get(trip.id);
  if (known?.basis === basis && at - known.at < LONGEST_USE) return known.forecast;

  const made = await forecast(db, services, trip, boards, known?.forecast);
  latestOfTrip.set(trip.id, { forecast: made, basis, routeIds: trip.routeIds, at });
  return made;
}

/** The last that anybody had made, whatever has changed since. */
export const lastForecastOf = (tripId: string): Forecast | undefined =>
  latestOfTrip.get(tripId)?.forecast;

/** Forgets a trip's forecast at once if a path that it was learned from has been destroyed. */
export async function dropUnfoundedForecast(db: Db, tripId: string): Promise<void> {
  const known = latestOfTrip.get(tripId);
  if (!known) return;
  const digest = digestOf(await loadPastTrips(db, known));
  if (digest !== known.forecast.learnedFrom) latestOfTrip.delete(tripId);
}
