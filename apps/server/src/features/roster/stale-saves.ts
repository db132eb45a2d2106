import { ApiError } from '@pickup/core/api-error';
import { Student } from '@pickup/core/contract/roster-entities';
import type { StudentChange } from '@pickup/core/contract/students';
import type { GuardianRecord } from '@pickup/core/roster/student-record';
import type { Day } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { requireVersion, versionOf } from '../../http/version.ts';
import { asShown, loadWholeStudents, type WholeStudent } from './load-students.ts';

function bringsBack(
  { phone, linkConsent }: StudentChange['guardians'][number],
  known: readonly GuardianRecord[],
): boolean {
  const sameNumber = known.filter((guardian) => guardian.phone === phone);
  const current = sameNumber.find(({ removed }) => !removed);
  if (!current) return sameNumber.length > 0;
  return linkConsent === true && current.linkConsentWithdrawn;
}

/** A save with no version may be of any age, so it cannot undo a withdrawal or a removal. */
export function refuseStaleStudent(
  student: WholeStudent,
  { version, guardians }: StudentChange,
): void {
  requireVersion(Student, asShown(student), version);
  if (version === undefined && guardians.some((sent) => bringsBack(sent, student.guardians))) {
    throw new ApiError(
      'stale_form',
      'This would bring back a withdrawn consent or a removed number. To do so on purpose, send the student’s current `version`.',
    );
  }
}

/** Refuses unless the current version of each of these guardians' students is among `versions`. */
export async function refuseStaleConsents(
  db: Db,
  day: Day,
  guardianIds: readonly string[],
  versions: ReadonlySet<string>,
): Promise<void> {
  const guardians = await db
    .selectFrom('guardian')
    .select('studentId')
    .where(sql<boolean>`id = any(${guardianIds})`)
    .execute();
  const studentIds = guardians.map(({ studentId }) => studentId);
  for (const student of await loadWholeStudents(db, day, studentIds)) {
    if (!versions.has(versionOf(Student, asShown(student)))) throw new ApiError('stale_form');
  }
}
