import type { Standing } from '@pickup/core/contract/board';
import type { NextVisit, TodayRider, TodayRun } from '@pickup/core/contract/today';
import { seoulTime } from '@pickup/core/seoul-time';
import { departureLabel } from '@pickup/core/timetable/times';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tripText } from '@/features/trips';
import { textNow, useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { TONES, type Tone } from '@/ui/theme';
import { runChip, standingChip } from './looks';
import { isDone } from './model/children';
import { todayText } from './text';
import { useVans } from './use-vans';

const NAMED: Standing[] = [
  'missed',
  'aboard',
  'waiting',
  'no_show',
  'did_not_ride',
  'moved',
  'absent',
];

interface Group {
  label: string;
  tone: Tone;
  riders: TodayRider[];
}

/** The riders who are not done, under the word for how they stand. */
function groupsOf(riders: TodayRider[]): Group[] {
  const groups = new Map<string, Group>();
  for (const rider of NAMED.flatMap((it) => riders.filter(({ standing }) => standing === it))) {
    const { label, tone = 'neutral' } = standingChip(rider);
    const group = groups.get(label + tone) ?? { label, tone, riders: [] };
    group.riders.push(rider);
    groups.set(label + tone, group);
  }
  return [...groups.values()];
}

function nextText({ place, stopName, plannedTime, guessed }: NextVisit): string {
  const t = textNow(todayText);
  const where = place === 'academy' ? textNow(tripText).academy : stopName;
  if (where === '') return '';
  if (guessed) return t.perhapsNext(where);
  return [t.next(where), plannedTime && t.planned(plannedTime)].filter(Boolean).join(' · ');
}

interface RunSummaryProps {
  run: TodayRun;
  names: ReadonlyMap<string, string>;
}

export function RunSummary({ run, names }: RunSummaryProps): ReactNode {
  const { route, trip, next, seats } = run;
  const t = useText(todayText);
  const { notRecorded } = useText(tripText);
  const van = useVans().find(({ tripId }) => tripId === trip?.id);

  const estimates = new Map(van?.estimates.map((it) => [it.studentId, it.estimate]));
  const unknown = [...estimates.values()].find((it) => it.state !== 'expected');
  function nameWithTime({ studentId }: TodayRider): string {
    const estimate = estimates.get(studentId);
    const time = estimate?.state === 'expected' ? `\u00a0${seoulTime(estimate.at)}` : '';
    return (names.get(studentId) ?? '') + time;
  }

  const heading = next ? nextText(next) : '';
  const done = seats.filter(isDone).length;
  const noFix = trip?.recorded ? t.noFix : notRecorded;
  const facts = [
    trip?.chaperoneName,
    done > 0 && `${t.counts.done} ${done}`,
    van && (van.age ? t.fix(van.age) : noFix),
    van?.estimates.some(({ estimate }) => estimate.state === 'expected') && t.estimated,
    unknown && t.noEstimate[unknown.state],
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      testID={`today-${route.name}`}
      onPress={() => router.push(`/board/${route.id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Inline>
        <Text variant="strong" style={styles.title}>
          {[departureLabel(run), route.name].filter(Boolean).join('  ')}
        </Text>
        <Chip {...runChip(run)} />
      </Inline>
      {heading !== '' && <Text variant="small">{heading}</Text>}
      {groupsOf(seats).map(({ label, tone, riders }) => (
        <View key={label + tone} style={styles.group}>
          <Text variant="label" color={TONES[tone].ink} style={styles.count}>
            {label} {riders.length}
          </Text>
          <Text variant="small" style={styles.names}>
            {riders.map(nameWithTime).join(', ')}
          </Text>
        </View>
      ))}
      {facts.length > 0 && (
        <Text variant="small" color="inkSoft">
          {facts.join(' · ')}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingTop: 8, paddingBottom: 16, paddingLeft: 28 },
  pressed: { opacity: 0.5 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  count: { minWidth: 76, flexShrink: 1 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
