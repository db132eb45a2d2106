import { QueryClient, QueryObserver } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { answerAmender, answerRefresher } from './refresh-answers';
import { stayCurrent } from './stay-current';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const pass = (millis: number) => vi.advanceTimersByTimeAsync(millis);

const EVENT = 'data: {"routeId":"0198c5a0-0000-7000-8000-000000000001","scope":"route"}\n\n';

/** A screen that shows a number, and a server that counts up, `latency` away. */
function connectedScreen(latency = 10) {
  const server = { value: 0, requests: 0, accepting: true };
  let stream: ReadableStreamDefaultController<Uint8Array> | undefined;
  const write = (text: string) => stream?.enqueue(new TextEncoder().encode(text));

  const client = new QueryClient();
  const screen = new QueryObserver(client, {
    queryKey: ['value'],
    queryFn() {
      const { value } = server;
      server.requests++;
      return new Promise((resolve) => setTimeout(() => resolve(value), latency));
    },
  });
  const unmount = screen.subscribe(() => undefined);
  const refresh = answerRefresher(client);
  const stop = stayCurrent({
    refresh: () => refresh({}),
    open(signal) {
      if (!server.accepting) return Promise.reject(new Error('refused'));
      const start = (controller: ReadableStreamDefaultController<Uint8Array>) => {
        stream = controller;
        signal.addEventListener('abort', () => controller.error());
        write(':\n\n');
      };
      return Promise.resolve(new ReadableStream({ start }));
    },
  });

  const goSilent = () => void (stream = undefined);
  return {
    server,
    write,
    goSilent,
    shown: () => screen.getCurrentResult().data,
    change: () => (server.value++, write(EVENT)),
    drop: () => {
      stream?.error();
      goSilent();
    },
    close: () => {
      stop();
      unmount();
      client.clear();
    },
  };
}

test('a sound stream shows a change at once, and nothing is polled', async () => {
  const { server, write, change, shown, close } = connectedScreen();
  await pass(100);
  change();
  await pass(20);
  expect(shown()).toBe(1);

  const { requests } = server;
  for (let beat = 0; beat < 3; beat++) await pass(15_000).then(() => write(':\n\n'));
  expect(server.requests).toBe(requests);
  close();
  await pass(0);
  expect(vi.getTimerCount()).toBe(0);
});

test('while the stream is down, every change shows within five seconds', async () => {
  const { server, change, drop, shown, close } = connectedScreen();
  await pass(100);
  server.accepting = false;
  drop();
  for (let value = 1; value <= 12; value++) {
    change();
    await pass(5020);
    expect(shown()).toBe(value);
  }
  close();
});

test('a rush of changes neither starves a slow connection nor floods it', async () => {
  const { server, change, shown, close } = connectedScreen(1000);
  for (let count = 0; count < 100; count++) await pass(50).then(change);
  expect(shown()).toBeGreaterThan(50);
  expect(server.requests).toBeLessThanOrEqual(6);
  close();
});

test('no change is lost, however drops, silences and slow answers fall', async () => {
  const step = fc.tuple(fc.constantFrom('change', 'drop', 'goSilent'), fc.nat(1500));
  await fc.assert(
    fc.property(fc.array(step), fc.nat(2000), async (steps, latency) => {
      const screen = connectedScreen(latency);
      for (const [action, wait] of steps) await pass(wait).then(screen[action]);
      // Less than the minute after which even a sound stream is checked.
      await pass(40_000);
      expect(screen.shown()).toBe(screen.server.value);
      screen.close();
    }),
  );
});

test('an amendment never leaves an older answer on screen, whatever fetches and failures overlap it', async () => {
  const step = fc.record({
    way: fc.constantFrom('amend', 'fail', 'refetch'),
    latency: fc.nat(100),
    wait: fc.nat(100),
  });
  await fc.assert(
    fc.property(fc.array(step), fc.nat(100), async (steps, wholeLatency) => {
      let value = 1;
      const read = (latency: number) =>
        new Promise<number>((resolve) => setTimeout(resolve, latency, value));
      const [client, queryKey] = [new QueryClient(), ['value']];
      const screen = new QueryObserver(client, { queryKey, queryFn: () => read(wholeLatency) });
      const unmount = screen.subscribe(() => undefined);
      const [amend, refresh] = [answerAmender(client), answerRefresher(client)];
      for (const { way, latency, wait } of steps) {
        await pass(wait);
        value++;
        if (way === 'refetch') refresh({});
        else
          void amend(queryKey, () =>
            way === 'fail' ? Promise.reject(new Error()) : read(latency),
          );
      }
      await pass(1000);
      expect(screen.getCurrentResult().data).toBe(value);
      unmount();
      client.clear();
    }),
  );
});
