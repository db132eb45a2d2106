// Runs share vans and children, so newer word of one run outdates part of another.
import type { Board, CrewBoard, Run, VanState } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import { runOf } from '../board.ts';
import { isAboard } from '../standing.ts';
import { isActive, vanOf } from '../trip-rules.ts';

type OnVan = Pick<Run, 'route' | 'vehicleId' | 'trip' | 'van'>;

export const vanOfRun = ({ route, vehicleId, trip }: OnVan): string =>
  vanOf(trip && isActive(trip) ? trip : { vehicleId, routeId: route.id });

/** The run's own trips, and the one whose check it owes. */
export const tripsOn = ({ van, earlierTrips = [], trip }: Board): Trip[] =>
  [van.uncheckedTrip, ...earlierTrips, trip].filter((it) => it !== null);

const carries =
  ({ route }: Pick<Run, 'route'>) =>
  ({ routeIds }: Trip): boolean =>
    routeIds.includes(route.id);

/** The newer board speaks for its own trips and for one van. A run's own check comes first. */
function checkOwedBy(run: OnVan, van: string, newer: Board): Trip | null {
  const [kept, told] = [run.van.uncheckedTrip, newer.van.uncheckedTrip];
  const vanSpokenFor = told ? vanOf(told) : vanOfRun(newer);
  const isOutdated = kept !== null && (carries(newer)(kept) || vanOf(kept) === vanSpokenFor);
  const owed = [isOutdated ? null : kept, told].filter((trip) => trip !== null);
  return owed.find(carries(run)) ?? owed.find((trip) => vanOf(trip) === van) ?? null;
}

/** A van that the newer run may have left, taking its trip and its children along. */
function leftBehind(run: OnVan, aboard: number, newer: Board): VanState {
  const activeTrips = run.van.activeTrips.filter((trip) => !carries(newer)(trip));
  const isShared = activeTrips.some(({ routeIds }) => routeIds.some((id) => id !== run.route.id));
  const hasLeft = activeTrips.length < run.van.activeTrips.length;
  const taken = hasLeft ? newer.students.filter(isAboard).length : 0;
  const aboardOtherRuns = isShared ? Math.max(0, run.van.aboardOtherRuns - taken) : 0;
  return {
    activeTrips,
    aboardOtherRuns,
    headCount: aboard + aboardOtherRuns,
    uncheckedTrip: checkOwedBy(run, vanOfRun(run), newer),
  };
}

function catchUpVan<Kept extends OnVan>(run: Kept, aboard: number, newer: Board): Kept {
  const { activeTrips, headCount } = newer.van;
  const carrying = activeTrips.find(carries(run));
  if (!carrying && vanOfRun(run) !== vanOfRun(newer)) {
    return { ...run, van: leftBehind(run, aboard, newer) };
  }
  const ended = tripsOn(newer).find(({ id }) => id === run.trip?.id);
  return {
    ...run,
    vehicleId: carrying?.vehicleId ?? run.vehicleId,
    trip: carrying ?? ended ?? run.trip,
    van: {
      ...newer.van,
      aboardOtherRuns: Math.max(0, headCount - aboard),
      uncheckedTrip: checkOwedBy(run, vanOfRun(newer), newer),
    },
  };
}

/** Nothing, if it carried the newer run too and has since left the record. */
const newestWordOn = (trip: Trip, newer: Board): Trip | undefined =>
  carries(newer)(trip) ? tripsOn(newer).find(({ id }) => id === trip.id) : trip;

/** A board, with what the newer board of another run says of its van and its children. */
export function catchUp<Kept extends Board>(board: Kept, newer: Board): Kept {
  const caughtUp = catchUpVan(board, board.students.filter(isAboard).length, newer);
  const onTrip = caughtUp.trip !== null && isActive(caughtUp.trip);
  const students = board.students.map((rider) => {
    const there = newer.students.find(({ id }) => id === rider.id);
    const aboardElsewhere = there
      ? isAboard(there) || (there.aboardElsewhere && !isAboard(rider))
      : rider.aboardElsewhere;
    return { ...rider, aboardElsewhere, onActiveTrip: rider.onActiveTrip && onTrip };
  });
  const earlierTrips = [...(board.earlierTrips ?? []), board.trip]
    .filter((trip) => trip !== null)
    .filter(({ id }) => id !== caughtUp.trip?.id)
    .flatMap((trip) => newestWordOn(trip, newer) ?? []);
  return { ...caughtUp, earlierTrips, students };
}

export const catchUpRuns = (runs: readonly Run[], newer: CrewBoard): Run[] =>
  runs.map((run) =>
    run.route.id === newer.route.id ? runOf(newer) : catchUpVan(run, run.aboard, newer),
  );
