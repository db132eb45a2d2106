import { EVENT_TYPES, MUTABLE_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { Standing } from './board.ts';
import { DaySpan } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { FamilyRequest } from './family-requests.ts';
import { FamilySignIn } from './family-sign-in.ts';
import { ById, Day, Id, Instant, line, TimeOfDay } from './fields.ts';
import { ApproachWish, Leg } from './guardian-link.ts';
import { Unseen, VanPosition } from './link-view.ts';
import { Direction } from './roster-entities.ts';

/** One of a child's rides on one day, as their guardians may know it. */
export const FamilyRide = z.object({
  routeId: Id,
  direction: Direction.nullable(),
  stopName: z.string(),
  /** At the child's stop; null where it is unknown, or only a guess. */
  plannedTime: TimeOfDay.nullable(),
  standing: z.enum([...Standing.options, 'cancelled']),
  /** As staff announced it. `plannedTime` includes it. */
  delayMinutes: z.int(),
  /** It is made by another van than usual. */
  otherVan: z.boolean(),
  /** A guardian has said that the child does not ride. */
  reported: z.boolean(),
  /** The academy has said so, which no guardian can undo. */
  excused: z.boolean(),
  /** The van is out or about to leave, so the crew may not see a change. */
  late: z.boolean(),
});
export type FamilyRide = z.infer<typeof FamilyRide>;

export const FamilyDay = z.object({ day: Day, closed: z.boolean(), rides: z.array(FamilyRide) });
export type FamilyDay = z.infer<typeof FamilyDay>;

/** `stopsAway` counts the child's own stop, and is null where the order of stops is a guess. */
export const SeenVan = VanPosition.extend({ stopsAway: z.int().nullable() });
export type SeenVan = z.infer<typeof SeenVan>;

export const TodaysRide = FamilyRide.extend({
  studentId: Id,
  van: SeenVan.nullable(),
  /** Why `van` is null. */
  unseen: Unseen.nullable(),
  events: z.array(z.object({ type: z.enum(EVENT_TYPES), occurredAt: Instant })),
});
export type TodaysRide = z.infer<typeof TodaysRide>;

export const FamilyToday = z.object({
  now: Instant,
  trial: z.boolean(),
  tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  rides: z.array(TodaysRide),
});
export type FamilyToday = z.infer<typeof FamilyToday>;

/** Which messages a guardian gets about one child. */
export const Choices = z.object({
  mutedTypes: z.array(z.enum(MUTABLE_TYPES)).max(MUTABLE_TYPES.length),
  /** Empty where the academy does not offer the five-minute message. */
  approach: z.array(ApproachWish).max(Leg.options.length),
});
export type Choices = z.infer<typeof Choices>;

export const FamilyChild = Choices.extend({
  id: Id,
  name: z.string(),
  academy: z.object({ name: z.string(), phone: z.string() }),
  /** Today first. */
  days: z.array(
    FamilyDay.extend({
      /** Those that a guardian may ask for. */
      otherClasses: z.array(z.object({ id: Id, name: z.string(), startTime: TimeOfDay })),
    }),
  ),
  requests: z.array(FamilyRequest),
});
export type FamilyChild = z.infer<typeof FamilyChild>;

export const FamilyView = z.object({
  now: Instant,
  children: z.array(FamilyChild),
  signIns: z.array(FamilySignIn.extend({ current: z.boolean() })),
});
export type FamilyView = z.infer<typeof FamilyView>;

export const FamilyAbsence = DaySpan.safeExtend({
  /** null for all of those days' rides. */
  routeId: Id.nullable().default(null),
  absent: z.boolean(),
  note: line(100).default(''),
});
export type FamilyAbsence = z.output<typeof FamilyAbsence>;

export const getFamilyToday = endpoint({
  method: 'GET',
  path: '/family/today',
  access: 'guardian',
  summary: 'Today’s rides of the guardian’s children, with each van while it may be seen',
  response: FamilyToday,
});

export const streamChildsVan = endpoint({
  method: 'GET',
  path: '/family/students/:id/van',
  access: 'guardian',
  summary: 'Server-sent events, each the van of one of a child’s rides, while it may be seen',
  params: ById,
  query: z.object({ routeId: Id }),
  produces: 'text/event-stream',
});

export const getFamily = endpoint({
  method: 'GET',
  path: '/family',
  access: 'guardian',
  summary: 'The guardian’s children with their coming days, and the guardian’s sign-ins',
  response: FamilyView,
});

export const reportAbsence = endpoint({
  method: 'PUT',
  path: '/family/students/:id/absence',
  access: 'guardian',
  summary: 'Say that a child does not ride, or will after all. Rides that have begun do not change',
  params: ById,
  body: FamilyAbsence,
  response: z.object({ late: z.boolean().describe('The crew may not see it: phone as well') }),
});

export const makeOwnChoices = endpoint({
  method: 'PATCH',
  path: '/family/students/:id/choices',
  access: 'guardian',
  summary: 'Choose which messages to get about a child',
  params: ById,
  body: Choices.partial(),
});
