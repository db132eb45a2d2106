import { MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';

export const ONE_VIEWING = 10 * MINUTE;

/** Logs that someone saw these trips' positions. A map that refreshes itself is one viewing. */
export async function recordLocationViews(
  db: Db,
  viewer: { id: string; name: string },
  tripIds: readonly string[],
  now: Date,
): Promise<void> {
  await sql`
    insert into audit_entry (action, actor_id, actor_name, subject_id, created_at)
    select 'location_viewed', ${viewer.id}, ${viewer.name}, trip_id, ${now}
    from unnest(${tripIds}::uuid[]) trip_id
    where not exists (
      select from audit_entry
      where subject_id = trip_id and action = 'location_viewed' and actor_id = ${viewer.id}
        and created_at > ${new Date(now.getTime() - ONE_VIEWING)})`.execute(db);
}
