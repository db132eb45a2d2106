import { getSetup } from '@pickup/core/contract/academy';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { academyText } from './text';

const STEPS = [
  { name: 'roster', icon: 'upload', path: '/admin/import' },
  { name: 'academy', icon: 'van', path: '/admin/academy' },
  { name: 'staff', icon: 'person', path: '/admin/staff' },
  { name: 'routes', icon: 'route', path: '/admin/routes' },
] as const;

/** None, once the academy can run: the middle two steps may be skipped. */
function useStepsLeft(): (typeof STEPS)[number][] {
  const done = useAnswer(getSetup).data;
  return !done || (done.roster && done.routes) ? [] : STEPS.filter(({ name }) => !done[name]);
}

/** The way from an empty academy to a running one. */
export function SetupGuide(): ReactNode {
  const t = useText(academyText);
  const left = useStepsLeft();
  if (left.length === 0) return null;
  return (
    <Section title={t.setupTitle}>
      <View>
        {STEPS.map((step, index) => {
          const { title, advice } = t.steps[step.name];
          const go = (): void => router.navigate(step.path);
          const look = left.includes(step)
            ? { icon: step.icon, detail: advice }
            : ({ icon: 'check', color: 'done', detail: t.stepDone } as const);
          return (
            <Row
              key={step.name}
              {...look}
              title={`${index + 1}. ${title}`}
              end={step === left[0] && <Button kind="primary" label={t.go} onPress={go} />}
              onPress={go}
            />
          );
        })}
      </View>
    </Section>
  );
}

/** The guide's next step alone, for the screens on which its steps are taken. */
export function NextSetupStep(): ReactNode {
  const t = useText(academyText);
  const here = usePathname();
  const left = useStepsLeft();
  const next = left.find(({ path }) => path === here) ?? left[0];
  if (!next) return null;
  const { title, advice } = t.steps[next.name];
  return (
    <Banner icon={next.icon} title={t.nextStep(title)} message={advice}>
      {next.path !== here && <Button label={t.go} onPress={() => router.navigate(next.path)} />}
    </Banner>
  );
}
