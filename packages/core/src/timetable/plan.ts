import type { Attendance, RunPlan } from '../contract/plan.ts';
import type { DayException, Direction, Ride, Route } from '../contract/roster-entities.ts';
import { weekdayOf } from '../seoul-time.ts';
import { covers, timetableOn, type CalendarDay } from './calendar.ts';
import { addMinutes, delayVisits, departureOn, minutesOf, shiftVisits } from './times.ts';
import { findVisit } from './visits.ts';

/** A child's usual week, and how some days differ. */
export interface Schedule {
  rides: readonly Ride[];
  /** The oldest first. */
  exceptions: readonly DayException[];
}

/** Whether, where and when a run expects a child. */
export interface Expectation {
  attendance: Attendance;
  direction: Direction | null;
  /** null for a stop that is not on the route, and where the academy keeps no stops. */
  visitId: string | null;
  stopName: string;
  plannedTime: string | null;
  /** Somebody has said that the child rides on this day. Otherwise it is only the default. */
  stated: boolean;
  /** The day's exceptions that bear on this run. */
  exceptions: DayException[];
}

/** A route on one day: whether it is driven, by which van, and when. */
export function planRun(route: Route, calendar: CalendarDay): RunPlan {
  const { day, closed, timetables, runExceptions } = calendar;
  const exception = runExceptions.find(({ routeId }) => routeId === route.id);
  const inForce = route.active && !closed && timetableOn(timetables, day)?.id === route.timetableId;
  const cancelled = inForce && exception?.cancelled === true;
  const usualDeparture = departureOn(route, weekdayOf(day));
  // A departure after midnight would be taken for one early on this day.
  const longestDelay = minutesOf('23:59') - minutesOf(usualDeparture ?? '00:00');
  const delayMinutes = exception?.delayMinutes ?? 0;
  const delay = Math.min(delayMinutes, longestDelay);
  const usualVisits = shiftVisits(route.visits, route.departureTime, usualDeparture);
  return {
    route,
    day,
    closed,
    scheduled: inForce && !cancelled,
    cancelled,
    delayMinutes,
    vehicleId: exception?.vehicleId ?? route.vehicleId,
    departureTime: usualDeparture && addMinutes(usualDeparture, delay),
    visits: delayVisits(usualVisits, delay),
  };
}

/** The one rule for who is expected. Every screen, sheet, message and alert takes it from here. */
export function expectationOf(child: Schedule, run: RunPlan): Expectation {
  const { route, day } = run;
  const exceptions = child.exceptions.filter((exception) => bearsOn(exception, run));
  const rides = child.rides.filter((ride) => ride.routeId === route.id && covers(ride, day));
  const usualRide = rides.find(({ weekdays }) => weekdays.includes(weekdayOf(day)));
  const otherRide = exceptions.findLast(
    ({ kind, routeId }) => kind === 'other_ride' && routeId === route.id,
  );
  // A child may turn up on a day that is not theirs. Their stop is known if they have only one.
  const ride = otherRide ?? usualRide ?? (rides.length === 1 ? rides[0] : undefined);
  const direction = ride?.direction ?? route.direction;
  const visit = ride && findVisit(run.visits, ride, direction);

  function attendance(): Attendance {
    if (!run.scheduled || !(otherRide ?? usualRide)) return 'not_today';
    if (!otherRide && exceptions.some((exception) => movesOff(exception, route))) return 'moved';
    // An absence recorded after a no-show explains it.
    if (exceptions.some(({ kind }) => kind === 'absence')) return 'absent';
    return exceptions.some(({ kind }) => kind === 'no_show') ? 'no_show' : 'expected';
  }

  return {
    attendance: attendance(),
    direction,
    visitId: visit?.id ?? null,
    stopName: visit?.stopName ?? ride?.stopName ?? '',
    plannedTime: visit?.plannedTime ?? null,
    stated:
      otherRide !== undefined || (route.ridersConfirmed && usualRide?.weekdaysStated === true),
    exceptions,
  };
}

function bearsOn(exception: DayException, { route, day }: RunPlan): boolean {
  const { fromDay, toDay, routeId, insteadOfRouteId } = exception;
  const aboutRoute = routeId === null || routeId === route.id || insteadOfRouteId === route.id;
  return aboutRoute && fromDay <= day && day <= toDay;
}

// A name typed on another van may be a mistake, so the child's own van goes on expecting them.
const movesOff = ({ insteadOfRouteId, carried }: DayException, route: Route): boolean =>
  insteadOfRouteId === route.id && !carried;
