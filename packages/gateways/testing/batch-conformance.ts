import { composeMessage } from '@pickup/core/messages/compose';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { describe, expect, test, vi } from 'vitest';
import type { Gateway } from './conformance.ts';
import type { Call } from './simulator.ts';
import {
  boarding,
  deliver,
  followUp,
  ON_KAKAO,
  prepareAll,
  retryIfDue,
  sendAll,
  tapOf,
} from './worker.ts';

const textsOf = (messages: { text: string }[]): string[] => messages.map(({ text }) => text).sort();

/** For an adapter that gathers the calls of one turn, and paces its requests. */
export function describeBatches(
  name: string,
  start: (settings?: object) => Promise<Gateway>,
): void {
  describe(`${name} with a tap’s messages`, () => {
    test('fifty take one request to send and one to look up, within the default rate', async () => {
      const { dispatcher, conditions, overLimit } = await start({ GATEWAY_RATE: undefined });
      const kinds: Call['kind'][] = [];
      conditions.requestLimit = 100;
      const attempts = await prepareAll(dispatcher, tapOf(50));

      conditions.fault = ({ kind }) => void kinds.push(kind);
      const sent = await sendAll(dispatcher, attempts);
      const outcomes = await Promise.all(
        attempts.map(async (it, index) => dispatcher.lookup?.({ ...it, ...sent[index] })),
      );
      expect(outcomes).toEqual(attempts.map(() => ({ result: 'kakao' })));
      expect(kinds).toEqual(['send', 'lookup']);
      expect(overLimit).toEqual([]);
    });

    test('messages of different templates in one turn each keep their own wording', async () => {
      const { dispatcher, ledger } = await start();
      const variables = { academy: '한빛영어', student: '김민준', route: '1호차' };
      const messages = (['arrival', 'staff_alert', 'alighting'] as const).map((type) => ({
        ...boarding(ON_KAKAO),
        ...composeMessage({ type, occurredAt: new Date(), variables }),
      }));
      await sendAll(dispatcher, await prepareAll(dispatcher, messages));
      expect(textsOf(ledger)).toEqual(textsOf(messages));
    });

    test('one that is withdrawn stays behind, and a look-up knows that it did', async () => {
      const { dispatcher, connect, ledger } = await start();
      const attempts = await prepareAll(dispatcher, tapOf(3));
      await sendAll(dispatcher, attempts.slice(1));
      expect(textsOf(ledger)).toEqual(textsOf(attempts.slice(1)));

      const other = await connect();
      const outcomes = await Promise.all(attempts.map((it) => followUp(other, it, 2)));
      expect(outcomes.map(({ result }) => result)).toEqual(['failed', 'kakao', 'kakao']);
    });

    test('one that is listed later than the rest is not taken for left behind', async () => {
      const { dispatcher, conditions, ledger } = await start();
      const lags = [0, Infinity];
      conditions.listingLag = () => lags.shift() ?? 0;
      const attempts = await prepareAll(dispatcher, tapOf(2));
      await sendAll(dispatcher, attempts);
      const outcomes = await Promise.all(attempts.map((it) => followUp(dispatcher, it, 2)));
      expect(outcomes.map(({ result }) => result)).toEqual(['kakao', 'accepted']);
      expect(ledger).toHaveLength(2);
    });

    test.for([0, 3, 30])(
      'other servers take them over one by one, and the frozen one wakes after %i minutes',
      async (minutes) => {
        const { dispatcher: frozen, connect, conditions, ledger } = await start();
        const attempts = await prepareAll(frozen, tapOf(3));
        for (const attempt of attempts) {
          const other = await connect();
          const outcome = await retryIfDue(other, attempt, await followUp(other, attempt, 5));
          expect(outcome.result).toBe('kakao');
        }
        conditions.now = () => Date.now() + minutes * MINUTE;
        await sendAll(frozen, attempts);
        expect(textsOf(ledger)).toEqual(textsOf(attempts));
      },
    );

    test('one that is turned away for long is given up, since the next in line may have gone', async () => {
      const { dispatcher, conditions, ledger } = await start();
      const attempts = await prepareAll(dispatcher, tapOf(1));
      conditions.fault = () => {
        Object.assign(conditions, { now: () => Date.now() + 6 * SECOND, fault: () => undefined });
        return 'throttle';
      };
      expect(await sendAll(dispatcher, attempts)).toMatchObject([{ result: 'failed' }]);
      expect(ledger).toEqual([]);
    });

    test('when another server has used up the account’s rate, they wait and then go', async () => {
      const { dispatcher, connect, conditions, overLimit } = await start();
      await deliver(await connect(), boarding(ON_KAKAO), 2);
      const stoppedAt = Date.now();
      Object.assign(conditions, { requestLimit: 1, now: () => stoppedAt });
      const outcome = deliver(dispatcher, boarding(ON_KAKAO), 2);
      await vi.waitUntil(() => overLimit.length > 0, 10_000);
      conditions.requestLimit = Infinity;
      expect(await outcome).toEqual({ result: 'kakao' });
    });
  });
}
