import type { Direction, Ride, Route } from '@pickup/core/contract/roster-entities';
import { byDeparture, departureOn, shiftVisits } from '@pickup/core/timetable/times';
import { EVERY_DAY } from '@pickup/core/timetable/weekdays';

const FRIDAY = 5;

/** A ride, with what its route says of it. */
export interface WeekRide extends Ride {
  route: Route;
  direction: Direction | null;
}

/** In the order of the day. */
export function weekRidesOf(rides: readonly Ride[], routes: readonly Route[]): WeekRide[] {
  return rides
    .flatMap((ride) => {
      const route = routes.find(({ id }) => id === ride.routeId);
      return route ? { ...ride, route, direction: ride.direction ?? route.direction } : [];
    })
    .sort((a, b) => byDeparture(a.route, b.route));
}

/** Monday to Friday, and each weekend day that has one of these rides. */
export const weekdaysShown = (rides: readonly Ride[]): number[] =>
  EVERY_DAY.filter((day) => day <= FRIDAY || rides.some(({ weekdays }) => weekdays.includes(day)));

/** 15:20 at the stop, or 15:05~ where only the departure is known. A guess ends in `?`. */
export function timeOn({ route, visitId, weekdaysStated }: WeekRide, weekday: number): string {
  const departure = departureOn(route, weekday);
  const own = route.visits.filter(({ id }) => id === visitId);
  const [visit] = shiftVisits(own, route.departureTime, departure);
  if (visit?.plannedTime) {
    return visit.plannedTime + (visit.orderStated && weekdaysStated ? '' : '?');
  }
  if (departure) return departure + (route.departureStated && weekdaysStated ? '~' : '?');
  return weekdaysStated ? '●' : '?';
}
