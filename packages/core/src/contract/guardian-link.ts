import { MUTABLE_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day } from './fields.ts';

/** The van is coming to fetch the child, or to bring them back. */
export const Leg = z.enum(['pick_up', 'drop_off']);
export type Leg = z.infer<typeof Leg>;

export const ApproachWish = z.object({ leg: Leg, wanted: z.boolean() });
export type ApproachWish = z.infer<typeof ApproachWish>;

/** A guardian can speak for so many days, today included. */
export const ABSENCE_DAYS = 14;

export const AbsenceChange = z.object({
  days: z.array(Day).min(1).max(ABSENCE_DAYS),
  absent: z.boolean(),
});
export type AbsenceChange = z.infer<typeof AbsenceChange>;

export const LinkSettings = z.object({
  /** Guardians may ask for the "about 5 minutes away" message, which the academy pays for. */
  approachMessages: z.boolean(),
  /** It also goes to those who have not chosen. */
  approachByDefault: z.boolean(),
  /** The notices that do not go to guardians who have not chosen their own. */
  mutedByDefault: z.array(z.enum(MUTABLE_TYPES)).max(MUTABLE_TYPES.length),
});
export type LinkSettings = z.infer<typeof LinkSettings>;

export const LinkSettingsChange = LinkSettings.partial({
  approachByDefault: true,
  mutedByDefault: true,
});
export type LinkSettingsChange = z.infer<typeof LinkSettingsChange>;

export const getLinkSettings = endpoint({
  method: 'GET',
  path: '/academy/link-settings',
  access: 'admin',
  summary: 'Whether the academy offers the five-minute message, and which messages go by default',
  response: LinkSettings,
});

export const putLinkSettings = endpoint({
  method: 'PUT',
  path: '/academy/link-settings',
  access: 'admin',
  summary: 'Offer the five-minute message or not, and set which messages go by default',
  body: LinkSettingsChange,
  response: LinkSettings,
});

export const revokeLinks = endpoint({
  method: 'DELETE',
  path: '/students/:id/links',
  access: 'admin',
  summary: 'End every link sent so far to this child’s guardians',
  params: ById,
});
