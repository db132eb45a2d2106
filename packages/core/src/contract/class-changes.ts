import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, filter, Id, TimeOfDay } from './fields.ts';
import { DayException, Direction } from './roster-entities.ts';
import { Class } from './timetables.ts';

/** A ride that a child would take, to or from a class. */
export const ClassRide = z.object({
  routeId: Id,
  routeName: z.string(),
  direction: Direction,
  stopName: z.string(),
  /** null where the route does not usually visit the child's stop. */
  visitId: Id.nullable(),
  /** null where it is unknown, or only a guess. */
  plannedTime: TimeOfDay.nullable(),
});
export type ClassRide = z.infer<typeof ClassRide>;

export const ClassOption = Class.extend({
  /** The child already takes these rides that day. */
  current: z.boolean(),
  /** Empty if the child cannot be moved to it. */
  rides: z.array(ClassRide),
});
export type ClassOption = z.infer<typeof ClassOption>;

export const listClassOptions = endpoint({
  method: 'GET',
  path: '/students/:id/class-options',
  access: 'admin',
  summary: 'A day’s classes, each with the rides that a student would take to attend it',
  params: ById,
  query: z.object({ day: filter(Day) }),
  response: z.array(ClassOption),
});

export const changeClass = endpoint({
  method: 'POST',
  path: '/students/:id/class-change',
  access: 'admin',
  summary: 'Move a student to another class for a day, with both rides. Their own class undoes it',
  params: ById,
  body: z.object({ day: Day, classId: Id }),
  response: z.array(DayException),
});
