import type { Attempt, OutgoingMessage } from '@pickup/core/dispatcher';
import { nationalDigits } from '@pickup/core/phone';
import * as z from 'zod';
import { gatewayClient } from '../http.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { templateValues } from '../template-values.ts';
import { Header, LMS_TITLE, READ_REFUSALS, requestDates, SendResults } from './protocol.ts';
import { talkReason, type Submission } from './protocol.ts';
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

const Listed = z.object({ requestId: z.string(), recipientGroupingKey: z.string().nullish() });
const Listing = z.object({
  header: Header,
  messageSearchResultResponse: z.object({ messages: z.array(Listed).nullish() }).nullish(),
});

const KEY_USED_BEFORE = -1005;

export interface AlimTalk {
  send: (message: OutgoingMessage) => Promise<Submission | 'sent before'>;
  /** The request's id; undefined while the listing lags, as for `report`. */
  find: (attempt: Attempt) => Promise<string | undefined>;
  report: (requestId: string) => Promise<TalkReport | undefined>;
}

export function alimTalk(settings: NhnSettings): AlimTalk {
  const { NHN_URL, NHN_APP_KEY, NHN_SECRET_KEY, GATEWAY_TIMEOUT_MS } = settings;
  const http = gatewayClient(NHN_URL, GATEWAY_TIMEOUT_MS, () => ['x-secret-key', NHN_SECRET_KEY]);
  const messages = `alimtalk/v2.3/appkeys/${encodeURIComponent(NHN_APP_KEY)}/messages`;

  return {
    async send(outgoing) {
      const text = toSmsText(outgoing.text);
      const recipient = {
        recipientNo: nationalDigits(outgoing.recipient),
        recipientGroupingKey: outgoing.reference,
        templateParameter: Object.fromEntries(templateValues(outgoing)),
        resendParameter: {
          isResend: true,
          resendContent: text,
          resendSendNo: settings.SENDER_NUMBER,
          ...(fitsOneSms(text)
            ? { resendType: 'SMS' }
            : { resendType: 'LMS', resendTitle: LMS_TITLE }),
        },
      };
      const json = {
        senderKey: settings.NHN_SENDER_KEY,
        templateCode: outgoing.template_code,
        recipientList: [recipient],
      };
      const headers = { 'x-nc-api-idempotency-key': outgoing.reference };
      const { header, message } = await http
        .post(messages, { json, headers, ...READ_REFUSALS })
        .json(Sent);

      // Even with the recipient refused, a request id means that the SMS is still to come.
      if (message?.requestId) return { requestId: message.requestId };
      if (header.resultCode === KEY_USED_BEFORE) return 'sent before';
      const code = message?.sendResults?.[0]?.resultCode || header.resultCode;
      if (code === 0) throw new Error('NHN Cloud answered with neither a request id nor a refusal');
      return { reason: talkReason(code) };
    },

    async find({ reference, sentAt }) {
      const searchParams = { recipientGroupingKey: reference, ...requestDates(sentAt) };
      const listing = await http.get(messages, { searchParams }).json(Listing);
      const listed = listing.messageSearchResultResponse?.messages;
      return listed?.find(({ recipientGroupingKey }) => recipientGroupingKey === reference)
        ?.requestId;
    },

    async report(requestId) {
      const path = `${messages}/${encodeURIComponent(requestId)}/1`;
      return (await http.get(path, READ_REFUSALS).json(Reported)).message ?? undefined;
    },
  };
}
