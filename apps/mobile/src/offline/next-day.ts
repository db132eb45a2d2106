import type { Board, Run } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import type { Route } from '@pickup/core/contract/roster-entities';
import { untapped, vanOnNewDay } from '@pickup/core/runs/foresee/new-day';
import { isAboard } from '@pickup/core/runs/standing';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { departureOn } from '@pickup/core/timetable/times';

/** A run as a phone with no calendar must take it: the route's timetable still holds. */
export function usualRun(route: Route, day: Day, closed = false): RunPlan {
  const timetables = [{ id: route.timetableId, fromDay: null, toDay: null }];
  return planRun(route, { day, closed, timetables, runExceptions: [] });
}

/** A board that was fetched the day before, without what its van was doing at that moment. */
export const plannedBoard = <Kept extends Board>(board: Kept): Kept => ({
  ...board,
  trip: null,
  earlierTrips: undefined,
  van: { headCount: 0, aboardOtherRuns: 0, activeTrips: [], uncheckedTrip: null },
  students: board.students.map((rider) => untapped(rider, board)),
});

/**
 * A board kept from an earlier day as today begins: all wait again, but for those still aboard.
 * Without the day's own plan, the usual week is taken to hold.
 */
export function boardOnDay<Kept extends Board>(board: Kept, day: Day, planned?: Kept): Kept {
  if (board.day >= day) return board;
  const today = planned ?? plannedBoard({ ...board, ...usualRun(board.route, day) });
  const aboard = board.students.filter(isAboard);
  const students = new Map([...today.students, ...aboard].map((rider) => [rider.id, rider]));
  return {
    ...today,
    trip: aboard.length > 0 ? board.trip : null,
    van: vanOnNewDay(board.van),
    students: [...students.values()],
  };
}

export function runOnDay(run: Run, day: Day): Run {
  const van = vanOnNewDay(run.van);
  if (run.aboard > 0) return { ...run, van };
  const departureTime = departureOn(run.route, weekdayOf(day));
  return { ...run, van, departureTime, trip: null, waiting: run.expected };
}
