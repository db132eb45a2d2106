import * as z from 'zod';
import { MINUTE, SECOND } from '../seoul-time.ts';
import { endpoint } from './endpoint.ts';
import { Id, Instant } from './fields.ts';

export const PathGrowth = z.object({ tripId: Id, pointCount: z.int(), lastPointAt: Instant });
export type PathGrowth = z.infer<typeof PathGrowth>;

/** The data of one server-sent event. It says what has changed, and names no person or place. */
export const RouteChange = z.object({
  routeId: Id,
  /** Only the van moved; something on this route changed; or anything in the academy may have. */
  scope: z.enum(['position', 'route', 'academy']),
  /** The batch of a phone's log that made the change. */
  batchId: Id.optional(),
  /** With `position`: all that a new point changes on a board. */
  path: PathGrowth.optional(),
});
export type RouteChange = z.infer<typeof RouteChange>;

/** A comment line comes this often, so that either end can tell a dead stream from a quiet one. */
export const HEARTBEAT_INTERVAL = 15 * SECOND;
/** A server killed just after a commit announces nothing, so even a sound stream is checked. */
export const RECHECK_INTERVAL = MINUTE;

/** The name of the event which says that a recording phone should ask for its pace. */
export const WATCHED_EVENT = 'watched';

export const streamChanges = endpoint({
  method: 'GET',
  path: '/live',
  access: 'staff',
  summary: 'Server-sent events, each naming a route of the caller’s that changed',
  query: z.object({
    watched: z
      .literal('true')
      .optional()
      .describe('Also send an event named `watched` when somebody begins to watch a van'),
  }),
  produces: 'text/event-stream',
});
