import type { Board, Rider, Standing } from '@pickup/core/contract/board';
import type { Deed } from '@pickup/core/contract/crew-log';
import type { Notice } from '@pickup/core/contract/notice';
import { fullName, namesakeMarks } from '@pickup/core/namesakes';
import { standingOf } from '@pickup/core/runs/standing';
import { isCancellable, isUnderWay, isWaiting, type LogEntry } from '@/log/entry';

/** A child as this phone sees them: `status` already allows for all that is unsent. */
export interface Card extends Rider {
  /** The name, with what tells it from a namesake's. */
  label: string;
  namesakeMark: string | undefined;
  standing: Standing;
  /** As the server has it, which is what the card says. */
  confirmed: Standing;
  /** The latest thing done about them that could not be sent. */
  unsent: Deed | undefined;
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
  { board, confirmed, entries }: { board: Board; confirmed: Board; entries: readonly LogEntry[] },
  now: number,
  notices: readonly Notice[] = [],
): Card[] {
  const marks = namesakeMarks(board.students);
  const failures = standingFailures(notices);
  const confirmedById = new Map(confirmed.students.map((student) => [student.id, student]));
  return board.students.map((student) => {
    const own = entries.filter(({ labels }) => student.id in labels);
    const known = confirmedById.get(student.id);
    const stranded = entries.find(({ localId }) => localId === student.id)?.stranded ?? [];
    return {
      ...student,
      label: fullName(student, marks),
      namesakeMark: marks.get(student.id),
      standing: standingOf(student, board, now) ?? 'waiting',
      confirmed: (known && standingOf(known, confirmed, now)) ?? 'waiting',
      unsent: [...stranded, ...own.filter(isWaiting)].at(-1)?.deed,
      sending: own.some(isUnderWay),
      cancellable: own.some(isCancellable),
      failedNotices: failures.filter(({ studentId }) => studentId === student.id),
    };
  });
}
