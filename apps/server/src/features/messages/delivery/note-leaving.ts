import { sql } from 'kysely';
import { compiledOnce } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import type { Claim } from './claims.ts';
import { heldRow } from './held-row.ts';
import { mustWait } from './line.ts';

const note = compiledOnce<{ claims: string; now: Date }, { id: string }>(
  (_, { claims, now }) => sql`
    update message set left_at = coalesce(message.left_at, ${now}), called_at = ${now},
      holds_line = false, receipt = claim.receipt, shared_by = "sharedBy"
    from json_to_recordset(${claims}) as claim (id uuid, turn int, receipt text, "sharedBy" uuid[]),
      ${heldRow}
    where message.ctid = held.place and not message.withdrawn and not ${mustWait(now)}
    returning message.id`,
);

/**
 * The last step before calls that can reach a phone: stores each receipt, whose envelope it shares,
 * and that it is leaving. Gives the ids of the claims that may still go.
 */
export async function noteLeaving(
  db: Db,
  claims: readonly Claim[],
  now: Date,
): Promise<Set<string>> {
  if (claims.length === 0) return new Set();
  const leaving = claims.map(({ id, turn, receipt, sharedBy }) => ({
    id,
    turn,
    receipt,
    sharedBy,
  }));
  const noted = await note(db, { claims: JSON.stringify(leaving), now });
  return new Set(noted.map(({ id }) => id));
}
