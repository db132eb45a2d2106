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
  academyId: string;
  academyName: string;
  /** The routes whose boards may show the locked children. */
  childRouteIds: string[];
}

/**
 * Everything that changes a route's statuses takes this lock first, and reads only afterwards. The
 * children are locked too, since their standing spans routes; by id, so that two vans cannot deadlock.
 */
export async function lockRoute(
  db: Db,
  caller: Staff,
  id: string,
  now: Date,
  studentIds: readonly string[] = [],
): Promise<LockedRoute> {
  const { rows } = await sql<LockedRoute>`
    with locked as materialized (
      select id, academy_id, direction from route
      where id = ${id} and ${withinReach(caller, seoulDay(now))} for no key update
    )
    select *, (select name from academy) as academy_name,
      array(
        select unnest(array(
          select route_id from ride where student_id = child.id
          union all
          select route_id from day_exception
          where student_id = child.id and to_day = ${seoulDay(now)} and kind = 'other_ride'))
        from (select id from student where id = any(${studentIds}) order by id for no key update) child
      ) as child_route_ids
    from locked`.execute(db);
  return found(rows[0]);
}
