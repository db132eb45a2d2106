import { useSyncExternalStore } from 'react';
import { recorder, type Ledger } from '@/recording';

export const useLedger = (): Ledger => useSyncExternalStore(recorder.subscribe, recorder.ledger);

/** Only the phone that started a trip records it. */
export const recordsTrip = ({ recordings }: Ledger, { id }: { id: string }): boolean =>
  recordings.some(({ tripId, phase }) => tripId === id && phase === 'active');
