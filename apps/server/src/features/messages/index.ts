import {
  getGatewayState,
  getNoticeCounts,
  getNoticeLog,
  listNotices,
  resendNotice,
} from '@pickup/core/contract/notices';
import type { Feature } from '../../http/feature.ts';
import { countMessages } from './counts.ts';
import { currentTrouble } from './current-trouble.ts';
import { readLog } from './log.ts';
import { servePushAddresses } from './push-addresses.ts';
import { resend } from './resend.ts';
import { todaysNotices } from './todays-notices.ts';

export { startDelivery } from './delivery/worker.ts';
export { narrowUnsentNews } from './narrow-unsent-news.ts';
export { noticesOfEvents, queueMessages, wakeDelivery, type MessageDraft } from './outbox.ts';
export { reachesOfIncident } from './reaches.ts';
export { withdrawNotices } from './withdraw.ts';

export const messages: Feature = (api, services) => {
  api.serve(listNotices, ({ query, caller, now, inAcademy }) =>
    inAcademy((db) => todaysNotices(db, caller, now, query)),
  );

  api.serve(getNoticeLog, ({ query, today, inAcademy }) =>
    inAcademy((db) => readLog(db, query, today)),
  );

  api.serve(resendNotice, ({ params, inAcademy }) =>
    inAcademy((db) => resend(db, services, params.id)),
  );

  api.serve(getNoticeCounts, ({ today, inAcademy }) =>
    inAcademy((db) => countMessages(db, today, services.settings)),
  );

  api.serve(getGatewayState, async ({ now, inAcademy }) => ({
    trouble: await inAcademy((db) => currentTrouble(db, now)),
  }));

  servePushAddresses(api, services);
};
