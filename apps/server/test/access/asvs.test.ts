// The sign-in requirements of OWASP ASVS 5.0.0 that docs/security.md lists, by their numbers.
import { randomUUID } from 'node:crypto';
import * as accounts from '@pickup/core/contract/accounts';
import { listRoutes } from '@pickup/core/contract/routes';
import { linkStaff, signOutStaff, unlinkStaff } from '@pickup/core/contract/staff';
import { DAY, MINUTE } from '@pickup/core/seoul-time';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test, vi } from 'vitest';
import { apiClient } from '../../src/http/client.ts';
import { createLog } from '../../src/log.ts';
import { addAcademy } from '../academy.ts';
import { believeClock } from '../believe-clock.ts';
import { startMailbox } from '../mailbox.ts';
import { startTestServer } from '../server.ts';

const mailbox = await startMailbox();
const mailedCodes = mailbox.codes;

let logged = '';
const server = await startTestServer({
  env: { SMTP_URL: mailbox.url },
  log: createLog('info', { write: (line) => (logged += line) }),
});
const usersAtFirst = await server.db.selectFrom('appUser').select('id').execute();
afterAll(() => server.close().then(mailbox.close));

const PASSWORD = 'yellow van 2027';
const OTHER_PASSWORD = '노란 버스 2호차';
const PROFILE = { name: '정미경', phone: '010-0000-1234' };

async function signUp(more = {}) {
  const body = { ...PROFILE, email: `${randomUUID()}@example.com`, password: PASSWORD, ...more };
  const signedIn = await server.call(accounts.signUp, { body });
  return {
    ...signedIn,
    email: body.email,
    call: apiClient(server.url, () => signedIn.accessToken),
  };
}

const logIn = (email: string, password = PASSWORD, deviceToken?: string) =>
  server.call(accounts.logIn, { body: { email, password, deviceToken } });
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  server.call(accounts.refreshSession, { body: { refreshToken } });
const enter = (accessToken: string) => apiClient(server.url, () => accessToken)(accounts.getMe);
const refused = (code: string, call: Promise<unknown>) =>
  expect(call).rejects.toMatchObject({ code });

test('6.2.1, 6.2.4, 6.2.9, 6.2.12: a password may be long, but neither short nor common', async () => {
  await refused('bad_input', signUp({ password: 'van2027' }));
  await refused('common_password', signUp({ password: '1q2w3e4r' }));
  const long = `${'a long phrase '.repeat(8)}1`;
  const { email } = await signUp({ password: long });
  await refused('wrong_credentials', logIn(email, long.replace(/1$/, '2')));
  await logIn(email, long);
});

test('6.3.2, 11.4.2: a new server has no account, and keeps passwords as argon2id', async () => {
  expect(usersAtFirst).toEqual([]);
  await signUp();
  const stored = await server.db.selectFrom('credential').selectAll().executeTakeFirstOrThrow();
  expect(stored.passwordHash).toMatch('$argon2id$v=19$m=19456,t=2,p=1$');
});

test('6.2.3, 7.4.3: a new password needs the old one, and signs other devices out', async () => {
  const { email, call, accessToken } = await signUp();
  const otherDevice = await logIn(email);
  const change = (currentPassword: string) =>
    call(accounts.changePassword, { body: { currentPassword, password: OTHER_PASSWORD } });
  await refused('wrong_password', change('a wrong guess 1'));
  await change(PASSWORD);
  await enter(accessToken);
  await refused('unauthenticated', enter(otherDevice.accessToken));
  await refused('wrong_credentials', logIn(email));
});

test('6.3.1: guesses are throttled, and do not lock the owner’s phone out', async () => {
  const { email, deviceToken } = await signUp();
  for (let guess = 0; guess < 10; guess++)
    await refused('wrong_credentials', logIn(email, 'guess'));
  await refused('rate_limited', logIn(email));
  await logIn(email, PASSWORD, deviceToken);
});

test('6.4.3, 6.5.1, 6.5.3, 6.5.5, 6.6.3: a mailed code works once, for ten minutes and ten guesses', async () => {
  const { email, accessToken } = await signUp();
  const ask = (address: string) =>
    server.call(accounts.requestPasswordReset, { body: { email: address } });
  const mailed = () => vi.waitUntil(() => mailedCodes.pop(), { timeout: 20_000 });
  const reset = (code: string) =>
    server.call(accounts.resetPassword, { body: { email, code, password: OTHER_PASSWORD } });

  expect(await ask(email)).toEqual(await ask('nobody@example.com'));
  const stale = await mailed();
  server.clock.advance(10 * MINUTE);
  await refused('wrong_reset_code', reset(stale));

  const fresh = await ask(email).then(mailed);
  expect(fresh).not.toBe(stale);
  await reset(fresh);
  await logIn(email, OTHER_PASSWORD);
  await refused('unauthenticated', enter(accessToken));
  for (let guess = 1; guess < 10; guess++) await refused('wrong_reset_code', reset(fresh));
  await refused('rate_limited', reset(fresh));
});

