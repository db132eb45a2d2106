import { ApiError, found } from '@pickup/core/api-error';
import { MAX_TAP_AGE } from '@pickup/core/runs/taps';
import type { RepeatedSighting, Sighting } from '@pickup/core/contract/alerts';
import { seoulDay, seoulMoment, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { tripWithinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { attend } from './sweep.ts';

/** So many answers for one child may be a habit of pressing, rather than a look. */
const TOO_MANY_IN_A_ROW = 3;

/** Records it for those who were aboard when it was pressed, and still are. */
export async function recordSighting(
  db: Db,
  caller: Staff,
  { tripId, sighting, now }: { tripId: string; sighting: Sighting; now: Date },
): Promise<void> {
  const { localId, ageMs, studentIds } = sighting;
  found(
    await db
      .selectFrom('trip')
      .select('trip.id')
      .where('trip.id', '=', tripId)
      .where(tripWithinReach(caller, seoulDay(now)))
      .executeTakeFirst(),
  );
  if (ageMs > MAX_TAP_AGE) throw new ApiError('tap_too_old');

  const seenAt = new Date(now.getTime() - ageMs);
  const named = studentIds ? sql`student_id = any(${studentIds})` : sql`true`;
  await sql`
    insert into sighting
      (trip_id, student_id, local_id, seen_at, created_by, created_by_name, created_at)
    select trip_id, student_id, ${localId}, ${seenAt}, ${caller.id}, ${caller.name}, ${now}
    from trip_student
    where trip_id = ${tripId} and status = 'aboard' and boarded_at <= ${seenAt} and ${named}
      and not exists (select from sighting where trip_id = ${tripId} and local_id = ${localId})
    on conflict do nothing`.execute(db);
}

/** The sighting is stored, so the next sweep ends its alerts if this cannot. */
export async function attendToSighting(
  services: Services,
  academyId: string,
  tripId: string,
): Promise<void> {
  await attend(services, academyId, [tripId]).catch((err: unknown) =>
    services.log.warn({ err, academyId }, 'could not update alerts after a sighting'),
  );
}

/** A row of sightings begins at a child's boarding, so taps on other children do not break it. */
export async function repeatedSightings(db: Db, today: Day): Promise<RepeatedSighting[]> {
  const { rows } = await sql<RepeatedSighting>`
    with repeated as (
      select trip_id, student_id, count(*)::int, max(seen_at) as seen_at,
        (array_agg(created_by_name order by seen_at desc))[1] as seen_by_name
      from sighting join trip_student using (trip_id, student_id)
      where seen_at between boarded_at and coalesce(left_at, seen_at) and trip_id = any(array(
        select id from trip where ended_at is null
        union select trip_id from sighting where seen_at >= ${seoulMoment(today, '00:00')}))
      group by trip_id, student_id having count(*) >= ${TOO_MANY_IN_A_ROW})
    select trip_id, route.id as route_id, route.name as route_name, max(count) as count,
      json_agg(json_build_object('id', student.id, 'name', student.name) order by student.name)
        as students,
      max(seen_at) as last_seen_at,
      (array_agg(seen_by_name order by seen_at desc))[1] as last_seen_by_name
    from repeated
    join student on student.id = student_id
    join trip on trip.id = trip_id
    join route on route.id = trip.route_id
    group by trip_id, route.id order by last_seen_at desc`.execute(db);
  return rows;
}
