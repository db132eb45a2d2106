import { sql } from 'kysely';
import { NIL as NO_ACADEMY } from 'uuid';
import type { Database } from '../../db/database.ts';

// A table of its own needs new space. On a full disk a changed row would still fit in its page.
const TRIAL_WRITE = sql`
  do $$ begin
    set local lock_timeout = '2s';
    set local temp_tablespaces = '';
    lock table send, event, trip, message in row exclusive mode;
    create temporary table trial_write on commit drop as
      select repeat('x', 1000) from generate_series(1, 100);
  end $$`;

/** Fails if a tap could not be stored now. It leaves nothing behind. */
export async function proveStorage({ withAcademy, acrossAcademies }: Database): Promise<void> {
  await withAcademy(NO_ACADEMY, (db) => db.selectFrom('academy').select('id').execute());
  await TRIAL_WRITE.execute(acrossAcademies);
}
