import type { Rider } from '@pickup/core/contract/board';
import type { Place, TripEvent } from '@pickup/core/contract/trips';
import type { EventType } from '@pickup/core/runs/taps';
import type { Day } from '@pickup/core/seoul-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Act } from './act.ts';

/** What the events of one tap share. */
export interface Occasion {
  routeId: string;
  tripId: string | null;
  day: Day;
  runDay: Day;
  occurredAt: Date;
}

export interface EventDraft {
  id: string;
  type: EventType;
  rider: Rider;
  place: Place | null;
  reason?: string;
  receivedBy?: string;
}

export async function insertEvents(
  { db, caller }: Act,
  { routeId, tripId, day, runDay, occurredAt }: Occasion,
  drafts: readonly EventDraft[],
): Promise<void> {
  const rows = drafts.map(({ rider: { id, direction, visitId, stopName }, ...event }) => ({
    ...event,
    studentId: id,
    direction,
    visitId,
    stopName,
  }));
  await sql`
    insert into event (route_id, trip_id, day, run_day, occurred_at, created_by, created_by_name,
      id, type, student_id, direction, visit_id, stop_name, place, reason, received_by)
    select ${routeId}, ${tripId}, ${day}, ${runDay}, ${occurredAt}, ${caller.id}, ${caller.name}, *
    from json_to_recordset(${JSON.stringify(rows)}) as (
      id uuid, type text, "studentId" uuid, direction text, "visitId" uuid, "stopName" text,
      place text, reason text, "receivedBy" text)`.execute(db);
}

/** Events in the order they happened, withdrawn ones too. */
export function selectEvents(db: Db): SelectQueryBuilder<Tables, 'event', TripEvent> {
  const withdrawal = sql`withdrawal where event_id = event.id`;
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
      'place',
      'direction',
      'reason',
      'receivedBy',
      'createdByName',
      sql<string>`(select name from student where id = event.student_id)`.as('studentName'),
      sql<string | null>`(select created_at from ${withdrawal})`.as('withdrawnAt'),
      sql<string | null>`(select created_by_name from ${withdrawal})`.as('withdrawnByName'),
    ])
    .orderBy('occurredAt')
    .orderBy('seq');
}
