import * as z from 'zod';
import { NOTICE_TYPES } from '../boarding/rules.ts';
import { Day, Id, Instant, TimeOfDay, Weekday } from './fields.ts';

export const Direction = z.enum(['to_academy', 'from_academy']);
export type Direction = z.infer<typeof Direction>;

/** One scheduled run of a van. */
export const Route = z.object({
  id: Id,
  academyId: Id,
  name: z.string(),
  chaperoneIds: z.array(Id),
  active: z.boolean(),
  direction: Direction.nullable(),
  departureTime: TimeOfDay.nullable(),
  vehicleId: Id.nullable(),
  /** Stop names in driving order. */
  stops: z.array(z.string()),
});
export type Route = z.infer<typeof Route>;

export const Guardian = z.object({
  id: Id,
  name: z.string(),
  phone: z.string(),
  mutedTypes: z.array(z.enum(NOTICE_TYPES)),
  /** Has agreed to receive the link that shows the van. */
  linkConsent: z.boolean(),
});
export type Guardian = z.infer<typeof Guardian>;

export const Ride = z.object({ routeId: Id, stopName: z.string(), weekdays: z.array(Weekday) });
export type Ride = z.infer<typeof Ride>;

export const Student = z.object({
  id: Id,
  academyId: Id,
  name: z.string(),
  nameInitials: z.string(),
  grade: z.string(),
  guardians: z.array(Guardian),
  rides: z.array(Ride),
  deleted: z.boolean(),
});
export type Student = z.infer<typeof Student>;

/** How some days differ from a child's usual week. */
export const DayException = z.object({
  id: Id,
  studentId: Id,
  kind: z.enum(['absence', 'no_show', 'other_ride', 'note']),
  fromDay: Day,
  toDay: Day,
  /** The route it applies to; null for all of the child's. */
  routeId: Id.nullable(),
  /** For `other_ride`: the stop to use, and the usual route that it replaces. */
  stopName: z.string().nullable(),
  insteadOfRouteId: Id.nullable(),
  note: z.string(),
  source: z.enum(['staff', 'guardian']),
  createdByName: z.string(),
  createdAt: Instant,
});
export type DayException = z.infer<typeof DayException>;
