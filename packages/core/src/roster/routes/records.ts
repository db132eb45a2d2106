import type { Route, Visit } from '../../contract/roster-entities.ts';
import type { Class } from '../../contract/timetables.ts';

/** Something that files go on calling by its old name after it was renamed in the app. */
export interface Recognisable {
  importedAs: string[];
}

export interface VehicleRecord extends Recognisable {
  id: string;
  name: string;
  seats: number | null;
}

export type ClassRecord = Omit<Class, 'timetableId'>;

export interface VisitRecord extends Omit<Visit, 'stopId'>, Recognisable {
  /** A new stop has none yet. */
  stopId?: string;
  /** The time that a file last gave, which the app may have corrected since. */
  importedTime: string | null;
}

/** What an import can change of a route, besides its visits. */
export const ROUTE_DETAILS = [
  'name',
  'direction',
  'departureTime',
  'departureStated',
  'vehicleId',
  'bringsClassId',
  'takesHomeClassId',
] as const;

export interface RouteRecord
  extends Pick<Route, 'id' | (typeof ROUTE_DETAILS)[number]>, Recognisable {
  visits: VisitRecord[];
  /** It is on a trip, or some coming day counts on it, so it stays even with no riders. */
  needed: boolean;
}

/** One timetable, with the academy's vehicles. */
export interface TimetableRecord {
  vehicles: VehicleRecord[];
  classes: ClassRecord[];
  routes: RouteRecord[];
}

export const CLASS_LINKS = {
  to_academy: 'bringsClassId',
  from_academy: 'takesHomeClassId',
} as const;

export const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

export const plannedTimes = ({ visits }: Pick<RouteRecord, 'visits'>): string[] =>
  visits.flatMap(({ plannedTime }) => plannedTime ?? []).sort();

export const linkedClassIds = (routes: readonly RouteRecord[]): Set<string | null> =>
  new Set(routes.flatMap((route) => [route.bringsClassId, route.takesHomeClassId]));
