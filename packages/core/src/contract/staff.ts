import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById } from './fields.ts';
import { LINK_CODE_LENGTH, Role, typedCode, User } from './user.ts';

export const listStaff = endpoint({
  method: 'GET',
  path: '/staff',
  access: 'admin',
  summary: 'The academy’s staff, by name. Link codes are their owners’ secret, and come empty',
  response: z.array(User),
});

export const linkStaff = endpoint({
  method: 'POST',
  path: '/staff',
  access: 'admin',
  summary: 'Link the user who has this code, as a chaperone',
  body: z.object({ linkCode: typedCode(LINK_CODE_LENGTH) }),
  response: User,
});

export const setStaffRole = endpoint({
  method: 'PUT',
  path: '/staff/:id/role',
  access: 'admin',
  summary: 'Promote or demote. An academy always keeps one administrator',
  params: ById,
  body: z.object({ role: Role }),
  response: User,
});

export const signOutStaff = endpoint({
  method: 'DELETE',
  path: '/staff/:id/sessions',
  access: 'admin',
  summary: 'End every sign-in of a member of staff, as when a phone is lost',
  params: ById,
});

export const unlinkStaff = endpoint({
  method: 'DELETE',
  path: '/staff/:id',
  access: 'admin',
  summary: 'Unlink a member of staff, who loses their role, routes and location consent',
  params: ById,
});
