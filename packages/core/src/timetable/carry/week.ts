import type { Ride, Route } from '../../contract/roster-entities.ts';
import { inWeekOrder } from '../weekdays.ts';
import { alike, carry, type Carried, type Edit } from './edit.ts';

/** The routes of one timetable, by id. */
type Routes = ReadonlyMap<string, Pick<Route, 'direction'>>;

const placeOf = ({ routeId, visitId, stopName, direction }: Ride): string =>
  [routeId, visitId ?? stopName, direction].join();

/** Equal for two lists that mean the same rides. */
export const meaningOf = (rides: readonly Ride[]): string[] =>
  rides.map((ride) => [placeOf(ride), ride.weekdays, ride.weekdaysStated].join()).sort();

/** A leg is one way on one weekday, such as Monday's ride home. */
function legsOf(rides: readonly Ride[], routes: Routes): Map<string, Ride[]> {
  const daily = rides.flatMap((ride) => ride.weekdays.map((day) => ({ ...ride, weekdays: [day] })));
  return Map.groupBy(daily, ({ weekdays, direction, routeId }) =>
    [weekdays, direction ?? routes.get(routeId)?.direction].join(),
  );
}

/** Rides that differ only in their weekdays are one. */
export function joinWeekdays(rides: readonly Ride[]): Ride[] {
  const joined = new Map<string, Ride>();
  for (const ride of rides) {
    const twin = joined.get(placeOf(ride)) ?? ride;
    joined.set(placeOf(ride), {
      ...ride,
      weekdays: inWeekOrder([...twin.weekdays, ...ride.weekdays]),
      weekdaysStated: twin.weekdaysStated && ride.weekdaysStated,
    });
  }
  return [...joined.values()];
}

function meetsARunTwice(rides: readonly Ride[]): boolean {
  const runs = rides.flatMap(({ routeId, weekdays }) => weekdays.map((day) => `${routeId} ${day}`));
  return new Set(runs).size < runs.length;
}

interface Carrying {
  /** Of every route that the rides name. */
  routes: Routes;
  /** Whether the later week's timetable has a place for a ride. */
  fits: (ride: Ride) => boolean;
  /** The edit is meant for this very week, so it also replaces legs that were planned otherwise. */
  overrules: boolean;
}

/** Carries an edit of a child's week to a later week of theirs, leg by leg. */
export function carryWeek(
  edit: Edit<Ride[]>,
  later: Ride[],
  { routes, fits, overrules }: Carrying,
): Carried<Ride[]> {
  const before = legsOf(edit.before, routes);
  const after = legsOf(edit.after, routes);
  const planned = legsOf(later, routes);

  function carryLeg(leg: string): Carried<Ride[]> {
    const [own, wanted] = [planned.get(leg) ?? [], after.get(leg) ?? []];
    const meant = { before: meaningOf(before.get(leg) ?? []), after: meaningOf(wanted) };
    if (alike(meant.before, meant.after)) return { value: own, missed: false };
    const missed = !wanted.every(fits) || (!overrules && carry(meant, meaningOf(own)).missed);
    return { value: missed ? own : wanted, missed };
  }

  const legs = Array.from(new Set([...after.keys(), ...planned.keys()]), carryLeg);
  const rides = joinWeekdays(legs.flatMap(({ value }) => value));
  if (meetsARunTwice(rides) && !meetsARunTwice(edit.after)) return { value: later, missed: true };
  return { value: rides, missed: legs.some(({ missed }) => missed) };
}
