// Points go by themselves and taps wait for a press, so the server may judge a path too soon.
import type { Ledger } from './ledger';
import { wantsFixes, type Recording } from './trip-machine';

export function awaitLog(ledger: Ledger): Ledger {
  const begins = (recording: Recording): boolean => wantsFixes(recording) && !recording.awaitsLog;
  if (!ledger.recordings.some(begins)) return ledger;
  const recordings = ledger.recordings.map((each) =>
    begins(each) ? { ...each, awaitsLog: true } : each,
  );
  return { ...ledger, recordings };
}

/** Queues the spares again. The server ignores any that it still has. */
export function stopAwaitingLog(ledger: Ledger): Ledger {
  const waited = ledger.recordings.filter((each) => each.awaitsLog).map((each) => each.localId);
  if (waited.length === 0) return ledger;
  const owedAgain = ledger.spares
    .filter(({ localId }) => waited.includes(localId))
    .map(({ point, localId }) => ({ point, owedTo: [localId] }));
  return {
    ...ledger,
    recordings: ledger.recordings.map((each) => ({ ...each, awaitsLog: false })),
    queue: [...owedAgain, ...ledger.queue],
    spares: ledger.spares.filter(({ localId }) => !waited.includes(localId)),
  };
}
