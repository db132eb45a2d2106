import { found } from '@pickup/core/api-error';
import type { Confirmation, RecordChoice, SafetyRecord } from '@pickup/core/contract/safety';
import { daysOf, firstDayOf, lastDayOf, type Quarter } from '@pickup/core/quarter';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { isOnRecord, selectTrips } from '../runs/index.ts';

type Vehicle = Selectable<Tables['vehicle']>;

const during = (quarter: Quarter): RawBuilder<boolean> =>
  sql`day between ${firstDayOf(quarter)} and ${lastDayOf(quarter)}`;

const inService = ({ createdAt, deletedAt }: Vehicle, fromDay: Day, toDay = fromDay): boolean =>
  seoulDay(createdAt) <= toDay && (deletedAt === null || fromDay <= seoulDay(deletedAt));

/** A vehicle under the names and plates that it had on these trips. */
function asDriven(vehicle: Vehicle, trips: { vehicleName: string; plate: string }[]): Vehicle {
  const listed = (values: string[]): string => [...new Set(values.filter(Boolean))].join(', ');
  return {
    ...vehicle,
    name: listed(trips.map(({ vehicleName }) => vehicleName)) || vehicle.name,
    plate: listed(trips.map(({ plate }) => plate)) || vehicle.plate,
  };
}

/** null stands for the trips that had no vehicle. */
export async function vehiclesOnRecord(db: Db, quarter: Quarter): Promise<(Vehicle | null)[]> {
  const [vehicles, driven] = await Promise.all([
    db.selectFrom('vehicle').selectAll().orderBy('name').execute(),
    db
      .selectFrom('trip')
      .select(['vehicleId', 'vehicleName', 'plate'])
      .where(during(quarter))
      .where(isOnRecord)
      .groupBy(['vehicleId', 'vehicleName', 'plate'])
      .orderBy(sql`min(started_at)`)
      .execute(),
  ]);
  const drivenAs = Map.groupBy(driven, ({ vehicleId }) => vehicleId);
  const onRecord = vehicles
    .filter((it) => drivenAs.has(it.id) || inService(it, firstDayOf(quarter), lastDayOf(quarter)))
    .map((vehicle) => asDriven(vehicle, drivenAs.get(vehicle.id) ?? []));
  return drivenAs.has(null) ? [...onRecord, null] : onRecord;
}

const confirmation = (at: string | null, byName: string | null): Confirmation =>
  at === null ? null : { at, byName: byName ?? '' };

export async function loadRecord(
  db: Db,
  { quarter, vehicleId }: RecordChoice,
  today: Day,
): Promise<SafetyRecord> {
  const [academy, vehicle, closures, trips] = await Promise.all([
    db.selectFrom('academy').select('name').executeTakeFirstOrThrow(),
    vehicleId
      ? db
          .selectFrom('vehicle')
          .selectAll()
          .where('id', '=', vehicleId)
          .executeTakeFirst()
          .then(found)
      : null,
    db.selectFrom('closureDay').select('day').where(during(quarter)).execute(),
    selectTrips(db)
      .select(['plate', 'driverName', 'beltsConfirmedByName', 'emptyConfirmedByName'])
      .where(during(quarter))
      .where(isOnRecord)
      .where('vehicleId', 'is not distinct from', vehicleId ?? null)
      .orderBy('startedAt')
      .execute(),
  ]);

  const recorded = trips.map((trip) => ({
    ...trip,
    belts: confirmation(trip.beltsConfirmedAt, trip.beltsConfirmedByName),
    emptyVan: confirmation(trip.emptyConfirmedAt, trip.emptyConfirmedByName),
  }));
  const tripsOn = Map.groupBy(recorded, ({ day }) => day);
  const lines = daysOf(quarter).flatMap((day) => {
    // Only a day that is over, and on which the vehicle was registered here, is known to be idle.
    const idle = vehicle && day < today && inService(vehicle, day) ? [null] : [];
    const closed = closures.some((closure) => closure.day === day);
    return (tripsOn.get(day) ?? idle).map((trip) => ({ day, closed, trip }));
  });
  return {
    academyName: academy.name,
    quarter,
    vehicle: vehicle && asDriven(vehicle, trips),
    lines,
  };
}
