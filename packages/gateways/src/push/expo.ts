import type { ExpoAddress } from '@pickup/core/contract/push';
import type { Outcome } from '@pickup/core/dispatcher';
import { ALARM_CHANNEL, type Push } from '@pickup/core/pusher';
import DataLoader from 'dataloader';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { UNAVAILABLE } from '../http.ts';
import { reasonsOf } from '../reasons.ts';
import { TIME_TO_LIVE_SECONDS, type Agent } from './protocol.ts';

/** The library sets no time limit, so a few requests that hang must not take every place. */
const REQUESTS_AT_ONCE = 100;

const reasonFor = reasonsOf('Expo', {
  recipient_removed: ['DeviceNotRegistered'],
  gateway_unavailable: ['MessageRateExceeded', 'ExpoError', 'ProviderError'],
  bad_credentials: ['InvalidCredentials', 'MismatchSenderId'],
});

const failure = ({ details }: ExpoPushErrorReceipt): Outcome => ({
  result: 'failed',
  reason: reasonFor(details?.error ?? 'error'),
});

const alarmFor = ({ token }: ExpoAddress, { title, body, tag }: Push): ExpoPushMessage => ({
  to: token,
  title,
  body,
  tag,
  collapseId: tag,
  ttl: TIME_TO_LIVE_SECONDS,
  priority: 'high',
  sound: 'default',
  interruptionLevel: 'time-sensitive',
  channelId: ALARM_CHANNEL,
});

const isUnauthorised = (error: unknown): boolean =>
  error instanceof Error && 'statusCode' in error && error.statusCode === 401;

interface ExpoSender {
  send: (address: ExpoAddress, push: Push) => Promise<Outcome>;
  /** `push` means that Apple or Google has taken it. */
  lookUp: (ticketId: string) => Promise<Outcome>;
}

export function expoSender(accessToken: string | undefined, agent: Agent | undefined): ExpoSender {
  const expo = new Expo({ accessToken, httpAgent: agent, maxConcurrentRequests: REQUESTS_AT_ONCE });

  async function readReceipts(ticketIds: readonly string[]): Promise<Outcome[]> {
    const receipts = await expo.getPushNotificationReceiptsAsync([...ticketIds]);
    return ticketIds.map((id) => {
      const receipt = receipts[id];
      if (!receipt) return { result: 'accepted' };
      return receipt.status === 'ok' ? { result: 'push' } : failure(receipt);
    });
  }
  const receipts = new DataLoader(readReceipts, {
    cache: false,
    maxBatchSize: Expo.pushNotificationReceiptChunkSizeLimit,
  });

  return {
    // One to a request: Expo refuses a whole batch that holds a token of another project.
    async send(address, push) {
      try {
        const [ticket] = await expo.sendPushNotificationsAsync([alarmFor(address, push)]);
        if (!ticket) return UNAVAILABLE;
        return ticket.status === 'ok'
          ? { result: 'accepted', receipt: ticket.id }
          : failure(ticket);
      } catch (error) {
        return isUnauthorised(error)
          ? { result: 'failed', reason: 'bad_credentials' }
          : UNAVAILABLE;
      }
    },
    lookUp: (ticketId) => receipts.load(ticketId),
  };
}
