import { getToday, type Today } from '@pickup/core/contract/today';
import { nameSearch } from '@pickup/core/search';
import { seoulTime } from '@pickup/core/seoul-time';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { SetupGuide } from '@/features/academy';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Screen, useGutter } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { Attention } from './attention';
import { ChildDay, ridesOf } from './child-day';
import { Runs } from './runs';
import { todayText } from './text';
import { VanMap } from './van-map';

/** Each child's day is a request, and one consonant matches half an academy. */
const MOST_DAYS_SHOWN = 5;

function Overview({ today, warning }: { today: Today; warning: ReactNode }): ReactNode {
  const t = useText(todayText);
  const wide = useIsWide();
  const gutter = useGutter();
  const [typed, setTyped] = useState('');
  const search = useMemo(() => nameSearch(today.students), [today.students]);
  const matches = typed.trim() === '' ? undefined : search(typed);
  const shown = matches?.slice(0, MOST_DAYS_SHOWN);
  const theirRoutes = shown?.flatMap(({ id }) => ridesOf(today, id)).map(({ route }) => route.id);
  const hasStudents = today.students.length > 0;
  const map = <VanMap onlyRouteIds={theirRoutes} />;

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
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
          {warning}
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
          {hasStudents && <Attention today={today} onFind={setTyped} />}
          {!wide && map}
          {hasStudents && !matches && <Runs today={today} />}
        </ScrollView>
      </View>
      {wide && <View style={[styles.pane, styles.map]}>{map}</View>}
    </View>
  );
}

export function TodayScreen(): ReactNode {
  const t = useText(todayText);
  const query = useAnswer(getToday);
  const warning = query.isError && (
    <Banner icon="offline" title={t.outOfDate(seoulTime(query.dataUpdatedAt))} />
  );
  return (
    <Screen title={t.title} width="full" scroll={false}>
      <Loaded query={query}>{(today) => <Overview today={today} warning={warning} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  map: { marginTop: 8, marginRight: 32, marginBottom: 32 },
  content: { gap: 16, paddingTop: 8, paddingBottom: 32 },
});
