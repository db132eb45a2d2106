import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import { isTemplateCode } from '@pickup/core/messages/templates';
import { MINUTE } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { assertFitsText, NationalMobile, REGISTERED_SENDER } from './phones.ts';
import { renderTalk, ringPhone, type Fate } from './phones.ts';
import { simulate, type Reply, type Simulator, type Vendor, type World } from './simulator.ts';

const Recipient = z.strictObject({
  recipientNo: NationalMobile,
  recipientGroupingKey: z.string().max(100).optional(),
});

const TalkRequest = z.strictObject({
  senderKey: z.string().length(40),
  templateCode: z.string().max(20),
  recipientList: z.tuple([
    Recipient.extend({
      templateParameter: z.record(z.string(), z.string()),
      resendParameter: z.strictObject({
        isResend: z.literal(true),
        resendType: z.enum(['SMS', 'LMS']),
        resendTitle: z.string().max(20).optional(),
        resendContent: z.string().max(1000),
        resendSendNo: z.string().max(13),
      }),
    }),
  ]),
});

const TextRequest = z.strictObject({
  title: z.string().max(20).optional(),
  body: z.string().min(1),
  sendNo: z.string().max(13),
  recipientList: z.tuple([Recipient]),
});

type Product = 'messages' | 'sms' | 'mms';

interface Entry {
  requestId: string;
  product: Product;
  recipientGroupingKey?: string;
  fate: Fate;
  resendRequestId?: string;
}

const PATH =
  /^\/(?:alimtalk\/v2\.3\/appkeys\/(\w+)\/messages|sms\/v3\.0\/appKeys\/(\w+)\/sender\/(sms|mms))(?:\/(\w+)(\/1)?)?$/;

/** Stands for the refusal of a spent AlimTalk quota, whose real code is not known. */
const UNDOCUMENTED = -8999;

const newKey = (length = 16): string => randomBytes(length / 2).toString('hex');
const answerWith = (resultCode: number, more?: object): Reply => [
  200,
  { header: { isSuccessful: resultCode === 0, resultCode, resultMessage: '' }, ...more },
];

export const simulateNhn = (): Simulator => simulate(nhn);

