import * as z from 'zod';

/** The gravest first. */
export const AlertKind = z.enum([
  'left_at_academy',
  'standing_still',
  'no_tap',
  'aboard_too_long',
  'two_vans',
  'empty_check_missing',
]);
export type AlertKind = z.infer<typeof AlertKind>;
