import type { ClassRide } from '../contract/class-changes.ts';
import type { RunPlan } from '../contract/plan.ts';
import { Direction, type DayException } from '../contract/roster-entities.ts';
import { expectationOf, type Expectation, type Schedule } from './plan.ts';
import { findVisit } from './visits.ts';

/** A child, with the week and the exceptions that hold on one day. */
export interface ChildsDay extends Schedule {
  /** The routes that they have already boarded. Those rides are past changing. */
  boardedRouteIds: readonly string[];
}

export interface Move extends ClassRide {
  /** The route of their usual week that it replaces. */
  insteadOfRouteId: string | null;
  /** An earlier change of the same ride, which it overrules. */
  overrules: DayException | undefined;
  /** It is the ride of their usual week, and so needs no exception. */
  usual: boolean;
  /** They are expected on it already. */
  current: boolean;
}

interface Seat extends Pick<Expectation, 'visitId' | 'stopName'> {
  run: RunPlan;
}

const CLASS_LINKS = { to_academy: 'bringsClassId', from_academy: 'takesHomeClassId' } as const;

const isPlannedChange = ({ kind, carried }: DayException): boolean =>
  kind === 'other_ride' && !carried;

const seatsOf = (child: Schedule, runs: readonly RunPlan[], way: Direction): Seat[] =>
  runs
    .map((run) => ({ run, ...expectationOf(child, run) }))
    .filter(({ attendance, direction }) => attendance === 'expected' && direction === way);

function seatOfAnotherDay(child: Schedule, runs: readonly RunPlan[], way: Direction): Seat[] {
  const seats = child.rides.flatMap((ride) =>
    runs
      .filter(({ route }) => route.id === ride.routeId)
      .filter(({ route }) => (ride.direction ?? route.direction) === way)
      .map((run) => ({ run, visitId: ride.visitId, stopName: ride.stopName })),
  );
  return seats.slice(0, 1);
}

/** Of a class's runs, the best visits the child's stop; after that, it is their own run or van. */
function bestRun(seat: Seat, way: Direction, runs: readonly RunPlan[]): RunPlan | undefined {
  const visiting = runs.filter(({ visits }) => findVisit(visits, seat, way));
  const ownAmong = (some: readonly RunPlan[]): RunPlan | undefined =>
    some.find((run) => run === seat.run) ??
    some.find(({ vehicleId }) => vehicleId === seat.run.vehicleId);
  return ownAmong(visiting) ?? visiting[0] ?? ownAmong(runs) ?? runs[0];
}

/**
 * The rides that take a child to a class and home again, from and to the stops that they would have
 * used that day. Empty if one of their rides has no counterpart, or they go one way twice.
 */
export function movesToClass(child: ChildsDay, runs: readonly RunPlan[], classId: string): Move[] {
  const changes = child.exceptions.filter(isPlannedChange);
  const asPlanned = { rides: child.rides, exceptions: changes };
  const asUsual = { rides: child.rides, exceptions: [] };
  const ridesThatDay = Direction.options.some((way) => seatsOf(asPlanned, runs, way).length > 0);
  const open = runs.filter((run) => run.scheduled && !child.boardedRouteIds.includes(run.route.id));

  const moves: Move[] = [];
  for (const way of Direction.options) {
    const [seat, ...more] = ridesThatDay
      ? seatsOf(asPlanned, runs, way)
      : seatOfAnotherDay(child, runs, way);
    if (more.length > 0) return [];
    if (!seat || child.boardedRouteIds.includes(seat.run.route.id)) continue;

    const [usualSeat] = seatsOf(asUsual, runs, way);
    const serving = open.filter(({ route }) => route[CLASS_LINKS[way]] === classId);
    const run = bestRun({ ...seat, run: (usualSeat ?? seat).run }, way, serving);
    // A run sees a child once.
    if (!run || moves.some(({ routeId }) => routeId === run.route.id)) return [];

    const visit = findVisit(run.visits, seat, way);
    moves.push({
      routeId: run.route.id,
      routeName: run.route.name,
      direction: way,
      stopName: visit?.stopName ?? seat.stopName,
      visitId: visit?.id ?? null,
      plannedTime: visit?.orderStated ? visit.plannedTime : null,
      insteadOfRouteId: usualSeat && usualSeat.run !== run ? usualSeat.run.route.id : null,
      overrules: changes.findLast(({ routeId }) => routeId === seat.run.route.id),
      usual: usualSeat?.run === run && usualSeat.stopName === seat.stopName,
      current: ridesThatDay && seat.run === run,
    });
  }
  return moves;
}
