import type { Outcome } from '@pickup/core/dispatcher';
import { turnedAway, UNAVAILABLE } from '../http.ts';
import { reasonsOf } from '../reasons.ts';
import { refusalCode, type Report } from './api.ts';

const listedReason = reasonsOf('SOLAPI', {
  unreachable: ['3104', '3107', '3040', '3043'],
  bad_number: ['3010', '3032'],
  template_rejected: ['1042', '1043', '3103', '3105'],
  channel_rejected: ['1041', '3101', '3106'],
  sender_unregistered: ['1062', '2062'],
  balance_empty: ['1030', '2230', 'NotEnoughBalance'],
  bad_credentials: [
    '1020',
    'InvalidAPIKey',
    'InvalidApiKey',
    'SignatureDoesNotMatch',
    'RequestTimeTooSkewed',
  ],
  address_refused: ['Forbidden'],
  gateway_unavailable: ['1024', '2024', '3024', 'DeletedGroup'],
});

// The documents describe a daily quota but give no code for it.
export const reasonFor = (code: string): string =>
  /quota/i.test(code) ? 'quota_spent' : listedReason(code);

/** SOLAPI does not say why a group failed. */
export const GROUP_FAILED: Outcome = { result: 'failed', reason: 'batch_failed' };

/** For an error after which nothing can have been sent. */
export function failureFrom(error: unknown): Outcome {
  const code = refusalCode(error);
  return code && !turnedAway(error) ? { result: 'failed', reason: reasonFor(code) } : UNAVAILABLE;
}

/** The message is in its group, and has gone no further. */
export const ADDED = '2000';
const DELIVERED = '4000';
const UNDECIDED = [ADDED, '3000', '3014'];

function channelOf({ type, replacement, voiceReplied }: Report): Outcome['result'] {
  if (type === 'VOICE') return voiceReplied ? 'call_answered' : 'call';
  if (type === 'SMS') return 'sms';
  // A replacement has Kakao's wording, which never fits one SMS.
  return type === 'ATA' && !replacement ? 'kakao' : 'lms';
}

export function outcomeOf(report: Report): Outcome {
  const { status, statusCode, replacement } = report;
  if (status !== 'COMPLETE' || !statusCode) return { result: 'accepted' };
  if (statusCode === DELIVERED) return { result: channelOf(report) };

  // Kakao's code beside a replacement says nothing of the SMS, which may well have arrived.
  const smsUntold = replacement && statusCode.startsWith('31');
  const failed = /^[1-3]\d{3}$/.test(statusCode) && !UNDECIDED.includes(statusCode) && !smsUntold;
  return failed ? { result: 'failed', reason: reasonFor(statusCode) } : { result: 'accepted' };
}
