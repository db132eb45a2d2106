import { listStaff } from '@pickup/core/contract/staff';
import type { Today } from '@pickup/core/contract/today';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { todayText } from './text';

/** A director who rides along herself assigns nobody, so a trip counts too. */
const isStaffed = ({ runs }: Today): boolean =>
  runs.some(({ route, trip }) => trip ?? route.chaperoneIds.length > 0);

export const isSetUp = (today: Today): boolean => today.students.length > 0 && isStaffed(today);

export function FirstSteps({ today }: { today: Today }): ReactNode {
  const t = useText(todayText);
  const staff = useAnswer(listStaff).data ?? [];
  const steps = [
    { place: 'import', icon: 'upload', done: today.students.length > 0 },
    { place: 'staff', icon: 'people', done: staff.length > 1 },
    { place: 'routes', icon: 'route', done: isStaffed(today) },
  ] as const;
  return (
    <Section title={t.welcome}>
      <View>
        {steps.map(({ place, icon, done }, index) => (
          <Row
            key={place}
            icon={icon}
            title={`${index + 1}. ${t.steps[place].title}`}
            detail={t.steps[place].detail}
            onPress={() => router.navigate(`/admin/${place}`)}
            end={<View>{done ? <Chip tone="done" icon="check" label={t.stepDone} /> : <Icon name="forward" />}</View>}
          />
        ))}
      </View>
    </Section>
  );
}
