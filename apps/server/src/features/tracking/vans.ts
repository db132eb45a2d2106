import type { Van } from '@pickup/core/contract/today';
import type { Trip } from '@pickup/core/contract/trips';
import { latestPosition } from '@pickup/core/latest-position';
import { agedPoint } from '@pickup/core/points';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Staff } from '../../access/caller.ts';
import { recordLocationViews } from '../../audit/location-views.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadBoardsById, selectTrips } from '../runs/index.ts';
import { sharedForecast } from './shared-forecast.ts';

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
    const { lastFix, nextStops } = await sharedForecast(db, services, trip, riders);
    const fix = latestPosition(lastFix, services.positions.latestOf(tripId));
    const position = fix ? agedPoint(fix, services.now()) : null;
    const estimates = Array.from(nextStops, ([studentId, { estimate }]) => ({
      studentId,
      estimate,
    }));
    return { tripId, routeId, routeName, position, estimates };
  }

  const vans = await Promise.all(trips.map(locate));
  const seen = vans.filter(({ position }) => position).map(({ tripId }) => tripId);
  await recordLocationViews(db, viewer, seen, now);
  return vans;
}
