import type { ReactNode } from 'react';
import { deviceLocation } from '@/platform/location';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useConsentChange } from './consent-sheet';
import { locationText } from './text';

export type StartAction = 'boarding' | 'departure';

interface BlockedSheetProps {
  action: StartAction;
  onWithdrawn: () => void;
  onClose: () => void;
}

/** A refused permission has two ways on: granting it, or riding without a recording. */
export function BlockedSheet({ action, onWithdrawn, onClose }: BlockedSheetProps): ReactNode {
  const t = useText(locationText);
  const consent = useConsentChange();
  const { openSettings } = deviceLocation;
  return (
    <Sheet
      title={t.blocked.title}
      onClose={onClose}
      footer={
        <>
          {openSettings && (
            <Button large kind="primary" label={t.openSettings} onPress={openSettings} />
          )}
          <Button
            label={t.blocked.withdraw}
            busy={consent.isPending}
            // The children are waiting, so it goes on even if the server cannot be told.
            onPress={() => consent.mutate({ granted: false }, { onSettled: onWithdrawn })}
          />
        </>
      }
    >
      <Text variant="strong">{t.blocked.notDone[action]}</Text>
      <Text>{openSettings ? t.blocked.onPhone : t.blocked.inBrowser}</Text>
      <Text color="inkSoft">{t.blocked.withoutConsent}</Text>
    </Sheet>
  );
}
