import { ERRORS, type ErrorCode } from '../api-error.ts';
import { DAY } from '../seoul-time.ts';
import * as z from '../shaken/zod.ts';
import { Sighting } from './alerts.ts';
import { Carrying, CrewBoard, Namesake } from './board.ts';
import { endpoint } from './endpoint.ts';
import { NewAbsence, NewNote, NewOtherRide } from './exceptions.ts';
import { ById, Id } from './fields.ts';
import { Notice } from './notice.ts';
import { closeTrip, MAX_STUDENTS_PER_SEND, Send, SendResult } from './sends.ts';
import { Trip, TripEvent } from './trips.ts';
import { LocationConsent } from './user.ts';

/** As long as a phone keeps anything that it could not send. */
export const MAX_ENTRY_AGE = 3 * DAY;
export const MAX_ENTRIES_PER_BATCH = 200;

const IdOrLocalId = Id.describe('Its id, or the localId of the entry that gave rise to it');

const OnRun = z.object({ routeId: Id });
const OnTrip = OnRun.extend({ tripId: IdOrLocalId });

/** A child who boarded and has since been taken off the run is carried, by these details. */
const TappedChild = Carrying.extend({ studentId: IdOrLocalId });

/** Something that a crew does. A phone with no signal can name all that it refers to. */
export const Deed = z.discriminatedUnion('kind', [
  OnRun.extend({
    kind: z.literal('tap'),
    type: Send.shape.type,
    children: z.array(TappedChild).min(1).max(MAX_STUDENTS_PER_SEND),
    receivedBy: Send.shape.receivedBy,
  }),
  OnRun.extend({
    kind: z.literal('correction'),
    studentId: IdOrLocalId,
    type: TripEvent.shape.type,
    /** Without it, the child's latest event of that type on the route. */
    eventId: IdOrLocalId.optional(),
  }),
  OnRun.extend({ kind: z.literal('departure') }),
  OnRun.extend({ kind: z.literal('carrying'), child: Carrying }),
  OnRun.extend({
    kind: z.literal('exception'),
    exception: z.discriminatedUnion('kind', [NewAbsence, NewOtherRide, NewNote]),
  }),
  OnRun.extend({ kind: z.literal('exception_undone'), exceptionId: IdOrLocalId }),
  OnTrip.extend({ kind: z.literal('belts_check') }),
  OnTrip.extend({ kind: z.literal('empty_van_check') }),
  OnTrip.extend({ kind: z.literal('sighting'), studentIds: Sighting.shape.studentIds }),
  OnTrip.extend({ kind: z.literal('closure'), children: closeTrip.body.shape.children }),
  OnTrip.extend({ kind: z.literal('van_change'), vehicleId: Id }),
  LocationConsent.extend({ kind: z.literal('consent') }),
]);
export type Deed = z.infer<typeof Deed>;
export type DeedOf<Kind extends Deed['kind']> = Extract<Deed, { kind: Kind }>;

export const routeOf = (deed: Deed): string | null => ('routeId' in deed ? deed.routeId : null);

export const Entry = z.object({
  /** The idempotency key: a repeat gets the first outcome. */
  localId: Id,
  ageMs: z.number().min(0).describe(`Milliseconds since it was done, up to ${MAX_ENTRY_AGE}`),
  deed: Deed,
});
export type Entry = z.infer<typeof Entry>;

export const Outcome = z.object({
  localId: Id,
  /** The error that its own endpoint would have answered. Nothing of it was then recorded. */
  refusal: z.enum(Object.keys(ERRORS) as ErrorCode[]).nullable(),
  /** The children whom a tap left out, by the ids that it gave. */
  skipped: SendResult.shape.skipped,
  /** The child whom a carrying found, or the exception that was recorded. */
  madeId: Id.nullable(),
  /** With `ambiguous_name`, in the first answer only. */
  namesakes: z.array(Namesake).optional(),
});
export type Outcome = z.infer<typeof Outcome>;

export const Receipt = z.object({
  outcomes: z.array(Outcome),
  /** The entries' runs as they now stand. */
  boards: z.array(CrewBoard),
  /** The trips that the entries started. */
  trips: z.array(Trip),
  /** The notices of the taps that this call applied. */
  notices: z.array(Notice),
});
export type Receipt = z.infer<typeof Receipt>;

export const sendBatch = endpoint({
  method: 'PUT',
  path: '/log-batches/:id',
  access: 'staff',
  summary:
    'Apply what a crew did, in order, in one transaction, and each as of its own time; every attempt has an id of its own',
  params: ById,
  body: z.object({ entries: z.array(Entry).min(1).max(MAX_ENTRIES_PER_BATCH) }),
  response: Receipt,
});

export const abandonBatch = endpoint({
  method: 'POST',
  path: '/log-batches/:id/abandonment',
  access: 'staff',
  summary:
    'Give up an attempt, so that it cannot arrive later, and learn which of these entries the server has',
  params: ById,
  body: z.object({ localIds: z.array(Id).max(MAX_ENTRIES_PER_BATCH) }),
  response: Receipt,
});
