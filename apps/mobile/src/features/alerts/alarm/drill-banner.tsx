import { answerDrill, getOpenDrill } from '@pickup/core/contract/incidents';
import type { ReactNode } from 'react';
import { useAnswer, useCall } from '@/api/queries';
import { errorText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { alarmText } from './text';

export function DrillBanner(): ReactNode {
  const t = useText(alarmText);
  // The alarm keeps this answer current, so opening a screen need not fetch it again.
  const drill = useAnswer(getOpenDrill, undefined, { refetchOnMount: false }).data?.drill;
  const answer = useCall(answerDrill);
  if (!drill) return null;
  return (
    <Banner
      icon="shield"
      testID="drill"
      title={t.drill}
      message={answer.error ? errorText(answer.error) : t.drillAbout(drill.startedByName)}
    >
      <Button
        icon="check"
        label={t.gotIt}
        busy={answer.isPending}
        onPress={() => answer.mutate(undefined)}
      />
    </Banner>
  );
}
