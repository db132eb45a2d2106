import type { Student } from '@pickup/core/contract/roster-entities';
import { MAX_STUDENTS_AT_ONCE } from '@pickup/core/contract/student-batches';
import { useState, type ReactNode } from 'react';
import { exceptionsText } from '@/features/exceptions';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useIsWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import type { Selection } from '@/ui/use-selection';
import { AbsencesSheet, DeletionSheet, TransferSheet, type BatchProps } from './batch-sheets';
import { useRouteInView } from './roster-filters';
import { studentsText } from './text';

/** What can be done to all the ticked students at once. */
export function BatchBar({ selection }: { selection: Selection<Student> }): ReactNode {
  const { chosen, clear } = selection;
  const t = useText(studentsText);
  const common = useText(commonText);
  const { absence } = useText(exceptionsText).kind;
  const wide = useIsWide();
  const route = useRouteInView();
  const [opened, setOpened] = useState<'absences' | 'transfer' | 'deletion'>();
  const tooMany = chosen.length > MAX_STUDENTS_AT_ONCE;
  const shareTheRoute = chosen.every(({ rides }) => rides.some((it) => it.routeId === route?.id));
  const advice = wide && !shareTheRoute ? t.howToTransfer : undefined;

  const batch: BatchProps = {
    students: chosen,
    onClose: () => setOpened(undefined),
    onDone() {
      clear();
      toast(t.done);
    },
  };

  return (
    <>
      <Banner
        icon="check"
        title={t.chosen(chosen.length)}
        message={tooMany ? t.tooManyChosen(MAX_STUDENTS_AT_ONCE) : advice}
      >
        <Inline>
          <Button label={absence} disabled={tooMany} onPress={() => setOpened('absences')} />
          {shareTheRoute && (
            <Button label={t.transfer} disabled={tooMany} onPress={() => setOpened('transfer')} />
          )}
          <Button label={common.delete} disabled={tooMany} onPress={() => setOpened('deletion')} />
          <IconButton icon="close" label={t.chooseNone} onPress={clear} />
        </Inline>
      </Banner>
      {opened === 'absences' && <AbsencesSheet {...batch} />}
      {opened === 'transfer' && route && <TransferSheet from={route} {...batch} />}
      {opened === 'deletion' && <DeletionSheet {...batch} />}
    </>
  );
}
