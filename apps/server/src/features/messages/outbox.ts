import { NOTICE_TYPES } from '@pickup/core/runs/taps';
import type { Medium } from '@pickup/core/contract/ladder';
import type { Notice } from '@pickup/core/contract/notice';
import type { MessageFacts } from '@pickup/core/messages/compose';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import { compiledOnce } from '../../db/compiled-once.ts';
import { afterCommit, type Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { AT_ONCE } from './delivery/progress.ts';

export interface MessageDraft extends MessageFacts {
  academyId: string;
  recipient: string;
  occurredAt: Date;
  /** Recorded, but not sent. */
  muted?: boolean;
  routeId?: string | null;
  tripId?: string | null;
  eventId?: string | null;
  localId?: string | null;
  studentId?: string | null;
  guardianId?: string | null;
  /** The alert that it tells of. The message is wanted for as long as that is open. */
  alertId?: string | null;
  createdBy?: string | null;
  incidentId?: string | null;
  /** A text, unless it says otherwise. */
  medium?: Medium;
  /** For a push: the sign-in of the device that it is for. */
  sessionId?: string | null;
}

const insertMessages = compiledOnce<{ messages: string; now: string }, unknown>(
  (_, { messages, now }) => sql`
    insert into message (id, academy_id, type, route_id, trip_id, event_id, local_id, student_id,
      guardian_id, alert_id, created_by, incident_id, medium, session_id, recipient, variables,
      state, day, occurred_at, created_at, updated_at, due_at)
    select *, ${now}, ${now}, case status when 'queued' then ${sql.lit(AT_ONCE)}::timestamptz end
    from json_to_recordset(${messages}) as draft (
      id uuid, "academyId" uuid, type text, "routeId" uuid, "tripId" uuid, "eventId" uuid,
      "localId" uuid, "studentId" uuid, "guardianId" uuid, "alertId" uuid, "createdBy" uuid,
      "incidentId" uuid, medium text, "sessionId" uuid,
      recipient text, variables jsonb, status text, day date, "occurredAt" timestamptz)`,
);

const noticeOf = (draft: MessageDraft, now: string): Notice => ({
  id: newId(),
  academyId: draft.academyId,
  routeId: draft.routeId ?? null,
  tripId: draft.tripId ?? null,
  eventId: draft.eventId ?? null,
  localId: draft.localId ?? null,
  studentId: draft.studentId ?? null,
  studentName: draft.variables.student,
  recipient: draft.recipient,
  type: draft.type,
  status: draft.muted ? 'muted' : 'queued',
  failReason: null,
  withdrawn: false,
  occurredAt: draft.occurredAt.toISOString(),
  createdBy: draft.createdBy ?? null,
  createdAt: now,
  updatedAt: now,
});

const rowOf = (draft: MessageDraft, { id, status }: Notice): object => ({
  ...draft,
  id,
  status,
  medium: draft.medium ?? 'text',
  day: seoulDay(draft.occurredAt),
});

/** Queues messages in the order given, in the caller's transaction and in one round trip. */
export async function queueMessages(
  db: Db,
  services: Services,
  drafts: readonly MessageDraft[],
): Promise<Notice[]> {
  if (drafts.length === 0) return [];
  const now = services.now().toISOString();
  const queued = drafts.map((draft) => ({ draft, notice: noticeOf(draft, now) }));
  const rows = queued.map(({ draft, notice }) => rowOf(draft, notice));
  await insertMessages(db, { messages: JSON.stringify(rows), now });
  wakeDelivery(db, services);
  return queued.map(({ notice }) => notice);
}

/**
 * Wakes this process's worker after the commit; other servers poll. A NOTIFY would make every
 * commit in the database wait its turn.
 */
export function wakeDelivery(db: Db, { outbox }: Services): void {
  afterCommit(db, () => outbox.emit('queued'));
}

/** Texts as the contract shows them. Calls and pushes are shown with their incident. */
export function selectNotices(db: Db): SelectQueryBuilder<Tables, 'message', Notice> {
  return db
    .selectFrom('message')
    .where('medium', '=', 'text')
    .select(['id', 'academyId', 'routeId', 'tripId', 'eventId', 'localId', 'studentId'])
    .select(['recipient', 'type', 'status', 'failReason', 'withdrawn'])
    .select(['occurredAt', 'createdBy', 'createdAt', 'updatedAt'])
    .select(sql<string>`variables ->> 'student'`.as('studentName'));
}

/** The notices that these events gave rise to, corrections aside. */
export function noticesOfEvents(db: Db, eventIds: readonly string[]): Promise<Notice[]> {
  return selectNotices(db)
    .where(sql<boolean>`event_id = any(${eventIds})`)
    .where(sql<boolean>`type = any(${NOTICE_TYPES})`)
    .orderBy('seq')
    .execute();
}

/** For a restored backup: whatever was unfinished in it may have been delivered since. */
export async function abandonUnfinished(db: Db, now: Date): Promise<void> {
  await sql`
    update message set due_at = null, turn = turn + 1, left_at = coalesce(left_at, ${now}),
      updated_at = ${now},
      state = case when withdrawn then 'withdrawn' else 'failed' end,
      fail_reason = case when not withdrawn then 'unconfirmed' end
    where unfinished`.execute(db);
}
