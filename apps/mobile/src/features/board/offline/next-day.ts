import type { Board, Rider, Run } from '@pickup/core/contract/board';
import type { RunPlan } from '@pickup/core/contract/plan';
import type { Route } from '@pickup/core/contract/roster-entities';
import { riderOf } from '@pickup/core/runs/rider';
import { isAboard } from '@pickup/core/runs/standing';
import { seoulMoment, weekdayOf, type Day } from '@pickup/core/seoul-time';
import { planRun } from '@pickup/core/timetable/plan';
import { departureOn } from '@pickup/core/timetable/times';

/** A run as a phone with no calendar must take it: the route's timetable still holds. */
export function usualRun(route: Route, day: Day, closed = false): RunPlan {
  const timetables = [{ id: route.timetableId, fromDay: null, toDay: null }];
  return planRun(route, { day, closed, timetables, runExceptions: [] });
}

/** A board kept from an earlier day as today begins: all wait again, but for those still aboard. */
export function boardOnDay<Kept extends Board>(board: Kept, day: Day): Kept {
  if (board.day >= day) return board;
  const run = usualRun(board.route, day);
  const afresh = (rider: Rider): Rider =>
    isAboard(rider) ? rider : riderOf({ ...rider, events: [], onTrips: [] }, run, seoulMoment(day));
  return {
    ...board,
    ...run,
    trip: board.trip?.state === 'active' ? board.trip : null,
    van: { ...board.van, uncheckedTrip: null },
    students: board.students.map(afresh),
  };
}

export function runOnDay(run: Run, day: Day): Run {
  const van = { ...run.van, uncheckedTrip: null };
  if (run.aboard > 0) return { ...run, van };
  const departureTime = departureOn(run.route, weekdayOf(day));
  return { ...run, van, departureTime, trip: null, waiting: run.expected };
}
