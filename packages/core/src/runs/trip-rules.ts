import type { Board, Rider } from '../contract/board.ts';
import type { Direction } from '../contract/roster-entities.ts';
import type { Trip } from '../contract/trips.ts';
import { HOUR, millisOf, MINUTE, seoulDay, type Moment } from '../seoul-time.ts';
import { hasChildrenToCollect } from './route-line.ts';
import { MAX_TAP_AGE } from './taps.ts';

/** An empty van's trip ends by itself after this long with no tap. */
export const IDLE_LIMIT = 30 * MINUTE;

/** Later than this after a trip, a look into the van says nothing about that trip. */
export const EMPTY_CHECK_WINDOW = 12 * HOUR;

/** A trip, with what its events say of it. */
export interface TripFacts extends Trip {
  aboard: { studentId: string; routeId: string; direction: Direction | null }[];
  /** Its latest standing event, or else its start. */
  lastTapAt: string;
  /** Something has been tapped at a stop. */
  underWay: boolean;
  /** When the van was last seen back at the academy: a child got off, or its next class got on. */
  returnedAt: string | null;
}

/** A route with no vehicle is its own van. */
export const vanOf = (it: { vehicleId: string | null; routeId: string }): string =>
  it.vehicleId ?? it.routeId;

export const isActive = ({ state }: Pick<Trip, 'state'>): boolean => state === 'active';

export const isOnRoad = ({ trip }: { trip: Pick<Trip, 'state'> | null }): boolean =>
  trip !== null && isActive(trip);

/** Still open from an earlier day, and not merely running past midnight. */
export const isLeftOpen = (trip: Pick<Trip, 'state' | 'day' | 'startedAt'>, now: Moment): boolean =>
  isActive(trip) &&
  trip.day < seoulDay(now) &&
  millisOf(now) - millisOf(trip.startedAt) > MAX_TAP_AGE;

const isIdle = ({ lastTapAt }: TripFacts, now: Moment): boolean =>
  millisOf(now) - millisOf(lastTapAt) >= IDLE_LIMIT;

/** Empty and idle, so as good as ended, even if no worker has ended it yet. */
export const hasLapsed = (trip: TripFacts, now: Moment): boolean =>
  trip.aboard.length === 0 && isIdle(trip, now);

/**
 * The trip of its van that a run joins at its first tap, if any. A class that boards at the academy
 * after the van has been on the road begins the next loop, which has a trip of its own.
 */
export function tripToJoin(
  vanTrips: readonly TripFacts[],
  boarding: readonly Pick<Rider, 'direction'>[],
  at: Moment,
): TripFacts | undefined {
  const atAcademy = boarding.some(({ direction }) => direction === 'from_academy');
  return vanTrips.findLast(
    (trip) =>
      isActive(trip) && !isIdle(trip, at) && !trip.returnedAt && !(atAcademy && trip.underWay),
  );
}

/** For a withdrawn alighting: the run's latest trip, unless one of its runs is on another by now. */
export function tripToRejoin(routeId: string, latest: Trip, activeTrips: readonly Trip[]): Trip {
  const carrying = (id: string): Trip | undefined =>
    activeTrips.find(({ routeIds }) => routeIds.includes(id));
  return carrying(routeId) ?? latest.routeIds.map(carrying).find(Boolean) ?? latest;
}

/** The one rule for a trip's end: its van is empty, and has nobody further on to collect. */
export function isOver(trip: TripFacts, runs: readonly Board[], now: Moment): boolean {
  if (trip.aboard.length > 0) return false;
  if (trip.returnedAt || isIdle(trip, now)) return true;
  const hasBegun = trip.studentCount > 0 || trip.underWay;
  if (!hasBegun) return !trip.departedAt;
  return !runs.some((run) => hasChildrenToCollect(run, run.students));
}

/**
 * Why the van cannot be confirmed empty after this trip, or null if it can. The next class may have
 * begun to board: those children are meant to be there.
 */
export function emptyCheckRefusal(
  trip: Pick<Trip, 'startedAt' | 'endedAt'>,
  vanTrips: readonly TripFacts[],
  at: Moment,
): 'van_not_empty' | 'too_late_to_confirm' | null {
  const begun = vanTrips.filter(({ startedAt }) => millisOf(startedAt) <= millisOf(at));
  const othersAboard = begun.some(({ aboard, startedAt }) =>
    aboard.some(
      ({ direction }) =>
        direction !== 'from_academy' || millisOf(startedAt) < millisOf(trip.startedAt),
    ),
  );
  if (!trip.endedAt || othersAboard) return 'van_not_empty';
  return millisOf(at) - millisOf(trip.endedAt) > EMPTY_CHECK_WINDOW ? 'too_late_to_confirm' : null;
}

/** The trip whose empty-van check the crew owes now: the van's last to have carried anybody. */
export function uncheckedTrip(vanTrips: readonly TripFacts[], now: Moment): TripFacts | undefined {
  const last = vanTrips
    .filter(({ endedAt, studentCount }) => endedAt && studentCount > 0)
    .sort((a, b) => millisOf(a.endedAt ?? 0) - millisOf(b.endedAt ?? 0))
    .at(-1);
  if (!last || last.emptyConfirmedAt) return undefined;
  return emptyCheckRefusal(last, vanTrips, now) ? undefined : last;
}
