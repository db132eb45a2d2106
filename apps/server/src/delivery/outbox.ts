import type { MessageType, Notice } from '@pickup/core/contract/notice';
import { seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Db } from '../db/database.ts';
import type { MessageVariables } from '../db/tables/messages.ts';
import type { Services } from '../services.ts';

export interface MessageDraft {
  academyId: string;
  type: MessageType;
  recipient: string;
  variables: MessageVariables;
  occurredAt: Date;
  /** Recorded, but not sent. */
  muted?: boolean;
  routeId?: string;
  tripId?: string | null;
  eventId?: string;
  localId?: string;
  studentId?: string;
  guardianId?: string;
  createdBy?: string;
}

/** Stores messages with their delivery job, in the caller's transaction. */
export async function queueMessages(
  db: Db,
  services: Services,
  drafts: readonly MessageDraft[],
): Promise<Notice[]> {
  const now = services.now().toISOString();
  const rows = drafts.map(({ muted, ...draft }) => ({
    id: newId(),
    routeId: null,
    tripId: null,
    eventId: null,
    localId: null,
    studentId: null,
    createdBy: null,
    ...draft,
    status: muted ? ('muted' as const) : ('queued' as const),
    failReason: null,
    day: seoulDay(draft.occurredAt),
    occurredAt: draft.occurredAt.toISOString(),
    createdAt: now,
    updatedAt: now,
  }));
  if (rows.length > 0) await db.insertInto('message').values(rows).execute();
  return rows.map((row) => ({ ...row, studentName: row.variables.student }));
}

/** The notices that these events gave rise to, corrections aside. */
export function noticesOfEvents(db: Db, eventIds: readonly string[]): Promise<Notice[]> {
  return db
    .selectFrom('message')
    .selectAll()
    .select(sql<string>`variables ->> 'student'`.as('studentName'))
    .where(sql<boolean>`event_id = any(${eventIds})`)
    .where('type', '<>', 'correction')
    .orderBy('id')
    .execute();
}
