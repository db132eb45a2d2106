import type { Route } from '@pickup/core/contract/roster-entities';
import { getStudentDay, type Today } from '@pickup/core/contract/today';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { CallSheet } from '@/features/calls';
import { ExceptionList, ExceptionSheet } from '@/features/exceptions';
import { ClassChangeButton } from '@/features/exceptions/on-demand';
import { useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { DayLine } from './day-line';
import { standingChip } from './looks';
import { currentOf, ridesOf } from './model/children';
import { todayText } from './text';

export function ChildDay({
  today,
  child,
}: {
  today: Today;
  child: Today['students'][number];
}): ReactNode {
  const t = useText(todayText);
  const { line } = useColors();
  const query = useAnswer(getStudentDay, { params: { id: child.id } });
  const [calling, setCalling] = useState(false);
  const [excusing, setExcusing] = useState<Route>();
  const rides = ridesOf(today, child.id);
  const current = currentOf(rides);
  const unexplained = rides.find(({ standing }) => standing === 'missed' || standing === 'no_show');

  return (
    <Column gap={12} testID={`day-${child.name}`} style={[styles.day, { borderColor: line }]}>
      <View style={styles.heading}>
        <Inline style={styles.name}>
          <Text variant="title" role="heading" aria-level={2}>
            {child.name}
          </Text>
          {child.grade !== '' && <Text color="inkSoft">{child.grade}</Text>}
          <View>
            <Chip {...(current ? standingChip(current) : { label: t.notRiding })} />
          </View>
        </Inline>
        <IconButton
          kind="secondary"
          icon="phone"
          label={`${t.callGuardian}: ${child.name}`}
          disabled={!query.data}
          onPress={() => setCalling(true)}
        />
      </View>
      <Loaded query={query}>
        {(day) => (
          <>
            <DayLine today={today} rides={rides} day={day} />
            {/* A no-show that was tapped is on the line already. */}
            <ExceptionList
              exceptions={day.exceptions.filter(
                ({ id }) => !day.events.some((event) => event.id === id),
              )}
            />
          </>
        )}
      </Loaded>
      <Inline>
        {unexplained && (
          <Button
            icon="calendar"
            label={t.recordAbsence}
            onPress={() => setExcusing(unexplained.run.route)}
          />
        )}
        <ClassChangeButton student={child} day={today.day} />
      </Inline>
      {excusing && (
        <ExceptionSheet
          kind="absence"
          student={{ ...child, rides: [] }}
          route={excusing}
          onClose={() => setExcusing(undefined)}
        />
      )}
      {calling && query.data && (
        <CallSheet student={{ ...child, ...query.data }} onClose={() => setCalling(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: 16, borderBottomWidth: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
