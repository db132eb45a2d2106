import { ApiError, found } from '@pickup/core/api-error';
import { createSend, getSend, withdrawEvent } from '@pickup/core/contract/sends';
import { requireRoute } from '../../../access/route-reach.ts';
import type { Feature } from '../../../http/feature.ts';
import { perform } from '../act.ts';
import { commitSend } from './commit-send.ts';
import { resultOf, selectSend } from './send-record.ts';
import { withdraw } from './withdraw.ts';

export const serveTaps: Feature = (api, services) => {
  api.serve(createSend, async (call) => {
    const { notices, skipped } = await perform(services, call, (act) => commitSend(act, call.body));
    // Thrown after the commit, so that the refusal is remembered like any other answer.
    if (skipped[0] && skipped.length === call.body.studentIds.length) {
      throw new ApiError(skipped[0].reason);
    }
    return notices;
  });

  api.serve(getSend, ({ params, caller, today, inAcademy }) =>
    inAcademy(async (db) => {
      const { rows } = await selectSend(params.id).execute(db);
      const send = found(rows[0]);
      await requireRoute(db, caller, today, send.routeId);
      return resultOf(db, send);
    }),
  );

  api.serve(withdrawEvent, (call) =>
    perform(services, call, (act) => withdraw(act, call.params.id)),
  );
};
