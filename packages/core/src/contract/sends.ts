import { MAX_TAP_AGE, NOTICE_TYPES, SKIP_REASONS } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, line, Name } from './fields.ts';
import { Notice } from './notice.ts';
import { Trip } from './trips.ts';

export const MAX_STUDENTS_PER_SEND = 200;

export const Send = z.object({
  /** The idempotency key: a repeat returns the first answer. */
  localId: Id,
  routeId: Id,
  studentIds: z
    .array(Id)
    .min(1)
    .max(MAX_STUDENTS_PER_SEND)
    .overwrite((ids) => [...new Set(ids)]),
  type: z.enum(NOTICE_TYPES),
  /** Time since the tap. An age needs no agreement between the phone's clock and the server's. */
  ageMs: z.number().min(0).default(0).describe(`Milliseconds since the tap, up to ${MAX_TAP_AGE}`),
  /** For an alighting: who received the child. */
  receivedBy: Name.optional(),
});
export type Send = z.infer<typeof Send>;

export const SendResult = z.object({
  notices: z.array(Notice),
  skipped: z.array(z.object({ studentId: Id, reason: z.enum(SKIP_REASONS) })),
});
export type SendResult = z.infer<typeof SendResult>;

export const createSend = endpoint({
  method: 'POST',
  path: '/sends',
  access: 'staff',
  summary:
    'Record a tap and notify the guardians; a student with no notice in the answer was skipped',
  body: Send,
  response: z.array(Notice),
});

export const getSend = endpoint({
  method: 'GET',
  path: '/sends/:id',
  access: 'staff',
  summary: 'What became of the send with this localId; 404 if it never arrived',
  params: ById,
  response: SendResult,
});

export const withdrawEvent = endpoint({
  method: 'POST',
  path: '/events/:id/withdrawal',
  access: 'staff',
  summary: 'Withdraw a mistaken tap, and correct what guardians were told',
  params: ById,
});

/** The reason for closing a trip that also takes a child's boarding back, with a correction. */
export const NEVER_BOARDED = { ko: '타지 않았음', en: 'Never boarded' };

export const closingEventOf = (reason: string): 'did_not_ride' | 'accounted_for' =>
  Object.values(NEVER_BOARDED).includes(reason) ? 'did_not_ride' : 'accounted_for';

export const closeTrip = endpoint({
  method: 'POST',
  path: '/trips/:id/closure',
  access: 'staff',
  summary: 'End a forgotten trip by accounting for each child aboard; no guardian is told a time',
  params: ById,
  body: z.object({
    children: z
      .array(z.object({ studentId: Id, reason: line(200).min(1) }))
      .max(MAX_STUDENTS_PER_SEND),
  }),
  response: Trip,
});
