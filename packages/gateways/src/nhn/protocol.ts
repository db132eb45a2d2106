import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { HOUR, MINUTE, seoulDay, seoulTime } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { LARGEST_BATCH } from '../gather.ts';
import { gatewayClient, type GatewayClient } from '../http.ts';
import type { Urgency } from '../pacer.ts';
import { reasonsOf } from '../reasons.ts';
import type { NhnSettings } from './settings.ts';

/** Each request that sends needs another to fetch its reports. */
const SHARE_FOR_LOOKUPS = 1 / 2;

export const productClient = (url: string, secret: string, settings: NhnSettings): GatewayClient =>
  gatewayClient(url, settings, () => ['x-secret-key', secret], SHARE_FOR_LOOKUPS);

const WRONG_CONTENT_TYPE = -9996;
const isServerFault = (code: number): boolean =>
  Math.abs(code) >= 9000 && code !== WRONG_CONTENT_TYPE;

/** A server fault fails to parse, and so throws: the request may have been carried out all the same. */
export const Header = z.object({
  isSuccessful: z.boolean(),
  resultCode: z.number().refine((code) => !isServerFault(code), 'NHN Cloud reports a server fault'),
});

export const SendResults = z
  .array(z.object({ resultCode: z.number(), recipientGroupingKey: z.string().nullish() }))
  .nullish();

/** A refusal comes in the body, whether the status is 200 or 4xx. */
export const READ_REFUSALS = {
  throwHttpErrors: (status: number): boolean => status >= 500 || status === 429,
};

export const LMS_TITLE = '학원 차량 알림';

export const talkReason = reasonsOf('NHN', {
  unreachable: ['3018', '3019', '3020'],
  bad_number: ['-5000', '-4019', '3008'],
  template_rejected: ['-3003', '-3005', '-3010', '-3049', '-1028', '3015', '3016'],
  channel_rejected: ['-1006', '-1014', '-1027', '-1030', '-2017', '-2502', '1003'],
  sender_unregistered: ['-1003'],
  quota_spent: ['-1017'],
  bad_credentials: ['-1000', '-1001'],
});

export const textReason = reasonsOf('NHN SMS', {
  unreachable: ['1019', '2000', '2001', '2002', '2003', '2004', '2005', '2007', '3005', '3006'],
  bad_number: ['-2019', '1002', '3001', '3003', '3004'],
  sender_unregistered: ['-2312', '-2313', '3017', '3018', '3019'],
  quota_spent: ['-2052'],
  bad_credentials: ['-1000', '-1001', '-1002', '-1004', '-1008'],
});

export const DELIVERED = '1000';

/** Shared by the messages that were prepared together. NHN takes one request under its key. */
export interface Ticket {
  key: string;
  issuedAt: number;
}

/** A message on its way. A repeat has `parts` if it no longer names every child. */
export interface Leaving {
  message: OutgoingMessage;
  ticket: Ticket;
  parts?: number[];
}

/** A recipient grouping key. It tells the request's size, by which a listing is known to be whole. */
export const tagFor = ({ message, parts }: Leaving, size: number): string =>
  `${size}:${message.reference}${parts ? `:${parts.join()}` : ''}`;

/** A plain text's has the reference alone. */
const TAG = /^(?:(?<size>\d+):)?(?<reference>.*?)(?::(?<parts>[\d,]+))?$/;

/** What both products list of a message. */
export const Listed = z.object({
  requestId: z.string(),
  recipientNo: z.string().nullish(),
  recipientGroupingKey: z.string().nullish(),
  resultCode: z.string().nullish(),
});

interface Tagged {
  recipientGroupingKey?: string | null;
}

const readTag = ({ recipientGroupingKey }: Tagged): Partial<Record<string, string>> =>
  TAG.exec(recipientGroupingKey ?? '')?.groups ?? {};

export const findTagged = <Row extends Tagged>(rows: Row[], reference: string): Row | undefined =>
  rows.find(
    (row) => row.recipientGroupingKey?.includes(reference) && readTag(row).reference === reference,
  );

export const partsOf = (row: Tagged): number[] | undefined =>
  readTag(row).parts?.split(',').map(Number);

export const isWhole = (rows: Tagged[]): boolean =>
  rows.some((row) => row.recipientGroupingKey?.startsWith(`${rows.length}:`));

/** A request's id or, when its answer was lost, its ticket. */
export type Search = string | Ticket;

/** A request whose answer was lost may have reached nobody, so it waits behind no report. */
export const urgencyOfSearch = (search: Search): Urgency =>
  typeof search === 'string' ? 'lookup' : 'recovery';

/** NHN's dates are on Seoul's clocks, and the SMS product wants `seconds` too. */
export function searchParamsFor(search: Search, seconds = ''): Record<string, string | number> {
  if (typeof search === 'string') return { requestId: search, pageSize: LARGEST_BATCH };
  const stamp = (offset: number): string => {
    const moment = search.issuedAt + offset;
    return `${seoulDay(moment)} ${seoulTime(moment)}${seconds}`;
  };
  return {
    senderGroupingKey: search.key,
    startRequestDate: stamp(-15 * MINUTE),
    endRequestDate: stamp(HOUR),
    pageSize: LARGEST_BATCH,
  };
}
