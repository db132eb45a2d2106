import type { RunChange } from '../contract/announcements.ts';
import type { Board, Rider } from '../contract/board.ts';
import type { News } from '../messages/news.ts';
import { hasGoneOn, isAboard, isAwaited } from '../runs/standing.ts';
import { expectationOf } from '../timetable/plan.ts';

export function newsOf(change: RunChange): News {
  switch (change.kind) {
    case 'delay':
      return change.minutes > 0 ? 'delay' : 'delay_undone';
    case 'cancellation':
      return change.cancelled ? 'cancellation' : 'cancellation_undone';
    case 'van_change':
      return change.vehicleId ? 'van_change' : 'van_change_undone';
  }
}

/** Still to be collected, however late the run is, and even if it is cancelled just now. */
function isToRide(rider: Rider, run: Board): boolean {
  const expectedToday = expectationOf(rider, { ...run, scheduled: true }).attendance === 'expected';
  // Being aboard today's trip says nothing of tomorrow's.
  if (isAboard(rider)) return expectedToday && run.trip?.day !== run.day;
  return isAwaited({ ...rider, expectedToday }) && !hasGoneOn(rider, run);
}

const isRiding = (rider: Rider, run: Board): boolean =>
  isAboard(rider) && run.trip?.day === run.day;

/** The children whose families hear of a change. A cancellation is no news for one who is aboard. */
export const ridersConcerned = (run: Board, { kind }: RunChange): Rider[] =>
  run.students.filter(
    (rider) => isToRide(rider, run) || (kind !== 'cancellation' && isRiding(rider, run)),
  );

export const isRunOver = (run: Board): boolean =>
  run.trip?.state === 'ended' && !run.students.some((rider) => isToRide(rider, run));
