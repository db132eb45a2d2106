import type { Board, Rider } from '../contract/board.ts';
import type { RunPlan } from '../contract/plan.ts';
import { addDays, millisOf, MINUTE, seoulMoment, type Moment } from '../seoul-time.ts';
import {
  DEPARTURE,
  reachedIndex,
  routeLine,
  statedDepartureOf,
  type LineVisit,
} from './route-line.ts';
import { isAboard, standingOf } from './standing.ts';

const LATE_AFTER_MINUTES = 5;

/** A van may leave with no tap, so a run that has only a departure time gets this long to a stop. */
const FIRST_TAP_WITHIN_MINUTES = 20;

/** The moment that one of a run's times means, which may be after midnight. */
export function momentOfRun({ day, departureTime }: RunPlan, time: string): number {
  const afterMidnight = departureTime !== null && time < departureTime;
  return millisOf(seoulMoment(afterMidnight ? addDays(day, 1) : day, time));
}

/** A visit's time, unless that is a guess. */
export function statedTimeOf(
  { key, guessed, plannedTime }: LineVisit,
  run: RunPlan,
): string | null {
  if (key === DEPARTURE) return statedDepartureOf(run);
  return guessed ? null : plannedTime;
}

export interface NextTap {
  dueAt: number;
  /** For so long after `dueAt`, a run with no tap may still be on time. */
  leewayMinutes: number;
}

/**
 * When the timetable expects a run's next tap; null if it does not say. Neither a guessed time nor
 * a child whose weekdays are a guess makes a tap due.
 */
export function nextTapOf(run: Board, now: Moment): NextTap | null {
  const isDue = (rider: Rider): boolean =>
    rider.stated && standingOf(rider, run, now) === 'waiting';

  const line = routeLine(run, run.students);
  const [time] = line
    .slice(reachedIndex(line) + 1)
    .filter(({ gettingOff, gettingOn }) => gettingOff.some(isAboard) || gettingOn.some(isDue))
    .flatMap((visit) => statedTimeOf(visit, run) ?? []);
  if (time) return { dueAt: momentOfRun(run, time), leewayMinutes: 0 };

  const departure = statedDepartureOf(run);
  const hasBegun = run.trip !== null;
  if (!departure || hasBegun || !run.students.some(isDue)) return null;
  return { dueAt: momentOfRun(run, departure), leewayMinutes: FIRST_TAP_WITHIN_MINUTES };
}

/** How far a run's taps are behind its timetable; null if it is not known to be late. */
export function minutesLate(run: Board, now: Moment): number | null {
  const next = nextTapOf(run, now);
  if (!next) return null;
  const minutes = Math.floor((millisOf(now) - next.dueAt) / MINUTE);
  return minutes >= Math.max(LATE_AFTER_MINUTES, next.leewayMinutes) ? minutes : null;
}
