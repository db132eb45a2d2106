import type { Ride } from '../../contract/roster-entities.ts';
import {
  byId,
  linkedClassIds,
  ROUTE_DETAILS,
  type ClassRecord,
  type RouteRecord,
  type TimetableRecord,
  type VisitRecord,
} from '../routes/records.ts';
import { fieldChange, isChange, putBack, type FieldChange } from './put-back.ts';

const VISIT_DETAILS = ['plannedTime', 'orderStated', 'importedTime'] as const;

interface RouteChange extends FieldChange<Pick<RouteRecord, (typeof ROUTE_DETAILS)[number]>> {
  id: string;
  /** Its visits from before, in their order from before. */
  visits: (FieldChange<Pick<VisitRecord, (typeof VISIT_DETAILS)[number]>> & { id: string })[];
}

/** What an import did to a timetable. It names no child, and no stop, which may be a child's home. */
export interface TimetableChange {
  /** Of vehicles, classes, routes and visits alike. */
  addedIds: string[];
  droppedRouteIds: string[];
  droppedClasses: ClassRecord[];
  routes: RouteChange[];
}

const idsIn = ({ vehicles, classes, routes }: TimetableRecord): Set<string> =>
  new Set(
    [...vehicles, ...classes, ...routes, ...routes.flatMap(({ visits }) => visits)].map(
      ({ id }) => id,
    ),
  );

export function timetableChange(before: TimetableRecord, after: TimetableRecord): TimetableChange {
  const remaining = idsIn(after);
  const routesAfter = byId(after.routes);
  const linkIfKept = (id: string | null): string | null => (id && remaining.has(id) ? id : null);
  const routes = before.routes.map((old) => {
    // A dropped route stays as it was, but for the classes that were dropped with it.
    const route = routesAfter.get(old.id) ?? {
      ...old,
      bringsClassId: linkIfKept(old.bringsClassId),
      takesHomeClassId: linkIfKept(old.takesHomeClassId),
    };
    const visitsAfter = byId(route.visits);
    const visits = old.visits.map((visit) => ({
      id: visit.id,
      ...fieldChange(visit, visitsAfter.get(visit.id) ?? visit, VISIT_DETAILS),
    }));
    return { id: old.id, ...fieldChange(old, route, ROUTE_DETAILS), visits };
  });
  return {
    addedIds: [...remaining.difference(idsIn(before))],
    droppedRouteIds: before.routes.flatMap(({ id }) => (remaining.has(id) ? [] : id)),
    droppedClasses: before.classes.filter(({ id }) => !remaining.has(id)),
    routes: routes.filter((route) => isChange(route) || route.visits.some(isChange)),
  };
}

export const changesTimetable = ({ addedIds, droppedRouteIds, routes }: TimetableChange): boolean =>
  addedIds.length + droppedRouteIds.length + routes.length > 0;

/**
 * A timetable, given with the routes that an import dropped, as it was before that import. What the
 * import added stays only where one of `rides`, or a trip, has come to need it.
 */
export function undoTimetable(
  current: TimetableRecord,
  change: TimetableChange,
  rides: readonly Ride[],
): TimetableRecord {
  const added = new Set(change.addedIds);
  const ridden = new Set(rides.flatMap(({ routeId, visitId }) => [routeId, visitId]));
  const stays = ({ id }: { id: string }): boolean => !added.has(id) || ridden.has(id);
  const changes = byId(change.routes);
  const classes = [...current.classes, ...change.droppedClasses];
  const existing = new Set([...classes, ...current.vehicles].map(({ id }) => id));
  const ifExists = (id: string | null): string | null => (id && existing.has(id) ? id : null);

  const routes = current.routes
    .filter((route) => stays(route) || route.needed)
    .map((now) => {
      const own = changes.get(now.id);
      const oldVisits = own?.visits ?? [];
      const route = putBack(now, own);
      const visits = route.visits.filter(stays);
      const visitsById = byId(visits);
      const oldIds = byId(oldVisits);
      return {
        ...route,
        vehicleId: ifExists(route.vehicleId),
        bringsClassId: ifExists(route.bringsClassId),
        takesHomeClassId: ifExists(route.takesHomeClassId),
        // Only a change of times can have changed the order.
        visits: oldVisits.some(isChange)
          ? [
              ...oldVisits.flatMap((old) => {
                const visit = visitsById.get(old.id);
                return visit ? putBack(visit, old) : [];
              }),
              ...visits.filter(({ id }) => !oldIds.has(id)),
            ]
          : visits,
      };
    });

  const linked = linkedClassIds(routes);
  return {
    ...current,
    routes,
    classes: classes.filter(({ id }) => !added.has(id) || linked.has(id)),
  };
}
