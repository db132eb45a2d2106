import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { PendingSend, Problem } from './pending-send';
import { LOOK_UP_EVERY, type Receipt } from './send-machine';
import { createSendQueue } from './send-queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
const TAKEN: Receipt = { skipped: [] };
const failure = (problem: Problem) => new Error(problem);

async function launch(disk = { sends: [] as PendingSend[] }) {
  const ports = {
    post: vi.fn<(send: PendingSend) => Promise<Receipt>>().mockResolvedValue(TAKEN),
    lookUp: vi.fn<() => Promise<Receipt | null>>().mockResolvedValue(null),
    problemOf: (error: unknown) => (error as Error).message as Problem,
    onAsked: vi.fn(),
    onCancelled: vi.fn(),
    onCommitted: vi.fn(),
    onFailed: vi.fn(),
    onDismissed: vi.fn(),
  };
  const queue = createSendQueue(ports, {
    load: () => Promise.resolve(disk.sends),
    save: (sends) => (disk.sends = sends),
  });
  await pass(0);
  return {
    ...{ queue, ports, disk },
    tap: (id: string) =>
      queue.tap({ localId: id, routeId: 'route', type: 'alighting', students: [{ id, name: id }] }),
    posted: () => ports.post.mock.calls.map(([send]) => send.localId),
    shown: () => queue.rows().map(({ localId, phase, problem }) => [localId, phase, problem]),
  };
}

test('a tap leaves after three seconds, and not before', async () => {
  const { tap, posted, shown, disk } = await launch();
  tap('a');
  await pass(2999);
  expect(posted()).toEqual([]);
  await pass(1);
  expect(posted()).toEqual(['a']);
  expect(shown()).toEqual([]);
  expect(disk.sends).toEqual([]);
});

test('five alightings in two seconds, the third cancelled, are four sends in order', async () => {
  const { queue, tap, posted } = await launch();
  for (const id of 'abcde') {
    tap(id);
    await pass(400);
  }
  queue.cancel('c');
  await pass(1400);
  expect(posted()).toEqual(['a', 'b']);
  await pass(1200);
  expect(posted()).toEqual(['a', 'b', 'd', 'e']);
});

test('locking the phone sends every tap with no timer running, and only once', async () => {
  const { queue, tap, posted } = await launch();
  tap('a');
  tap('b');
  await pass(1000);
  queue.commitNow();
  expect(posted()).toEqual(['a']);
  await new Promise(process.nextTick.bind(process));
  expect(posted()).toEqual(['a', 'b']);
  await pass(10_000);
  expect(posted()).toEqual(['a', 'b']);
});

test('a send waits for the answer to the one before it, and can no longer be cancelled', async () => {
  const { queue, ports, tap, posted } = await launch();
  ports.post.mockReturnValueOnce(new Promise((done) => setTimeout(() => done(TAKEN), 7000)));
  tap('a');
  tap('b');
  await pass(6000);
  queue.cancel('a');
  expect(posted()).toEqual(['a']);
  await pass(1000);
  expect(posted()).toEqual(['a', 'b']);
  expect(ports.onCancelled).not.toHaveBeenCalled();
});

test('a closing page lets every request out at once', async () => {
  const { queue, tap, posted } = await launch();
  tap('a');
  tap('b');
  queue.releaseAll();
  expect(posted()).toEqual(['a', 'b']);
});

test('an unsent tap never leaves by itself, and Retry repeats its id and time', async () => {
  const { queue, ports, tap, posted, shown } = await launch();
  const tappedAt = Date.now();
  ports.post.mockRejectedValueOnce(failure('no_connection'));
  tap('a');
  tap('b');
  await pass(600_000);
  expect(posted()).toEqual(['a', 'b']);
  expect(shown()).toEqual([['a', 'failed', 'no_connection']]);

  queue.retry('a');
  await pass(0);
  expect(ports.post).toHaveBeenLastCalledWith(expect.objectContaining({ localId: 'a', tappedAt }));
  expect(shown()).toEqual([]);
});

test('a time-out stays unknown through a failed Retry, and clears once the server has it', async () => {
  const { queue, ports, tap, shown } = await launch();
  ports.post.mockRejectedValueOnce(failure('unknown'));
  ports.post.mockRejectedValueOnce(failure('no_connection'));
  tap('a');
  await pass(3000);
  queue.retry('a');
  await pass(0);
  expect(shown()).toEqual([['a', 'failed', 'unknown']]);

  ports.lookUp.mockResolvedValue(TAKEN);
  await pass(LOOK_UP_EVERY);
  expect(shown()).toEqual([]);
  expect(ports.onCommitted).toHaveBeenCalledOnce();
});

test('children left out of a batch stay named until dismissed', async () => {
  const { queue, ports, tap, shown } = await launch();
  const skipped = [{ studentId: 'a', reason: 'not_aboard' as const }];
  ports.post.mockResolvedValue({ skipped });
  tap('a');
  await pass(60_000);
  expect(queue.rows()).toMatchObject([{ phase: 'partlySent', skipped }]);
  queue.dismiss('a');
  expect(shown()).toEqual([]);
});

test('a tap found at launch that the server lacks becomes a red row, and is not sent', async () => {
  const killed = await launch();
  killed.tap('a');
  killed.queue.stop();

  const { posted, shown } = await launch(killed.disk);
  await pass(60_000);
  expect(shown()).toEqual([['a', 'failed', 'interrupted']]);
  expect([...killed.posted(), ...posted()]).toEqual([]);
});
