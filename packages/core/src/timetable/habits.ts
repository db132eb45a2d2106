import type { Route, Visit } from '../contract/roster-entities.ts';
import type { RouteHabits } from '../contract/routes.ts';
import { median } from '../forecast/statistics.ts';
import { MINUTE, millisOf, seoulMoment, type Day, type Moment } from '../seoul-time.ts';
import { addMinutes, minutesOf } from './times.ts';

/** A run that was made, with the first tap at each visit, by the visit's id. */
export interface PastRun {
  day: Day;
  departureTime: string | null;
  firstTaps: ReadonlyMap<string, Moment>;
}

export const RUNS_TO_JUDGE_BY = 15;
const FEWEST_RUNS = 3;
/** The share of runs that must agree. Now and then a crew taps late. */
const AGREEMENT = 0.75;
/** Minutes either way within which two times count as the same. */
const LEEWAY = 3;

const isUsual = (runsAgree: readonly boolean[]): boolean =>
  runsAgree.length >= FEWEST_RUNS &&
  runsAgree.filter(Boolean).length >= AGREEMENT * runsAgree.length;

/** When the van usually comes, by the route's departure as it is now; null if it has no such time. */
function usualTimeAt(visit: Visit, route: Route, runs: readonly PastRun[]): string | null {
  const minutesIn = runs.flatMap(({ day, departureTime, firstTaps }) => {
    const tap = firstTaps.get(visit.id);
    if (!tap || (departureTime === null) !== (route.departureTime === null)) return [];
    return (millisOf(tap) - millisOf(seoulMoment(day, departureTime ?? undefined))) / MINUTE;
  });
  const middle = median(minutesIn);
  if (!isUsual(minutesIn.map((minutes) => Math.abs(minutes - middle) <= LEEWAY))) return null;
  return addMinutes(route.departureTime ?? '00:00', Math.floor(middle));
}

/** For each run that tapped at both, and not in one send, whether `first` came first. */
const sequencesOf = (first: Visit, second: Visit, runs: readonly PastRun[]): boolean[] =>
  runs.flatMap(({ firstTaps }) => {
    const [a, b] = [firstTaps.get(first.id), firstTaps.get(second.id)];
    return a && b && millisOf(a) !== millisOf(b) ? millisOf(a) < millisOf(b) : [];
  });

/** The order in which these visits are driven; null unless the runs show every step of it. */
function drivenOrder(visits: readonly Visit[], runs: readonly PastRun[]): Visit[] | null {
  function precedes(a: Visit, b: Visit): boolean {
    const seen = sequencesOf(a, b, runs);
    // Where the runs say too little, a person's word stands.
    const stated = a.orderStated && b.orderStated && visits.indexOf(a) < visits.indexOf(b);
    return seen.length < FEWEST_RUNS ? stated : isUsual(seen);
  }

  const order: Visit[] = [];
  const left = new Map(visits.map((visit) => [visit, visits.filter((it) => precedes(it, visit))]));
  while (left.size > 0) {
    const ready = [...left].filter(([, earlier]) => !earlier.some((it) => left.has(it)));
    const [next, ...rivals] = ready.map(([visit]) => visit);
    if (!next || rivals.length > 0) return null;
    order.push(next);
    left.delete(next);
  }
  return order;
}

export interface Habits extends RouteHabits {
  /** The visits whose place was a guess, and which the runs bear out. */
  borneOutIds: string[];
}

/** What a route's latest runs say of its times and of its order. */
export function habitsOf(route: Route, runs: readonly PastRun[]): Habits {
  const usualTimes = route.visits.flatMap((visit) => {
    const [time, planned] = [usualTimeAt(visit, route, runs), visit.plannedTime];
    const asPlanned = time && planned && Math.abs(minutesOf(time) - minutesOf(planned)) < LEEWAY;
    return time && !asPlanned ? { visitId: visit.id, time } : [];
  });

  const isKnown = ({ id, orderStated }: Visit): boolean =>
    orderStated || runs.filter(({ firstTaps }) => firstTaps.has(id)).length >= FEWEST_RUNS;
  const known = route.visits.filter(isKnown);
  const driven = drivenOrder(known, runs) ?? [];
  if (driven.every((visit, index) => visit === known[index])) {
    const borneOutIds = driven.filter(({ orderStated }) => !orderStated).map(({ id }) => id);
    return { usualTimes, usualOrder: null, borneOutIds };
  }
  return { usualTimes, usualOrder: driven.map(({ id }) => id), borneOutIds: [] };
}
