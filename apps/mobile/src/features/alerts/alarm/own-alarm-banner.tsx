import { isAboardKind } from '@pickup/core/contract/alert-kind';
import type { Alert } from '@pickup/core/contract/alerts';
import { isAboard } from '@pickup/core/runs/standing';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { namesOf } from '../names';
import { SightingButton, type Question } from '../sighting-button';
import { alertText } from '../text';
import { overdueRuns } from './own-alarm';
import { alarmText } from './text';

interface OwnAlarm extends Question {
  tripId: string;
  title: string;
}

/** Those that have gone off, and that no unanswered alert from the server stands for. */
export function useOwnAlarms(unanswered: readonly Alert[]): OwnAlarm[] {
  const t = useText(alarmText);
  const { andOthers } = useText(alertText);
  const alerted = unanswered.filter(({ kind }) => isAboardKind(kind)).map(({ routeId }) => routeId);
  const overdue = useStore(
    overdueRuns,
    useShallow(({ runs }) => runs),
  );
  return overdue.flatMap(({ board }) => {
    if (!board.trip || alerted.includes(board.route.id)) return [];
    const students = board.students.filter(isAboard);
    const title = t.ownAlarm(namesOf(students, andOthers));
    return { routeId: board.route.id, tripId: board.trip.id, students, title };
  });
}

export function OwnAlarmBanner({ alarm }: { alarm: OwnAlarm }): ReactNode {
  const t = useText(alarmText);
  return (
    <Banner tone="danger" testID="own-alarm" title={alarm.title} message={t.ownAlarmAdvice}>
      <SightingButton tripId={alarm.tripId} alert={alarm} />
    </Banner>
  );
}
