import type { Board } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import type { User } from '../../contract/user.ts';
import { millisOf, seoulDay } from '../../seoul-time.ts';
import { setOutOn, tripOfRun, vanStateOf } from '../board.ts';
import { isAboard, isAwaited } from '../standing.ts';
import { isActive, isOver, tripToJoin, type TripFacts } from '../trip-rules.ts';
import type { Done } from './done.ts';
import { goesBy, hasRidden, runsOn, tripFactsOn } from './trip-facts.ts';

/** An entry, and how things stood before it. */
interface Step {
  before: Board;
  boards: readonly Board[];
  done: Done;
  by: User;
}

/** The oldest first. The run's own board has the last word on each. */
function knownTrips({ before, boards }: Step): TripFacts[] {
  const ended = [...boards, before]
    .flatMap(({ trip, van }) => [van.uncheckedTrip ?? [], trip ?? []].flat())
    .filter((trip) => !isActive(trip));
  const byId = new Map([...ended, ...before.van.activeTrips].map((trip) => [trip.id, trip]));
  const trips = [...byId.values()].sort((a, b) => millisOf(a.startedAt) - millisOf(b.startedAt));
  return tripFactsOn(boards, trips, before.van.headCount);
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

/** A trip that made no run leaves the record. */
const end = (trips: readonly Trip[], trip: TripFacts, endedAt: string): Trip[] =>
  trip.studentCount > 0 || trip.underWay
    ? amend(trips, trip.id, { state: 'ended', endedAt, studentCount: trip.studentCount })
    : trips.filter(({ id }) => id !== trip.id);

function setOut(trips: TripFacts[], boarding: Board['students'], step: Step): Trip[] {
  const { before, done } = step;
  const { trip, givenUp } = setOutOn(before, trips.filter(isActive), boarding, done.madeAt);
  const rest = givenUp.reduce<Trip[]>((sofar, it) => end(sofar, it, it.lastTapAt), trips);
  if (!trip) return [...rest, newTrip(step)];
  return amend(rest, trip.id, { routeIds: [...new Set([...trip.routeIds, before.route.id])] });
}

function changeVan(trips: TripFacts[], left: TripFacts, vehicleId: string, step: Step): Trip[] {
  const fresh = { ...newTrip(step), vehicleId, routeIds: [] };
  const vanTrips = trips.filter((trip) => trip.vehicleId === vehicleId);
  const joined = tripToJoin(vanTrips, [], step.done.madeAt);
  const { id, routeIds } = joined ?? fresh;
  return amend(end(joined ? trips : [...trips, fresh], left, fresh.startedAt), id, {
    routeIds: [...routeIds, ...left.routeIds],
    continuesTripId: left.id,
  });
}

function tripsAfter(board: Board, step: Step): Trip[] {
  const { before, done } = step;
  const { deed } = done;
  const at = new Date(done.madeAt).toISOString();
  const trips = knownTrips(step);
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
      return boarded.length > 0
        ? amend(trips, before.trip?.id, { state: 'active', endedAt: null, emptyConfirmedAt: null })
        : trips;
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
  const { deed, madeAt } = step.done;
  const { headCount, aboardOtherRuns } = board.van;
  const run = deed.kind === 'van_change' ? { ...board, vehicleId: deed.vehicleId } : board;
  const boards = step.boards.map((it) => (it === step.before ? run : it));

  let trips = tripFactsOn(boards, tripsAfter(run, step), headCount);
  const own = tripOfRun(run, trips.filter(isActive));
  const isClosed = deed.kind === 'closure' && goesBy(deed.tripId)(own);
  if (own && (isClosed || isOver(own, runsOn(own, boards), madeAt))) {
    trips = tripFactsOn(boards, end(trips, own, new Date(madeAt).toISOString()), headCount);
  }

  const trip = tripOfRun(run, trips) ?? null;
  return {
    ...run,
    trip,
    van: { ...vanStateOf(run, trips, madeAt), headCount, aboardOtherRuns },
    students: run.students.map((rider) => ({
      ...rider,
      onActiveTrip: trip !== null && isActive(trip) && hasRidden(trip, rider),
    })),
  };
}
