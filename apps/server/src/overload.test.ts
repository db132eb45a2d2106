import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { watchForOverload } from './overload.ts';

test('a process that is never idle is overloaded, says so once, and recovers after a calm minute', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const write = vi.fn();
  using overload = watchForOverload(pino({}, { write }));
  // With no await before it, the event loop has had no rest since the last look.
  const lookAtOnce = () => vi.advanceTimersToNextTimer();
  async function restFor(looks: number) {
    for (let look = 0; look < looks; look++) {
      const before = performance.eventLoopUtilization();
      while (!(performance.eventLoopUtilization(before).utilization < 0.5)) await sleep(10);
      lookAtOnce();
    }
  }

  await restFor(1);
  expect(overload.isOverloaded()).toBe(false);
  lookAtOnce();
  expect(overload.isOverloaded()).toBe(true);
  await restFor(10);
  lookAtOnce();
  expect(write).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('overloaded'));

  await restFor(14);
  expect(overload.isOverloaded()).toBe(true);
  await restFor(1);
  expect(overload.isOverloaded()).toBe(false);
});
