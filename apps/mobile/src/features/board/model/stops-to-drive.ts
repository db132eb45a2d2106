import type { Board, Rider } from '@pickup/core/contract/board';
import { DEPARTURE, RETURN, routeLine, type LineVisit } from '@pickup/core/runs/route-line';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { visitDue } from './steps';

/** A visit, with how many children are still to get off and on there. */
export interface StopToDrive extends Omit<LineVisit, 'gettingOff' | 'gettingOn'> {
  off: number;
  on: number;
}

const isToBeCarried = (rider: Rider): boolean => isAboard(rider) || isAwaited(rider);

/** Rides with no direction say which stops matter, but not what happens at them. */
const plainStops = ({ visits, students }: Board): StopToDrive[] =>
  visits
    .filter(({ id }) => students.some((rider) => rider.visitId === id && isToBeCarried(rider)))
    .map(({ id, stopName, plannedTime, orderStated }) => ({
      key: id,
      place: 'stop',
      stopName,
      plannedTime,
      guessed: !orderStated,
      off: 0,
      on: 0,
    }));

/** The visits still to be made, the next one first. Any that were skipped come before the academy. */
export function stopsToDrive(board: Board): StopToDrive[] {
  if (board.trip?.state === 'ended') return [];
  const line = routeLine(board, board.students);
  const next = visitDue(board, line);
  if (!next) return plainStops(board);

  const ahead = line.slice(line.indexOf(next));
  const skipped = next.key === RETURN ? [] : line.slice(0, line.indexOf(next));
  const inOrder = [
    ...ahead.filter(({ key }) => key !== RETURN),
    ...skipped.filter(({ key }) => key !== DEPARTURE),
    ...ahead.filter(({ key }) => key === RETURN),
  ];
  return inOrder
    .map(({ gettingOff, gettingOn, ...visit }) => {
      const mayYetBoard = next.key === DEPARTURE || (visit.key === RETURN && next.key !== RETURN);
      const off = gettingOff.filter(mayYetBoard ? isToBeCarried : isAboard).length;
      return { ...visit, off, on: gettingOn.filter(isAwaited).length };
    })
    .filter(({ off, on }) => off + on > 0);
}
