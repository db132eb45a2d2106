import { ApiError, found } from '../../api-error.ts';
import type { Ride, Route } from '../../contract/roster-entities.ts';
import { addDays, type Day } from '../../seoul-time.ts';
import { covers, laterOf, timetableOn, turningDays, type Dated } from '../calendar.ts';
import { alike, type Carried, type Edit } from './edit.ts';
import { counterpartFinder, followersOn, type Lined } from './followers.ts';
import { carryWeek, meaningOf } from './week.ts';

/** A child's usual week from one day until their next period. */
interface Period {
  fromDay: Day;
  rides: Ride[];
}

export const ridesOn = <Known extends Ride>(rides: readonly Known[], day: Day): Known[] =>
  rides.filter((ride) => covers(ride, day));

/** The rides with their periods' dates. The first period reaches back, and the last has no end. */
function withDates(periods: readonly Period[]): Ride[] {
  const distinct = periods.filter(({ rides }, index) => {
    const previous = periods[index - 1];
    return !previous || !alike(meaningOf(previous.rides), meaningOf(rides));
  });
  return distinct.flatMap((period, index) => {
    const next = distinct[index + 1];
    const fromDay = index === 0 ? null : period.fromDay;
    const toDay = next ? addDays(next.fromDay, -1) : null;
    return period.rides.map((ride) => ({ ...ride, fromDay, toDay }));
  });
}

export interface Outlook {
  timetables: readonly Dated[];
  /** Those of the timetables to come, and any other that a ride names. */
  routes: readonly Lined<Route>[];
  today: Day;
  /** The day from which edits hold. */
  fromDay: Day;
}

export interface EditedRides {
  /** In the timetable of `fromDay` and all that follow it. */
  rides: Ride[];
  /** Where the edit does not hold in whole. */
  misses: { timetableId: string; fromDay: Day }[];
}

/** Gives the way to edit a child's week from one day on, through all that is planned after it. */
export function rideEditor(
  outlook: Outlook,
): (known: readonly Ride[], edit: Edit<Ride[]>) => EditedRides {
  const { timetables, today, fromDay } = outlook;
  const routes = new Map(outlook.routes.map((route) => [route.id, route]));
  const counterpartOf = counterpartFinder(outlook.routes);
  const edited = found(timetableOn(timetables, fromDay));
  const reached = [{ ...edited, relation: 'successor' }, ...followersOn(timetables, fromDay)];
  // Whoever prepares a vacation expects the term after it to stay as it is.
  const isBeingPrepared = laterOf(today, edited.fromDay) > today;

  const isIn = ({ id }: Dated, { routeId }: Ride): boolean =>
    routes.get(routeId)?.timetableId === id;
  const stopOf = ({ visitId }: Ride, route?: Route): string | undefined =>
    route?.visits.find(({ id }) => id === visitId)?.stopId;

  /** A ride for which the timetable has no place stays on its own route. */
  function movedTo({ id }: Dated, ride: Ride): Ride {
    const route = counterpartOf(ride.routeId, id);
    const stop = stopOf(ride, routes.get(ride.routeId));
    return route && (stopOf(ride, route) ?? stop) === stop ? { ...ride, routeId: route.id } : ride;
  }

  function carryTo(timetable: Dated, edit: Edit<Ride[]>, period: Period): Carried<Ride[]> {
    const moved = {
      before: edit.before.map((ride) => movedTo(timetable, ride)),
      after: edit.after.map((ride) => movedTo(timetable, ride)),
    };
    return carryWeek(moved, period.rides, {
      routes,
      fits: (ride) => isIn(timetable, ride),
      overrules: timetable.id === edited.id && period.fromDay === fromDay,
    });
  }

  function periodsIn(timetable: Dated, known: readonly Ride[]): Period[] {
    const own = known.filter((ride) => isIn(timetable, ride));
    const firstDay = laterOf(today, timetable.fromDay);
    const days = [firstDay, ...turningDays([...own, { fromDay }], firstDay)];
    return days.map((day) => ({ fromDay: day, rides: ridesOn(own, day) }));
  }

  return (known, asTyped) => {
    const before = ridesOn(known, fromDay).filter((ride) => isIn(edited, ride));
    const { value: after, missed } = carryTo(edited, asTyped, { fromDay, rides: before });
    if (missed) throw new ApiError('differs_on_that_day');

    const misses: EditedRides['misses'] = [];
    const rides = reached.flatMap((timetable) => {
      const resumes = timetable.relation === 'resumption';
      const periods = periodsIn(timetable, known).map((period) => {
        if (period.fromDay < fromDay || (resumes && isBeingPrepared)) return period;
        const carried = carryTo(timetable, { before, after }, period);
        const withheld = resumes && !alike(meaningOf(carried.value), meaningOf(period.rides));
        if (carried.missed || withheld) {
          misses.push({ timetableId: timetable.id, fromDay: period.fromDay });
        }
        return resumes ? period : { ...period, rides: carried.value };
      });
      return withDates(periods);
    });
    return { rides, misses };
  };
}
