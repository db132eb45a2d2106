import type { Trip } from '@pickup/core/contract/trips';
import { millisOf, MINUTE, SECOND } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { LONG_SILENCE } from '@/recording';
import { useText } from '@/text';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { locationText } from './text';
import { recordsTrip, useLedger } from './use-ledger';

export function LastFix({ trip }: { trip: Trip | null }): ReactNode {
  const t = useText(locationText);
  const ledger = useLedger();
  const now = useNow(5 * SECOND);
  if (trip?.state !== 'active') return null;

  // The recording phone knows of fixes that it has not been able to upload.
  const moment = (recordsTrip(ledger, trip) ? ledger.lastPointAt : null) ?? trip.lastPointAt;
  if (moment === null) {
    return (
      <Text variant="small" color="inkSoft">
        {trip.recorded ? t.noFixYet : t.notRecorded}
      </Text>
    );
  }
  const age = Math.max(0, now - millisOf(moment));
  return (
    <Text variant="small" color={age > LONG_SILENCE ? 'ink' : 'inkSoft'}>
      {age < MINUTE
        ? t.fixSecondsAgo(Math.floor(age / SECOND))
        : t.fixMinutesAgo(Math.floor(age / MINUTE))}
    </Text>
  );
}
