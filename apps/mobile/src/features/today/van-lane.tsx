import type { TodayRun } from '@pickup/core/contract/today';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ClockStrip } from './clock-strip';
import { runChip } from './looks';
import type { DayClock } from './model/day-clock';
import { stateOf, type RunState, type VanDay } from './model/van-days';
import { usePick } from './picked-vans';
import { RunSummary } from './run-summary';
import { todayText } from './text';

interface VanLaneProps {
  van: VanDay;
  clock: DayClock;
  names: ReadonlyMap<string, string>;
  /** There is room to list the run in hand without being asked. */
  roomy: boolean;
}

/** One van against the clock. A press lists all of its runs, and follows it closely on the map. */
export function VanLane({ van, clock, names, roomy }: VanLaneProps): ReactNode {
  const t = useText(todayText);
  const { line } = useColors();
  const [open, setOpen] = useState(false);
  usePick(open ? van.runs.flatMap(({ trip }) => (trip?.state === 'active' ? trip.id : [])) : []);
  const unasked = roomy ? van.current : [];
  const listed = open ? van.runs : unasked;
  const inState = (state: RunState): TodayRun[] => van.runs.filter((run) => stateOf(run) === state);
  const [telling] = [...inState('missed'), ...inState('late'), ...van.current];

  return (
    <View testID={`van-${van.name}`} style={[styles.lane, { borderColor: line }]}>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Inline style={styles.heading}>
          <Icon name={open ? 'up' : 'down'} color="inkSoft" size={20} />
          <Text variant="name" style={styles.name}>
            {van.name}
          </Text>
          {van.headCount > 0 && (
            <Text variant="name" color="aboard">
              {t.headCount(van.headCount)}
            </Text>
          )}
          <Inline style={styles.chips}>
            {telling && !unasked.includes(telling) && <Chip {...runChip(telling)} />}
            {van.emptyCheckOwed && <Chip tone="caution" icon="eye" label={t.emptyCheckDue} />}
          </Inline>
        </Inline>
        <View style={roomy ? styles.clockBelow : styles.clockBeside}>
          <ClockStrip clock={clock} runs={van.runs} />
        </View>
      </Pressable>
      {listed.map((run) => (
        <RunSummary key={run.route.id} run={run} names={names} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { borderTopWidth: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
    rowGap: 8,
    paddingTop: 12,
    paddingBottom: 4,
  },
  pressed: { opacity: 0.5 },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  name: { flexShrink: 1 },
  chips: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  clockBelow: { width: '100%' },
  clockBeside: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
});
