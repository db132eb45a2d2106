import { isAboardKind } from '@pickup/core/contract/alert-kind';
import { listAlerts, type Alert } from '@pickup/core/contract/alerts';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAnswer } from '@/api/queries';
import { logState } from '@/log';
import { useUser } from '@/session';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { useNow } from '@/ui/use-now';
import { AcknowledgeButton } from './alarm/acknowledge-button';
import { isCrewOf } from './alarm/cues';
import { DrillBanner } from './alarm/drill-banner';
import { incidentWords } from './alarm/incident-words';
import { OwnAlarmBanner, useOwnAlarms } from './alarm/own-alarm-banner';
import { alarmText } from './alarm/text';
import { useAnswers } from './alarm/use-answers';
import { CallChaperone } from './call-chaperone';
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

function AlertBanner({ alert, onBoard, children }: AlertBannerProps): ReactNode {
  const t = useText(alertText);
  const today = seoulDay(useNow(MINUTE));
  const { kind, routeId, routeName, students, since, escalatedAt } = alert;
  const facts = [!onBoard && routeName, t.since(momentText(since, today)), t.advice[kind]];
  const effort = incidentWords(alert.incident, useText(alarmText));
  const lines = [
    facts.filter(Boolean).join(' · '),
    effort || (onBoard && escalatedAt && t.escalated),
  ];
  return (
    <Banner
      tone="danger"
      testID={`alert-${kind}`}
      title={t.title[kind](namesOf(students, t.andOthers))}
      message={lines.filter(Boolean).join('\n')}
    >
      <Inline style={{ flexShrink: 1, justifyContent: 'flex-end' }}>
        {children}
        <AcknowledgeButton alert={alert} />
        {!onBoard && (
          <Button label={t.openBoard} onPress={() => router.push(`/board/${routeId}`)} />
        )}
      </Inline>
    </Banner>
  );
}

/** Someone at a desk cannot see the children, and is given the chaperone to call instead. */
function Answer({ alert, atBoard }: { alert: Alert; atBoard: boolean }): ReactNode {
  const user = useUser();
  if (alert.duty === 'driver' || !(atBoard || isCrewOf(alert, user)))
    return <CallChaperone {...alert} />;
  if (!alert.tripId || !isAboardKind(alert.kind)) return null;
  return <SightingButton tripId={alert.tripId} alert={alert} />;
}

/**
 * All of the user's open alerts, on whichever board is open: a chaperone who has moved on to her
 * next run must still hear of the last.
 */
export function RouteAlerts({ routeId }: { routeId?: string }): ReactNode {
  const t = useText(alarmText);
  const { unanswered, isAnyUnsent } = useAnswers(useAnswer(listAlerts).data ?? []);
  const ownAlarms = useOwnAlarms(unanswered);
  const reachable = useStore(logState, (log) => log.reachable);
  return (
    <>
      {ownAlarms.map((alarm) => (
        <OwnAlarmBanner key={alarm.routeId} alarm={alarm} />
      ))}
      {unanswered.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} onBoard={alert.routeId === routeId}>
          <Answer alert={alert} atBoard={routeId !== undefined} />
        </AlertBanner>
      ))}
      {isAnyUnsent && (
        <Banner
          testID="answer-unsent"
          title={t.answerUnsent}
          message={reachable ? t.answerSendable : t.answerUnsentAdvice}
        />
      )}
      <DrillBanner />
    </>
  );
}
