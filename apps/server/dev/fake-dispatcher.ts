import type { MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { fitsOneSms, toSmsText } from '@pickup/gateways/sms-text';
import { LRUCache } from 'lru-cache';

export type Channel = 'kakao' | 'sms';

/** Numbers whose last four digits begin with 8 are not on KakaoTalk; with 9, nothing reaches them. */
function channelOf(recipient: string): Channel | null {
  const digit = recipient.at(-4);
  if (digit === '9') return null;
  return digit === '8' ? 'sms' : 'kakao';
}

/** A gateway that sends nothing. `onDelivered` hears what a phone would have received. */
export function createFakeDispatcher(
  onDelivered?: (message: OutgoingMessage, channel: Channel) => void | Promise<void>,
): MessageDispatcher {
  const outcomes = new LRUCache<string, Outcome>({ max: 10_000 });
  return {
    async send(message) {
      const earlier = outcomes.get(message.reference);
      if (earlier) return earlier;

      const channel = channelOf(message.recipient);
      const isLong = channel === 'sms' && !fitsOneSms(toSmsText(message.text));
      const outcome: Outcome = channel
        ? { result: isLong ? 'lms' : channel }
        : { result: 'failed', reason: 'unreachable' };
      outcomes.set(message.reference, outcome);
      if (channel) await onDelivered?.(message, channel);
      return outcome;
    },
    // It forgets at a restart, so it can never promise that a repeat is safe.
    lookup: ({ reference }) => Promise.resolve(outcomes.get(reference) ?? { result: 'accepted' }),
  };
}
