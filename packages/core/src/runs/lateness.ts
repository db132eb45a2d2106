import type { Board, Rider } from '../contract/board.ts';
import { addDays, millisOf, MINUTE, seoulMoment, type Moment } from '../seoul-time.ts';
import { reachedIndex, routeLine } from './route-line.ts';
import { isAboard, standingOf } from './standing.ts';

const LATE_AFTER_MINUTES = 5;

/** A van may leave with no tap, so a run that has only a departure time gets this long to a stop. */
const FIRST_TAP_WITHIN_MINUTES = 20;

function minutesPast({ day, departureTime }: Board, time: string, now: Moment): number {
  const afterMidnight = departureTime !== null && time < departureTime;
  const due = seoulMoment(afterMidnight ? addDays(day, 1) : day, time);
  return Math.floor((millisOf(now) - millisOf(due)) / MINUTE);
}

/**
 * How far a run's taps are behind its timetable; null if it is not known to be late. Neither a
 * guessed visit nor a child whose weekdays are a guess can make it so.
 */
export function minutesLate(run: Board, now: Moment): number | null {
  const isDue = (rider: Rider): boolean =>
    rider.stated && standingOf(rider, run, now) === 'waiting';
  const behind = (time: string | null, allowed: number): number | null => {
    const minutes = time ? minutesPast(run, time, now) : 0;
    return minutes >= allowed ? minutes : null;
  };

  const line = routeLine(run, run.students);
  const timedVisit = line
    .slice(reachedIndex(line) + 1)
    .filter(({ guessed, plannedTime }) => !guessed && plannedTime)
    .find(({ gettingOff, gettingOn }) => gettingOff.some(isAboard) || gettingOn.some(isDue));
  if (timedVisit) return behind(timedVisit.plannedTime, LATE_AFTER_MINUTES);

  const hasBegun = run.trip !== null;
  if (hasBegun || !run.students.some(isDue)) return null;
  return behind(run.departureTime, FIRST_TAP_WITHIN_MINUTES);
}
