// What the server remembers of each person's log.
import { found } from '@pickup/core/api-error';
import type { Outcome } from '@pickup/core/contract/crew-log';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Staff } from '../../access/caller.ts';
import { withinReach } from '../../access/route-reach.ts';
import { compiledOnce } from '../../db/compiled-once.ts';
import { selectTogether } from '../../db/read-together.ts';
import type { Act } from '../runs/index.ts';

export type KeptOutcome = Outcome & { routeId: string | null };

/** One person's batches and abandonments take turns, on whichever server. It precedes every other lock. */
export async function lockLog({ db, caller }: Act): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`log ${caller.id}`}, 0))`.execute(db);
}

export async function abandon({ db, caller }: Act, id: string): Promise<void> {
  await db
    .insertInto('abandonedBatch')
    .values({ id, createdBy: caller.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

interface LogState {
  isAbandoned: boolean;
  /** The time of the caller's latest entry. */
  latestAt: string | null;
}

type Question = Pick<Staff, 'id' | 'role'> & {
  batchId: string;
  localIds: readonly string[];
  now: Date;
  today: Day;
};

const readKept = compiledOnce<Question, { states: LogState[]; outcomes: KeptOutcome[] }>(
  (_, { id, role, batchId, localIds, now, today }) =>
    selectTogether({
      states: sql<LogState>`
        select
          exists (select from abandoned_batch where created_by = ${id} and id = ${batchId}) as is_abandoned,
          (select max(occurred_at) from log_entry where created_by = ${id} and occurred_at <= ${now}) as latest_at`,
      // A tap may also have come through `POST /sends`, under the same key.
      outcomes: sql<KeptOutcome>`
        with logged as (
          select local_id, route_id, refusal, skipped, made_id from log_entry
          where created_by = ${id} and local_id = any(${localIds}))
        select * from logged
        union all
        select local_id, route_id, null, skipped, null from send
        where local_id = any(${localIds}) and local_id not in (select local_id from logged)
          and (select ${withinReach({ id, role }, today)} from route where id = send.route_id)`,
    }),
);

/** How the caller's log stands, and what became of these entries if they have come before. */
export async function readLog(
  { db, caller: { id, role }, now }: Act,
  batchId: string,
  localIds: readonly string[],
): Promise<LogState & { outcomes: KeptOutcome[] }> {
  const [kept] = await readKept(db, { id, role, batchId, localIds, now, today: seoulDay(now) });
  const { states, outcomes } = found(kept);
  return { ...found(states[0]), outcomes };
}

export async function keepOutcomes(
  { db, caller }: Act,
  outcomes: readonly (KeptOutcome & { at: Date })[],
): Promise<void> {
  await sql`
    insert into log_entry (created_by, local_id, route_id, occurred_at, refusal, skipped, made_id)
    select ${caller.id}, "localId", (select id from route where id = "routeId"), at, refusal,
      skipped, "madeId"
    from json_to_recordset(${JSON.stringify(outcomes)}) as (
      "localId" uuid, "routeId" uuid, at timestamptz, refusal text, skipped jsonb, "madeId" uuid)`.execute(
    db,
  );
}
