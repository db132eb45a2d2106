import type { Point } from './contract/trips.ts';
import { millisOf, SECOND, type Moment } from './seoul-time.ts';

export const POINT_INTERVAL = 30 * SECOND;
/** A difference between two clocks this small may be only the request's time on the way. */
export const CLOCK_TOLERANCE = 15 * SECOND;

export interface Upload {
  sentAt: Moment;
  /** null stands for a point that could not be read. */
  points: readonly (Point | null)[];
}

export interface AcceptedPoint extends Point {
  /** `recordedAt` as the phone's own clock had it. */
  phoneTime: string;
}

/**
 * The points of an upload that belong to a trip, on the server's clock. Each is judged alone, and
 * by when it was recorded, so that an offline backlog still counts after the trip has ended.
 */
export function acceptPoints(
  { sentAt, points }: Upload,
  trip: { startedAt: Moment; endedAt: Moment | null },
  now: Moment,
): AcceptedPoint[] {
  const difference = millisOf(now) - millisOf(sentAt);
  const skew = Math.abs(difference) > CLOCK_TOLERANCE ? difference : 0;
  const from = millisOf(trip.startedAt) - CLOCK_TOLERANCE;
  const until = trip.endedAt === null ? millisOf(now) + CLOCK_TOLERANCE : millisOf(trip.endedAt);

  return points.flatMap((point) => {
    // Receivers report (0, 0) when they have no fix.
    if (!point || (point.lat === 0 && point.lng === 0)) return [];
    const phoneTime = millisOf(point.recordedAt);
    const recordedAt = phoneTime + skew;
    if (phoneTime < 0 || recordedAt < from || recordedAt > until) return [];
    return {
      ...point,
      recordedAt: new Date(recordedAt).toISOString(),
      phoneTime: new Date(phoneTime).toISOString(),
    };
  });
}
