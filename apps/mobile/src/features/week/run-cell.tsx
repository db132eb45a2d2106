import type { PlanWarning, WeekRun } from '@pickup/core/contract/week';
import { formatSeats } from '@pickup/core/timetable/seats';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonText, useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColors, useIsWide } from '@/ui/theme';
import { weekText } from './text';

interface RunCellProps {
  routeName: string;
  run: WeekRun;
  seats: number | null;
  warnings: readonly PlanWarning['kind'][];
  onPress?: () => void;
}

export function RunCell({ routeName, run, seats, warnings, onPress }: RunCellProps): ReactNode {
  const t = useText(weekText);
  const common = useText(commonText);
  const colors = useColors();
  const wide = useIsWide();
  const warned = warnings.length > 0;
  const ways = [
    run.fromAcademy > 0 && `${t.home} ${run.fromAcademy}`,
    run.toAcademy > 0 && `${t.in} ${run.toAcademy}`,
  ].filter(Boolean);
  const spoken = [
    routeName,
    common.day(run.day),
    run.departureTime,
    t.seatsUsed(formatSeats(run)),
    ...warnings.map((kind) => t.warning[kind]),
    ...run.guesses.map((guess) => t.unconfirmed(t.guess[guess])),
  ];

  return (
    <Pressable
      role={onPress ? 'button' : 'group'}
      aria-label={spoken.filter(Boolean).join(', ')}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        wide ? styles.wide : styles.narrow,
        { backgroundColor: warned ? colors.dangerSoft : colors.sunken },
        run.guesses.length > 0 && { borderStyle: 'dashed', borderColor: colors.outline },
        pressed && onPress && styles.pressed,
      ]}
    >
      <Inline gap={0} style={wide ? styles.figures : styles.stacked}>
        {run.departureTime !== null && <Text variant="small">{run.departureTime}</Text>}
        <Text variant={wide ? 'strong' : 'label'} color={warned ? 'danger' : 'ink'}>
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
        <Inline gap={4}>
          <Icon name="alert" color="danger" size={16} />
          {wide && (
            <Text variant="label" color="danger">
              {warnings.map((kind) => t.warning[kind]).join('\n')}
            </Text>
          )}
        </Inline>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: TARGET,
    justifyContent: 'center',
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
