import type { Board } from '@pickup/core/contract/board';
import { HOUR, millisOf, SECOND, seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LastFix } from '@/features/location';
import { commonText, useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, TONES, useColors } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { isAwaited } from './model/lay-out';
import { boardText } from './text';

const LOOKS = {
  idle: { ...TONES.neutral, ink: 'ink', icon: 'clock' },
  active: { ...TONES.aboard, icon: 'van' },
  ended: { ...TONES.done, icon: 'check' },
} as const;

function Elapsed({ since }: { since: string }): ReactNode {
  const millis = Math.max(0, useNow(SECOND) - millisOf(since));
  const hours = millis >= HOUR ? `${Math.floor(millis / HOUR)}:` : '';
  return <Text variant="name">{hours + new Date(millis).toISOString().slice(14, 19)}</Text>;
}

export function TripHeader({ board, heads }: { board: Board; heads: number }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  const { route, trip } = board;
  const state = trip?.state ?? 'idle';
  const { ink, fill, icon } = LOOKS[state];
  const plan = [
    route.direction && common.direction[route.direction],
    route.departureTime && t.departs(route.departureTime),
    t.awaited(board.students.filter(isAwaited).length),
  ];
  const span = trip?.endedAt && `${seoulTime(trip.startedAt)} – ${seoulTime(trip.endedAt)}`;
  return (
    <View testID="trip-header" style={[styles.header, { backgroundColor: colors[fill] }]}>
      <View style={styles.words}>
        <Inline>
          <Icon name={icon} color={ink} />
          <Text variant="name" color={ink} testID="trip-state">
            {t.tripState[state]}
          </Text>
          {trip?.state === 'active' && <Elapsed since={trip.startedAt} />}
        </Inline>
        <Text variant="small" color="inkSoft">
          {trip ? t.points(trip.pointCount) : plan.filter(Boolean).join(' · ')}
        </Text>
        {trip?.state === 'active' ? (
          <LastFix trip={trip} />
        ) : (
          <Text variant="small" color="inkSoft">
            {span ?? common.day(board.day)}
          </Text>
        )}
      </View>
      <View accessible testID="head-count" style={styles.count}>
        <Text variant="display" color={heads > 0 ? 'aboard' : 'inkSoft'}>
          {heads}
        </Text>
        <Text variant="label">{t.aboard}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 86,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
  count: { alignItems: 'center' },
});
