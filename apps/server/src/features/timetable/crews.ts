import { ApiError } from '@pickup/core/api-error';
import type { Duty } from '@pickup/core/contract/board';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** Locks them too, so that none is unlinked before being assigned. */
export async function requireStaff(db: Db, ids: readonly string[]): Promise<void> {
  const { rows } = await sql`select from app_user where id = any(${ids}) for key share`.execute(db);
  if (rows.length < new Set(ids).size) throw new ApiError('not_found');
}

export async function setChaperones(
  db: Db,
  routeId: string,
  userIds: readonly string[],
): Promise<void> {
  await requireStaff(db, userIds);
  await db
    .deleteFrom('assignment')
    .where('routeId', '=', routeId)
    .where('day', 'is', null)
    .execute();
  await sql`
    insert into assignment (route_id, user_id)
    select distinct ${routeId}::uuid, unnest(${userIds}::uuid[])`.execute(db);
}

export async function setUsualCrew(
  db: Db,
  vehicleId: string,
  duty: Duty,
  userIds: readonly string[],
): Promise<void> {
  await requireStaff(db, userIds);
  await db
    .deleteFrom('crewMember')
    .where('vehicleId', '=', vehicleId)
    .where('duty', '=', duty)
    .execute();
  await sql`
    insert into crew_member (vehicle_id, duty, user_id)
    select distinct ${vehicleId}::uuid, ${duty}, unnest(${userIds}::uuid[])`.execute(db);
}

export async function dismissFromCrews(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('assignment').where('userId', '=', userId).execute();
  await db.deleteFrom('crewMember').where('userId', '=', userId).execute();
}
