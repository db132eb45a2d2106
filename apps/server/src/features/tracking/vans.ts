import type { Van } from '@pickup/core/contract/today';
import type { Trip } from '@pickup/core/contract/trips';
import { withoutSpikes } from '@pickup/core/geo';
import { millisOf, seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import { recordLocationViews } from '../../audit/location-views.ts';
import { openPosition } from '../../crypto/position-cipher.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadBoardsById, selectTrips } from '../runs/index.ts';
import { estimateArrivals } from './estimate-arrivals.ts';

/** The two fixes before the latest are enough to tell whether it is a spike. */
async function positionOf(
  db: Db,
  { keyring, now }: Services,
  tripId: string,
): Promise<Van['position']> {
  const rows = await db
    .selectFrom('locationPoint')
    .selectAll()
    .where('tripId', '=', tripId)
    .orderBy('recordedAt', 'desc')
    .limit(3)
    .execute();
  const fixes = rows.map((row) => ({ recordedAt: row.recordedAt, ...openPosition(keyring, row) }));
  const latest = withoutSpikes(fixes.reverse()).at(-1);
  return latest ? { ...latest, ageMs: millisOf(now()) - millisOf(latest.recordedAt) } : null;
}

export async function locateVans(db: Db, services: Services, viewer: Staff): Promise<Van[]> {
  const now = services.now();
  const trips = await selectTrips(db).where('endedAt', 'is', null).orderBy('startedAt').execute();
  const boards = await loadBoardsById(
    db,
    trips.flatMap(({ routeIds }) => routeIds),
    seoulDay(now),
    now,
  );

  async function locate(trip: Trip): Promise<Van> {
    const { id: tripId, routeId, routeIds, routeName } = trip;
    const riders = boards.flatMap(({ route, students }) =>
      routeIds.includes(route.id) ? students : [],
    );
    const [position, arrivals] = await Promise.all([
      positionOf(db, services, tripId),
      estimateArrivals(db, services, trip, riders),
    ]);
    const estimates = Array.from(arrivals, ([studentId, estimate]) => ({ studentId, estimate }));
    return { tripId, routeId, routeName, position, estimates };
  }

  const vans = await Promise.all(trips.map(locate));
  const seen = vans.filter(({ position }) => position).map(({ tripId }) => tripId);
  await recordLocationViews(db, viewer, seen, now);
  return vans;
}
