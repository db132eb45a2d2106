import type { PlanWarning, VanWeek } from '@pickup/core/contract/week';
import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Icon } from '@/ui/icon';
import { Column, Inline } from '@/ui/layout';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { TARGET, useColors, useIsWide } from '@/ui/theme';
import { RunCell } from './run-cell';
import { weekText } from './text';

const LEAST_DAY_WIDTH = 56;

interface VanGridProps {
  van: VanWeek;
  /** Its columns. */
  days: readonly { day: Day; closed: boolean }[];
  /** It stands for any week, so its columns name only their weekdays. */
  undated?: boolean;
  warnings: readonly PlanWarning[];
  onOpen?: (routeId: string, day: Day) => void;
  onPrint?: (day: Day) => void;
}

interface DayHeadProps extends Pick<VanGridProps, 'undated' | 'onPrint'> {
  vanName: string;
  day: Day;
  closed: boolean;
}

function DayHead({ vanName, day, closed, undated, onPrint }: DayHeadProps): ReactNode {
  const t = useText(weekText);
  const common = useText(commonText);
  const look = [styles.dayHead, useIsWide() && styles.beside];
  const weekday = common.weekday(weekdayOf(day));
  const date = undated ? weekday : `${weekday} ${Number(day.slice(8))}`;
  return (
    <View role="columnheader" style={styles.day}>
      {onPrint ? (
        <Pressable
          role="button"
          aria-label={t.printOne(vanName, date)}
          onPress={() => onPrint(day)}
          style={({ pressed }) => [look, pressed && styles.pressed]}
        >
          <Text variant="label">{date}</Text>
          <Icon name="print" color="inkSoft" size={16} />
        </Pressable>
      ) : (
        <View style={look}>
          <Text variant="label">{date}</Text>
          {closed && <Text variant="small">{t.closed}</Text>}
        </View>
      )}
    </View>
  );
}

/** A van's routes down, and days across. On a phone each route's name stands above its days. */
export function VanGrid(props: VanGridProps): ReactNode {
  const { van, days, undated, warnings, onOpen, onPrint } = props;
  const { vehicle, routes } = van;
  const t = useText(weekText);
  const colors = useColors();
  const wide = useIsWide();
  const minWidth = days.length * LEAST_DAY_WIDTH * useWindowDimensions().fontScale;
  const vanName = vehicle?.name ?? t.noVehicle;
  const driven = new Set(routes.flatMap(({ runs }) => runs.map(({ day }) => day)));

  function cellOf({ id, runs }: VanWeek['routes'][number], day: Day): ReactNode {
    const run = runs.find((it) => it.day === day);
    if (!run) return null;
    const own = warnings.filter((it) => it.day === day && it.routeIds.includes(id));
    return (
      <RunCell
        run={run}
        seats={vehicle?.seats ?? null}
        warnings={[...new Set(own.map(({ kind }) => kind))]}
        onPress={onOpen && (() => onOpen(id, day))}
      />
    );
  }

  return (
    <Column gap={0}>
      <Inline>
        <Text variant="name" role="heading" aria-level={2}>
          {vanName}
        </Text>
        {vehicle && (
          <Text variant="small" color="inkSoft">
            {vehicle.seats === null ? t.seatsUnknown : t.seats(vehicle.seats)}
          </Text>
        )}
      </Inline>
      <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth }}>
        <View role="table" aria-label={vanName} style={styles.table}>
          <View role="row" style={[styles.row, styles.head, { borderColor: colors.ink }]}>
            <View role="columnheader" aria-label={t.route} style={wide && styles.routeBeside} />
            {days.map(({ day, closed }) => (
              <DayHead
                key={day}
                vanName={vanName}
                day={day}
                closed={closed}
                undated={undated}
                onPrint={driven.has(day) ? onPrint : undefined}
              />
            ))}
          </View>
          {routes.map((route) => (
            <View key={route.id} role="row" style={[styles.row, { borderColor: colors.line }]}>
              <View role="rowheader" style={wide ? styles.routeBeside : styles.routeAbove}>
                <Text variant="label">{route.name}</Text>
              </View>
              {days.map(({ day }) => (
                <View key={day} role="cell" style={styles.day}>
                  {cellOf(route, day)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 4, borderBottomWidth: 1 },
  head: { paddingVertical: 0, borderBottomWidth: 2 },
  routeBeside: { width: 200, justifyContent: 'center', paddingRight: 8 },
  routeAbove: { width: '100%', paddingVertical: 4 },
  // With no basis, a phone's days would squeeze in beside the route instead of wrapping.
  day: { flexGrow: 1, flexBasis: 1, paddingHorizontal: 2 },
  dayHead: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  beside: { flexDirection: 'row', gap: 8 },
  pressed: { opacity: 0.5 },
});
