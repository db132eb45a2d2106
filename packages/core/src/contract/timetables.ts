import * as z from '../shaken/zod.ts';
import { daysInOrder } from './day-span.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, line, Name, TimeOfDay } from './fields.ts';

/** The routes and rides that hold from one day, and perhaps until another. */
export const Timetable = z.object({
  id: Id,
  /** Empty until someone names it. */
  name: z.string(),
  /** null for an academy's first, which has held from the beginning. */
  fromDay: Day.nullable(),
  toDay: Day.nullable(),
});
export type Timetable = z.infer<typeof Timetable>;

export const TimetableInput = z
  .object({
    name: Name,
    fromDay: Day,
    toDay: Day.nullable().default(null),
    copyOf: Id.nullable()
      .default(null)
      .describe('The timetable whose classes, routes, crews and rides it starts with'),
  })
  .check(daysInOrder);

export const TimetableChange = z
  .object({ name: line(50), fromDay: Day.nullable(), toDay: Day.nullable() })
  .partial()
  .check(daysInOrder);
export type TimetableChange = z.infer<typeof TimetableChange>;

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
    params: { rule: 'timeOrder' },
  });

export const ListedTimetable = Timetable.extend({
  classes: z.array(Class),
  routeCount: z.int(),
  studentCount: z.int(),
});
export type ListedTimetable = z.infer<typeof ListedTimetable>;

/** An edit of a student's rides, or of a route, that a later plan did not take over. */
export const MissedEdit = z.object({
  id: Id,
  timetableId: Id,
  /** The first day to come on which the edit does not hold. */
  day: z.iso.date(),
  studentId: Id.nullable(),
  /** In that timetable. */
  routeId: Id.nullable(),
  /** The student's or the route's. */
  name: z.string(),
});
export type MissedEdit = z.infer<typeof MissedEdit>;

/** How one day differs for a route. */
export const RunException = z.object({
  routeId: Id,
  day: Day,
  vehicleId: Id.nullable(),
  delayMinutes: z.int(),
  cancelled: z.boolean(),
});
export type RunException = z.infer<typeof RunException>;

export const listTimetables = endpoint({
  method: 'GET',
  path: '/timetables',
  access: 'admin',
  summary: 'The academy’s timetables with their classes, the earliest first',
  response: z.array(ListedTimetable),
});

export const createTimetable = endpoint({
  method: 'POST',
  path: '/timetables',
  access: 'admin',
  summary: 'Add a timetable, empty or as a copy, which starts and ends by itself',
  body: TimetableInput,
  response: Timetable,
});

export const updateTimetable = endpoint({
  method: 'PATCH',
  path: '/timetables/:id',
  access: 'admin',
  summary: 'Rename a timetable, or move those of its dates that have not passed',
  params: ById,
  body: TimetableChange,
  response: Timetable,
});

export const deleteTimetable = endpoint({
  method: 'DELETE',
  path: '/timetables/:id',
  access: 'admin',
  summary: 'Delete a timetable with its routes and rides; its past trips stay',
  params: ById,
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

export const updateClass = endpoint({
  method: 'PUT',
  path: '/classes/:id',
  access: 'admin',
  summary: 'Replace a class’s name and times; its routes keep theirs',
  params: ById,
  body: ClassInput,
  response: Class,
});

export const deleteClass = endpoint({
  method: 'DELETE',
  path: '/classes/:id',
  access: 'admin',
  summary: 'Delete a class; its routes stay',
  params: ById,
});

export const listMissedEdits = endpoint({
  method: 'GET',
  path: '/missed-edits',
  access: 'admin',
  summary: 'Edits that a later timetable did not take over, the soonest first',
  response: z.array(MissedEdit),
});

export const dismissMissedEdits = endpoint({
  method: 'POST',
  path: '/missed-edits/dismissal',
  access: 'admin',
  summary: 'Leave the later timetable as it is, and take these edits off the list',
  body: z.object({ ids: z.array(Id).min(1).max(5000) }),
});
