import { performance } from 'node:perf_hooks';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { Logger } from 'pino';

/** Longer than a usual import or sweep, and shorter than a request waits for its turn. */
const LOOK_EVERY = 4 * SECOND;
const FULL_USE = 0.98;
/** So that the work which was given up does not all come straight back. */
export const RECOVERY = MINUTE;

export interface Overload extends Disposable {
  /** Whether this process has lately had more work than it could do. */
  isOverloaded: () => boolean;
}

export function watchForOverload(log: Logger): Overload {
  let lastLook = performance.eventLoopUtilization();
  let calmFor = RECOVERY;
  const isOverloaded = (): boolean => calmFor < RECOVERY;

  function look(): void {
    const isFull = performance.eventLoopUtilization(lastLook).utilization > FULL_USE;
    lastLook = performance.eventLoopUtilization();
    if (isFull && !isOverloaded()) log.warn('overloaded: vans are asked to report less often');
    calmFor = isFull ? 0 : calmFor + LOOK_EVERY;
  }

  const looking = setInterval(look, LOOK_EVERY);
  return { isOverloaded, [Symbol.dispose]: () => clearInterval(looking) };
}
