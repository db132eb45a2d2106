import { Direction, type Ride } from '../../contract/roster-entities.ts';
import { addMinutes } from '../../timetable/times.ts';
import { MINUTES_TO_STOP } from './classes.ts';
import { recognise } from './name-index.ts';
import {
  byId,
  CLASS_LINKS,
  linkedClassIds,
  plannedTimes,
  type RouteRecord,
  type TimetableRecord,
  type VisitRecord,
} from './records.ts';
import { runName } from './run-name.ts';

const USUAL_PICK_UP_MINUTES = 30;

function guessDeparture(route: RouteRecord, { classes }: TimetableRecord): string | null {
  const [firstCall] = plannedTimes(route);
  const ending = classes.find(({ id }) => id === route.takesHomeClassId)?.endTime;
  const starting = classes.find(({ id }) => id === route.bringsClassId)?.startTime;
  if (ending && ending <= (firstCall ?? ending)) return ending;
  if (firstCall) return addMinutes(firstCall, -MINUTES_TO_STOP);
  return starting ? addMinutes(starting, -USUAL_PICK_UP_MINUTES) : null;
}

interface Ridden {
  route: RouteRecord;
  rides: readonly Ride[];
}

const directionsOf = ({ route, rides }: Ridden): Set<Direction | null> =>
  new Set(rides.map(({ direction }) => direction ?? route.direction));

const outline = (route: RouteRecord): string =>
  [route.bringsClassId, route.takesHomeClassId, plannedTimes(route)[0]].join();

/** A route without the visits and classes that were made for nobody, or that have lost their children. */
function trimmed(now: Ridden, was: Ridden | undefined): RouteRecord {
  const kept = new Set([
    ...now.rides.map(({ visitId }) => visitId),
    ...(was?.route.visits ?? []).map(({ id }) => id),
  ]);
  const route = { ...now.route, visits: now.route.visits.filter(({ id }) => kept.has(id)) };
  const ridden = directionsOf(now);
  for (const direction of Direction.options) {
    const wasRidden = !was || directionsOf(was).has(direction);
    if (wasRidden && ridden.size > 0 && !ridden.has(direction) && !ridden.has(null))
      route[CLASS_LINKS[direction]] = null;
  }
  return route;
}

/** Where nothing says otherwise, a loop lets children off before it collects others: fewest ride at once. */
function guessOrder({ route, rides }: Ridden): VisitRecord[] {
  if (route.visits.some((visit) => visit.orderStated || visit.plannedTime)) return route.visits;
  const ridesAt = Map.groupBy(rides, ({ visitId }) => visitId);
  function shareGettingOn({ id }: VisitRecord): number {
    const own = ridesAt.get(id) ?? [];
    return own.filter(({ direction }) => direction === 'to_academy').length / own.length;
  }
  return route.visits.toSorted((a, b) => shareGettingOn(a) - shareGettingOn(b));
}

interface Stage {
  timetable: TimetableRecord;
  rides: readonly Ride[];
}

/**
 * Finishes a draft: names and times the runs that were worked out, and drops what has nobody left.
 * A route that a person or a sheet named is dropped only from a dated timetable.
 */
export function tidy(before: Stage, draft: Stage, isDated: boolean): TimetableRecord {
  const known = byId(before.timetable.routes);
  const ridesBefore = Map.groupBy(before.rides, ({ routeId }) => routeId);
  const ridesAfter = Map.groupBy(draft.rides, ({ routeId }) => routeId);

  const routes = draft.timetable.routes.flatMap((drafted) => {
    const old = known.get(drafted.id);
    const was = old && { route: old, rides: ridesBefore.get(old.id) ?? [] };
    const rides = ridesAfter.get(drafted.id) ?? [];
    const isWorkedOut = old ? old.name === runName(old, before.timetable) : drafted.name === '';
    const mayGo = !was || (was.rides.length > 0 && !drafted.needed && (isDated || isWorkedOut));
    if (rides.length === 0 && mayGo) return [];

    const route = trimmed({ route: drafted, rides }, was);
    if (old && outline(old) === outline(route)) return route;
    if (isWorkedOut) {
      const [direction = null, other] = directionsOf({ route, rides });
      if (rides.every((ride) => ride.direction)) route.direction = other ? null : direction;
      route.name = runName(route, draft.timetable);
      if (!old) route.visits = guessOrder({ route, rides });
    }
    if (!route.departureTime || !route.departureStated) {
      route.departureTime = guessDeparture(route, draft.timetable);
      route.departureStated = route.departureTime === null;
    }
    recognise(route, route.name);
    return route;
  });

  const [linked, wasLinked] = [linkedClassIds(routes), linkedClassIds(before.timetable.routes)];
  const knownClasses = byId(before.timetable.classes);
  const knownVehicles = byId(before.timetable.vehicles);
  const driving = new Set(routes.map(({ vehicleId }) => vehicleId));
  return {
    routes,
    classes: draft.timetable.classes.filter(
      ({ id }) => linked.has(id) || (knownClasses.has(id) && !wasLinked.has(id)),
    ),
    vehicles: draft.timetable.vehicles.filter(({ id }) => knownVehicles.has(id) || driving.has(id)),
  };
}
