import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { Day, filter, Id, TimeOfDay } from './fields.ts';
import { Direction, Route, Visit } from './roster-entities.ts';

/** `moved` rides another route today. `not_today` has no ride, or the run is not driven. */
export const Attendance = z.enum(['expected', 'absent', 'no_show', 'moved', 'not_today']);
export type Attendance = z.infer<typeof Attendance>;

/** One route on one day. */
export const RunPlan = z.object({
  route: Route,
  day: Day,
  /** The academy is closed that day. */
  closed: z.boolean(),
  /** The academy is open, its timetable is in force, and it is neither paused nor cancelled. */
  scheduled: z.boolean(),
  /** It would be driven, had staff not called it off. */
  cancelled: z.boolean(),
  /** As staff announced it. The times here include it. */
  delayMinutes: z.int(),
  vehicleId: Id.nullable(),
  departureTime: TimeOfDay.nullable(),
  /** With that day's times. */
  visits: z.array(Visit),
});
export type RunPlan = z.infer<typeof RunPlan>;

export const Plan = z.object({
  day: Day,
  closed: z.boolean(),
  runs: z.array(
    z.object({
      routeId: Id,
      vehicleId: Id.nullable(),
      departureTime: TimeOfDay.nullable(),
      /** Otherwise the time is an import's estimate. */
      departureStated: z.boolean(),
      riders: z.array(
        z.object({
          studentId: Id,
          direction: Direction.nullable(),
          visitId: Id.nullable(),
          stopName: z.string(),
          plannedTime: TimeOfDay.nullable(),
          /** Somebody has said that they ride on this day. Otherwise it is only the default. */
          stated: z.boolean(),
        }),
      ),
    }),
  ),
});
export type Plan = z.infer<typeof Plan>;

export const getPlan = endpoint({
  method: 'GET',
  path: '/plan',
  access: 'staff',
  summary: 'Who is expected on each of the caller’s runs on a day, today by default',
  query: z.object({ day: filter(Day) }),
  response: Plan,
});
