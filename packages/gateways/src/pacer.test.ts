import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPacer, TooBusy, type Pacer, type Urgency } from './pacer.ts';
import { SolapiSettings } from './solapi/settings.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Asks for all the turns at once, and lists them as they came. */
async function takeTurns(pacer: Pacer, urgencies: Urgency[]) {
  const start = performance.now();
  const turns: { urgency: Urgency; at: number }[] = [];
  for (const urgency of urgencies) {
    void pacer
      .turn(urgency, start + 60_000)
      .then(() => turns.push({ urgency, at: performance.now() - start }));
  }
  await vi.runAllTimersAsync();
  return turns;
}

test('by default, no five seconds hold more than SOLAPI’s hundred requests', async () => {
  const pacer = createPacer(SolapiSettings.shape.GATEWAY_RATE.parse(undefined));
  const turns = await takeTurns(pacer, Array<Urgency>(300).fill('send'));
  expect(turns).toHaveLength(300);
  const spans = turns.slice(100).map(({ at }, index) => at - turns[index]!.at);
  expect(Math.min(...spans)).toBeGreaterThanOrEqual(5000);
});

test('after a rest, alerts go first and look-ups last', async () => {
  const pacer = createPacer(1);
  pacer.rest(700);
  const turns = await takeTurns(pacer, ['lookup', 'open', 'send', 'fill', 'alert']);
  expect(turns.map(({ urgency }) => urgency)).toEqual(['alert', 'send', 'fill', 'open', 'lookup']);
  expect(turns[0]?.at).toBe(700);
});

test.each(['lookup', 'recovery'] as const)(
  'a flood of %s requests leaves room for a new message at once',
  async (urgency) => {
    const pacer = createPacer(8);
    const deadline = performance.now() + 60_000;
    for (let count = 0; count < 50; count++) void pacer.turn(urgency, deadline);
    await vi.advanceTimersByTimeAsync(10);
    const sent = vi.fn();
    void pacer.turn('open', deadline).then(sent);
    await vi.advanceTimersByTimeAsync(1);
    expect(sent).toHaveBeenCalled();
  },
);

test('with half of the rate, look-ups keep up with a rush and delay none of its sends', async () => {
  const pacer = createPacer(50, 1 / 2);
  const started = vi.fn();
  for (let batch = 1; batch <= 200; batch++) {
    const deadline = performance.now() + 60_000;
    void pacer.turn('lookup', deadline).then(started);
    void pacer.turn('send', deadline).then(started);
    await vi.advanceTimersByTimeAsync(1);
    expect(started).toHaveBeenCalledTimes(2 * batch);
    await vi.advanceTimersByTimeAsync(49);
  }
});

test('a request whose turn does not come in time is given up', async () => {
  const pacer = createPacer(1);
  pacer.rest(5000);
  const refusal = pacer.turn('send', performance.now() + 100).catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(100);
  expect(await refusal).toBeInstanceOf(TooBusy);
});
