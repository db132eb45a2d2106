import type { EventType } from '@pickup/core/boarding/rules';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import type { Db } from '../../db/database.ts';

export interface Happening {
  routeId: string;
  tripId: string | null;
  type: EventType;
  day: Day;
  occurredAt: Date | string;
}

export interface EventSubject {
  eventId: string;
  /** The student's. */
  id: string;
  stopName: string;
  reason?: string;
}

export async function recordEvents(
  db: Db,
  caller: Staff,
  { routeId, tripId, type, day, occurredAt }: Happening,
  children: readonly EventSubject[],
): Promise<void> {
  await sql`
    insert into event (route_id, trip_id, type, day, occurred_at, created_by, created_by_name,
      id, student_id, stop_name, reason)
    select ${routeId}, ${tripId}, ${type}, ${day}, ${occurredAt}, ${caller.id}, ${caller.name}, *
    from unnest(
      ${children.map(({ eventId }) => eventId)}::uuid[],
      ${children.map(({ id }) => id)}::uuid[],
      ${children.map(({ stopName }) => stopName)}::text[],
      ${children.map(({ reason }) => reason)}::text[])`.execute(db);
}
