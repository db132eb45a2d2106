import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { crewLog } from '@/log';
import type { LogEntry } from '@/log/entry';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { entryText, unsentText } from './text';

interface WaitingSheetProps {
  waiting: readonly LogEntry[];
  onClose: () => void;
}

export function WaitingSheet({ waiting, onClose }: WaitingSheetProps): ReactNode {
  const t = useText(unsentText);
  const phases: Partial<Record<LogEntry['phase'], string>> = t.phase;
  const [unwanted, setUnwanted] = useState<LogEntry>();

  if (unwanted) {
    return (
      <ConfirmSheet
        title={t.discardQuestion(entryText(unwanted))}
        message={t.discardEffect}
        confirmLabel={t.dismiss}
        onConfirm={() => Promise.resolve(unwanted.localId).then(crewLog().discard)}
        onClose={() => setUnwanted(undefined)}
      />
    );
  }
  return (
    <Sheet title={t.listTitle} onClose={onClose}>
      <Text color="inkSoft">{t.listAdvice}</Text>
      <View>
        {waiting.map((entry) => (
          <Row
            key={entry.localId}
            title={entryText(entry)}
            detail={phases[entry.phase]}
            end={
              entry.phase === 'unsent' && (
                <Button
                  kind="plain"
                  label={t.dismiss}
                  aria-label={`${t.dismiss}: ${entryText(entry)}`}
                  onPress={() => setUnwanted(entry)}
                />
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
