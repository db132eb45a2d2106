import type { Route } from '../../contract/roster-entities.ts';
import type { Day } from '../../seoul-time.ts';
import { spellsFrom, type Dated } from '../calendar.ts';

/**
 * How a later timetable stands to one that is edited. A `successor` takes its place, and takes over
 * every edit. An `interruption`, such as a vacation's, takes over edits to the routes that it has.
 * A `resumption` follows an interruption, whose edits may have been meant for that time alone.
 */
type Relation = 'successor' | 'interruption' | 'resumption';

export interface Follower extends Dated {
  relation: Relation;
}

function relationOf(later: Dated, edited: Dated): Relation {
  if (later.toDay === edited.toDay) return 'successor';
  const endsSooner = later.toDay !== null && (edited.toDay === null || later.toDay < edited.toDay);
  return endsSooner ? 'interruption' : 'resumption';
}

/** The other timetables that will be in force after the one of a day. */
export function followersOn(timetables: readonly Dated[], day: Day): Follower[] {
  const [edited, ...later] = new Set(spellsFrom(timetables, day).map(({ timetable }) => timetable));
  return edited ? later.map((it) => ({ ...it, relation: relationOf(it, edited) })) : [];
}

/** A route and its copies in other timetables, its counterparts, share a lineage. */
export type Lined<Part> = Part & { lineageId: string };

type RouteIdentity = Lined<Pick<Route, 'id' | 'timetableId'>>;

export type CounterpartFinder<Known> = (routeId: string, timetableId: string) => Known | undefined;

/** In its own timetable, a route's counterpart is itself. */
export function counterpartFinder<Known extends RouteIdentity>(
  routes: readonly Known[],
): CounterpartFinder<Known> {
  const lineages = new Map(routes.map(({ id, lineageId }) => [id, lineageId]));
  const members = new Map(routes.map((it) => [it.timetableId + it.lineageId, it]));
  return (routeId, timetableId) => members.get(timetableId + (lineages.get(routeId) ?? ''));
}
