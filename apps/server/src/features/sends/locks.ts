import { found } from '@pickup/core/api-error';
import type { Direction } from '@pickup/core/contract/roster-entities';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';

export interface LockedRoute {
  id: string;
  direction: Direction | null;
  academyName: string;
}

/** Everything that changes a route's statuses takes this lock first, and reads only afterwards. */
export async function lockRoute(
  db: Db,
  caller: Staff,
  id: string,
  now: Date,
): Promise<LockedRoute> {
  const { rows } = await sql<LockedRoute>`
    select id, direction, (select name from academy) as academy_name from route
    where id = ${id} and ${withinReach(caller, seoulDay(now))}
    for no key update`.execute(db);
  return found(rows[0]);
}

/** A child's standing spans routes. Locking in the order of ids keeps two vans from deadlocking. */
export async function lockStudents(db: Db, ids: readonly string[]): Promise<void> {
  await sql`select from student where id = any(${ids}) order by id for no key update`.execute(db);
}
