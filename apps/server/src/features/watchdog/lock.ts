import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** Whatever changes an academy's alerts or incidents holds this until its transaction ends. */
export async function lockWatchdog(db: Db, academyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('watchdog'), hashtext(${academyId}))`.execute(db);
}
