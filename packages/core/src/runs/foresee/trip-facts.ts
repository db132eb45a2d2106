import type { Board, Rider } from '../../contract/board.ts';
import type { Trip } from '../../contract/trips.ts';
import { millisOf } from '../../seoul-time.ts';
import { latestOf } from '../rider.ts';
import { isAboard } from '../standing.ts';
import { getsOff } from '../taps.ts';
import { isActive, type TripFacts } from '../trip-rules.ts';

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

/** The server reads a trip's facts from its events. A phone has only each child's latest. */
export function tripFactsOn(
  boards: readonly Board[],
  trips: readonly Trip[],
  headCount: number,
): TripFacts[] {
  const active = trips.filter(isActive);
  const seen = active.flatMap((trip) => tappedOn(trip, boards)).filter(isAboard).length;

  return trips.map((trip) => {
    const tapped = isActive(trip) ? tappedOn(trip, boards) : [];
    const events = tapped.flatMap(({ statusEvent }) => statusEvent ?? []);
    const nextClass = trips
      .filter(({ vehicleId }) => vehicleId !== null && vehicleId === trip.vehicleId)
      .filter(({ startedAt }) => isActive(trip) && millisOf(startedAt) > millisOf(trip.startedAt))
      .flatMap((later) => tappedOn(later, boards))
      .filter(({ direction, status }) => direction === 'from_academy' && status !== 'waiting')
      .flatMap(({ statusEvent }) => statusEvent ?? []);
    const arrivals = events.filter(({ type, place }) => getsOff(type) && place === 'academy');
    // Whoever is counted and on none of these boards rides another crew's run.
    const unseen = trip.routeIds
      .filter(
        (id) => isActive(trip) && headCount > seen && !boards.some((it) => it.route.id === id),
      )
      .map((routeId) => ({ id: '', routeId, direction: null }));
    return {
      ...trip,
      studentCount: isActive(trip)
        ? tapped.filter((rider) => hasRidden(trip, rider)).length
        : trip.studentCount,
      aboard: [...tapped.filter(isAboard), ...unseen].map(({ id, routeId, direction }) => ({
        studentId: id,
        routeId,
        direction,
      })),
      lastTapAt:
        latestOf([trip.startedAt, trip.departedAt, ...events.map((it) => it.occurredAt)]) ??
        trip.startedAt,
      underWay:
        trip.continuesTripId !== null ||
        tapped.some((it) => it.direction === 'to_academy' || it.statusEvent?.place === 'stop'),
      returnedAt: latestOf([...arrivals, ...nextClass].map(({ occurredAt }) => occurredAt)),
    };
  });
}
