import { planDay } from '@pickup/core/timetable/plan';
import { applyTap, type Tap } from '@pickup/core/runs/taps';
import type { Board, Rider } from '@pickup/core/contract/board';
import type { Day } from '@pickup/core/seoul-time';
import { isUnderWay, studentIdsOf, type PendingSend, type SendRow } from '../sends/pending-send';

export const tapOf = (send: PendingSend): Tap => ({ ...send, studentIds: studentIdsOf(send) });

const afterSends = <Child extends Rider>(students: Child[], sends: readonly SendRow[]): Child[] =>
  sends.map(tapOf).reduce(applyTap, students);

export const isAboard = ({ status }: Rider): boolean => status === 'aboard';

/** A tap made just now is never stale, however slow the phone's clock is. */
export const withoutHistory = <Child extends Rider>(child: Child): Child => ({
  ...child,
  lastEventAt: null,
});

/** The children as they will stand once the sends under way have committed. */
export const foresee = (students: Rider[], sends: readonly SendRow[]): Rider[] =>
  afterSends(students, sends.filter(isUnderWay));

/** Who is in the van. A boarding counts even if it was not sent; an unsent alighting does not. */
export function headCount(students: Rider[], sends: readonly SendRow[]): Rider[] {
  const counted = sends.filter(
    (send) => isUnderWay(send) || (send.type === 'boarding' && send.phase !== 'partlySent'),
  );
  return afterSends(students, counted).filter(isAboard);
}

/** A board kept from an earlier day as today begins: all wait again, but for those still aboard. */
export function boardOnDay(board: Board, day: Day): Board {
  if (board.day >= day) return board;
  const students = board.students.map((student): Rider => {
    const exceptions = student.exceptions.filter(({ toDay }) => toDay >= day);
    return {
      ...student,
      ...planDay({ ...student, exceptions }, { routeId: board.route.id, day, closed: false }),
      ...(!isAboard(student) && { status: 'waiting', statusEvent: null }),
    };
  });
  const trip = board.trip?.state === 'active' ? board.trip : null;
  return { ...board, day, closed: false, trip, students };
}
