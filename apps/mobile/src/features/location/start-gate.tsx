import { useState, type ReactNode } from 'react';
import { useUser } from '@/session';
import { ask, useLocationAccess } from './access';
import { BlockedSheet, type StartAction } from './blocked-sheet';
import { ConsentSheet } from './consent-sheet';

/** Stands before whatever may start a recorded trip. */
export interface StartGate {
  /** Goes on at once if nothing needs asking, else after the answers. */
  pass: (start: () => void) => void;
  sheets: ReactNode;
}

export function useStartGate(action: StartAction): StartGate {
  const { locationConsent } = useUser();
  const permitted = useLocationAccess()?.foreground === 'granted';
  const [held, hold] = useState<{ needs: 'consent' | 'permission'; start: () => void }>();
  const release = (): void => hold(undefined);
  if (held?.needs === 'permission' && permitted) release();

  function goOn(consent: boolean, start: () => void): void {
    release();
    if (!consent || permitted) {
      start();
      return;
    }
    // Only a person's refusal blocks a notice; a switch or a fault in the location service must not.
    ask('foreground').then((permission) => {
      if (permission === 'granted' || permission === 'hidden') start();
      else hold({ needs: 'permission', start });
    }, start);
  }

  return {
    pass: (start) =>
      locationConsent === null ? hold({ needs: 'consent', start }) : goOn(locationConsent, start),
    sheets:
      held?.needs === 'consent' ? (
        <ConsentSheet onAnswered={(granted) => goOn(granted, held.start)} onClose={release} />
      ) : (
        held && (
          <BlockedSheet
            action={action}
            onWithdrawn={() => goOn(false, held.start)}
            onClose={release}
          />
        )
      ),
  };
}
