import type { AgedPoint } from './contract/positions.ts';
import type { Point } from './contract/trips.ts';
import type { Fix, Position } from './geo.ts';
import { HOUR, millisOf, SECOND, type Moment } from './seoul-time.ts';

export const POINT_INTERVAL = 30 * SECOND;
/** Milliseconds between a phone's positions, by who is looking at its van. */
export const PACES = { watched: SECOND, onMap: 5 * SECOND, unseen: POINT_INTERVAL };
/** So that a forgotten trip does not follow a chaperone home all night. */
export const MAX_RECORDING = 4 * HOUR;
/** A difference between two clocks this small may be only the request's time on the way. */
export const CLOCK_TOLERANCE = 15 * SECOND;

/** Receivers report (0, 0) when they have no fix. */
export const hasFix = ({ lat, lng }: Position): boolean => lat !== 0 || lng !== 0;

export function isWithinRecording(tripStartedAt: Moment, moment: Moment): boolean {
  const elapsed = millisOf(moment) - millisOf(tripStartedAt);
  return elapsed >= -CLOCK_TOLERANCE && elapsed <= MAX_RECORDING;
}

export const agedPoint = ({ lat, lng, accuracy, recordedAt }: Fix, now: Moment): AgedPoint => ({
  lat,
  lng,
  accuracy: accuracy ?? null,
  recordedAt: new Date(recordedAt).toISOString(),
  ageMs: millisOf(now) - millisOf(recordedAt),
});

export interface Upload {
  sentAt: Moment;
  /** null stands for a point that could not be read. */
  points: readonly (Point | null)[];
}

export interface TimedPoint extends Point {
  /** When it was recorded, by the server's clock. */
  time: number;
  /** The same by the phone's clock, which tells a repeated point from a new one. */
  phoneTime: number;
}

/** The points of an upload that could be real. Each is judged alone, so none blocks a queue. */
export function plausiblePoints({ sentAt, points }: Upload, now: Moment): TimedPoint[] {
  const difference = millisOf(now) - millisOf(sentAt);
  const skew = Math.abs(difference) > CLOCK_TOLERANCE ? difference : 0;
  return points.flatMap((point) => {
    if (!point || !hasFix(point)) return [];
    const phoneTime = millisOf(point.recordedAt);
    const time = phoneTime + skew;
    return time < 0 || time > millisOf(now) + CLOCK_TOLERANCE ? [] : { ...point, time, phoneTime };
  });
}
