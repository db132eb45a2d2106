import { getNoticeCounts, resendNotice } from '@pickup/core/contract/notices';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { nextPhone, type StudentPlan } from '../../../../test/academy.ts';
import { linkClient } from '../../../../test/link-client.ts';
import { serverWithScriptedGateway } from '../../../../test/scripted-gateway.ts';
import { stoppedClock } from '../../../../test/watched-server.ts';
import { UNCONFIRMED_AFTER } from './progress.ts';

const clock = stoppedClock();
const { send, lookup, sent, becomes, board } = await serverWithScriptedGateway({
  clock,
  env: { PRICE_KAKAO_WON: '12.6' },
});

function siblings(elder: Partial<StudentPlan> = {}): StudentPlan[] {
  const guardians = [{ phone: nextPhone(), linkConsentAt: new Date(0) }];
  return [
    { name: '김민준', direction: 'to_academy', guardians, ...elder },
    { name: '김서연', direction: 'to_academy', guardians },
  ];
}

const told = () => sent().map(({ variables }) => `${variables.type} ${variables.student}`);

/** Boards siblings, and loses the answer to their message. */
async function boardInDoubt() {
  send.mockRejectedValueOnce(new Error('The request was lost'));
  lookup.mockResolvedValue(null);
  const boarding = await board(siblings());
  for (const notice of boarding.notices) await becomes(notice, { turn: 2 });
  return boarding;
}

test('siblings tapped together are one message, paid for once, with a link for each', async () => {
  const { admin, notices } = await board([...siblings(), '박지호']);
  for (const notice of notices) await becomes(notice, { status: 'sent_kakao' });
  expect(told()).toEqual(['boarding 김민준, 김서연', 'boarding 박지호']);
  const { text } = sent()[0]!;
  expect(text).toMatch(/김민준, 김서연 학생이 \S+ 푸른초 정문에서 등원 차량에 승차했습니다/);

  const views = await Promise.all(text.match(/http\S+/g)!.map((link) => linkClient(link).view()));
  expect(views.map(({ student }) => student)).toEqual(['김민준', '김서연']);
  expect((await admin.call(getNoticeCounts)).months).toMatchObject([{ kakao: 2, won: 25 }]);
});

test('no cost is given while a channel that was used has no price', async () => {
  send.mockResolvedValueOnce({ result: 'sms' });
  const { admin, notice } = await board();
  await becomes(notice, { status: 'sent_sms' });
  expect((await admin.call(getNoticeCounts)).months).toMatchObject([{ sms: 1, won: null }]);
});

test('siblings at different stops are told of apart', async () => {
  await board(siblings({ stopName: '공원' }));
  await expect.poll(told).toEqual(['boarding 김민준', 'boarding 김서연']);
});

test('one message names six children at most', async () => {
  const guardians = [{ phone: nextPhone() }];
  await board(['가', '나', '다', '라', '마', '바', '사'].map((name) => ({ name, guardians })));
  await expect.poll(told).toEqual(['boarding 가, 나, 다, 라, 마, 바', 'boarding 사']);
});

test('a sibling whose boardings are muted is left out', async () => {
  const phone = nextPhone();
  await board([
    { name: '김민준', guardians: [{ phone, mutedTypes: ['boarding'] }] },
    { name: '김서연', guardians: [{ phone }] },
  ]);
  await expect.poll(told).toEqual(['boarding 김서연']);
});

test('a shared message that failed and is resent for one child tells of each once', async () => {
  send.mockResolvedValueOnce({ result: 'failed', reason: 'unreachable' });
  const { admin, notices } = await board(siblings());
  for (const notice of notices) await becomes(notice, { status: 'failed' });
  await admin.call(resendNotice, { params: notices[0]! });
  await becomes(notices[0], { status: 'sent_kakao' });
  clock.advance(MINUTE);
  await becomes(notices[1], { status: 'sent_kakao' });
  expect(told().slice(1)).toEqual(['boarding 김민준', 'boarding 김서연']);
  expect(new Set(sent().map(({ reference }) => reference)).size).toBe(3);
});

test('a correction names only the child whose tap was wrong', async () => {
  const { admin, notices } = await board(siblings());
  await becomes(notices[1], { status: 'sent_kakao' });
  await admin.call(withdrawEvent, { params: { id: notices[1]!.eventId! } });
  await expect.poll(told).toEqual(['boarding 김민준, 김서연', 'correction 김서연']);
  await becomes(notices[0], { status: 'sent_kakao', withdrawn: false });
});

test('a retry leaves out the sibling who was taken back meanwhile', async () => {
  send.mockResolvedValueOnce({ result: 'failed', reason: 'gateway_unavailable' });
  const { admin, notices } = await board(siblings());
  for (const notice of notices) await becomes(notice, { status: 'failed' });
  await admin.call(withdrawEvent, { params: { id: notices[0]!.eventId! } });
  clock.advance(MINUTE);
  await becomes(notices[1], { status: 'sent_kakao' });
  expect(told()).toEqual(['boarding 김민준, 김서연', 'boarding 김서연']);
});

test('a shared message of unknown fate is repeated once, as it was', async () => {
  const { notices } = await boardInDoubt();
  clock.advance(2 * SECOND);
  for (const notice of notices) await becomes(notice, { status: 'sent_kakao' });
  expect(sent()).toEqual([sent()[0], sent()[0]]);
});

test('once half of it is untrue, a dispatcher that cannot repeat a part sends no more of it', async () => {
  const { admin, notices } = await boardInDoubt();
  await admin.call(withdrawEvent, { params: { id: notices[0]!.eventId! } });
  clock.advance(UNCONFIRMED_AFTER);
  await becomes(notices[1], { failReason: 'unconfirmed' });
  await expect.poll(told).toEqual(['boarding 김민준, 김서연', 'correction 김민준']);
});
