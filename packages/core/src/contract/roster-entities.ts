import { MUTABLE_TYPES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { Day, Id, Instant, TimeOfDay, Weekday } from './fields.ts';

export const Direction = z.enum(['to_academy', 'from_academy']);
export type Direction = z.infer<typeof Direction>;

/** A route's call at a stop. */
export const Visit = z.object({
  id: Id,
  stopId: Id,
  stopName: z.string(),
  plannedTime: TimeOfDay.nullable(),
  /** A person or a sheet put it at this point of the route. Otherwise its place is a guess. */
  orderStated: z.boolean(),
});
export type Visit = z.infer<typeof Visit>;

export const WeekdayTime = z.object({ weekday: Weekday, departureTime: TimeOfDay });
export type WeekdayTime = z.infer<typeof WeekdayTime>;

/** A van's regular departure. */
export const Route = z.object({
  id: Id,
  academyId: Id,
  timetableId: Id,
  name: z.string(),
  chaperoneIds: z.array(Id),
  active: z.boolean(),
  /** The default of its rides. A loop has rides both ways. */
  direction: Direction.nullable(),
  departureTime: TimeOfDay.nullable(),
  /** False while its departure time is only an import's estimate. */
  departureStated: z.boolean(),
  /** The weekdays on which it leaves at another time. Its visits move with it. */
  weekdayTimes: z.array(WeekdayTime),
  vehicleId: Id.nullable(),
  bringsClassId: Id.nullable(),
  takesHomeClassId: Id.nullable(),
  /** False for a route from before 0.2.0, until the director has looked over its riders. */
  ridersConfirmed: z.boolean(),
  visits: z.array(Visit),
  /** The names of its visits' stops, in driving order. */
  stops: z.array(z.string()),
});
export type Route = z.infer<typeof Route>;

export const Guardian = z.object({
  id: Id,
  name: z.string(),
  phone: z.string(),
  mutedTypes: z.array(z.enum(MUTABLE_TYPES)),
  /** Has agreed to receive the link that shows the van. */
  linkConsent: z.boolean(),
});
export type Guardian = z.infer<typeof Guardian>;

/** A child's regular place on a route. */
export const Ride = z.object({
  routeId: Id,
  /** null where the academy keeps no stops. */
  visitId: Id.nullable(),
  stopName: z.string(),
  /** null for the route's own. */
  direction: Direction.nullable(),
  weekdays: z.array(Weekday),
  /** False while the weekdays are only the default of all seven. */
  weekdaysStated: z.boolean(),
  /** Set where the child's week changes on a day within the timetable. */
  fromDay: Day.nullish(),
  toDay: Day.nullish(),
});
export type Ride = z.infer<typeof Ride>;

export const Student = z.object({
  id: Id,
  academyId: Id,
  name: z.string(),
  nameInitials: z.string(),
  grade: z.string(),
  /** Shown on their card every day. */
  note: z.string(),
  /** Who may receive them at their stop. Empty if they may get off alone; null with no rule. */
  handoverTo: z.array(z.string()).nullable(),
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
  visitId: Id.nullable(),
  direction: Direction.nullable(),
  insteadOfRouteId: Id.nullable(),
  /** The crew took the child along by typing their name. */
  carried: z.boolean(),
  note: z.string(),
  source: z.enum(['staff', 'guardian']),
  createdByName: z.string(),
  createdAt: Instant,
});
export type DayException = z.infer<typeof DayException>;
