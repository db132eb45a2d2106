import type { Board, Rider, VanState } from '../../contract/board.ts';
import type { RunPlan } from '../../contract/plan.ts';
import { seoulDay, seoulMoment } from '../../seoul-time.ts';
import { riderOf } from '../rider.ts';
import { isAboard } from '../standing.ts';

/** A child as the run finds them before any tap. */
export const untapped = (rider: Rider, run: RunPlan): Rider =>
  riderOf({ ...rider, events: [], onTrips: [] }, run, seoulMoment(run.day));

/** A trip outlasts its day only with somebody aboard. */
export const vanOnNewDay = (van: VanState): VanState => ({
  ...van,
  activeTrips: van.headCount > 0 ? van.activeTrips : [],
  uncheckedTrip: null,
});

/** Of what was done before a board's day, all that stays is who is still aboard. */
export function withoutEarlierDays<Kept extends Board>(board: Kept): Kept {
  const { day, trip, van } = board;
  const students = board.students.map((rider) => {
    const isPast = rider.statusEvent && seoulDay(rider.statusEvent.occurredAt) < day;
    return isPast && !isAboard(rider) ? untapped(rider, board) : rider;
  });
  if (trip?.day === day || students.some(isAboard)) return { ...board, students };
  return { ...board, students, trip: null, earlierTrips: undefined, van: vanOnNewDay(van) };
}
