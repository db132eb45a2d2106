import pLimit, { type LimitFunction } from 'p-limit';
import { CONNECTION_WAIT } from './time-limits.ts';
import { answeredWithin } from './unavailable.ts';

export type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

interface Line {
  limit: LimitFunction;
  /** Those at work and those waiting. */
  length: number;
}

/**
 * Lets only so much work with one key run at once. The rest waits here, where it holds no
 * connection, and is refused if its turn does not come soon.
 */
export function takingTurns(atOnce: number): InTurn {
  const lines = new Map<string, Line>();

  return async (key, work) => {
    const line = lines.get(key) ?? { limit: pLimit(atOnce), length: 0 };
    lines.set(key, line);
    line.length++;
    const turn = Promise.withResolvers<undefined>();
    const done = Promise.withResolvers<undefined>();
    void line.limit(() => {
      turn.resolve(undefined);
      return done.promise;
    });
    try {
      await answeredWithin(CONNECTION_WAIT, turn.promise);
      return await work();
    } finally {
      done.resolve(undefined);
      line.length--;
      if (line.length === 0) lines.delete(key);
    }
  };
}
