import * as z from '../shaken/zod.ts';
import { OnDay } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Name, TimeOfDay } from './fields.ts';
import { Direction, Route, WeekdayTime } from './roster-entities.ts';
import { Version } from './version.ts';

const MAX_STOPS = 1000;

/** Without an `id` it is a new visit, and without a `stopId` its stop is found by name or made. */
export const VisitInput = z.object({
  id: Id.optional(),
  stopId: Id.optional(),
  stopName: Name,
  plannedTime: TimeOfDay.nullable().optional(),
  orderStated: z.boolean().optional(),
});
export type VisitInput = z.infer<typeof VisitInput>;

/** All that can be set of a route, but for its visits. */
export const RouteDetails = z.object({
  name: Name,
  chaperoneIds: z.array(Id).max(100),
  active: z.boolean(),
  direction: Direction.nullable(),
  departureTime: TimeOfDay.nullable(),
  /** Confirms an estimated departure time as it stands. Changing the time does so too. */
  departureStated: z.boolean(),
  weekdayTimes: z.array(WeekdayTime).max(7),
  vehicleId: Id.nullable(),
  bringsClassId: Id.nullable(),
  takesHomeClassId: Id.nullable(),
  ridersConfirmed: z.boolean(),
});

const FromDay = Day.describe(
  'A later day from which this holds. It is done in a timetable that begins then, which is copied if there is none, and whose routes have ids of their own.',
);

const RouteFields = RouteDetails.extend({
  fromDay: FromDay,
  /** In driving order. A visit that a child uses stays, even if it is left out here. */
  visits: z.array(VisitInput).max(MAX_STOPS),
  /** The same by names alone. A name given twice is a stop visited twice. */
  stops: z.array(Name).max(MAX_STOPS),
});

export const NewRoute = RouteFields.extend({
  /** By default the timetable in force today. */
  timetableId: Id,
})
  .partial()
  .required({ name: true });
export type NewRoute = z.infer<typeof NewRoute>;

export const RouteChange = RouteFields.extend({
  /** Children move with their stop. */
  renamedStops: z.array(z.object({ from: Name, to: Name })).max(MAX_STOPS),
  version: Version,
}).partial();
export type RouteChange = z.infer<typeof RouteChange>;

const VersionedRoute = Route.extend({ version: Version });

/** Where a route's latest runs differ from its plan. */
export const RouteHabits = z.object({
  /** The visits to which the van usually comes at another time than the planned one, if any is. */
  usualTimes: z.array(z.object({ visitId: Id, time: TimeOfDay })),
  /** The ids of its visits as they are driven; null if that is as planned, or not known. */
  usualOrder: z.array(Id).nullable(),
});
export type RouteHabits = z.infer<typeof RouteHabits>;

export const Substitute = z.object({ routeId: Id, userId: Id, userName: z.string(), day: Day });
export type Substitute = z.infer<typeof Substitute>;

/** A run that someone has been given as a substitute. */
export const Substitution = z.object({
  day: Day,
  routeId: Id,
  routeName: z.string(),
  departureTime: TimeOfDay.nullable(),
  departureStated: z.boolean(),
  vehicleId: Id.nullable(),
});
export type Substitution = z.infer<typeof Substitution>;

export const listRoutes = endpoint({
  method: 'GET',
  path: '/routes',
  access: 'staff',
  summary: 'The caller’s routes in the timetable of a day, today by default, by departure',
  query: OnDay,
  response: z.array(VersionedRoute),
});

export const createRoute = endpoint({
  method: 'POST',
  path: '/routes',
  access: 'admin',
  summary: 'Add a route; only its name is required',
  body: NewRoute,
  response: VersionedRoute,
});

export const updateRoute = endpoint({
  method: 'PATCH',
  path: '/routes/:id',
  access: 'admin',
  summary: 'Change the given fields of a route',
  params: ById,
  body: RouteChange,
  response: VersionedRoute,
});

export const deleteRoute = endpoint({
  method: 'DELETE',
  path: '/routes/:id',
  access: 'admin',
  summary: 'Delete a route that is not on a trip; its students and past trips stay',
  params: ById,
  query: z.object({ fromDay: FromDay.optional() }),
});

export const getRouteHabits = endpoint({
  method: 'GET',
  path: '/routes/:id/habits',
  access: 'admin',
  summary:
    'The times and the order that a route’s latest runs show, where they differ from its plan',
  params: ById,
  response: RouteHabits,
});

export const listSubstitutes = endpoint({
  method: 'GET',
  path: '/substitutes',
  access: 'admin',
  summary: 'Substitute chaperones from today on',
  response: z.array(Substitute),
});

export const addSubstitute = endpoint({
  method: 'POST',
  path: '/routes/:id/substitutes',
  access: 'admin',
  summary: 'Give a member of staff a route for one day',
  params: ById,
  body: z.object({ userId: Id, day: Day }),
});

export const coverDay = endpoint({
  method: 'POST',
  path: '/substitutes',
  access: 'admin',
  summary: 'Give a member of staff every route that an absent chaperone has on one day',
  body: z.object({ absentId: Id, userId: Id, day: Day }),
  response: z.object({ routeIds: z.array(Id) }),
});

export const uncoverDay = endpoint({
  method: 'DELETE',
  path: '/substitutes/:userId/:day',
  access: 'admin',
  summary: 'Take back every route that a substitute has on one day',
  params: z.object({ userId: Id, day: Day }),
});

export const listOwnSubstitutions = endpoint({
  method: 'GET',
  path: '/me/substitutions',
  access: 'staff',
  summary: 'The runs that the caller has as a substitute after today, without their children',
  response: z.array(Substitution),
});

export const removeSubstitute = endpoint({
  method: 'DELETE',
  path: '/routes/:id/substitutes/:userId/:day',
  access: 'admin',
  summary: 'Take a substitute’s day back',
  params: z.object({ id: Id, userId: Id, day: Day }),
});
