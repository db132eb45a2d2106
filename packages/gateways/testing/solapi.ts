import assert from 'node:assert';
import { createHmac, randomBytes } from 'node:crypto';
import { isTemplateCode, TEMPLATES } from '@pickup/core/messages/templates';
import { MINUTE } from '@pickup/core/seoul-time';
import * as z from 'zod';
import { assertFitsText, NationalMobile, REGISTERED_SENDER } from './phones.ts';
import { renderTalk, ringPhone, type Fate, type Texts } from './phones.ts';
import { simulate, type Reply, type Simulator, type Vendor, type World } from './simulator.ts';

const PF_ID = 'KA01PF0000000000';
const GROUP_ID = /G4V\w+/;
const TEMPLATE_PREFIX = 'KA01TP-';
/** Fewer than an adapter may ask for, so that it has to follow `nextKey`. */
const LONGEST_PAGE = 80;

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
  Envelope.extend({
    type: z.literal('VOICE'),
    text: z.string().min(1).max(490),
    voiceOptions: z.strictObject({
      voiceType: z.enum(['FEMALE', 'MALE']),
      headerMessage: z.string().max(135).optional(),
      replyRange: z.int().min(1).max(9).optional(),
    }),
  }),
]);
type Message = z.infer<typeof Message>;

interface Entry {
  message: Message;
  /** Or the code with which it was refused: it then stays in its group, and is never sent. */
  texts: Texts | string;
  fate?: Fate;
}

interface Group {
  groupId: string;
  status: 'PENDING' | 'SENDING' | 'FAILED' | 'DELETED';
  allowDuplicates: boolean;
  members: Map<string, Entry>;
  openedAt: number;
}

const NewGroup = z.strictObject({ allowDuplicates: z.boolean().default(false) });
const Additions = z.strictObject({ messages: z.array(Message).min(1).max(10_000) });
const Removals = z.strictObject({ messageIds: z.array(z.string()).min(1) });

const newId = (prefix: string): string => prefix + randomBytes(14).toString('hex').toUpperCase();
const refuse = (status: number, errorCode: string): Reply => [status, { errorCode }];

const describe = ({ groupId, status, members }: Group): Reply => [
  200,
  { groupId, status, count: { total: members.size } },
];

const NOT_SENDABLE = {
  SENDING: refuse(409, 'GroupInProcessing'),
  FAILED: refuse(400, 'FailedGroup'),
  DELETED: refuse(400, 'DeletedGroup'),
};

export const simulateSolapi = (): Simulator => simulate(solapi);

