import { abandonBatch, sendBatch, type Receipt } from '@pickup/core/contract/crew-log';
import { limitPerMinute } from '../../access/rate-limit.ts';
import { inOrder } from '../../db/in-order.ts';
import { takingTurns } from '../../db/turns.ts';
import type { Feature } from '../../http/feature.ts';
import { perform } from '../runs/index.ts';
import { applyBatch } from './apply-batch.ts';
import { abandon, lockLog, readLog } from './outcomes.ts';
import { receiptFor } from './receipt.ts';

/** As many as one person may send singly. */
const ENTRIES_PER_MINUTE = 1200;

export const crewLog: Feature = (api, services) => {
  const limitEntries = limitPerMinute(ENTRIES_PER_MINUTE * services.settings.RATE_LIMIT_FACTOR);
  // One holds the person's lock and the next stands ready; any more wait without a connection.
  const inTurn = takingTurns(2);

  api.serve(sendBatch, async (call) => {
    const { caller, params, body } = call;
    await Promise.all(body.entries.map(() => limitEntries(caller.id)));
    const batch = { academyId: caller.academyId, batchId: params.id };
    const apply = (): Promise<Receipt> =>
      perform(services, call, (act) => applyBatch({ ...act, batchId: params.id }, body.entries));
    return inTurn(caller.id, () => services.recentBoards.keepFrom(batch, apply));
  });

  api.serve(abandonBatch, (call) =>
    inTurn(call.caller.id, () =>
      perform(services, call, async (act) => {
        const [, , { outcomes }] = await inOrder(
          () => lockLog(act),
          () => abandon(act, call.params.id),
          () => readLog(act, call.params.id, call.body.localIds),
        );
        return receiptFor(act, outcomes, []);
      }),
    ),
  );
};
