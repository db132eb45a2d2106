import { DAY, HOUR } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { repeating, type StopWorker } from '../../workers.ts';
import { sweepSignIns } from '../accounts/index.ts';
import { sweepFamilySignIns } from '../families/index.ts';
import { forgetOldImports } from '../roster/index.ts';
import { anonymiseGuardians, anonymiseStudents } from './anonymise.ts';
import { believedTime } from '../../db/believed-time.ts';

const POINTS_PER_BATCH = 5000;
const THE_SERVER = { id: null, name: '' };

/** At every start, and every hour. */
export async function startRetention(services: Services): Promise<StopWorker> {
  const first = enforceRetention(services).catch((err: unknown) =>
    services.log.error({ err }, 'retention failed'),
  );
  const stop = await repeating('retention', HOUR, enforceRetention)(services);
  return () => first.then(stop);
}

export async function enforceRetention(services: Services): Promise<void> {
  const { database, settings, log } = services;
  const db = database.forLongWork;
  const reading = services.now();
  const now = await believedTime(db, reading);
  if (now < reading) log.warn('the clock has jumped or the server was off, so retention waits');

  const daysAgo = (days: number): Date => new Date(now.getTime() - days * DAY);
  await sweepSignIns(db, now);
  await sweepFamilySignIns(db, now);
  await forgetOldImports(db, now);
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
