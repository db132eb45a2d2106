import { ApiError, isErrorCode } from '@pickup/core/api-error';
import { applyTap } from '@pickup/core/runs/apply-tap';
import type { Board } from '@pickup/core/contract/board';
import { createSend, getSend } from '@pickup/core/contract/sends';
import { call, isRefusal } from '@/api/client';
import { ConnectionError } from '@/api/connection-error';
import { queryClient } from '@/api/queries';
import { trackEvent } from '@/api/track-event';
import { buzz } from '@/platform/haptics';
import { recorder } from '@/recording';
import { tapOf } from '../model/foresee';
import { boardQuery } from '../offline/use-board';
import { studentIdsOf, type PendingSend } from './pending-send';
import type { Receipt, SendPorts } from './send-machine';

const lookUp = ({ localId }: PendingSend): Promise<Receipt | null> =>
  call(getSend, { params: { id: localId } }).catch((error: unknown) => {
    if (isRefusal(error, 404)) return null;
    throw error;
  });

async function post(send: PendingSend): Promise<Receipt> {
  const { localId, routeId, type, tappedAt, receivedBy } = send;
  const studentIds = studentIdsOf(send);
  const ageMs = Math.max(0, Date.now() - tappedAt);
  const body = { localId, routeId, type, studentIds, ageMs, receivedBy };
  const notices = await call(createSend, { body });
  const skipped = studentIds
    .filter((id) => !notices.some(({ studentId }) => studentId === id))
    .map((studentId) => ({ studentId, reason: null }));
  // The answer shows who was left out; only the send's record says why.
  const explained = skipped.length > 0 ? await lookUp(send).catch(() => null) : null;
  return explained ?? { skipped };
}

function dropFixes({ type, localId }: PendingSend): void {
  if (type === 'boarding') recorder.startDropped(localId);
}

/** Joins the send machine to the server, the recorder and the phone. */
export const ports: SendPorts = {
  post,
  lookUp,
  problemOf(error) {
    if (error instanceof ApiError && error.status < 500) return error.code;
    return error instanceof ConnectionError && error.kind === 'offline'
      ? 'no_connection'
      : 'unknown';
  },
  onAsked(send) {
    buzz('send');
    // Android lets location updates start only while the app is in front, so this cannot wait.
    if (send.type === 'boarding') recorder.startTapped(send);
  },
  onCancelled(send) {
    buzz('cancel');
    dropFixes(send);
    trackEvent('notice_cancelled');
  },
  onCommitted(send, { skipped }) {
    const studentIds = studentIdsOf(send).filter(
      (id) => !skipped.some((it) => it.studentId === id),
    );
    if (send.type === 'boarding') recorder.startSent(send.localId);
    const tap = { ...tapOf(send), studentIds };
    queryClient.setQueryData<Board>(
      boardQuery(send.routeId).queryKey,
      (board) => board && { ...board, students: applyTap(board.students, tap, send.tappedAt) },
    );
    void queryClient.invalidateQueries();
  },
  onFailed(send) {
    buzz('failure');
    trackEvent('send_failed');
    if (!isErrorCode(send.problem ?? '')) return;
    dropFixes(send);
    void queryClient.invalidateQueries();
  },
  onDismissed: dropFixes,
};
