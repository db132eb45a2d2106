import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { FamilySignIn } from './family-sign-in.ts';
import { Choices } from './family.ts';
import { ById, Id, Instant } from './fields.ts';

/** A guardian of one child, and how they stand with the family's page. */
export const ListedGuardian = z.object({
  id: Id,
  name: z.string(),
  phone: z.string(),
  studentId: Id,
  studentName: z.string(),
  grade: z.string(),
  /** What would open the child to them; null until staff record their consent. */
  opensBy: z.enum(['consent', 'proof']).nullable(),
  /** Of an invitation that can still be used. */
  invitedAt: Instant.nullable(),
  signIns: z.array(FamilySignIn),
});
export type ListedGuardian = z.infer<typeof ListedGuardian>;

export const listGuardians = endpoint({
  method: 'GET',
  path: '/guardians',
  access: 'admin',
  summary: 'Every guardian, with their invitation and their sign-ins to the family’s page',
  response: z.array(ListedGuardian),
});

export const inviteFamilies = endpoint({
  method: 'POST',
  path: '/guardians/invitations',
  access: 'admin',
  summary: 'Invite every number that could sign in, and has neither a sign-in nor an invitation',
  response: z.object({ invited: z.int() }),
});

export const inviteGuardian = endpoint({
  method: 'POST',
  path: '/guardians/:id/invitation',
  access: 'admin',
  summary: 'Send one guardian a new invitation',
  params: ById,
});

export const endGuardianSignIns = endpoint({
  method: 'DELETE',
  path: '/guardians/:id/sign-ins',
  access: 'admin',
  summary: 'End one of this number’s sign-ins, or else all of them and its unused invitations',
  params: ById,
  query: z.object({ signInId: Id.optional() }),
});

export const getGuardianChoices = endpoint({
  method: 'GET',
  path: '/guardians/:id/choices',
  access: 'admin',
  summary: 'Which messages a guardian gets',
  params: ById,
  response: Choices,
});

export const makeGuardianChoices = endpoint({
  method: 'PATCH',
  path: '/guardians/:id/choices',
  access: 'admin',
  summary: 'Choose for a guardian which messages they get',
  params: ById,
  body: Choices.partial(),
});
