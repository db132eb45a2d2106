import { listAlerts } from '@pickup/core/contract/alerts';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { NotificationInvitation, RouteAlerts } from '@/features/alerts';
import { RepeatedSightings, WatchdogBanner } from '@/features/alerts/on-demand';
import { WaitingRequests } from '@/features/families';
import { FailedNotices, GatewayBanner } from '@/features/notices/on-demand';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Column } from '@/ui/layout';
import { Concerns, type ConcernsProps } from './concerns';
import { isAsPlanned } from './model/children';
import { todayText } from './text';

interface AttentionProps extends ConcernsProps {
  outOfDate: boolean;
}

/** Whatever needs a person now, the gravest first. */
export function Attention({ today, names, outOfDate, onFind }: AttentionProps): ReactNode {
  const t = useText(todayText);
  const alerts = useAnswer(listAlerts);
  const allWell = alerts.isSuccess && alerts.data.length === 0 && !outOfDate && isAsPlanned(today);

  return (
    <Column gap={12} role="group" aria-label={t.needsPerson} style={{ marginBottom: 8 }}>
      {!alerts.data && <ErrorBanner error={alerts.error} />}
      <RouteAlerts />
      <Concerns today={today} names={names} onFind={onFind} />
      <GatewayBanner />
      <FailedNotices day={today.day} />
      <WaitingRequests />
      <RepeatedSightings />
      <WatchdogBanner>
        {allWell && <Banner tone="done" icon="shield" title={t.allWell} />}
      </WatchdogBanner>
      <NotificationInvitation />
    </Column>
  );
}
