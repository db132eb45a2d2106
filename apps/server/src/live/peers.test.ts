import { EventEmitter } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOST_AFTER, watchPeers } from './peers.ts';

test('a server that is killed is missed once, and one that stays or takes leave never', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const wire = new EventEmitter();
  function startServer(onLost = () => {}) {
    let alive = true;
    const leave = watchPeers(
      {
        on: (topic, listener) => void wire.on(topic, listener),
        send(topic, words) {
          if (alive) wire.emit(topic, words);
        },
      },
      onLost,
    );
    return { leave, kill: () => (alive = false) };
  }

  const onLost = vi.fn();
  const [first, second] = [startServer(), startServer(), startServer()];
  startServer(onLost);
  first.kill();
  second.leave();
  vi.advanceTimersByTime(LOST_AFTER);
  expect(onLost).toHaveBeenCalledOnce();
  vi.advanceTimersByTime(10 * LOST_AFTER);
  expect(onLost).toHaveBeenCalledOnce();
});