function solapi(world: World): Vendor {
  const { conditions } = world;
  const [apiKey, secret] = [newId('NCS'), newId('')];
  const signatures = new Set<string>();
  const groups = new Map<string, Group>();
  const entries = new Map<string, Entry>();

  function authenticate(header = ''): string | undefined {
    const form = /^HMAC-SHA256 apiKey=(\S+), date=(\S+), salt=(\S{12,64}), signature=(\S+)$/;
    const [, key, date = '', salt = '', signature = ''] = form.exec(header) ?? assert.fail(header);
    if (key !== apiKey) return 'InvalidAPIKey';
    if (conditions.account === 'revoked') return 'InvalidApiKey';
    if (conditions.account === 'other_address') return 'Forbidden';
    const signed = createHmac('sha256', secret).update(date + salt);
    if (signature !== signed.digest('hex')) return 'SignatureDoesNotMatch';
    const skew = Date.parse(z.iso.datetime({ offset: true }).parse(date)) - conditions.now();
    if (Math.abs(skew) > 15 * MINUTE) return 'RequestTimeTooSkewed';
    if (signatures.has(signature)) return 'DuplicatedSignature';
    signatures.add(signature);
    return undefined;
  }

  function textsOf(message: Message): Entry['texts'] {
    if (message.from !== REGISTERED_SENDER) return '1062';
    if (message.type === 'VOICE') {
      return { voice: { text: message.voiceOptions.headerMessage ?? message.text } };
    }
    if (message.type !== 'ATA') {
      assertFitsText(message.text, message.type);
      return { sms: { text: message.text } };
    }
    const { pfId, templateId, variables, disableSms } = message.kakaoOptions;
    const code = templateId.slice(TEMPLATE_PREFIX.length);
    if (pfId !== PF_ID) return '1041';
    if (!isTemplateCode(code) || conditions.account === 'unapproved') return '1042';
    const bare = Object.entries(variables).map(
      ([key, value]) => [key.slice(2, -1), value] as const,
    );
    const kakao = renderTalk(code, Object.fromEntries(bare));
    if (!disableSms) assertFitsText(kakao.shown, 'LMS');
    return { kakao, sms: disableSms ? undefined : kakao };
  }

  function add({ members, allowDuplicates }: Group, message: Message): object {
    const messageId = newId('M4V');
    const isDuplicate =
      !allowDuplicates && members.values().some((held) => held.message.to === message.to);
    const entry = { message, texts: isDuplicate ? '1026' : textsOf(message) };
    members.set(messageId, entry);
    entries.set(messageId, entry);
    const statusCode = typeof entry.texts === 'string' ? entry.texts : '2000';
    return { messageId, statusCode, customFields: message.customFields };
  }

  function remove({ members }: Group, messageId: string): object {
    assert(members.delete(messageId), 'the message is not in the group');
    entries.delete(messageId);
    return { messageId, resultCode: 'Success' };
  }

  function send(group: Group): Reply {
    if (group.status !== 'PENDING') return NOT_SENDABLE[group.status];
    assert(group.members.size > 0, 'the group is empty');
    if (conditions.account === 'unpaid') return refuse(402, 'NotEnoughBalance');
    if (conditions.account === 'quota_spent') {
      // Neither this answer nor the messages show it.
      group.status = 'FAILED';
      return describe({ ...group, status: 'SENDING' });
    }
    group.status = 'SENDING';
    for (const entry of group.members.values()) {
      const { message, texts } = entry;
      if (typeof texts !== 'string') entry.fate = ringPhone(world, message.to, texts);
    }
    return describe(group);
  }

  function report({ message: { type, customFields }, texts, fate }: Entry): object | undefined {
    const known = { type, customFields, replacement: false };
    if (typeof texts === 'string') return { ...known, status: 'COMPLETE', statusCode: texts };
    if (!fate) return { ...known, status: 'PENDING', statusCode: '2000' };
    if (conditions.now() < fate.listedAt) return undefined;
    if (conditions.now() < fate.reportedAt) {
      return { ...known, status: 'SENDING', statusCode: fate.channel === 'sms' ? '3104' : '3000' };
    }
    const statusCode = conditions.reportCode ?? (fate.channel ? '4000' : '3043');
    const replacement = Number(type === 'ATA' && fate.channel !== 'kakao');
    const voiceReplied = Number(fate.pressedKey);
    return { ...known, status: 'COMPLETE', statusCode, replacement, voiceReplied };
  }

  function list(query: URLSearchParams): object {
    const group = groups.get(query.get('groupId') ?? '');
    const ids = group
      ? [...group.members.keys()]
      : z.array(z.string()).parse(JSON.parse(query.get('messageIds') ?? ''));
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
      assert.match(headers['content-type'] ?? '', /^application\/json/);
      const denial = authenticate(headers.authorization);
      if (denial) return refuse(403, denial);

      const [groupId = newId('G4V')] = GROUP_ID.exec(url.pathname) ?? [];
      const action = `${method} ${url.pathname.replace(groupId, ':id')}`;
      if (action === 'GET /messages/v4/list') return [200, list(url.searchParams)];
      if (action === 'POST /messages/v4/groups') {
        const { allowDuplicates } = NewGroup.parse(json);
        const members = new Map<string, Entry>();
        const opened: Group = {
          groupId,
          status: 'PENDING',
          allowDuplicates,
          members,
          openedAt: Date.now(),
        };
        groups.set(groupId, opened);
        return describe(opened);
      }

      const group = groups.get(groupId);
      if (!group) return refuse(404, 'ResourceNotFound');
      if (action === 'GET /messages/v4/groups/:id') return describe(group);
      if (action === 'POST /messages/v4/groups/:id/send') return send(group);

      if (group.status !== 'PENDING') return refuse(400, 'NotOperationalStatus');
      if (action === 'PUT /messages/v4/groups/:id/messages') {
        const results = Additions.parse(json).messages.map((message) => add(group, message));
        // The documents promise no order.
        return [200, { resultList: results.reverse() }];
      }
      if (action === 'DELETE /messages/v4/groups/:id/messages') {
        const resultList = Removals.parse(json).messageIds.map((id) => remove(group, id));
        return [200, { groupId, errorCount: 0, resultList }];
      }
      assert.equal(action, 'DELETE /messages/v4/groups/:id');
      group.status = 'DELETED';
      return describe(group);
    },
  };
}
