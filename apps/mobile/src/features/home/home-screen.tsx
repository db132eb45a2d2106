import { listOwnSubstitutions } from '@pickup/core/contract/routes';
import { MINUTE } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { NotificationInvitation, RouteAlerts } from '@/features/alerts';
import { AnnouncedChanges } from '@/features/announcements';
import { LogBanners, StaleBanner, useRuns } from '@/features/board';
import { useUser } from '@/session';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ComingSubstitutions } from './coming-substitutions';
import { OwedChecks } from './owed-checks';
import { RunList } from './run-list';
import { homeText } from './text';

export function HomeScreen(): ReactNode {
  const t = useText(homeText);
  const common = useText(commonText);
  const user = useUser();
  const answer = useRuns();
  // The stream tells only of routes that are the user's already.
  const coming = useAnswer(listOwnSubstitutions, undefined, { refetchInterval: MINUTE });
  const substitutions = coming.data ?? [];
  const refresh = (): Promise<unknown> => Promise.all([answer.refetch(), coming.refetch()]);
  return (
    <Screen
      title={t.title}
      back={user.role === 'admin' ? '/admin/today' : undefined}
      onRefresh={refresh}
      actions={
        <IconButton
          icon="settings"
          label={common.settings}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <LogBanners />
      <RouteAlerts />
      <Loaded query={answer}>
        {({ day, closed, runs }) => (
          <>
            <Text color="inkSoft">{`${common.day(day)} · ${user.name}`}</Text>
            {closed && <Banner icon="calendar" title={t.closed} />}
            {runs.length === 0 && substitutions.length === 0 && (
              <Empty icon="route" title={t.noRoute} message={t.noRouteAdvice}>
                <Button icon="refresh" label={common.refresh} onPress={refresh} />
              </Empty>
            )}
            <OwedChecks runs={runs} />
            <RunList runs={runs} />
            <AnnouncedChanges day={day} />
            <ComingSubstitutions runs={substitutions} />
            <StaleBanner since={answer.staleSince} />
          </>
        )}
      </Loaded>
      <NotificationInvitation />
    </Screen>
  );
}
