import { Day } from '@pickup/core/contract/fields';
import { exportTrips } from '@pickup/core/contract/roster-files';
import { listTrips, type Trip } from '@pickup/core/contract/trips';
import { addDays, MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { DayField } from '@/ui/day-field';
import { ExportSheet } from '@/ui/export-sheet';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { tripText } from './text';
import { spanText, TripStateChip } from './trip-state';

const open = ({ id }: Trip): void => router.push(`/admin/trips/${id}`);
const show = (date: string): void => router.setParams({ date });

export function TripsScreen(): ReactNode {
  const t = useText(tripText);
  const today = seoulDay(useNow(MINUTE));
  const date = Day.catch(today).parse(useLocalSearchParams().date);
  const query = useAnswer(listTrips, { query: { date } });
  const ExportButton = useIsWide() ? Button : IconButton;
  const [exporting, setExporting] = useState(false);

  const pathText = (trip: Trip): string =>
    trip.recorded ? t.points(trip.pointCount) : t.notRecorded;
  const columns: TableColumn<Trip>[] = [
    { title: t.route, flex: 1.5, cell: (trip) => trip.routeName },
    { title: t.time, cell: spanText },
    { title: t.chaperone, cell: (trip) => trip.chaperoneName },
    { title: t.students, cell: (trip) => t.studentCount(trip.studentCount) },
    { title: t.path, cell: pathText },
    { title: t.state, cell: (trip) => <TripStateChip state={trip.state} /> },
  ];
  const header = (
    <Inline style={styles.days}>
      <IconButton
        kind="secondary"
        repeats
        icon="back"
        label={t.dayBefore}
        onPress={() => show(addDays(date, -1))}
      />
      <DayField label={t.date} value={date} onChange={show} style={styles.day} />
      <IconButton
        kind="secondary"
        repeats
        icon="forward"
        label={t.dayAfter}
        disabled={date >= today}
        onPress={() => show(addDays(date, 1))}
      />
      {date !== today && <Button label={t.today} onPress={() => show(today)} />}
    </Inline>
  );

  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      actions={<ExportButton icon="download" label={t.export} onPress={() => setExporting(true)} />}
    >
      <Table
        items={query.data ?? []}
        columns={columns}
        header={header}
        onOpen={open}
        narrow={(trip) => (
          <Row
            title={trip.routeName}
            onPress={() => open(trip)}
            end={
              <View>
                <TripStateChip state={trip.state} />
              </View>
            }
          >
            <Text variant="name">{spanText(trip)}</Text>
            <Text variant="small" color="inkSoft">
              {[trip.chaperoneName, t.studentCount(trip.studentCount), pathText(trip)].join(' · ')}
            </Text>
          </Row>
        )}
        empty={
          <Loaded query={query}>
            {() => <Empty icon="van" title={t.none} message={t.noneAdvice} />}
          </Loaded>
        }
      />
      {exporting && (
        <ExportSheet
          title={t.exportTitle}
          endpoint={exportTrips}
          fileName={t.fileName}
          day={date}
          onClose={() => setExporting(false)}
        >
          <Text color="inkSoft">{t.exportAbout}</Text>
        </ExportSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-end' },
  day: { minWidth: 170 },
});
