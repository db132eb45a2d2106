import { createRoute, deleteRoute, listRoutes, updateRoute } from '@pickup/core/contract/routes';
import { requireRoute, selectRoutes } from '../../access/route-reach.ts';
import type { Feature } from '../../http/feature.ts';
import { changeRoute, retireRoute } from './change-route.ts';
import { serveSubstitutes } from './substitutes.ts';

export { addStops } from './stops.ts';

export const routes: Feature = (api) => {
  api.serve(listRoutes, ({ caller, today, inAcademy }) =>
    inAcademy((db) => selectRoutes(db, caller, today).execute()),
  );

  api.serve(createRoute, ({ body, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { id } = await db
        .insertInto('route')
        .values({ name: body.name })
        .returning('id')
        .executeTakeFirstOrThrow();
      await changeRoute(db, id, body, today);
      return requireRoute(db, caller, today, id);
    }),
  );

  api.serve(updateRoute, ({ params: { id }, body, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      await changeRoute(db, id, body, today);
      return requireRoute(db, caller, today, id);
    }),
  );

  api.serve(deleteRoute, ({ params, now, inAcademy }) =>
    inAcademy((db) => retireRoute(db, params.id, now)),
  );

  serveSubstitutes(api);
};
