import { DEPARTURE } from '../runs/route-line.ts';
import { getsOff } from '../runs/taps.ts';
import { millisOf, MINUTE } from '../seoul-time.ts';
import { lastDrivingAt } from './driving.ts';
import {
  earliestDeparture,
  foresee,
  progressOf,
  visitsToMake,
  type Presence,
} from './foresight.ts';
import { lastStandstill, type Span } from './standstill.ts';
import { waitAtPickUp, type Wait } from './waiting.ts';
import type { WatchedTrip } from './watched-trip.ts';

/** What holds for the whole van, worked out once for all of its children. */
export interface Situation {
  trip: WatchedTrip;
  progress: Presence[];
  quietSince: number;
  /** When the van is due at its next visit, if that is known. */
  nextTapDue: number | null;
  standstill: Span | null;
  wait: Wait | null;
  /** When it was last seen driving; null if the run may be over, and the phone going home by car. */
  drivingAt: number | null;
}

export function situationOf(trip: WatchedTrip): Situation {
  const { path, times } = trip;
  const progress = progressOf(trip);
  const hasLeft = trip.taps.some(({ type }) => getsOff(type));
  const quietSince = Math.max(millisOf(trip.lastTapAt), hasLeft ? 0 : earliestDeparture(trip));
  const ahead = visitsToMake(trip, progress).filter(
    ({ key }) => key !== progress.at(-1)?.visit.key,
  );
  // No van turns back for a child who never boarded at the academy.
  const isLastLeg = ahead.filter(({ key }) => key !== DEPARTURE).length <= 1;
  const holdsLastChild = ahead.some(
    ({ place, gettingOff }) =>
      place === 'stop' && trip.aboard.every(({ id }) => gettingOff.includes(id)),
  );
  const mayBeOver = isLastLeg || holdsLastChild;
  const dueTimes = ahead.flatMap((visit) => foresee(trip, progress, visit) ?? []);
  // Most vans tap again long before their path could matter, and measuring it is the dearest part.
  const quietMinutes = (millisOf(path.at(-1)?.recordedAt ?? 0) - quietSince) / MINUTE;
  const mayStand = quietMinutes > times.standingStill - 1;
  return {
    trip,
    progress,
    quietSince,
    nextTapDue: dueTimes.length > 0 ? Math.min(...dueTimes) : null,
    standstill: mayStand ? lastStandstill(path, times.standingStill * MINUTE) : null,
    wait: quietMinutes > 1 ? waitAtPickUp(trip, progress) : null,
    drivingAt: !mayBeOver && quietMinutes > times.noTap / 2 ? lastDrivingAt(path) : null,
  };
}
