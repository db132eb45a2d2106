import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Attempt, MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { composeMessage } from '@pickup/core/messages/compose';

export const ON_KAKAO = '+821000001234';
export const SMS_ONLY = '+821000008234';
export const UNREACHABLE = '+821000009234';

export function boarding(recipient: string, student = '김민준', link?: string): OutgoingMessage {
  const variables = { academy: '한빛영어', student, stop: '푸른초 정문' };
  const wording = composeMessage({ type: 'boarding', occurredAt: new Date(), variables }, link);
  return { ...wording, reference: `${randomUUID()}-1`, recipient, fallback_sms: true };
}

export const tapOf = (children: number): OutgoingMessage[] =>
  Array.from({ length: children }, (_, index) => boarding(ON_KAKAO, `학생${index}`));

export type Prepared = OutgoingMessage & Attempt;

const unknown = (): Outcome => ({ result: 'accepted' });

/** Prepares the messages in one turn, as the worker does. */
export const prepareAll = (
  dispatcher: MessageDispatcher,
  messages: OutgoingMessage[],
): Promise<Prepared[]> =>
  Promise.all(
    messages.map(async (message) => {
      const prepared = await dispatcher.prepare?.(message);
      return { ...message, sentAt: new Date(), receipt: prepared?.receipt };
    }),
  );

export const sendAll = (dispatcher: MessageDispatcher, attempts: Prepared[]): Promise<Outcome[]> =>
  Promise.all(attempts.map((it) => dispatcher.send(it, { receipt: it.receipt }).catch(unknown)));

/** Looks up an attempt of unknown fate at most this many times, and repeats it where that is allowed. */
export async function followUp(
  dispatcher: MessageDispatcher,
  attempt: Prepared,
  lookups = 200,
): Promise<Outcome> {
  let { receipt } = attempt;
  let outcome = unknown();
  for (let made = 0; outcome.result === 'accepted' && made < lookups; made++) {
    await sleep(10);
    receipt = outcome.receipt ?? receipt;
    const found = await dispatcher.lookup?.({ ...attempt, receipt }).catch(unknown);
    const repeated =
      found === null && (await dispatcher.send(attempt, { receipt, repeat: true }).catch(unknown));
    outcome = found ?? (repeated && repeated.result !== 'failed' ? repeated : unknown());
  }
  return outcome;
}

/** Takes one attempt to its outcome by the worker's rules. */
export async function deliver(
  dispatcher: MessageDispatcher,
  message: OutgoingMessage,
  lookups?: number,
): Promise<Outcome> {
  const prepared = await dispatcher.prepare?.(message);
  if (prepared?.result === 'failed') return prepared;
  const sentAt = new Date();
  const outcome = await dispatcher.send(message, { receipt: prepared?.receipt }).catch(unknown);
  if (outcome.result !== 'accepted') return outcome;
  const receipt = outcome.receipt ?? prepared?.receipt;
  return followUp(dispatcher, { ...message, sentAt, receipt }, lookups);
}

/** Makes the next attempt, if the gateway was the cause of this one's failure. */
export const retryIfDue = async (
  dispatcher: MessageDispatcher,
  message: OutgoingMessage,
  outcome: Outcome,
): Promise<Outcome> =>
  outcome.reason === 'gateway_unavailable'
    ? deliver(dispatcher, { ...message, reference: `${randomUUID()}-2` })
    : outcome;
