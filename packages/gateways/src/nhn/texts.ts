import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { nationalDigits } from '@pickup/core/phone';
import * as z from 'zod';
import { share } from '../gather.ts';
import type { IsLate } from '../http.ts';
import { urgencyOf } from '../pacer.ts';
import { fitsOneSms, toSmsText } from '../sms-text.ts';
import {
  Header,
  Listed,
  LMS_TITLE,
  productClient,
  READ_REFUSALS,
  searchParamsFor,
  SendResults,
  textReason,
  urgencyOfSearch,
  type Search,
  type Ticket,
} from './protocol.ts';
import type { NhnSettings } from './settings.ts';

const carrying = <Data>(data: z.ZodType<Data>): z.ZodType<{ code: number; data?: Data | null }> =>
  z
    .object({ header: Header, body: z.object({ data: data.nullish() }).nullish() })
    .transform(({ header, body }) => ({ code: header.resultCode, data: body?.data }));

const Sent = carrying(z.object({ requestId: z.string().nullish(), sendResultList: SendResults }));
const Listing = carrying(z.array(Listed));

export type ListedText = z.infer<typeof Listed> & { channel: 'sms' | 'lms' };

/** NHN keeps long texts apart. */
const PATHS = { sms: 'sms', lms: 'mms' };

export interface Texts {
  /**
   * A request has one body, so each text needs its own. It has no idempotency key, so this must be
   * called at most once for a reference.
   */
  send: (
    message: OutgoingMessage,
    ticket: Ticket,
    isLate: IsLate,
  ) => Promise<{ requestId: string } | { reason: string }>;
  /** Some are missing while the listing lags. */
  list: (search: Search) => Promise<ListedText[]>;
}

export function texts(settings: NhnSettings): Texts {
  const { NHN_SMS_URL, NHN_SMS_APP_KEY, NHN_SMS_SECRET_KEY } = settings;
  const http = productClient(NHN_SMS_URL, NHN_SMS_SECRET_KEY, settings);
  const sender = `sms/v3.0/appKeys/${encodeURIComponent(NHN_SMS_APP_KEY)}/sender`;

  async function listOf(channel: ListedText['channel'], search: Search): Promise<ListedText[]> {
    const options = { searchParams: searchParamsFor(search, ':00'), ...READ_REFUSALS };
    const { data } = await http(urgencyOfSearch(search))
      .get(`${sender}/${PATHS[channel]}`, options)
      .json(Listing);
    return (data ?? []).map((listed) => ({ ...listed, channel }));
  }

  return {
    async send(message, { key }, isLate) {
      const { text, recipient, reference } = message;
      const body = toSmsText(text);
      const short = fitsOneSms(body);
      const json = {
        title: short ? undefined : LMS_TITLE,
        body,
        sendNo: settings.SENDER_NUMBER,
        senderGroupingKey: key,
        recipientList: [
          { recipientNo: nationalDigits(recipient), recipientGroupingKey: reference },
        ],
      };
      const { code, data } = await http(urgencyOf(message, 'send'), isLate)
        .post(`${sender}/${short ? PATHS.sms : PATHS.lms}`, { json, ...READ_REFUSALS })
        .json(Sent);
      const refusal = data?.sendResultList?.[0]?.resultCode || code;
      if (refusal) return { reason: textReason(refusal) };
      return { requestId: z.string().parse(data?.requestId) };
    },

    list: share(async (search) =>
      (await Promise.all([listOf('sms', search), listOf('lms', search)])).flat(),
    ),
  };
}
