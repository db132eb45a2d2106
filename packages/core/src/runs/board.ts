import type { Board, CrewBoard, Rider, Run, VanState } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { riderOf, type ChildFacts } from './rider.ts';
import { isAboard, isAwaited } from './standing.ts';
import {
  hasLapsed,
  IDLE_LIMIT,
  isActive,
  tripToJoin,
  uncheckedTrip,
  vanOf,
  type TripFacts,
} from './trip-rules.ts';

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

export function earlierTripsOf(run: RunPlan, trips: readonly TripFacts[]): Board['earlierTrips'] {
  const latest = tripOfRun(run, trips);
  const earlier = trips.filter(
    (trip) => trip !== latest && trip.day === run.day && trip.routeIds.includes(run.route.id),
  );
  return earlier.length > 0 ? earlier : undefined;
}

const madeBy = (van: string, trips: readonly TripFacts[]): TripFacts[] =>
  trips.filter((trip) => vanOf(trip) === van);

/** The trips of the van that makes a run. While the run is on the road, that is its trip's van. */
function tripsOfVan(run: RunPlan, trips: readonly TripFacts[]): TripFacts[] {
  const own = tripOfRun(run, trips);
  const van = vanOf(
    own && isActive(own) ? own : { vehicleId: run.vehicleId, routeId: run.route.id },
  );
  return madeBy(van, trips);
}

/**
 * Of the active trips, the one on which a run sets out: its own, or one of its van's that it joins.
 * With neither it begins a new one, and its van no longer waits for the last one's children.
 */
export function setOutOn(
  run: RunPlan,
  trips: readonly TripFacts[],
  boarding: readonly Rider[],
  at: Moment,
): { trip: TripFacts | undefined; givenUp: TripFacts[] } {
  const own = tripOfRun(run, trips);
  if (own && !hasLapsed(own, at)) return { trip: own, givenUp: [] };
  // A late tap has nothing to do with a trip that began long after it.
  const vanTrips = tripsOfVan(run, trips).filter(
    ({ startedAt }) => millisOf(startedAt) - millisOf(at) < IDLE_LIMIT,
  );
  const trip = tripToJoin(vanTrips, boarding, at);
  return { trip, givenUp: vanTrips.filter((it) => it !== trip && it.aboard.length === 0) };
}

export function vanStateOf(run: RunPlan, trips: readonly TripFacts[], now: Moment): VanState {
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
    earlierTrips: earlierTripsOf(run, trips),
    van: vanStateOf(run, trips, now),
    students: children.map((child) => riderOf(child, run, now)),
  };
}

/** A board in brief. */
export function runOf(board: CrewBoard): Run {
  const { route, duty, vehicleId, departureTime, trip, van, students } = board;
  return {
    route,
    duty,
    vehicleId,
    departureTime,
    trip,
    van,
    expected: students.filter(({ expectedToday }) => expectedToday).length,
    waiting: students.filter(isAwaited).length,
    aboard: students.filter(isAboard).length,
  };
}
