import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import { isTemplateCode } from '@pickup/core/messages/templates';
import { MINUTE } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { assertFitsText, NationalMobile, REGISTERED_SENDER } from './phones.ts';
import { renderTalk, ringPhone, type Fate } from './phones.ts';
import {
  simulate,
  type Conditions,
  type Reply,
  type Simulator,
  type Vendor,
  type World,
} from './simulator.ts';

const Recipient = z.strictObject({
  recipientNo: NationalMobile,
  recipientGroupingKey: z.string().max(100).optional(),
});

const TalkRequest = z.strictObject({
  senderKey: z.string().length(40),
  templateCode: z.string().max(20),
  senderGroupingKey: z.string().max(100).optional(),
  recipientList: z
    .array(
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
    )
    .min(1)
    .max(1000),
});

const TextRequest = z.strictObject({
  title: z.string().max(20).optional(),
  body: z.string().min(1),
  sendNo: z.string().max(13),
  senderGroupingKey: z.string().max(100).optional(),
  recipientList: z.array(Recipient).min(1).max(1000),
});

type Product = 'messages' | 'sms' | 'mms';

interface Entry {
  requestId: string;
  product: Product;
  recipientSeq: number;
  recipientNo: string;
  senderGroupingKey?: string;
  recipientGroupingKey?: string;
  fate: Fate;
  resendRequestId?: string;
}

const PATH =
  /^\/(?:alimtalk\/v2\.3\/appkeys\/(\w+)\/messages|sms\/v3\.0\/appKeys\/(\w+)\/sender\/(sms|mms))(?:\/(\w+)\/(\d+))?$/;

const TALK_REFUSALS: Partial<Record<Conditions['account'], number>> = {
  unapproved: -3005,
  unpaid: -1017,
  quota_spent: -1017,
  inactive_profile: -1014,
  unverified: -1030,
};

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
  /** Each entry is filed under its request's id and under its sender grouping key. */
  const entries = new Map<string, Entry[]>();

  function keep(entry: Entry): object {
    const { requestId, senderGroupingKey, recipientSeq, recipientGroupingKey } = entry;
    for (const key of [requestId, senderGroupingKey]) {
      if (key) entries.set(key, [...(entries.get(key) ?? []), entry]);
    }
    return { recipientSeq, recipientGroupingKey, resultCode: 0 };
  }

  function sendTalk(json: unknown, idempotencyKey: unknown): Reply {
    const request = TalkRequest.parse(json);
    const { templateCode, senderGroupingKey, recipientList } = request;
    const usedAt = idempotencyKeys.get(idempotencyKey) ?? -Infinity;
    if (conditions.now() - usedAt < 10 * MINUTE) return answerWith(-1005);
    if (request.senderKey !== senderKey) return answerWith(-2017);
    if (!isTemplateCode(templateCode)) return answerWith(-3003);
    const refusal = TALK_REFUSALS[conditions.account];
    if (refusal) return answerWith(refusal);

    if (recipientList.some((it) => it.resendParameter.resendSendNo !== REGISTERED_SENDER)) {
      const sendResults = recipientList.map(() => ({ resultCode: -1003 }));
      return answerWith(-1031, { message: { requestId: null, sendResults } });
    }

    if (idempotencyKey) idempotencyKeys.set(idempotencyKey, conditions.now());
    const requestId = newKey(24);
    const sendResults = recipientList.map((addressed, index) => {
      const { templateParameter, resendParameter, ...recipient } = addressed;
      const { recipientNo } = recipient;
      const { resendType, resendTitle, resendContent } = resendParameter;
      assert(resendType === 'SMS' || resendTitle, 'an LMS needs a title');
      assertFitsText(resendContent, resendType);
      const kakao = renderTalk(templateCode, templateParameter);
      const fate = ringPhone(world, recipientNo, { kakao, sms: { text: resendContent } });
      const resendRequestId = fate.channel === 'kakao' ? undefined : newKey(24);
      if (resendRequestId) {
        const product = resendType === 'SMS' ? 'sms' : 'mms';
        keep({ product, requestId: resendRequestId, recipientSeq: 1, recipientNo, fate });
      }
      const place = { requestId, senderGroupingKey, recipientSeq: index + 1 };
      return keep({ ...recipient, ...place, product: 'messages', fate, resendRequestId });
    });
    return answerWith(0, { message: { requestId, sendResults } });
  }

  function sendText(product: Product, json: unknown): Reply {
    const { title, body, sendNo, senderGroupingKey, recipientList } = TextRequest.parse(json);
    assert.equal(title !== undefined, product === 'mms', 'an LMS, and only an LMS, has a title');
    assertFitsText(body, product === 'sms' ? 'SMS' : 'LMS');
    if (sendNo !== REGISTERED_SENDER) return answerWith(-2312);
    if (conditions.account === 'unpaid') return answerWith(-2052);
    const requestId = newKey(24);
    const sendResultList = recipientList.map((recipient, index) => {
      const fate = ringPhone(world, recipient.recipientNo, { sms: { text: body } });
      const place = { requestId, senderGroupingKey, recipientSeq: index + 1 };
      return keep({ ...recipient, ...place, product, fate });
    });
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
    const requestId = query.get('requestId');
    const [from, to] = requestId
      ? [0, Infinity]
      : [moment('startRequestDate'), moment('endRequestDate')];
    const found = (entries.get(requestId ?? query.get('senderGroupingKey') ?? '') ?? [])
      .filter((entry) => isListed(entry, product))
      .filter(({ fate }) => fate.sentAt >= from && fate.sentAt <= to)
      .slice(0, Number(query.get('pageSize') ?? 15))
      // Only the look-up of a single message names its fallback.
      .map((entry) => ({ ...report(entry), resendRequestId: undefined }));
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
      const [, talkApp, textApp, kind = 'messages', requestId, recipientSeq] =
        PATH.exec(url.pathname) ?? assert.fail('no such path');
      if (!headers['content-type']?.startsWith('application/json')) return answerWith(-9996);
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

      assert(talkApp, 'no such path');
      const entry = entries.get(requestId)?.[Number(recipientSeq) - 1];
      return answerWith(0, { message: entry && isListed(entry, product) ? report(entry) : null });
    },
  };
}
