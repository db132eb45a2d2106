import type { AlertTimes } from '../contract/alerts.ts';
import type { Board } from '../contract/board.ts';
import { nextTapOf } from '../runs/lateness.ts';
import { GIVEN_UP_AFTER, hasGoneOn, standingOf } from '../runs/standing.ts';
import { MAX_TAP_AGE } from '../runs/taps.ts';
import { millisOf, seoulDay } from '../seoul-time.ts';
import { within, type Cause } from './deadline.ts';

/** Those who stand so, of the children who are known to ride today and have not been seen since. */
const thoseWho = (standing: 'waiting' | 'missed', run: Board, now: number): string[] =>
  run.students
    .filter((rider) => rider.stated && !hasGoneOn(rider, run))
    .filter((rider) => standingOf(rider, run, now) === standing)
    .map(({ id }) => id);

function notStarted(run: Board, times: AlertTimes, now: number): Cause[] {
  const next = nextTapOf(run, now);
  if (!next || now - next.dueAt > GIVEN_UP_AFTER) return [];
  const since = next.dueAt;
  const dueAt = within(Math.max(times.runNotStarted, next.leewayMinutes), since);
  return [{ kind: 'run_not_started', since, dueAt, studentIds: thoseWho('waiting', run, now) }];
}

function notCollected(run: Board, endedAt: number, times: AlertTimes, now: number): Cause[] {
  const studentIds = thoseWho('missed', run, now);
  // Yesterday's run is on no board, so nobody could explain its children any more.
  const isPast = run.day < seoulDay(now) && now - endedAt > MAX_TAP_AGE;
  if (studentIds.length === 0 || isPast) return [];
  const dueAt = within(times.notCollected, endedAt);
  return [{ kind: 'not_collected', since: endedAt, dueAt, studentIds }];
}

/** A run's causes for alarm, due or not, about the children who have yet to board it. */
export function causesOfRun(run: Board, times: AlertTimes, now: number): Cause[] {
  if (!run.trip) return notStarted(run, times, now);
  return run.trip.endedAt ? notCollected(run, millisOf(run.trip.endedAt), times, now) : [];
}
