import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { linkFor } from '../../src/access/guardian-link.ts';
import { addAcademy, addUser, type TestAcademy } from '../academy.ts';
import { addBusyAcademy, rowsOf, textOf, type BusyAcademy } from '../busy-academy.ts';
import { signInFamily } from '../family-client.ts';
import { startTestServer } from '../server.ts';
import { endpointsAimedAt, type Aim, type Things } from './endpoints.ts';

const METRICS_TOKEN = randomUUID();
const SECRET = '남의아이';
const server = await startTestServer({ env: { METRICS_TOKEN, RATE_LIMIT_FACTOR: '100' } });
afterAll(server.close);
const target = await addBusyAcademy(server, SECRET);
const elsewhere = await addAcademy(server);

function endpointsOf(academy: BusyAcademy, pick = (ids: string[]) => ids[0]!) {
  const ids = Object.entries(academy.ids).map(([kind, own]) => [kind, pick(own)]);
  const things = { ...Object.fromEntries(ids), day: academy.tomorrow } as Things;
  return Object.entries(endpointsAimedAt(things)).flatMap(([access, endpoints]) =>
    Object.entries<Aim | null>(endpoints).map(([name, aim]) => ({ name, access, aim })),
  );
}

const endpoints = endpointsOf(target);
const aimedAtNothing = endpointsOf(target, () => randomUUID());

async function ask({ name, aim }: (typeof endpoints)[number], token?: string) {
  const [method, pattern] = name.split(' ');
  const path = pattern!.replace(/:(\w+)/g, (_, key) => aim?.params?.[key] ?? 'x');
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(aim?.query)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(aim?.body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(aim?.body),
  });
  return { status: response.status, text: await textOf(response) };
}

const NOT_SIGNED_IN = { user: 401, staff: 401, admin: 401 };
const NO_SECRET = { link: 404, operator: 401, guardian: 401 };
const NEIGHBOUR = 'another child’s guardian';
const NO_STAFF = { ...NOT_SIGNED_IN, link: 404, operator: 401 };
const fresh = (user: ReturnType<typeof addUser>) => user.then(({ token }) => token());

async function guardianIn(academy: TestAcademy) {
  const plan = { name: '이웃', guardians: [{ linkConsentAt: server.clock.now() }] };
  const { guardians } = await academy.addStudent(
    plan,
    academy === target ? [target.van.route.id] : [],
  );
  return (await signInFamily(server, guardians[0]!.phone)).token;
}

/** Each kind of caller, and how each kind of endpoint turns them away. */
const CALLERS: [string, () => Promise<string> | string | undefined, Record<string, number>][] = [
  ['a stranger', () => undefined, { ...NOT_SIGNED_IN, ...NO_SECRET }],
  ['a forger', async () => `${await target.admin.token()}x`, { ...NOT_SIGNED_IN, ...NO_SECRET }],
  [
    'the holder of a ride’s link',
    () => linkFor(server.services, target.ids.notice[0]!).split('#')[1],
    { ...NOT_SIGNED_IN, operator: 401, guardian: 401 },
  ],
  [NEIGHBOUR, () => guardianIn(target), NO_STAFF],
  ['another academy’s guardian', () => guardianIn(elsewhere), NO_STAFF],
  ['the operator', () => METRICS_TOKEN, { ...NOT_SIGNED_IN, link: 404, guardian: 401 }],
  ['an unlinked user', () => fresh(addUser(server)), { staff: 403, admin: 403, ...NO_SECRET }],
  ['another route’s chaperone', () => fresh(target.addStaff()), { admin: 403, ...NO_SECRET }],
  ['another academy’s chaperone', () => fresh(elsewhere.addStaff()), { admin: 403, ...NO_SECRET }],
  [
    'another academy’s administrator',
    () => fresh(elsewhere.addStaff({ role: 'admin' })),
    NO_SECRET,
  ],
];

test('every endpoint is known here, with the access that it declares', () => {
  const known = Object.fromEntries(endpoints.map(({ name, access }) => [name, access]));
  const declared = [...server.declaredAccess].map(([name, access]) => [name.split('(')[0], access]);
  expect(Object.fromEntries(declared)).toEqual(known);
});

test.each(CALLERS)('%s sees and changes nothing of the academy', async (who, signIn, refusals) => {
  const token = await signIn();
  const isLogout = ({ name }: { name: string }) => Number(name.endsWith('/logout'));
  const walk = endpoints.toSorted((a, b) => isLogout(a) - isLogout(b));
  const { audit_entry, ...before } = await rowsOf(server, target.id);
  for (const endpoint of walk) {
    const { name, access, aim } = endpoint;
    if (access === 'link' && !refusals.link) continue;
    const answer = await ask(endpoint, token);
    // A guardian may ask for any of their own academy's classes, so they are shown the names.
    const shown =
      who === NEIGHBOUR ? answer.text.replace(/"otherClasses":\[.*?\]/g, '') : answer.text;
    expect.soft(shown, name).not.toContain(SECRET);
    if (refusals[access]) {
      expect.soft(answer.status, name).toBe(refusals[access]);
    } else if (aim) {
      const unknown = await ask(aimedAtNothing[endpoints.indexOf(endpoint)]!, token);
      expect.soft(answer, name).toEqual({ ...unknown, status: aim.filter ? 200 : 404 });
    } else {
      expect.soft([401, 403], name).not.toContain(answer.status);
    }
  }
  // The access log rightly notes that a member of staff exported their own data.
  expect(await rowsOf(server, target.id)).toMatchObject(before);
});

test('the same requests do reach their target for those who may make them', async () => {
  for (const [index, { name, access, aim }] of endpoints.entries()) {
    if (!aim) continue;
    const own = await addBusyAcademy(server);
    const caller = { admin: own.admin, guardian: own.family }[access] ?? own.van.chaperone;
    const { status } = await ask(endpointsOf(own)[index]!, await caller.token());
    expect.soft([200, 204, 409], name).toContain(status);
  }
});
