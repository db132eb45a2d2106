import type { Board } from '@pickup/core/contract/board';
import type { Van } from '@pickup/core/contract/today';
import type { Trip } from '@pickup/core/contract/trips';
import { latestPosition } from '@pickup/core/latest-position';
import { agedPoint } from '@pickup/core/points';
import type { Staff } from '../../access/caller.ts';
import { recordLocationViews } from '../../audit/location-views.ts';
import type { Db } from '../../db/database.ts';
import type { StaffContext } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { boardsOfTrips, selectTrips } from '../runs/index.ts';
import { sharedForecast } from './shared-forecast.ts';

/** The vans of these trips. Boards that are already `loaded` are not read again. */
export async function locateVans(
  db: Db,
  services: Services,
  viewer: Staff,
  trips: readonly Trip[],
  loaded: readonly Board[] = [],
): Promise<Van[]> {
  const now = services.now();
  const boards = await boardsOfTrips(db, trips, loaded, now);

  async function locate(trip: Trip): Promise<Van> {
    const { id: tripId, routeId, routeIds, routeName } = trip;
    const own = boards.filter(({ route }) => routeIds.includes(route.id));
    const { lastFix, nextStops } = await sharedForecast(db, services, trip, own);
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

export async function locateAllVans(
  services: Services,
  { caller, inAcademy }: StaffContext,
): Promise<Van[]> {
  const trips = await inAcademy((db) =>
    selectTrips(db).where('endedAt', 'is', null).orderBy('startedAt').execute(),
  );
  const routeIds = trips.flatMap((trip) => trip.routeIds);
  const boards = await services.recentBoards.read(caller.academyId, routeIds);
  return inAcademy((db) => locateVans(db, services, caller, trips, boards));
}
