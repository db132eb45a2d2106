import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { crewLog } from '@/log';
import type { LogEntry } from '@/log/entry';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import type { BoardControls } from '../controls';
import { entryText, refusalText, unsentText, whatText } from './text';

/** The board on which a row is shown, if it is on one. */
export interface OnBoard extends Pick<BoardControls, 'open'> {
  routeId: string;
}

/** An entry that the server refused, or not for everyone. It stays until a person deals with it. */
export function RefusedRow({ entry, onBoard }: { entry: LogEntry; onBoard?: OnBoard }): ReactNode {
  const t = useText(unsentText);
  const { localId, deed, labels, outcome } = entry;
  const refusal = outcome?.refusal;
  const skips = (outcome?.skipped ?? []).map(
    ({ studentId, reason }) => `${labels[studentId] ?? ''}: ${refusalText(reason)}`,
  );

  function fixName(routeId: string, name: string): void {
    if (onBoard?.routeId === routeId) onBoard.open({ kind: 'carry', name, unmatchedId: localId });
    else router.navigate(`/board/${routeId}`);
  }

  return (
    <Banner
      tone="danger"
      testID="red-row"
      title={refusal ? refusalText(refusal) : t.leftOut}
      message={refusal ? entryText(entry) : [whatText(entry), ...skips].join('\n')}
    >
      <Inline>
        <Button kind="plain" label={t.dismiss} onPress={() => crewLog().discard(localId)} />
        {deed.kind === 'carrying' && (
          <Button
            kind="danger"
            label={t.fixName}
            onPress={() => fixName(deed.routeId, deed.child.name)}
          />
        )}
        {refusal === 'trip_left_open' && (
          <Button kind="danger" label={t.repeat} onPress={() => crewLog().repeatRefused()} />
        )}
      </Inline>
    </Banner>
  );
}
