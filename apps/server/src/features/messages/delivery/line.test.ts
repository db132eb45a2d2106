import type { Notice } from '@pickup/core/contract/notice';
import { resendNotice } from '@pickup/core/contract/notices';
import { withdrawEvent } from '@pickup/core/contract/sends';
import type { Outcome } from '@pickup/core/dispatcher';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { serverWithScriptedGateway } from '../../../../test/scripted-gateway.ts';
import { stoppedClock } from '../../../../test/watched-server.ts';
import { HEAD_START } from './line.ts';

const clock = stoppedClock();
const { send, lookup, sent, stored, becomes, board } = await serverWithScriptedGateway({ clock });

const typesSentTo = ({ recipient }: Notice) =>
  sent().flatMap((message) => (message.recipient === recipient ? message.variables.type : []));

async function alight({ van }: Awaited<ReturnType<typeof board>>) {
  const [alighting] = await van.tap('alighting', van.students);
  return alighting!;
}

test('the next in line waits for the report on the one ahead, while other lines move', async () => {
  send.mockResolvedValueOnce({ result: 'accepted', receipt: 'R1' });
  const boarding = await board();
  const alighting = await alight(boarding);
  await becomes((await board()).notice, { status: 'sent_kakao' });
  expect(await stored(alighting)).toMatchObject({ status: 'queued', leftAt: null });

  lookup.mockResolvedValue({ result: 'sms' });
  clock.advance(HEAD_START / 2);
  await becomes(alighting, { status: 'sent_kakao' });
});

test('a hung message holds up the next for seconds, and is not retried once that has left', async () => {
  const hanging = Promise.withResolvers<Outcome>();
  send.mockReturnValueOnce(hanging.promise);
  const boarding = await board();
  const alighting = await alight(boarding);
  await becomes((await board()).notice, { status: 'sent_kakao' });
  expect(typesSentTo(alighting)).toEqual(['boarding']);
  clock.advance(HEAD_START + 1);
  await becomes(alighting, { status: 'sent_kakao' });

  hanging.resolve({ result: 'failed', reason: 'gateway_unavailable' });
  await becomes(boarding.notice, { failReason: 'gateway_unavailable' });
  clock.advance(MINUTE);
  await becomes(boarding.notice, { status: 'failed', failReason: 'superseded', dueAt: null });
  expect(typesSentTo(alighting)).toEqual(['boarding', 'alighting']);
});

test('a retry for an unreachable phone holds up nothing, and is dropped once overtaken', async () => {
  send.mockResolvedValueOnce({ result: 'failed', reason: 'unreachable' });
  const boarding = await board();
  await becomes(await alight(boarding), { status: 'sent_kakao' });
  clock.advance(MINUTE);
  await becomes(boarding.notice, { failReason: 'superseded', dueAt: null });
  expect(typesSentTo(boarding.notice)).toEqual(['boarding', 'alighting']);
});

test('that retry still goes if what overtook it was taken back', async () => {
  send.mockResolvedValueOnce({ result: 'failed', reason: 'unreachable' });
  const boarding = await board();
  const alighting = await alight(boarding);
  await becomes(alighting, { status: 'sent_kakao' });
  await boarding.admin.call(withdrawEvent, { params: { id: alighting.eventId! } });
  clock.advance(MINUTE);
  await expect
    .poll(() => typesSentTo(alighting).sort())
    .toEqual(['alighting', 'boarding', 'boarding', 'correction']);
});

test('an overtaken message of unknown fate is not repeated, but a late report still counts', async () => {
  const hanging = Promise.withResolvers<Outcome>();
  send.mockReturnValueOnce(hanging.promise);
  lookup.mockResolvedValue(null);
  const boarding = await board();
  await expect.poll(sent).toHaveLength(1);
  clock.advance(HEAD_START + 1);
  await becomes(await alight(boarding), { status: 'sent_kakao' });

  hanging.reject(new Error('The answer was lost'));
  await becomes(boarding.notice, { turn: 2 });
  clock.advance(MINUTE);
  await becomes(boarding.notice, { failReason: 'superseded' });
  lookup.mockResolvedValue({ result: 'kakao' });
  clock.advance(MINUTE);
  await becomes(boarding.notice, { status: 'sent_kakao' });
  expect(typesSentTo(boarding.notice)).toEqual(['boarding', 'alighting']);
});

test('an administrator cannot resend what a later message has made untrue', async () => {
  const boarding = await board(['김민준'], 2 * HOUR);
  await becomes(await alight(boarding), { status: 'sent_kakao' });
  const resending = boarding.admin.call(resendNotice, { params: { id: boarding.notice.id } });
  await expect(resending).rejects.toMatchObject({ code: 'notice_outdated' });
});
