import type { Feature } from '../../http/feature.ts';
import { serveHealth } from './health.ts';
import { serveMetrics } from './metrics.ts';

export { waitingMessages } from './waiting-messages.ts';

export const operations: Feature = ({ app }, services) => {
  serveHealth(app, services);
  serveMetrics(app, services);
};
