import { EVENT_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { AlertKind } from './alert-kind.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, filter, Id, Instant } from './fields.ts';
import { Direction } from './roster-entities.ts';

export const TripState = z.enum(['active', 'ended']);
export type TripState = z.infer<typeof TripState>;

/** A van's time on the road. */
export const Trip = z.object({
  id: Id,
  academyId: Id,
  /** The route that began it, and every route that it has carried. */
  routeId: Id,
  routeIds: z.array(Id),
  /** Of all those routes, as they were named when it was driven. */
  routeName: z.string(),
  vehicleId: Id.nullable(),
  vehicleName: z.string(),
  chaperoneId: Id,
  chaperoneName: z.string(),
  /** The `localId` of the send that started it: the phone that made that send records it. */
  startedBy: Id,
  state: TripState,
  day: Day,
  startedAt: Instant,
  /** When the crew pressed 출발, if they did. */
  departedAt: Instant.nullable(),
  endedAt: Instant.nullable(),
  /** The trip of the van from which its children were moved. */
  continuesTripId: Id.nullable(),
  /** False when its chaperone had declined location recording. */
  recorded: z.boolean(),
  pointCount: z.int(),
  lastPointAt: Instant.nullable(),
  studentCount: z.int(),
  beltsConfirmedAt: Instant.nullable(),
  emptyConfirmedAt: Instant.nullable(),
});
export type Trip = z.infer<typeof Trip>;

/** At the child's own stop, or at the academy. */
export const Place = z.enum(['stop', 'academy']);
export type Place = z.infer<typeof Place>;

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
  /** Where it happened, if that is known. */
  place: Place.nullable(),
  direction: Direction.nullable(),
  /** For a closed trip, what became of the child; for a no-show, its note. */
  reason: z.string().nullable(),
  receivedBy: z.string().nullable(),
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

const TripAlert = z.object({
  id: Id,
  kind: AlertKind,
  /** Those whom it last concerned. */
  studentNames: z.array(z.string()),
  raisedAt: Instant,
  escalatedAt: Instant.nullable(),
  clearedAt: Instant.nullable(),
});

/** What one of the staff did about some children, other than a tap. */
const Deed = z.object({ at: Instant, byName: z.string(), studentNames: z.array(z.string()) });

const VanChange = Deed.extend({
  fromTripId: Id,
  fromVehicleName: z.string(),
  toTripId: Id,
  toVehicleName: z.string(),
});

export const TripDetail = Trip.extend({
  plate: z.string(),
  driverName: z.string(),
  departedByName: z.string().nullable(),
  beltsConfirmedByName: z.string().nullable(),
  emptyConfirmedByName: z.string().nullable(),
  points: z.array(Point),
  events: z.array(TripEvent),
  /** Ended ones too. */
  alerts: z.array(TripAlert),
  /** Each press of "I can see them aboard". */
  sightings: z.array(Deed),
  vanChanges: z.array(VanChange),
});
export type TripDetail = z.infer<typeof TripDetail>;

/** What a phone learns each time that it says where its van is. */
export const Reporting = z.object({
  state: TripState,
  paceMs: z.int().describe('How often to report the position from now on'),
});
export type Reporting = z.infer<typeof Reporting>;

const MAX_POINTS_PER_UPLOAD = 1000;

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

export const Departure = z.object({
  localId: Id,
  routeId: Id,
  ageMs: z.number().min(0).default(0).describe('Milliseconds since it was pressed'),
});
export type Departure = z.infer<typeof Departure>;

export const startTrip = endpoint({
  method: 'POST',
  path: '/trips',
  access: 'staff',
  summary: '출발: start a run’s trip before its first boarding. A repeat gives the same trip',
  body: Departure,
  response: Trip,
});

export const changeVan = endpoint({
  method: 'POST',
  path: '/trips/:id/van-change',
  access: 'staff',
  summary: 'Move every child and run of a trip to another van, and give that van’s trip',
  params: ById,
  body: z.object({ localId: Id, vehicleId: Id }),
  response: Trip,
});

export const uploadPoints = endpoint({
  method: 'POST',
  path: '/trips/:id/points',
  access: 'staff',
  unhurried: true,
  summary: 'Add points to a trip that the caller started',
  params: ById,
  body: z.object({
    /** The phone's clock, by which its skew is corrected. */
    sentAt: Instant,
    // A malformed point is dropped rather than refused, so that it cannot block a phone's queue.
    points: z.array(Point.nullable().catch(null)).max(MAX_POINTS_PER_UPLOAD),
  }),
  response: Reporting.extend({ stored: z.int(), dropped: z.int() }),
});
