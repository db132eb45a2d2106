import type { Feature } from '../../http/feature.ts';
import { serveHealth } from './health.ts';

export const operations: Feature = ({ app }, services) => {
  serveHealth(app, services);
};
