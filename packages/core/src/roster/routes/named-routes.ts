import type { Direction, Ride } from '../../contract/roster-entities.ts';
import { Fault } from '../problems.ts';
import { keyOf } from '../sheet/cells.ts';
import type { RideEntry } from '../sheet/entry.ts';
import { DIRECTION_WORDS, directionIn, vanIn } from '../sheet/van-words.ts';
import type { TimetableDraft } from './draft.ts';
import { recognise } from './name-index.ts';
import type { RouteRecord } from './records.ts';
import { shortened } from './run-name.ts';

export interface NamedRoutes {
  /** The known routes that a ride's cell may mean. */
  candidatesFor: (ride: RideEntry) => readonly RouteRecord[];
  /** The one that it does mean for a child who has these rides. It is made if it is missing. */
  routeFor: (ride: RideEntry, ridden: readonly Ride[]) => RouteRecord;
}

/** Finds routes by what a file calls them. `knownRides` show which routes are driven both ways. */
export function namedRoutes(
  draft: TimetableDraft,
  statedRides: readonly RideEntry[],
  knownRides: readonly Ride[],
): NamedRoutes {
  const driven = new Set(knownRides.map(({ routeId, direction }) => [routeId, direction].join()));
  const uses = new Map<string, Set<Direction | null>>();
  for (const { routeName, direction } of statedRides) {
    const key = keyOf(routeName);
    uses.set(key, (uses.get(key) ?? new Set<Direction | null>()).add(direction));
  }

  const namesLoop = (name: string): boolean => /순환|하원.*등원|등원.*하원/.test(name);
  /** A file that lists 1호차 under both 등원 and 하원 means two runs. */
  const namesOneRun = (name: string): boolean =>
    uses.get(keyOf(name))?.size === 1 || namesLoop(name);

  function candidatesFor({ routeName, direction }: RideEntry): readonly RouteRecord[] {
    const exact = draft.routesNamed(routeName);
    if (!direction) return exact;
    const suffixed = draft.routesNamed(routeName + DIRECTION_WORDS[direction]);
    const directed = [...exact, ...suffixed].filter(
      (route) => route.direction === direction || driven.has([route.id, direction].join()),
    );
    if (directed.length > 0) return [...new Set(directed)];
    return [...(namesOneRun(routeName) ? exact : []), ...suffixed].filter((it) => !it.direction);
  }

  function make({ routeName, direction }: RideEntry): RouteRecord {
    const taken = !namesOneRun(routeName) || draft.routesNamed(routeName).length > 0;
    const suffixed = direction && taken;
    const name = suffixed ? shortened(`${routeName} ${DIRECTION_WORDS[direction]}`) : routeName;
    return draft.addRoute({
      name,
      direction: namesLoop(name) && !suffixed ? null : (direction ?? directionIn(name)),
      vehicleId: vanIn(name) || draft.isVan(routeName) ? draft.vehicleFor(routeName).id : null,
    });
  }

  function find(ride: RideEntry, ridden: readonly Ride[]): RouteRecord {
    const candidates = candidatesFor(ride);
    if (candidates.length < 2) return candidates[0] ?? make(ride);
    // Of several routes with one name, only the child's own rides can tell which is meant.
    const own = ridden.filter(({ routeId }) => candidates.some(({ id }) => id === routeId));
    const same = own.find(
      ({ stopName, weekdays }) =>
        keyOf(stopName) === keyOf(ride.stopName) && weekdays.join() === ride.weekdays?.join(),
    );
    const meant = same ?? (own.length === 1 ? own[0] : undefined);
    const route = candidates.find(({ id }) => id === meant?.routeId);
    if (!route) throw new Fault('ambiguous_route', ride.routeName);
    return route;
  }

  return {
    candidatesFor,
    routeFor(ride, ridden) {
      const route = find(ride, ridden);
      recognise(route, route.name);
      return route;
    },
  };
}
