import { found } from '@pickup/core/api-error';
import { getTrip, listTrips, uploadPoints } from '@pickup/core/contract/trips';
import { recordLocationViews } from '../../audit/location-views.ts';
import type { Feature } from '../../http/feature.ts';
import { pathExtender, readPath } from './path.ts';
import { selectEvents, selectTrips } from './select-trips.ts';

export { readPath, selectEvents, selectTrips };

export const trips: Feature = (api, services) => {
  api.serve(listTrips, ({ query, today, inAcademy }) =>
    inAcademy((db) =>
      selectTrips(db)
        .where('day', '=', query.date || today)
        .orderBy('startedAt', 'desc')
        .execute(),
    ),
  );

  api.serve(getTrip, ({ params: { id }, caller, now, inAcademy }) =>
    inAcademy(async (db) => {
      const [trip, events, points] = await Promise.all([
        selectTrips(db).where('id', '=', id).executeTakeFirst(),
        selectEvents(db).where('tripId', '=', id).execute(),
        readPath(db, services, id),
      ]);
      if (points.length > 0) await recordLocationViews(db, caller, [id], now);
      return { ...found(trip), events, points };
    }),
  );

  const extendPath = pathExtender(services);
  api.serve(uploadPoints, async ({ params, body, caller, inAcademy }) => {
    const { stored, state, routeId } = await extendPath({ caller, inAcademy }, params.id, body);
    const { academyId } = caller;
    if (stored > 0) services.changes.announce({ academyId, routeId, positionOnly: true });
    return { stored, dropped: body.points.length - stored, state };
  });
};
