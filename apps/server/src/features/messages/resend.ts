import { ApiError, found } from '@pickup/core/api-error';
import type { Notice } from '@pickup/core/contract/notice';
import { resendRefusal } from '@pickup/core/messages/resend';
import { supersedes } from '@pickup/core/messages/supersedes';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { overtakers } from './delivery/line.ts';
import { AT_ONCE } from './delivery/progress.ts';
import { selectNotices, wakeDelivery } from './outbox.ts';

interface Addressee {
  guardianId: string;
  recipient: string;
}

/** Correcting a wrong number replaces its guardian, so the notice passes to whoever took their place. */
async function presentAddressee(db: Db, messageId: string): Promise<Addressee | undefined> {
  const { rows } = await sql<Addressee>`
    select guardian.id as guardian_id, guardian.phone as recipient
    from message
    join guardian original on original.id = message.guardian_id
    join student on student.id = original.student_id and student.deleted_at is null
    join guardian on guardian.student_id = student.id and guardian.removed_at is null
    where message.id = ${messageId} and (guardian.id = original.id or (
      original.removed_at is not null and guardian.position = original.position
      and message.type <> 'correction' and message.type <> all(guardian.muted_types)
      and not exists (
        select from message theirs
        where (theirs.student_id, theirs.day, theirs.occurred_at, theirs.type, theirs.recipient)
          = (student.id, message.day, message.occurred_at, message.type, guardian.phone))))`.execute(
    db,
  );
  return rows[0];
}

export async function resend(db: Db, services: Services, id: string): Promise<Notice> {
  const now = services.now();
  const { variables, later, ...notice } = found(
    await selectNotices(db)
      .select(['variables', overtakers.as('later')])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  const refusal = resendRefusal(notice, now);
  if (refusal) throw new ApiError(refusal);
  if (later.some((it) => supersedes(it, { ...notice, variables }))) {
    throw new ApiError('notice_outdated');
  }
  const addressee = await presentAddressee(db, id);
  if (!addressee) throw new ApiError('recipient_removed');

  const updatedAt = now.toISOString();
  const changed = { ...addressee, failReason: null, updatedAt };
  // If the automatic retry is at the gateway right now, it serves as the resend.
  const { numUpdatedRows } = await db
    .updateTable('message')
    .set({
      ...changed,
      state: 'queued',
      resentAt: now,
      dueAt: AT_ONCE,
      holdsLine: true,
      retried: false,
      turn: sql`turn + 1`,
    })
    .where('id', '=', id)
    .where('leftAt', 'is', null)
    .executeTakeFirstOrThrow();
  wakeDelivery(db, services);
  return numUpdatedRows ? { ...notice, ...changed, status: 'queued' } : notice;
}
