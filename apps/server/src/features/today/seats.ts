import { planDay } from '@pickup/core/boarding/day-plan';
import type { Seat } from '@pickup/core/contract/today';
import type { BoardOf, Seat as Child } from '../board/index.ts';

/** null for a child of the route whose day this is not. */
function standingOf(child: Child, { route, day, closed }: BoardOf<Child>): Seat['standing'] | null {
  if (child.status !== 'waiting' || child.expectedToday) return child.status;

  const exceptions = child.exceptions.filter(({ kind }) => kind === 'other_ride');
  const wouldRide = planDay({ ...child, exceptions }, { routeId: route.id, day, closed });
  const has = (wanted: string): boolean => child.exceptions.some(({ kind }) => kind === wanted);
  // An absence recorded after a no-show explains it, so that it no longer needs a person.
  if (has('absence')) return wouldRide.expectedToday ? 'absent' : null;
  return has('no_show') ? 'no_show' : null;
}

export const seatsOf = (board: BoardOf<Child>): Seat[] =>
  board.students.flatMap((child) => {
    const standing = standingOf(child, board);
    return standing ? { studentId: child.id, stopName: child.stopName, standing } : [];
  });
