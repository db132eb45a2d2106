import type { Services } from '../services.ts';
import type { Api } from './api.ts';

/** Serves the endpoints of one subject. */
export type Feature = (api: Api, services: Services) => void;
