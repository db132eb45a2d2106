import type { Board } from '../contract/board.ts';
import type { Trip } from '../contract/trips.ts';
import { millisOf, type Moment } from '../seoul-time.ts';
import { tripFactsOn } from './foresee/trip-facts.ts';
import { hasChildrenToCollect } from './route-line.ts';
import { isActive, isOver, vanOf } from './trip-rules.ts';

interface UndoneNoShow {
  noShowAt: Moment;
  /** The trip's runs, with the child expected again. */
  runs: readonly Board[];
  /** At least the recent trips of its van and its routes. */
  trips: readonly Trip[];
}

/** Not so a trip that a person has closed. */
function endedAtATap({ endedAt }: Trip, { noShowAt, runs }: UndoneNoShow): boolean {
  const tapTimes = runs
    .flatMap(({ students }) => students.flatMap(({ statusEvent }) => statusEvent ?? []))
    .filter(({ type }) => type === 'no_show' || type === 'alighting')
    .map(({ occurredAt }) => occurredAt);
  return endedAt !== null && [noShowAt, ...tapTimes].map(millisOf).includes(millisOf(endedAt));
}

const hasSuccessor = (trip: Trip, { trips }: UndoneNoShow): boolean =>
  trips
    .filter((other) => isActive(other) || millisOf(other.startedAt) > millisOf(trip.startedAt))
    .some(
      (other) =>
        vanOf(other) === vanOf(trip) || other.routeIds.some((id) => trip.routeIds.includes(id)),
    );

/** Whether an ended trip would still be under way, had a no-show never been tapped. */
export function goesOnAgain(trip: Trip, undone: UndoneNoShow, now: Moment): boolean {
  const { runs } = undone;
  if (!endedAtATap(trip, undone) || hasSuccessor(trip, undone)) return false;
  if (!runs.some((run) => hasChildrenToCollect(run, run.students))) return false;
  const [underWay] = tripFactsOn(runs, [{ ...trip, state: 'active', endedAt: null }], []);
  return underWay !== undefined && !isOver(underWay, runs, now);
}
