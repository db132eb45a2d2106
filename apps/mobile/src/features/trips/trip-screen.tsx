import { getTrip, type TripDetail } from '@pickup/core/contract/trips';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { momentText } from '@/text/moment';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { tripText } from './text';
import { TripPath } from './trip-path';
import { spanText, TripStateChip } from './trip-state';
import { minutesBetween, storyOf } from './trip-story';
import { TripTimeline } from './trip-timeline';

function Summary({ trip }: { trip: TripDetail }): ReactNode {
  const t = useText(tripText);
  const common = useText(commonText);
  const { day, startedAt, endedAt } = trip;
  const confirmed = (at: string | null): string => (at ? momentText(at, day) : t.unconfirmed);
  const facts = [
    [t.vehicle, `${trip.vehicleName} ${trip.plate}`.trim()],
    [t.driver, trip.driverName],
    [t.chaperone, trip.chaperoneName],
    [t.belts, confirmed(trip.beltsConfirmedAt)],
    [t.emptyVan, confirmed(trip.emptyConfirmedAt)],
  ].filter(([, value]) => value);
  const extent = [
    common.day(day),
    endedAt && t.minutes(minutesBetween(startedAt, endedAt)),
    t.studentCount(trip.studentCount),
    trip.recorded && t.points(trip.points.length),
  ];
  return (
    <Inline gap={16} style={styles.summary} testID="trip-summary">
      <View style={styles.shrinks}>
        <Inline gap={12}>
          <Text variant="title" style={styles.shrinks}>
            {spanText(trip)}
          </Text>
          <View>
            <TripStateChip state={trip.state} />
          </View>
        </Inline>
        <Text color="inkSoft">{extent.filter(Boolean).join(' · ')}</Text>
      </View>
      <Inline gap={24} style={styles.shrinks}>
        {facts.map(([name, value]) => (
          <View key={name}>
            <Text variant="small" color="inkSoft">
              {name}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </Inline>
    </Inline>
  );
}

function Detail({ trip }: { trip: TripDetail }): ReactNode {
  const story = storyOf(trip);
  const sideBySide = useIsWide() && story.stretches.length > 0;
  return (
    <>
      <Summary trip={trip} />
      <View style={[styles.panes, sideBySide && styles.beside]}>
        <View style={sideBySide && styles.map}>
          <TripPath trip={trip} story={story} />
        </View>
        <View style={sideBySide && styles.timeline}>
          <TripTimeline trip={trip} story={story} />
        </View>
      </View>
    </>
  );
}

export function TripScreen(): ReactNode {
  const t = useText(tripText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAnswer(getTrip, { params: { id } });
  return (
    <Screen title={query.data?.routeName ?? t.title} smallTitle back="/admin/trips" width="full">
      <Loaded query={query}>{(trip) => <Detail trip={trip} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
  panes: { gap: 24 },
  beside: { flexDirection: 'row', gap: 32 },
  map: { flex: 2 },
  timeline: { flex: 1 },
});
