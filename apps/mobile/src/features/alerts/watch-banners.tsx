import { getWatchdogState, listRepeatedSightings } from '@pickup/core/contract/alerts';
import { WATCHDOG_INTERVAL } from '@pickup/core/live/intervals';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { namesOf } from './names';
import { alertText } from './text';

/** Takes the place of `children`, the all-clear, while a lack of alerts proves nothing. */
export function WatchdogBanner({ children }: { children: ReactNode }): ReactNode {
  const t = useText(alertText);
  const { data, isSuccess } = useAnswer(getWatchdogState, undefined, {
    refetchInterval: WATCHDOG_INTERVAL,
  });
  if (!data?.behind) return isSuccess && children;
  return (
    <Banner
      tone="danger"
      testID="watchdog-behind"
      title={t.behind(Math.floor(data.lagMs / MINUTE))}
      message={t.behindAdvice}
    />
  );
}

export function RepeatedSightings(): ReactNode {
  const t = useText(alertText);
  const today = seoulDay(useNow(MINUTE));
  return useAnswer(listRepeatedSightings).data?.map((row) => (
    <Banner
      key={row.tripId}
      testID="repeated-sighting"
      title={t.repeated(namesOf(row.students, t.andOthers), row.count)}
      message={[row.routeName, row.lastSeenByName, momentText(row.lastSeenAt, today)].join(' · ')}
    >
      <Button label={t.openBoard} onPress={() => router.push(`/board/${row.routeId}`)} />
    </Banner>
  ));
}
