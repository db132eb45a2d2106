import * as z from 'zod';
import { EVENT_TYPES } from '../boarding/rules.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, filter, Id, Instant } from './fields.ts';

export const TripState = z.enum(['active', 'ended']);
export type TripState = z.infer<typeof TripState>;

export const Trip = z.object({
  id: Id,
  academyId: Id,
  routeId: Id,
  routeName: z.string(),
  chaperoneId: Id,
  chaperoneName: z.string(),
  /** The `localId` of the send that started it: the phone that made that send records it. */
  startedBy: Id,
  state: TripState,
  day: Day,
  startedAt: Instant,
  endedAt: Instant.nullable(),
  /** False when its chaperone had declined location recording. */
  recorded: z.boolean(),
  pointCount: z.int(),
  lastPointAt: Instant.nullable(),
  studentCount: z.int(),
  beltsConfirmedAt: Instant.nullable(),
  emptyConfirmedAt: Instant.nullable(),
});
export type Trip = z.infer<typeof Trip>;

export const TripEvent = z.object({
  id: Id,
  studentId: Id,
  studentName: z.string(),
  routeId: Id,
  tripId: Id.nullable(),
  type: z.enum(EVENT_TYPES),
  occurredAt: Instant,
  /** The child's own stop that day, whichever end of the ride this is. */
  stopName: z.string(),
  /** For `accounted_for`: what became of the child. */
  reason: z.string().nullable(),
  createdByName: z.string(),
  withdrawnAt: Instant.nullable(),
  withdrawnByName: z.string().nullable(),
});
export type TripEvent = z.infer<typeof TripEvent>;

export const Point = z.object({
  recordedAt: Instant,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** In metres. */
  accuracy: z.number().nullish(),
});
export type Point = z.infer<typeof Point>;

export const TripDetail = Trip.extend({ points: z.array(Point), events: z.array(TripEvent) });
export type TripDetail = z.infer<typeof TripDetail>;

export const MAX_POINTS_PER_UPLOAD = 1000;

export const listTrips = endpoint({
  method: 'GET',
  path: '/trips',
  access: 'admin',
  summary: 'The trips that started on a Seoul day, today by default',
  query: z.object({ date: filter(Day) }),
  response: z.array(Trip),
});

export const getTrip = endpoint({
  method: 'GET',
  path: '/trips/:id',
  access: 'admin',
  summary: 'A trip with its path and timeline',
  params: ById,
  response: TripDetail,
});

export const uploadPoints = endpoint({
  method: 'POST',
  path: '/trips/:id/points',
  access: 'staff',
  summary: 'Add points to a trip that the caller started',
  params: ById,
  body: z.object({
    /** The phone's clock, by which its skew is corrected. */
    sentAt: Instant,
    // A malformed point is dropped rather than refused, so that it cannot block a phone's queue.
    points: z.array(Point.nullable().catch(null)).max(MAX_POINTS_PER_UPLOAD),
  }),
  response: z.object({ stored: z.int(), dropped: z.int(), state: TripState }),
});
