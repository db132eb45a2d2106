import { hash } from 'node:crypto';
import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import type { Rider } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { stopsAhead } from '@pickup/core/forecast/stops';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { forecast } from './forecast.ts';

// Today asks about every van whenever any one of them moves.
const recent = new LRUCache<string, Map<string, ArrivalEstimate>>({ max: 3000, ttl: MINUTE });

/** When the van should reach each child's next stop, by student. A time just past means "any moment". */
export async function estimateArrivals(
  db: Db,
  services: Services,
  trip: Trip,
  riders: readonly Rider[],
): Promise<Map<string, ArrivalEstimate>> {
  const silent = millisOf(services.now()) - millisOf(trip.lastPointAt ?? 0) > LONGEST_SILENCE;
  const ahead = riders.map((rider) => [rider.id, stopsAhead(rider)]);
  const key = hash('sha256', JSON.stringify([trip.id, trip.pointCount, silent, ahead]));
  const known = recent.get(key);
  if (known) return known;

  const { nextStops } = await forecast(db, services, trip, riders);
  const estimates = new Map(Array.from(nextStops, ([id, { estimate }]) => [id, estimate]));
  recent.set(key, estimates);
  return estimates;
}
