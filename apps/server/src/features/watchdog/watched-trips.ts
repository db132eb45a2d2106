import { vanOf } from '@pickup/core/runs/trip-rules';
import { causesOfTrip } from '@pickup/core/watchdog/causes';
import { NO_PACE } from '@pickup/core/watchdog/legs';
import { nextSteps, type Step } from '@pickup/core/watchdog/steps';
import type { WatchedTrip } from '@pickup/core/watchdog/watched-trip';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { uncheckedTripIds } from '../runs/index.ts';
import type { Verdict } from './take-step.ts';
import { extendPaths } from './trip-paths.ts';
import { loadLandmarks, loadPace, loadVisits } from './trip-plans.ts';
import { loadTripRecords, type TripRecord } from './trip-records.ts';

export type TripUnderWatch = TripRecord & WatchedTrip;

/** A trip of which only the record has been read so far. */
export const unstudied = (record: TripRecord): TripUnderWatch => ({
  ...record,
  visits: [],
  pace: NO_PACE,
  landmarks: new Map(),
  path: [],
  awaitsEmptyCheck: false,
});

export const stepsFor = (trip: WatchedTrip, now: Date): Step[] =>
  nextSteps(trip.openAlerts, (at) => causesOfTrip(trip, at), now);

/** Judges one academy's trips by all that the database says of them now. */
export async function judgeTrips(
  db: Db,
  services: Services,
  tripIds: readonly string[],
  now: Date,
): Promise<Verdict[]> {
  const trips = (await loadTripRecords(db, tripIds)).map(unstudied);
  const endedIds = trips.filter(({ endedAt }) => endedAt).map(({ id }) => id);
  const unchecked = await uncheckedTripIds(db, endedIds, now);
  const carrying = trips.filter(({ aboard }) => aboard.length > 0);
  await extendPaths(db, services, carrying);
  for (const trip of carrying) {
    [trip.visits, trip.pace, trip.landmarks] = await Promise.all([
      loadVisits(db, trip, now),
      loadPace(db, trip),
      loadLandmarks(db, services, trip),
    ]);
  }

  return trips.map((trip) => ({
    subject: { tripId: trip.id, routeId: trip.routeId, day: trip.day, vanId: vanOf(trip) },
    steps: stepsFor({ ...trip, awaitsEmptyCheck: unchecked.has(trip.id) }, now),
  }));
}
