import { ApiError, found } from '@pickup/core/api-error';
import type { Notice } from '@pickup/core/contract/notice';
import { resendRefusal } from '@pickup/core/messages/resend';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { selectNotices } from '../../delivery/outbox.ts';

/** Queues a failed notice again. A wrong number is the usual cause, so it takes the present one. */
export async function resend(db: Db, id: string, now: Date): Promise<Notice> {
  const { phone, ...notice } = found(
    await selectNotices(db)
      .select(
        sql<string | null>`(
          select phone from guardian join student on student.id = guardian.student_id
          where guardian.id = guardian_id and removed_at is null and deleted_at is null
        )`.as('phone'),
      )
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const refusal = resendRefusal(notice, now);
  if (refusal) throw new ApiError(refusal);
  if (!phone) throw new ApiError('recipient_removed');

  const queued = {
    status: 'queued' as const,
    failReason: null,
    recipient: phone,
    updatedAt: now.toISOString(),
  };
  // If the automatic retry is at the gateway right now, it serves as the resend.
  const { numUpdatedRows } = await db
    .updateTable('message')
    .set({ ...queued, resentAt: now, dueAt: now, retried: false, turn: sql`turn + 1` })
    .where('id', '=', id)
    .where('leftAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows ? { ...notice, ...queued } : notice;
}