test('9.1.1, 9.1.2, 9.2.1, 9.2.2, 9.2.3: a token is checked in every part', async () => {
  const { accessToken, refreshToken } = await signUp();
  const claims = decodeJwt(accessToken);
  const ownKey = server.services.keyring.keyFor('access-token');
  const sign = ({ alg = 'HS256', key = ownKey, aud = claims.aud }) =>
    new SignJWT({ ...claims, aud }).setProtectedHeader({ alg }).sign(key);
  await enter(await sign({}));

  const altered = await Promise.all(
    [{ key: Buffer.alloc(32) }, { alg: 'HS512' }, { aud: 'other' }].map(sign),
  );
  for (const token of [...altered, new UnsecuredJWT(claims).encode(), refreshToken]) {
    await refused('unauthenticated', enter(token));
  }
  await refused('unauthenticated', refresh({ refreshToken: accessToken }));
  server.clock.advance(15 * MINUTE);
  await refused('unauthenticated', enter(accessToken));
});

test('10.4.5: a refresh token survives a lost reply, and a later reuse ends the sign-in', async () => {
  const first = await signUp();
  await refresh(first);
  const third = await refresh(await refresh(first));
  await refused('unauthenticated', refresh(first));
  await refused('unauthenticated', refresh(third));
});

test('7.3.1, 7.3.2: a sign-in ends after 30 idle days, and after 180 in any case', async () => {
  const idle = await signUp();
  let busy = await logIn(idle.email);
  for (let days = 20; days <= 180; days += 20) {
    server.clock.advance(20 * DAY);
    await believeClock(server);
    busy = await refresh(busy);
    if (days === 40) await refused('unauthenticated', refresh(idle));
  }
  server.clock.advance(DAY);
  await believeClock(server);
  await refused('unauthenticated', refresh(busy));
});

test('7.4.1, 7.4.2, 7.4.5: logout, an administrator and deletion each end access at once', async () => {
  const { admin } = await addAcademy(server);
  const { email, user, call, accessToken } = await signUp();
  const params = { id: user.id };
  await admin.call(linkStaff, { body: { linkCode: user.linkCode } });
  await call(accounts.logOut);
  await refused('unauthenticated', enter(accessToken));

  const lostPhone = await logIn(email);
  await admin.call(signOutStaff, { params });
  await refused('unauthenticated', enter(lostPhone.accessToken));

  const newPhone = await logIn(email);
  const callAgain = apiClient(server.url, () => newPhone.accessToken);
  await admin.call(unlinkStaff, { params });
  await refused('no_academy', callAgain(listRoutes));
  await callAgain(accounts.deleteAccount, { body: { currentPassword: PASSWORD } });
  await refused('unauthenticated', enter(newPhone.accessToken));
});

test('7.4.1, 9.2.2: a logout token ends its own sign-in however late, and opens nothing', async () => {
  const revoke = (logoutToken: string) =>
    server.call(accounts.revokeSession, { body: { logoutToken } });
  const phone = await signUp();
  const otherPhone = await logIn(phone.email);
  await refused('unauthenticated', enter(phone.logoutToken));
  await refused('unauthenticated', refresh({ refreshToken: phone.logoutToken }));
  await refused('unauthenticated', revoke(phone.accessToken));

  server.clock.advance(DAY);
  const renewed = await refresh(phone);
  await revoke(phone.logoutToken);
  await revoke(phone.logoutToken);
  await refused('unauthenticated', enter(renewed.accessToken));
  await refused('unauthenticated', refresh(renewed));
  await refresh(otherPhone);
});

test('8.2.3, 15.3.3: nobody can give themselves a role or an academy', async () => {
  const claimed = { role: 'admin', academyId: (await addAcademy(server)).id };
  const { call } = await signUp(claimed);
  const user = await call(accounts.updateProfile, { body: { ...PROFILE, ...claimed } });
  expect(user).toMatchObject({ role: 'chaperone', academyId: null });
});

test('16.3.1: sign-ins are logged, whether or not they succeed', async () => {
  const { email, user } = await signUp();
  logged = '';
  await refused('wrong_credentials', logIn(email, OTHER_PASSWORD));
  await logIn(email);
  expect(logged).toMatch(new RegExp(`wrong_credentials.*${user.id}","msg":"signed in`, 's'));
  expect(logged).not.toMatch(email);
});
