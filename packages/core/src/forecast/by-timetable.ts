import type { ArrivalEstimate } from '../contract/arrival-estimate.ts';
import type { Board } from '../contract/board.ts';
import { momentOfRun } from '../runs/lateness.ts';
import { DEPARTURE, routeLine, visitsAhead } from '../runs/route-line.ts';
import { millisOf, MINUTE, type Moment } from '../seoul-time.ts';
import type { Course } from './learn.ts';
import { setOutAt } from './track.ts';

/** A van that is this much later than its estimate is not "about to come": nobody knows. */
const GIVEN_UP_AFTER = 3 * MINUTE;

function delayAtDeparture(run: Board, { fixes, taps }: Course, now: Moment): number | null {
  const { route, trip, departureTime } = run;
  if (!departureTime || !route.departureStated || trip?.routeId !== route.id) return null;
  const beganAtAcademy = trip.departedAt !== null || taps[0]?.stop === DEPARTURE;
  if (!beganAtAcademy) return null;

  const due = momentOfRun(run, departureTime);
  const leftAt = fixes.length > 0 ? setOutAt(fixes) : trip.departedAt;
  if (leftAt !== null) return millisOf(leftAt) - due;
  // With no path and no 출발, the van may have left long ago.
  return fixes.length > 0 ? Math.max(0, millisOf(now) - due) : null;
}

/** Milliseconds behind the last stated time that the van has come to; null if there is none. */
function delayOf(run: Board, course: Course, now: Moment): number | null {
  const delays = course.taps.flatMap(({ stop, at }) => {
    const time = run.visits.find(({ id, orderStated }) => id === stop && orderStated)?.plannedTime;
    return time ? millisOf(at) - momentOfRun(run, time) : [];
  });
  const delay = delays.at(-1) ?? delayAtDeparture(run, course, now);
  // The stated times include an announced delay, which may have begun since the last tap.
  return delay !== null && run.delayMinutes > 0 ? Math.max(0, delay) : delay;
}

/**
 * For a run with no past trip to learn from: each stop's stated time, plus today's delay, by visit.
 * A visit whose place in the order is a guess is left out.
 */
export function estimateByTimetable(
  run: Board,
  course: Course,
  now: Moment,
): Map<string, ArrivalEstimate> {
  const line = routeLine(run, run.students);
  const ahead = visitsAhead(line);
  const delay = delayOf(run, course, now);

  const estimates = new Map<string, ArrivalEstimate>();
  for (const visit of line.filter(({ place, guessed }) => place === 'stop' && !guessed)) {
    if (!ahead.includes(visit)) {
      estimates.set(visit.key, { state: 'passed' });
    } else if (visit.plannedTime && delay !== null) {
      const arrival = momentOfRun(run, visit.plannedTime) + delay;
      if (millisOf(now) - arrival > GIVEN_UP_AFTER) continue;
      const at = new Date(Math.max(arrival, millisOf(now))).toISOString();
      estimates.set(visit.key, { state: 'expected', at });
    }
  }
  return estimates;
}
