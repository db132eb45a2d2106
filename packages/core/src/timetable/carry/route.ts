import type { Route, Visit } from '../../contract/roster-entities.ts';
import { RouteDetails, type RouteChange, type VisitInput } from '../../contract/routes.ts';
import { shiftVisits } from '../times.ts';
import { alike, carry, type Carried, type Edit } from './edit.ts';

const DETAILS = RouteDetails.keyof().options;

/** Visits are compared by their distance from the departure, so they move to one departure first. */
function carryVisits(edit: Edit<Route>, later: Route, departure: string | null): Carried<Visit[]> {
  const visitsOf = ({ visits, departureTime }: Route): Map<string, Visit> =>
    new Map(shiftVisits(visits, departureTime, departure).map((visit) => [visit.id, visit]));
  const [before, after, own] = [visitsOf(edit.before), visitsOf(edit.after), visitsOf(later)];

  function carryVisit(id: string): Carried<Visit>[] {
    const [was, is, kept] = [before.get(id), after.get(id), own.get(id) ?? after.get(id)];
    if (!kept) return [];
    if (!was || !is) return [{ value: kept, missed: false }];
    const stop = carry({ before: was.stopId, after: is.stopId }, kept.stopId);
    const time = carry({ before: was.plannedTime, after: is.plannedTime }, kept.plannedTime);
    const sameOrder = alike(order.value, [...after.keys()]);
    const orderStated = kept.orderStated || (sameOrder && is.orderStated);
    const value = { ...kept, stopId: stop.value, plannedTime: time.value, orderStated };
    return [{ value, missed: stop.missed || time.missed }];
  }

  const order = carry({ before: [...before.keys()], after: [...after.keys()] }, [...own.keys()]);
  const visits = order.value.flatMap(carryVisit);
  return {
    value: visits.map(({ value }) => value),
    missed: [order, ...visits].some(({ missed }) => missed),
  };
}

/** The change that carries an edit of a route to its counterpart in a later timetable. */
export function carryRoute(
  edit: Edit<Route>,
  later: Route,
): Carried<Omit<RouteChange, 'visits'> & { visits: Visit[] }> {
  const details = DETAILS.map((field) => ({
    field,
    ...carry({ before: edit.before[field], after: edit.after[field] }, later[field]),
  }));
  const changed = details.filter(({ field, value }) => !alike(value, later[field]));
  const change: RouteChange = Object.fromEntries(changed.map((it) => [it.field, it.value]));
  const { departureTime = later.departureTime } = change;
  // Whether a departure is stated belongs to its time, and is carried only with that.
  if (departureTime !== edit.after.departureTime) change.departureStated = later.departureStated;
  else if (departureTime !== later.departureTime)
    change.departureStated = edit.after.departureStated;
  const visits = carryVisits(edit, later, departureTime);
  return {
    value: { ...change, visits: visits.value },
    missed: [...details, visits].some(({ missed }) => missed),
  };
}

function repeats(sent: VisitInput, known?: Visit): boolean {
  const { id, stopName, plannedTime = known?.plannedTime, orderStated = true } = sent;
  const stopId = sent.stopId ?? known?.stopId;
  return alike({ ...known, id, stopId, stopName, plannedTime, orderStated }, known);
}

/** A form sends every field back. This leaves those that it changed. */
export function editedPartOf(change: RouteChange, route: Route): RouteChange {
  const { departureTime = route.departureTime, visits, stops, renamedStops } = change;
  const fields = DETAILS.filter((field) => field in change && !alike(change[field], route[field]));
  const known = shiftVisits(route.visits, route.departureTime, departureTime);
  const sameVisits =
    visits?.length === known.length && visits.every((sent, index) => repeats(sent, known[index]));
  return {
    ...Object.fromEntries(fields.map((field) => [field, change[field]])),
    visits: sameVisits ? undefined : visits,
    stops: alike(stops, route.stops) ? undefined : stops,
    renamedStops,
  };
}
