import type { AlertKind } from '../contract/alerts.ts';
import { MINUTE, SECOND } from '../seoul-time.ts';

export const SWEEP_INTERVAL = 10 * SECOND;

/** An alert's time is a promise, so it falls due one sweep, and that sweep's own work, sooner. */
export const HEAD_START = SWEEP_INTERVAL + 2 * SECOND;

/** When to raise an alert that must come within `minutes` of `since`. */
export const within = (minutes: number, since: number): number =>
  since + minutes * MINUTE - HEAD_START;

/** A reason for an alert, which holds from `dueAt` unless something happens first. */
export interface Cause {
  kind: AlertKind;
  since: number;
  dueAt: number;
  studentIds: string[];
}
