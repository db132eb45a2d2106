import type { Attempt, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { nationalDigits } from '@pickup/core/phone';
import * as z from 'zod';
import { gatewayClient } from '../http.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import { Header, LMS_TITLE, READ_REFUSALS, requestDates, SendResults } from './protocol.ts';
import { textReason, type Submission } from './protocol.ts';
import type { NhnSettings } from './settings.ts';

const carrying = <Data>(data: z.ZodType<Data>): z.ZodType<{ code: number; data?: Data | null }> =>
  z
    .object({ header: Header, body: z.object({ data: data.nullish() }).nullish() })
    .transform(({ header, body }) => ({ code: header.resultCode, data: body?.data }));

const Sent = carrying(z.object({ requestId: z.string().nullish(), sendResultList: SendResults }));
const Reported = carrying(z.object({ resultCode: z.string().nullish() }));
const Listing = carrying(
  z.array(z.object({ requestId: z.string(), recipientGroupingKey: z.string().nullish() })),
);

/** NHN keeps long texts apart, under `mms`. */
const KINDS = ['sms', 'mms'];
const DELIVERED = '1000';

export interface Texts {
  /** Has no idempotency key, so it must be called at most once for a reference. */
  send: (message: OutgoingMessage) => Promise<Submission>;
  find: (attempt: Attempt) => Promise<string | undefined>;
  outcome: (requestId: string) => Promise<Outcome>;
}

export function texts(settings: NhnSettings): Texts {
  const { NHN_SMS_URL, NHN_SMS_APP_KEY, NHN_SMS_SECRET_KEY: secret, GATEWAY_TIMEOUT_MS } = settings;
  const http = gatewayClient(NHN_SMS_URL, GATEWAY_TIMEOUT_MS, () => ['x-secret-key', secret]);
  const sender = `sms/v3.0/appKeys/${encodeURIComponent(NHN_SMS_APP_KEY)}/sender`;

  return {
    async send({ text, recipient, reference }) {
      const body = toSmsText(text);
      const short = fitsOneSms(body);
      const json = {
        title: short ? undefined : LMS_TITLE,
        body,
        sendNo: settings.SENDER_NUMBER,
        recipientList: [
          { recipientNo: nationalDigits(recipient), recipientGroupingKey: reference },
        ],
      };
      const { code, data } = await http
        .post(`${sender}/${short ? 'sms' : 'mms'}`, { json, ...READ_REFUSALS })
        .json(Sent);
      const refusal = data?.sendResultList?.[0]?.resultCode || code;
      if (refusal) return { reason: textReason(refusal) };
      return { requestId: z.string().parse(data?.requestId) };
    },

    async find({ reference, sentAt }) {
      const searchParams = { recipientGroupingKey: reference, ...requestDates(sentAt, ':00') };
      for (const kind of KINDS) {
        const { data } = await http.get(`${sender}/${kind}`, { searchParams }).json(Listing);
        const listed = data?.find(({ recipientGroupingKey }) => recipientGroupingKey === reference);
        if (listed) return listed.requestId;
      }
      return undefined;
    },

    async outcome(requestId) {
      const options = { searchParams: { recipientSeq: 1 }, ...READ_REFUSALS };
      for (const kind of KINDS) {
        const path = `${sender}/${kind}/${encodeURIComponent(requestId)}`;
        const { data } = await http.get(path, options).json(Reported);
        if (data?.resultCode === DELIVERED) return { result: 'sms' };
        if (data?.resultCode) return { result: 'failed', reason: textReason(data.resultCode) };
        if (data) break;
      }
      return { result: 'accepted' };
    },
  };
}
