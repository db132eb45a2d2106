import { isAboardKind } from '@pickup/core/contract/alert-kind';
import { listAlerts, type Alert } from '@pickup/core/contract/alerts';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useNow } from '@/ui/use-now';
import { namesOf } from './names';
import { SightingButton } from './sighting-button';
import { alertText } from './text';

interface AlertBannerProps {
  alert: Alert;
  /** It is shown on its own route's board. */
  onBoard?: boolean;
  /** Buttons beside the one that opens its board. */
  children?: ReactNode;
}

export function AlertBanner({ alert, onBoard, children }: AlertBannerProps): ReactNode {
  const t = useText(alertText);
  const today = seoulDay(useNow(MINUTE));
  const { kind, routeId, routeName, students, since, escalatedAt } = alert;
  const facts = [!onBoard && routeName, t.since(momentText(since, today))];
  const advice = [t.advice[kind], onBoard && escalatedAt && t.escalated];
  return (
    <Banner
      tone="danger"
      testID={`alert-${kind}`}
      title={t.title[kind](namesOf(students, t.andOthers))}
      message={`${facts.filter(Boolean).join(' · ')}\n${advice.filter(Boolean).join(' ')}`}
    >
      {onBoard ? (
        children
      ) : (
        <Inline style={{ flexShrink: 1, justifyContent: 'flex-end' }}>
          {children}
          <Button label={t.openBoard} onPress={() => router.push(`/board/${routeId}`)} />
        </Inline>
      )}
    </Banner>
  );
}

/**
 * All of the user's open alerts, on whichever board is open: a chaperone who has moved on to her
 * next run must still hear of the last.
 */
export function RouteAlerts({ routeId }: { routeId?: string }): ReactNode {
  return useAnswer(listAlerts).data?.map((alert) => (
    <AlertBanner key={alert.id} alert={alert} onBoard={alert.routeId === routeId}>
      {alert.tripId && isAboardKind(alert.kind) && (
        <SightingButton tripId={alert.tripId} alert={alert} />
      )}
    </AlertBanner>
  ));
}
