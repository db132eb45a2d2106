// Answers brought up to date without being fetched whole.
import type { Standing } from '../contract/board.ts';
import type { Delivered, RouteChange } from '../contract/live.ts';
import { TODAY_INTERVAL } from './intervals.ts';
import type { Notice } from '../contract/notice.ts';
import type { Today, TodayRider, TodayRun, TodayRuns, Van } from '../contract/today.ts';
import { comesAfter } from '../runs/standing.ts';
import { isOnRoad } from '../runs/trip-rules.ts';
import { millisOf, seoulTime } from '../seoul-time.ts';

export const withDelivery = (notices: readonly Notice[], delivered: Delivered): Notice[] =>
  notices.map((notice) =>
    notice.id === delivered.id ? { ...notice, status: delivered.status, failReason: null } : notice,
  );

const isDue = ({ departureTime, seats }: TodayRun, { asOf }: Today): boolean =>
  (!departureTime || departureTime <= seoulTime(asOf)) &&
  seats.some(({ standing }) => standing === 'waiting');

/** The routes whose runs the clock alone can soon change: those on the road, and those that should be. */
export const routesInMotion = (today: Today): string[] =>
  today.runs.filter((run) => isOnRoad(run) || isDue(run, today)).map(({ route }) => route.id);

const UNEXPLAINED: readonly Standing[] = ['missed', 'no_show', 'did_not_ride'];

/** Whether Today could show this run otherwise after a tap on another that shares its van or a child. */
function hangsOnOthers(run: TodayRun, today: Today): boolean {
  if (isOnRoad(run) || isDue(run, today) || run.van.uncheckedTrip) return true;
  if (run.seats.some(({ standing }) => UNEXPLAINED.includes(standing))) return true;

  // Its time has not come, but a child may ride another van in its place.
  const awaited = new Set(
    run.seats
      .filter(({ standing }) => standing === 'waiting' || standing === 'moved')
      .map((it) => it.studentId),
  );
  return today.runs.some(({ seats }) =>
    seats.some(({ studentId, carriedBy }) => carriedBy && awaited.has(studentId)),
  );
}

/** Whether Today has to fetch the run that a change names. Most of a van's other loops need not be. */
export function outdatesRun(
  today: Today | undefined,
  { routeId, kind, indirect }: Partial<RouteChange>,
): boolean {
  if (kind !== 'run') return false;
  const run = today?.runs.find(({ route }) => route.id === routeId);
  return !indirect || !today || !run || hangsOnOthers(run, today);
}

const standingOn = (run: TodayRun | undefined, studentId: string): Standing | undefined =>
  run?.seats.find((seat) => seat.studentId === studentId)?.standing;

/** Today's runs that still await a child who has set out on this later one, by `setOutAt` at the latest. */
function overtakenBy(run: TodayRun, today: Today, setOutAt: string): TodayRun[] {
  const shown = today.runs.find(({ route }) => route.id === run.route.id);
  const tapped = run.seats.filter((it) => it.standing !== standingOn(shown, it.studentId));
  const isOvertaken = (seat: TodayRider, { departureTime }: TodayRun): boolean =>
    seat.standing === 'waiting' &&
    tapped.some(
      ({ studentId, direction }) =>
        studentId === seat.studentId &&
        comesAfter(
          { direction, departureTime: run.departureTime, setOutAt },
          { ...seat, day: today.day, departureTime },
        ),
    );
  return today.runs.filter((other) => other.seats.some((seat) => isOvertaken(seat, other)));
}

/** Today's runs that are back on the road, because the trip that they share with this one has reopened. */
const reopenedWith = (run: TodayRun, today: Today): TodayRun[] =>
  isOnRoad(run)
    ? today.runs.filter((other) => other.trip?.id === run.trip?.id && !isOnRoad(other))
    : [];

/** undefined if more may have changed than these runs can tell, such as the day or the list of vans. */
export function withRuns(today: Today, { day, asOf, runs }: TodayRuns): Today | undefined {
  const isListed = (vehicleId?: string | null): boolean =>
    !vehicleId || today.vehicles.some(({ id }) => id === vehicleId);
  function fits({ route, vehicleId, trip }: TodayRun): boolean {
    const shown = today.runs.find((run) => run.route.id === route.id);
    // A tap also names its children's routes in other timetables.
    if (!shown) return trip?.state !== 'active';
    return shown.vehicleId === vehicleId && isListed(trip?.vehicleId);
  }
  const isSoonAfter = Math.abs(millisOf(asOf) - millisOf(today.asOf)) < 2 * TODAY_INTERVAL;
  if (day !== today.day || !isSoonAfter || !runs.every(fits)) return undefined;

  const newer = new Map(runs.map((run) => [run.route.id, run]));
  const affected = runs.flatMap((run) => [
    ...overtakenBy(run, today, asOf),
    ...reopenedWith(run, today),
  ]);
  if (affected.some(({ route }) => !newer.has(route.id))) return undefined;
  return { ...today, asOf, runs: today.runs.map((run) => newer.get(run.route.id) ?? run) };
}

/** Vans keep their order: one whose trip has ended goes, and one that has set out comes last. */
export function withVans(listed: readonly Van[], { runs, vans }: TodayRuns): Van[] {
  const isOfRuns = ({ routeId }: Van): boolean => runs.some(({ route }) => route.id === routeId);
  const sameIn = (van: Van, others: readonly Van[]): Van | undefined =>
    others.find(({ tripId }) => tripId === van.tripId);
  const kept = listed.flatMap((van) => sameIn(van, vans) ?? (isOfRuns(van) ? [] : van));
  return [...kept, ...vans.filter((van) => !sameIn(van, listed))];
}
