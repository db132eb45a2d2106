import { MINUTE } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { boarding, deliver, describeAdapter, ON_KAKAO } from '../../testing/conformance.ts';
import { simulateNhn } from '../../testing/nhn.ts';
import { createDispatcher } from './index.ts';

const start = describeAdapter('NHN Cloud', simulateNhn, createDispatcher);

test('an unlisted attempt may be repeated only while its key is surely remembered', async () => {
  const { dispatcher } = await start();
  const lookUp = (age: number) =>
    dispatcher.lookup!({ ...boarding(ON_KAKAO), sentAt: new Date(Date.now() - age) });
  expect(await lookUp(7 * MINUTE)).toBeNull();
  expect(await lookUp(9 * MINUTE)).toEqual({ result: 'accepted' });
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
