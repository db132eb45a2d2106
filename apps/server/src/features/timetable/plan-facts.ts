import type { Vehicle } from '@pickup/core/contract/academy';
import type { DaySpan } from '@pickup/core/contract/day-span';
import type { DayException } from '@pickup/core/contract/roster-entities';
import type { Crews } from '@pickup/core/timetable/crew';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { readTogether } from '../../db/read-together.ts';
import { byName } from './by-name.ts';

/** The exceptions of these days, the oldest first. */
export async function loadExceptions(db: Db, { fromDay, toDay }: DaySpan): Promise<DayException[]> {
  const { exceptions } = await readTogether(db, {
    exceptions: sql<DayException>`
      select * from standing_exception where to_day >= ${fromDay} and from_day <= ${toDay}
      order by created_at`,
  });
  return exceptions;
}

export type FleetVehicle = Omit<Vehicle, 'version' | 'driverId'>;

export interface Fleet extends Crews {
  vehicles: FleetVehicle[];
}

/** Every vehicle, since a past run may name a removed one, and these days' substitutes. */
export async function loadFleet(db: Db, { fromDay, toDay }: DaySpan): Promise<Fleet> {
  const { vehicles, substitutes } = await readTogether(db, {
    vehicles: sql<FleetVehicle>`
      select id, name, plate, driver_name, seats, array(
        select user_id from crew_member where vehicle_id = vehicle.id and duty = 'chaperone'
      ) as chaperone_ids
      from vehicle`,
    substitutes: sql<Crews['substitutes'][number]>`
      select route_id, user_id, day from assignment where day between ${fromDay} and ${toDay}`,
  });
  return { vehicles: vehicles.sort(byName), substitutes };
}
