import { createSighting, type Alert } from '@pickup/core/contract/alerts';
import { useState, type ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { newId } from '@/platform/ids';
import { errorText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { alertText } from './text';

/** "I can see them aboard", for the children whom the alert names and no others. */
export function SightingButton({ tripId, alert }: { tripId: string; alert: Alert }): ReactNode {
  const t = useText(alertText);
  const sighting = useCall(createSighting);
  // A press whose answer was lost must not count twice when it is tried again.
  const [localId, setLocalId] = useState(newId);

  function press(): void {
    const body = { localId, studentIds: alert.students.map(({ id }) => id) };
    sighting.mutate({ params: { id: tripId }, body }, { onSuccess: () => setLocalId(newId()) });
  }

  return (
    <>
      {sighting.error && (
        <Text variant="small" color="danger" style={{ flexShrink: 1 }}>
          {errorText(sighting.error)}
        </Text>
      )}
      <Button label={t.seeThem} busy={sighting.isPending} onPress={press} />
    </>
  );
}
