import { Name } from '../contract/fields.ts';
import type { Direction, Ride } from '../contract/roster-entities.ts';
import type { NamedRoute } from '../contract/roster-files.ts';
import { keyOf, saysNothing } from './cells.ts';
import { Fault } from './problems.ts';
import type { RideEntry } from './read-row.ts';

const WORD: Record<Direction, string> = { to_academy: '등원', from_academy: '하원' };
const NO_VAN =
  /^(?:(?:도보|자가|자차|개별)(?:등원|하원|등하원|귀가)?|미이용|미탑승|안탐|walks?|no)$/;

function directionIn(name: string): Direction | null {
  const [to, from] = [/등하?원/.test(name), name.includes('하원')];
  if (to === from) return null;
  return to ? 'to_academy' : 'from_academy';
}

export interface RouteFinder {
  /** Show it every ride of the file before asking for the first. */
  notice: (ride: RideEntry) => void;
  /** The route that a cell means, made if it is missing; null where the child takes no van. */
  find: (ride: RideEntry, ridden: readonly Ride[]) => NamedRoute | null;
  made: NamedRoute[];
}

export function routeFinder(known: readonly NamedRoute[], newId: () => string): RouteFinder {
  const byName = Map.groupBy(known, ({ name }) => keyOf(name));
  const named = (name: string): NamedRoute[] => byName.get(keyOf(name)) ?? [];
  const uses = new Map<string, Set<Direction | null>>();
  const made: NamedRoute[] = [];

  /** A file that lists 1호차 under both 등원 and 하원 means two runs. */
  const namesOneRun = (name: string): boolean => uses.get(keyOf(name))?.size === 1;

  function candidatesFor({ routeName, direction }: RideEntry): NamedRoute[] {
    if (!direction) return named(routeName);
    const directed = [...named(routeName), ...named(routeName + WORD[direction])].filter(
      (route) => route.direction === direction,
    );
    if (directed.length > 0) return directed;
    const undirected = namesOneRun(routeName) ? named(routeName) : [];
    return [...undirected, ...named(routeName + WORD[direction])].filter(
      (route) => !route.direction,
    );
  }

  function make({ routeName, direction }: RideEntry): NamedRoute {
    const taken = !namesOneRun(routeName) || named(routeName).length > 0;
    const longer = direction && taken ? `${routeName} ${WORD[direction]}` : routeName;
    const name = Name.safeParse(longer).data ?? routeName;
    const route = { id: newId(), name, direction: direction ?? directionIn(name) };
    byName.set(keyOf(name), [...named(name), route]);
    made.push(route);
    return route;
  }

  return {
    made,
    notice({ routeName, direction }) {
      const key = keyOf(routeName);
      uses.set(key, (uses.get(key) ?? new Set<Direction | null>()).add(direction));
    },
    find(entry, ridden) {
      const { routeName, stopName, weekdays } = entry;
      if (!routeName) return null;
      const candidates = candidatesFor(entry);
      if (candidates.length < 2) {
        const noVan = saysNothing(routeName) || NO_VAN.test(keyOf(routeName));
        return candidates[0] ?? (noVan ? null : make(entry));
      }
      // Of several routes with one name, only the child's own rides can tell which is meant.
      const own = ridden.filter(({ routeId }) => candidates.some(({ id }) => id === routeId));
      const same = own.find(
        (ride) =>
          keyOf(ride.stopName) === keyOf(stopName) && ride.weekdays.join() === weekdays?.join(),
      );
      const meant = same ?? (own.length === 1 ? own[0] : undefined);
      const route = candidates.find(({ id }) => id === meant?.routeId);
      if (!route) throw new Fault('ambiguous_route', routeName);
      return route;
    },
  };
}
