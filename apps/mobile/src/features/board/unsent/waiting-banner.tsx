import { useState, type ReactNode } from 'react';
import { crewLog } from '@/log';
import { awaitsPress, isWaiting, tellsGuardians } from '@/log/entry';
import type { LogState } from '@/log/journal';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { entryText, unsentText } from './text';
import { WaitingSheet } from './waiting-sheet';

/** One row and one press, however many entries wait. */
export function WaitingBanner({ log }: { log: LogState }): ReactNode {
  const t = useText(unsentText);
  const [listing, setListing] = useState(false);
  const waiting = log.entries.filter(isWaiting);
  const unknown = waiting.filter(({ phase }) => phase === 'unknown');
  const callsForPress = log.reachable && (log.pressed || waiting.some(awaitsPress));

  function title(): string {
    if (unknown.length > 0) return t.unknown;
    if (callsForPress) return t.reachable;
    return waiting.some(({ deed }) => tellsGuardians(deed)) ? t.noConnection : t.noConnectionQuiet;
  }

  const [shown = ''] = (unknown.length > 0 ? unknown : waiting).slice(-1).map(entryText);
  return (
    <Banner
      tone="danger"
      icon={callsForPress ? 'message' : 'offline'}
      testID="red-row"
      title={title()}
      message={waiting.length > 1 ? t.andEarlier(shown, waiting.length - 1) : shown}
    >
      <Inline style={{ flexGrow: 1, flexShrink: 1 }}>
        <Button kind="plain" label={t.list} onPress={() => setListing(true)} />
        <Button
          kind={callsForPress ? 'primary' : 'secondary'}
          icon="refresh"
          label={t.sendAll(waiting.length)}
          busy={log.pressed}
          testID="retry"
          style={{ flexGrow: 1, flexShrink: 1 }}
          onPress={() => void crewLog().sendAll()}
        />
      </Inline>
      {listing && <WaitingSheet waiting={waiting} onClose={() => setListing(false)} />}
    </Banner>
  );
}
