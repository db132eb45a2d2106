import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import { minutesAfter } from '@pickup/core/timetable/times';

/**
 * Which of a day's rides a ride on `chosen` most likely replaces: one that goes the same way, and
 * of those the nearest in time. Failing times it is the last, since the ride home changes most.
 */
export function replacedRide(
  rides: readonly Ride[],
  routes: readonly Route[],
  chosen: Route,
): Ride | undefined {
  const routeOf = ({ routeId }: Ride): Route | undefined => routes.find(({ id }) => id === routeId);

  function goesTheSameWay(ride: Ride): boolean {
    const way = ride.direction ?? routeOf(ride)?.direction;
    return !way || !chosen.direction || way === chosen.direction;
  }

  function minutesApart(ride: Ride): number {
    const own = routeOf(ride)?.departureTime;
    return own && chosen.departureTime ? Math.abs(minutesAfter(own, chosen.departureTime)) : 0;
  }

  const likely = rides.filter(goesTheSameWay).sort((a, b) => minutesApart(b) - minutesApart(a));
  return rides.find(({ routeId }) => routeId === chosen.id) ?? likely.at(-1);
}
