import * as z from '../shaken/zod.ts';

/** The gravest first. */
export const AlertKind = z.enum([
  'left_at_academy',
  'passed_stop',
  'standing_still',
  'no_tap',
  'aboard_too_long',
  'two_vans',
  'not_collected',
  'empty_check_missing',
  'run_not_started',
]);
export type AlertKind = z.infer<typeof AlertKind>;

/** A child may have been left in the van. These are the kinds that a sighting answers. */
export const AboardKind = AlertKind.extract([
  'left_at_academy',
  'passed_stop',
  'standing_still',
  'no_tap',
  'aboard_too_long',
]);
export type AboardKind = z.infer<typeof AboardKind>;

export const isAboardKind = (kind: AlertKind): kind is AboardKind =>
  AboardKind.options.some((it) => it === kind);

/** These are about one run. The others are about a trip, whatever runs it carries. */
export const RUN_KINDS: readonly AlertKind[] = ['not_collected', 'run_not_started'];
