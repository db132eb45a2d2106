import type { TripDetail } from '@pickup/core/contract/trips';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';

const namesOf = (studentIds: RawBuilder<unknown>): RawBuilder<string[]> =>
  sql`array(select name from student where id = any(${studentIds}) order by name)`;

export const alertsOfTrip = (db: Db, tripId: string): Promise<TripDetail['alerts']> =>
  db
    .selectFrom('alert')
    .select(['id', 'kind', 'raisedAt', 'escalatedAt', 'clearedAt'])
    .select(namesOf(sql`student_ids`).as('studentNames'))
    .where('tripId', '=', tripId)
    .orderBy('raisedAt')
    .execute();

export function sightingsOfTrip(db: Db, tripId: string): Promise<TripDetail['sightings']> {
  const presses = db
    .selectFrom('sighting')
    .select([
      'seenAt as at',
      'createdByName as byName',
      sql`array_agg(student_id)`.as('studentIds'),
    ])
    .where('tripId', '=', tripId)
    .groupBy(['localId', 'seenAt', 'createdByName']);
  return db
    .selectFrom(presses.as('press'))
    .select(['at', 'byName', namesOf(sql`student_ids`).as('studentNames')])
    .orderBy('at')
    .execute();
}

/** Those that brought children onto this trip, or took them from it. */
export function vanChangesOfTrip(db: Db, tripId: string): Promise<TripDetail['vanChanges']> {
  const onBoth = sql`array(
    select student_id from trip_student where trip_id = onward.id
      and boarding_id in (select boarding_id from trip_student where trip_id = former.id))`;
  return db
    .selectFrom('trip as onward')
    .innerJoin('trip as former', 'former.id', 'onward.continuesTripId')
    .select([
      sql<string>`former.ended_at`.as('at'),
      sql<string>`former.moved_by_name`.as('byName'),
      'former.id as fromTripId',
      'former.vehicleName as fromVehicleName',
      'onward.id as toTripId',
      'onward.vehicleName as toVehicleName',
      namesOf(onBoth).as('studentNames'),
    ])
    .where(sql<boolean>`${tripId} in (onward.id, onward.continues_trip_id)`)
    .where('former.movedByName', 'is not', null)
    .where('former.endedAt', 'is not', null)
    .orderBy('at')
    .execute();
}
