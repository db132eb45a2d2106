// What a phone shows of entries that the server does not have yet.
import type { Board } from '../../contract/board.ts';
import { routeOf } from '../../contract/crew-log.ts';
import type { User } from '../../contract/user.ts';
import { seoulDay } from '../../seoul-time.ts';
import { isAboard } from '../standing.ts';
import { catchUp } from './catch-up.ts';
import type { Done } from './done.ts';
import { withoutEarlierDays } from './new-day.ts';
import { ridersAfter } from './riders.ts';
import { goesBy } from './trip-facts.ts';
import { withTripsAfter } from './trips.ts';

function withRidersAfter<Kept extends Board>(board: Kept, done: Done): Kept {
  const students = ridersAfter(board, done);
  const headCount = board.van.aboardOtherRuns + students.filter(isAboard).length;
  return { ...board, students, van: { ...board.van, headCount } };
}

function changeRun<Kept extends Board>(
  boards: readonly Kept[],
  { deed, madeAt }: Done,
  change: (board: Kept) => Kept,
): readonly Kept[] {
  const before = boards.find(({ route }) => route.id === routeOf(deed));
  if (!before) return boards;
  const changed = change(before);
  const after = seoulDay(madeAt) < before.day ? withoutEarlierDays(changed) : changed;
  return boards.map((board) => (board === before ? after : catchUp(board, after)));
}

/** A day's boards with the children as an entry leaves them, and the trips as they were. */
export const foreseeRiders = <Kept extends Board>(
  boards: readonly Kept[],
  done: Done,
): readonly Kept[] => changeRun(boards, done, (board) => withRidersAfter(board, done));

/** Closing a trip accounts for the children of every run on it. */
function otherRunsClosed(boards: readonly Board[], done: Done): Done[] {
  const { deed } = done;
  if (deed.kind !== 'closure') return [];
  return boards
    .filter(({ route, trip }) => goesBy(deed.tripId)(trip) && route.id !== deed.routeId)
    .map(({ route }) => ({ ...done, deed: { ...deed, routeId: route.id } }));
}

/** The van may be checked from its next run's board, and it is the last run that this changes. */
function onOwnRun(boards: readonly Board[], done: Done): Done {
  const { deed } = done;
  if (deed.kind !== 'empty_van_check') return done;
  const trip = boards.map(({ van }) => van.uncheckedTrip).find(goesBy(deed.tripId));
  const owner = boards.find(({ route }) => route.id === trip?.routeId);
  return owner ? { ...done, deed: { ...deed, routeId: owner.route.id } } : done;
}

/** A day's boards as they will stand once the server has the entry. */
export function foresee<Kept extends Board>(
  boards: readonly Kept[],
  done: Done,
  by: User,
): readonly Kept[] {
  const cleared = otherRunsClosed(boards, done).reduce(foreseeRiders, boards);
  return changeRun(cleared, onOwnRun(boards, done), (before) => {
    const after = withRidersAfter(before, done);
    const allAfter = cleared.map((board) => (board === before ? after : board));
    return withTripsAfter(after, {
      before,
      boards: allAfter,
      unchanged: boards,
      done,
      by,
    });
  });
}
