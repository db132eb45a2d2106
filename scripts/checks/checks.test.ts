import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { schedule } from './schedule.ts';
import { tally } from './tally.ts';

test.each([
  [' Test Files  1 failed | 4 passed (5)\n      Tests  2 failed | 30 passed (32)', false, 30, 2],
  ['Test Suites: 3 passed, 3 total\nTests:       24 passed, 24 total', true, 24, 0],
  ['  1 failed\n    board.spec.ts:3:1 › boards\n  11 passed (1.2m)', false, 11, 1],
  ['      Tests  30 passed (30)\n     Errors  1 error', false, 30, 1],
  ['', true, 1, 0],
  ['error TS2322', false, 0, 1],
])('tallies closing lines, case %#', (output, ok, passed, failed) => {
  expect(tally({ ok, output })).toEqual({ passed, failed });
});

test('a task that waits for another leaves its slot to the next', async () => {
  const steps: string[] = [];
  const tasks = [{ name: 'build' }, { name: 'browse', after: 'build' }, { name: 'lint' }];
  await schedule(tasks, 2, async ({ name }) => {
    steps.push(`+${name}`);
    await setImmediate();
    steps.push(`-${name}`);
  });
  expect(steps).toEqual(['+build', '+lint', '-build', '+browse', '-lint', '-browse']);
});
