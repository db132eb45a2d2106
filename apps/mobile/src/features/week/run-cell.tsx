import type { PlanWarning, WeekRun } from '@pickup/core/contract/week';
import { formatSeats } from '@pickup/core/timetable/seats';
import { formatDeparture } from '@pickup/core/timetable/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColors, useIsWide } from '@/ui/theme';
import { weekText } from './text';

const NO_BREAK = '\u00a0';

interface RunCellProps {
  run: WeekRun;
  seats: number | null;
  warnings: readonly PlanWarning['kind'][];
  onPress?: () => void;
}

export function RunCell({ run, seats, warnings, onPress }: RunCellProps): ReactNode {
  const t = useText(weekText);
  const colors = useColors();
  const wide = useIsWide();
  const warned = warnings.length > 0;
  const ways = [
    run.fromAcademy > 0 && `${t.home}${NO_BREAK}${run.fromAcademy}`,
    run.toAcademy > 0 && `${t.in}${NO_BREAK}${run.toAcademy}`,
  ].filter(Boolean);
  const warningWords = warnings.map((kind) => t.warning[kind]).join('\n');
  const guessed = run.guesses.map((guess) => t.guess[guess]).join(', ');

  return (
    <Pressable
      role={onPress && 'button'}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        wide ? styles.wide : styles.narrow,
        { backgroundColor: warned ? colors.dangerSoft : colors.sunken },
        guessed !== '' && { borderStyle: 'dashed', borderColor: colors.outline },
        pressed && onPress && styles.pressed,
      ]}
    >
      <Inline gap={wide ? 4 : 0} style={wide ? styles.figures : styles.stacked}>
        {run.departureTime !== null && (
          <Text variant="small">
            {formatDeparture(run.departureTime, !run.guesses.includes('departure'))}
          </Text>
        )}
        <Text
          variant={wide ? 'strong' : 'label'}
          color={warnings.includes('too_few_seats') ? 'danger' : 'ink'}
        >
          {formatSeats(run)}
          {wide && seats !== null && <Text variant="small" color="inkSoft">{`/${seats}`}</Text>}
        </Text>
      </Inline>
      {wide && ways.length > 0 && (
        <Text variant="small" color="inkSoft">
          {ways.join(' · ')}
        </Text>
      )}
      {warned && (
        <Inline gap={4} role="img" aria-label={warningWords}>
          <Icon name="alert" color="danger" size={16} />
          {wide && (
            <Text variant="label" color="danger">
              {warningWords}
            </Text>
          )}
        </Inline>
      )}
      {guessed !== '' && <View role="img" aria-label={t.unconfirmed(guessed)} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  wide: { paddingHorizontal: 8 },
  narrow: { alignItems: 'center' },
  figures: { justifyContent: 'space-between' },
  stacked: { flexDirection: 'column' },
  pressed: { opacity: 0.5 },
});
