import type { Point, TripDetail } from '@pickup/core/contract/trips';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView, type Pin } from '@/map';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { useColors, useIsWide } from '@/ui/theme';
import { tripText } from './text';
import type { TripStory } from './trip-story';

const cellsOf = ({ recordedAt, lat, lng, accuracy }: Point): string[] => [
  seoulTime(recordedAt) + recordedAt.slice(16, 19),
  lat.toFixed(5),
  lng.toFixed(5),
  typeof accuracy === 'number' ? `${Math.round(accuracy)} m` : '',
];

function PointTable({ points }: { points: Point[] }): ReactNode {
  const t = useText(tripText);
  const { line } = useColors();
  return (
    <View role="table" aria-label={t.path}>
      {[t.pointColumns, ...points.map(cellsOf)].map((cells, row) => (
        <View key={row} role="row" style={[styles.row, { borderColor: line }]}>
          {cells.map((cell, column) => (
            <Text
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              variant={row === 0 ? 'label' : 'small'}
              style={styles.cell}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function TripPath({ trip, story }: { trip: TripDetail; story: TripStory }): ReactNode {
  const t = useText(tripText);
  const height = useIsWide() ? 560 : 340;
  const { stretches, halts } = story;
  const [first, last] = [stretches.at(0)?.at(0), stretches.at(-1)?.at(-1)];
  if (!trip.recorded)
    return <Banner tone="neutral" title={t.notRecorded} message={t.notRecordedWhy} />;
  if (!first || !last) return <Banner tone="neutral" title={t.noPoints} message={t.noPointsWhy} />;

  const timed = (point: Point, look: Pin['look']): Pin => ({
    ...point,
    look,
    label: seoulTime(point.recordedAt),
  });
  const pins = [
    ...halts.flatMap(({ place, first: tap }): Pin | [] =>
      place && !tap.withdrawnAt ? { ...place, look: 'stop' } : [],
    ),
    timed(first, 'start'),
    timed(last, trip.state === 'active' ? 'van' : 'stop'),
  ];
  return (
    <MapView
      drawing={{ stretches, pins }}
      style={{ height }}
      fallback={<PointTable points={trip.points} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 8, borderBottomWidth: 1 },
  cell: { flex: 1 },
});
