// Runs share vans and children, so newer word of one run outdates part of another.
import type { Board, CrewBoard, Run, VanState } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import { runOf } from '../board.ts';
import { isAboard } from '../standing.ts';
import { isActive, vanOf } from '../trip-rules.ts';

type OnVan = Pick<Run, 'route' | 'vehicleId' | 'trip' | 'van'>;

const vanOfRun = ({ route, vehicleId, trip }: OnVan): string =>
  vanOf(trip && isActive(trip) ? trip : { vehicleId, routeId: route.id });

/** A van that the newer run may have left, taking its trip and its children along. */
function leftBehind(run: OnVan, aboard: number, newer: Board): VanState {
  const carriedIt = (trip: Trip | null): boolean =>
    trip?.routeIds.includes(newer.route.id) === true;
  const activeTrips = run.van.activeTrips.filter((trip) => !carriedIt(trip));
  const aboardOtherRuns = activeTrips.length > 0 ? run.van.aboardOtherRuns : 0;
  const [kept, owed] = [run.van.uncheckedTrip, newer.van.uncheckedTrip];
  const stillOwed = carriedIt(kept) ? null : kept;
  return {
    activeTrips,
    aboardOtherRuns,
    headCount: aboard + aboardOtherRuns,
    uncheckedTrip: owed && vanOf(owed) === vanOfRun(run) ? owed : stillOwed,
  };
}

function catchUpVan<Kept extends OnVan>(run: Kept, aboard: number, newer: Board): Kept {
  const { activeTrips, uncheckedTrip, headCount } = newer.van;
  const carrying = activeTrips.find(({ routeIds }) => routeIds.includes(run.route.id));
  if (!carrying && vanOfRun(run) !== vanOfRun(newer)) {
    return { ...run, van: leftBehind(run, aboard, newer) };
  }
  const ended = [newer.trip, uncheckedTrip].find((trip) => trip?.id === run.trip?.id);
  return {
    ...run,
    vehicleId: carrying?.vehicleId ?? run.vehicleId,
    trip: carrying ?? ended ?? run.trip,
    van: { ...newer.van, aboardOtherRuns: Math.max(0, headCount - aboard) },
  };
}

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
  return { ...caughtUp, students };
}

export const catchUpRuns = (runs: readonly Run[], newer: CrewBoard): Run[] =>
  runs.map((run) =>
    run.route.id === newer.route.id ? runOf(newer) : catchUpVan(run, run.aboard, newer),
  );
