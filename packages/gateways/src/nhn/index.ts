import type { MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { MINUTE } from '@pickup/core/seoul-time';
import { turnedAway, UNAVAILABLE } from '../http.ts';
import { alimTalk, type TalkReport } from './alimtalk.ts';
import { talkReason, textReason } from './protocol.ts';
import { NhnSettings } from './settings.ts';
import { texts } from './texts.ts';

/** The request of one product or the other; `reason` is why AlimTalk was refused. */
interface Receipt {
  talkId?: string;
  textId?: string;
  reason?: string;
}

const accepted = (receipt: Receipt): Outcome => ({
  result: 'accepted',
  receipt: JSON.stringify(receipt),
});

/** NHN remembers an idempotency key for ten minutes. The rest is room for the repeat to get there. */
const SAFE_TO_REPEAT_FOR = 8 * MINUTE;

const DELIVERED = '1000';
/** Kakao has passed it on, and the phone may yet fetch it within three days. */
const UNCERTAIN = '3005';
const FALLBACK = { none: 'RSC01', handedOver: 'RSC04', failed: 'RSC05' };

/** Sends under the reference as idempotency key. Throws a ZodError for faulty settings. */
export function createDispatcher(
  environment: object,
  now = (): Date => new Date(),
): MessageDispatcher {
  const settings = NhnSettings.parse(environment);
  const talk = alimTalk(settings);
  const text = texts(settings);

  async function submit(message: OutgoingMessage, repeat = false): Promise<Outcome> {
    const asTalk = await talk.send(message);
    if (asTalk === 'sent before') return { result: 'accepted' };
    if (asTalk.requestId !== undefined) return accepted({ talkId: asTalk.requestId });

    // NHN falls back only for a request that it took. An earlier call may have sent this text.
    const asText = repeat ? asTalk : await text.send(message);
    return asText.requestId === undefined
      ? { result: 'failed', reason: asText.reason }
      : accepted({ textId: asText.requestId, reason: asTalk.reason });
  }

  async function outcomeOf(report: TalkReport): Promise<Outcome> {
    const { messageStatus, resultCode, resendStatus, resendResultCode, resendRequestId } = report;
    if (resultCode === DELIVERED) return { result: 'kakao' };
    const reason = resultCode ? talkReason(resultCode) : undefined;
    if (resendStatus === FALLBACK.handedOver && resendRequestId) {
      return { reason, ...(await text.outcome(resendRequestId)) };
    }
    if (resendStatus === FALLBACK.failed) {
      return { result: 'failed', reason: resendResultCode ? textReason(resendResultCode) : reason };
    }
    const over = Boolean(resultCode) || messageStatus === 'FAILED' || messageStatus === 'CANCEL';
    return { result: over && resendStatus === FALLBACK.none ? 'failed' : 'accepted', reason };
  }

  async function follow({ talkId, textId, reason }: Receipt): Promise<Outcome> {
    if (textId) return { reason, ...(await text.outcome(textId)) };
    const report = talkId && (await talk.report(talkId));
    if (!report) return { result: 'accepted' };
    const outcome = await outcomeOf(report);
    const mayYetArrive = outcome.result === 'failed' && report.resultCode === UNCERTAIN;
    return mayYetArrive ? { result: 'accepted' } : outcome;
  }

  return {
    send: (message, handover) =>
      submit(message, handover?.repeat).catch((error: unknown) => {
        if (turnedAway(error)) return UNAVAILABLE;
        throw error;
      }),

    async lookup(attempt) {
      if (attempt.receipt) return follow(JSON.parse(attempt.receipt) as Receipt);

      const talkId = await talk.find(attempt);
      const receipt = { talkId, textId: talkId ? undefined : await text.find(attempt) };
      if (talkId ?? receipt.textId) return { ...accepted(receipt), ...(await follow(receipt)) };
      const age = now().getTime() - attempt.sentAt.getTime();
      return age < SAFE_TO_REPEAT_FOR ? null : { result: 'accepted' };
    },
  };
}
