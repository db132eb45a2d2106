import * as z from '../shaken/zod.ts';
import { ArrivalEstimate } from './arrival-estimate.ts';
import { Standing, VanState } from './board.ts';
import { endpoint } from './endpoint.ts';
import { ById, Day, Id, idList, Instant, TimeOfDay } from './fields.ts';
import { Notice } from './notice.ts';
import { AgedPoint } from './positions.ts';
import { DayException, Direction, Guardian, Route } from './roster-entities.ts';
import { Place, Trip, TripEvent } from './trips.ts';

/** How a child stands on one of today's runs. */
export const TodayRider = z.object({
  studentId: Id,
  direction: Direction.nullable(),
  stopName: z.string(),
  plannedTime: TimeOfDay.nullable(),
  standing: Standing,
  /** Somebody has said that they ride on this day. Otherwise it is only the default. */
  stated: z.boolean(),
  /** They have been seen on a later run. */
  seenSince: z.boolean(),
  /** Who took them along, if they are not this run's own. */
  carriedBy: z.string().nullable(),
});
export type TodayRider = z.infer<typeof TodayRider>;

export const NextVisit = z.object({
  place: Place,
  stopName: z.string(),
  plannedTime: TimeOfDay.nullable(),
  /** Nobody has said that the van comes here at this point of the run. */
  guessed: z.boolean(),
});
export type NextVisit = z.infer<typeof NextVisit>;

export const TodayRun = z.object({
  route: Route,
  vehicleId: Id.nullable(),
  departureTime: TimeOfDay.nullable(),
  /** The active trip, or else the last one that made this run. */
  trip: Trip.nullable(),
  van: VanState,
  /** Where the van goes next, while the run is on the road. */
  next: NextVisit.nullable(),
  /** null unless it is known to be late. */
  minutesLate: z.int().nullable(),
  /** Those who ride today, or would have, in the order of their visits. */
  seats: z.array(TodayRider),
});
export type TodayRun = z.infer<typeof TodayRun>;

export const Today = z.object({
  day: Day,
  /** By the server's clock, since a PC's may be wrong. */
  asOf: Instant,
  closed: z.boolean(),
  /** Those that make today's runs, by name. */
  vehicles: z.array(z.object({ id: Id, name: z.string() })),
  runs: z.array(TodayRun),
  /** Every student, riding today or not. */
  students: z.array(z.object({ id: Id, name: z.string(), grade: z.string() })),
});
export type Today = z.infer<typeof Today>;

export const getToday = endpoint({
  method: 'GET',
  path: '/today',
  access: 'admin',
  summary: 'Every run of the day, with who is aboard and who is still expected',
  response: Today,
});

export const Van = z.object({
  routeId: Id,
  routeName: z.string(),
  tripId: Id,
  /** The latest fix that is not a stray. */
  position: AgedPoint.nullable(),
  estimates: z.array(z.object({ studentId: Id, estimate: ArrivalEstimate })),
});
export type Van = z.infer<typeof Van>;

export const listVans = endpoint({
  method: 'GET',
  path: '/today/vans',
  access: 'admin',
  summary: 'Where each van on a trip is, and when it should reach each child’s stop',
  response: z.array(Van),
});

const MAX_RUNS_ASKED = 100;

export const TodayRuns = Today.pick({ day: true, asOf: true, runs: true }).extend({
  /** Those that are making these runs. */
  vans: z.array(Van),
});
export type TodayRuns = z.infer<typeof TodayRuns>;

export const getTodayRuns = endpoint({
  method: 'GET',
  path: '/today/runs',
  access: 'admin',
  unhurried: true,
  summary: 'Some of the day’s runs, and where their vans are',
  query: z.object({
    routeIds: idList(MAX_RUNS_ASKED).describe('Their routes’ ids, with commas between'),
  }),
  response: TodayRuns,
});

export const StudentDay = z.object({
  guardians: z.array(Guardian.pick({ name: true, phone: true })),
  events: z.array(TripEvent),
  notices: z.array(Notice),
  exceptions: z.array(DayException),
});
export type StudentDay = z.infer<typeof StudentDay>;

export const getStudentDay = endpoint({
  method: 'GET',
  path: '/today/students/:id',
  access: 'admin',
  summary: 'What has happened to a child today, and what their guardians were told',
  params: ById,
  response: StudentDay,
});
