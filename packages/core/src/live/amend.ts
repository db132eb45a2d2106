// Answers brought up to date without being fetched whole.
import { TODAY_INTERVAL, type Delivered } from '../contract/live.ts';
import type { Notice } from '../contract/notice.ts';
import type { Today, TodayRun, TodayRuns, Van } from '../contract/today.ts';
import { millisOf, seoulTime } from '../seoul-time.ts';

export const withDelivery = (notices: readonly Notice[], delivered: Delivered): Notice[] =>
  notices.map((notice) =>
    notice.id === delivered.id ? { ...notice, status: delivered.status, failReason: null } : notice,
  );

/** The routes whose runs the clock alone can soon change: those on the road, and those that should be. */
export function routesInMotion({ asOf, runs }: Today): string[] {
  const isDue = ({ departureTime, seats }: TodayRun): boolean =>
    (!departureTime || departureTime <= seoulTime(asOf)) &&
    seats.some(({ standing }) => standing === 'waiting');
  return runs
    .filter((run) => run.trip?.state === 'active' || isDue(run))
    .map(({ route }) => route.id);
}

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
