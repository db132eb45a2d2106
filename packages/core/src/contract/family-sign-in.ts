import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, Instant, TypedMobile } from './fields.ts';

export const FamilySignIn = z.object({
  id: Id,
  /** Such as `iPhone · KakaoTalk`; empty if the browser is not known. */
  device: z.string(),
  createdAt: Instant,
  /** To within an hour. */
  seenAt: Instant,
});
export type FamilySignIn = z.infer<typeof FamilySignIn>;

export const askFamilyCode = endpoint({
  method: 'POST',
  path: '/family/code',
  access: 'anyone',
  summary: 'Send a guardian a sign-in code. The answer is the same for a number that is not known',
  body: z.object({ phone: TypedMobile }),
});

const Invitation = z.object({ invitation: z.string().max(100) });

export const checkFamilyInvitation = endpoint({
  method: 'POST',
  path: '/family/invitation',
  access: 'anyone',
  summary: 'Find out whether an invitation can still be used, without using it',
  body: Invitation,
});

const proof = {
  otherPhone: TypedMobile.optional().describe(
    'Another guardian’s number. It gives consent for the children whom the two share.',
  ),
};

export const FamilyCredentials = z.union([
  z.object({ phone: TypedMobile, code: z.string().trim().max(20), ...proof }),
  Invitation.extend(proof),
]);
export type FamilyCredentials = z.output<typeof FamilyCredentials>;

export const startFamilySession = endpoint({
  method: 'POST',
  path: '/family/session',
  access: 'anyone',
  summary: 'Sign a guardian in, with a code or with the token of an invitation',
  body: FamilyCredentials,
  response: z.object({ accessToken: z.string() }),
});

export const resumeFamilySession = endpoint({
  method: 'GET',
  path: '/family/session',
  access: 'anyone',
  summary:
    'Give a browser its token again, by the cookie that signing in left. null if it has ended',
  response: z.object({ accessToken: z.string().nullable() }),
});

export const endOwnSignIn = endpoint({
  method: 'DELETE',
  path: '/family/sign-ins/:id',
  access: 'guardian',
  summary: 'Sign one of the guardian’s browsers out',
  params: ById,
});

export const withdrawOwnConsent = endpoint({
  method: 'DELETE',
  path: '/family/students/:id/consent',
  access: 'guardian',
  summary: 'Withdraw consent for a child, which closes their page and links to this guardian',
  params: ById,
});
