import { abandonBatch, sendBatch, type Receipt } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import { listNotices } from '@pickup/core/contract/notices';
import { call } from '@/api/client';
import { seemsOutOfReach } from '@/api/contact';
import { expectEcho } from '@/api/echoes';
import { keyOf, queryClient } from '@/api/queries';
import { trackEvent } from '@/api/track-event';
import { keepAnswered, whileChanging } from '@/offline';
import { buzz } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { recorder } from '@/recording';
import { callForPress } from './call-for-press';
import type { LogPorts } from './crew-log';
import { isCancellable, isWaiting, mayStartTrip, type LogEntry } from './entry';
import { tellOfAnswers } from './guide-recorder';

/** A delivery report may have brought a notice sooner, and knows it better. */
function listNotice(notice: Notice): void {
  queryClient.setQueryData<Notice[]>(
    keyOf(listNotices, { query: { routeId: notice.routeId ?? '' } }),
    (listed) =>
      listed && (listed.some(({ id }) => id === notice.id) ? listed : [...listed, notice]),
  );
}

function onReceipt(receipt: Receipt, answered: readonly LogEntry[]): void {
  keepAnswered(receipt.boards);
  receipt.notices.forEach(listNotice);
  tellOfAnswers(recorder, receipt, answered);
  const isPlainTap = (entry: LogEntry): boolean => entry.deed.kind === 'tap' && !isWaiting(entry);
  const saysItAll = answered.every(isPlainTap) && !receipt.outcomes.some(({ refusal }) => refusal);
  if (!saysItAll) void queryClient.invalidateQueries();
}

/** Joins the log to the server, the recorder and the phone. */
export const ports: Omit<LogPorts, 'shelf'> = {
  send(id, entries) {
    expectEcho(id);
    return whileChanging(() => call(sendBatch, { params: { id }, body: { entries } }));
  },
  abandon: (id, localIds) => call(abandonBatch, { params: { id }, body: { localIds } }),
  seemsOutOfReach,
  newId,
  now: () => Date.now(),
  onReceipt,
  onMade({ localId, deed }) {
    if (deed.kind === 'tap') buzz('send');
    // Android lets location updates start only while the app is in front, so this cannot wait.
    if (mayStartTrip(deed)) recorder.startTapped({ localId, routeId: deed.routeId });
  },
  onDropped(entry) {
    if (mayStartTrip(entry.deed)) recorder.startDropped(entry.localId);
    if (!isCancellable(entry)) return;
    buzz('cancel');
    trackEvent('notice_cancelled');
  },
  onFailed() {
    buzz('failure');
    trackEvent('send_failed');
  },
  onReachable: callForPress,
};
