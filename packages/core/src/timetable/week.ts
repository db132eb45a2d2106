import type { Vehicle } from '../contract/academy.ts';
import type { Route } from '../contract/roster-entities.ts';
import type { PlanWarning, VanWeek, Week } from '../contract/week.ts';
import { timetableOn, type CalendarDay } from './calendar.ts';
import { clashesOn, type CrewedRun } from './clashes.ts';
import { chaperonesOf, type Crews } from './crew.ts';
import { riderLister, type Schedules } from './expected-riders.ts';
import { planRun } from './plan.ts';
import { loadOf, seatWarnings, type Load } from './seats.ts';
import { byDeparture } from './times.ts';

type Van = Pick<Vehicle, 'id' | 'name' | 'seats' | 'chaperoneIds'>;

export interface WeekFacts extends Schedules, Crews {
  calendars: readonly CalendarDay[];
  routes: readonly Route[];
  /** In the order in which to show them. */
  vehicles: readonly Van[];
}

export interface PlannedWeek extends Omit<Week, 'warnings'> {
  warnings: PlanWarning[];
}

interface LoadedRun extends CrewedRun {
  load: Load;
}

function overloadOf({ plan, load }: LoadedRun, vehicles: readonly Van[]): PlanWarning[] {
  const vehicle = vehicles.find(({ id }) => id === plan.vehicleId);
  return seatWarnings(plan.route.id, { day: plan.day, ...load }, vehicle);
}

function weekOfVan(vehicle: Van | null, runs: readonly LoadedRun[]): VanWeek {
  const own = runs.filter(({ plan }) => plan.vehicleId === (vehicle?.id ?? null));
  const byRoute = Map.groupBy(own, ({ plan }) => plan.route);
  const routes = [...byRoute]
    .sort(([a], [b]) => byDeparture(a, b))
    .map(([{ id, name }, ofRoute]) => ({
      id,
      name,
      runs: ofRoute
        .filter(({ riders }) => riders.length > 0)
        .map(({ plan, load }) => ({ day: plan.day, departureTime: plan.departureTime, ...load })),
    }));
  return {
    vehicle: vehicle && { id: vehicle.id, name: vehicle.name, seats: vehicle.seats },
    routes,
  };
}

function countChildren(runs: readonly LoadedRun[]): number {
  const children = new Set<string>();
  for (const { riders } of runs) {
    for (const { studentId } of riders) children.add(studentId);
  }
  return children.size;
}

/** Some days' runs, van by van, with all that is planned for them and cannot be done. */
export function planWeek(facts: WeekFacts): PlannedWeek {
  const { calendars, routes, vehicles } = facts;
  const ridersOf = riderLister(facts);
  const days = calendars.map((calendar) => {
    const runs = routes
      .map((route) => planRun(route, calendar))
      .filter(({ scheduled }) => scheduled)
      .map((plan): LoadedRun => {
        const riders = ridersOf(plan);
        const chaperoneIds = chaperonesOf(plan, facts);
        return { plan, riders, chaperoneIds, load: loadOf(plan, riders) };
      });
    return { ...calendar, runs };
  });
  const allRuns = days.flatMap(({ runs }) => runs);

  return {
    days: days.map(({ day, closed, timetables, runs }) => ({
      day,
      closed,
      timetableId: timetableOn(timetables, day)?.id ?? null,
      children: countChildren(runs),
    })),
    vans: [...vehicles, null]
      .map((vehicle) => weekOfVan(vehicle, allRuns))
      .filter((van) => van.routes.length > 0),
    warnings: days.flatMap(({ day, runs }) => [
      ...runs.flatMap((run) => overloadOf(run, vehicles)),
      ...clashesOn(day, runs),
    ]),
  };
}
