import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { Id, Instant } from './fields.ts';
import { NoticeStatus } from './notice.ts';

export const PathGrowth = z.object({ tripId: Id, pointCount: z.int(), lastPointAt: Instant });
export type PathGrowth = z.infer<typeof PathGrowth>;

export const Delivered = z.object({
  id: Id,
  status: NoticeStatus.extract(['sent_kakao', 'sent_sms']),
});
export type Delivered = z.infer<typeof Delivered>;

/** The data of one server-sent event. It says what has changed, and names no person or place. */
export const RouteChange = z.object({
  routeId: Id,
  /** Only the van moved; something on this route changed; or anything in the academy may have. */
  scope: z.enum(['position', 'route', 'academy']),
  /** With `route`: its children or its van changed, or a notice arrived. If absent, anything on it may have. */
  kind: z.enum(['run', 'delivery']).optional(),
  /** With `run`: it was done on another route, which shares this one's van or one of its children. */
  indirect: z.literal(true).optional(),
  /** With `delivery`: the notice. */
  delivered: Delivered.optional(),
  /** The batch of a phone's log that made the change. */
  batchId: Id.optional(),
  /** With `position`: all that a new point changes on a board. */
  path: PathGrowth.optional(),
});
export type RouteChange = z.infer<typeof RouteChange>;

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
