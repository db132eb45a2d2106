import type { Today, TodayRun } from '@pickup/core/contract/today';
import { departureLabel } from '@pickup/core/timetable/times';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { ConcernList, type ConcernItem } from './concern-list';
import { concernsOf, type Concern, type RiderOnRun } from './model/children';
import { todayText } from './text';

export interface ConcernsProps {
  today: Today;
  names: ReadonlyMap<string, string>;
  onFind: (studentId: string) => void;
}

/** What has not gone as planned, the gravest first. */
export function Concerns({ today, names, onFind }: ConcernsProps): ReactNode {
  const t = useText(todayText);
  const concerns = concernsOf(today);

  function childItem({ run, studentId, stopName, carriedBy }: RiderOnRun): ConcernItem {
    const facts = [
      departureLabel(run),
      run.route.name,
      stopName,
      carriedBy && t.carriedBy(carriedBy),
    ];
    return {
      key: run.route.id + studentId,
      name: names.get(studentId) ?? '',
      detail: facts.filter(Boolean).join(' · '),
      onPress: () => onFind(studentId),
    };
  }

  function children(concern: Concern, tone: Tone, icon: IconName, advice?: string): ReactNode {
    const count = new Set(concerns[concern].map(({ studentId }) => studentId)).size;
    return (
      <ConcernList
        testID={`concern-${concern}`}
        title={t.concern[concern](count)}
        advice={advice}
        tone={tone}
        icon={icon}
        items={concerns[concern].map(childItem)}
      />
    );
  }

  function lateItem({ route, trip, minutesLate }: TodayRun): ConcernItem | [] {
    if (minutesLate === null) return [];
    return {
      key: route.id,
      name: route.name,
      detail: `${t.late(minutesLate)} · ${trip?.chaperoneName ?? t.noTapYet}`,
      onPress: () => router.push(`/board/${route.id}`),
    };
  }
  const late = today.runs.flatMap(lateItem);

  return (
    <>
      {children('missed', 'danger', 'alert', t.missedAdvice)}
      {children('noShow', 'danger', 'person')}
      <ConcernList
        testID="concern-late"
        title={t.lateRuns(late.length)}
        tone="caution"
        icon="clock"
        items={late}
      />
      {children('carried', 'caution', 'swap')}
      {children('perhapsMissed', 'neutral', 'info', t.perhapsMissedAdvice)}
      {children('seenSince', 'neutral', 'eye')}
    </>
  );
}
