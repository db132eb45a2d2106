import assert from 'node:assert';
import { createHmac, randomBytes } from 'node:crypto';
import { isTemplateCode, TEMPLATES } from '@pickup/core/messages/templates';
import { MINUTE } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { assertFitsText, NationalMobile, REGISTERED_SENDER } from './phones.ts';
import { renderTalk, ringPhone, type Fate } from './phones.ts';
import { simulate, type Reply, type Simulator, type Vendor, type World } from './simulator.ts';

const PF_ID = 'KA01PF0000000000';
const GROUP_ID = /G4V\w+/;
const TEMPLATE_PREFIX = 'KA01TP-';
/** Fewer than an adapter may ask for, so that it has to follow `nextKey`. */
const LONGEST_PAGE = 20;

const Envelope = z.strictObject({
  to: NationalMobile,
  from: z.string().regex(/^\d+$/),
  customFields: z.record(z.string().max(30), z.string().max(100)).optional(),
});
const Message = z.discriminatedUnion('type', [
  Envelope.extend({ type: z.enum(['SMS', 'LMS']), text: z.string().min(1) }),
  Envelope.extend({
    type: z.literal('ATA'),
    kakaoOptions: z.strictObject({
      pfId: z.string(),
      templateId: z.string(),
      variables: z.record(z.string().regex(/^#\{[^.]+\}$/), z.string()),
      disableSms: z.boolean().optional(),
    }),
  }),
]);
type Message = z.infer<typeof Message>;

interface Entry {
  message: Message;
  texts: { kakao?: string; sms?: string };
  fate?: Fate;
}

const newId = (prefix: string): string => prefix + randomBytes(14).toString('hex').toUpperCase();
const refuse = (status: number, errorCode: string): Reply => [status, { errorCode }];

export const simulateSolapi = (): Simulator => simulate(solapi);

function solapi(world: World): Vendor {
  const { conditions } = world;
  const [apiKey, secret] = [newId('NCS'), newId('')];
  const signatures = new Set<string>();
  const groups = new Map<string, { entries: Entry[]; sent: boolean; openedAt: number }>();
  const entries = new Map<string, Entry>();

  function authenticate(header = ''): string | undefined {
    const form = /^HMAC-SHA256 apiKey=(\S+), date=(\S+), salt=(\S{12,64}), signature=(\S+)$/;
    const [, key, date = '', salt = '', signature = ''] = form.exec(header) ?? assert.fail(header);
    if (key !== apiKey || conditions.account === 'revoked') return 'InvalidAPIKey';
    const signed = createHmac('sha256', secret).update(date + salt);
    if (signature !== signed.digest('hex')) return 'SignatureDoesNotMatch';
    const skew = Date.parse(z.iso.datetime({ offset: true }).parse(date)) - conditions.now();
    if (Math.abs(skew) > 15 * MINUTE) return 'RequestTimeTooSkewed';
    if (signatures.has(signature)) return 'DuplicatedSignature';
    signatures.add(signature);
    return undefined;
  }

  function textsOf(message: Message): Entry['texts'] | string {
    if (message.from !== REGISTERED_SENDER) return '1062';
    if (message.type !== 'ATA') {
      assertFitsText(message.text, message.type);
      return { sms: message.text };
    }
    const { pfId, templateId, variables, disableSms } = message.kakaoOptions;
    const code = templateId.slice(TEMPLATE_PREFIX.length);
    if (pfId !== PF_ID) return '1041';
    if (!isTemplateCode(code) || conditions.account === 'unapproved') return '1042';
    const bare = Object.entries(variables).map(
      ([key, value]) => [key.slice(2, -1), value] as const,
    );
    const kakao = renderTalk(code, Object.fromEntries(bare));
    if (!disableSms) assertFitsText(kakao, 'LMS');
    return { kakao, sms: disableSms ? undefined : kakao };
  }

  function add(held: Entry[], message: Message): object {
    const messageId = newId('M4V');
    const texts = held.some((it) => it.message.to === message.to) ? '1026' : textsOf(message);
    if (typeof texts === 'string') return { messageId, statusCode: texts };
    const entry = { message, texts };
    held.push(entry);
    entries.set(messageId, entry);
    return { messageId, statusCode: '2000' };
  }

  function report({ message: { type, customFields }, fate }: Entry): object | undefined {
    const known = { type, customFields, replacement: false };
    if (!fate) return { ...known, status: 'PENDING', statusCode: '2000' };
    if (conditions.now() < fate.listedAt) return undefined;
    if (conditions.now() < fate.reportedAt) {
      return { ...known, status: 'SENDING', statusCode: fate.channel === 'sms' ? '3104' : '3000' };
    }
    const statusCode = conditions.reportCode ?? (fate.channel ? '4000' : '3043');
    const replacement = Number(type === 'ATA' && fate.channel !== 'kakao');
    return { ...known, status: 'COMPLETE', statusCode, replacement };
  }

  function list(query: URLSearchParams): object {
    const ids = z.array(z.string()).parse(JSON.parse(query.get('messageIds') ?? ''));
    const listed = ids
      .filter((id) => id >= (query.get('startKey') ?? ''))
      .sort()
      .flatMap((id) => {
        const entry = entries.get(id);
        const shown = entry && report(entry);
        return shown ? [[id, shown] as const] : [];
      });
    const limit = Math.min(Number(query.get('limit') ?? LONGEST_PAGE), LONGEST_PAGE);
    const messageList = Object.fromEntries(listed.slice(0, limit));
    return { messageList, nextKey: listed[limit]?.[0] ?? null };
  }

  return {
    settings: (url) => ({
      DISPATCHER: 'solapi',
      SOLAPI_URL: url,
      SOLAPI_API_KEY: apiKey,
      SOLAPI_API_SECRET: secret,
      SOLAPI_PF_ID: PF_ID,
      SOLAPI_TEMPLATE_IDS: Object.keys(TEMPLATES)
        .map((code) => `${code}=${TEMPLATE_PREFIX}${code}`)
        .join(),
      SENDER_NUMBER: REGISTERED_SENDER,
    }),

    kindOf: (method, path) =>
      method === 'GET' ? 'lookup' : path.endsWith('/send') ? 'send' : 'prepare',

    begunAt: (path) => groups.get(GROUP_ID.exec(path)?.[0] ?? '')?.openedAt,

    answer({ method, url, headers, json }) {
      const denial = authenticate(headers.authorization);
      if (denial) return refuse(403, denial);

      const [groupId = newId('G4V')] = GROUP_ID.exec(url.pathname) ?? [];
      const action = `${method} ${url.pathname.replace(groupId, ':id')}`;
      if (action === 'GET /messages/v4/list') return [200, list(url.searchParams)];
      if (action === 'POST /messages/v4/groups') {
        groups.set(groupId, { entries: [], sent: false, openedAt: Date.now() });
        return [200, { groupId, status: 'PENDING' }];
      }

      const group = groups.get(groupId);
      if (!group) return refuse(404, 'ResourceNotFound');
      if (action === 'PUT /messages/v4/groups/:id/messages') {
        if (group.sent) return refuse(400, 'InvalidStatus');
        const { messages } = z.strictObject({ messages: z.array(Message).min(1) }).parse(json);
        return [200, { resultList: messages.map((message) => add(group.entries, message)) }];
      }

      assert.equal(action, 'POST /messages/v4/groups/:id/send');
      assert(group.entries.length > 0, 'the group is empty');
      if (group.sent) return refuse(409, 'GroupInProcessing');
      if (conditions.account === 'unpaid') return refuse(402, 'NotEnoughBalance');
      group.sent = true;
      for (const entry of group.entries)
        entry.fate = ringPhone(world, entry.message.to, entry.texts);
      return [200, { groupId, status: 'SENDING' }];
    },
  };
}
