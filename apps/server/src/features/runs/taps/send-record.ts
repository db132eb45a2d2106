import { ApiError } from '@pickup/core/api-error';
import type { Skip } from '@pickup/core/runs/taps';
import type { Notice } from '@pickup/core/contract/notice';
import type { Send, SendResult } from '@pickup/core/contract/sends';
import { sql, type RawBuilder } from 'kysely';
import type { Given } from '../../../db/compiled-once.ts';
import type { Db } from '../../../db/database.ts';
import { noticesOfEvents } from '../../messages/index.ts';

/** What is kept of a send, refused ones too, so that a repeat gets the same answer. */
export interface SendRecord extends Omit<Send, 'ageMs' | 'receivedBy'> {
  eventIds: string[];
  skipped: Skip[];
}

export const selectSend = (localId: Given<string>): RawBuilder<SendRecord> => sql`
  select local_id, route_id, type, student_ids, event_ids, skipped
  from send where local_id = ${localId}`;

export async function keepSend(db: Db, send: SendRecord, now: Date): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into send (local_id, route_id, type, student_ids, event_ids, skipped, created_at)
    values (${send.localId}, ${send.routeId}, ${send.type}, ${send.studentIds}, ${send.eventIds},
      ${JSON.stringify(send.skipped)}, ${now})
    on conflict do nothing`.execute(db);
  // Another route, under a lock of its own, has just taken the key.
  if (!numAffectedRows) throw new ApiError('local_id_reused');
}

export async function resultOf(db: Db, { eventIds, skipped }: SendRecord): Promise<SendResult> {
  return { notices: await noticesOfEvents(db, eventIds), skipped };
}

const asFirstAnswered = (notice: Notice): Notice =>
  notice.status === 'muted'
    ? notice
    : { ...notice, status: 'queued', failReason: null, updatedAt: notice.createdAt };

export async function answerRepeat(db: Db, first: SendRecord, repeat: Send): Promise<SendResult> {
  const same =
    first.routeId === repeat.routeId &&
    first.type === repeat.type &&
    new Set(first.studentIds).symmetricDifference(new Set(repeat.studentIds)).size === 0;
  if (!same) throw new ApiError('local_id_reused');
  const { notices, skipped } = await resultOf(db, first);
  return { notices: notices.map(asFirstAnswered), skipped };
}
