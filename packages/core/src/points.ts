import type { Point } from './contract/trips.ts';
import { HOUR, millisOf, SECOND, type Moment } from './seoul-time.ts';

export const POINT_INTERVAL = 30 * SECOND;
/** So that a forgotten trip does not follow a chaperone home all night. */
export const MAX_RECORDING = 4 * HOUR;
/** A difference between two clocks this small may be only the request's time on the way. */
const CLOCK_TOLERANCE = 15 * SECOND;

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
    // Receivers report (0, 0) when they have no fix.
    if (!point || (point.lat === 0 && point.lng === 0)) return [];
    const phoneTime = millisOf(point.recordedAt);
    const time = phoneTime + skew;
    return time < 0 || time > millisOf(now) + CLOCK_TOLERANCE ? [] : { ...point, time, phoneTime };
  });
}
