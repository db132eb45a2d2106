import type { Notice } from '@pickup/core/contract/notice';
import { addDays, DAY, millisOf, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { requireRoute, withinReach } from '../../access/route-reach.ts';
import type { Db } from '../../db/database.ts';
import { selectNotices } from './outbox.ts';
import { LAST_REPORT } from './delivery/progress.ts';

/**
 * A change is stamped before it commits, and by any server's clock, so it can appear after one with
 * a later stamp. Reaching this far behind `since` catches it.
 */
const SINCE_OVERLAP = 30 * SECOND;
/** A notice can still change after its own day, until its last report is due. */
const DAYS_OF_CHANGE = 1 + Math.ceil(LAST_REPORT / DAY);

export async function todaysNotices(
  db: Db,
  caller: Staff,
  now: Date,
  { routeId, since }: { routeId?: string; since?: string },
): Promise<Notice[]> {
  const today = seoulDay(now);
  const days = Array.from({ length: since ? DAYS_OF_CHANGE : 1 }, (_, ago) => addDays(today, -ago));
  let notices = selectNotices(db)
    .where('day', 'in', days)
    .where('type', '<>', 'staff_alert')
    .where(
      routeId
        ? sql<boolean>`route_id = ${routeId}`
        : sql<boolean>`route_id in (select id from route where ${withinReach(caller, today)})`,
    )
    .orderBy('seq');
  if (since) {
    const seconds = (millisOf(since) - SINCE_OVERLAP) / SECOND;
    notices = notices.where(sql<boolean>`updated_at >= to_timestamp(${seconds})`);
  }
  const [, found] = await Promise.all([
    routeId && requireRoute(db, caller, today, routeId),
    notices.execute(),
  ]);
  return found;
}
