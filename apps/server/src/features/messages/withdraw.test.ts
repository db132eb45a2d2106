import { listNotices } from '@pickup/core/contract/notices';
import { withdrawEvent } from '@pickup/core/contract/sends';
import type { Outcome } from '@pickup/core/dispatcher';
import { MINUTE } from '@pickup/core/seoul-time';
import { expect, test, vi } from 'vitest';
import { serverWithScriptedGateway } from '../../../test/scripted-gateway.ts';

const { server, dispatcher, send, lookup, sent, becomes, board } =
  await serverWithScriptedGateway();

/** Gives the route's notices as they stand afterwards. */
async function withdraw({ admin, notice }: Awaited<ReturnType<typeof board>>) {
  await admin.call(withdrawEvent, { params: { id: notice.eventId! } });
  return admin.call(listNotices, { query: {} });
}
const templatesSent = () => sent().map(({ template_code }) => template_code);

test('a guardian who was told gets one correction, and a muted one gets none', async () => {
  const boarding = await board([{ name: '김민준', guardians: [{}, { mutedTypes: ['boarding'] }] }]);
  await becomes(boarding.notice, { status: 'sent_kakao' });
  server.clock.advance(5 * MINUTE);
  await withdraw(boarding);

  expect(await withdraw(boarding)).toMatchObject([
    { type: 'boarding', status: 'sent_kakao', withdrawn: true },
    { type: 'boarding', status: 'muted' },
    { type: 'correction', recipient: boarding.notice.recipient, createdBy: boarding.admin.id },
  ]);
  await expect
    .poll(() => sent()[1]?.text)
    .toBe('[한빛영어] 정정: 김민준 학생의 15:00 승차 알림은 잘못 보낸 것입니다. 죄송합니다.');
});

test('a notice that certainly failed is neither retried nor corrected', async () => {
  send.mockResolvedValue({ result: 'failed' });
  const boarding = await board();
  await becomes(boarding.notice, { status: 'failed' });
  expect(await withdraw(boarding)).toMatchObject([{ status: 'withdrawn' }]);
  await becomes(boarding.notice, { dueAt: null });
});

test('a notice withdrawn while it is being prepared never leaves', async () => {
  const prepared = Promise.withResolvers<Outcome>();
  const prepare = (dispatcher.prepare = vi.fn(() => prepared.promise));
  const boarding = await board();
  await expect.poll(() => prepare.mock.calls).toHaveLength(1);
  expect(await withdraw(boarding)).toMatchObject([{ status: 'withdrawn' }]);

  prepared.resolve({ result: 'accepted', receipt: 'G1' });
  const { notice: next } = await board();
  await becomes(next, { status: 'sent_kakao' });
  expect(sent()).toMatchObject([{ recipient: next.recipient }]);
});

test('a notice of unknown fate is corrected, and not repeated even when that is safe', async () => {
  send.mockResolvedValueOnce({ result: 'accepted', receipt: 'R1' });
  const boarding = await board();
  await becomes(boarding.notice, { receipt: 'R1' });
  const [, correction] = await withdraw(boarding);
  server.clock.advance(MINUTE);
  await becomes(correction, { status: 'sent_kakao' });

  lookup.mockResolvedValue(null);
  server.clock.advance(10 * MINUTE);
  await becomes(boarding.notice, { status: 'withdrawn', failReason: null });
  expect(templatesSent()).toEqual(['boarding', 'correction']);
});

test('a notice withdrawn during a call that then fails is not retried', async () => {
  const answer = Promise.withResolvers<Outcome>();
  send.mockReturnValueOnce(answer.promise);
  const boarding = await board();
  await expect.poll(sent).toHaveLength(1);
  await withdraw(boarding);

  answer.resolve({ result: 'failed' });
  await becomes(boarding.notice, { status: 'withdrawn', dueAt: null });
  await expect.poll(templatesSent).toEqual(['boarding', 'correction']);
});
