import { listAlerts, type Alert } from '@pickup/core/contract/alerts';
import { seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { alertText } from './text';

interface AlertBannerProps {
  alert: Alert;
  /** It is shown on its own route's board. */
  onBoard?: boolean;
  /** More buttons. */
  children?: ReactNode;
}

export function AlertBanner({ alert, onBoard, children }: AlertBannerProps): ReactNode {
  const t = useText(alertText);
  const today = seoulDay(useNow(60_000));
  const { kind, routeId, routeName, students, since, escalatedAt } = alert;
  const facts = [
    students.map(({ name }) => name).join(', '),
    !onBoard && routeName,
    t.since(momentText(since, today)),
  ];
  const advice = [t.advice[kind], onBoard && escalatedAt && t.escalated];
  return (
    <Banner
      tone="danger"
      testID={`alert-${kind}`}
      title={t.title[kind]}
      message={`${facts.filter(Boolean).join(' · ')}\n${advice.filter(Boolean).join(' ')}`}
    >
      {children}
      {!onBoard && <Button label={t.openBoard} onPress={() => router.push(`/board/${routeId}`)} />}
    </Banner>
  );
}

/**
 * All of the user's open alerts, on whichever board is open: a chaperone who has moved on to her
 * next run must still hear of the last.
 */
export function RouteAlerts({ routeId }: { routeId?: string }): ReactNode {
  return useAnswer(listAlerts).data?.map((alert) => (
    <AlertBanner key={alert.id} alert={alert} onBoard={alert.routeId === routeId} />
  ));
}
