import type { Direction, Ride } from '../../contract/roster-entities.ts';
import type { ImportedRoute } from '../../contract/roster-files.ts';
import { EVERY_DAY } from '../../timetable/weekdays.ts';
import { byId, type TimetableRecord } from './records.ts';

/** What a preview shows of a timetable: each route's load, and each day's children. */
export function weekOf(
  timetable: TimetableRecord,
  students: readonly { rides: readonly Ride[] }[],
  before: TimetableRecord,
): { routes: ImportedRoute[]; children: number[] } {
  const vehicles = byId(timetable.vehicles);
  const knownVehicles = byId(before.vehicles);
  const ridesOf = Map.groupBy(
    students.flatMap(({ rides }) => rides),
    ({ routeId }) => routeId,
  );
  const routes = timetable.routes.map((route) => {
    const vehicle = vehicles.get(route.vehicleId ?? '');
    const seatsUsed = EVERY_DAY.map((day) => {
      const riding = ridesOf.get(route.id)?.filter(({ weekdays }) => weekdays.includes(day)) ?? [];
      const going = (way: Direction | null): number =>
        riding.filter(({ direction }) => (direction ?? route.direction) === way).length;
      return going(null) + Math.max(going('to_academy'), going('from_academy'));
    });
    return {
      ...route,
      vehicleName: vehicle?.name ?? '',
      vehicleIsNew: vehicle !== undefined && !knownVehicles.has(vehicle.id),
      seats: vehicle?.seats ?? null,
      seatsUsed,
    };
  });
  const order = ({ vehicleName, departureTime, name }: ImportedRoute): string =>
    [vehicleName, departureTime, name].join(' ');
  const collator = new Intl.Collator('ko', { numeric: true });
  return {
    routes: routes.sort((a, b) => collator.compare(order(a), order(b))),
    children: EVERY_DAY.map(
      (day) =>
        students.filter(({ rides }) => rides.some(({ weekdays }) => weekdays.includes(day))).length,
    ),
  };
}
