import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { Day, filter, Id, TimeOfDay } from './fields.ts';

/** What nobody has stated about a run: its departure, its stops' order, or some weekdays. */
export const Guess = z.enum(['departure', 'order', 'weekdays']);
export type Guess = z.infer<typeof Guess>;

/** The first and the last week reach a little past the days that can be asked for. */
const DayOfWeek = z.iso.date();

export const WeekRun = z.object({
  day: DayOfWeek,
  departureTime: TimeOfDay.nullable(),
  toAcademy: z.int(),
  fromAcademy: z.int(),
  /** The most children aboard at once, with the stops in the order listed. */
  seatsUsed: z.int(),
  /** The seats that it needs however its guesses turn out. */
  seatsCertain: z.int(),
  guesses: z.array(Guess),
});
export type WeekRun = z.infer<typeof WeekRun>;

export const VanWeek = z.object({
  /** null stands for the routes that have no vehicle. */
  vehicle: z.object({ id: Id, name: z.string(), seats: z.int().nullable() }).nullable(),
  /** In the order of the day. A route has a run on each day when it expects a child. */
  routes: z.array(z.object({ id: Id, name: z.string(), runs: z.array(WeekRun) })),
});
export type VanWeek = z.infer<typeof VanWeek>;

/** Something planned that cannot be done. No guess raises one. */
export const PlanWarning = z.object({
  kind: z.enum(['too_few_seats', 'child_twice', 'van_twice', 'chaperone_twice']),
  day: DayOfWeek,
  routeIds: z.array(Id),
  /** The vehicle, student or chaperone. */
  subjectId: Id,
});
export type PlanWarning = z.infer<typeof PlanWarning>;

export const Week = z.object({
  /** Monday to Sunday. */
  days: z.array(
    z.object({
      day: DayOfWeek,
      closed: z.boolean(),
      timetableId: Id.nullable(),
      children: z.int(),
    }),
  ),
  vans: z.array(VanWeek),
  warnings: z.array(PlanWarning.extend({ subjectName: z.string() })),
});
export type Week = z.infer<typeof Week>;

export const getWeek = endpoint({
  method: 'GET',
  path: '/plan/week',
  access: 'admin',
  summary: 'Each van’s runs in the week of a day, with the seats used and what cannot be done',
  query: z.object({ day: filter(Day) }),
  response: Week,
});

export const printRunSheets = endpoint({
  method: 'GET',
  path: '/plan/sheets',
  access: 'admin',
  summary: 'A day’s run sheet for one van, or for all, as A4 pages to print',
  query: z.object({
    day: filter(Day),
    vehicleId: filter(Id),
    language: z.enum(['ko', 'en']).default('ko'),
  }),
  produces: 'text/html; charset=utf-8',
});
