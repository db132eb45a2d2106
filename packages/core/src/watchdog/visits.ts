import type { Board, Rider } from '../contract/board.ts';
import type { Place } from '../contract/trips.ts';
import { momentOfRun, statedTimeOf } from '../runs/lateness.ts';
import { RETURN, routeLine, type LineVisit } from '../runs/route-line.ts';
import { isAwaited } from '../runs/standing.ts';
import { MINUTE } from '../seoul-time.ts';

/** A visit of a run's line, cut down to what stays true from tap to tap. */
export interface WatchedVisit {
  routeId: string;
  key: string;
  /** Its place in its run's driving order. */
  index: number;
  place: Place;
  guessed: boolean;
  /** null unless somebody has stated it. */
  plannedAt: number | null;
  gettingOff: string[];
  gettingOn: string[];
  /** Those of `gettingOn` for whom the van waits, until they are tapped. */
  awaited: string[];
}

/** A class that starts later than this after the last stop says nothing of when the van is back. */
const LONGEST_WAY_BACK = 40 * MINUTE;

const idsOf = (riders: readonly Rider[]): string[] => riders.map(({ id }) => id);

/** Children who have no stop are listed together, but each gets on or off at a place of their own. */
function placesOf(visit: LineVisit): LineVisit[] {
  const { place, stopName, gettingOff, gettingOn } = visit;
  if (place === 'academy' || stopName) return [visit];
  return [
    ...gettingOff.map((rider) => ({ ...visit, key: rider.id, gettingOff: [rider], gettingOn: [] })),
    ...gettingOn.map((rider) => ({ ...visit, key: rider.id, gettingOff: [], gettingOn: [rider] })),
  ];
}

/** A van is due back at the academy by `classStart`, when the class that it brings begins. */
export function watchedVisits(run: Board, classStart: string | null = null): WatchedVisit[] {
  const line = routeLine(run, run.students).flatMap(placesOf);
  const visits = line.map((visit, index) => {
    const time = statedTimeOf(visit, run);
    return {
      routeId: run.route.id,
      key: visit.key,
      index,
      place: visit.place,
      guessed: visit.guessed,
      plannedAt: time === null ? null : momentOfRun(run, time),
      gettingOff: idsOf(visit.gettingOff),
      gettingOn: idsOf(visit.gettingOn),
      awaited: idsOf(visit.gettingOn.filter(isAwaited)),
    };
  });

  const lastStopAt = visits.at(-2)?.plannedAt;
  if (!classStart || !lastStopAt) return visits;
  const plannedAt = momentOfRun(run, classStart);
  if (plannedAt <= lastStopAt || plannedAt - lastStopAt > LONGEST_WAY_BACK) return visits;
  return visits.map((visit) => (visit.key === RETURN ? { ...visit, plannedAt } : visit));
}

/** Whether one visit comes before another on the same run. */
export const comesBefore = (first: WatchedVisit, second: WatchedVisit): boolean =>
  first.routeId === second.routeId && first.index < second.index;
