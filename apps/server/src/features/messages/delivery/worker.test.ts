import type { Outcome } from '@pickup/core/dispatcher';
import { DAY, HOUR, millisOf, MINUTE } from '@pickup/core/seoul-time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverWithScriptedGateway } from '../../../../test/scripted-gateway.ts';
import { queueMessages } from '../outbox.ts';
import { claimDue } from './claims.ts';
import { LEASE } from './progress.ts';
import { recordProgress } from './record.ts';

const { server, dispatcher, send, lookup, sent, stored, becomes, board } =
  await serverWithScriptedGateway();
const { clock, db } = server;
const LOST = new Error('The answer was lost');

test('a notice stays queued until its report comes, and the change is announced', async () => {
  send.mockResolvedValue({ result: 'accepted', receipt: 'R1' });
  const { notice, academy } = await board();
  await becomes(notice, { status: 'queued', receipt: 'R1' });
  const heard = vi.fn();
  onTestFinished(server.services.changes.subscribe(academy.id, heard));

  lookup.mockImplementation(() => (heard.mockClear(), Promise.resolve({ result: 'sms' })));
  clock.advance(MINUTE);
  await becomes(notice, { status: 'sent_sms', dueAt: null });
  expect(lookup.mock.lastCall).toMatchObject([{ reference: sent()[0]!.reference, receipt: 'R1' }]);
  await expect.poll(() => heard.mock.lastCall).toMatchObject([{ routeId: notice.routeId }]);
  expect(send).toHaveBeenCalledOnce();
});

test('a certain failure turns red, and is retried once after 60 s under a new reference', async () => {
  send.mockResolvedValue({ result: 'failed', reason: 'unreachable' });
  const { notice } = await board();
  await becomes(notice, { status: 'failed', failReason: 'unreachable' });
  const { dueAt, createdAt, updatedAt } = await stored(notice);
  expect(millisOf(dueAt!) - millisOf(createdAt)).toBeGreaterThanOrEqual(MINUTE);
  expect(millisOf(dueAt!) - millisOf(updatedAt)).toBeLessThanOrEqual(MINUTE);

  clock.advance(MINUTE);
  await becomes(notice, { status: 'failed', dueAt: null });
  expect(sent().map(({ reference }) => reference)).toEqual([`${notice.id}-1`, `${notice.id}-2`]);
});

test('a lost answer is repeated under the same reference, once the gateway says that is safe', async () => {
  send.mockRejectedValueOnce(LOST);
  const { notice } = await board();
  await becomes(notice, { turn: 2 });
  clock.advance(MINUTE);
  await becomes(notice, { turn: 4 });
  expect(send).toHaveBeenCalledOnce();

  lookup.mockResolvedValue(null);
  clock.advance(MINUTE);
  await becomes(notice, { status: 'sent_kakao' });
  expect(send.mock.calls).toEqual([
    [sent()[0], {}],
    [sent()[0], { repeat: true }],
  ]);
});

test('a refused repeat proves nothing, so it never leads to a new reference', async () => {
  send.mockRejectedValueOnce(LOST).mockResolvedValue({ result: 'failed', reason: 'balance_empty' });
  lookup.mockResolvedValueOnce(null);
  const { notice } = await board();
  await expect.poll(sent).not.toEqual([]);
  await expect.poll(() => (clock.advance(1000), sent())).toHaveLength(2);
  clock.advance(10 * MINUTE);
  await expect
    .poll(() => (clock.advance(MINUTE), stored(notice)))
    .toMatchObject({ failReason: 'unconfirmed', attempt: 1 });
});

test('a fate unknown for ten minutes shows as unconfirmed, and a late report corrects that', async () => {
  send.mockResolvedValue({ result: 'accepted', receipt: 'R1' });
  const { notice } = await board();
  await becomes(notice, { receipt: 'R1' });
  clock.advance(10 * MINUTE);
  await becomes(notice, { status: 'failed', failReason: 'unconfirmed' });

  lookup.mockResolvedValue({ result: 'kakao' });
  clock.advance(20 * HOUR);
  await becomes(notice, { status: 'sent_kakao', failReason: null });
  expect(send).toHaveBeenCalledOnce();
});

test.for([
  ['throws', () => Promise.reject(LOST)],
  ['answers nonsense', () => Promise.resolve({ result: 'ok' } as unknown as Outcome)],
] as const)('a dispatcher with no look-up that %s is never asked again', async ([, answer]) => {
  delete dispatcher.lookup;
  send.mockImplementation(answer);
  const { notice } = await board();
  await becomes(notice, { status: 'failed', failReason: 'unconfirmed', dueAt: null });
  expect(send).toHaveBeenCalledOnce();
});

test('a reason that PostgreSQL could not store is cleaned first', async () => {
  send.mockResolvedValue({ result: 'failed', reason: 'E\0\ud800' });
  await becomes((await board()).notice, { failReason: 'E\ufffd' });
});

