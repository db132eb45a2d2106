import type { AlertKind } from '../contract/alerts.ts';
import { MINUTE, SECOND } from '../seoul-time.ts';

export const SWEEP_INTERVAL = 10 * SECOND;

/** An alert's time is a promise, so it falls due one sweep, and that sweep's own work, sooner. */
const HEAD_START = SWEEP_INTERVAL + 2 * SECOND;

/** A crew needs the whole of its minute to tap a class off, so that alert comes between two sweeps. */
export const headStartOf = (kind: AlertKind): number =>
  kind === 'left_at_academy' ? SECOND : HEAD_START;

/** When to raise an alert that must come within `minutes` of `since`. */
export const within = (minutes: number, since: number, headStart = HEAD_START): number =>
  since + minutes * MINUTE - headStart;

/** A reason for an alert, which holds from `dueAt` unless something happens first. */
export interface Cause {
  kind: AlertKind;
  since: number;
  dueAt: number;
  /** When it would be due, if a tap or a fix took its excuse away. */
  unexcusedAt?: number;
  studentIds: string[];
}

/** The soonest that one of these causes could fall due. */
export const nextLookAt = (causes: readonly Cause[], now: number): number =>
  Math.min(
    ...causes.map(({ dueAt, unexcusedAt = 0 }) => (unexcusedAt > now ? unexcusedAt : dueAt)),
  );
