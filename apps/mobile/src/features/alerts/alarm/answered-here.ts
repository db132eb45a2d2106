import { isAboardKind } from '@pickup/core/contract/alert-kind';
import type { Alert } from '@pickup/core/contract/alerts';
import type { Deed } from '@pickup/core/contract/crew-log';
import { millisOf } from '@pickup/core/seoul-time';
import type { LogEntry } from '@/log/entry';

function accountedForBy(deed: Deed): string[] {
  if (deed.kind === 'sighting') return deed.studentIds ?? [];
  if (deed.kind === 'correction') return [deed.studentId];
  if (deed.kind !== 'tap' && deed.kind !== 'closure') return [];
  return deed.children.map(({ studentId }) => studentId);
}

/**
 * These entries account for all of its children. The alert is then out of date, and the phone's own
 * alarm watches those who are still aboard.
 */
export function isAnsweredHere(
  { kind, students, raisedAt }: Pick<Alert, 'kind' | 'students' | 'raisedAt'>,
  entries: readonly LogEntry[],
): boolean {
  const accountedFor = entries
    .filter((entry) => entry.madeAt >= millisOf(raisedAt))
    .flatMap(({ deed }) => accountedForBy(deed));
  return isAboardKind(kind) && students.every(({ id }) => accountedFor.includes(id));
}

const ON_THE_WAY: LogEntry['phase'][] = ['sending', 'resending', 'unknown'];

/** The entries that the server took between two states of the log. Others go by being dismissed. */
export const takenBetween = (before: readonly LogEntry[], after: readonly LogEntry[]): LogEntry[] =>
  before.filter(
    ({ localId, phase }) =>
      ON_THE_WAY.includes(phase) && !after.some((it) => it.localId === localId),
  );
