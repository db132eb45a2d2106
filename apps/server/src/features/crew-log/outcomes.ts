// What the server remembers of each person's log.
import type { Outcome } from '@pickup/core/contract/crew-log';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { withinReach } from '../../access/route-reach.ts';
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

export function readLogState({ db, caller, now }: Act, batchId: string): Promise<LogState> {
  return db
    .selectNoFrom([
      sql<boolean>`exists (
        select from abandoned_batch where created_by = ${caller.id} and id = ${batchId})`.as(
        'isAbandoned',
      ),
      sql<string | null>`(
        select max(occurred_at) from log_entry
        where created_by = ${caller.id} and occurred_at <= ${now})`.as('latestAt'),
    ])
    .executeTakeFirstOrThrow();
}

/** A tap may also have come through `POST /sends`, under the same key. */
export async function findOutcomes(
  { db, caller, now }: Act,
  localIds: readonly string[],
): Promise<KeptOutcome[]> {
  const { rows } = await sql<KeptOutcome>`
    with logged as (
      select local_id, route_id, refusal, skipped, made_id from log_entry
      where created_by = ${caller.id} and local_id = any(${localIds}))
    select * from logged
    union all
    select local_id, route_id, null, skipped, null from send
    where local_id = any(${localIds}) and local_id not in (select local_id from logged)
      and (select ${withinReach(caller, seoulDay(now))} from route where id = send.route_id)`.execute(
    db,
  );
  return rows;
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
