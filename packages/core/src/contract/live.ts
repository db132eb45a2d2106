import * as z from 'zod';
import { SECOND } from '../seoul-time.ts';
import { endpoint } from './endpoint.ts';
import { Id } from './fields.ts';

/** The data of one server-sent event. It says what to fetch again, and carries nothing else. */
export const RouteChange = z.object({
  routeId: Id,
  /** Only the van moved; something on this route changed; or anything in the academy may have. */
  scope: z.enum(['position', 'route', 'academy']),
  /** The batch of a phone's log that made the change. */
  batchId: Id.optional(),
});
export type RouteChange = z.infer<typeof RouteChange>;

/** A comment line comes this often, so that either end can tell a dead stream from a quiet one. */
export const HEARTBEAT_INTERVAL = 15 * SECOND;

export const streamChanges = endpoint({
  method: 'GET',
  path: '/live',
  access: 'staff',
  summary: 'Server-sent events, each naming a route of the caller’s that changed',
  produces: 'text/event-stream',
});
