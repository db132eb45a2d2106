import { HOUR, MINUTE, seoulDay, seoulTime } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { reasonsOf } from '../reasons.ts';

const isServerFault = (code: number): boolean => Math.abs(code) >= 9000;

/** A server fault fails to parse, and so throws: the request may have been carried out all the same. */
export const Header = z.object({
  isSuccessful: z.boolean(),
  resultCode: z.number().refine((code) => !isServerFault(code), 'NHN Cloud reports a server fault'),
});

export const SendResults = z.array(z.object({ resultCode: z.number() })).nullish();

/** A refusal comes in the body, whether the status is 200 or 4xx. */
export const READ_REFUSALS = {
  throwHttpErrors: (status: number): boolean => status >= 500 || status === 429,
};

/** What became of a request to send. */
export type Submission = { requestId: string } | { requestId?: undefined; reason: string };

export const LMS_TITLE = '학원 차량 알림';

export const talkReason = reasonsOf('NHN', {
  unreachable: ['3018', '3019', '3020'],
  bad_number: ['-5000', '-4019', '3008'],
  template_rejected: ['-3003', '-3005', '-3010', '-3049', '-1028', '3015', '3016'],
  channel_rejected: ['-1006', '-1027', '-2017', '-2502', '1003'],
  sender_unregistered: ['-1003'],
  bad_credentials: ['-1000', '-1001'],
});

export const textReason = reasonsOf('NHN SMS', {
  unreachable: ['1019', '2000', '2001', '2002', '2003', '2004', '2005', '2007', '3005', '3006'],
  bad_number: ['-2019', '1002', '3001', '3003', '3004'],
  sender_unregistered: ['-2312', '-2313', '3017', '3018', '3019'],
  quota_spent: ['-2052'],
  bad_credentials: ['-1000', '-1001', '-1002', '-1004', '-1008'],
});

/** The span, on Seoul's clocks, in which an attempt or its repeats reached NHN. */
export function requestDates(sentAt: Date, suffix = ''): Record<string, string> {
  const stamp = (offset: number): string => {
    const moment = sentAt.getTime() + offset;
    return `${seoulDay(moment)} ${seoulTime(moment)}${suffix}`;
  };
  return { startRequestDate: stamp(-15 * MINUTE), endRequestDate: stamp(HOUR) };
}
