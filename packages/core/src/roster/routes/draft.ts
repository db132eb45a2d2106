import { found } from '../../api-error.ts';
import type { Direction, Ride } from '../../contract/roster-entities.ts';
import { vanIn } from '../sheet/van-words.ts';
import { addTo, NameIndex, recognise } from './name-index.ts';
import type { RouteRecord, TimetableRecord, VehicleRecord } from './records.ts';

/** A copy of a timetable that grows as a file's rides are placed. `tidy` then drops what nobody uses. */
export class TimetableDraft {
  readonly timetable: TimetableRecord;
  readonly newId: () => string;
  readonly #vehicles = new NameIndex<VehicleRecord>();
  readonly #routes = new NameIndex<RouteRecord>();
  readonly #routesById = new Map<string, RouteRecord>();
  readonly #routesByVehicle = new Map<string | null, RouteRecord[]>();

  constructor(before: TimetableRecord, newId: () => string) {
    this.timetable = structuredClone(before);
    this.newId = newId;
    for (const vehicle of this.timetable.vehicles) this.#vehicles.add(vehicle, vehicle.name);
    for (const route of this.timetable.routes) this.#index(route);
  }

  /** Whether a cell names a van and says nothing of which run. */
  isVan(name: string): boolean {
    return vanIn(name) === name || this.#vehicles.find(name).length > 0;
  }

  /** The known vehicle that a van's or a route's name means. */
  findVehicle(name: string): VehicleRecord | undefined {
    return this.#vehicles.find(name)[0] ?? this.#vehicles.find(vanIn(name) ?? name)[0];
  }

  /** As `findVehicle`, but it makes one that is missing. */
  vehicleFor(cell: string): VehicleRecord {
    const name = vanIn(cell) ?? cell;
    let vehicle = this.findVehicle(cell);
    if (!vehicle) {
      vehicle = { id: this.newId(), name, seats: null, importedAs: [] };
      this.timetable.vehicles.push(vehicle);
      this.#vehicles.add(vehicle, name);
    }
    recognise(vehicle, name);
    return vehicle;
  }

  routeOf({ routeId }: Pick<Ride, 'routeId'>): RouteRecord {
    return found(this.#routesById.get(routeId));
  }

  directionOf(ride: Ride): Direction | null {
    return ride.direction ?? this.routeOf(ride).direction;
  }

  routesNamed(name: string): readonly RouteRecord[] {
    return this.#routes.find(name);
  }

  routesOf({ id }: VehicleRecord): readonly RouteRecord[] {
    return this.#routesByVehicle.get(id) ?? [];
  }

  /** A route that is given no name gets one from `tidy`, once its classes and times are known. */
  addRoute(details: Partial<RouteRecord>): RouteRecord {
    const route = {
      id: this.newId(),
      name: '',
      direction: null,
      departureTime: null,
      departureStated: true,
      vehicleId: null,
      bringsClassId: null,
      takesHomeClassId: null,
      importedAs: [],
      visits: [],
      needed: false,
      ...details,
    };
    this.timetable.routes.push(route);
    this.#index(route);
    return route;
  }

  #index(route: RouteRecord): void {
    this.#routesById.set(route.id, route);
    this.#routes.add(route, route.name);
    addTo(this.#routesByVehicle, route.vehicleId, route);
  }
}
