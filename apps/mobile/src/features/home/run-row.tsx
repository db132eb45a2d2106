import { departureLabel } from '@pickup/core/timetable/times';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Chip, type ChipProps } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import type { Stage, StagedRun } from './order-runs';
import { homeText } from './text';

const LOOKS: Record<Stage, Omit<ChipProps, 'label'>> = {
  onTrip: { icon: 'van', tone: 'aboard' },
  leftOpen: { icon: 'alert', tone: 'danger' },
  untapped: { icon: 'alert', tone: 'danger' },
  ahead: { icon: 'clock' },
  passed: { icon: 'clock' },
  ended: { icon: 'check', tone: 'done' },
  nobody: { icon: 'minus' },
};

interface RunRowProps {
  run: StagedRun;
  /** The run to open now. */
  next: boolean;
  /** Its red rows on this phone. */
  unsent: number;
}

export function RunRow({ run, next, unsent }: RunRowProps): ReactNode {
  const t = useText(homeText);
  const common = useText(commonText);
  const colors = useColors();
  const { route, stage, departureTime } = run;
  const ink = next ? 'onAccent' : 'ink';
  const facts = [
    route.direction && common.direction[route.direction],
    run.trip?.state === 'active'
      ? t.aboard(run.van.headCount)
      : t.expected(stage === 'untapped' ? run.waiting : run.expected),
  ];
  return (
    <Pressable
      role="button"
      testID={`run-${route.name}`}
      onPress={() => router.navigate(`/board/${route.id}`)}
      style={({ pressed }) => [
        styles.row,
        next ? [styles.next, { backgroundColor: colors.accent }] : { borderColor: colors.line },
        pressed && styles.pressed,
      ]}
    >
      <View style={next ? styles.stacked : styles.beside}>
        {departureTime && (
          <Text variant={next ? 'display' : 'title'} color={ink}>
            {departureLabel(run)}
          </Text>
        )}
        <View style={[styles.words, !next && styles.rest]}>
          <Text variant={next ? 'title' : 'name'} color={ink}>
            {route.name}
          </Text>
          <Inline>
            <Chip {...LOOKS[stage]} label={next && stage === 'ahead' ? t.next : t.stage[stage]} />
            <Text color={next ? ink : 'inkSoft'}>{facts.filter(Boolean).join(' · ')}</Text>
            {unsent > 0 && <Chip tone="danger" icon="alert" label={t.unsent(unsent)} />}
          </Inline>
        </View>
      </View>
      <Icon name="forward" color={next ? ink : 'inkSoft'} size={next ? 32 : 24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, borderBottomWidth: 1 },
  next: {
    paddingHorizontal: 16,
    paddingBottom: 20,
    marginBottom: 8,
    borderBottomWidth: 0,
    borderRadius: RADIUS,
  },
  stacked: { flex: 1 },
  beside: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  words: { gap: 4 },
  rest: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  pressed: { opacity: 0.5 },
});
