import type { Vehicle } from '@pickup/core/contract/academy';
import type { Ride, Route, Student } from '@pickup/core/contract/roster-entities';
import type { Substitute } from '@pickup/core/contract/routes';
import type { User } from '@pickup/core/contract/user';
import type { Versioned } from '@pickup/core/contract/version';
import { getOrAdd } from '@pickup/core/get-or-add';
import { nameSearch } from '@pickup/core/search';

/** A route with all that its line in the list shows. */
export interface RouteRow extends Versioned<Route> {
  vehicleName: string;
  /** Its own chaperones and its van's. */
  crewNames: string[];
  substitutes: Substitute[];
  rides: (Ride & { studentId: string })[];
}

interface Surroundings {
  staff: readonly User[];
  vehicles: readonly Vehicle[];
  ridesByRoute: ReadonlyMap<string, RouteRow['rides']>;
  substitutes: readonly Substitute[];
}

export function ridesByRouteOf(students: readonly Student[]): Surroundings['ridesByRoute'] {
  const byRoute = new Map<string, RouteRow['rides']>();
  for (const { id: studentId, rides } of students) {
    for (const ride of rides)
      getOrAdd(byRoute, ride.routeId, () => []).push({ ...ride, studentId });
  }
  return byRoute;
}

export function rowsOf(routes: readonly Versioned<Route>[], known: Surroundings): RouteRow[] {
  return routes.map((route) => {
    const vehicle = known.vehicles.find(({ id }) => id === route.vehicleId);
    const crewIds = [...route.chaperoneIds, ...(vehicle?.chaperoneIds ?? [])];
    return {
      ...route,
      vehicleName: vehicle?.name ?? '',
      crewNames: known.staff.flatMap(({ id, name }) => (crewIds.includes(id) ? name : [])),
      substitutes: known.substitutes.filter(({ routeId }) => routeId === route.id),
      rides: known.ridesByRoute.get(route.id) ?? [],
    };
  });
}

export const riderCount = (rows: readonly RouteRow[]): number =>
  new Set(rows.flatMap(({ rides }) => rides.map(({ studentId }) => studentId))).size;

/** The routes on which every word typed is found: in its name, time, van, crew or stops. */
export function searchRoutes(rows: readonly RouteRow[], typed: string): RouteRow[] {
  const words = typed.split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...rows];
  const namesOf = (row: RouteRow): string[] =>
    [row.name, row.departureTime ?? '', row.vehicleName].concat(row.crewNames, row.stops);
  const search = nameSearch(Array.from(new Set(rows.flatMap(namesOf)), (name) => ({ name })));
  const matches = words.map((word) => new Set(search(word).map(({ name }) => name)));
  return rows.filter((row) => matches.every((names) => namesOf(row).some((it) => names.has(it))));
}
