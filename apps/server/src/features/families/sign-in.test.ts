import { getAccessLog } from '@pickup/core/contract/audit';
import { getFamily } from '@pickup/core/contract/family';
import {
  askFamilyCode,
  endOwnSignIn,
  startFamilySession,
  withdrawOwnConsent,
} from '@pickup/core/contract/family-sign-in';
import { revokeLinks } from '@pickup/core/contract/guardian-link';
import {
  endGuardianSignIns,
  inviteFamilies,
  inviteGuardian,
  listGuardians,
} from '@pickup/core/contract/guardians';
import { getNoticeLog, resendNotice } from '@pickup/core/contract/notices';
import {
  deleteStudent,
  getStudent,
  setLinkConsent,
  updateStudent,
} from '@pickup/core/contract/students';
import { DAY, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, describe, expect, test } from 'vitest';
import { addAcademy, nextPhone, type TestAcademy } from '../../../test/academy.ts';
import { askCode, signInFamily } from '../../../test/family-client.ts';
import { linkClient } from '../../../test/link-client.ts';
import { startTestServer } from '../../../test/server.ts';
import type { Call } from '../../http/client.ts';

const server = await startTestServer();
afterAll(server.close);
const { clock } = server;

async function enrol(
  academy: TestAcademy,
  name: string,
  { phone = nextPhone(), consent = true, otherPhone = '' } = {},
) {
  const first = { name: '김하늘', phone, linkConsentAt: consent ? clock.now() : null };
  const guardians = otherPhone ? [first, { phone: otherPhone }] : [first];
  const child = await academy.addStudent({ name, guardians }, []);
  return { academy, admin: academy.admin, child, guardian: child.guardians[0]!, phone };
}

const aFamily = async (options?: Parameters<typeof enrol>[2]) =>
  enrol(await addAcademy(server), '김민준', options);

const enter = (
  body: { phone: string; code: string; otherPhone?: string } | { invitation: string },
) => server.call(startFamilySession, { body });

const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => 'none',
    (error: unknown) => (error as { code: string }).code,
  );

const namesSeenBy = async ({ call }: { call: Call }) =>
  (await call(getFamily)).children.map(({ name }) => name);

async function sentTo(phone: string) {
  const waiting = server.db.selectFrom('message').select('id').where('status', '=', 'queued');
  await expect.poll(() => waiting.execute()).toEqual([]);
  return server.sent.filter(({ recipient }) => recipient === phone);
}

describe('a code', () => {
  test('signs in once, and is neither stored, shown to staff nor sent again', async () => {
    const { admin, phone } = await aFamily();
    await server.call(askFamilyCode, { body: { phone } });
    const [message] = await sentTo(phone);
    const code = message!.variables.code!;
    expect(code).toMatch(/^\d{6}$/);
    expect(message!.text).toContain(code);
    expect(message!.text).not.toContain('김민준');

    const twice = await Promise.all([1, 2].map(() => refusalOf(enter({ phone, code }))));
    expect(twice.sort()).toEqual(['none', 'wrong_family_code']);

    const [logged] = (await admin.call(getNoticeLog, { query: {} })).notices;
    expect(logged!.text).toBe(message!.text.replace(code, '••••••'));
    const stored = await server.db
      .updateTable('message')
      .set({ state: 'failed', channel: null, failReason: 'unreachable' })
      .where('id', '=', logged!.id)
      .returning('variables')
      .execute();
    expect(stored).toEqual([{ variables: { academy: '한빛영어', student: '김민준' } }]);
    expect(await refusalOf(admin.call(resendNotice, { params: logged! }))).toBe('notice_outdated');
  });

  test('allows five guesses, and lasts ten minutes', async () => {
    const { phone } = await aFamily();
    const code = await askCode(server, phone);
    for (let guess = 0; guess < 5; guess++) {
      expect(await refusalOf(enter({ phone, code: 'x' }))).toBe('wrong_family_code');
    }
    expect(await refusalOf(enter({ phone, code }))).toBe('rate_limited');
    clock.advance(10 * MINUTE);
    expect(await refusalOf(enter({ phone, code }))).toBe('wrong_family_code');
  });

  test('is asked for in the same way for any number, and goes three times a day at most', async () => {
    const { phone } = await aFamily();
    const unknown = nextPhone();
    async function pester(number: string) {
      const ask = () => refusalOf(server.call(askFamilyCode, { body: { phone: number } }));
      return (await Promise.all(Array.from({ length: 11 }, ask))).sort();
    }
    expect(await pester(phone)).toEqual(await pester(unknown));
    expect(await sentTo(phone)).toHaveLength(3);
    expect(await sentTo(unknown)).toEqual([]);

    for (let day = 0; day < 2; day++) {
      clock.advance(DAY);
      await pester(phone);
    }
    expect(await sentTo(phone)).toHaveLength(6);
  });
});

test('each child is opened by their own consent or proof, in any academy', async () => {
  const [ours, theirs] = [await addAcademy(server), await addAcademy(server, '튼튼태권도')];
  const [phone, otherPhone] = [nextPhone(), nextPhone()];
  await enrol(ours, '김민준', { phone });
  await enrol(ours, '남의아이', { phone, consent: false, otherPhone: nextPhone() });
  await enrol(theirs, '김서아', { phone, consent: false, otherPhone });

  const first = await signInFamily(server, phone);
  expect(await namesSeenBy(first)).toEqual(['김민준']);
  expect(await namesSeenBy(await signInFamily(server, phone, otherPhone))).toEqual([
    '김민준',
    '김서아',
  ]);
  expect((await theirs.admin.call(getAccessLog, { query: {} })).entries).toMatchObject([
    { action: 'link_viewed', actorName: '김하늘', subject: { name: '김서아' } },
    { action: 'consent_changed', actorName: '김하늘', detail: 'link_granted 1' },
  ]);

  // A sibling joins a sign-in. Another academy's child does not: the number may have changed hands.
  await enrol(ours, '김하준', { phone });
  expect(await namesSeenBy(first)).toEqual(['김민준', '김하준']);
  expect((await theirs.admin.call(listGuardians))[0]!.signIns).toHaveLength(1);
});

