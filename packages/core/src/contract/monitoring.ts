import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';

export const AppEvent = z.enum(['trip_started', 'trip_ended', 'notice_cancelled', 'send_failed']);
export type AppEvent = z.infer<typeof AppEvent>;

export const countAppEvent = endpoint({
  method: 'POST',
  path: '/monitoring',
  access: 'staff',
  summary: 'Count an event in this server’s metrics. Nothing but its name is kept',
  body: z.object({ name: AppEvent }),
});
