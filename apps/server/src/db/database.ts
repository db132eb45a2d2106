import type { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { kyselyOver, openPool, type Lease } from './pool.ts';
import type { Tables } from './tables/index.ts';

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
  close: () => Promise<void>;
}

export const ACADEMY_ROLE = 'pickup_academy';

export function openDatabase(url: string, log: Logger): Database {
  const owner = openPool(url, log);
  const confined = openPool(url, log, ACADEMY_ROLE);
  return {
    withAcademy: (academyId, work, isolation) => transact(confined, academyId, work, isolation),
    acrossAcademies: kyselyOver(() => owner.connect()),
    close: () => confined.end().then(() => owner.end()),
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
  pool: pg.Pool,
  academyId: string,
  work: Work<Result>,
  isolation: Isolation = 'latest',
): Promise<Result> {
  const client = await pool.connect();
  let open = true;
  const lease: Lease = {
    // A straggler must not run in the transaction of the connection's next academy.
    query: (query) =>
      open ? client.query(query) : Promise.reject(new Error('The transaction has ended')),
    release: () => undefined,
  };
  const db = kyselyOver(() => Promise.resolve(lease));
  const callbacks: (() => void)[] = [];
  awaitingCommit.set(db, callbacks);
  try {
    const [, result] = await Promise.all([
      client.query(
        `${BEGIN[isolation]}; set local app.academy_id = ${pg.escapeLiteral(academyId)}`,
      ),
      work(db),
    ]).finally(() => (open = false));
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was aborted by an earlier error');
    client.release();
    callbacks.forEach(queueMicrotask);
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
