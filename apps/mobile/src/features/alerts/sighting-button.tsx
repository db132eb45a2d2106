import type { Alert } from '@pickup/core/contract/alerts';
import { millisOf, type Moment } from '@pickup/core/seoul-time';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { logState } from '@/log';
import { isWaiting } from '@/log/entry';
import { perform } from '@/log/perform';
import { errorText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { alertText } from './text';

/** An alert, or the phone's own alarm. */
export interface Question extends Pick<Alert, 'routeId' | 'students'> {
  raisedAt: Moment;
}

/** "I can see them aboard", for the children whom the alert names and no others. */
export function SightingButton({ tripId, alert }: { tripId: string; alert: Question }): ReactNode {
  const t = useText(alertText);
  const { routeId, students } = alert;
  const studentIds = students.map(({ id }) => id);
  const sighting = useMutation({
    mutationFn: () => perform({ kind: 'sighting', routeId, tripId, studentIds }),
  });
  // The alert stays until the server hears, and pressing again would count as another answer.
  const isUnsent = useStore(logState)
    .entries.filter((entry) => isWaiting(entry) && entry.madeAt >= millisOf(alert.raisedAt))
    .some(({ deed }) => deed.kind === 'sighting' && deed.studentIds?.join() === studentIds.join());

  return (
    <>
      {sighting.error && (
        <Text variant="small" color="danger" style={{ flexShrink: 1 }}>
          {errorText(sighting.error)}
        </Text>
      )}
      <Button
        label={t.seeThem}
        busy={sighting.isPending}
        disabled={isUnsent}
        onPress={() => sighting.mutate()}
      />
    </>
  );
}
