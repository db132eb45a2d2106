import { getAcademy } from '@pickup/core/contract/academy';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { AlertTimesForm } from '@/features/alerts/on-demand';
import { ApproachSwitch, DefaultNotices } from '@/features/families';
import { DrillSection, LadderForm } from '@/features/ladder';
import { useText } from '@/text';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Closures } from './closures';
import { Details } from './details';
import { Exports } from './exports';
import { NextSetupStep } from './setup-guide';
import { academyText } from './text';
import { Vehicles } from './vehicles';

export function AcademyScreen(): ReactNode {
  const t = useText(academyText);
  return (
    <Screen title={t.title}>
      <Loaded query={useAnswer(getAcademy)}>
        {(academy) => (
          <>
            <NextSetupStep />
            <Details academy={academy} />
            <Vehicles vehicles={academy.vehicles} />
            <Closures days={academy.closureDays} />
            <AlertTimesForm />
            <LadderForm />
            <DrillSection />
            <DefaultNotices />
            <ApproachSwitch />
            <Exports />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
