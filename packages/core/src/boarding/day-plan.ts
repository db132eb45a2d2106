import type { DayException, Ride } from '../contract/roster-entities.ts';
import { weekdayOf, type Day } from '../seoul-time.ts';

export interface DayPlan {
  expectedToday: boolean;
  stopName: string;
  /** The day's exceptions that bear on this route. */
  exceptions: DayException[];
}

interface Schedule {
  rides: readonly Ride[];
  /** The child's exceptions that cover the day. */
  exceptions: readonly DayException[];
}

/** Whether and where a route should expect a child on a day. */
export function planDay(
  child: Schedule,
  { routeId, day, closed }: { routeId: string; day: Day; closed: boolean },
): DayPlan {
  const weekday = weekdayOf(day);
  const rides = child.rides.filter((ride) => ride.routeId === routeId);
  const usual = rides.find(({ weekdays }) => weekdays.includes(weekday));
  const exceptions = child.exceptions.filter(
    (exception) =>
      exception.routeId === null ||
      exception.routeId === routeId ||
      exception.insteadOfRouteId === routeId,
  );
  const visit = exceptions.findLast(
    (exception) => exception.kind === 'other_ride' && exception.routeId === routeId,
  );
  const movedAway = exceptions.some(({ insteadOfRouteId }) => insteadOfRouteId === routeId);
  const missing = exceptions.some(({ kind }) => kind === 'absence' || kind === 'no_show');
  const scheduled = usual !== undefined && !closed && !movedAway;

  return {
    expectedToday: (visit !== undefined || scheduled) && !missing,
    stopName: visit?.stopName ?? (usual ?? rides[0])?.stopName ?? '',
    exceptions,
  };
}
