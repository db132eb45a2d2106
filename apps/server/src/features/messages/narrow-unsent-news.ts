import { remainderOf } from '@pickup/core/messages/supersedes';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { MessageDraft } from './outbox.ts';

/**
 * Takes the rides of these announcements out of earlier ones that have reached nobody. Those would
 * otherwise be dropped whole, and with them the only word of the child's other ride.
 */
export async function narrowUnsentNews(db: Db, later: readonly MessageDraft[]): Promise<void> {
  const newsOf = new Map(later.map(({ studentId, variables }) => [studentId, variables]));
  const unsent = await db
    .selectFrom('message')
    .select(['id', 'studentId', 'variables'])
    .where(sql<boolean>`student_id = any(${[...newsOf.keys()]})`)
    .where('type', '=', 'announcement')
    .where('state', 'in', ['queued', 'failed'])
    .where('leftAt', 'is', null)
    .execute();
  for (const { id, studentId, variables } of unsent) {
    const news = studentId && newsOf.get(studentId);
    const remainder = news && remainderOf(variables, news);
    if (!remainder) continue;
    await sql`
      update message set variables = ${JSON.stringify(remainder)}
      where id = ${id} and state <> 'sent' and left_at is null`.execute(db);
  }
}
