import type { MessageDispatcher } from '@pickup/core/dispatcher';
import { describe, expect, onTestFinished, test } from 'vitest';
import { FAULTS, type Call, type Delivery, type Fault, type Simulator } from './simulator.ts';
import { boarding, deliver, ON_KAKAO, retryIfDue, SMS_ONLY, UNREACHABLE } from './worker.ts';

/** A gateway may build its fallback from Kakao's longer wording. */
const BY_TEXT = /^(sms|lms)$/;

export interface Gateway extends Simulator {
  dispatcher: MessageDispatcher;
  /** The dispatcher of one more server on the same account. */
  connect: () => Promise<MessageDispatcher>;
}

/** Makes the first call of this kind meet the fault. */
export function failOnce({ conditions }: Simulator, kind: Call['kind'], fault: Fault): void {
  const pending = [fault];
  conditions.fault = (call) => (call.kind === kind ? pending.pop() : undefined);
}

/** What every dispatcher must do. Its phones answer as `ON_KAKAO`, `SMS_ONLY` and `UNREACHABLE` say. */
export function describeDispatcher(
  name: string,
  start: () => Promise<{ dispatcher: MessageDispatcher; ledger: Delivery[] }>,
): void {
  describe(`${name} as a dispatcher`, () => {
    test.for([
      [ON_KAKAO, 'kakao', /^kakao$/],
      [SMS_ONLY, 'sms', BY_TEXT],
    ] as const)('%s gets the exact text by %s', async ([recipient, channel, result]) => {
      const { dispatcher, ledger } = await start();
      const message = boarding(recipient);
      expect((await deliver(dispatcher, message)).result).toMatch(result);
      expect(ledger).toMatchObject([{ recipient, channel, text: message.text }]);
    });

    test('a phone that nothing reaches is a failure, with its reason', async () => {
      const { dispatcher, ledger } = await start();
      const outcome = await deliver(dispatcher, boarding(UNREACHABLE));
      expect(outcome).toMatchObject({ result: 'failed', reason: 'unreachable' });
      expect(ledger).toEqual([]);
    });

    test('a text too long for one SMS arrives whole, as an LMS', async () => {
      const { dispatcher, ledger } = await start();
      const message = boarding(SMS_ONLY, '김민준', `https://van.example.com/${'x'.repeat(43)}`);
      expect(await deliver(dispatcher, message)).toMatchObject({ result: 'lms' });
      expect(ledger).toMatchObject([{ text: message.text }]);
    });

    test('many messages at once, siblings on one number among them, each get their own outcome', async () => {
      const { dispatcher, ledger } = await start();
      const phones = Array.from({ length: 10 }, () => [ON_KAKAO, SMS_ONLY, UNREACHABLE]).flat();
      const outcomes = await Promise.all(
        phones.map((phone, index) => deliver(dispatcher, boarding(phone, `학생${index}`))),
      );
      const results: unknown[] = ['kakao', expect.stringMatching(BY_TEXT), 'failed'];
      const expected = phones.map((_, index) => results[index % 3]);
      expect(outcomes.map(({ result }) => result)).toEqual(expected);
      expect(ledger).toHaveLength(20);
    });

    test('after a crash that lost the answer to a send, a look-up finds the outcome', async () => {
      const { dispatcher, ledger } = await start();
      const forgetful: MessageDispatcher = {
        ...dispatcher,
        send: (...call) => dispatcher.send(...call).then(() => Promise.reject(new Error('Killed'))),
      };
      expect((await deliver(forgetful, boarding(SMS_ONLY))).result).toMatch(BY_TEXT);
      expect(ledger).toHaveLength(1);
    });
  });
}

