import type { Board, Rider } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import { millisOf } from '../../seoul-time.ts';
import { latestOf } from '../rider.ts';
import { isAboard } from '../standing.ts';
import { getsOff } from '../taps.ts';
import { isActive, type TripFacts } from '../trip-rules.ts';
import { vanOfRun } from './catch-up.ts';

/** An entry names a trip by its id, or by the entry that began it. */
export const goesBy =
  (name: string | undefined) =>
  (trip?: Trip | null): boolean =>
    name !== undefined && (trip?.id === name || trip?.startedBy === name);

const isTappedOn = (trip: Trip, rider: Rider): boolean =>
  isAboard(rider) ||
  (rider.status !== 'walked' &&
    millisOf(rider.statusEvent?.occurredAt ?? 0) >= millisOf(trip.startedAt));

export const hasRidden = (trip: Trip, rider: Rider): boolean =>
  rider.status !== 'waiting' && isTappedOn(trip, rider);

export const runsOn = ({ routeIds }: Trip, boards: readonly Board[]): Board[] =>
  boards.filter(({ route }) => routeIds.includes(route.id));

const tappedOn = (trip: Trip, boards: readonly Board[]): (Rider & { routeId: string })[] =>
  runsOn(trip, boards).flatMap(({ route, students }) =>
    students.filter((it) => isTappedOn(trip, it)).map((it) => ({ ...it, routeId: route.id })),
  );

export const isDuring = ({ startedAt, endedAt }: Trip, moment: string): boolean =>
  millisOf(moment) >= millisOf(startedAt) && millisOf(moment) <= millisOf(endedAt ?? moment);

const boardedAtOf = (rider: Rider): string | undefined =>
  isAboard(rider) ? rider.statusEvent?.occurredAt : rider.statusEvent?.boardedAt;

/** When the class of a later trip got on this trip's van. */
function nextClassBoardings(trip: Trip, later: Trip, boards: readonly Board[]): string[] {
  const isOnSameVan = trip.vehicleId !== null && trip.vehicleId === later.vehicleId;
  const isLater = millisOf(later.startedAt) > millisOf(trip.startedAt);
  if (!isActive(trip) || !isOnSameVan || !isLater) return [];
  return runsOn(later, boards)
    .flatMap(({ students }) => students.filter(({ direction }) => direction === 'from_academy'))
    .flatMap((rider) => boardedAtOf(rider) ?? [])
    .filter((boardedAt) => isDuring(later, boardedAt));
}

/** The children whom a van's head count includes and none of these boards shows: another crew's. */
export function strangersOn(boards: readonly Board[]): TripFacts['aboard'] {
  const vans = new Map(boards.map((board) => [vanOfRun(board), board.van]));
  return [...vans.values()].flatMap(({ activeTrips, headCount }) => {
    const seen = activeTrips.flatMap((trip) => tappedOn(trip, boards)).filter(isAboard);
    const otherRouteIds = activeTrips
      .flatMap(({ routeIds }) => routeIds)
      .filter((id) => !boards.some(({ route }) => route.id === id));
    const standIns = Array.from(
      { length: headCount - seen.length },
      (_, place) => `${otherRouteIds.join()} ${place}`,
    );
    // Each may be on any of those runs.
    return otherRouteIds.flatMap((routeId) =>
      standIns.map((studentId) => ({ studentId, routeId, direction: null })),
    );
  });
}

/** The server reads a trip's facts from its events. A phone has only each child's latest. */
export function tripFactsOn(
  boards: readonly Board[],
  trips: readonly Trip[],
  strangers: TripFacts['aboard'],
): TripFacts[] {
  return trips.map((trip) => {
    const tapped = isActive(trip) ? tappedOn(trip, boards) : [];
    const events = tapped.flatMap(({ statusEvent }) => statusEvent ?? []);
    const nextClass = trips.flatMap((later) => nextClassBoardings(trip, later, boards));
    const arrivals = events
      .filter(({ type, place }) => getsOff(type) && place === 'academy')
      .map(({ occurredAt }) => occurredAt);
    const seen = tapped
      .filter(isAboard)
      .map(({ id, routeId, direction }) => ({ studentId: id, routeId, direction }));
    const unseen = strangers.filter((it) => isActive(trip) && trip.routeIds.includes(it.routeId));
    return {
      ...trip,
      studentCount: isActive(trip)
        ? tapped.filter((rider) => hasRidden(trip, rider)).length
        : trip.studentCount,
      aboard: [...seen, ...unseen],
      lastTapAt:
        latestOf([trip.startedAt, trip.departedAt, ...events.map((it) => it.occurredAt)]) ??
        trip.startedAt,
      underWay:
        trip.continuesTripId !== null ||
        tapped.some((it) => it.direction === 'to_academy' || it.statusEvent?.place === 'stop'),
      returnedAt: latestOf([...arrivals, ...nextClass]),
    };
  });
}
