import type { Alert } from '@pickup/core/contract/alerts';
import type { ReactNode } from 'react';
import { perform } from '@/log/perform';
import { useMutation } from '@/shaken/react-query';
import { errorText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { alertText } from './text';

/** An alert, or the phone's own alarm. */
export type Question = Pick<Alert, 'routeId' | 'students'>;

/** "I can see them aboard", for the children whom the alert names and no others. */
export function SightingButton({ tripId, alert }: { tripId: string; alert: Question }): ReactNode {
  const t = useText(alertText);
  const { routeId, students } = alert;
  const studentIds = students.map(({ id }) => id);
  const sighting = useMutation({
    mutationFn: () => perform({ kind: 'sighting', routeId, tripId, studentIds }),
  });

  return (
    <>
      {sighting.error && (
        <Text variant="small" color="danger" style={{ flexShrink: 1 }}>
          {errorText(sighting.error)}
        </Text>
      )}
      <Button label={t.seeThem} busy={sighting.isPending} onPress={() => sighting.mutate()} />
    </>
  );
}