/** The whole suite, for an adapter and its gateway's simulator. Returns the way to start the pair. */
export function describeAdapter(
  name: string,
  simulate: () => Simulator,
  createDispatcher: (
    settings: Record<string, string | undefined>,
    now: () => Date,
  ) => MessageDispatcher,
): (settings?: object) => Promise<Gateway> {
  async function start(settings = {}): Promise<Gateway> {
    const simulator = simulate();
    onTestFinished(async () => {
      await simulator[Symbol.asyncDispose]();
      expect(simulator.complaints).toEqual([]);
    });
    const now = (): Date => new Date(simulator.conditions.now());
    const connect = async (): Promise<MessageDispatcher> =>
      createDispatcher({ ...(await simulator.openDoor()), ...settings }, now);
    return { ...simulator, dispatcher: await connect(), connect };
  }

  describeDispatcher(name, start);
  describe(`${name} with a gateway in trouble`, () => {
    test.for(FAULTS)('%s on a send, with a late listing, delivers once', async (fault) => {
      const gateway = await start(fault.startsWith('stall') ? { GATEWAY_TIMEOUT_MS: '300' } : {});
      Object.assign(gateway.conditions, { listingLag: () => 120, reportDelay: () => 150 });
      failOnce(gateway, 'send', fault);
      const message = boarding(SMS_ONLY);
      const first = await deliver(gateway.dispatcher, message);
      expect((await retryIfDue(gateway.dispatcher, message, first)).result).toMatch(BY_TEXT);
      expect(gateway.ledger).toHaveLength(1);
    });

    test.for([ON_KAKAO, SMS_ONLY, UNREACHABLE])(
      '%s has no outcome before its report',
      async (to) => {
        const { dispatcher, conditions } = await start();
        conditions.reportDelay = () => Infinity;
        expect(await deliver(dispatcher, boarding(to), 2)).toMatchObject({ result: 'accepted' });
      },
    );

    test('an unapproved template goes by SMS, and says why', async () => {
      const { dispatcher, conditions, ledger } = await start();
      conditions.account = 'unapproved';
      const message = boarding(ON_KAKAO);
      const outcome = await deliver(dispatcher, message);
      expect(outcome).toMatchObject({ result: 'sms', reason: 'template_rejected' });
      expect(ledger).toMatchObject([{ channel: 'sms', text: message.text }]);
    });

    test.for([
      ['unpaid', /^(balance_empty|quota_spent)$/],
      ['revoked', /^bad_credentials$/],
    ] as const)('an account that is %s is named as the cause', async ([account, cause]) => {
      const { dispatcher, conditions, ledger } = await start();
      conditions.account = account;
      const { result, reason } = await deliver(dispatcher, boarding(ON_KAKAO));
      expect([result, reason, ledger]).toEqual(['failed', expect.stringMatching(cause), []]);
    });

    test('an unregistered sender, refused inside a 200, is a failure', async () => {
      const { dispatcher } = await start({ SENDER_NUMBER: '02-999-9999' });
      const outcome = await deliver(dispatcher, boarding(ON_KAKAO));
      expect(outcome).toEqual({ result: 'failed', reason: 'sender_unregistered' });
    });

    test('nothing but 429 is a certain failure', async () => {
      const { dispatcher, conditions } = await start();
      conditions.fault = () => 'throttle';
      const outcome = await deliver(dispatcher, boarding(ON_KAKAO));
      expect(outcome).toEqual({ result: 'failed', reason: 'gateway_unavailable' });
    });

    test('a failure with an unknown code keeps the code', async () => {
      const { dispatcher, conditions } = await start();
      conditions.reportCode = '3999';
      const { result, reason } = await deliver(dispatcher, boarding(ON_KAKAO));
      expect([result, reason]).toEqual(['failed', expect.stringContaining('3999')]);
    });

    test('a name that SMS cannot carry is still readable', async () => {
      const { dispatcher, ledger } = await start();
      await deliver(dispatcher, boarding(SMS_ONLY, '박똠'));
      expect(ledger[0]?.text).toContain('박또ㅁ 학생이');
    });
  });
  return start;
}
