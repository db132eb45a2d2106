import { PASS_LIFE, type PassType } from '@pickup/core/families/passes';
import { sql, type RawBuilder } from 'kysely';
import type { Guardianship } from '../../access/family.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { queueMessages } from '../messages/index.ts';

/** The other guardians' numbers of the child of the row `guardian`. No message reveals them. */
export const otherPhones = sql<string[]>`array(
  select phone from guardian other
  where other.student_id = guardian.student_id and other.removed_at is null
    and other.phone <> guardian.phone)`;

/**
 * What would open the row `student` to the row `guardian`, if anything. Once consent has been
 * withdrawn, only staff can record it again.
 */
export const opensBy = sql<'consent' | 'proof' | null>`case
  when guardian.removed_at is not null or student.deleted_at is not null then null
  when link_consent_at is not null then 'consent'
  when not link_consent_withdrawn and cardinality(${otherPhones}) > 0 then 'proof' end`;

/** Whether the row `family_pass` is of this type, and can still be used. */
export const passLasts = (type: PassType, now: Date): RawBuilder<boolean> => sql`(
  family_pass.type = ${type}
  and family_pass.created_at > ${new Date(now.getTime() - PASS_LIFE[type])}
  and not exists (
    select from link_revocation join guardian holder using (student_id)
    where holder.id = family_pass.guardian_id and revoked_at >= family_pass.created_at))`;

export type Addressee = Omit<Guardianship, 'academyPhone' | 'guardianName'> & { phone: string };

export async function sendPasses(
  db: Db,
  services: Services,
  type: PassType,
  addressees: readonly Addressee[],
): Promise<void> {
  const messages = await queueMessages(
    db,
    services,
    addressees.map(({ academyId, academyName, studentId, studentName, guardianId, phone }) => ({
      type,
      academyId,
      studentId,
      guardianId,
      recipient: phone,
      occurredAt: services.now(),
      variables: { academy: academyName, student: studentName },
    })),
  );
  await sql`
    insert into family_pass (message_id, academy_id, guardian_id, type, created_at)
    select id, academy_id, guardian_id, type, created_at
    from message where id = any(${messages.map(({ id }) => id)})`.execute(db);
}
