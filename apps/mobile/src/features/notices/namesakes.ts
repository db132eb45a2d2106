import type { Notice } from '@pickup/core/contract/notice';
import { fullName, namesakeMarks, type Named } from '@pickup/core/namesakes';

/** The notices, each naming its child so as to tell them from any namesake among `students`. */
export function withFullNames<Kind extends Notice>(
  notices: readonly Kind[],
  students: readonly Named[] = [],
): Kind[] {
  const marks = namesakeMarks(students);
  return notices.map((notice) => ({
    ...notice,
    studentName: fullName({ id: notice.studentId ?? '', name: notice.studentName }, marks),
  }));
}
