import type { Ride } from '../../contract/roster-entities.ts';
import type { RideEntry } from '../sheet/entry.ts';
import { tellsRun } from '../sheet/rides-on-day.ts';
import { classRun } from './class-runs.ts';
import { findClasses } from './classes.ts';
import type { TimetableDraft } from './draft.ts';
import { namedRoutes } from './named-routes.ts';
import type { RouteRecord } from './records.ts';
import { placeTimedRides } from './timed-runs.ts';
import type { TimedRide } from './split-runs.ts';
import { DIRECTION_WORDS } from '../sheet/van-words.ts';
import { shortened } from './run-name.ts';
import { visitFinder, type VisitFinder } from './visit-finder.ts';

export interface Placement {
  /**
   * The route that a ride means, for a child who has these rides. It is undefined where the row says
   * too little to move them: it names no van, or only the one that they take already.
   */
  routeFor: (ride: RideEntry, ridden: readonly Ride[]) => RouteRecord | undefined;
  visitFor: VisitFinder;
  lacksClassLength: boolean;
}

export interface RidesToPlace {
  stated: readonly RideEntry[];
  known: readonly Ride[];
  /** Those of the known rides whose children the file leaves out. */
  leftOut: readonly Ride[];
}

const isTimed = (ride: RideEntry): ride is TimedRide => ride.time !== null;

/** Works out a file's runs: from its times, or else its classes, or else the names that it gives. */
export function* placeRides(
  draft: TimetableDraft,
  rides: RidesToPlace,
  classMinutes: number,
): Generator<void, Placement> {
  const stated = rides.stated.filter(({ routeName }) => routeName);
  const named = namedRoutes(draft, stated, rides.known);
  yield;
  const { classOf, lacksLength } = findClasses(draft, stated, classMinutes);
  const timed = yield* placeTimedRides(draft, named, stated.filter(isTimed), classOf);

  function untimedRoute(ride: RideEntry, ridden: readonly Ride[]): RouteRecord | undefined {
    const { routeName, direction } = ride;
    const namesRoute = !draft.isVan(routeName) && named.candidatesFor(ride).length > 0;
    if (namesRoute) return named.routeFor(ride, ridden);

    const lesson = classOf.get(ride);
    if (direction && lesson) return classRun(draft, draft.vehicleFor(routeName), lesson, direction);
    if (direction && tellsRun(ride.class)) {
      const name = shortened(`${routeName} ${ride.class.name} ${DIRECTION_WORDS[direction]}`);
      return (
        draft.routesNamed(name)[0] ??
        draft.addRoute({ name, direction, vehicleId: draft.vehicleFor(routeName).id })
      );
    }

    const isTheirs = ({ id }: RouteRecord): boolean => ridden.some(({ routeId }) => routeId === id);
    const vehicle = draft.isVan(routeName) && draft.findVehicle(routeName);
    const takesThatVan = vehicle && draft.routesOf(vehicle).some(isTheirs);
    return takesThatVan && !named.candidatesFor(ride).some(isTheirs)
      ? undefined
      : named.routeFor(ride, ridden);
  }

  return {
    routeFor: (ride, ridden) =>
      ride.routeName ? (timed.get(ride) ?? untimedRoute(ride, ridden)) : undefined,
    visitFor: visitFinder(draft, timed, rides.leftOut),
    lacksClassLength: lacksLength,
  };
}
