import { NOTICE_TYPES, type NoticeType } from '@pickup/core/runs/taps';
import { seoulTime } from '@pickup/core/seoul-time';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { queueMessages, type MessageDraft } from './outbox.ts';

type WithdrawnNotice = Selectable<Tables['message']> & { type: NoticeType };

/**
 * Takes back an event's notices. One that never left is stopped, even in a worker's hands. Any other
 * is still followed to its outcome but never sent again, and its guardian gets a correction.
 */
export async function withdrawNotices(
  db: Db,
  services: Services,
  eventId: string,
  byUserId: string,
): Promise<void> {
  const now = services.now();
  const { rows } = await sql<WithdrawnNotice>`
    update message set withdrawn = true, updated_at = ${now}, fail_reason = null,
      state = case when state = 'failed' or state = 'queued' and left_at is null
        then 'withdrawn' else state end,
      due_at = case when left_at is not null then due_at end,
      turn = turn + (left_at is null)::int, holds_line = false
    where event_id = ${eventId} and type = any(${NOTICE_TYPES}) and not withdrawn
    returning *`.execute(db);

  const corrections = rows
    .filter(({ leftAt }) => leftAt !== null)
    .map(({ type, occurredAt, variables: { academy, student }, ...notice }): MessageDraft => ({
      ...notice,
      type: 'correction',
      variables: { academy, student, corrects: { type, time: seoulTime(occurredAt) } },
      occurredAt: now,
      localId: null,
      createdBy: byUserId,
    }));
  await queueMessages(db, services, corrections);
}
