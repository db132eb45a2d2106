import { afterEach, expect, test, vi } from 'vitest';
import { CONNECTION_WAIT } from './time-limits.ts';
import { takingTurns } from './turns.ts';

afterEach(() => vi.useRealTimers());

test('turns come in order, two at a time, and one that gives up lets nobody in early', async () => {
  vi.useFakeTimers({ now: 0 });
  const inTurn = takingTurns(2);
  function startOfWork(length: number, key = 'route') {
    async function work() {
      const start = Date.now();
      await new Promise((resolve) => setTimeout(resolve, length));
      return start;
    }
    return inTurn(key, work).catch(() => 'refused');
  }

  const early = [startOfWork(12_000), startOfWork(8000), startOfWork(1), startOfWork(1, 'other')];
  await vi.advanceTimersByTimeAsync(CONNECTION_WAIT - 1);
  const late = [startOfWork(1000), startOfWork(9000), startOfWork(1)];
  await vi.runAllTimersAsync();
  expect(await Promise.all(early)).toEqual([0, 0, 'refused', 0]);
  expect(await Promise.all(late)).toEqual([8000, 9000, 12_000]);
});
