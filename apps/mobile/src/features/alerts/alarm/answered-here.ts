import { isAboardKind } from '@pickup/core/contract/alert-kind';
import type { Alert } from '@pickup/core/contract/alerts';
import type { Deed } from '@pickup/core/contract/crew-log';
import { millisOf } from '@pickup/core/seoul-time';
import { isWaiting, type LogEntry } from '@/log/entry';

function accountedForBy(deed: Deed): string[] {
  if (deed.kind === 'sighting') return deed.studentIds ?? [];
  if (deed.kind === 'correction') return [deed.studentId];
  if (deed.kind !== 'tap' && deed.kind !== 'closure') return [];
  return deed.children.map(({ studentId }) => studentId);
}

/**
 * The crew has accounted for all of its children, and the server has yet to hear. The alert is then
 * out of date, and the phone's own alarm watches those who are still aboard.
 */
export function isAnsweredHere(
  { kind, students, raisedAt }: Pick<Alert, 'kind' | 'students' | 'raisedAt'>,
  entries: readonly LogEntry[],
): boolean {
  const accountedFor = entries
    .filter((entry) => isWaiting(entry) && entry.madeAt >= millisOf(raisedAt))
    .flatMap(({ deed }) => accountedForBy(deed));
  return isAboardKind(kind) && students.every(({ id }) => accountedFor.includes(id));
}
