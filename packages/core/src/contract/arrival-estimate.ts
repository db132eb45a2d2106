import * as z from 'zod';
import { Instant } from './fields.ts';

/**
 * `learning`: too few past trips show this stop. `stale`: the van's last fix is old, or missing.
 * `off_course`: past trips never came this way to the stop, as when the van has gone by it.
 */
export const NoEstimate = z.enum(['learning', 'stale', 'off_course']);
export type NoEstimate = z.infer<typeof NoEstimate>;

/** When the van should reach a stop, or why that cannot be said. */
export const ArrivalEstimate = z.union([
  z.object({ state: z.literal('expected'), at: Instant }),
  z.object({ state: NoEstimate }),
]);
export type ArrivalEstimate = z.infer<typeof ArrivalEstimate>;
