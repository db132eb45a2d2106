import { ApiError, found } from '@pickup/core/api-error';
import { closeTrip, createSend, getSend, withdrawEvent } from '@pickup/core/contract/sends';
import { requireRoute } from '../../access/route-reach.ts';
import type { Feature } from '../../http/feature.ts';
import { closeForgottenTrip } from './close-forgotten-trip.ts';
import { commitSend } from './commit-send.ts';
import { findSend, resultOf } from './send-record.ts';
import { withdraw } from './withdraw.ts';

export const sends: Feature = (api, services) => {
  const { announce } = services.changes;

  api.serve(createSend, async ({ body, caller, inAcademy }) => {
    const { notices, skipped } = await inAcademy((db) => commitSend(db, services, caller, body));
    // Thrown after the commit, so that the refusal is remembered like any other answer.
    if (skipped[0] && skipped.length === body.studentIds.length)
      throw new ApiError(skipped[0].reason);
    announce({ academyId: caller.academyId, routeId: body.routeId });
    return notices;
  });

  api.serve(getSend, ({ params, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const send = found(await findSend(db, params.id));
      await requireRoute(db, caller, today, send.routeId);
      return resultOf(db, send);
    }),
  );

  api.serve(withdrawEvent, async ({ params, caller, inAcademy }) => {
    const { academyId, routeId } = await inAcademy((db) =>
      withdraw(db, services, caller, params.id),
    );
    announce({ academyId, routeId });
  });

  api.serve(closeTrip, async ({ params, body, caller, now, inAcademy }) => {
    const trip = await inAcademy((db) =>
      closeForgottenTrip(db, caller, { tripId: params.id, ...body, now }),
    );
    announce({ academyId: trip.academyId, routeId: trip.routeId });
    return trip;
  });
};
