import type { Board, Elsewhere, Rider, Standing } from '../contract/board.ts';
import { HOUR, millisOf, seoulDay, seoulMoment, type Moment } from '../seoul-time.ts';

/** A run that has not begun this long after its time will not be made. */
export const GIVEN_UP_AFTER = 2 * HOUR;

export const isAboard = ({ status }: Pick<Rider, 'status'>): boolean => status === 'aboard';

/** Expected, and neither tapped nor explained: somebody still has to account for this child. */
export const isAwaited = (rider: Rider): boolean =>
  rider.expectedToday &&
  rider.status === 'waiting' &&
  !rider.statusEvent &&
  !rider.elsewhere?.carried;

type RunState = Pick<Board, 'route' | 'day' | 'departureTime' | 'visits' | 'trip'>;

type TappedRide = Pick<Elsewhere, 'departureTime' | 'direction' | 'setOutAt'>;
type RideOfDay = Pick<Board, 'day' | 'departureTime'> & Pick<Rider, 'direction'>;

/** By their times or, where one has none, because a ride home follows the ride there. */
export function comesAfter(ride: TappedRide, other: RideOfDay): boolean {
  const { day, departureTime, direction } = other;
  if (ride.departureTime && departureTime) return ride.departureTime > departureTime;
  // A child who goes home before a pick-up's time may well be coming back on it.
  const wasYetToLeave =
    departureTime && millisOf(ride.setOutAt ?? 0) < millisOf(seoulMoment(day, departureTime));
  return !wasYetToLeave && direction === 'to_academy' && ride.direction === 'from_academy';
}

/** Whether the child has already been seen on a run that comes after this one. */
export function hasGoneOn(
  { direction, elsewhere }: Rider,
  { day, departureTime }: Pick<RunState, 'day' | 'departureTime'>,
): boolean {
  if (!elsewhere || elsewhere.type === 'no_show' || elsewhere.type === 'did_not_ride') return false;
  if (seoulDay(elsewhere.occurredAt) < day) return false;
  return comesAfter(elsewhere, { day, departureTime, direction });
}

function firstStatedTime({ route, departureTime, visits }: RunState): string | null {
  if (route.departureStated) return departureTime;
  return visits.find((visit) => visit.orderStated && visit.plannedTime)?.plannedTime ?? null;
}

function isMissed(rider: Rider, run: RunState, now: Moment): boolean {
  if (hasGoneOn(rider, run)) return true;
  if (run.trip) return run.trip.state === 'ended';
  const dueOut = firstStatedTime(run);
  if (!dueOut) return false;
  return millisOf(now) - millisOf(seoulMoment(run.day, dueOut)) > GIVEN_UP_AFTER;
}

/** The one word for where a child stands on a run; null if the run has nothing to do with them. */
export function standingOf(rider: Rider, run: RunState, now: Moment): Standing | null {
  if (rider.status !== 'waiting') return rider.status;
  if (rider.statusEvent?.type === 'did_not_ride') return 'did_not_ride';
  switch (rider.attendance) {
    case 'not_today':
      return rider.statusEvent ? 'no_show' : null;
    case 'expected':
      if (rider.elsewhere?.carried) return 'moved';
      return isMissed(rider, run, now) ? 'missed' : 'waiting';
    default:
      return rider.attendance;
  }
}
