import type { Board } from '@pickup/core/contract/board';
import { RECHECK_INTERVAL, type PathGrowth } from '@pickup/core/contract/live';
import type { Trip } from '@pickup/core/contract/trips';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Db } from '../../db/database.ts';
import type { Change } from '../../live/changes.ts';
import type { Services } from '../../services.ts';
import { boardsOfTrips, loadBoardsById, requireTrip } from '../runs/index.ts';
import { sharedForecast, type Forecast } from '../tracking/index.ts';

/** All that is needed to show a trip's van to any of its guardians. */
export interface TripReading {
  trip: Trip;
  boards: Board[];
  boardsReadAt: number;
  forecast: Forecast;
}

/** What the `loaded` boards already tell is not read again. */
export async function readTrip(
  db: Db,
  services: Services,
  tripId: string,
  loaded: readonly Board[],
): Promise<TripReading> {
  const now = services.now();
  const trip =
    loaded.find((board) => board.trip?.id === tripId)?.trip ?? (await requireTrip(db, tripId));
  const boards = await boardsOfTrips(db, [trip], loaded, now);
  const forecast = await sharedForecast(db, services, trip, boards);
  return { trip, boards, boardsReadAt: now.getTime(), forecast };
}

export async function readTripOnRoutes(
  db: Db,
  services: Services,
  { id, routeIds }: Pick<Trip, 'id' | 'routeIds'>,
): Promise<TripReading> {
  const now = services.now();
  return readTrip(db, services, id, await loadBoardsById(db, routeIds, seoulDay(now), now));
}

async function withLongerPath(
  db: Db,
  services: Services,
  reading: TripReading,
  { pointCount, lastPointAt }: PathGrowth,
): Promise<TripReading> {
  const trip = { ...reading.trip, recorded: true, pointCount, lastPointAt };
  return { ...reading, trip, forecast: await sharedForecast(db, services, trip, reading.boards) };
}

const readingsAfter = new WeakMap<Change, Map<string, Promise<TripReading>>>();

/** Reads a trip again after a change, once for all the streams that follow it. */
export function readTripAfter(
  services: Services,
  change: Change,
  last: TripReading,
): Promise<TripReading> {
  const { trip, boardsReadAt } = last;
  const boardsHold = services.now().getTime() - boardsReadAt < RECHECK_INTERVAL;
  const read = (db: Db): Promise<TripReading> =>
    boardsHold && change.path?.tripId === trip.id
      ? withLongerPath(db, services, last, change.path)
      : readTripOnRoutes(db, services, trip);

  const byTrip = readingsAfter.get(change) ?? new Map<string, Promise<TripReading>>();
  const reading =
    byTrip.get(trip.id) ?? services.database.withAcademy(trip.academyId, read, 'snapshot');
  readingsAfter.set(change, byTrip.set(trip.id, reading));
  return reading;
}
