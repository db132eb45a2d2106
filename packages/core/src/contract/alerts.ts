import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { Id, Instant } from './fields.ts';

/** The gravest first. */
export const AlertKind = z.enum([
  'left_at_academy',
  'standing_still',
  'no_tap',
  'two_vans',
  'empty_check_missing',
]);
export type AlertKind = z.infer<typeof AlertKind>;

export const Alert = z.object({
  id: Id,
  kind: AlertKind,
  tripId: Id,
  routeId: Id,
  routeName: z.string(),
  /** The children it concerns now; none for a missing empty-van check. */
  students: z.array(z.object({ id: Id, name: z.string() })),
  chaperoneName: z.string(),
  /** null once that person has left the academy. */
  chaperonePhone: z.string().nullable(),
  /** When its cause began. */
  since: Instant,
  raisedAt: Instant,
  /** When the administrators were messaged. */
  escalatedAt: Instant.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  access: 'staff',
  summary: 'The open alerts on the caller’s routes, the gravest first',
  response: z.array(Alert),
});

export const MAX_ALERT_MINUTES = 60;
const Minutes = z.int().min(1).max(MAX_ALERT_MINUTES);

/** How many minutes the watchdog waits. */
export const AlertTimes = z.object({
  leftAtAcademy: Minutes,
  standingStill: Minutes,
  noTap: Minutes,
  emptyCheckMissing: Minutes,
  /** From telling the chaperone to telling the administrators. */
  escalation: Minutes,
});
export type AlertTimes = z.infer<typeof AlertTimes>;

export const DEFAULT_ALERT_TIMES: AlertTimes = {
  leftAtAcademy: 3,
  standingStill: 10,
  noTap: 20,
  emptyCheckMissing: 5,
  escalation: 3,
};

export const getAlertTimes = endpoint({
  method: 'GET',
  path: '/academy/alert-times',
  access: 'admin',
  summary: 'How long the watchdog waits before each alert',
  response: AlertTimes,
});

export const setAlertTimes = endpoint({
  method: 'PUT',
  path: '/academy/alert-times',
  access: 'admin',
  summary: 'Change how long the watchdog waits',
  body: AlertTimes,
  response: AlertTimes,
});
