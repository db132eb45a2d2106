import { found } from '@pickup/core/api-error';
import { getTrip, listTrips } from '@pickup/core/contract/trips';
import { recordLocationViews } from '../../audit/location-views.ts';
import type { Feature } from '../../http/feature.ts';
import { isOnRecord, selectEvents, selectTrips } from '../runs/index.ts';
import { readPath } from '../tracking/index.ts';
import { alertsOfTrip, sightingsOfTrip, vanChangesOfTrip } from './trip-happenings.ts';

export const serveTrips: Feature = (api, services) => {
  api.serve(listTrips, ({ query, today, inAcademy }) =>
    inAcademy((db) =>
      selectTrips(db)
        .where('day', '=', query.date || today)
        .where(isOnRecord)
        .orderBy('startedAt', 'desc')
        .execute(),
    ),
  );

  api.serve(getTrip, ({ params: { id }, caller, now, inAcademy }) =>
    inAcademy(async (db) => {
      const [trip, events, points, alerts, sightings, vanChanges] = await Promise.all([
        selectTrips(db)
          .select(['plate', 'driverName'])
          .select(['departedByName', 'beltsConfirmedByName', 'emptyConfirmedByName'])
          .where('id', '=', id)
          .executeTakeFirst(),
        selectEvents(db).where('tripId', '=', id).execute(),
        readPath(db, services, id),
        alertsOfTrip(db, id),
        sightingsOfTrip(db, id),
        vanChangesOfTrip(db, id),
      ]);
      if (points.length > 0) await recordLocationViews(db, caller, [id], now);
      return { ...found(trip), events, points, alerts, sightings, vanChanges };
    }),
  );
};
