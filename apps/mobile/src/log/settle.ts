import type { Deed, Outcome } from '@pickup/core/contract/crew-log';
import type { LogEntry } from './entry';
import { step } from './entry-machine';

export const isUnmatchedName = ({ deed, outcome }: LogEntry): boolean =>
  deed.kind === 'carrying' && Boolean(outcome?.refusal);

/** An id is unique, so wherever it stands in an entry it means the same thing. */
export const renamed = <Value>(value: Value, id: string, newId: string): Value =>
  JSON.parse(JSON.stringify(value).replaceAll(id, newId)) as Value;

/** The part of a deed that was about one child; null if there is none. */
function partAbout(deed: Deed, childId: string): Deed | null {
  if (deed.kind === 'correction' && deed.studentId === childId) return deed;
  if (deed.kind !== 'tap') return null;
  const children = deed.children.filter(({ studentId }) => studentId === childId);
  return children.length > 0 ? { ...deed, children } : null;
}

/** The boards now know a carried child or an exception by its own id, so later entries must too. */
const withMadeId = (
  entries: readonly LogEntry[],
  { localId, madeId }: Outcome,
): readonly LogEntry[] => (madeId ? renamed(entries, localId, madeId) : entries);

function settleOne(entries: readonly LogEntry[], outcome: Outcome): readonly LogEntry[] {
  const answered = entries.find(({ localId }) => localId === outcome.localId);
  if (!answered || answered.outcome) return entries;
  const { localId, madeAt } = answered;
  const unmatchedIds = entries.filter(isUnmatchedName).map((it) => it.localId);
  const skipped = outcome.skipped.filter(({ studentId }) => !unmatchedIds.includes(studentId));

  return entries.flatMap((entry) => {
    if (entry === answered) {
      const isClean = !outcome.refusal && skipped.length === 0;
      return isClean ? [] : { ...step(entry, 'ANSWER'), outcome: { ...outcome, skipped } };
    }
    const deed = isUnmatchedName(entry) && partAbout(answered.deed, entry.localId);
    return deed
      ? { ...entry, stranded: [...(entry.stranded ?? []), { localId, madeAt, deed }] }
      : entry;
  });
}

/**
 * The log after the server's answer. A child whose name matched nobody is in the van all the same,
 * so their taps stay with the name until it is put right.
 */
export const settle = (
  entries: readonly LogEntry[],
  outcomes: readonly Outcome[],
): readonly LogEntry[] => outcomes.reduce(withMadeId, outcomes.reduce(settleOne, entries));
