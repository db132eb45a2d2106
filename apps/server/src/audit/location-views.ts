import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { afterCommit, type Db } from '../db/database.ts';

export const ONE_VIEWING = 10 * MINUTE;

interface Viewer {
  id: string;
  name: string;
}

/** When the log's latest entry was made, by viewer and trip. It only spares a query. */
const loggedAt = new LRUCache<string, number>({ max: 20_000 });

export const isViewLogged = (viewer: Viewer, tripId: string, now: Date): boolean =>
  now.getTime() - (loggedAt.get(viewer.id + tripId) ?? 0) < ONE_VIEWING;

/** Logs that someone saw these trips' positions. A map that refreshes itself is one viewing. */
export async function recordLocationViews(
  db: Db,
  viewer: Viewer,
  tripIds: readonly string[],
  now: Date,
): Promise<void> {
  const doubtfulIds = tripIds.filter((tripId) => !isViewLogged(viewer, tripId, now));
  if (doubtfulIds.length === 0) return;
  const { rows } = await sql<{ tripId: string; at: string | null }>`
    with viewed as (
      select trip_id, (
        select max(created_at) from audit_entry
        where subject_id = trip_id and action = 'location_viewed' and actor_id = ${viewer.id}
          and created_at > ${new Date(now.getTime() - ONE_VIEWING)}) as at
      from unnest(${doubtfulIds}::uuid[]) trip_id
    ), logged as (
      insert into audit_entry (action, actor_id, actor_name, subject_id, created_at)
      select 'location_viewed', ${viewer.id}, ${viewer.name}, trip_id, ${now}
      from viewed where at is null
    )
    select * from viewed`.execute(db);
  afterCommit(db, () => {
    for (const { tripId, at } of rows) loggedAt.set(viewer.id + tripId, millisOf(at ?? now));
  });
}
