import type { Trip } from '@pickup/core/contract/trips';
import { isAwaited } from '@pickup/core/runs/standing';
import { HOUR, millisOf, SECOND, seoulTime } from '@pickup/core/seoul-time';
import { departureLabel } from '@pickup/core/timetable/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LastFix } from '@/features/location';
import { useGrownTrip } from '@/live';
import { commonText, useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, TONES, useColors } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { boardText, visitName } from './text';
import type { RunView } from './use-run-view';

const LOOKS = {
  idle: { ...TONES.neutral, ink: 'ink', icon: 'clock' },
  active: { ...TONES.aboard, icon: 'van' },
  ended: { ...TONES.done, icon: 'check' },
  leftOpen: { ...TONES.danger, icon: 'alert' },
} as const;

function Elapsed({ since }: { since: string }): ReactNode {
  const millis = Math.max(0, useNow(SECOND) - millisOf(since));
  const hours = millis >= HOUR ? `${Math.floor(millis / HOUR)}:` : '';
  return hours + new Date(millis).toISOString().slice(14, 19);
}

function TripFigures({ trip: fetched }: { trip: Trip }): ReactNode {
  const trip = useGrownTrip(fetched);
  const t = useText(boardText);
  const points = trip.recorded || trip.pointCount > 0 ? `· ${t.points(trip.pointCount)} ` : '';
  if (trip.state === 'ended') return points;
  return (
    <>
      <Elapsed since={trip.startedAt} /> {points}· <LastFix trip={trip} />
    </>
  );
}

/** The next visit and its time. Where there is none, how the run stands. */
function useSign({ board, cards, next, leftOpen }: RunView): { above: string; headline: string } {
  const t = useText(boardText);
  const common = useText(commonText);
  const { trip, departureTime } = board;
  if (trip && leftOpen) return { above: common.day(trip.day), headline: t.leftOpen };
  if (next) {
    const above = [t.next, next.plannedTime, next.guessed && t.guessed].filter(Boolean).join(' · ');
    return { above, headline: visitName(next) };
  }
  const awaited = cards.filter(isAwaited).length;
  if (trip?.endedAt) {
    return {
      above: `${seoulTime(trip.startedAt)} – ${seoulTime(trip.endedAt)}`,
      headline: awaited > 0 ? t.toAccountFor(awaited) : t.finished,
    };
  }
  return {
    above: departureTime ? t.departs(departureLabel(board)) : common.day(board.day),
    headline: t.awaited(awaited),
  };
}

export function HeadCount({ heads }: { heads: number }): ReactNode {
  const t = useText(boardText);
  return (
    <View testID="head-count" style={styles.count}>
      <Text variant="display" color={heads > 0 ? 'aboard' : 'inkSoft'} style={styles.figure}>
        {heads}
      </Text>
      <Text variant="label">{t.aboard}</Text>
    </View>
  );
}

/** No line of it wraps, so that its height never changes and moves the cards. */
export function TripHeader({ view, onPress }: { view: RunView; onPress: () => void }): ReactNode {
  const t = useText(boardText);
  const colors = useColors();
  const { above, headline } = useSign(view);
  const { trip } = view.board;
  const state = trip?.state ?? 'idle';
  const { ink, fill, icon } = LOOKS[view.leftOpen ? 'leftOpen' : state];
  return (
    <Pressable
      role="button"
      testID="trip-header"
      onPress={onPress}
      style={({ pressed }) => [
        styles.header,
        { backgroundColor: colors[fill] },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.row}>
        <View style={styles.rest}>
          <Text variant="strong" color={ink} numberOfLines={1}>
            {above}
          </Text>
          <Text variant="title" numberOfLines={1}>
            {headline}
          </Text>
        </View>
        <HeadCount heads={view.heads} />
      </View>
      <View style={styles.row}>
        <Icon name={icon} color={ink} size={16} />
        <Text variant="label" color={ink} testID="trip-state">
          {t.tripState[state]}
        </Text>
        <Text variant="small" color="inkSoft" numberOfLines={1} style={styles.rest}>
          {trip && <TripFigures trip={trip} />}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 12, paddingTop: 6, paddingBottom: 5, borderRadius: RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  rest: { flex: 1 },
  count: { alignItems: 'center' },
  figure: { lineHeight: 42, marginBottom: -3 },
  pressed: { opacity: 0.5 },
});
