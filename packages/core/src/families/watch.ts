import type { Board, Rider } from '../contract/board.ts';
import type { Unseen } from '../contract/link-view.ts';
import { LONGEST_SILENCE } from '../geo.ts';
import { hasWork, routeLine, visitsAhead, type LineVisit } from '../runs/route-line.ts';
import { isAboard, standingOf } from '../runs/standing.ts';
import { millisOf, MINUTE, seoulMoment, type Moment } from '../seoul-time.ts';
import { statedTime } from './ride-days.ts';

/** A forgotten tap must not let a guardian follow the chaperone home. */
export const LONGEST_WATCH = 90 * MINUTE;
const BEFORE_IT_IS_DUE = 10 * MINUTE;

/** Leave to see a trip's latest position, provided that it was recorded at `earliestFix` or later. */
export interface Watch {
  tripId: string;
  earliestFix: number;
}

/** The visits that the van has yet to make, up to and with the child's next; empty if it is past. */
function wayTo(board: Board, rider: Rider): LineVisit[] {
  const ahead = visitsAhead(routeLine(board, board.students));
  const own = ahead.findIndex(({ gettingOff, gettingOn }) =>
    (isAboard(rider) ? gettingOff : gettingOn).some(({ id }) => id === rider.id),
  );
  return ahead.slice(0, own + 1).filter(hasWork);
}

/** When a van that is on its way to collect the child comes into sight. */
function comesInSightAt(board: Board, rider: Rider, setOutAt: Moment): number {
  const due = statedTime(board, rider) ?? board.departureTime;
  const shortlyBefore = due ? millisOf(seoulMoment(board.day, due)) - BEFORE_IT_IS_DUE : 0;
  return Math.max(millisOf(setOutAt), shortlyBefore);
}

/** The one rule for whether a child's guardians may see a run's van now, and if not, why. */
export function watchOf(board: Board, rider: Rider, now: Moment): Watch | Unseen {
  const { trip } = board;
  const standing = standingOf(rider, board, now);
  if (standing !== 'waiting' && standing !== 'aboard') return 'ride_over';
  if (!trip) return 'not_yet';

  const collectedFrom =
    rider.direction === 'to_academy' ? comesInSightAt(board, rider, trip.startedAt) : Infinity;
  const boardedAt = rider.statusEvent ? millisOf(rider.statusEvent.occurredAt) : Infinity;
  if (standing === 'waiting') {
    if (millisOf(now) < collectedFrom) return 'not_yet';
    if (wayTo(board, rider).length === 0) return 'passed';
  }
  const since = standing === 'aboard' ? boardedAt : collectedFrom;
  if (millisOf(now) - since > LONGEST_WATCH) return 'too_long';
  return { tripId: trip.id, earliestFix: Math.min(boardedAt, collectedFrom - LONGEST_SILENCE) };
}

/** 1 when the child's stop is next. null on the way to the academy, or if the order is a guess. */
export function stopsAway(board: Board, rider: Rider): number | null {
  const way = wayTo(board, rider);
  // Nobody has said how the stops of runs that share a trip lie among each other.
  const isShared = (board.trip?.routeIds.length ?? 0) > 1;
  if (isShared || way.at(-1)?.place !== 'stop' || way.some(({ guessed }) => guessed)) return null;
  return way.filter(({ place }) => place === 'stop').length;
}
