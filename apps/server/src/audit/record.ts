import type { AuditAction } from '@pickup/core/contract/audit';
import type { Db } from '../db/database.ts';

export interface AuditEntry {
  action: AuditAction;
  /** Needed only outside `withAcademy`. */
  academyId?: string;
  /** A guardian goes by id alone, with an empty name, so that the name can still be erased. */
  actor: { id: string | null; name: string };
  subjectId?: string;
  /** Never a coordinate, and never a child's name: the log outlives both. */
  detail?: string;
  at: Date;
}

export async function recordAudit(db: Db, { actor, at, ...entry }: AuditEntry): Promise<void> {
  await db
    .insertInto('auditEntry')
    .values({ ...entry, actorId: actor.id, actorName: actor.name, createdAt: at })
    .execute();
}
