import type { Services } from '../services.ts';
import type { Api } from './api.ts';

/**
 * Serves a feature's endpoints and starts its background work. pg-boss workers stop with the
 * server; anything else stops in a `preClose` or `onClose` hook on `api.app`.
 */
export type Feature = (api: Api, services: Services) => void | Promise<void>;
