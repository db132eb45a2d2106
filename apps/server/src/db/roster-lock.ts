import { sql } from 'kysely';
import type { Db } from './database.ts';

/**
 * Makes an academy's roster changes take turns, so that two imports cannot both add a child and no
 * ride joins a route that is being deleted. Sends never wait for it. Take it before any row lock,
 * and then lock routes before students, as a send does.
 */
export async function lockRoster(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('roster' || current_academy(), 0))`.execute(
    db,
  );
}
