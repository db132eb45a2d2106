import { found } from '@pickup/core/api-error';
import type { RecordChoice, RecordedTrip, SafetyRecord } from '@pickup/core/contract/safety';
import { daysOf, firstDayOf, lastDayOf, type Quarter } from '@pickup/core/quarter';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';

type Vehicle = Selectable<Tables['vehicle']>;

const during = (quarter: Quarter): RawBuilder<boolean> =>
  sql`day between ${firstDayOf(quarter)} and ${lastDayOf(quarter)}`;

const inService = ({ createdAt, deletedAt }: Vehicle, fromDay: Day, toDay = fromDay): boolean =>
  seoulDay(createdAt) <= toDay && (deletedAt === null || fromDay <= seoulDay(deletedAt));

export async function vehiclesOnRecord(db: Db, quarter: Quarter): Promise<(Vehicle | null)[]> {
  const [vehicles, driven] = await Promise.all([
    db.selectFrom('vehicle').selectAll().orderBy('name').execute(),
    db.selectFrom('trip').select('vehicleId').distinct().where(during(quarter)).execute(),
  ]);
  return [...vehicles, null].filter(
    (vehicle) =>
      driven.some(({ vehicleId }) => vehicleId === (vehicle?.id ?? null)) ||
      (vehicle && inService(vehicle, firstDayOf(quarter), lastDayOf(quarter))),
  );
}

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
    sql<RecordedTrip & { day: Day }>`
      select id, day, started_at, ended_at, driver_name, chaperone_name,
        (select name from route where id = route_id) as route_name,
        (select count(distinct student_id) from standing_event
          where trip_id = trip.id and type = 'boarding') as student_count,
        (select json_build_object('at', belts_confirmed_at, 'byName', belts_confirmed_by_name)
          where belts_confirmed_at is not null) as belts,
        (select json_build_object('at', empty_confirmed_at, 'byName', empty_confirmed_by_name)
          where empty_confirmed_at is not null) as empty_van
      from trip
      where ${during(quarter)} and vehicle_id is not distinct from ${vehicleId ?? null}
      order by started_at`.execute(db),
  ]);

  const tripsOn = Map.groupBy(trips.rows, ({ day }) => day);
  const lines = daysOf(quarter).flatMap((day) => {
    // Only a day that is over, and on which the vehicle was registered here, is known to be idle.
    const idle = vehicle && day < today && inService(vehicle, day) ? [null] : [];
    const closed = closures.some((closure) => closure.day === day);
    return (tripsOn.get(day) ?? idle).map((trip) => ({ day, closed, trip }));
  });
  return { academyName: academy.name, quarter, vehicle, lines };
}
