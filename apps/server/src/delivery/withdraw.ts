import type { Db } from '../db/database.ts';
import type { Services } from '../services.ts';

/** Stops an event's notices that have not gone yet. */
export async function withdrawNotices(
  db: Db,
  services: Services,
  eventId: string,
  _byUserId: string,
): Promise<void> {
  await db
    .updateTable('message')
    .set({ status: 'withdrawn', updatedAt: services.now() })
    .where('eventId', '=', eventId)
    .where('status', '=', 'queued')
    .execute();
}
