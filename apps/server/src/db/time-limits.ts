import { MINUTE, SECOND } from '@pickup/core/seoul-time';

/** For a connection, new or pooled, and for a turn at one. A phone waits for 8 seconds. */
export const CONNECTION_WAIT = 7 * SECOND;

/** For the answer to a statement that takes PostgreSQL no work. */
export const PROMPT_ANSWER = 5 * SECOND;

/** PostgreSQL ends the transaction of a server that says nothing for this long, and frees its locks. */
export const FROZEN_SERVER = 6 * SECOND;

/** How long a server that is not frozen may pause inside a transaction. */
export const LONGEST_PAUSE = 5 * MINUTE;

/** How long one statement may run, and how long it may wait for a lock. */
export interface TimeLimits {
  statement: number;
  lock: number;
}

/** A lock is awaited for longer than a frozen server can hold it, so a tap's repeat gets through. */
export const EVERYDAY: TimeLimits = { statement: 10 * SECOND, lock: FROZEN_SERVER + SECOND };

export const LONG_WORK: TimeLimits = { statement: 30 * MINUTE, lock: 30 * MINUTE };
