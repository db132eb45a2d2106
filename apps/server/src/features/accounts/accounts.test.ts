import { randomUUID } from 'node:crypto';
import {
  logIn,
  refreshSession,
  requestPasswordReset,
  resetPassword,
  signUp,
} from '@pickup/core/contract/accounts';
import { countAppEvent } from '@pickup/core/contract/monitoring';
import { DAY } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { believeClock } from '../../../test/believe-clock.ts';
import { startMailbox } from '../../../test/mailbox.ts';
import { startTestServer } from '../../../test/server.ts';
import { sweepSignIns } from './index.ts';

const mailbox = await startMailbox();
const server = await startTestServer({
  env: { SMTP_URL: mailbox.url, TRUSTED_PROXIES: '127.0.0.1' },
});
afterAll(() => server.close().then(mailbox.close));

const password = '노란 버스 2호차';
const join = (email = `${randomUUID()}@example.com`) =>
  server.call(signUp, { body: { name: '정미경', phone: '010 0000 1234', email, password } });

test('an account is the same however a keyboard writes its email and password', async () => {
  const { user } = await join(' Mikyung@Example.com ');
  expect(user).toMatchObject({ email: 'mikyung@example.com', phone: '+821000001234' });
  await expect(join('MIKYUNG@example.com')).rejects.toMatchObject({ code: 'email_taken' });
  const body = { email: 'MIKYUNG@example.com', password: password.normalize('NFD') };
  expect((await server.call(logIn, { body })).user).toEqual(user);
});

test('a guesser locks out neither a new phone elsewhere nor others on the same carrier', async () => {
  const [{ user }, neighbour] = await Promise.all([join(), join()]);
  const statusFrom = async (address: string, body: object) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    const request = { method: 'POST', headers, body: JSON.stringify(body) };
    return (await fetch(`${server.url}/api/v1/auth/login`, request)).status;
  };
  const [carrier, home] = ['192.0.2.1', '192.0.2.2'] as const;
  const guesses = await Promise.all(
    Array.from({ length: 110 }, () =>
      statusFrom(carrier, { email: user.email, password: 'wrong' }),
    ),
  );
  expect(guesses.filter((status) => status !== 429)).toEqual(Array(10).fill(401));
  expect(await statusFrom(home, { email: user.email, password })).toBe(200);
  expect(await statusFrom(carrier, { email: neighbour.user.email, password })).toBe(200);
});

test('a reset code outlasts later requests and a refused password', async () => {
  const { email } = (await join()).user;
  await server.call(requestPasswordReset, { body: { email } });
  await expect.poll(() => mailbox.codes).toHaveLength(1);
  for (let more = 0; more < 5; more++) await server.call(requestPasswordReset, { body: { email } });
  await expect.poll(() => mailbox.codes).toHaveLength(3);

  const reset = (code: string, chosen: string) =>
    server.call(resetPassword, { body: { email, code, password: chosen } });
  await expect(reset(mailbox.codes[0]!, 'Qwerty123')).rejects.toMatchObject({
    code: 'common_password',
  });
  await reset(mailbox.codes[0]!.toLowerCase(), password);
  await expect(reset(mailbox.codes[2]!, password)).rejects.toMatchObject({
    code: 'wrong_reset_code',
  });
  expect(mailbox.codes).toHaveLength(3);
});

test('a sign-in runs out at four in the morning, not during a run', async () => {
  server.clock.set('2027-04-01T15:00:00+09:00');
  const [first, second] = await Promise.all([join(), join()]);
  server.clock.set('2027-05-02T03:59:00+09:00');
  await believeClock(server);
  await server.call(refreshSession, { body: first });
  server.clock.set('2027-05-02T04:01:00+09:00');
  await expect(server.call(refreshSession, { body: second })).rejects.toMatchObject({
    status: 401,
  });
});

test('a clock that jumps a year ahead signs nobody out', async () => {
  const signedIn = await join();
  await believeClock(server);
  server.clock.advance(365 * DAY);
  const renewing = server.call(refreshSession, { body: signedIn });
  const renewed = await renewing.finally(() => server.clock.advance(-365 * DAY));
  const { user } = await server.call(refreshSession, { body: renewed });
  expect(user.id).toBe(signedIn.user.id);
});

test('the sweep takes what has run out, and nothing else', async () => {
  await join();
  server.clock.advance(32 * DAY);
  const { user } = await join();
  await sweepSignIns(server.db, server.clock.now());
  expect(await server.db.selectFrom('session').select('userId').execute()).toEqual([
    { userId: user.id },
  ]);
  expect(await server.db.selectFrom('throttle').select('attempts').execute()).toEqual([
    { attempts: 1 },
  ]);
});

test('the app’s events are counted with nothing about the account', async () => {
  const { admin } = await addAcademy(server);
  await admin.call(countAppEvent, { body: { name: 'notice_cancelled' } });
  const counted = await server.services.metrics.getSingleMetricAsString('pickup_app_events_total');
  expect(counted.match(/\{.*/g)).toEqual([
    '{name="trip_started"} 0',
    '{name="trip_ended"} 0',
    '{name="notice_cancelled"} 1',
    '{name="send_failed"} 0',
  ]);
});
