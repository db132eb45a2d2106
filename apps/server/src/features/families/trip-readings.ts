import type { Board } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import { getOrAdd } from '@pickup/core/get-or-add';
import type { Db } from '../../db/database.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import { boardsOfTrips, requireTrip } from '../runs/index.ts';
import { sharedForecast, type Forecast } from '../tracking/index.ts';

/** All that is needed to show a trip's van to any of its guardians. */
export interface TripReading {
  trip: Trip;
  boards: Board[];
  forecast: Forecast;
}

type KnownTrip = Pick<Trip, 'id' | 'academyId' | 'routeIds'>;

/** What the `loaded` boards already tell is not read again. */
export async function readTrip(
  db: Db,
  services: Services,
  tripId: string,
  loaded: readonly Board[],
): Promise<TripReading> {
  const trip =
    loaded.find((board) => board.trip?.id === tripId)?.trip ?? (await requireTrip(db, tripId));
  const boards = await boardsOfTrips(db, [trip], loaded, services.now());
  return { trip, boards, forecast: await sharedForecast(db, services, trip, boards) };
}

/** For a stream, which hears of each change and then reads again. */
export async function readRecentTrip(
  services: Services,
  { id, academyId, routeIds }: KnownTrip,
): Promise<TripReading> {
  const boards = await services.recentBoards.read(academyId, routeIds);
  return services.database.withAcademy(
    academyId,
    (db) => readTrip(db, services, id, boards),
    'snapshot',
  );
}

const readingsAfter = new WeakMap<Change, Map<string, Promise<TripReading>>>();

/** Reads a trip again after a change, once for all the streams that follow it. */
export function readTripAfter(
  services: Services,
  change: Change,
  trip: KnownTrip,
): Promise<TripReading> {
  const byTrip = getOrAdd(readingsAfter, change, () => new Map());
  return getOrAdd(byTrip, trip.id, () => readRecentTrip(services, trip));
}
