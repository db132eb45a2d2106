import { nationalDigits } from '@pickup/core/phone';
import * as z from 'zod';
import { share, type Batch } from '../gather.ts';
import type { IsLate } from '../http.ts';
import { urgencyOf, type Urgency } from '../pacer.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { templateValues } from '../template-values.ts';
import {
  Header,
  Listed,
  LMS_TITLE,
  productClient,
  READ_REFUSALS,
  searchParamsFor,
  SendResults,
  tagFor,
  talkReason,
  urgencyOfSearch,
  type Leaving,
  type Search,
  type Ticket,
} from './protocol.ts';
import type { NhnSettings } from './settings.ts';

const Sent = z.object({
  header: Header,
  message: z.object({ requestId: z.string().nullish(), sendResults: SendResults }).nullish(),
});

const TalkReport = z.object({
  messageStatus: z.string().nullish(),
  resultCode: z.string().nullish(),
  resendStatus: z.string().nullish(),
  resendResultCode: z.string().nullish(),
  resendRequestId: z.string().nullish(),
});
export type TalkReport = z.infer<typeof TalkReport>;
const Reported = z.object({ header: Header, message: TalkReport.nullish() });

const ListedTalk = Listed.extend({ recipientSeq: z.number(), messageStatus: z.string().nullish() });
export type ListedTalk = z.infer<typeof ListedTalk>;
const Listing = z.object({
  header: Header,
  messageSearchResultResponse: z.object({ messages: z.array(ListedTalk).nullish() }).nullish(),
});

const KEY_USED_BEFORE = -1005;

export type Submission =
  | { kind: 'taken'; requestId: string; results: NonNullable<z.infer<typeof SendResults>> }
  | { kind: 'refused'; reason: string }
  | { kind: 'ticket used' };

export interface AlimTalk {
  /** The messages must have one template and one ticket. */
  send: (batch: Batch<Leaving>, isLate: IsLate) => Promise<Submission>;
  /** Whether NHN answers a search for this ticket. A refusal is an answer too. */
  answers: (ticket: Ticket, urgency: Urgency) => Promise<boolean>;
  /** Some are missing while the listing lags. */
  list: (search: Search) => Promise<ListedTalk[]>;
  /** Unlike the listing, this tells of the fallback. */
  report: (listed: ListedTalk) => Promise<TalkReport | undefined>;
}

export function alimTalk(settings: NhnSettings): AlimTalk {
  const { NHN_URL, NHN_APP_KEY, NHN_SECRET_KEY } = settings;
  const http = productClient(NHN_URL, NHN_SECRET_KEY, settings);
  const path = `alimtalk/v2.3/appkeys/${encodeURIComponent(NHN_APP_KEY)}/messages`;

  function recipientOf(leaving: Leaving, size: number): object {
    const { message } = leaving;
    const text = toSmsText(message.text);
    const short = fitsOneSms(text);
    return {
      recipientNo: nationalDigits(message.recipient),
      recipientGroupingKey: tagFor(leaving, size),
      templateParameter: Object.fromEntries(templateValues(message)),
      resendParameter: {
        isResend: true,
        resendContent: text,
        resendSendNo: settings.SENDER_NUMBER,
        resendType: short ? 'SMS' : 'LMS',
        resendTitle: short ? undefined : LMS_TITLE,
      },
    };
  }

  return {
    async send(batch, isLate) {
      const [{ message: first, ticket }] = batch;
      const json = {
        senderKey: settings.NHN_SENDER_KEY,
        templateCode: first.template_code,
        senderGroupingKey: ticket.key,
        recipientList: batch.map((leaving) => recipientOf(leaving, batch.length)),
      };
      const headers = { 'x-nc-api-idempotency-key': ticket.key };
      const { header, message } = await http(urgencyOf(first, 'send'), isLate)
        .post(path, { json, headers, ...READ_REFUSALS })
        .json(Sent);

      const results = message?.sendResults ?? [];
      if (message?.requestId) return { kind: 'taken', requestId: message.requestId, results };
      if (header.resultCode === KEY_USED_BEFORE) return { kind: 'ticket used' };
      const code = results[0]?.resultCode || header.resultCode;
      if (code === 0) throw new Error('NHN Cloud answered with neither a request id nor a refusal');
      return { kind: 'refused', reason: talkReason(code) };
    },

    answers: (ticket, urgency) =>
      http(urgency)
        .get(path, { searchParams: searchParamsFor(ticket), ...READ_REFUSALS })
        .json(Listing)
        .then(
          () => true,
          () => false,
        ),

    list: share(async (search) => {
      const searchParams = searchParamsFor(search);
      const listing = await http(urgencyOfSearch(search)).get(path, { searchParams }).json(Listing);
      return listing.messageSearchResultResponse?.messages ?? [];
    }),

    async report({ requestId, recipientSeq }) {
      const address = `${path}/${encodeURIComponent(requestId)}/${recipientSeq}`;
      return (await http('lookup').get(address, READ_REFUSALS).json(Reported)).message ?? undefined;
    },
  };
}
