import { expect, test, vi } from 'vitest';
import {
  boarding,
  deliver,
  describeAdapter,
  failOnce,
  ON_KAKAO,
} from '../../testing/conformance.ts';
import { simulateSolapi } from '../../testing/solapi.ts';
import { createDispatcher } from './index.ts';
import { outcomeOf } from './outcomes.ts';

const start = describeAdapter('SOLAPI', simulateSolapi, createDispatcher);

test('look-ups made together share their requests, page by page', async () => {
  const { dispatcher, conditions } = await start();
  const messages = Array.from({ length: 45 }, () => boarding(ON_KAKAO));
  const sent = await Promise.all(
    messages.map(async (it) => ({ ...it, ...(await dispatcher.send(it)), sentAt: new Date() })),
  );
  conditions.fault = vi.fn();
  const outcomes = await Promise.all(sent.map((attempt) => dispatcher.lookup!(attempt)));
  expect(outcomes).toEqual(messages.map(() => ({ result: 'kakao' })));
  expect(conditions.fault).toHaveBeenCalledTimes(3);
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
