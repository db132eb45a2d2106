import type { Board, Rider, Standing } from '@pickup/core/contract/board';
import type { Notice } from '@pickup/core/contract/notice';
import { fullName, namesakeMarks } from '@pickup/core/namesakes';
import { standingOf } from '@pickup/core/runs/standing';
import { isCancellable, isUnderWay, studentIdsOf, type SendRow } from '../sends/pending-send';
import { foresee } from './foresee';

/** A child as this phone sees them: `status` already allows for the sends under way. */
export interface Card extends Rider {
  /** The name, with what tells it from a namesake's. */
  label: string;
  namesakeMark: string | undefined;
  standing: Standing;
  sending: boolean;
  /** A tap on them is still counting down. */
  cancellable: boolean;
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
  board: Board,
  sends: readonly SendRow[],
  now: number,
  notices: readonly Notice[] = [],
): Card[] {
  const marks = namesakeMarks(board.students);
  const sending = new Set(sends.filter(isUnderWay).flatMap(studentIdsOf));
  const cancellable = new Set(sends.filter(isCancellable).flatMap(studentIdsOf));
  const failures = standingFailures(notices);
  return foresee(board.students, sends).map((student) => ({
    ...student,
    label: fullName(student, marks),
    namesakeMark: marks.get(student.id),
    standing: standingOf(student, board, now) ?? 'waiting',
    sending: sending.has(student.id),
    cancellable: cancellable.has(student.id),
    failedNotices: failures.filter(({ studentId }) => studentId === student.id),
  }));
}
