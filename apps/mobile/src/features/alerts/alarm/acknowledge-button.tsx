import type { Alert } from '@pickup/core/contract/alerts';
import { acknowledgeAlert } from '@pickup/core/contract/incidents';
import type { ReactNode } from 'react';
import { useCall } from '@/api/queries';
import { useUser } from '@/session';
import { errorText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { alarmText } from './text';

/** "I am checking". It comes back when the pause is over. */
export function AcknowledgeButton({ alert }: { alert: Alert }): ReactNode {
  const t = useText(alarmText);
  const user = useUser();
  const acknowledgement = useCall(acknowledgeAlert);
  if (alert.incident?.checking.some(({ userId }) => userId === user.id)) return null;
  return (
    <>
      {acknowledgement.error && (
        <Text variant="small" color="danger" style={{ flexShrink: 1 }}>
          {errorText(acknowledgement.error)}
        </Text>
      )}
      <Button
        label={t.acknowledge}
        busy={acknowledgement.isPending}
        onPress={() => acknowledgement.mutate({ params: { id: alert.id } })}
      />
    </>
  );
}
