import type { Trip, TripEvent } from '@pickup/core/contract/trips';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables/index.ts';

export function selectTrips(db: Db): SelectQueryBuilder<Tables, 'trip', Trip> {
  return db
    .selectFrom('trip')
    .select([
      'id',
      'academyId',
      'routeId',
      'chaperoneId',
      'chaperoneName',
      'startedBy',
      'state',
      'day',
      'startedAt',
      'endedAt',
      'recorded',
      'pointCount',
      'lastPointAt',
      'beltsConfirmedAt',
      'emptyConfirmedAt',
      sql<string>`(select name from route where id = trip.route_id)`.as('routeName'),
      sql<number>`(select count(*) from trip_student where trip_id = trip.id)`.as('studentCount'),
    ]);
}

/** Events in the order they happened, withdrawn ones too. */
export function selectEvents(db: Db): SelectQueryBuilder<Tables, 'event', TripEvent> {
  return db
    .selectFrom('event')
    .select([
      'id',
      'studentId',
      'routeId',
      'tripId',
      'type',
      'occurredAt',
      'stopName',
      'reason',
      'createdByName',
      sql<string>`(select name from student where id = event.student_id)`.as('studentName'),
      sql<string | null>`(select created_at from withdrawal where event_id = event.id)`.as(
        'withdrawnAt',
      ),
      sql<string | null>`(select created_by_name from withdrawal where event_id = event.id)`.as(
        'withdrawnByName',
      ),
    ])
    .orderBy('occurredAt')
    .orderBy('seq');
}
