import type { Board } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import type { User } from '../../contract/user.ts';
import { millisOf, seoulDay } from '../../seoul-time.ts';
import { earlierTripsOf, setOutOn, tripOfRun, vanStateOf } from '../board.ts';
import { isAboard, isAwaited } from '../standing.ts';
import { isActive, isOver, tripToJoin, tripToRejoin, type TripFacts } from '../trip-rules.ts';
import { tripsOn, vanOfRun } from './catch-up.ts';
import type { Done } from './done.ts';
import { goesBy, hasRidden, runsOn, strangersOn, tripFactsOn } from './trip-facts.ts';
import { madeRun, withoutUndoneRides } from './undone-rides.ts';

/** An entry, and how things stood before it. */
interface Step {
  before: Board;
  /** Every run, with its riders as the entry leaves them and its trips as they were. */
  boards: readonly Board[];
  unchanged: readonly Board[];
  done: Done;
  by: User;
}

/** The oldest first. The run's own board has the last word on each. */
function knownTrips({ before, unchanged }: Step): Trip[] {
  const onOtherVans = unchanged
    .filter((board) => vanOfRun(board) !== vanOfRun(before))
    .flatMap(({ van }) => van.activeTrips)
    .filter(({ routeIds }) => !routeIds.includes(before.route.id));
  const ended = [...unchanged, before].flatMap(tripsOn).filter((trip) => !isActive(trip));
  const byId = new Map(
    [...ended, ...onOtherVans, ...before.van.activeTrips].map((trip) => [trip.id, trip]),
  );
  return [...byId.values()].sort((a, b) => millisOf(a.startedAt) - millisOf(b.startedAt));
}

function newTrip({ before: { route, vehicleId }, done, by }: Step): Trip {
  return {
    id: done.localId,
    academyId: route.academyId,
    routeId: route.id,
    routeIds: [route.id],
    routeName: route.name,
    vehicleId,
    vehicleName: '',
    chaperoneId: by.id,
    chaperoneName: by.name,
    startedBy: done.localId,
    state: 'active',
    day: seoulDay(done.madeAt),
    startedAt: new Date(done.madeAt).toISOString(),
    departedAt: null,
    endedAt: null,
    continuesTripId: null,
    recorded: by.locationConsent === true,
    pointCount: 0,
    lastPointAt: null,
    studentCount: 0,
    beltsConfirmedAt: null,
    emptyConfirmedAt: null,
  };
}

const amend = (trips: readonly Trip[], name: string | undefined, fields: Partial<Trip>): Trip[] =>
  trips.map((trip) => (goesBy(name)(trip) ? { ...trip, ...fields } : trip));

function end(trips: readonly Trip[], trip: Trip, endedAt: string, { boards }: Step): Trip[] {
  const ended: Trip = { ...trip, state: 'ended', endedAt };
  return madeRun(ended, boards)
    ? amend(trips, trip.id, ended)
    : trips.filter(({ id }) => id !== trip.id);
}

const join = (trips: readonly Trip[], { id, routeIds }: Trip, routeId: string): Trip[] =>
  amend(trips, id, { routeIds: [...new Set([...routeIds, routeId])] });

function putBackAboard(trips: readonly Trip[], { route, trip }: Board): Trip[] {
  if (!trip) return [...trips];
  const rejoined = tripToRejoin(route.id, trip, trips.filter(isActive));
  const reopened = { state: 'active', endedAt: null, emptyConfirmedAt: null } as const;
  return amend(join(trips, rejoined, route.id), rejoined.id, reopened);
}

function setOut(trips: TripFacts[], boarding: Board['students'], step: Step): Trip[] {
  const { before, done } = step;
  const { trip, givenUp } = setOutOn(before, trips.filter(isActive), boarding, done.madeAt);
  const rest = givenUp.reduce<Trip[]>((sofar, it) => end(sofar, it, it.lastTapAt, step), trips);
  if (!trip) return [...rest, newTrip(step)];
  return join(rest, trip, before.route.id);
}

function changeVan(trips: TripFacts[], left: TripFacts, vehicleId: string, step: Step): Trip[] {
  const fresh = { ...newTrip(step), vehicleId, routeIds: [] };
  const vanTrips = trips.filter((trip) => trip.vehicleId === vehicleId);
  const joined = tripToJoin(vanTrips, [], step.done.madeAt);
  const { id, routeIds } = joined ?? fresh;
  return amend(end(joined ? trips : [...trips, fresh], left, fresh.startedAt, step), id, {
    routeIds: [...routeIds, ...left.routeIds],
    continuesTripId: left.id,
  });
}

function tripsAfter(trips: TripFacts[], board: Board, step: Step): Trip[] {
  const { before, done } = step;
  const { deed } = done;
  const at = new Date(done.madeAt).toISOString();
  const boarded = board.students.filter(
    (rider) => isAboard(rider) && !before.students.includes(rider),
  );

  switch (deed.kind) {
    case 'tap':
      return boarded.length > 0 ? setOut(trips, boarded, step) : trips;
    case 'departure':
      return setOut(trips, board.students.filter(isAwaited), step).map((trip) =>
        isActive(trip) && trip.routeIds.includes(deed.routeId)
          ? { ...trip, departedAt: trip.departedAt ?? at }
          : trip,
      );
    case 'correction':
      return boarded.length > 0 ? putBackAboard(trips, before) : trips;
    case 'belts_check':
      return amend(trips, deed.tripId, { beltsConfirmedAt: at });
    case 'empty_van_check':
      return amend(trips, deed.tripId, { emptyConfirmedAt: at });
    case 'van_change': {
      const trip = trips.filter(isActive).find(goesBy(deed.tripId));
      return trip ? changeVan(trips, trip, deed.vehicleId, step) : trips;
    }
    default:
      return trips;
  }
}

/** Takes a board whose riders already allow for an entry, and brings its trip and van into line. */
export function withTripsAfter<Kept extends Board>(board: Kept, step: Step): Kept {
  const { boards } = step;
  const { deed, madeAt } = step.done;
  const run = deed.kind === 'van_change' ? { ...board, vehicleId: deed.vehicleId } : board;
  const strangers = strangersOn(step.unchanged);
  const known = tripFactsOn(step.unchanged, knownTrips(step), strangers);
  const standing = withoutUndoneRides(known, { before: step.unchanged, after: boards });

  let trips = tripFactsOn(boards, tripsAfter(standing, run, step), strangers);
  const own = tripOfRun(run, trips.filter(isActive));
  const isClosed = deed.kind === 'closure' && goesBy(deed.tripId)(own);
  if (own && (isClosed || isOver(own, runsOn(own, boards), madeAt))) {
    trips = tripFactsOn(boards, end(trips, own, new Date(madeAt).toISOString(), step), strangers);
  }

  const trip = tripOfRun(run, trips) ?? null;
  const van = vanStateOf(run, trips, madeAt);
  // The board's own count also has any child whose tap has made no trip yet.
  const { headCount, aboardOtherRuns } =
    vanOfRun({ ...run, trip }) === vanOfRun(board) ? board.van : van;
  return {
    ...run,
    trip,
    earlierTrips: earlierTripsOf(run, trips),
    van: { ...van, headCount, aboardOtherRuns },
    students: run.students.map((rider) => ({
      ...rider,
      onActiveTrip: trip !== null && isActive(trip) && hasRidden(trip, rider),
    })),
  };
}
