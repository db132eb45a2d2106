import type { Board, Rider } from '../contract/board.ts';
import type { FamilyDay, FamilyRide } from '../contract/family.ts';
import type { RideDay } from '../contract/link-view.ts';
import type { RunPlan } from '../contract/plan.ts';
import type { Route } from '../contract/roster-entities.ts';
import { standingOf } from '../runs/standing.ts';
import { millisOf, MINUTE, seoulMoment, type Moment } from '../seoul-time.ts';
import type { CalendarDay } from '../timetable/calendar.ts';
import { expectationOf, planRun, type Expectation, type Schedule } from '../timetable/plan.ts';

/** From this long before it leaves, a crew has its hands full. */
const LAST_CALL = 10 * MINUTE;

/** A guess reaches no guardian. */
export function statedTime(run: RunPlan, { visitId }: Pick<Rider, 'visitId'>): string | null {
  const visit = run.visits.find(({ id }) => id === visitId);
  return visit?.orderStated ? visit.plannedTime : null;
}

const isAboutToLeave = ({ day, departureTime }: RunPlan, now: Moment): boolean =>
  departureTime !== null && millisOf(seoulMoment(day, departureTime)) - millisOf(now) <= LAST_CALL;

function rideOf(
  run: RunPlan,
  expectation: Expectation,
  standing: FamilyRide['standing'],
  late: boolean,
): FamilyRide {
  const absences = expectation.exceptions.filter(({ kind }) => kind === 'absence');
  return {
    routeId: run.route.id,
    direction: expectation.direction,
    stopName: expectation.stopName,
    plannedTime: statedTime(run, expectation),
    standing,
    delayMinutes: run.delayMinutes,
    otherVan: run.vehicleId !== run.route.vehicleId,
    reported: absences.some(({ source }) => source === 'guardian'),
    excused: absences.some(({ source }) => source === 'staff'),
    late,
  };
}

/** The ride that a child would have had, if their run is cancelled. */
function cancelledRide(run: RunPlan, child: Schedule): FamilyRide | null {
  const expectation = expectationOf(child, { ...run, scheduled: true });
  const wasExpected = run.cancelled && expectation.attendance === 'expected';
  return wasExpected ? rideOf(run, expectation, 'cancelled', false) : null;
}

export const inOrderOfDeparture = <Run extends RunPlan>(runs: readonly Run[]): Run[] =>
  [...runs].sort((a, b) => (a.departureTime ?? '').localeCompare(b.departureTime ?? ''));

/** A child's ride on one of today's runs; null if that run has nothing to do with them. */
export function rideOnBoard(board: Board, rider: Rider, now: Moment): FamilyRide | null {
  const standing = standingOf(rider, board, now);
  if (!standing) return cancelledRide(board, rider);
  if (standing === 'moved') return null;
  return rideOf(board, rider, standing, board.trip !== null || isAboutToLeave(board, now));
}

/** A child's rides on a day that has yet to begin. */
export function plannedDay(
  child: Schedule,
  routes: readonly Route[],
  calendar: CalendarDay,
): FamilyDay {
  const runs = inOrderOfDeparture(routes.map((route) => planRun(route, calendar)));
  const rides = runs.flatMap((run) => {
    const expectation = expectationOf(child, run);
    const { attendance } = expectation;
    if (attendance !== 'expected' && attendance !== 'absent')
      return cancelledRide(run, child) ?? [];
    return rideOf(run, expectation, attendance === 'absent' ? 'absent' : 'waiting', false);
  });
  return { day: calendar.day, closed: calendar.closed, rides };
}

/** Nothing has happened to the child on it yet. */
export const liesAhead = ({ standing }: FamilyRide): boolean =>
  standing === 'waiting' || standing === 'absent';

function stateOf(rides: readonly FamilyRide[]): RideDay['state'] {
  const ahead = rides.filter(liesAhead);
  if (ahead.length === 0 || ahead.some(({ standing }) => standing === 'waiting')) return 'riding';
  return ahead.every(({ excused }) => excused) ? 'excused' : 'absent';
}

/** The days that have rides, each in one word, as the ride link shows them. */
export const rideDays = (days: readonly FamilyDay[]): RideDay[] =>
  days
    .filter(({ rides }) => rides.some(({ standing }) => standing !== 'cancelled'))
    .map(({ day, rides }) => ({
      day,
      state: stateOf(rides),
      mustCall: rides.some((ride) => liesAhead(ride) && ride.late),
    }));
