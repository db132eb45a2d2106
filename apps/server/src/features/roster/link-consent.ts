import { ApiError } from '@pickup/core/api-error';
import { sql } from 'kysely';
import { recordAudit, type AuditEntry } from '../../audit/record.ts';
import type { Db } from '../../db/database.ts';

/** Who makes a change, and when. */
export type Author = Pick<AuditEntry, 'actor' | 'at'>;

export async function requireGuardians(db: Db, ids: readonly string[]): Promise<void> {
  const { rows } = await sql`
    select from guardian join student on student.id = student_id
    where guardian.id = any(${ids}) and removed_at is null and deleted_at is null`.execute(db);
  if (rows.length < new Set(ids).size) throw new ApiError('not_found');
}

/** The one way that consent changes, so each change is logged. Returns how many guardians' did. */
export async function recordLinkConsent(
  db: Db,
  guardianIds: readonly string[],
  granted: boolean,
  author: Author,
): Promise<number> {
  if (guardianIds.length === 0) return 0;
  const changed = await db
    .updateTable('guardian')
    .set({ linkConsentAt: granted ? author.at : null, linkConsentWithdrawn: !granted })
    .where(sql<boolean>`id = any(${guardianIds})`)
    .where('linkConsentAt', granted ? 'is' : 'is not', null)
    .returning('studentId')
    .execute();
  const [studentId, ...others] = new Set(changed.map((guardian) => guardian.studentId));
  if (studentId) {
    await recordAudit(db, {
      ...author,
      action: 'consent_changed',
      subjectId: others.length === 0 ? studentId : undefined,
      detail: `link_${granted ? 'granted' : 'withdrawn'} ${changed.length}`,
    });
  }
  return changed.length;
}
