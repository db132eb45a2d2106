import { listImports, undoImport } from '@pickup/core/contract/roster-files';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { importText } from './text';

export function LastImport(): ReactNode {
  const t = useText(importText);
  const today = seoulDay(useNow(MINUTE));
  const [last] = useAnswer(listImports).data ?? [];
  // The id is fixed at the press, in case another administrator imports while the question is open.
  const [askedId, setAskedId] = useState<string | null>(null);

  return (
    <>
      {last && (
        <Section title={t.lastImport}>
          <Row
            title={momentText(last.createdAt, today)}
            detail={t.imported(last.created, last.updated)}
            end={<Button icon="undo" label={t.undo} onPress={() => setAskedId(last.id)} />}
          />
        </Section>
      )}
      {askedId !== null && (
        <ConfirmSheet
          danger
          title={t.undoQuestion}
          message={t.undoMessage}
          confirmLabel={t.undo}
          onConfirm={() => change(undoImport, { params: { id: askedId } })}
          onDone={() => toast(t.undone)}
          onClose={() => setAskedId(null)}
        />
      )}
    </>
  );
}
