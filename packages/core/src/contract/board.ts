import * as z from 'zod';
import { EVENT_TYPES, STATUSES } from '../boarding/rules.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Instant } from './fields.ts';
import { DayException, Route, Student } from './roster-entities.ts';
import { Trip } from './trips.ts';

/** A student as one route sees them today. `rides` holds that route's alone. */
export const BoardStudent = Student.extend({
  status: z.enum(STATUSES),
  expectedToday: z.boolean(),
  stopName: z.string(),
  exceptions: z.array(DayException),
  /** The event behind the status: the one that a correction withdraws. */
  statusEvent: z.object({ id: Id, type: z.enum(EVENT_TYPES), occurredAt: Instant }).nullable(),
  onActiveTrip: z.boolean(),
  aboardElsewhere: z.boolean(),
  lastEventAt: Instant.nullable(),
});
export type BoardStudent = z.infer<typeof BoardStudent>;

export const Board = z.object({
  route: Route,
  day: Day,
  /** The academy is closed today. */
  closed: z.boolean(),
  /** The active trip, or else the last one that ended today. */
  trip: Trip.nullable(),
  students: z.array(BoardStudent),
});
export type Board = z.infer<typeof Board>;

export const Run = z.object({
  route: Route,
  trip: Trip.nullable(),
  expected: z.int(),
  aboard: z.int(),
  /** Expected, and not yet tapped. */
  waiting: z.int(),
});
export type Run = z.infer<typeof Run>;

export const listRuns = endpoint({
  method: 'GET',
  path: '/runs',
  access: 'staff',
  summary: 'How each of the caller’s routes stands today',
  response: z.object({ day: Day, closed: z.boolean(), runs: z.array(Run) }),
});

export const getBoard = endpoint({
  method: 'GET',
  path: '/routes/:id/board',
  access: 'staff',
  summary: 'A route, its trip and its students as they stand now',
  params: ById,
  response: Board,
});

export const listRouteStudents = endpoint({
  method: 'GET',
  path: '/routes/:id/students',
  access: 'staff',
  summary: 'The route’s students, and anyone aboard it',
  params: ById,
  response: z.array(BoardStudent),
});
