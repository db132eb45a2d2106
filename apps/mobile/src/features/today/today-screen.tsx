import { getToday, type Today } from '@pickup/core/contract/today';
import { fullName, namesakeMarks } from '@pickup/core/namesakes';
import { nameSearch } from '@pickup/core/search';
import { seoulTime } from '@pickup/core/seoul-time';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { SetupGuide } from '@/features/academy';
import { MissedEditsBanner } from '@/features/timetables';
import { useTodayClock } from '@/live';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Screen, useGutter } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { Attention } from './attention';
import { ChildDay } from './child-day';
import { ridesOf } from './model/children';
import { Runs } from './runs';
import { todayText } from './text';
import { VanMap } from './van-map';

/** Each child's day is a request, and one consonant matches half an academy. */
const MOST_DAYS_SHOWN = 5;

interface OverviewProps {
  today: Today;
  /** The server could not be reached since it gave this answer. */
  outOfDate: boolean;
}

function Overview({ today, outOfDate }: OverviewProps): ReactNode {
  const { students } = today;
  const t = useText(todayText);
  const wide = useIsWide();
  const gutter = useGutter();
  const [typed, setTyped] = useState('');
  const search = useMemo(() => nameSearch(students), [students]);
  const names = useMemo(() => {
    const marks = namesakeMarks(students);
    return new Map(students.map((student) => [student.id, fullName(student, marks)]));
  }, [students]);
  const find = (id: string): void => setTyped(students.find((it) => it.id === id)?.name ?? '');

  const matches = typed.trim() === '' ? undefined : search(typed);
  const shown = matches?.slice(0, MOST_DAYS_SHOWN);
  const theirTrips = shown
    ?.flatMap(({ id }) => ridesOf(today, id))
    .flatMap(({ run }) => run.trip?.id ?? []);
  const hasStudents = students.length > 0;

  return (
    <View style={styles.panes}>
      <View style={styles.main}>
        {hasStudents && (
          <SearchField
            label={t.search}
            value={typed}
            onChange={setTyped}
            style={{ marginHorizontal: gutter, marginVertical: 8 }}
          />
        )}
        <ScrollView
          // A search starts from the top, wherever the day's list had been scrolled to.
          key={matches ? 'matches' : 'day'}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        >
          {outOfDate && <Banner icon="offline" title={t.outOfDate(seoulTime(today.asOf))} />}
          {shown?.map((child) => (
            <ChildDay key={child.id} today={today} child={child} />
          ))}
          {matches?.length === 0 && (
            <Empty icon="search" title={t.noMatch} message={t.noMatchAdvice} />
          )}
          {matches && matches.length > MOST_DAYS_SHOWN && (
            <Text color="inkSoft">{t.moreMatches(matches.length - MOST_DAYS_SHOWN)}</Text>
          )}
          <SetupGuide />
          {hasStudents && (
            <Attention today={today} names={names} outOfDate={outOfDate} onFind={find} />
          )}
          {!matches && <MissedEditsBanner />}
          {hasStudents && !matches && <Runs today={today} names={names} />}
          {!wide && <VanMap today={today} onlyTripIds={theirTrips} style={styles.mapBelow} />}
        </ScrollView>
      </View>
      {wide && <VanMap today={today} onlyTripIds={theirTrips} style={styles.mapBeside} />}
    </View>
  );
}

export function TodayScreen(): ReactNode {
  const t = useText(todayText);
  const query = useAnswer(getToday);
  useTodayClock();
  return (
    <Screen title={t.title} width="full" scroll={false}>
      <Loaded query={query}>
        {(today) => <Overview today={today} outOfDate={query.isError} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 2 },
  mapBelow: { height: 280 },
  mapBeside: { flex: 1, marginTop: 8, marginRight: 32, marginBottom: 32 },
  content: { gap: 16, paddingTop: 8, paddingBottom: 32 },
});
