import { DEFAULT_ALERT_TIMES, type RunWatch } from '../contract/alerts.ts';
import type { Board } from '../contract/board.ts';
import type { Fix } from '../geo.ts';
import { isAboard } from '../runs/standing.ts';
import { isActive } from '../runs/trip-rules.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { firstCauseIn } from './child-aboard.ts';
import { headStartOf } from './deadline.ts';
import { hasPickUp, visitsToMake } from './foresight.ts';
import { paceOf } from './legs.ts';
import { situationOf, type Situation } from './situation.ts';
import { watchedVisits } from './visits.ts';
import { LONGEST_WAIT, type Wait } from './waiting.ts';
import type { WatchedTap, WatchedTrip } from './watched-trip.ts';

/** So many of its own latest points tell a phone whether its van is driving. */
export const OWN_FIXES = 12;

/** What a phone knows beyond the board: the answer of `getRunWatch`, if it has had one. */
export interface OwnKnowledge extends Partial<RunWatch> {
  /** When the crew last said that it is with the children. */
  seenAt?: Moment | null;
  path?: readonly Fix[];
}

function tripOf(board: Board, known: OwnKnowledge): WatchedTrip {
  const { times = DEFAULT_ALERT_TIMES, pastTaps = [], classStart = null, seenAt = null } = known;
  const taps = board.students
    .flatMap(({ id, statusEvent }): WatchedTap | [] => {
      if (!statusEvent) return [];
      const { type, place, occurredAt } = statusEvent;
      return { studentId: id, type, place, at: millisOf(occurredAt) };
    })
    .sort((a, b) => a.at - b.at);
  const trip = board.trip && isActive(board.trip) ? board.trip : null;
  return {
    times,
    departureTime: board.departureTime,
    startedAt: trip?.startedAt ?? taps[0]?.at ?? 0,
    departedAt: trip?.departedAt ?? null,
    endedAt: null,
    lastTapAt: taps.at(-1)?.at ?? 0,
    taps,
    aboard: board.students.filter(isAboard).map(({ id, statusEvent }) => ({
      id,
      boardedAt: statusEvent?.occurredAt ?? 0,
      seenAt,
      boardedElsewhereAt: null,
    })),
    visits: watchedVisits(board, classStart),
    pace: paceOf(pastTaps),
    landmarks: new Map(),
    path: [],
    awaitsEmptyCheck: false,
    openAlerts: [],
  };
}

/** An alarm that is set beforehand cannot see the van waiting, so it allows for a wait. */
function possibleWait({ trip, progress, quietSince, nextTapDue }: Situation): Wait | null {
  const visit = visitsToMake(trip, progress).find(
    (it) => it.place === 'stop' && hasPickUp(trip, it),
  );
  const until = (nextTapDue ?? quietSince) + LONGEST_WAIT;
  return visit ? { visit, until, isAtStop: true } : null;
}

/** Its own fixes count only for whether the van is driving. */
function ownSituation(trip: WatchedTrip, path: readonly Fix[]): Situation {
  const situation = situationOf({ ...trip, path });
  return { ...situation, trip, standstill: null, wait: possibleWait(situation) };
}

/**
 * When the crew's phone should ring by itself, by the server's rules as far as they need no
 * stop's place; null while nobody is aboard. Give it the board with the unsent taps applied.
 */
export function ownAlarmAt(board: Board, known: OwnKnowledge = {}): number | null {
  const trip = tripOf(board, known);
  if (trip.aboard.length === 0) return null;
  const situation = ownSituation(trip, known.path ?? []);
  const causes = trip.aboard.map(firstCauseIn(situation));
  // It waits for no sweep, so it leaves the crew the whole of each time.
  return Math.min(...causes.map(({ kind, dueAt }) => dueAt + headStartOf(kind)));
}
