import { SECOND } from '@pickup/core/seoul-time';
import type { SolapiSettings } from './settings.ts';

// Evenly spaced, the requests of a rush fit the account's rate, and none waits for its turn.

/** To open it, to fill it and to send it. */
const REQUESTS_PER_GROUP = 3;
const SHARE_FOR_LOOKUPS = 1 / 6;

export const groupInterval = ({ GATEWAY_RATE }: SolapiSettings): number =>
  (REQUESTS_PER_GROUP * SECOND) / (GATEWAY_RATE * (1 - SHARE_FOR_LOOKUPS));

/** The look-ups of this long share a request. */
export const lookUpInterval = ({ GATEWAY_RATE }: SolapiSettings): number =>
  SECOND / (GATEWAY_RATE * SHARE_FOR_LOOKUPS);
