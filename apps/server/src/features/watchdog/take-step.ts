import type { Day } from '@pickup/core/seoul-time';
import type { Step } from '@pickup/core/watchdog/steps';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

/** What an alert is about: a trip, or a run that may have none. */
export interface Subject {
  tripId: string | null;
  routeId: string;
  day: Day;
  vanId: string;
}

export interface Verdict {
  subject: Subject;
  steps: Step[];
}

export async function takeStep(db: Db, subject: Subject, step: Step, now: Date): Promise<void> {
  if (step.action === 'raise') {
    const { kind, studentIds } = step;
    const since = new Date(step.since);
    await db
      .insertInto('alert')
      .values({ ...subject, kind, studentIds, namedIds: studentIds, since, raisedAt: now })
      .execute();
    return;
  }
  const alert = db.updateTable('alert').where('id', '=', step.alertId);
  if (step.action === 'clear') {
    await alert.set({ clearedAt: now }).execute();
    return;
  }
  const { studentIds } = step;
  const namedIds = sql<string[]>`array(select distinct unnest(named_ids || ${studentIds}::uuid[]))`;
  await alert.set({ studentIds, namedIds }).execute();
}
