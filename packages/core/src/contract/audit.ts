import * as z from 'zod';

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
