import { listRouteStudents } from '@pickup/core/contract/board';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { withFullNames } from './namesakes';
import { NoticeRow } from './notice-row';
import { noticeText } from './text';
import { useRouteNotices } from './use-route-notices';

/** The chaperone's log: today's notices on one route, the newest first. */
export function RouteLogScreen(): ReactNode {
  const t = useText(noticeText);
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useRouteNotices(routeId);
  const students = useAnswer(listRouteStudents, { params: { id: routeId } }).data;
  const guardianName = (studentId: string | null, recipient: string): string =>
    students?.find(({ id }) => id === studentId)?.guardians.find(({ phone }) => phone === recipient)
      ?.name ?? '';
  const failures = query.data?.filter(({ status }) => status === 'failed').length ?? 0;

  return (
    <Screen title={t.routeTitle} back={`/board/${routeId}`} onRefresh={query.refetch}>
      {query.data && <ErrorBanner error={query.error} />}
      {failures > 0 && (
        <Banner tone="danger" title={t.failedCount(String(failures))} message={t.failedHint} />
      )}
      <Loaded query={query}>
        {(notices) =>
          notices.length === 0 ? (
            <Empty icon="message" title={t.noneToday} message={t.noneTodayHint} />
          ) : (
            <View>
              {withFullNames(notices, students)
                .reverse()
                .map((it) => (
                  <NoticeRow
                    key={it.id}
                    notice={{ ...it, guardianName: guardianName(it.studentId, it.recipient) }}
                  />
                ))}
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}
