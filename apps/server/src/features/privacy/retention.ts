import { DAY } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import type { StopWorker } from '../../workers.ts';
import { sweepSignIns } from '../accounts/index.ts';
import { anonymiseGuardians, anonymiseStudents } from './anonymise.ts';

const QUEUE = 'retention';
const POINTS_PER_BATCH = 5000;
const THE_SERVER = { id: null, name: '' };

/** At every start, and every hour on one of the servers. */
export async function startRetention(services: Services): Promise<StopWorker> {
  const { jobs, log } = services;
  await jobs.createQueue(QUEUE, { policy: 'short', retryLimit: 0 });
  await Promise.all([jobs.schedule(QUEUE, '17 * * * *'), jobs.send(QUEUE)]);
  await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, () =>
    enforceRetention(services).catch((err: unknown) => log.error({ err }, 'retention failed')),
  );
  return () => jobs.offWork(QUEUE);
}

export async function enforceRetention({
  database,
  settings,
  now: clock,
}: Services): Promise<void> {
  const db = database.acrossAcademies;
  const now = clock();
  const daysAgo = (days: number): Date => new Date(now.getTime() - days * DAY);
  await sweepSignIns(db, now);
  await destroyPaths(db, daysAgo(settings.PATH_RETENTION_DAYS));

  const goneSince = daysAgo(settings.DELETED_STUDENT_RETENTION_DAYS);
  const students = await sql<{ academyId: string; ids: string[] }>`
    select academy_id, array_agg(id) as ids from student
    where deleted_at < ${goneSince} and anonymised_at is null group by academy_id`.execute(db);
  for (const { academyId, ids } of students.rows) {
    await anonymiseStudents(db, academyId, ids, { actor: THE_SERVER, at: now });
  }

  const removed = sql<boolean>`removed_at < ${goneSince} and phone <> ''`;
  const academies = db.selectFrom('guardian').select('academyId').distinct().where(removed);
  for (const { academyId } of await academies.execute()) {
    await db.transaction().execute((one) => anonymiseGuardians(one, academyId, removed, now));
  }
}

/** A path goes whole, once its first point is too old. Its trip keeps its times and point count. */
async function destroyPaths(db: Db, before: Date): Promise<void> {
  const batch = sql`
    delete from location_point where trip_id = any(array(
      select trip_id from location_point where recorded_at < ${before}
      order by recorded_at limit ${POINTS_PER_BATCH}))`;
  for (;;) {
    const { numAffectedRows } = await batch.execute(db);
    if (!numAffectedRows) return;
  }
}
