import type { TodayRider, TodayRun } from '@pickup/core/contract/today';
import { seoulTime } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TripStateChip, tripText } from '@/features/trips';
import { useText } from '@/text';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { TONES, useColors } from '@/ui/theme';
import { standingChip } from './standing';
import { todayText } from './text';
import type { SeenVan } from './use-vans';

interface RunRowProps {
  run: TodayRun;
  van: SeenVan | undefined;
  names: Map<string, string>;
}

const NAMED: TodayRider['standing'][] = ['aboard', 'waiting', 'no_show', 'absent'];

export function RunRow({ run: { route, trip, seats }, van, names }: RunRowProps): ReactNode {
  const t = useText(todayText);
  const { notRecorded } = useText(tripText);
  const { line } = useColors();

  const estimates = new Map(van?.estimates.map((it) => [it.studentId, it.estimate]));
  const unknown = [...estimates.values()].find((it) => it.state !== 'expected');
  function nameWithTime({ studentId }: TodayRider): string {
    const estimate = estimates.get(studentId);
    const time = estimate?.state === 'expected' ? `\u00a0${seoulTime(estimate.at)}` : '';
    return (names.get(studentId) ?? '') + time;
  }

  const inStopOrder = [...seats].sort(
    (a, b) => route.stops.indexOf(a.stopName) - route.stops.indexOf(b.stopName),
  );
  const done = seats.filter(({ standing }) => !NAMED.includes(standing)).length;
  const fix = van?.age ? t.fix(van.age) : trip?.recorded ? t.noFix : notRecorded;
  const facts = [
    trip?.chaperoneName,
    done > 0 && `${t.arrived} ${done}`,
    van && fix,
    van?.estimates.some(({ estimate }) => estimate.state === 'expected') && t.estimated,
    trip?.state === 'ended' && !trip.emptyConfirmedAt && t.emptyCheckDue,
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      testID={`today-${route.name}`}
      onPress={() => router.push(`/board/${route.id}`)}
      style={({ pressed }) => [styles.row, { borderColor: line }, pressed && styles.pressed]}
    >
      <Inline>
        <Text variant="name" style={styles.title}>
          {[route.departureTime, route.name].filter(Boolean).join('  ')}
        </Text>
        {trip ? <TripStateChip state={trip.state} /> : <Chip icon="clock" label={t.idle} />}
      </Inline>
      {NAMED.map((standing) => {
        const own = inStopOrder.filter((seat) => seat.standing === standing);
        const { label, tone = 'neutral' } = standingChip(standing);
        return (
          own.length > 0 && (
            <View key={standing} style={styles.group}>
              <Text variant="label" color={TONES[tone].ink} style={styles.count}>
                {label} {own.length}
              </Text>
              <Text variant="small" style={styles.names}>
                {own.map(nameWithTime).join(', ')}
              </Text>
            </View>
          )
        );
      })}
      {facts.length > 0 && (
        <Text variant="small" color="inkSoft">
          {facts.join(' · ')}
          {unknown && `\n${t.noEstimate[unknown.state]}`}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: 16, borderTopWidth: 1 },
  pressed: { opacity: 0.5 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  group: { flexDirection: 'row', gap: 8 },
  count: { minWidth: 76 },
  names: { flex: 1 },
});
