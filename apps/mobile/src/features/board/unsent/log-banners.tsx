import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { logState } from '@/log';
import { isAnswered, isWaiting } from '@/log/entry';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { useDeferredStore } from '../use-deferred-store';
import { LossBanner } from './loss-banner';
import { RefusedRow, type OnBoard } from './refused-row';
import { unsentText } from './text';
import { WaitingBanner } from './waiting-banner';

/** All in the phone's log that needs a person, whichever run it is about. */
export function LogBanners({ onBoard }: { onBoard?: OnBoard }): ReactNode {
  const t = useText(unsentText);
  const log = useDeferredStore(logState);
  if (!useIsFocused()) return null;
  return (
    <>
      {log.entries.some(isWaiting) && <WaitingBanner log={log} />}
      {log.unsaved && log.entries.length > 0 && (
        <Banner tone="danger" title={t.unsaved} message={t.unsavedAdvice} />
      )}
      {log.entries.filter(isAnswered).map((entry) => (
        <RefusedRow key={entry.localId} entry={entry} onBoard={onBoard} />
      ))}
      {log.losses.length > 0 && <LossBanner losses={log.losses} />}
    </>
  );
}
