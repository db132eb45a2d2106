import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { Id, Instant } from './fields.ts';

export const AuditAction = z.enum([
  'location_collected',
  'location_viewed',
  'link_viewed',
  'exported',
  'staff_linked',
  'staff_unlinked',
  'role_changed',
  'consent_changed',
  'erased',
]);
export type AuditAction = z.infer<typeof AuditAction>;

export const AccessLogEntry = z.object({
  id: z.string(),
  action: AuditAction,
  /** Empty when the server acted by itself, or the person has been erased. */
  actorName: z.string(),
  /** The trip, student or member of staff concerned, by today's name. */
  subject: z.object({ id: Id, name: z.string() }).nullable(),
  detail: z.string(),
  createdAt: Instant,
});
export type AccessLogEntry = z.infer<typeof AccessLogEntry>;

export const getAccessLog = endpoint({
  method: 'GET',
  path: '/access-log',
  access: 'admin',
  summary: 'Who collected or viewed locations, exported, erased or changed roles, newest first',
  query: z.object({
    action: AuditAction.optional(),
    before: z
      .string()
      .regex(/^\d{1,15}$/)
      .optional(),
  }),
  response: z.object({
    entries: z.array(AccessLogEntry),
    /** The `before` that gives the next page, if there is one. */
    next: z.string().nullable(),
  }),
});
