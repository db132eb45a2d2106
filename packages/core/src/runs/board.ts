import type { Board, VanState } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import type { Moment } from '../seoul-time.ts';
import { riderOf, type ChildFacts } from './rider.ts';
import { isActive, uncheckedTrip, vanOf, type TripFacts } from './trip-rules.ts';

/** The routes whose boards list a child: their own, any that expects them, any that tapped them. */
export function routesListing({ rides, exceptions, events, onTrips }: ChildFacts): Set<string> {
  const otherRides = exceptions.filter(({ kind }) => kind === 'other_ride');
  const standing = events.filter(({ withdrawnAt }) => !withdrawnAt);
  return new Set(
    [...rides, ...otherRides, ...standing, ...onTrips].flatMap(({ routeId }) => routeId ?? []),
  );
}

/** The trip that is carrying a route, or else the last that made this run. */
export function tripOfRun(
  { route, day }: RunPlan,
  trips: readonly TripFacts[],
): TripFacts | undefined {
  const own = trips.filter(({ routeIds }) => routeIds.includes(route.id));
  return own.find(isActive) ?? own.findLast((trip) => trip.day === day);
}

const madeBy = (van: string, trips: readonly TripFacts[]): TripFacts[] =>
  trips.filter((trip) => vanOf(trip) === van);

/** The trips of the van that makes a run. While the run is on the road, that is its trip's van. */
export function tripsOfVan(run: RunPlan, trips: readonly TripFacts[]): TripFacts[] {
  const own = tripOfRun(run, trips);
  const van = vanOf(
    own && isActive(own) ? own : { vehicleId: run.vehicleId, routeId: run.route.id },
  );
  return madeBy(van, trips);
}

function vanStateOf(run: RunPlan, trips: readonly TripFacts[], now: Moment): VanState {
  const vanTrips = tripsOfVan(run, trips);
  const aboard = vanTrips.flatMap((trip) => trip.aboard);
  const here = aboard.filter(({ routeId }) => routeId === run.route.id);
  const headCount = new Set(aboard.map(({ studentId }) => studentId)).size;
  // A van that this run has left behind must be checked too.
  const ownUnchecked = trips
    .filter(({ routeIds }) => routeIds.includes(run.route.id))
    .find((trip) => trip === uncheckedTrip(madeBy(vanOf(trip), trips), now));
  return {
    headCount,
    aboardOtherRuns: headCount - here.length,
    activeTrips: vanTrips.filter(isActive),
    uncheckedTrip: ownUnchecked ?? uncheckedTrip(vanTrips, now) ?? null,
  };
}

/** A run as it stands: its plan, laid over with the day's events and trips, the oldest first. */
export function boardOf(
  run: RunPlan,
  children: readonly ChildFacts[],
  trips: readonly TripFacts[],
  now: Moment,
): Board {
  return {
    ...run,
    trip: tripOfRun(run, trips) ?? null,
    van: vanStateOf(run, trips, now),
    students: children.map((child) => riderOf(child, run, now)),
  };
}
