import type { TodayRun } from '@pickup/core/contract/today';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { TONES, useColors } from '@/ui/theme';
import { runChip } from './looks';
import type { DayClock } from './model/day-clock';

/** As many as fit across a small phone in large text. */
const MOST_HOURS_NAMED = 7;

const share = ({ from, to }: DayClock, minutes: number): DimensionValue =>
  `${(100 * minutes) / (to - from)}%`;

const placeOn = (clock: DayClock, time: number): DimensionValue => share(clock, time - clock.from);

function hoursOf({ from, to }: DayClock): number[] {
  const hours = (to - from) / 60;
  const step = Math.ceil(hours / MOST_HOURS_NAMED);
  return Array.from({ length: Math.ceil(hours / step) }, (_, index) => from / 60 + index * step);
}

/** A van's runs along the day's hours. It is a picture of what the van's rows say in words. */
export function ClockStrip({ clock, runs }: { clock: DayClock; runs: TodayRun[] }): ReactNode {
  const colors = useColors();
  if (!runs.some(({ route }) => clock.spans.has(route.id))) return null;
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.road, { backgroundColor: colors.line }]} />
      {hoursOf(clock).map((hour) => (
        <View
          key={hour}
          style={[styles.hour, { left: placeOn(clock, hour * 60), borderColor: colors.line }]}
        >
          <Text variant="small" color="inkSoft" maxFontSizeMultiplier={1}>
            {hour}
          </Text>
        </View>
      ))}
      {clock.from <= clock.now && clock.now <= clock.to && (
        <View
          style={[styles.now, { left: placeOn(clock, clock.now), backgroundColor: colors.accent }]}
        />
      )}
      {runs.map((run) => {
        const span = clock.spans.get(run.route.id);
        if (!span) return null;
        const { tone = 'neutral', icon } = runChip(run);
        const { ink, fill } = TONES[tone];
        const look = {
          left: placeOn(clock, span.from),
          width: share(clock, span.to - span.from),
          backgroundColor: colors[fill],
          borderColor: colors[tone === 'neutral' ? 'outline' : ink],
          borderWidth: tone === 'neutral' || tone === 'done' ? 1 : 2,
        };
        return (
          <View key={run.route.id} style={[styles.run, look]}>
            {icon && <Icon name={icon} color={ink} size={16} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 54 },
  road: { position: 'absolute', left: 0, right: 0, top: 16, height: 4 },
  hour: {
    position: 'absolute',
    top: 16,
    bottom: 0,
    justifyContent: 'flex-end',
    paddingLeft: 4,
    borderLeftWidth: 1,
  },
  now: { position: 'absolute', top: -4, height: 42, width: 4, marginLeft: -2, borderRadius: 2 },
  run: {
    position: 'absolute',
    top: 4,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    overflow: 'hidden',
  },
});
