import { Route } from '@pickup/core/contract/roster-entities';
import { createRoute, deleteRoute, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { requireRoute, selectRoutes } from '../../access/route-reach.ts';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Feature } from '../../http/feature.ts';
import { requireVersion, withVersion } from '../../http/version.ts';
import { changeRoute, retireRoute } from './change-route.ts';
import { serveSubstitutes } from './substitutes.ts';

export { addStops } from './stops.ts';

export const routes: Feature = (api) => {
  api.serve(listRoutes, async ({ caller, today, inAcademy }) => {
    const listed = await inAcademy((db) => selectRoutes(db, caller, today).execute());
    return listed.map((route) => withVersion(Route, route));
  });

  api.serve(createRoute, ({ body, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { id } = await db
        .insertInto('route')
        .values({ name: body.name })
        .returning('id')
        .executeTakeFirstOrThrow();
      await changeRoute(db, id, body, today);
      return withVersion(Route, await requireRoute(db, caller, today, id));
    }),
  );

  api.serve(
    updateRoute,
    ({ params: { id }, body: { version, ...change }, caller, today, inAcademy }) =>
      inAcademy(async (db) => {
        await lockRoster(db);
        requireVersion(Route, await requireRoute(db, caller, today, id), version);
        await changeRoute(db, id, change, today);
        return withVersion(Route, await requireRoute(db, caller, today, id));
      }),
  );

  api.serve(deleteRoute, ({ params, now, inAcademy }) =>
    inAcademy((db) => retireRoute(db, params.id, now)),
  );

  serveSubstitutes(api);
};
