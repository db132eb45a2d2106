import type { Direction, Ride } from '../contract/roster-entities.ts';
import { EVERY_DAY, inWeekOrder, shareADay } from '../timetable/weekdays.ts';
import { Fault } from './problems.ts';
import type { TimetableDraft } from './routes/draft.ts';
import { recognise } from './routes/name-index.ts';
import type { Placement } from './routes/place-rides.ts';
import type { RouteRecord } from './routes/records.ts';
import type { RideEntry } from './sheet/entry.ts';

/** Where a file's rides go. */
export interface Places extends Placement {
  draft: TimetableDraft;
}

type Days = Pick<Ride, 'weekdays' | 'weekdaysStated'>;

/** The days on which a child takes any of these rides. With none, the guess of all seven. */
function daysOf(rides: readonly Ride[]): Days {
  if (rides.length === 0) return { weekdays: [...EVERY_DAY], weekdaysStated: false };
  return {
    weekdays: inWeekOrder(rides.flatMap(({ weekdays }) => weekdays)),
    weekdaysStated: rides.every(({ weekdaysStated }) => weekdaysStated),
  };
}

/** A stated ride on a route. The stop and days that the row leaves blank come from the rides that it replaces. */
export function ridesOnRoute(
  places: Places,
  route: RouteRecord,
  stated: RideEntry,
  replaced: readonly Ride[],
): Ride[] {
  const onRoute = replaced.filter(({ routeId }) => routeId === route.id);
  const usual = onRoute.length > 0 ? onRoute : replaced;
  const way =
    stated.direction ?? (onRoute[0] ? places.draft.directionOf(onRoute[0]) : route.direction);
  const direction = onRoute.some((it) => !it.direction) && way === route.direction ? null : way;
  const days = stated.weekdays
    ? { weekdays: stated.weekdays, weekdaysStated: true }
    : daysOf(usual);

  const stopOn = (day: number): string =>
    stated.stopName ||
    ((usual.find(({ weekdays }) => weekdays.includes(day)) ?? usual[0])?.stopName ?? '');
  const rides = Array.from(Map.groupBy(days.weekdays, stopOn), ([stopName, weekdays]) => {
    const call = { stopName, time: stated.time, direction: way };
    const visit = stopName ? places.visitFor(route, call, onRoute) : undefined;
    const { weekdaysStated } = days;
    return {
      routeId: route.id,
      visitId: visit?.id ?? null,
      stopName: visit?.stopName ?? '',
      direction,
      weekdays,
      weekdaysStated,
    };
  });

  // One of a child's stops, named with no weekdays, says nothing against their others.
  const isOneOfTheirs = onRoute.some(({ visitId }) => visitId === rides[0]?.visitId);
  return !stated.weekdays && isOneOfTheirs && onRoute.length > 1 ? onRoute : rides;
}

/** The child's own ride that a row repeats word for word, as an export does. */
function repeatedRide(
  { draft }: Places,
  stated: RideEntry,
  own: readonly Ride[],
): Ride | undefined {
  if (stated.time ?? stated.class) return undefined;
  const ride = own.find(
    (it) =>
      draft.routeOf(it).name === stated.routeName &&
      draft.directionOf(it) === stated.direction &&
      it.stopName === stated.stopName &&
      stated.weekdays?.join() === (it.weekdaysStated ? it.weekdays.join() : undefined),
  );
  if (!ride) return undefined;
  const route = draft.routeOf(ride);
  const visit = route.visits.find(({ id }) => id === ride.visitId);
  recognise(route, route.name);
  if (visit) recognise(visit, visit.stopName);
  return ride;
}

function ridesFor(places: Places, stated: RideEntry, own: readonly Ride[]): Ride[] {
  const { draft } = places;
  const goingWay = (way: Direction | null): Ride[] =>
    own.filter((ride) => !way || (draft.directionOf(ride) ?? way) === way);
  const route = places.routeFor(stated, goingWay(stated.direction));
  if (route)
    return ridesOnRoute(places, route, stated, goingWay(stated.direction ?? route.direction));

  // The row names no run, so the child stays on theirs, and only the stop and days can change.
  const vehicle = draft.findVehicle(stated.routeName);
  const kept = goingWay(stated.direction).filter(
    (ride) => !vehicle || draft.routeOf(ride).vehicleId === vehicle.id,
  );
  return [...Map.groupBy(kept, (ride) => draft.directionOf(ride))].flatMap(([direction, rides]) =>
    rides.flatMap((ride, index) => {
      const isNewDay = (day: number): boolean =>
        index === 0 && !daysOf(rides).weekdays.includes(day);
      const weekdays =
        stated.weekdays?.filter((day) => ride.weekdays.includes(day) || isNewDay(day)) ?? null;
      return ridesOnRoute(places, draft.routeOf(ride), { ...stated, direction, weekdays }, [ride]);
    }),
  );
}

/** Makes one of rides that differ only in their weekdays. A run sees a child once. */
export function combined(rides: readonly Ride[]): Ride[] {
  const alike = Map.groupBy(rides, (it) =>
    [it.routeId, it.visitId, it.direction, it.stopName].join(),
  );
  const distinct = [...alike.values()].flatMap((same) =>
    same[0] ? { ...same[0], ...daysOf(same) } : [],
  );
  const twice = distinct.find((ride, index) =>
    distinct
      .slice(0, index)
      .some((it) => it.routeId === ride.routeId && shareADay(it.weekdays, ride.weekdays)),
  );
  if (twice) throw new Fault('two_stops', twice.stopName);
  return distinct;
}

/** What a file says of one child's rides. */
export interface Statement {
  rides: readonly RideEntry[];
  /** The directions in which these are all the child's rides. In others they replace only their own days. */
  covered: ReadonlySet<Direction | null>;
}

/** A child's rides as a file would have them. What cannot be placed is added to `remarks`. */
export function mergeRides(
  places: Places,
  own: readonly Ride[],
  { rides, covered }: Statement,
  remarks: Fault[],
): Ride[] {
  const { draft } = places;
  const stated: Ride[] = [];
  // Beside a row that names a van, one that names none cannot mean the child's old rides.
  const namesVan = rides.some(({ routeName }) => routeName);
  for (const ride of rides) {
    const repeated = repeatedRide(
      places,
      ride,
      own.filter((it) => !stated.includes(it)),
    );
    const placed = repeated
      ? [repeated]
      : ridesFor(places, ride, namesVan && !ride.routeName ? [] : own);
    if (placed.length === 0) remarks.push(new Fault('no_route', ride.stopName));
    stated.push(...placed);
  }

  const untouched = own.flatMap((ride) => {
    const way = draft.directionOf(ride);
    const sameWay = stated.filter((it) => draft.directionOf(it) === way);
    const rivals = [...sameWay, ...stated.filter(({ routeId }) => routeId === ride.routeId)];
    const weekdays = ride.weekdays.filter((day) => !rivals.some((it) => it.weekdays.includes(day)));
    if (covered.has(way) || weekdays.length === 0) return [];
    return {
      ...ride,
      weekdays,
      weekdaysStated: ride.weekdaysStated || weekdays.length < EVERY_DAY.length,
    };
  });
  return combined([...untouched, ...stated]);
}
