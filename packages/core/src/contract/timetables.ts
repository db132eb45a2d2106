import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Name, TimeOfDay } from './fields.ts';

/** The routes and rides that hold from one day, and perhaps until another. */
export const Timetable = z.object({
  id: Id,
  /** Empty for an academy's first, which has held from the beginning. */
  name: z.string(),
  fromDay: Day.nullable(),
  toDay: Day.nullable(),
});
export type Timetable = z.infer<typeof Timetable>;

export const TimetableInput = z
  .object({ name: Name, fromDay: Day, toDay: Day.nullable().default(null) })
  .refine(({ fromDay, toDay }) => toDay === null || fromDay <= toDay, {
    path: ['toDay'],
    error: 'must not be before fromDay',
    params: { rule: 'span' },
  });

/** A lesson. One route brings its children, and another takes them home. */
export const Class = z.object({
  id: Id,
  timetableId: Id,
  name: z.string(),
  startTime: TimeOfDay,
  endTime: TimeOfDay,
});
export type Class = z.infer<typeof Class>;

export const ClassInput = z
  .object({ name: Name, startTime: TimeOfDay, endTime: TimeOfDay })
  .refine(({ startTime, endTime }) => startTime < endTime, {
    path: ['endTime'],
    error: 'must be after startTime',
  });

/** How one day differs for a route. */
export const RunException = z.object({ routeId: Id, day: Day, vehicleId: Id.nullable() });
export type RunException = z.infer<typeof RunException>;

export const listTimetables = endpoint({
  method: 'GET',
  path: '/timetables',
  access: 'admin',
  summary: 'The academy’s timetables with their classes, the earliest first',
  response: z.array(Timetable.extend({ classes: z.array(Class) })),
});

export const createTimetable = endpoint({
  method: 'POST',
  path: '/timetables',
  access: 'admin',
  summary: 'Add a timetable, which starts and ends by itself',
  body: TimetableInput,
  response: Timetable,
});

export const createClass = endpoint({
  method: 'POST',
  path: '/timetables/:id/classes',
  access: 'admin',
  summary: 'Add a class to a timetable',
  params: ById,
  body: ClassInput,
  response: Class,
});
