import type { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Query } from './connection.ts';
import { KEPT_PLANS, openPool, type Pool } from './pool.ts';
import { kyselyOver } from './query-builder.ts';
import type { Tables } from './tables.ts';
import { EVERYDAY, LONG_WORK, PROMPT_ANSWER } from './time-limits.ts';
import { takingTurns } from './turns.ts';
import { isUnavailable } from './unavailable.ts';

export type Db = Kysely<Tables>;
export type Work<Result> = (db: Db) => Promise<Result>;

/** With `snapshot`, every query sees the same moment: for reads that must agree with each other. */
export type Isolation = keyof typeof BEGIN;

const BEGIN = {
  latest: 'begin isolation level read committed',
  snapshot: 'begin isolation level repeatable read',
};

export interface Database {
  /**
   * Runs `work` in one transaction that can see and write this academy's rows alone.
   * Queries issued together share a round trip, and run in the order they were issued.
   */
  withAcademy: <Result>(
    academyId: string,
    work: Work<Result>,
    isolation?: Isolation,
  ) => Promise<Result>;
  /** Sees every row. For what precedes knowing the academy: sign-in, sweeps, the operator. */
  acrossAcademies: Db;
  /** As `acrossAcademies`, for statements that may take minutes: retention and key rotation. */
  forLongWork: Db;
  close: () => Promise<void>;
}

export const ACADEMY_ROLE = 'pickup_academy';

/** The most connections that each way of querying may hold. */
export interface PoolSizes {
  withAcademy: number;
  /** Those of `withAcademy` that may be reading a snapshot. */
  snapshots: number;
  acrossAcademies: number;
}

export const FOR_REQUESTS: PoolSizes = { withAcademy: 14, snapshots: 5, acrossAcademies: 8 };
export const FOR_WORKERS: PoolSizes = { withAcademy: 4, snapshots: 4, acrossAcademies: 6 };

export function openDatabase(url: string, log: Logger, sizes = FOR_REQUESTS): Database {
  const confined = openPool(url, {
    size: sizes.withAcademy,
    limits: EVERYDAY,
    parameters: { ...KEPT_PLANS, role: ACADEMY_ROLE },
    log,
  });
  const owner = openPool(url, {
    size: sizes.acrossAcademies,
    limits: EVERYDAY,
    parameters: KEPT_PLANS,
    log,
  });
  const patient = openPool(url, { size: 1, limits: LONG_WORK, log });
  // However much of one academy's work is stuck, half of the pool is left to the others.
  const inTurn = takingTurns(Math.ceil(sizes.withAcademy / 2));
  // Screens read in snapshots. However many of them wait, none of them keeps a tap waiting.
  const amongAllReaders = takingTurns(sizes.snapshots);
  // A reader keeps its place while it awaits its academy's turn, so no academy may have them all.
  const amongOwnReaders = takingTurns(Math.ceil(sizes.snapshots / 2));
  return {
    withAcademy(academyId, work, isolation) {
      const run = (): ReturnType<typeof work> =>
        inTurn(academyId, () => transact(confined, academyId, work, isolation));
      if (isolation !== 'snapshot') return run();
      return amongOwnReaders(academyId, () => amongAllReaders('', run));
    },
    acrossAcademies: kyselyOver(owner.lease),
    forLongWork: kyselyOver(patient.lease),
    async close() {
      for (const pool of [confined, owner, patient]) await pool.close();
    },
  };
}

const awaitingCommit = new WeakMap<Db, (() => void)[]>();

/** Runs `callback` once the transaction of `withAcademy` has committed, or at once outside one. */
export function afterCommit(db: Db, callback: () => void): void {
  const waiting = awaitingCommit.get(db);
  if (waiting) waiting.push(callback);
  else callback();
}

// Kysely's own transactions wait for each answer before sending the next query; this one pipelines.
async function transact<Result>(
  pool: Pool,
  academyId: string,
  work: Work<Result>,
  isolation: Isolation = 'latest',
): Promise<Result> {
  const lease = await pool.lease();
  let open = true;
  /** The queries behind one that fails all fail too, and theirs may be the error that `work` throws. */
  let outage: unknown;
  const query: Query = async (statement) => {
    // A straggler must not run in the transaction of the connection's next academy.
    if (!open) throw new Error('The transaction has ended');
    try {
      return await lease.query(statement);
    } catch (error) {
      if (isUnavailable(error)) outage ??= error;
      throw error;
    }
  };
  const held = Promise.resolve({ query, release: () => undefined });
  const db = kyselyOver(() => held);
  const callbacks: (() => void)[] = [];
  awaitingCommit.set(db, callbacks);
  try {
    // The work follows without waiting for the answer. Should this fail, the work runs in an aborted
    // transaction or with the session's confined role and no academy, and either way finds nothing.
    const opening = lease.query(
      `${BEGIN[isolation]}; set local role ${ACADEMY_ROLE};
       set local app.academy_id = ${pg.escapeLiteral(academyId)}`,
      PROMPT_ANSWER,
    );
    const working = Promise.try(work, db);
    const [, result] = await Promise.all([opening, working]).finally(() => (open = false));
    const { command } = await lease.query('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was aborted by an earlier error');
    lease.release();
    callbacks.forEach(queueMicrotask);
    return result;
  } catch (error) {
    await lease.query('rollback').then(
      () => lease.release(),
      () => lease.release(true),
    );
    throw outage ?? error;
  }
}