test('a mistyped number opens nothing, and has five guesses at the proof', async () => {
  const alone = await aFamily({ consent: false });
  await server.call(askFamilyCode, { body: { phone: alone.phone } });
  expect(await sentTo(alone.phone)).toEqual([]);

  const otherPhone = nextPhone();
  const { phone } = await aFamily({ consent: false, otherPhone });
  const code = await askCode(server, phone);
  expect(await refusalOf(enter({ phone, code }))).toBe('proof_needed');
  for (let guess = 0; guess < 5; guess++) {
    expect(await refusalOf(enter({ phone, code, otherPhone: phone }))).toBe('wrong_proof');
  }
  expect(await refusalOf(enter({ phone, code, otherPhone }))).toBe('rate_limited');
});

test('a proof does not bring back a consent that was withdrawn', async () => {
  const otherPhone = nextPhone();
  const { admin, guardian, phone } = await aFamily({ otherPhone });
  const code = await askCode(server, phone);
  await admin.call(setLinkConsent, { body: { guardianIds: [guardian.id], granted: false } });
  expect(await refusalOf(enter({ phone, code, otherPhone }))).toBe('no_child_open');
});

test('an invitation goes once to each number, and signs in once within a week', async () => {
  const { academy, admin, child, guardian, phone } = await aFamily();
  await enrol(academy, '김서아', { phone });
  await enrol(academy, '이서연', { consent: false });
  const presses = await Promise.all([1, 2].map(() => admin.call(inviteFamilies)));
  expect(presses.map(({ invited }) => invited).sort()).toEqual([0, 1]);

  const latest = async () => ({
    invitation: (await sentTo(phone)).at(-1)!.variables.link!.split('/family#')[1]!,
  });
  const first = await latest();
  expect(JSON.stringify(await admin.call(getNoticeLog, { query: {} }))).not.toContain(
    first.invitation,
  );
  expect(await refusalOf(linkClient(`${server.url}/ride#${first.invitation}`).view())).toBe(
    'not_found',
  );
  await enter(first);
  expect(await refusalOf(enter(first))).toBe('invitation_spent');
  expect(await admin.call(inviteFamilies)).toEqual({ invited: 0 });

  for (const end of [
    () => admin.call(revokeLinks, { params: child }),
    () => clock.advance(7 * DAY),
  ]) {
    await admin.call(inviteGuardian, { params: guardian });
    const unused = await latest();
    await end();
    expect(await refusalOf(enter(unused))).toBe('invitation_spent');
  }
});

describe('a sign-in', () => {
  type Scene = Awaited<ReturnType<typeof aFamily>> & { call: Call };

  async function saveWith({ admin, child }: Scene, phone: string) {
    const student = await admin.call(getStudent, { params: child });
    const body = { ...student, guardians: [{ name: '김하늘', phone }] };
    await admin.call(updateStudent, { params: child, body });
  }

  const ENDINGS: Record<string, (scene: Scene) => unknown> = {
    'the guardian ends it': async ({ call }) =>
      call(endOwnSignIn, { params: (await call(getFamily)).signIns[0]! }),
    'the director ends it': ({ admin, guardian }) =>
      admin.call(endGuardianSignIns, { params: guardian }),
    'the guardian withdraws consent': ({ call, child }) =>
      call(withdrawOwnConsent, { params: child }),
    'consent is withdrawn and given again': async ({ admin, guardian }) => {
      for (const granted of [false, true]) {
        await admin.call(setLinkConsent, { body: { guardianIds: [guardian.id], granted } });
      }
    },
    'the number is corrected': (scene) => saveWith(scene, nextPhone()),
    'the child is deleted and brought back': async ({ admin, child }) => {
      await admin.call(deleteStudent, { params: child });
      await server.db
        .updateTable('student')
        .set({ deletedAt: null })
        .where('id', '=', child.id)
        .execute();
    },
    'ninety days pass unused': () => clock.advance(90 * DAY),
  };

  test('is handed back for its cookie, which opens nothing by itself, until it ends', async () => {
    const { admin, guardian, phone } = await aFamily();
    const url = `${server.url}/api/v1/family`;
    const entered = await fetch(`${url}/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ phone, code: await askCode(server, phone) }),
    });
    const [cookie = '', ...attributes] = entered.headers.get('set-cookie')!.split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Max-Age=31536000']),
    );
    const get = async (path: string) => (await fetch(url + path, { headers: { cookie } })).json();

    expect(await get('/session')).toEqual(await entered.json());
    expect(await get('/today')).toMatchObject({ code: 'unauthenticated' });
    await admin.call(endGuardianSignIns, { params: guardian });
    expect(await get('/session')).toEqual({ accessToken: null });
  });

  test.for(Object.keys(ENDINGS))('outlasts a save, and ends when %s', async (ending) => {
    const family = await aFamily();
    const scene = { ...family, ...(await signInFamily(server, family.phone)) };
    await saveWith(scene, family.phone);
    expect(await namesSeenBy(scene)).toEqual(['김민준']);
    await ENDINGS[ending]!(scene);
    expect(await refusalOf(scene.call(getFamily))).toBe('unauthenticated');
  });
});