function nhn(world: World): Vendor {
  const { conditions } = world;
  const talkKeys = { app: newKey(), secret: newKey() };
  const textKeys = { app: newKey(), secret: newKey() };
  const senderKey = newKey(40);
  const idempotencyKeys = new Map<unknown, number>();
  const entries = new Map<string, Entry>();

  function keep(entry: Omit<Entry, 'requestId'>): string {
    const requestId = newKey(24);
    entries.set(requestId, { ...entry, requestId });
    return requestId;
  }

  function sendTalk(json: unknown, idempotencyKey: unknown): Reply {
    const request = TalkRequest.parse(json);
    const usedAt = idempotencyKeys.get(idempotencyKey) ?? -Infinity;
    if (conditions.now() - usedAt < 10 * MINUTE) return answerWith(-1005);
    if (request.senderKey !== senderKey) return answerWith(-2017);
    if (!isTemplateCode(request.templateCode)) return answerWith(-3003);
    if (conditions.account === 'unapproved') return answerWith(-3005);

    const [{ recipientNo, recipientGroupingKey, ...recipient }] = request.recipientList;
    const { resendType, resendTitle, resendContent, resendSendNo } = recipient.resendParameter;
    assert(resendType === 'SMS' || resendTitle, 'an LMS needs a title');
    assertFitsText(resendContent, resendType);
    if (conditions.account === 'unpaid') return answerWith(UNDOCUMENTED);
    if (resendSendNo !== REGISTERED_SENDER) {
      const sendResults = [{ recipientSeq: 1, resultCode: -1003 }];
      return answerWith(-1031, { message: { requestId: null, sendResults } });
    }

    const kakao = renderTalk(request.templateCode, recipient.templateParameter);
    if (idempotencyKey) idempotencyKeys.set(idempotencyKey, conditions.now());
    const fate = ringPhone(world, recipientNo, { kakao, sms: resendContent });
    const fallback: Product = resendType === 'SMS' ? 'sms' : 'mms';
    const resendRequestId =
      fate.channel === 'kakao' ? undefined : keep({ product: fallback, fate });
    const requestId = keep({ product: 'messages', recipientGroupingKey, fate, resendRequestId });
    const sendResults = [{ recipientSeq: 1, resultCode: 0 }];
    return answerWith(0, { message: { requestId, sendResults } });
  }

  function sendText(product: Product, json: unknown): Reply {
    const { title, body, sendNo, recipientList } = TextRequest.parse(json);
    assert.equal(title !== undefined, product === 'mms', 'an LMS, and only an LMS, has a title');
    assertFitsText(body, product === 'sms' ? 'SMS' : 'LMS');
    if (sendNo !== REGISTERED_SENDER) return answerWith(-2312);
    if (conditions.account === 'unpaid') return answerWith(-2052);
    const [{ recipientNo, recipientGroupingKey }] = recipientList;
    const fate = ringPhone(world, recipientNo, { sms: body });
    const requestId = keep({ product, recipientGroupingKey, fate });
    const sendResultList = [{ recipientSeq: 1, resultCode: 0 }];
    return answerWith(0, { body: { data: { requestId, sendResultList } } });
  }

  /** A fallback shows as handed over at once, whether or not the text then arrives. */
  function report({ fate, product, ...known }: Entry): object {
    const reported = conditions.now() >= fate.reportedAt;
    const lastCode = conditions.reportCode ?? (fate.channel ? '1000' : '2003');
    const resultCode = reported ? lastCode : null;
    if (product !== 'messages') return { ...known, resultCode };
    const progress = known.resendRequestId
      ? { resultCode: conditions.reportCode ?? '3019', resendStatus: 'RSC04' }
      : { resultCode, resendStatus: 'RSC02' };
    return { ...known, messageStatus: 'COMPLETED', ...progress };
  }

  const isListed = (entry: Entry, product: Product): boolean =>
    entry.product === product && conditions.now() >= entry.fate.listedAt;

  function search(product: Product, query: URLSearchParams): Reply {
    const moment = (name: string): number => {
      const stamp = query.get(name) ?? '';
      assert.match(stamp, product === 'messages' ? /^\S{10} \d\d:\d\d$/ : /^\S{10} \S{8}$/);
      return Date.parse(`${stamp.replace(' ', 'T')}+09:00`);
    };
    const [from, to] = [moment('startRequestDate'), moment('endRequestDate')];
    const key = query.get('recipientGroupingKey');
    const found = [...entries.values()]
      .filter((entry) => entry.recipientGroupingKey === key && isListed(entry, product))
      .filter(({ fate }) => fate.sentAt >= from && fate.sentAt <= to)
      .map(report);
    return product === 'messages'
      ? answerWith(0, { messageSearchResultResponse: { messages: found } })
      : answerWith(0, { body: { data: found } });
  }

  return {
    settings: (url) => ({
      DISPATCHER: 'nhn',
      NHN_URL: url,
      NHN_APP_KEY: talkKeys.app,
      NHN_SECRET_KEY: talkKeys.secret,
      NHN_SENDER_KEY: senderKey,
      NHN_SMS_URL: url,
      NHN_SMS_APP_KEY: textKeys.app,
      NHN_SMS_SECRET_KEY: textKeys.secret,
      SENDER_NUMBER: REGISTERED_SENDER,
    }),

    kindOf: (method) => (method === 'GET' ? 'lookup' : 'send'),

    answer({ method, url, headers, json }) {
      const [, talkApp, textApp, kind = 'messages', requestId, firstRecipient] =
        PATH.exec(url.pathname) ?? assert.fail('no such path');
      const product = kind as Product;
      const keys = talkApp ? talkKeys : textKeys;
      if ((talkApp ?? textApp) !== keys.app) return answerWith(-1000);
      const revoked = conditions.account === 'revoked';
      if (headers['x-secret-key'] !== keys.secret || revoked) return answerWith(-1001);

      if (method === 'POST') {
        return talkApp
          ? sendTalk(json, headers['x-nc-api-idempotency-key'])
          : sendText(product, json);
      }
      if (!requestId) return search(product, url.searchParams);

      assert(talkApp ? firstRecipient : url.searchParams.get('recipientSeq') === '1');
      const entry = entries.get(requestId);
      const found = entry && isListed(entry, product) ? report(entry) : null;
      return answerWith(0, talkApp ? { message: found } : { body: { data: found } });
    },
  };
}
