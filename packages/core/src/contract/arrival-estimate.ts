import * as z from '../shaken/zod.ts';
import { Instant } from './fields.ts';

/**
 * `learning`: no past trip and no stated time tell of this stop. `stale`: the van's last fix is old,
 * or missing. `off_course`: past trips never came this way to the stop. `passed`: the van has gone by
 * it, and the child has not got on or off.
 */
export const NoEstimate = z.enum(['learning', 'stale', 'off_course', 'passed']);
export type NoEstimate = z.infer<typeof NoEstimate>;

/** When the van should reach a stop, or why that cannot be said. */
export const ArrivalEstimate = z.union([
  z.object({ state: z.literal('expected'), at: Instant }),
  z.object({ state: NoEstimate }),
]);
export type ArrivalEstimate = z.infer<typeof ArrivalEstimate>;
