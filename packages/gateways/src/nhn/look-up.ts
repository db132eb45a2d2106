import type { Attempt, Outcome } from '@pickup/core/dispatcher';
import { nationalDigits } from '@pickup/core/phone';
import { UNAVAILABLE } from '../http.ts';
import type { AlimTalk, ListedTalk, TalkReport } from './alimtalk.ts';
import { DELIVERED, findTagged, isWhole, partsOf, talkReason, textReason } from './protocol.ts';
import { readReceipt } from './receipt.ts';
import type { ListedText, Texts } from './texts.ts';

export interface Products {
  talk: AlimTalk;
  text: Texts;
}

const UNDECIDED: Outcome = { result: 'accepted' };
/** Kakao has passed it on, and the phone may yet fetch it within three days. */
const UNCERTAIN = '3005';
const FALLBACK = { none: 'RSC01', handedOver: 'RSC04', failed: 'RSC05' };

/** What became of an attempt. Undefined if NHN lists nothing of its request. */
export async function lookUp(products: Products, attempt: Attempt): Promise<Outcome | undefined> {
  const { ticket, talkId, textId, reason } = readReceipt(attempt.receipt);

  const talkSearch = talkId ?? ticket;
  const talks = talkSearch ? await products.talk.list(talkSearch) : [];
  const talk = findTagged(talks, attempt.reference);
  if (talk) return { ...(await followTalk(products, talk, attempt)), parts: partsOf(talk) };
  // The one request that its ticket allows went without it.
  if (ticket && isWhole(talks)) return UNAVAILABLE;
  if (talks.length > 0) return UNDECIDED;

  const textSearch = textId ?? ticket;
  const texts = textSearch ? await products.text.list(textSearch) : [];
  const text = findTagged(texts, attempt.reference);
  return text && { reason, ...outcomeOfText(text) };
}

const isOver = ({ resultCode, messageStatus }: TalkReport): boolean =>
  Boolean(resultCode) || messageStatus === 'FAILED' || messageStatus === 'CANCEL';

async function followTalk(
  { talk, text }: Products,
  listed: ListedTalk,
  attempt: Attempt,
): Promise<Outcome> {
  if (!isOver(listed)) return UNDECIDED;
  const report = listed.resultCode === DELIVERED ? listed : await talk.report(listed);
  if (!report) return UNDECIDED;
  if (report.resultCode === DELIVERED) return { result: 'kakao' };
  const outcome = await followFallback(text, report, attempt);
  return outcome.result === 'failed' && report.resultCode === UNCERTAIN ? UNDECIDED : outcome;
}

async function followFallback(text: Texts, report: TalkReport, attempt: Attempt): Promise<Outcome> {
  const { resultCode, resendStatus, resendResultCode, resendRequestId } = report;
  const reason = resultCode ? talkReason(resultCode) : undefined;
  if (resendStatus === FALLBACK.handedOver && resendRequestId) {
    const texts = await text.list(resendRequestId);
    const fallback = texts.find((it) => it.recipientNo === nationalDigits(attempt.recipient));
    return fallback ? { reason, ...outcomeOfText(fallback) } : UNDECIDED;
  }
  if (resendStatus === FALLBACK.failed) {
    return { result: 'failed', reason: resendResultCode ? textReason(resendResultCode) : reason };
  }
  return isOver(report) && resendStatus === FALLBACK.none
    ? { result: 'failed', reason }
    : UNDECIDED;
}

function outcomeOfText({ resultCode, channel }: ListedText): Outcome {
  if (resultCode === DELIVERED) return { result: channel };
  return resultCode ? { result: 'failed', reason: textReason(resultCode) } : UNDECIDED;
}
