import type { Day } from '@pickup/core/seoul-time';
import { sql, type RawBuilder } from 'kysely';
import type { Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { notEndedBy } from '../timetable/index.ts';

/** The ids of the children whom these routes' boards may list on a day. */
export const listedOn = (
  routeIds: Given<readonly string[]>,
  day: Given<Day>,
  academyId: Given<string> = sql`current_academy()`,
): RawBuilder<string[]> => sql`array(
  select student_id from ride
  where ride.academy_id = ${academyId} and ride.route_id = any(${routeIds}) and ${notEndedBy(day)}
  union
  select student_id from day_exception it
  where it.academy_id = ${academyId} and it.route_id = any(${routeIds})
    and kind = 'other_ride' and to_day = ${day}
  union
  select student_id from standing_event it where it.route_id = any(${routeIds}) and it.day = ${day}
  union
  select student_id from trip_student it
  where it.route_id = any(${routeIds}) and left_at is null and it.trip_id = any(array(
    select id from trip open where open.academy_id = ${academyId} and open.ended_at is null)))`;

export async function loadListedIds(
  db: Db,
  routeIds: readonly string[],
  day: Day,
): Promise<string[]> {
  const { rows } = await sql<{ ids: string[] }>`select ${listedOn(routeIds, day)} as ids`.execute(
    db,
  );
  return rows.flatMap(({ ids }) => ids);
}
