import type { Feature } from '../../http/feature.ts';
import { appEvents } from './app-events.ts';
import { serveHealth } from './health.ts';
import { serveMetrics } from './metrics.ts';
import { site } from './site.ts';

export { deliveryLag, MAX_DELIVERY_LAG } from './delivery-lag.ts';
export { startHeartbeat } from './heartbeat.ts';
export { proveStorage } from './prove-storage.ts';
export { waitingMessages } from './waiting-messages.ts';

export const operations: Feature = (api, services) => {
  site(api, services);
  appEvents(api, services);
  serveHealth(api.app, services);
  serveMetrics(api.app, services);
};
