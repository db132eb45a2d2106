import type { Ride } from '../contract/roster-entities.ts';
import { keyOf } from './cells.ts';
import { Fault } from './problems.ts';
import { EVERY_DAY } from '../timetable/weekdays.ts';

/** A ride as a file states it. An empty stop or null weekdays leave those as they are. */
export interface StatedRide {
  routeId: string;
  stopName: string;
  weekdays: number[] | null;
}

/** One child's stop on one route, by weekday. */
type Week = Map<number, string>;

function mergeWeek(before: Week, rides: readonly StatedRide[]): Week {
  const knownStops = [...before.values()];
  const spellings = [...knownStops, ...rides.map(({ stopName }) => stopName)];
  const stated = rides.map(({ stopName, weekdays }) => ({
    stop: spellings.find((stop) => keyOf(stop) === keyOf(stopName)) ?? stopName,
    weekdays,
  }));

  const undated = stated.find(({ stop, weekdays }) => stop && !weekdays)?.stop ?? '';
  const rival = stated.find(({ stop }) => undated && stop && stop !== undated);
  if (rival) throw new Fault('two_stops', rival.stop);

  const given: Week = new Map();
  for (const { stop, weekdays } of stated) {
    for (const day of weekdays ?? []) {
      const other = given.get(day) ?? '';
      if (stop && other && stop !== other) throw new Fault('two_stops', stop);
      given.set(day, stop || other);
    }
  }

  // Stated weekdays replace those of their stop, or of the whole route where they name no stop.
  const restated = (known: string): boolean =>
    stated.some(({ stop, weekdays }) => weekdays && (stop === known || !stop));
  const week = new Map([...before].filter(([, stop]) => !restated(stop)));
  for (const [day, stop] of given) week.set(day, stop || (before.get(day) ?? knownStops[0] ?? ''));

  // A new stop with no weekdays takes over the days that the child rides.
  const days = week.size > 0 ? [...week.keys()] : EVERY_DAY;
  const settled = week.size > 0 && (!undated || [...week.values()].includes(undated));
  return settled ? week : new Map(days.map((day) => [day, undated]));
}

/** A child's rides with a file's laid over them. Routes that the file leaves out stay as they are. */
export function mergeRides(known: readonly Ride[], stated: readonly StatedRide[]): Ride[] {
  const routeIds = new Set([...known, ...stated].map(({ routeId }) => routeId));
  return [...routeIds].flatMap((routeId) => {
    const onRoute = (ride: StatedRide): boolean => ride.routeId === routeId;
    const before = known
      .filter(onRoute)
      .flatMap(({ stopName, weekdays }) => weekdays.map((day) => [day, stopName] as const));
    const week = mergeWeek(new Map(before), stated.filter(onRoute));
    return [...new Set(week.values())].map((stopName) => ({
      routeId,
      visitId: known.find((ride) => onRoute(ride) && ride.stopName === stopName)?.visitId ?? null,
      stopName,
      direction: known.find(onRoute)?.direction ?? null,
      weekdaysStated:
        stated.some((ride) => onRoute(ride) && ride.weekdays) ||
        known.some((ride) => onRoute(ride) && ride.weekdaysStated),
      weekdays: EVERY_DAY.filter((day) => week.get(day) === stopName),
    }));
  });
}

const rideKey = ({ routeId, stopName, weekdays }: Ride): string =>
  [routeId, weekdays.join(''), stopName].join(' ');

export const sameRides = (some: readonly Ride[], others: readonly Ride[]): boolean =>
  some.map(rideKey).sort().join('\n') === others.map(rideKey).sort().join('\n');
