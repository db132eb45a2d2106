import { useSyncExternalStore } from 'react';
import { recorder, wantsFixes, type Ledger } from '@/recording';

export const useLedger = (): Ledger => useSyncExternalStore(recorder.subscribe, recorder.ledger);

/** Only the phone that started a trip records it. */
export const recordsTrip = (
  { recordings }: Ledger,
  { startedBy }: { startedBy: string },
): boolean =>
  recordings.some((recording) => recording.localId === startedBy && wantsFixes(recording));
