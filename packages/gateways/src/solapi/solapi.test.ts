import { expect, test, vi } from 'vitest';
import { describeBatches } from '../../testing/batch-conformance.ts';
import { describeAdapter, failOnce } from '../../testing/conformance.ts';
import { simulateSolapi } from '../../testing/solapi.ts';
import {
  boarding,
  deliver,
  ON_KAKAO,
  prepareAll,
  sendAll,
  SMS_ONLY,
  tapOf,
} from '../../testing/worker.ts';
import { createDispatcher } from './index.ts';
import { outcomeOf } from './outcomes.ts';

const start = describeAdapter('SOLAPI', simulateSolapi, createDispatcher);
describeBatches('SOLAPI', start);

test.for([
  ['quota_spent', 'batch_failed'],
  ['other_address', 'address_refused'],
] as const)('the account fault %s is a failure, named %s', async ([account, reason]) => {
  const { dispatcher, conditions } = await start();
  conditions.account = account;
  expect(await deliver(dispatcher, boarding(ON_KAKAO), 2)).toEqual({ result: 'failed', reason });
});

test('the fallback has Kakao’s wording, and so counts as an LMS', async () => {
  const { dispatcher, ledger } = await start();
  expect(await deliver(dispatcher, boarding(SMS_ONLY))).toEqual({ result: 'lms' });
  expect(ledger[0]?.shown).toContain('신청하신');
});

test('a group stays unsent if a withdrawn message may still be in it', async () => {
  const gateway = await start();
  const attempts = await prepareAll(gateway.dispatcher, tapOf(2));
  failOnce(gateway, 'prepare', 'lose_request');
  const outcomes = await sendAll(gateway.dispatcher, attempts.slice(1));
  expect(outcomes).toEqual([{ result: 'failed', reason: 'gateway_unavailable' }]);
  expect(gateway.ledger).toEqual([]);
});

test('look-ups made together share their requests, page by page', async () => {
  const { dispatcher, conditions } = await start();
  const messages = Array.from({ length: 90 }, () => boarding(ON_KAKAO));
  const sent = await Promise.all(
    messages.map(async (it) => ({ ...it, ...(await dispatcher.send(it)), sentAt: new Date() })),
  );
  conditions.fault = vi.fn();
  const outcomes = await Promise.all(sent.map((attempt) => dispatcher.lookup!(attempt)));
  expect(outcomes).toEqual(messages.map(() => ({ result: 'kakao' })));
  expect(conditions.fault).toHaveBeenCalledTimes(2);
});

test('preparing messages nobody, and starts over after a fault', async () => {
  const gateway = await start();
  failOnce(gateway, 'prepare', 'lose_reply');
  const prepared = await gateway.dispatcher.prepare!(boarding(ON_KAKAO));
  expect([prepared.result, gateway.ledger]).toEqual(['accepted', []]);
});

test('with no channel everything goes by SMS, and that is no fault', async () => {
  const { dispatcher } = await start({ SOLAPI_PF_ID: undefined });
  expect(await deliver(dispatcher, boarding(ON_KAKAO))).toEqual({ result: 'sms' });
});

test('a wrong secret fails the signature', async () => {
  const { dispatcher } = await start({ SOLAPI_API_SECRET: 'wrong' });
  expect(await deliver(dispatcher, boarding(ON_KAKAO))).toMatchObject({
    reason: 'bad_credentials',
  });
});

test.for([
  { statusCode: '3014' },
  { statusCode: '3104', replacement: true },
  { statusCode: '5001' },
])('the report %o leaves the fate unknown', (report) => {
  expect(outcomeOf({ status: 'COMPLETE', type: 'ATA', ...report })).toEqual({ result: 'accepted' });
});
