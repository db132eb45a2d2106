import { randomUUID } from 'node:crypto';
import { SECOND } from '@pickup/core/seoul-time';
import type { Bus } from './bus.ts';

const GREET_EVERY = 5 * SECOND;
export const LOST_AFTER = 3 * GREET_EVERY;

/** Calls `onLost` when another server falls silent without taking leave. Returns the way to leave. */
export function watchPeers(bus: Pick<Bus, 'on' | 'send'>, onLost: () => void): () => void {
  const thisServer = randomUUID();
  const deadlines = new Map<string, NodeJS.Timeout>();
  const greet = (): void => bus.send('peer', [thisServer, 'here']);
  let hasLeft = false;

  function lose(server: string): void {
    deadlines.delete(server);
    onLost();
  }

  bus.on('peer', ([server = '', word]) => {
    if (hasLeft || server === thisServer) return;
    clearTimeout(deadlines.get(server));
    const isNew = !deadlines.delete(server);
    if (word !== 'here') return;
    deadlines.set(server, setTimeout(lose, LOST_AFTER, server));
    if (isNew) greet();
  });
  const greeting = setInterval(greet, GREET_EVERY);
  greet();

  return () => {
    hasLeft = true;
    clearInterval(greeting);
    deadlines.forEach((deadline) => clearTimeout(deadline));
    bus.send('peer', [thisServer, 'leaving']);
  };
}
