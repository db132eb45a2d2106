import { randomUUID } from 'node:crypto';
import { composeMessage } from '@pickup/core/messages/compose';
import { expect, onTestFinished, test } from 'vitest';
import { failOnce } from '../../testing/conformance.ts';
import { simulateSolapi } from '../../testing/solapi.ts';
import { deliver, ON_KAKAO, SMS_ONLY, UNREACHABLE } from '../../testing/worker.ts';
import { createDispatcher } from './index.ts';

async function start() {
  const gateway = simulateSolapi();
  onTestFinished(async () => {
    await gateway[Symbol.asyncDispose]();
    expect(gateway.complaints).toEqual([]);
  });
  const { voice } = createDispatcher(await gateway.openDoor());
  function call(recipient: string, academy = '한빛영어', route = '1호차') {
    const variables = { academy, route, student: '김민준', kind: 'no_tap' as const };
    const wording = composeMessage({ type: 'staff_alert', occurredAt: new Date(), variables });
    return deliver(voice, { ...wording, reference: randomUUID(), recipient, fallback_sms: true });
  }
  return { gateway, call };
}

test('the whole warning is spoken before any key is pressed', async () => {
  const { gateway, call } = await start();
  await call(ON_KAKAO);
  expect(gateway.ledger).toMatchObject([{ recipient: ON_KAKAO, channel: 'voice' }]);
  expect(gateway.ledger[0]?.text).toMatch(/^한빛영어, .*김민준.*확인해 주세요\. .*1번/);
});

test.for([
  [ON_KAKAO, { result: 'call_answered' }],
  [SMS_ONLY, { result: 'call' }],
  [UNREACHABLE, { result: 'failed', reason: 'unreachable' }],
] as const)('a call to %s ends as %j', async ([recipient, outcome]) => {
  const { call } = await start();
  expect(await call(recipient)).toEqual(outcome);
});

test('the longest names still make a call that SOLAPI takes', async () => {
  const { call } = await start();
  const outcome = await call(ON_KAKAO, '가'.repeat(50), '나'.repeat(50));
  expect(outcome).toEqual({ result: 'call_answered' });
});

test('a call whose answer was lost is placed once', async () => {
  const { gateway, call } = await start();
  failOnce(gateway, 'send', 'lose_reply');
  expect(await call(ON_KAKAO)).toEqual({ result: 'call_answered' });
  expect(gateway.ledger).toHaveLength(1);
});
