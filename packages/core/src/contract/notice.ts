import { NOTICE_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { Id, Instant } from './fields.ts';

export const MessageType = z.enum([
  ...NOTICE_TYPES,
  'correction',
  'staff_alert',
  'approach',
  'absence',
  'absence_undone',
  'request_accepted',
  'request_refused',
  'family_code',
  'family_invitation',
  'announcement',
]);
export type MessageType = z.infer<typeof MessageType>;

export const NoticeStatus = z.enum([
  'queued',
  'sent_kakao',
  'sent_sms',
  'failed',
  'muted',
  'withdrawn',
]);
export type NoticeStatus = z.infer<typeof NoticeStatus>;

/** One message to one recipient. */
export const Notice = z.object({
  id: Id,
  academyId: Id,
  routeId: Id.nullable(),
  tripId: Id.nullable(),
  eventId: Id.nullable(),
  localId: Id.nullable(),
  studentId: Id.nullable(),
  studentName: z.string(),
  recipient: z.string(),
  type: MessageType,
  status: NoticeStatus,
  failReason: z.string().nullable(),
  /** Its event was taken back. If it had been delivered by then, the status still says so. */
  withdrawn: z.boolean(),
  /** When the thing it tells of happened. */
  occurredAt: Instant,
  createdBy: Id.nullable(),
  createdAt: Instant,
  updatedAt: Instant,
});
export type Notice = z.infer<typeof Notice>;
