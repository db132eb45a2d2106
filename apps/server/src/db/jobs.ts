import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { ACADEMY_ROLE, type Database } from './database.ts';

/** The job queue. By default pg-boss polls slowly and frees a dead worker's jobs after 15 minutes. */
export async function startJobs(url: string, database: Database, log: Logger): Promise<PgBoss> {
  const jobs = new PgBoss({
    connectionString: url,
    useListenNotify: true,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    maintenanceIntervalSeconds: 60,
  });
  jobs.on('error', (err) => log.error({ err }, 'the job queue failed'));
  await jobs.start();

  // Jobs are queued inside academies' own transactions. The lock keeps two servers' grants apart.
  await sql
    .raw(
      `select pg_advisory_xact_lock(hashtext('grant jobs'));
       grant usage on schema pgboss to ${ACADEMY_ROLE};
       grant select, insert on all tables in schema pgboss to ${ACADEMY_ROLE}`,
    )
    .execute(database.acrossAcademies);
  return jobs;
}
