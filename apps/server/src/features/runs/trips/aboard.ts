// Who is aboard each trip. Only these functions write `trip_student`.
import { sql } from 'kysely';
import type { Db } from '../../../db/database.ts';

/** Puts the children of these boardings aboard, whether for the first time or again. */
export async function putAboard(
  db: Db,
  tripId: string,
  boardingIds: readonly string[],
): Promise<void> {
  await sql`
    insert into trip_student (trip_id, boarding_id, student_id, route_id, boarded_at, status)
    select ${tripId}, id, student_id, route_id, occurred_at, 'aboard'
    from event where id = any(${boardingIds})
    on conflict (trip_id, boarding_id) do update set status = 'aboard', left_at = null`.execute(db);
}

/** Takes children off a trip, and gives the ids of the boardings that this ends. */
export async function takeOff(
  db: Db,
  tripId: string,
  { routeIds, studentIds }: Record<'routeIds' | 'studentIds', readonly string[]>,
  at: Date,
): Promise<string[]> {
  const { rows } = await sql<{ boardingId: string }>`
    update trip_student set status = 'alighted', left_at = ${at}
    where trip_id = ${tripId} and left_at is null
      and route_id = any(${routeIds}) and student_id = any(${studentIds})
    returning boarding_id`.execute(db);
  return rows.map(({ boardingId }) => boardingId);
}

/** Removes a boarding from every trip that has carried it, and gives their ids. */
export async function removeBoarding(db: Db, boardingId: string): Promise<string[]> {
  const rows = await db
    .deleteFrom('tripStudent')
    .where('boardingId', '=', boardingId)
    .returning('tripId')
    .execute();
  return rows.map(({ tripId }) => tripId);
}
