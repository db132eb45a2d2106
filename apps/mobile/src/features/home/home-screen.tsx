import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RouteAlerts } from '@/features/alerts';
import { StaleBanner, useRuns } from '@/features/board';
import { useUser } from '@/session';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { OwedChecks } from './owed-checks';
import { RunList } from './run-list';
import { homeText } from './text';

export function HomeScreen(): ReactNode {
  const t = useText(homeText);
  const common = useText(commonText);
  const user = useUser();
  const answer = useRuns();
  return (
    <Screen
      title={t.title}
      back={user.role === 'admin' ? '/admin/today' : undefined}
      onRefresh={answer.refetch}
      actions={
        <IconButton
          icon="settings"
          label={common.settings}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <RouteAlerts />
      <Loaded query={answer}>
        {({ day, closed, runs }) => (
          <>
            <Text color="inkSoft">{`${common.day(day)} · ${user.name}`}</Text>
            {closed && <Banner icon="calendar" title={t.closed} />}
            {runs.length === 0 && (
              <Empty icon="route" title={t.noRoute} message={t.noRouteAdvice}>
                <Button icon="refresh" label={common.refresh} onPress={answer.refetch} />
              </Empty>
            )}
            <OwedChecks runs={runs} />
            <RunList runs={runs} />
            <StaleBanner since={answer.staleSince} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
