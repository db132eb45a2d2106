import * as z from '../shaken/zod.ts';
import { AlertKind } from './alert-kind.ts';
import { Duty } from './board.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, Instant, TimeOfDay } from './fields.ts';
import { IncidentState } from './incidents.ts';
import { Send } from './sends.ts';
import { Version } from './version.ts';

export { AlertKind };

const Children = z.array(z.object({ id: Id, name: z.string() }));

export const Alert = z.object({
  id: Id,
  kind: AlertKind,
  /** null for a run that has not started. */
  tripId: Id.nullable(),
  /** Its vehicle, or the route if that has none. */
  vanId: Id,
  routeId: Id,
  routeName: z.string(),
  /** The children it concerns now; none for a missing empty-van check. */
  students: Children,
  /** Empty for a run that has not started and has no chaperone. */
  chaperoneName: z.string(),
  /** null once that person has left the academy. */
  chaperonePhone: z.string().nullable(),
  /** When its cause began. */
  since: Instant,
  raisedAt: Instant,
  /** When the administrators were messaged. */
  escalatedAt: Instant.nullable(),
  /** The caller's. A driver may acknowledge it, but not account for a child. */
  duty: Duty,
  /** null only until the first sweep after an upgrade. */
  incident: IncidentState.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  access: 'staff',
  summary: 'The open alerts on the caller’s routes, the gravest first',
  response: z.array(Alert),
});

export const Sighting = Send.pick({ localId: true, ageMs: true }).extend({
  studentIds: Send.shape.studentIds.optional().describe('Leave it out for everyone aboard'),
});
export type Sighting = z.infer<typeof Sighting>;

export const createSighting = endpoint({
  method: 'POST',
  path: '/trips/:id/sightings',
  access: 'staff',
  summary: 'Record “I can see them aboard”: their alerts end, and count afresh from the press',
  params: ById,
  body: Sighting,
});

/** Children whose alerts have been answered again and again, while they stayed aboard. */
export const RepeatedSighting = z.object({
  tripId: Id,
  routeId: Id,
  routeName: z.string(),
  students: Children,
  count: z.int(),
  lastSeenAt: Instant,
  lastSeenByName: z.string(),
});
export type RepeatedSighting = z.infer<typeof RepeatedSighting>;

export const listRepeatedSightings = endpoint({
  method: 'GET',
  path: '/sightings/repeated',
  access: 'admin',
  summary: 'The trips, open or of today, on which a child was sighted three times in a row',
  response: z.array(RepeatedSighting),
});

export const getWatchdogState = endpoint({
  method: 'GET',
  path: '/alerts/watchdog',
  access: 'admin',
  unhurried: true,
  summary: 'Whether alerts are late, and the milliseconds since every van was last looked over',
  response: z.object({ behind: z.boolean(), lagMs: z.number() }),
});

export const MAX_ALERT_MINUTES = 60;
export const MAX_RIDE_MINUTES = 120;
const Minutes = z.int().min(1).max(MAX_ALERT_MINUTES);

/** Within how many minutes the watchdog raises each alert. */
export const AlertTimes = z.object({
  leftAtAcademy: Minutes,
  passedStop: Minutes,
  /** From when a child was due off the van. */
  overdue: Minutes,
  standingStill: Minutes,
  noTap: Minutes,
  /** The longest ride, whatever is planned. */
  aboardTooLong: z.int().min(1).max(MAX_RIDE_MINUTES),
  notCollected: Minutes,
  runNotStarted: Minutes,
  emptyCheckMissing: Minutes,
  /** From telling the chaperone to telling the administrators. */
  escalation: Minutes,
});
export type AlertTimes = z.infer<typeof AlertTimes>;

export const DEFAULT_ALERT_TIMES: AlertTimes = {
  leftAtAcademy: 1,
  passedStop: 2,
  overdue: 5,
  standingStill: 10,
  noTap: 20,
  aboardTooLong: 70,
  notCollected: 2,
  runNotStarted: 10,
  emptyCheckMissing: 5,
  escalation: 3,
};

const VersionedAlertTimes = AlertTimes.extend({ version: Version });

export const getAlertTimes = endpoint({
  method: 'GET',
  path: '/academy/alert-times',
  access: 'admin',
  summary: 'How long the watchdog waits before each alert',
  response: VersionedAlertTimes,
});

export const setAlertTimes = endpoint({
  method: 'PUT',
  path: '/academy/alert-times',
  access: 'admin',
  summary: 'Change how long the watchdog waits; a time that is left out stays as it is',
  body: VersionedAlertTimes.partial({
    passedStop: true,
    overdue: true,
    aboardTooLong: true,
    notCollected: true,
    runNotStarted: true,
    version: true,
  }),
  response: VersionedAlertTimes,
});

/** What the watchdog knows of a run beyond its board, so that a phone can set its own alarm. */
export const RunWatch = z.object({
  times: AlertTimes,
  /** When the class that it brings begins. */
  classStart: TimeOfDay.nullable(),
  /** For each recent trip, each visit's first and last tap, in milliseconds from its start. */
  pastTaps: z.array(z.record(z.string(), z.object({ first: z.number(), last: z.number() }))),
});
export type RunWatch = z.infer<typeof RunWatch>;

export const getRunWatch = endpoint({
  method: 'GET',
  path: '/routes/:id/watch',
  access: 'staff',
  summary: 'The alert times and usual pace by which a route’s children are due off the van',
  params: ById,
  response: RunWatch,
});
