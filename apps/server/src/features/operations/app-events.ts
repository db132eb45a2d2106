import { AppEvent, countAppEvent } from '@pickup/core/contract/monitoring';
import { Counter } from 'prom-client';
import type { Feature } from '../../http/feature.ts';

export const appEvents: Feature = (api, { metrics }) => {
  const events = new Counter({
    name: 'pickup_app_events_total',
    help: 'Events that the app reported',
    labelNames: ['name'],
    registers: [metrics],
  });
  // A series that first appears at 1 hides that first event from rate().
  for (const name of AppEvent.options) events.inc({ name }, 0);

  api.serve(countAppEvent, ({ body }) => events.inc(body));
};
