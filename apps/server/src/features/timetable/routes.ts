import { Route } from '@pickup/core/contract/roster-entities';
import { createRoute, deleteRoute, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { v7 as newId } from 'uuid';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { loadCalendar } from './calendar.ts';
import { addRoutes, changeRoute, holdRoute, retireRoute } from './change-route.ts';
import { routesOn } from './select-routes.ts';
import { requireTimetable, timetableIdOn } from './timetables.ts';

export function serveRoutes(api: Api): void {
  api.serve(listRoutes, ({ caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const routes = await routesOn(db, caller, today, await loadCalendar(db, today));
      return routes.map((route) => withVersion(Route, route));
    }),
  );

  api.serve(createRoute, ({ body: { timetableId: chosenId, ...details }, today, inAcademy }) =>
    inAcademy(async (db) => {
      await lockRoster(db);
      const timetableId = await (chosenId
        ? requireTimetable(db, chosenId)
        : timetableIdOn(db, today));
      const id = newId();
      await addRoutes(db, timetableId, [{ id, name: details.name, direction: null }]);
      return withVersion(Route, await changeRoute(db, await holdRoute(db, id), details));
    }),
  );

  api.serve(updateRoute, ({ params: { id }, body: { version, ...change }, inAcademy }) =>
    inAcademy(async (db) => {
      const route = await holdRoute(db, id);
      requireVersion(Route, route, version);
      return withVersion(Route, await changeRoute(db, route, change));
    }),
  );

  api.serve(deleteRoute, ({ params, now, inAcademy }) =>
    inAcademy((db) => retireRoute(db, params.id, now)),
  );
}
