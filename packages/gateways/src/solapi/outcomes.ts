import type { Outcome } from '@pickup/core/dispatcher';
import { reasonsOf } from '../reasons.ts';
import type { Report } from './api.ts';

const listedReason = reasonsOf('SOLAPI', {
  unreachable: ['3104', '3107', '3040', '3043'],
  bad_number: ['3010', '3032'],
  template_rejected: ['1042', '1043', '3103', '3105'],
  channel_rejected: ['1041', '3101', '3106'],
  sender_unregistered: ['1062', '2062'],
  balance_empty: ['1030', '2230', 'NotEnoughBalance'],
  bad_credentials: ['1020', 'InvalidAPIKey', 'SignatureDoesNotMatch', 'RequestTimeTooSkewed'],
  gateway_unavailable: ['1024', '2024', '3024'],
});

// The documents describe a daily quota but give no code for it.
export const reasonFor = (code: string): string =>
  /quota/i.test(code) ? 'quota_spent' : listedReason(code);

const DELIVERED = '4000';
const UNDECIDED = ['2000', '3000', '3014'];

export function outcomeOf({ status, statusCode, type, replacement }: Report): Outcome {
  if (status !== 'COMPLETE' || !statusCode) return { result: 'accepted' };
  if (statusCode === DELIVERED) return { result: type === 'ATA' && !replacement ? 'kakao' : 'sms' };

  // Kakao's code beside a replacement says nothing of the SMS, which may well have arrived.
  const smsUntold = replacement && statusCode.startsWith('31');
  const failed = /^[1-3]\d{3}$/.test(statusCode) && !UNDECIDED.includes(statusCode) && !smsUntold;
  return failed ? { result: 'failed', reason: reasonFor(statusCode) } : { result: 'accepted' };
}
