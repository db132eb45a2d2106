import * as z from '../shaken/zod.ts';
import { Id, Instant, line } from './fields.ts';

export const Role = z.enum(['chaperone', 'admin']);
export type Role = z.infer<typeof Role>;

export const User = z.object({
  id: Id,
  authUid: Id,
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  linkCode: z.string(),
  role: Role,
  academyId: Id.nullable(),
  /** null until the person has been asked. */
  locationConsent: z.boolean().nullable(),
  /** Whether that consent covers a position every second; null until they have been asked that. */
  liveConsent: z.boolean().nullish(),
  createdAt: Instant,
});
export type User = z.infer<typeof User>;

export const LocationConsent = z.object({
  granted: z.boolean(),
  live: z
    .boolean()
    .optional()
    .describe('Whether it covers a position every second. Left out, an earlier answer stands'),
});
export type LocationConsent = z.infer<typeof LocationConsent>;

export const LINK_CODE_LENGTH = 6;

/** A code as a person types it: in either case, with spaces or hyphens anywhere. */
export const typedCode = (length: number): z.ZodString =>
  line(40)
    .min(1)
    .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .refine((code) => code.length === length, {
      error: `must have ${length} characters`,
      params: { rule: 'code' },
    })
    .meta({ examples: ['K7MX4PAC'.slice(0, length)] });
