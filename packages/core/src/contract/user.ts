import * as z from 'zod';
import { Id, Instant } from './fields.ts';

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
  createdAt: Instant,
});
export type User = z.infer<typeof User>;
