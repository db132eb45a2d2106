import { minutesOf } from '../../timetable/times.ts';
import { keyOf } from '../sheet/cells.ts';
import type { RideEntry } from '../sheet/entry.ts';
import { directionIn, vanIn } from '../sheet/van-words.ts';
import type { TimetableDraft } from './draft.ts';
import { addTo } from './name-index.ts';
import type { NamedRoutes } from './named-routes.ts';
import { CLASS_LINKS, plannedTimes, type ClassRecord, type RouteRecord } from './records.ts';
import {
  LONGEST_MINUTES_BETWEEN_STOPS,
  splitRuns,
  type TimedRide,
  type TimedRun,
} from './split-runs.ts';

/** Drop-offs and pick-ups this close together leave no time to go back in between, so they are a loop. */
const LOOP_MINUTES_APART = 10;

/** Gives a route to each ride whose sheet says when the van calls. */
export function* placeTimedRides(
  draft: TimetableDraft,
  named: NamedRoutes,
  rides: readonly TimedRide[],
  classOf: ReadonlyMap<RideEntry, ClassRecord>,
): Generator<void, Map<RideEntry, RouteRecord>> {
  const placed = new Map<RideEntry, RouteRecord>();
  const runsOn = new Map<RouteRecord, TimedRun[]>();

  function minutesApart(route: RouteRecord, { first, last }: TimedRun): number {
    const planned = plannedTimes(route);
    const known = (planned.length > 0 ? planned : [route.departureTime ?? []].flat()).map(
      minutesOf,
    );
    const minutes = runsOn.get(route)?.flatMap((run) => [run.first, run.last]) ?? known;
    return Math.max(0, Math.min(...minutes) - last, first - Math.max(...minutes));
  }

  function fits(route: RouteRecord, run: TimedRun): boolean {
    const [ride] = run.rides;
    const others = runsOn.get(route) ?? [];
    if (others.some(({ rides: [other] }) => other.direction === ride.direction)) return false;
    const classId = ride.direction && route[CLASS_LINKS[ride.direction]];
    const isUntimed = others.length === 0 && plannedTimes(route).length === 0;
    if (classId && classId === classOf.get(ride)?.id && isUntimed) return true;
    const goesThatWay =
      others.length === 0 && (route.direction ?? ride.direction) === ride.direction;
    return (
      minutesApart(route, run) <= (goesThatWay ? LONGEST_MINUTES_BETWEEN_STOPS : LOOP_MINUTES_APART)
    );
  }

  /** `isOnlyRun` says that the file has no other run of this name and direction. */
  function routeFor(run: TimedRun, isOnlyRun: boolean): RouteRecord {
    const [ride] = run.rides;
    const namesVan = draft.isVan(ride.routeName);
    const [namesake, rival] = isOnlyRun ? named.candidatesFor(ride) : [];
    if (
      namesake &&
      !rival &&
      (!namesVan || (plannedTimes(namesake).length === 0 && !namesake.departureTime))
    )
      return named.routeFor(ride, []);

    const known = draft.findVehicle(ride.routeName);
    const [nearest] = [...named.candidatesFor(ride), ...(known ? draft.routesOf(known) : [])]
      .filter((route) => fits(route, run))
      .sort((a, b) => minutesApart(a, run) - minutesApart(b, run));
    if (nearest) return nearest;

    const namesRun = !namesVan && (vanIn(ride.routeName) ?? directionIn(ride.routeName));
    if (isOnlyRun && namesRun && !rival) return named.routeFor(ride, []);
    return draft.addRoute({
      vehicleId: draft.vehicleFor(ride.routeName).id,
      direction: ride.direction ?? directionIn(ride.routeName),
    });
  }

  const byVanAndWay = Map.groupBy(rides, (ride) => [keyOf(ride.routeName), ride.direction].join());
  for (const runs of byVanAndWay.values().map(splitRuns)) {
    for (const run of runs) {
      const route = routeFor(run, runs.length === 1);
      addTo(runsOn, route, run);
      for (const ride of run.rides) {
        placed.set(ride, route);
        const lesson = classOf.get(ride);
        if (lesson && ride.direction) route[CLASS_LINKS[ride.direction]] = lesson.id;
      }
    }
    yield;
  }
  return placed;
}
