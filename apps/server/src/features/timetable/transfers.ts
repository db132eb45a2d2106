import { ApiError } from '@pickup/core/api-error';
import type { Ride, Route } from '@pickup/core/contract/roster-entities';
import { transferRides } from '@pickup/core/contract/student-batches';
import { ridesOn } from '@pickup/core/timetable/carry/rides';
import { shareADay } from '@pickup/core/timetable/weekdays';
import { sql } from 'kysely';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Api } from '../../http/api.ts';
import { changeRides } from './change-rides.ts';
import { selectRides } from './rides.ts';
import { selectRoutes } from './select-routes.ts';

/** One child's rides, with those on one route put on another. */
function transferred(rides: readonly Ride[], from: Route, to: Route): Ride[] {
  const moving = rides.filter(({ routeId }) => routeId === from.id);
  const staying = rides.filter(({ routeId }) => routeId !== from.id);
  if (moving.length === 0) throw new ApiError('not_found');
  const daysTaken = staying.flatMap((ride) => (ride.routeId === to.id ? ride.weekdays : []));
  if (moving.some(({ weekdays }) => shareADay(weekdays, daysTaken))) {
    throw new ApiError('already_on_route');
  }
  return [
    ...staying,
    ...moving.map((ride) => ({
      ...ride,
      routeId: to.id,
      direction: ride.direction ?? from.direction,
    })),
  ];
}

export function serveTransfers(api: Api): void {
  api.serve(transferRides, ({ params, body, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { studentIds, toRouteId, day = today, fromDay } = body;
      await lockRoster(db);
      const routes = await selectRoutes(db)
        .where('id', 'in', [params.id, toRouteId])
        .where('deletedAt', 'is', null)
        .execute();
      const from = routes.find(({ id }) => id === params.id);
      const to = routes.find(({ id }) => id === toRouteId);
      if (!from || to?.timetableId !== from.timetableId) throw new ApiError('not_found');

      const { rows } = await selectRides(sql`student_id = any(${studentIds})
        and (select timetable_id from route where id = route_id) = ${from.timetableId}`).execute(
        db,
      );
      const ridesOf = Map.groupBy(ridesOn(rows, day), ({ studentId }) => studentId);
      const children = studentIds.map((id) => ({
        id,
        rides: transferred(ridesOf.get(id) ?? [], from, to),
      }));
      await changeRides(db, { today, day, fromDay }, children);
    }),
  );
}
