import { found } from '@pickup/core/api-error';
import type { Board } from '@pickup/core/contract/board';
import { RECHECK_INTERVAL } from '@pickup/core/contract/live';
import type { Trip } from '@pickup/core/contract/trips';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Db } from '../../db/database.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import { loadBoardsById, selectTrips } from '../runs/index.ts';
import { sharedForecast, type Forecast } from '../tracking/index.ts';

/** All that is needed to show a trip's van to any of its guardians. */
export interface TripReading {
  trip: Trip;
  runs: { boards: Board[]; readAt: number };
  forecast: Forecast;
}

export async function readTrip(
  db: Db,
  services: Services,
  tripId: string,
  known?: TripReading['runs'],
): Promise<TripReading> {
  const now = services.now();
  const trip = found(await selectTrips(db).where('id', '=', tripId).executeTakeFirst());
  const runs = known ?? {
    boards: await loadBoardsById(db, trip.routeIds, seoulDay(now), now),
    readAt: now.getTime(),
  };
  const riders = runs.boards.flatMap(({ students }) => students);
  return { trip, runs, forecast: await sharedForecast(db, services, trip, riders) };
}

const readingsAfter = new WeakMap<Change, Map<string, Promise<TripReading>>>();

/** Reads a trip again after a change, once for all the streams that follow it. */
export function readTripAfter(
  services: Services,
  change: Change,
  { trip, runs }: TripReading,
): Promise<TripReading> {
  const runsHold = change.positionOnly && services.now().getTime() - runs.readAt < RECHECK_INTERVAL;
  const read = (db: Db): Promise<TripReading> =>
    readTrip(db, services, trip.id, runsHold ? runs : undefined);

  const byTrip = readingsAfter.get(change) ?? new Map<string, Promise<TripReading>>();
  const reading =
    byTrip.get(trip.id) ?? services.database.withAcademy(trip.academyId, read, 'snapshot');
  readingsAfter.set(change, byTrip.set(trip.id, reading));
  return reading;
}
