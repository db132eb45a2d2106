import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { MessageDispatcher, Outcome, OutgoingMessage } from '@pickup/core/dispatcher';
import { composeMessage } from '@pickup/core/messages/compose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { FAULTS, type Call, type Delivery, type Fault, type Simulator } from './simulator.ts';

export const ON_KAKAO = '+821000001234';
export const SMS_ONLY = '+821000008234';
export const UNREACHABLE = '+821000009234';

export function boarding(recipient: string, student = '김민준', link?: string): OutgoingMessage {
  const variables = { academy: '한빛영어', student, stop: '푸른초 정문' };
  const wording = composeMessage({ type: 'boarding', occurredAt: new Date(), variables }, link);
  return { ...wording, reference: `${randomUUID()}-1`, recipient, fallback_sms: true };
}

/** Takes one attempt to its outcome by the worker's rules, with at most this many look-ups. */
export async function deliver(
  dispatcher: MessageDispatcher,
  message: OutgoingMessage,
  lookups = 200,
): Promise<Outcome> {
  const unknown = (): Outcome => ({ result: 'accepted' });
  const prepared = await dispatcher.prepare?.(message);
  if (prepared?.result === 'failed') return prepared;
  const attempt = { ...message, sentAt: new Date(), receipt: prepared?.receipt };
  let outcome = await dispatcher.send(message, { receipt: attempt.receipt }).catch(unknown);

  for (let made = 0; outcome.result === 'accepted' && made < lookups; made++) {
    await sleep(10);
    const receipt = (attempt.receipt = outcome.receipt ?? attempt.receipt);
    const found = await dispatcher.lookup?.(attempt).catch(unknown);
    const repeated =
      found === null && (await dispatcher.send(message, { receipt, repeat: true }).catch(unknown));
    outcome = found ?? (repeated && repeated.result !== 'failed' ? repeated : unknown());
  }
  return outcome;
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
      [ON_KAKAO, 'kakao'],
      [SMS_ONLY, 'sms'],
    ] as const)('%s gets the exact text by %s', async ([recipient, channel]) => {
      const { dispatcher, ledger } = await start();
      const message = boarding(recipient);
      expect(await deliver(dispatcher, message)).toMatchObject({ result: channel });
      expect(ledger).toEqual([{ recipient, channel, text: message.text }]);
    });

    test('a phone that nothing reaches is a failure, with its reason', async () => {
      const { dispatcher, ledger } = await start();
      const outcome = await deliver(dispatcher, boarding(UNREACHABLE));
      expect(outcome).toMatchObject({ result: 'failed', reason: 'unreachable' });
      expect(ledger).toEqual([]);
    });

    test('a text too long for one SMS arrives whole', async () => {
      const { dispatcher, ledger } = await start();
      const message = boarding(SMS_ONLY, '김민준', `https://van.example.com/${'x'.repeat(43)}`);
      expect(await deliver(dispatcher, message)).toMatchObject({ result: 'sms' });
      expect(ledger).toMatchObject([{ text: message.text }]);
    });

    test('many messages at once, siblings on one number among them, each get their own outcome', async () => {
      const { dispatcher, ledger } = await start();
      const phones = Array.from({ length: 10 }, () => [ON_KAKAO, SMS_ONLY, UNREACHABLE]).flat();
      const outcomes = await Promise.all(
        phones.map((phone, index) => deliver(dispatcher, boarding(phone, `학생${index}`))),
      );
      const expected = phones.map((_, index) => ['kakao', 'sms', 'failed'][index % 3]);
      expect(outcomes.map(({ result }) => result)).toEqual(expected);
      expect(ledger).toHaveLength(20);
    });

    test('after a crash that lost the answer to a send, a look-up finds the outcome', async () => {
      const { dispatcher, ledger } = await start();
      const forgetful: MessageDispatcher = {
        ...dispatcher,
        send: (...call) => dispatcher.send(...call).then(() => Promise.reject(new Error('Killed'))),
      };
      expect(await deliver(forgetful, boarding(SMS_ONLY))).toMatchObject({ result: 'sms' });
      expect(ledger).toHaveLength(1);
    });
  });
}

/** The whole suite, for an adapter and its gateway's simulator. Returns the way to start the pair. */
export function describeAdapter(
  name: string,
  simulate: () => Simulator,
  createDispatcher: (settings: Record<string, string | undefined>) => MessageDispatcher,
): (settings?: object) => Promise<Simulator & { dispatcher: MessageDispatcher }> {
  async function start(settings = {}): Promise<Simulator & { dispatcher: MessageDispatcher }> {
    const simulator = simulate();
    onTestFinished(async () => {
      await simulator[Symbol.asyncDispose]();
      expect(simulator.complaints).toEqual([]);
    });
    const dispatcher = createDispatcher({ ...(await simulator.openDoor()), ...settings });
    return { ...simulator, dispatcher };
  }

  describeDispatcher(name, start);
  describe(`${name} with a gateway in trouble`, () => {
    test.for(FAULTS)('%s on a send, with a late listing, delivers once', async (fault) => {
      const gateway = await start(fault.startsWith('stall') ? { GATEWAY_TIMEOUT_MS: '300' } : {});
      Object.assign(gateway.conditions, { listingLag: () => 120, reportDelay: () => 150 });
      failOnce(gateway, 'send', fault);
      const outcome = await deliver(gateway.dispatcher, boarding(SMS_ONLY));
      expect(outcome).toMatchObject({ result: 'sms' });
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
