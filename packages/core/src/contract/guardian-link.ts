import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { ById } from './fields.ts';

/** The van is coming to fetch the child, or to bring them back. */
export const Leg = z.enum(['pick_up', 'drop_off']);
export type Leg = z.infer<typeof Leg>;

export const LinkSettings = z.object({
  /** Guardians may ask for the "about 5 minutes away" message, which the academy pays for. */
  approachMessages: z.boolean(),
});
export type LinkSettings = z.infer<typeof LinkSettings>;

export const getLinkSettings = endpoint({
  method: 'GET',
  path: '/academy/link-settings',
  access: 'admin',
  summary: 'What guardians may ask for from their link',
  response: LinkSettings,
});

export const putLinkSettings = endpoint({
  method: 'PUT',
  path: '/academy/link-settings',
  access: 'admin',
  summary: 'Change what guardians may ask for from their link',
  body: LinkSettings,
  response: LinkSettings,
});

export const revokeLinks = endpoint({
  method: 'DELETE',
  path: '/students/:id/links',
  access: 'admin',
  summary: 'End every link sent so far to this child’s guardians',
  params: ById,
});
