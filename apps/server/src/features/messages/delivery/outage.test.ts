import { getGatewayState, getNoticeCounts, getNoticeLog } from '@pickup/core/contract/notices';
import { withdrawEvent } from '@pickup/core/contract/sends';
import type { Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { HOUR, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { describe, expect, test } from 'vitest';
import type { TestUser } from '../../../../test/academy.ts';
import { serverWithScriptedGateway } from '../../../../test/scripted-gateway.ts';
import { sweep } from '../../watchdog/sweep.ts';
import { queueMessages } from '../outbox.ts';

const { server, send, lookup, stored, becomes, board } = await serverWithScriptedGateway();
const { clock, services } = server;

const AWAY = { status: 'failed', failReason: 'gateway_unavailable' };
const refuses = () => Promise.resolve<Outcome>({ result: 'failed', reason: AWAY.failReason });
const isSilent = () => Promise.reject(new Error('No answer'));
const troubleOf = async (admin: TestUser) => (await admin.call(getGatewayState)).trouble?.reason;

/** The reason of each of the academy's messages, the oldest first, while seconds go by. */
const reasonsOf = (admin: TestUser) =>
  expect.poll(async () => {
    clock.advance(SECOND);
    const { notices } = await admin.call(getNoticeLog, { query: {} });
    return notices.map(({ status, failReason }) => failReason ?? status).reverse();
  });

/** Ends the outage, and gives the types of the messages that reach a phone from then on. */
function bringGatewayBack() {
  const arrived: OutgoingMessage[] = [];
  send.mockImplementation((message) => {
    arrived.push(message);
    return Promise.resolve({ result: 'kakao' });
  });
  lookup.mockResolvedValue(null);
  return (phone: string) =>
    arrived.filter(({ recipient }) => recipient === phone).map(({ variables }) => variables.type);
}

async function sweepAfter(millis: number) {
  clock.advance(millis);
  await sweep(services);
}

describe.for([
  ['refuses every call', refuses],
  ['answers no call', isSilent],
] as const)('while the gateway %s', ([, answer]) => {
  function takeGatewayDown() {
    send.mockImplementation(answer);
    lookup.mockImplementation(isSilent);
  }

  test('for six minutes, notices and alerts wait in red under a banner, and then all go', async () => {
    takeGatewayDown();
    const { admin, van } = await board(['김민준', '이서연']);
    await van.tap('arrival', [van.students[0]]);
    await reasonsOf(admin).toEqual(Array(3).fill(AWAY.failReason));
    await sweepAfter(3 * MINUTE);
    await sweepAfter(3 * MINUTE);
    await reasonsOf(admin).toEqual(Array(5).fill(AWAY.failReason));
    expect(await troubleOf(admin)).toBe('gateway_unavailable');

    const arrivedAt = bringGatewayBack();
    await reasonsOf(admin).toEqual(Array(5).fill('sent_kakao'));
    const people = [...van.students.flatMap(({ guardians }) => guardians), van.chaperone, admin];
    expect(people.map(({ phone }) => arrivedAt(phone))).toEqual([
      ['boarding', 'arrival'],
      ['boarding'],
      ['staff_alert'],
      ['staff_alert'],
    ]);
    expect(await troubleOf(admin)).toBeUndefined();
  });

  test('one guardian’s messages wait, and none is overtaken by one made after its return', async () => {
    const { academy, admin, van, notice } = await board();
    await becomes(notice, { status: 'sent_kakao' });
    const about = await stored(notice);
    const tell = (type: 'absence' | 'absence_undone') =>
      services.database.withAcademy(academy.id, (db) =>
        queueMessages(db, services, [{ ...about, type, occurredAt: clock.now() }]),
      );

    takeGatewayDown();
    await admin.call(withdrawEvent, { params: { id: notice.eventId! } });
    const [boarding] = await van.tap('boarding', van.students);
    await tell('absence');
    await becomes(boarding, AWAY);

    const arrivedAt = bringGatewayBack();
    await van.tap('alighting', van.students);
    await tell('absence_undone');
    // Other lines move while this one still waits for its retry.
    await becomes((await board()).notice, { status: 'sent_kakao' });
    await reasonsOf(admin).toEqual(Array(6).fill('sent_kakao'));
    expect(arrivedAt(notice.recipient)).toEqual([
      'correction',
      'boarding',
      'absence',
      'alighting',
      'absence_undone',
    ]);
  });
});

test('after hours away, a correction and an open alert go, but no notice or cleared alert', async () => {
  const corrected = await board();
  await becomes(corrected.notice, { status: 'sent_kakao' });
  send.mockImplementation(refuses);
  await corrected.admin.call(withdrawEvent, { params: { id: corrected.notice.eventId! } });
  const [found, forgotten] = [await board(['김민준', '이서연']), await board(['박서준', '최지우'])];
  for (const { van } of [found, forgotten]) await van.tap('arrival', [van.students[0]]);
  await sweepAfter(3 * MINUTE);
  await sweepAfter(MINUTE);
  await found.van.tap('arrival', [found.van.students[1]]);
  await sweepAfter(SECOND);

  clock.advance(2 * HOUR);
  bringGatewayBack();
  await reasonsOf(corrected.admin).toEqual(['sent_kakao', 'sent_kakao']);
  await reasonsOf(found.admin).toEqual(Array(5).fill('too_late'));
  await reasonsOf(forgotten.admin).toEqual(['too_late', 'too_late', 'too_late', 'sent_kakao']);
});

test('a notice outwaits an empty balance, which uses up neither the cap nor its one retry', async () => {
  send.mockResolvedValue({ result: 'failed', reason: 'balance_empty' });
  const { admin, notice } = await board();
  for (const attempt of [2, 3]) {
    await becomes(notice, { failReason: 'balance_empty', attempt });
    clock.advance(MINUTE);
  }
  await becomes(notice, { attempt: 4 });
  expect(await admin.call(getNoticeCounts)).toMatchObject({ attemptsToday: 1 });

  send.mockReset().mockResolvedValueOnce({ result: 'failed', reason: 'unreachable' });
  clock.advance(MINUTE);
  await becomes(notice, { failReason: 'unreachable' });
  clock.advance(MINUTE);
  await becomes(notice, { status: 'sent_kakao' });
});
