import { ApiError } from '@pickup/core/api-error';
import { Route } from '@pickup/core/contract/roster-entities';
import {
  createRoute,
  deleteRoute,
  listRoutes,
  updateRoute,
  type NewRoute,
  type RouteChange,
} from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { alike } from '@pickup/core/timetable/carry/edit';
import { editedPartOf } from '@pickup/core/timetable/carry/route';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../../db/database.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { loadCalendar } from './calendar.ts';
import { carryNewRoute, carryRouteDeletion, carryRouteEdit } from './carry-routes.ts';
import { addRoutes, changeRoute, holdRoute, retireRoute } from './change-route.ts';
import { forgetMissedEdits } from './missed-edits.ts';
import { removeEndedRides } from './rides.ts';
import { requireCounterpart, routesOn } from './select-routes.ts';
import { requireTimetable, timetableIdFrom, timetableIdOn } from './timetables.ts';

function isLater(fromDay: Day | undefined, today: Day): fromDay is Day {
  if (fromDay && fromDay < today) throw new ApiError('day_passed');
  return Boolean(fromDay) && fromDay !== today;
}

/** The route on which a change must be made for it to hold from a day. */
async function holdFrom(
  db: Db,
  route: Route,
  fromDay: Day | undefined,
  today: Day,
): Promise<Route> {
  if (!isLater(fromDay, today)) return route;
  const timetableId = await timetableIdFrom(db, fromDay, today);
  return holdRoute(db, await requireCounterpart(db, route.id, timetableId));
}

async function timetableFor(
  db: Db,
  { fromDay, timetableId }: NewRoute,
  today: Day,
): Promise<string> {
  if (isLater(fromDay, today)) return timetableIdFrom(db, fromDay, today);
  return timetableId ? (await requireTimetable(db, timetableId)).id : timetableIdOn(db, today);
}

async function addRoute(db: Db, input: NewRoute, today: Day): Promise<Route> {
  const { timetableId, fromDay, ...details } = input;
  const id = newId();
  await lockRoster(db);
  const bare = { id, name: details.name, direction: null };
  await addRoutes(db, await timetableFor(db, input, today), [bare]);
  const route = await changeRoute(db, await holdRoute(db, id), details);
  await carryNewRoute(db, route, today);
  return route;
}

/** Many routes are confirmed in one press, without a look at the edits that each has missed. */
const onlyConfirms = (change: RouteChange): boolean =>
  Object.keys(change).every((field) => field === 'departureStated' || field === 'ridersConfirmed');

async function editRoute(db: Db, id: string, input: RouteChange, today: Day): Promise<Route> {
  const { version, fromDay, ...sent } = input;
  const route = await holdRoute(db, id);
  requireVersion(Route, route, version);
  const before = await holdFrom(db, route, fromDay, today);
  // What is planned for that day already must not be put back to how it is now.
  const change = before.id === id ? sent : editedPartOf(sent, route);
  if ((change.visits ?? change.stops) && !alike(before.visits, route.visits)) {
    throw new ApiError('differs_on_that_day');
  }
  await removeEndedRides(db, before.id, today);
  const isRetimed = (change.departureTime ?? before.departureTime) !== before.departureTime;
  const after = await changeRoute(
    db,
    before,
    isRetimed ? { ...change, departureStated: true } : change,
  );
  if (!onlyConfirms(sent)) await forgetMissedEdits(db, sql`route_id = ${after.id}`);
  await carryRouteEdit(db, { before, after, renamedStops: change.renamedStops }, today);
  return after;
}

export function serveRoutes(api: Api): void {
  api.serve(listRoutes, ({ query, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const routes = await routesOn(db, caller, today, await loadCalendar(db, query.day || today));
      return routes.map((route) => withVersion(Route, route));
    }),
  );

  api.serve(createRoute, ({ body, today, inAcademy }) =>
    inAcademy(async (db) => withVersion(Route, await addRoute(db, body, today))),
  );

  api.serve(updateRoute, ({ params, body, today, inAcademy }) =>
    inAcademy(async (db) => withVersion(Route, await editRoute(db, params.id, body, today))),
  );

  api.serve(deleteRoute, ({ params, query, now, today, inAcademy }) =>
    inAcademy(async (db) => {
      const route = await holdFrom(db, await holdRoute(db, params.id), query.fromDay, today);
      await carryRouteDeletion(db, route, now);
      await retireRoute(db, route.id, now);
    }),
  );
}
