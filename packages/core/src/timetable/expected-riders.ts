import type { RunPlan } from '../contract/plan.ts';
import type { DayException, Ride } from '../contract/roster-entities.ts';
import { getOrAdd } from '../get-or-add.ts';
import { weekdayOf } from '../seoul-time.ts';
import { covers } from './calendar.ts';
import { expectationOf, type Expectation, type Schedule } from './plan.ts';

export interface ExpectedRider extends Omit<Expectation, 'attendance' | 'exceptions'> {
  studentId: string;
}

/** Many children's rides and exceptions, the oldest exception first. */
export interface Schedules {
  rides: readonly (Ride & { studentId: string })[];
  exceptions: readonly DayException[];
}

interface Child extends Schedule {
  id: string;
  rides: Ride[];
}

/** A child's only ride on a route, where they have no exception, and its last run's answer. */
interface UsualRide {
  child: Child;
  ride: Ride;
  last: { departureTime: string | null; rider: ExpectedRider | undefined } | undefined;
}

function riderOn(run: RunPlan, child: Child): ExpectedRider | undefined {
  const { attendance, direction, visitId, stopName, plannedTime, stated } = expectationOf(
    child,
    run,
  );
  if (attendance !== 'expected') return undefined;
  return { studentId: child.id, direction, visitId, stopName, plannedTime, stated };
}

/** A usual ride is the same on each of its days, unless the route then leaves at another time. */
function usualRiderOn(run: RunPlan, usual: UsualRide): ExpectedRider | undefined {
  if (usual.last?.departureTime !== run.departureTime) {
    usual.last = { departureTime: run.departureTime, rider: riderOn(run, usual.child) };
  }
  return usual.last.rider;
}

/** Whom a route might expect. */
interface Candidates {
  usual: UsualRide[];
  exceptional: Set<Child>;
}

function candidatesByRoute({ rides, exceptions }: Schedules): Map<string, Candidates> {
  const exceptionsOf = Map.groupBy(exceptions, ({ studentId }) => studentId);
  const children = new Map<string, Child>();
  const byRoute = new Map<string, Candidates>();
  const childOf = (id: string): Child =>
    getOrAdd(children, id, () => ({ id, rides: [], exceptions: exceptionsOf.get(id) ?? [] }));
  const candidatesOf = (routeId: string): Candidates =>
    getOrAdd(byRoute, routeId, () => ({ usual: [], exceptional: new Set<Child>() }));

  for (const ride of rides) childOf(ride.studentId).rides.push(ride);
  for (const child of children.values()) {
    for (const ride of child.rides) {
      const { usual, exceptional } = candidatesOf(ride.routeId);
      const hasAnother = child.rides.some((it) => it !== ride && it.routeId === ride.routeId);
      if (hasAnother || child.exceptions.length > 0) exceptional.add(child);
      else usual.push({ child, ride, last: undefined });
    }
  }
  for (const { studentId, routeId } of exceptions) {
    if (routeId) candidatesOf(routeId).exceptional.add(childOf(studentId));
  }
  return byRoute;
}

/** Returns the way to list whom a run expects, for many runs and thousands of children. */
export function riderLister(schedules: Schedules): (run: RunPlan) => ExpectedRider[] {
  const byRoute = candidatesByRoute(schedules);
  return (run) => {
    const candidates = byRoute.get(run.route.id);
    if (!candidates || !run.scheduled) return [];
    const weekday = weekdayOf(run.day);
    const riders: ExpectedRider[] = [];
    for (const usual of candidates.usual) {
      const { ride } = usual;
      if (!ride.weekdays.includes(weekday) || !covers(ride, run.day)) continue;
      const rider = usualRiderOn(run, usual);
      if (rider) riders.push(rider);
    }
    for (const child of candidates.exceptional) {
      const rider = riderOn(run, child);
      if (rider) riders.push(rider);
    }
    return riders;
  };
}
