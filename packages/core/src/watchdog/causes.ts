import { millisOf } from '../seoul-time.ts';
import { firstCauseIn, unansweredCauseFor } from './child-aboard.ts';
import { within, type Cause } from './deadline.ts';
import { situationOf } from './situation.ts';
import type { WatchedTrip } from './watched-trip.ts';

function aboardTwoVans({ aboard }: WatchedTrip, now: number): Cause[] {
  return aboard.flatMap(({ id, boardedAt, boardedElsewhereAt }): Cause | [] => {
    if (boardedElsewhereAt === null) return [];
    const since = Math.max(millisOf(boardedAt), millisOf(boardedElsewhereAt));
    return { kind: 'two_vans', since, dueAt: now, studentIds: [id] };
  });
}

function emptyCheckOwed({ endedAt, awaitsEmptyCheck, times }: WatchedTrip): Cause[] {
  if (endedAt === null || !awaitsEmptyCheck) return [];
  const since = millisOf(endedAt);
  const dueAt = within(times.emptyCheckMissing, since);
  return [{ kind: 'empty_check_missing', since, dueAt, studentIds: [] }];
}

/** A trip's causes for alarm, due or not. Each child has one for being left aboard, and no more. */
export function causesOfTrip(trip: WatchedTrip, now: number): Cause[] {
  const firstCauseFor = firstCauseIn(situationOf(trip));
  const leftAboard = trip.aboard.map(
    (child) => unansweredCauseFor(trip, child, now) ?? firstCauseFor(child),
  );
  return [...leftAboard, ...aboardTwoVans(trip, now), ...emptyCheckOwed(trip)];
}
