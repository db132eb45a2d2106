import { MINUTE } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { describeBatches } from '../../testing/batch-conformance.ts';
import { describeAdapter } from '../../testing/conformance.ts';
import { simulateNhn } from '../../testing/nhn.ts';
import {
  boarding,
  deliver,
  ON_KAKAO,
  prepareAll,
  sendAll,
  SMS_ONLY,
  tapOf,
} from '../../testing/worker.ts';
import { NEXT_TRIAL_AFTER } from './caution.ts';
import { createDispatcher } from './index.ts';

const start = describeAdapter('NHN Cloud', simulateNhn, createDispatcher);
describeBatches('NHN Cloud', start);

test.for([
  ['quota_spent', 'quota_spent'],
  ['inactive_profile', 'channel_rejected'],
  ['unverified', 'channel_rejected'],
] as const)('with the profile fault %s it goes by SMS, and names %s', async ([account, reason]) => {
  const { dispatcher, conditions } = await start();
  conditions.account = account;
  expect(await deliver(dispatcher, boarding(ON_KAKAO), 2)).toEqual({ result: 'sms', reason });
});

test('the fallback has the plain wording, and so is one SMS', async () => {
  const { dispatcher } = await start();
  expect(await deliver(dispatcher, boarding(SMS_ONLY), 2)).toMatchObject({ result: 'sms' });
});

test('an unlisted attempt may be repeated only while its key is surely remembered', async () => {
  const { dispatcher, conditions, ledger } = await start();
  const attempt = (await prepareAll(dispatcher, tapOf(1)))[0]!;
  const lookUp = (age: number) => {
    conditions.now = () => Date.now() + age;
    return dispatcher.lookup!(attempt);
  };
  expect(await lookUp(7 * MINUTE)).toBeNull();
  expect(await lookUp(9 * MINUTE)).toEqual({ result: 'accepted' });
  await dispatcher.send(attempt, { receipt: attempt.receipt, repeat: true });
  expect(ledger).toEqual([]);
});

test('an attempt of unknown fate is looked up before reports that wait their turn', async () => {
  const { dispatcher } = await start({ GATEWAY_RATE: '4' });
  const attempt = (await prepareAll(dispatcher, tapOf(1)))[0]!;
  let reported = 0;
  for (let request = 0; request < 12; request++) {
    const receipt = JSON.stringify({ talkId: `request${request}` });
    dispatcher.lookup!({ ...attempt, receipt }).then(
      () => reported++,
      () => undefined,
    );
  }
  expect(await dispatcher.lookup!(attempt)).toBeNull();
  expect(reported).toBeLessThan(12);
});

test('nothing is offered to a gateway that lets a harmless request time out', async () => {
  const { dispatcher, conditions } = await start({ GATEWAY_TIMEOUT_MS: '100' });
  const kinds: string[] = [];
  conditions.fault = ({ kind }) => {
    kinds.push(kind);
    return 'stall_before';
  };
  expect(await deliver(dispatcher, boarding(ON_KAKAO), 1)).toMatchObject({ result: 'failed' });
  expect(kinds).not.toContain('send');
});

test('while sends go unanswered, a single message tries, and its answer lets the rest go', async () => {
  const { dispatcher, conditions } = await start();
  const admitted = async () => (await prepareAll(dispatcher, tapOf(3))).filter((it) => it.receipt);
  conditions.fault = ({ kind }) => (kind === 'send' ? 'error_before' : undefined);
  await sendAll(dispatcher, await admitted());
  await sendAll(dispatcher, await admitted());
  expect(await admitted()).toEqual([]);

  conditions.now = () => Date.now() + NEXT_TRIAL_AFTER;
  conditions.fault = () => undefined;
  const trial = await admitted();
  expect(trial).toHaveLength(1);
  await sendAll(dispatcher, trial);
  expect(await admitted()).toHaveLength(3);
});

test('a plain text, which has no idempotency key, is found and not repeated', async () => {
  const { dispatcher, conditions, ledger } = await start();
  conditions.account = 'unapproved';
  conditions.listingLag = () => 150;
  conditions.fault = ({ body }) => (body.includes('"sendNo"') ? 'lose_reply' : undefined);
  expect(await deliver(dispatcher, boarding(ON_KAKAO))).toMatchObject({ result: 'sms' });
  expect(ledger).toHaveLength(1);
});

test('a message that Kakao may yet deliver is no failure, though its SMS failed', async () => {
  const { dispatcher, conditions } = await start();
  conditions.reportCode = '3005';
  expect(await deliver(dispatcher, boarding(ON_KAKAO), 2)).toEqual({ result: 'accepted' });
});

test('KakaoTalk shows a name as it is', async () => {
  const { dispatcher, ledger } = await start();
  await deliver(dispatcher, boarding(ON_KAKAO, '박똠'));
  expect(ledger[0]!.text).toContain('박똠 학생이');
});
