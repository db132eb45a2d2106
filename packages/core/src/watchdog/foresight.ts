import { DEPARTURE } from '../runs/route-line.ts';
import { getsOff } from '../runs/taps.ts';
import { DAY, millisOf, MINUTE, seoulDay, seoulMoment } from '../seoul-time.ts';
import { legBetween } from './legs.ts';
import { comesBefore, type WatchedVisit } from './visits.ts';
import type { WatchedTap, WatchedTrip } from './watched-trip.ts';

/** A van that is earlier than this for its time is not waiting: it is running off schedule. */
const LONGEST_WAIT_FOR_THE_CLOCK = 30 * MINUTE;

/** A crew with its hands full taps this long after the van has moved on. */
const LATEST_TAP = MINUTE;

/** The van was at this visit then, as a tap shows. */
export interface Presence {
  visit: WatchedVisit;
  at: number;
}

/** A van that has boarded leaves at 출발, or by the clock, which may be after midnight. */
export function earliestDeparture(
  trip: Pick<WatchedTrip, 'departureTime' | 'startedAt' | 'departedAt'>,
): number {
  const start = millisOf(trip.startedAt);
  const pressed = millisOf(trip.departedAt ?? start);
  if (!trip.departureTime) return pressed;
  const sameDay = millisOf(seoulMoment(seoulDay(start), trip.departureTime));
  const next = sameDay < start ? sameDay + DAY : sameDay;
  return next - start <= LONGEST_WAIT_FOR_THE_CLOCK ? Math.max(next, pressed) : pressed;
}

/** When the van is due at a visit, as foreseen at the last of its `progress`; null if not known. */
export function foresee(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number | null {
  const latest = progress.at(-1)?.at ?? millisOf(trip.startedAt);
  for (const from of [...progress].reverse()) {
    const leg = legBetween(trip.pace, from.visit, visit);
    if (leg !== null) return from.at + leg >= latest ? from.at + leg : null;
  }
  const { plannedAt } = visit;
  const isNear =
    plannedAt && plannedAt >= latest && plannedAt - latest <= LONGEST_WAIT_FOR_THE_CLOCK;
  return isNear ? plannedAt : null;
}

/** The soonest that the van could be at a visit: in half the time foreseen, after a late tap. */
export function earliestAt(
  trip: WatchedTrip,
  progress: readonly Presence[],
  visit: WatchedVisit,
): number {
  const last = progress.at(-1);
  if (!last || last.visit === visit) return 0;
  return (last.at + (foresee(trip, progress, visit) ?? last.at)) / 2 - LATEST_TAP;
}

const visitOf = ({ visits }: WatchedTrip, tap: WatchedTap): WatchedVisit | undefined =>
  visits.find(
    ({ place, gettingOff, gettingOn }) =>
      place === tap.place && (getsOff(tap.type) ? gettingOff : gettingOn).includes(tap.studentId),
  );

/** A no-show may be tapped from anywhere: on a guardian's call beforehand, or at the run's end. */
function isOnTheSpot(trip: WatchedTrip, progress: readonly Presence[], noShow: Presence): boolean {
  const last = progress.at(-1);
  if (!last || comesBefore(noShow.visit, last.visit)) return false;
  return noShow.at >= (foresee(trip, progress, noShow.visit) ?? Infinity);
}

/** Where a trip's taps put the van, in time order. */
export function progressOf(trip: WatchedTrip): Presence[] {
  const progress: Presence[] = [];
  const departure = earliestDeparture(trip);
  for (const tap of trip.taps) {
    const visit = visitOf(trip, tap);
    if (!visit) continue;
    const presence = { visit, at: visit.key === DEPARTURE ? Math.max(tap.at, departure) : tap.at };
    if (tap.type !== 'no_show' || isOnTheSpot(trip, progress, presence)) progress.push(presence);
  }
  return progress;
}

export const hasDropOff = ({ aboard }: WatchedTrip, { gettingOff }: WatchedVisit): boolean =>
  aboard.some(({ id }) => gettingOff.includes(id));

export const hasPickUp = ({ taps }: WatchedTrip, { awaited }: WatchedVisit): boolean =>
  awaited.some((id) => !taps.some(({ studentId }) => studentId === id));

/** The visits at which somebody has yet to get on or off, from the van's last one onwards. */
export function visitsToMake(trip: WatchedTrip, progress: readonly Presence[]): WatchedVisit[] {
  return trip.visits.filter((visit) => {
    const last = progress.findLast((it) => it.visit.routeId === visit.routeId)?.visit;
    const isBehind = last && comesBefore(visit, last) && !visit.guessed && !last.guessed;
    return !isBehind && (hasDropOff(trip, visit) || hasPickUp(trip, visit));
  });
}
