import type { Ride } from '../../contract/roster-entities.ts';
import type { ImportedVan } from '../../contract/roster-files.ts';
import type { WeekRun } from '../../contract/week.ts';
import { weekdayOf, type Day } from '../../seoul-time.ts';
import { loadOf } from '../../timetable/seats.ts';
import { byDeparture } from '../../timetable/times.ts';
import { daysOfWeek } from '../../timetable/week-days.ts';
import { EVERY_DAY } from '../../timetable/weekdays.ts';
import { byId, type RouteRecord, type TimetableRecord } from './records.ts';

const byNumber = new Intl.Collator('ko', { numeric: true });

function runsOf(route: RouteRecord, rides: readonly Ride[], days: readonly Day[]): WeekRun[] {
  const riders = rides.map(({ weekdays, direction, visitId, weekdaysStated }) => ({
    weekdays,
    direction: direction ?? route.direction,
    visitId,
    stated: weekdaysStated,
  }));
  return days.flatMap((day) => {
    const weekday = weekdayOf(day);
    const riding = riders.filter(({ weekdays }) => weekdays.includes(weekday));
    if (riding.length === 0) return [];
    const load = loadOf({ route, visits: route.visits }, riding);
    return { day, departureTime: route.departureTime, ...load };
  });
}

/** What a preview shows of a timetable: a usual week, dated like the one that holds `day`. */
export function weekOf(
  timetable: TimetableRecord,
  students: readonly { rides: readonly Ride[] }[],
  before: TimetableRecord,
  day: Day,
): { vans: ImportedVan[]; children: number[] } {
  const days = daysOfWeek(day);
  const knownVehicles = byId(before.vehicles);
  const vehicles = timetable.vehicles.toSorted((a, b) => byNumber.compare(a.name, b.name));
  const routesOf = Map.groupBy(timetable.routes.toSorted(byDeparture), (it) => it.vehicleId);
  const ridesOf = Map.groupBy(
    students.flatMap(({ rides }) => rides),
    ({ routeId }) => routeId,
  );
  const vans = [...vehicles, null].map((vehicle) => ({
    vehicle,
    isNew: vehicle !== null && !knownVehicles.has(vehicle.id),
    routes: (routesOf.get(vehicle?.id ?? null) ?? []).map((route) => ({
      id: route.id,
      name: route.name,
      runs: runsOf(route, ridesOf.get(route.id) ?? [], days),
    })),
  }));
  return {
    vans: vans.filter(({ routes }) => routes.length > 0),
    children: EVERY_DAY.map(
      (weekday) =>
        students.filter(({ rides }) => rides.some((it) => it.weekdays.includes(weekday))).length,
    ),
  };
}
