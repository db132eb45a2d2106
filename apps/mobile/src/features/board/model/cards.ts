import type { Rider } from '@pickup/core/contract/board';
import type { Notice } from '@pickup/core/contract/notice';
import { isUnderWay, studentIdsOf, type SendRow } from '../sends/pending-send';
import { foresee } from './foresee';
import { fullName, namesakeMarks } from './lay-out';

/** A child as this phone sees them: `status` already allows for the sends under way. */
export interface Card extends Rider {
  /** The name, with what tells it from a namesake's. */
  label: string;
  namesakeMark: string | undefined;
  sending: boolean;
  /** Today's notices that missed a guardian, unless a later one has reached them. */
  failedNotices: Notice[];
}

function standingFailures(notices: readonly Notice[]): Notice[] {
  const isMadeGood = (failed: Notice): boolean =>
    notices.some(
      (later) =>
        later.studentId === failed.studentId &&
        later.recipient === failed.recipient &&
        later.occurredAt > failed.occurredAt &&
        later.status.startsWith('sent_'),
    );
  return notices
    .filter(
      ({ status, type, withdrawn }) => status === 'failed' && type !== 'approach' && !withdrawn,
    )
    .filter((failed) => !isMadeGood(failed));
}

export function cardsOf(
  students: Rider[],
  sends: readonly SendRow[],
  notices: readonly Notice[] = [],
): Card[] {
  const marks = namesakeMarks(students);
  const sending = new Set(sends.filter(isUnderWay).flatMap(studentIdsOf));
  const failures = standingFailures(notices);
  return foresee(students, sends).map((student) => ({
    ...student,
    label: fullName(student, marks),
    namesakeMark: marks.get(student.id),
    sending: sending.has(student.id),
    failedNotices: failures.filter(({ studentId }) => studentId === student.id),
  }));
}