test('a prepared receipt is stored before anything is sent', async () => {
  dispatcher.prepare = () => Promise.resolve({ result: 'accepted', receipt: 'G1' });
  const answer = Promise.withResolvers<Outcome>();
  send.mockReturnValue(answer.promise);
  const { notice } = await board();
  await expect.poll(() => send.mock.lastCall?.[1]).toEqual({ receipt: 'G1' });
  expect(await stored(notice)).toMatchObject({ receipt: 'G1', leftAt: expect.any(String) });
  answer.resolve({ result: 'kakao' });
});

test('a hanging call delays no other notice, not even of the same send, and keeps its lease', async () => {
  const hanging = Promise.withResolvers<Outcome>();
  send.mockReturnValueOnce(hanging.promise);
  const { notices } = await board(['김민준', '이서연']);
  await becomes(notices[1], { status: 'sent_kakao' });
  clock.advance(2 * LEASE);
  await becomes((await board()).notice, { status: 'sent_kakao' });
  const later = expect.toSatisfy((dueAt) => new Date(dueAt) > clock.now());
  await becomes(notices[0], { status: 'queued', turn: 1, dueAt: later });

  hanging.resolve({ result: 'sms' });
  await becomes(notices[0], { status: 'sent_sms' });
});

test('a worker that has lost its lease can no longer write', async () => {
  send.mockResolvedValue({ result: 'accepted', receipt: 'R1' });
  const { notice } = await board();
  await becomes(notice, { receipt: 'R1' });
  const soon = new Date(clock.now().getTime() + MINUTE);
  const [stalled] = await claimDue(db, [notice.id], {
    now: soon,
    mediaToPrepare: [],
    dailyCap: 10,
  });

  lookup.mockResolvedValue({ result: 'kakao' });
  clock.advance(MINUTE + LEASE);
  await becomes(notice, { status: 'sent_kakao' });
  await recordProgress(
    db,
    [{ claim: stalled!, progress: { ...stalled!, state: 'failed' } }],
    clock.now(),
  );
  expect(await stored(notice)).toMatchObject({ id: stalled!.id, status: 'sent_kakao' });
});

test('a tap that arrives over an hour late is recorded but not sent', async () => {
  const { notice } = await board(['김민준'], HOUR + MINUTE);
  await becomes(notice, { status: 'failed', failReason: 'too_late', dueAt: null, leftAt: null });
  expect(send).not.toHaveBeenCalled();
});

test('nothing goes to a removed guardian, a replaced number or a deleted student’s guardian', async () => {
  send.mockResolvedValue({ result: 'failed' });
  const { notices } = await board(['김민준', '이서연', '박서준']);
  for (const notice of notices) await becomes(notice, { status: 'failed' });
  const [first, second, third] = notices.map(({ studentId }) => studentId!);
  const guardianOf = (id: string) => db.updateTable('guardian').where('studentId', '=', id);
  await guardianOf(first!).set({ removedAt: clock.now() }).execute();
  await guardianOf(second!).set({ phone: '+821000007777' }).execute();
  await db
    .updateTable('student')
    .set({ deletedAt: clock.now() })
    .where('id', '=', third!)
    .execute();

  clock.advance(MINUTE);
  for (const notice of notices) await becomes(notice, { failReason: 'recipient_removed' });
  expect(send).toHaveBeenCalledTimes(3);
});

test('a transaction that fails leaves no message', async () => {
  const { academy, notice } = await board();
  const draft = { ...(await stored(notice)), occurredAt: clock.now() };
  let id = '';
  const failing = server.services.database.withAcademy(academy.id, async (transaction) => {
    id = (await queueMessages(transaction, server.services, [draft]))[0]!.id;
    throw LOST;
  });
  await expect(failing).rejects.toBe(LOST);
  await expect(stored({ id })).rejects.toThrow('no result');
});

test('a message that another transaction has locked holds up no other, and is recorded later', async () => {
  const answer = Promise.withResolvers<Outcome>();
  send.mockReturnValueOnce(answer.promise);
  const { notice } = await board();
  await expect.poll(sent).toHaveLength(1);

  await db.transaction().execute(async (stuck) => {
    await stuck
      .selectFrom('message')
      .select('id')
      .where('id', '=', notice.id)
      .forUpdate()
      .execute();
    answer.resolve({ result: 'sms' });
    await becomes((await board()).notice, { status: 'sent_kakao' });
  });
  await becomes(notice, { status: 'sent_sms' });
});

test.for([
  ['two minutes', 2 * MINUTE],
  ['a year', 365 * DAY],
] as const)('a report is still fetched after the clock steps back %s', async ([, step]) => {
  clock.advance(step);
  send.mockResolvedValue({ result: 'accepted', receipt: 'R1' });
  const { notice } = await board();
  await becomes(notice, { receipt: 'R1' });
  clock.advance(-step);
  lookup.mockResolvedValue({ result: 'kakao' });
  await becomes(notice, { status: 'sent_kakao' });
});
