import { getOrAdd } from '@pickup/core/get-or-add';
import { CONNECTION_WAIT } from './time-limits.ts';
import { answeredWithin } from './unavailable.ts';

export type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/**
 * Lets only so much work with one key run at once. The rest waits here, where it holds no
 * connection, and is refused if its turn does not come soon. p-limit cannot give up a place in line.
 */
export function takingTurns(atOnce: number): InTurn {
  /** Those at work, and behind them those who wait. */
  const lines = new Map<string, PromiseWithResolvers<void>[]>();

  return async (key, work) => {
    const line = getOrAdd(lines, key, () => []);
    const turn: PromiseWithResolvers<void> = Promise.withResolvers();
    line.push(turn);
    try {
      if (line.length > atOnce) await answeredWithin(CONNECTION_WAIT, turn.promise);
      return await work();
    } finally {
      line.splice(line.indexOf(turn), 1);
      line[atOnce - 1]?.resolve();
      if (line.length === 0) lines.delete(key);
    }
  };
}
