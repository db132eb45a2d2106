import { useState, type ReactNode } from 'react';
import { deviceLocation } from '@/platform/location';
import { useUser } from '@/session';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ask, useLocationAccess } from './access';
import { ConsentSheet } from './consent-sheet';
import { locationText } from './text';

type Action = 'boarding' | 'departure';

/** Stands before whatever may start a recorded trip. */
export interface StartGate {
  /** Goes on at once if nothing needs asking, else after the answers; never without a permission. */
  pass: (start: () => void) => void;
  sheets: ReactNode;
}

function BlockedSheet({ action, onClose }: { action: Action; onClose: () => void }): ReactNode {
  const t = useText(locationText);
  const { openSettings } = deviceLocation;
  return (
    <Sheet
      title={t.blocked.title}
      onClose={onClose}
      footer={
        openSettings && (
          <Button large kind="primary" label={t.openSettings} onPress={() => openSettings('app')} />
        )
      }
    >
      <Text variant="strong">{t.blocked.notDone[action]}</Text>
      <Text>{openSettings ? t.blocked.onPhone : t.blocked.inBrowser}</Text>
    </Sheet>
  );
}

export function useStartGate(action: Action): StartGate {
  const { locationConsent } = useUser();
  const permitted = useLocationAccess()?.foreground === 'granted';
  const [awaitingConsent, setAwaitingConsent] = useState<{ start: () => void }>();
  const [blocked, setBlocked] = useState(false);
  if (blocked && permitted) setBlocked(false);

  function goOn(consent: boolean, start: () => void): void {
    setAwaitingConsent(undefined);
    if (!consent || permitted) start();
    // Only a person's refusal blocks a notice; a fault in the location service must not.
    else ask('foreground').then((granted) => (granted ? start() : setBlocked(true)), start);
  }

  return {
    pass: (start) =>
      locationConsent === null ? setAwaitingConsent({ start }) : goOn(locationConsent, start),
    sheets: awaitingConsent ? (
      <ConsentSheet
        onAnswered={(granted) => goOn(granted, awaitingConsent.start)}
        onClose={() => setAwaitingConsent(undefined)}
      />
    ) : (
      blocked && <BlockedSheet action={action} onClose={() => setBlocked(false)} />
    ),
  };
}
