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

export interface BoardingGate {
  /** Boards at once if nothing needs asking, else after the answers; never without a permission. */
  pass: (board: () => void) => void;
  sheets: ReactNode;
}

function BlockedSheet({ onClose }: { onClose: () => void }): ReactNode {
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
      <Text variant="strong">{t.blocked.notSent}</Text>
      <Text>{openSettings ? t.blocked.onPhone : t.blocked.inBrowser}</Text>
    </Sheet>
  );
}

export function useBoardingGate(): BoardingGate {
  const { locationConsent } = useUser();
  const permitted = useLocationAccess()?.foreground === 'granted';
  const [awaitingConsent, setAwaitingConsent] = useState<{ board: () => void }>();
  const [blocked, setBlocked] = useState(false);
  if (blocked && permitted) setBlocked(false);

  function goOn(consent: boolean, board: () => void): void {
    setAwaitingConsent(undefined);
    if (!consent || permitted) board();
    // Only a person's refusal blocks a notice; a fault in the location service must not.
    else ask('foreground').then((granted) => (granted ? board() : setBlocked(true)), board);
  }

  return {
    pass: (board) =>
      locationConsent === null ? setAwaitingConsent({ board }) : goOn(locationConsent, board),
    sheets: awaitingConsent ? (
      <ConsentSheet
        onAnswered={(granted) => goOn(granted, awaitingConsent.board)}
        onClose={() => setAwaitingConsent(undefined)}
      />
    ) : (
      blocked && <BlockedSheet onClose={() => setBlocked(false)} />
    ),
  };
}
