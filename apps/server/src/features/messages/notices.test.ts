import type { Notice } from '@pickup/core/contract/notice';
import {
  getGatewayState,
  getNoticeCounts,
  getNoticeLog,
  listNotices,
  resendNotice,
  type NoticeFilter,
} from '@pickup/core/contract/notices';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { updateStudent } from '@pickup/core/contract/students';
import { DAY, HOUR, millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import type { TestVan } from '../../../test/academy.ts';
import type { TestUser } from '../../../test/academy.ts';
import { serverWithScriptedGateway } from '../../../test/scripted-gateway.ts';
import { queueMessages } from './outbox.ts';

const { server, dispatcher, send, sent, becomes, board } = await serverWithScriptedGateway();
const { clock, db } = server;

const idsOf = (notices: Notice[]) => notices.map(({ id }) => id);
const resend = (admin: TestUser, { id }: Notice) => admin.call(resendNotice, { params: { id } });
const troubleOf = async (admin: TestUser) => (await admin.call(getGatewayState)).trouble?.reason;
const keepOnlyGuardian = (admin: TestUser, { studentId }: Notice, phone: string) =>
  admin.call(updateStudent, {
    params: { id: studentId! },
    body: { name: '김민준', guardians: [{ name: '어머니', phone }], rides: [] },
  });
async function allBecome(notices: Notice[], status: string) {
  for (const notice of notices) await becomes(notice, { status });
}

/** The next day, once the trip that was left open has been closed. */
async function beginNextDay(van: TestVan) {
  clock.advance(DAY);
  const children = van.students.map(({ id }) => ({ studentId: id, reason: '보호자에게 확인함' }));
  await van.chaperone.call(closeTrip, { params: (await van.board()).trip!, body: { children } });
}

test('a chaperone lists today’s notices of their own routes alone', async () => {
  const { academy, admin, van } = await board();
  await beginNextDay(van);
  const today = await van.tap('boarding', van.students);
  const other = await academy.addVan(['이서연']);
  const others = await other.tap('boarding', other.students);
  const stranger = await board();

  expect(idsOf(await van.chaperone.call(listNotices, { query: {} }))).toEqual(idsOf(today));
  expect(idsOf(await admin.call(listNotices, { query: {} }))).toEqual(idsOf([...today, ...others]));
  for (const user of [van.chaperone, stranger.admin]) {
    const listing = user.call(listNotices, { query: { routeId: other.route.id } });
    await expect(listing).rejects.toMatchObject({ code: 'not_found' });
  }
  await becomes(stranger.notice, { status: 'sent_kakao' });
});

test('`since` gives what changed, a change that committed late included', async () => {
  send.mockResolvedValueOnce({ result: 'failed' });
  const { van, notices } = await board(['김민준', '이서연']);
  await becomes(notices[0], { status: 'failed' });
  await becomes(notices[1], { status: 'sent_kakao' });
  const changedSince = (moment: number | string) =>
    van.chaperone.call(listNotices, { query: { since: new Date(moment).toISOString() } });

  clock.advance(5 * MINUTE);
  await becomes(notices[0], { status: 'sent_kakao' });
  const now = millisOf(clock.now());
  expect(await changedSince(now - MINUTE)).toMatchObject([{ id: notices[0]!.id }]);
  expect(await changedSince(now + 10 * SECOND)).toHaveLength(1);
  expect(await changedSince('0000-01-01T00:00:00Z')).toHaveLength(2);
  expect(await changedSince('9999-12-31T00:00:00Z')).toEqual([]);
});

test('`since` misses no change across midnight', async () => {
  clock.set('2027-03-08T23:59:30+09:00');
  send.mockResolvedValueOnce({ result: 'failed' });
  const { van, notice } = await board();
  await becomes(notice, { status: 'failed' });
  clock.advance(2 * MINUTE);
  await becomes(notice, { status: 'sent_kakao' });

  const list = (since: string) => van.chaperone.call(listNotices, { query: { since } });
  expect(await list('2027-03-09T00:01:00+09:00')).toMatchObject([{ status: 'sent_kakao' }]);
});

test('the academy’s log filters, and pages without a gap', async () => {
  const { academy, admin, van, notice: late } = await board(['김민준'], 2 * HOUR);
  await becomes(late, { status: 'failed' });
  await beginNextDay(van);
  const [walking] = await van.tap('walking_departure', van.students);
  const guardians = Array.from({ length: 6 }, () => ({}));
  const full = await academy.addVan(Array.from({ length: 9 }, () => ({ name: '학생', guardians })));
  const many = await full.tap('boarding', full.students);
  await allBecome([walking!, ...many], 'sent_kakao');
  const log = async (query: NoticeFilter) => (await admin.call(getNoticeLog, { query })).notices;

  const first = await admin.call(getNoticeLog, { query: {} });
  const second = await admin.call(getNoticeLog, { query: { before: first.next! } });
  expect([first.notices.length, second.next]).toEqual([50, null]);
  expect(idsOf([...first.notices, ...second.notices]).reverse()).toEqual(
    idsOf([walking!, ...many]),
  );
  expect(await log({ status: 'failed' })).toMatchObject([
    { routeName: '1호차', guardianName: '보호자', text: expect.stringContaining('13:00') },
  ]);
  expect(await log({ status: 'failed', date: '2027-03-09' })).toEqual([]);
  expect(idsOf(await log({ studentId: late.studentId! }))).toEqual([walking!.id, late.id]);
  expect(idsOf(await log({ routeId: van.route.id }))).toEqual([walking!.id]);
  expect(idsOf(await log({ type: 'walking_departure' }))).toEqual([walking!.id]);
});

test('a resend goes once, to the corrected number, and still states the tap’s time', async () => {
  const { admin, notice } = await board(['김민준'], 2 * HOUR);
  await becomes(notice, { status: 'failed' });
  const phone = '+821000007777';
  await keepOnlyGuardian(admin, notice, phone);

  const clicks = await Promise.allSettled([resend(admin, notice), resend(admin, notice)]);
  expect(clicks.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await becomes(notice, { status: 'sent_kakao' });
  expect(sent()).toMatchObject([{ recipient: phone, variables: { time: '13:00' } }]);
});

test('a resend is refused when it could repeat or mislead, or is another academy’s', async () => {
  delete dispatcher.lookup;
  send.mockRejectedValue(new Error('The answer was lost'));
  const unsure = await board();
  const late = await board([{ name: '김민준', guardians: [{}, {}] }], 2 * HOUR);
  await allBecome([unsure.notice, late.notice], 'failed');
  const refusal = (admin: TestUser, notice: Notice) =>
    resend(admin, notice).catch((error: unknown) => (error as { code: string }).code);

  expect(await refusal(unsure.admin, unsure.notice)).toBe('notice_unconfirmed');
  expect(await refusal(unsure.admin, late.notice)).toBe('not_found');
  await keepOnlyGuardian(late.admin, late.notice, late.notices[1]!.recipient);
  expect(await refusal(late.admin, late.notice)).toBe('recipient_removed');
  clock.advance(DAY);
  expect(await refusal(late.admin, late.notice)).toBe('notice_outdated');
});

test('a correction is not resent to a new number, which never had the mistake', async () => {
  const { admin, notice } = await board();
  await becomes(notice, { status: 'sent_kakao' });
  send.mockResolvedValueOnce({ result: 'failed' });
  await admin.call(withdrawEvent, { params: { id: notice.eventId! } });
  const [correction] = (await admin.call(getNoticeLog, { query: { type: 'correction' } })).notices;
  await becomes(correction, { status: 'failed' });
  await keepOnlyGuardian(admin, notice, '+821000007777');
  await expect(resend(admin, correction!)).rejects.toMatchObject({ code: 'recipient_removed' });
});

test('deliveries are counted by Seoul month and channel', async () => {
  clock.set('2027-03-31T23:50:00+09:00');
  send.mockResolvedValueOnce({ result: 'sms' });
  send.mockResolvedValueOnce({ result: 'lms' });
  const { admin, van, notices } = await board(['김민준', '이서연', '박서준', '최지우']);
  await allBecome(notices.slice(0, 2), 'sent_sms');
  await allBecome(notices.slice(2), 'sent_kakao');
  clock.advance(20 * MINUTE);
  await allBecome(await van.tap('alighting', [van.students[0]]), 'sent_kakao');

  expect(await admin.call(getNoticeCounts)).toEqual({
    months: [
      { month: '2027-04', kakao: 1, sms: 0, lms: 0, won: null },
      { month: '2027-03', kakao: 2, sms: 1, lms: 1, won: null },
    ],
    attemptsToday: 1,
    dailyCap: 20_000,
  });
});

test('the daily cap stops one academy’s notices until midnight, but not its alerts or corrections', async () => {
  const { academy, admin, van, notices } = await board(['김민준', '이서연']);
  await allBecome(notices, 'sent_kakao');
  const tally = db.updateTable('messageTally').where('academyId', '=', academy.id);
  await tally.set({ attempts: 19_999 }).execute();

  const [last, over] = await van.tap('alighting', van.students);
  await becomes(last, { status: 'sent_kakao' });
  await becomes(over, { status: 'failed', failReason: 'daily_cap', dueAt: null });
  await admin.call(withdrawEvent, { params: { id: last!.eventId! } });
  const [correction] = (await admin.call(getNoticeLog, { query: { type: 'correction' } })).notices;
  await becomes(correction, { status: 'sent_kakao' });
  const variables = { academy: academy.name, student: '김민준', route: '1호차' };
  const alerts = await server.services.database.withAcademy(academy.id, (transaction) =>
    queueMessages(transaction, server.services, [
      {
        academyId: academy.id,
        type: 'staff_alert',
        recipient: admin.phone,
        occurredAt: clock.now(),
        variables,
      },
    ]),
  );
  await allBecome([...alerts, (await board()).notice], 'sent_kakao');
  expect(await troubleOf(admin)).toBe('daily_cap');

  await beginNextDay(van);
  expect(await troubleOf(admin)).toBeUndefined();
  await allBecome(await van.tap('boarding', van.students), 'sent_kakao');
});

test.for(['balance_empty', 'quota_spent', 'address_refused'])(
  'the account’s fault %s is shown until a later message gets through',
  async (reason) => {
    send.mockResolvedValueOnce({ result: 'failed', reason });
    send.mockResolvedValueOnce({ result: 'failed', reason: 'unreachable' });
    const unpaid = await board();
    await becomes(unpaid.notice, { status: 'failed' });
    const unlucky = await board();
    await becomes(unlucky.notice, { status: 'failed' });
    expect(await troubleOf(unpaid.admin)).toBe(reason);
    expect(await troubleOf(unlucky.admin)).toBeUndefined();

    await resend(unpaid.admin, unpaid.notice);
    await expect.poll(() => troubleOf(unpaid.admin)).toBeUndefined();
  },
);

test('an unapproved template is shown, though its SMS arrived, until that template works', async () => {
  send.mockResolvedValueOnce({ result: 'sms', reason: 'template_rejected' });
  const { admin, van, notice } = await board();
  await becomes(notice, { status: 'sent_sms', failReason: null });
  await allBecome(await van.tap('alighting', van.students), 'sent_kakao');
  expect(await troubleOf(admin)).toBe('template_rejected');
  await allBecome(await van.tap('boarding', van.students), 'sent_kakao');
  expect(await troubleOf(admin)).toBeUndefined();
});
