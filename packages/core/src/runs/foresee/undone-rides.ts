import type { Board, Rider } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import { isAboard } from '../standing.ts';
import type { TripFacts } from '../trip-rules.ts';
import { isDuring, runsOn } from './trip-facts.ts';

const isTappedDuring =
  (trip: Trip) =>
  ({ statusEvent }: Rider): boolean =>
    statusEvent !== null && isDuring(trip, statusEvent.occurredAt);

const isNoShowAtStop = ({ statusEvent }: Rider): boolean =>
  statusEvent?.type === 'no_show' && statusEvent.place === 'stop';

/** An ended trip that neither carried a child nor looked for one at a stop leaves the record. */
export const madeRun = (trip: Trip, boards: readonly Board[]): boolean =>
  trip.studentCount > 0 ||
  runsOn(trip, boards)
    .flatMap(({ students }) => students.filter(isNoShowAtStop))
    .some(isTappedDuring(trip));

function neverRode({ route, students }: Board, after: readonly Board[]): Rider[] {
  const riders = after.find((board) => board.route.id === route.id)?.students ?? [];
  const waitingIds = riders.filter(({ status }) => status === 'waiting').map(({ id }) => id);
  return students.filter((rider) => isAboard(rider) && waitingIds.includes(rider.id));
}

/** A boarding that is withdrawn leaves every trip that carried it, as after a change of van. */
export function withoutUndoneRides(
  trips: TripFacts[],
  { before, after }: Record<'before' | 'after', readonly Board[]>,
): TripFacts[] {
  return trips.flatMap((trip) => {
    const undone = runsOn(trip, before)
      .flatMap((run) => neverRode(run, after))
      .filter(isTappedDuring(trip));
    if (!trip.endedAt || undone.length === 0) return trip;
    const lighter = { ...trip, studentCount: trip.studentCount - undone.length };
    return madeRun(lighter, after) ? lighter : [];
  });
}
