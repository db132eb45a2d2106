import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { composeMessage, type Wording } from '@pickup/core/messages/compose';
import { explainFailure, isTrouble } from '@pickup/core/messages/fail-reasons';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { TEST_LINK_TOKEN } from '@pickup/core/test-link';
import { LINK_PATH } from '../../../access/guardian-link.ts';

const WAIT_FOR_REPORT = 2 * MINUTE;

/** Notices about nobody: an arrival and, if the server's address is known, a boarding with a link. */
export function testWordings(publicUrl?: string): Wording[] {
  const facts = { occurredAt: new Date(), variables: { academy: '발송 시험', student: '테스트' } };
  const arrival = composeMessage({ ...facts, type: 'arrival' });
  if (!publicUrl) return [arrival];
  const link = `${publicUrl}${LINK_PATH}#${TEST_LINK_TOKEN}`;
  return [arrival, composeMessage({ ...facts, type: 'boarding' }, link)];
}

/** Sends a message with no database, and waits a while for its report. */
export async function sendTestMessage(
  dispatcher: MessageDispatcher,
  recipient: string,
  wording: Wording,
  say: (line: string) => void,
): Promise<Outcome> {
  const sentAt = new Date();
  const reference = randomUUID();
  const message: OutgoingMessage = { ...wording, reference, recipient, fallback_sms: true };
  const unknown = (error: unknown): Outcome => {
    say(`The gateway gave no clear answer: ${String(error)}`);
    return { result: 'accepted' };
  };

  say(`Sending: ${message.text}`);
  const prepared = await dispatcher.prepare?.(message);
  if (prepared?.result === 'failed') return prepared;
  let receipt = prepared?.receipt;
  let outcome = await dispatcher.send(message, { receipt }).catch(unknown);

  if (outcome.result === 'accepted') say('Waiting for the delivery report…');
  const deadline = Date.now() + WAIT_FOR_REPORT;
  while (outcome.result === 'accepted' && dispatcher.lookup && Date.now() < deadline) {
    await sleep(SECOND);
    receipt = outcome.receipt ?? receipt;
    const attempt = { reference, recipient, sentAt, receipt };
    outcome = (await dispatcher.lookup(attempt).catch(unknown)) ?? outcome;
  }
  return outcome;
}

export function explainOutcome({ result, reason }: Outcome): string {
  switch (result) {
    case 'kakao':
      return 'Delivered by KakaoTalk.';
    case 'sms':
    case 'lms':
      return isTrouble(reason)
        ? `Delivered by ${result.toUpperCase()}, not by KakaoTalk. ${explainFailure(reason, 'en')}`
        : `Delivered by ${result.toUpperCase()}. If this phone has KakaoTalk, check the channel and its templates.`;
    case 'call':
    case 'call_answered':
    case 'push':
      return 'Delivered.';
    case 'failed':
      return `Not delivered. ${explainFailure(reason, 'en')}`;
    case 'accepted':
      return `${explainFailure('unconfirmed', 'en')} Check the phone and the gateway’s console.`;
  }
}
