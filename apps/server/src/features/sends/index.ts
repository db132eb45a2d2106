import { ApiError, found } from '@pickup/core/api-error';
import { closeTrip, createSend, getSend, withdrawEvent } from '@pickup/core/contract/sends';
import { requireRoute } from '../../access/route-reach.ts';
import type { Feature } from '../../http/feature.ts';
import { closeForgottenTrip } from './close-forgotten-trip.ts';
import { commitSend } from './commit-send.ts';
import { findSend, resultOf } from './send-record.ts';
import { withdraw } from './withdraw.ts';

export const sends: Feature = (api, services) => {
  api.serve(createSend, async ({ body, caller, inAcademy }) => {
    const { notices, skipped } = await inAcademy((db) => commitSend(db, services, caller, body));
    // Thrown after the commit, so that the refusal is remembered like any other answer.
    if (skipped[0] && skipped.length === body.studentIds.length)
      throw new ApiError(skipped[0].reason);
    return notices;
  });

  api.serve(getSend, ({ params, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const send = found(await findSend(db, params.id));
      await requireRoute(db, caller, today, send.routeId);
      return resultOf(db, send);
    }),
  );

  api.serve(withdrawEvent, ({ params, caller, inAcademy }) =>
    inAcademy((db) => withdraw(db, services, caller, params.id)),
  );

  api.serve(closeTrip, ({ params, body, caller, inAcademy }) =>
    inAcademy((db) => closeForgottenTrip(db, services, caller, { tripId: params.id, ...body })),
  );
};
