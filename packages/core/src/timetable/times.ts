import type { Route, Visit } from '../contract/roster-entities.ts';

const MINUTES_PER_DAY = 24 * 60;

const digitAt = (text: string, index: number): number => text.charCodeAt(index) - '0'.charCodeAt(0);

/** `HH:MM` as minutes since midnight. A week's plan asks this of thousands of visits. */
export const minutesOf = (time: string): number =>
  600 * digitAt(time, 0) + 60 * digitAt(time, 1) + 10 * digitAt(time, 3) + digitAt(time, 4);

export function addMinutes(time: string, minutes: number): string {
  const total =
    (((minutesOf(time) + minutes) % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  return `${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`;
}

/** How long after one time another comes, by the nearer way round the clock: negative if before. */
export function minutesAfter(earlier: string, later: string): number {
  const ahead = (minutesOf(later) - minutesOf(earlier) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return ahead < MINUTES_PER_DAY / 2 ? ahead : ahead - MINUTES_PER_DAY;
}

type Departing = Pick<Route, 'departureTime'>;

/** The order of the day. What has no time comes last. */
export const byDeparture = (a: Departing, b: Departing): number =>
  minutesOf(a.departureTime ?? '24:00') - minutesOf(b.departureTime ?? '24:00');

/** A departure as screens and paper show it: an estimate has a question mark. */
export const formatDeparture = (time: string | null, stated: boolean): string =>
  time && !stated ? `${time}?` : (time ?? '');

export const departureLabel = (
  run: Departing & { route: Pick<Route, 'departureStated'> },
): string => formatDeparture(run.departureTime, run.route.departureStated);

export const departureOn = (
  route: Pick<Route, 'departureTime' | 'weekdayTimes'>,
  weekday: number,
): string | null =>
  route.weekdayTimes.find((it) => it.weekday === weekday)?.departureTime ?? route.departureTime;

export function delayVisits(visits: readonly Visit[], minutes: number): Visit[] {
  if (minutes === 0) return [...visits];
  return visits.map((visit) => ({
    ...visit,
    plannedTime: visit.plannedTime && addMinutes(visit.plannedTime, minutes),
  }));
}

/** Visits keep their distance from the departure when it moves. */
export function shiftVisits(
  visits: readonly Visit[],
  fromDeparture: string | null,
  toDeparture: string | null,
): Visit[] {
  const shift =
    fromDeparture && toDeparture ? minutesOf(toDeparture) - minutesOf(fromDeparture) : 0;
  return delayVisits(visits, shift);
}
