import { EVENT_TYPES, STATUSES } from '../runs/taps.ts';
import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, Instant, Name, TimeOfDay } from './fields.ts';
import { Attendance, RunPlan } from './plan.ts';
import { DayException, Direction, Route, Student } from './roster-entities.ts';
import { Place, Trip } from './trips.ts';

/** A status, or why a child who is not riding is not. `missed` is the one that nobody has explained. */
export const Standing = z.enum([
  ...STATUSES,
  'absent',
  'no_show',
  'moved',
  'did_not_ride',
  'missed',
]);
export type Standing = z.infer<typeof Standing>;

/** A child's latest event of the day on another run. */
export const Elsewhere = z.object({
  type: z.enum(EVENT_TYPES),
  routeId: Id,
  routeName: z.string(),
  departureTime: TimeOfDay.nullable(),
  direction: Direction.nullable(),
  occurredAt: Instant,
  /** When they boarded that run or left on foot; null if they did neither. */
  setOutAt: Instant.nullable(),
  /** Since their event on this run, they have boarded another or left on foot. */
  overtakes: z.boolean(),
  /** They boarded a run whose crew took them along in place of this one. */
  carried: z.boolean(),
});
export type Elsewhere = z.infer<typeof Elsewhere>;

/** A child as one run sees them. `rides` holds that route's alone. */
export const Rider = Student.extend({
  attendance: Attendance,
  expectedToday: z.boolean(),
  /** Somebody has said that they ride on this day. Otherwise it is only the default. */
  stated: z.boolean(),
  direction: Direction.nullable(),
  visitId: Id.nullable(),
  stopName: z.string(),
  plannedTime: TimeOfDay.nullable(),
  exceptions: z.array(DayException),
  status: z.enum(STATUSES),
  /** The event behind the status: the one that a correction withdraws. */
  statusEvent: z
    .object({
      id: Id,
      type: z.enum(EVENT_TYPES),
      occurredAt: Instant,
      place: Place.nullable(),
      /** For a child who is off the van: when they had got on. */
      boardedAt: Instant.optional(),
    })
    .nullable(),
  /** Has ridden this run's trip, which is still running. */
  onActiveTrip: z.boolean(),
  aboardElsewhere: z.boolean(),
  elsewhere: Elsewhere.nullable(),
  /** When they last got on, got off or left, on any run. */
  lastEventAt: Instant.nullable(),
  /** When one of their events on this run was last withdrawn. */
  correctedAt: Instant.nullable(),
});
export type Rider = z.infer<typeof Rider>;

/** The vehicle that makes a run, whatever other routes it is driving. */
export const VanState = z.object({
  headCount: z.int(),
  /** The part of the head count that is not on this board. */
  aboardOtherRuns: z.int(),
  activeTrips: z.array(Trip),
  /** The trip whose empty-van check is owed now. */
  uncheckedTrip: Trip.nullable(),
});
export type VanState = z.infer<typeof VanState>;

export const Board = RunPlan.extend({
  /** The active trip, or else the last one that made this run. */
  trip: Trip.nullable(),
  /** Only if the run has had others, as before a change of van. The oldest comes first. */
  earlierTrips: z.array(Trip).optional(),
  van: VanState,
  students: z.array(Rider),
});
export type Board = z.infer<typeof Board>;

/** A driver only reads. */
export const Duty = z.enum(['chaperone', 'driver']);
export type Duty = z.infer<typeof Duty>;

export const CrewBoard = Board.extend({ duty: Duty });
export type CrewBoard = z.infer<typeof CrewBoard>;

export const Run = z.object({
  route: Route,
  duty: Duty,
  vehicleId: Id.nullable(),
  departureTime: TimeOfDay.nullable(),
  trip: Trip.nullable(),
  van: VanState,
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
  summary: 'Today’s run of a route, with its trip, its van and its riders as they stand now',
  params: ById,
  response: CrewBoard,
});

export const DayBoards = z.object({ day: Day, closed: z.boolean(), boards: z.array(CrewBoard) });
export type DayBoards = z.infer<typeof DayBoards>;

export const getBoardsAhead = endpoint({
  method: 'GET',
  path: '/boards',
  access: 'staff',
  summary: 'Today’s and tomorrow’s runs on which the caller is crew, for a phone to keep',
  response: z.object({ today: DayBoards, tomorrow: DayBoards }),
});

export const listRouteStudents = endpoint({
  method: 'GET',
  path: '/routes/:id/students',
  access: 'staff',
  summary: 'The route’s students, and anyone aboard it',
  params: ById,
  response: z.array(Rider),
});

export const Carrying = z.object({
  /** The child's whole name. */
  name: Name,
  /** Which of the `namesakes` is meant. */
  studentId: Id.optional(),
  /** By default the route's. */
  direction: Direction.optional(),
  /** By default the child's own stop. */
  visitId: Id.optional(),
});
export type Carrying = z.infer<typeof Carrying>;

export const Namesake = z.object({ id: Id, grade: z.string(), phoneEnd: z.string() });
export type Namesake = z.infer<typeof Namesake>;

export const carryChild = endpoint({
  method: 'POST',
  path: '/routes/:id/carried-children',
  access: 'staff',
  summary: 'Put any enrolled child on today’s run, by their whole name. The director is shown it',
  params: ById,
  body: Carrying,
  response: z.object({
    /** null while several children have the name: choose one, and ask again. */
    studentId: Id.nullable(),
    namesakes: z.array(Namesake),
  }),
});
