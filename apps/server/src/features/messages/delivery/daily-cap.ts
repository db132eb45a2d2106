import type { Settings } from '../../../settings.ts';

// An academy of 1,500 children, each with four notices to two guardians, needs 12,000.
const ATTEMPTS_PER_DAY = 20_000;

/** Keeps one academy's runaway from spending the operator's credit. */
export const dailyCap = ({ RATE_LIMIT_FACTOR }: Settings): number =>
  Math.ceil(ATTEMPTS_PER_DAY * RATE_LIMIT_FACTOR);
