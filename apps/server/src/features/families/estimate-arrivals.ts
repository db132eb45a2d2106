import { hash } from 'node:crypto';
import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { BoardOf, Seat } from '../board/index.ts';
import { forecast } from './forecast.ts';

// Today asks about every van whenever any one of them moves.
const recent = new LRUCache<string, Map<string, ArrivalEstimate>>({ max: 3000, ttl: MINUTE });

/** When the van should reach each child's next stop, by student. A time just past means "any moment". */
export async function estimateArrivals(
  db: Db,
  services: Services,
  { route, trip, students }: BoardOf<Omit<Seat, 'routeId'>>,
): Promise<Map<string, ArrivalEstimate>> {
  if (trip?.state !== 'active') return new Map();
  const silent = millisOf(services.now()) - millisOf(trip.lastPointAt ?? 0) > LONGEST_SILENCE;
  const children = students.map((it) => [it.id, it.status, it.expectedToday, it.stopName]);
  const key = hash('sha256', [trip.id, trip.pointCount, route.direction, silent, children].join());
  const known = recent.get(key);
  if (known) return known;

  const { nextStops } = await forecast(db, services, { route, tripId: trip.id, students });
  const estimates = new Map(Array.from(nextStops, ([id, { estimate }]) => [id, estimate]));
  recent.set(key, estimates);
  return estimates;
}
