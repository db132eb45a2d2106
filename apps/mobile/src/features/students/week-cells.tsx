import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { timeOn, weekdaysShown, type WeekRide } from './child-week';
import { studentsText } from './text';

interface WeekProps {
  rides: readonly WeekRide[];
}

/** A day's rides, one time to a line. The ride to the academy is bold. */
export function DayTimes({ rides, weekday }: WeekProps & { weekday: number }): ReactNode {
  const own = rides.filter(({ weekdays }) => weekdays.includes(weekday));
  if (own.length === 0) {
    return (
      <Text variant="small" color="inkSoft">
        –
      </Text>
    );
  }
  return own.map((ride, index) => (
    <Text key={index} variant={ride.direction === 'to_academy' ? 'label' : 'small'}>
      {timeOn(ride, weekday)}
    </Text>
  ));
}

/** A child's week in a phone's list. */
export function WeekStrip({ rides }: WeekProps): ReactNode {
  const common = useText(commonText);
  return (
    <Inline gap={0} style={styles.strip}>
      {weekdaysShown(rides).map((weekday) => (
        <View key={weekday} style={styles.stripDay}>
          <Text variant="small" color="inkSoft">
            {common.weekday(weekday)}
          </Text>
          <DayTimes rides={rides} weekday={weekday} />
        </View>
      ))}
    </Inline>
  );
}

/** A child's week in full: each ride with its route and stop, and its time under each weekday. */
export function WeekTable({ rides }: WeekProps): ReactNode {
  const t = useText(studentsText);
  const common = useText(commonText);
  const colors = useColors();
  const weekdays = weekdaysShown(rides);
  const nameOf = ({ direction, stopName, route }: WeekRide): string =>
    [direction && common.direction[direction], stopName, route.name].filter(Boolean).join(' · ');

  return (
    <View role="table" aria-label={t.weekdays}>
      <View role="row" style={[styles.row, { borderColor: colors.ink }]}>
        <View role="columnheader" aria-label={t.route} />
        {weekdays.map((weekday) => (
          <View key={weekday} role="columnheader" style={styles.day}>
            <Text variant="label">{common.weekday(weekday)}</Text>
          </View>
        ))}
      </View>
      {rides.map((ride, index) => (
        <View key={index} role="row" style={[styles.row, { borderColor: colors.line }]}>
          <View role="rowheader" style={styles.ride}>
            <Text variant="small" color="inkSoft">
              {nameOf(ride)}
            </Text>
          </View>
          {weekdays.map((weekday) => (
            <View key={weekday} role="cell" style={styles.day}>
              <DayTimes rides={[ride]} weekday={weekday} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start' },
  stripDay: { minWidth: '20%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8, borderBottomWidth: 1 },
  ride: { width: '100%' },
  // With no basis, the days would squeeze in beside the ride instead of wrapping.
  day: { flexGrow: 1, flexBasis: 1 },
});
