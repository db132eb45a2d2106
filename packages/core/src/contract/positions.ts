import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { ById, Id, idList } from './fields.ts';
import { Point, Reporting } from './trips.ts';

export const reportPosition = endpoint({
  method: 'PUT',
  path: '/trips/:id/position',
  access: 'staff',
  summary: 'Say where the van of a trip that the caller started is now. It is not stored',
  frequent: true,
  params: ById,
  body: Point.omit({ recordedAt: true }).extend({
    ageMs: z.number().min(0).default(0).describe('Milliseconds since the fix was taken'),
  }),
  response: Reporting,
});

export const AgedPoint = Point.extend({
  /** By the server's clock, since a PC's may be wrong. */
  ageMs: z.number(),
});
export type AgedPoint = z.infer<typeof AgedPoint>;

/** The data of one event of `streamVans`. */
export const VanMove = z.object({ tripId: Id, position: AgedPoint });
export type VanMove = z.infer<typeof VanMove>;

export const MAX_PICKED_TRIPS = 10;

export const streamVans = endpoint({
  method: 'GET',
  path: '/today/positions',
  access: 'admin',
  summary: 'Server-sent events, each a new position of one of the academy’s vans',
  query: z.object({
    picked: idList(MAX_PICKED_TRIPS)
      .optional()
      .describe('Trips to follow every second: their ids, with commas between'),
  }),
  produces: 'text/event-stream',
});
