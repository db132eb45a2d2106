import type { DayException } from '@pickup/core/contract/roster-entities';
import { defineText, useText } from '@/text';
import type { IconName } from '@/ui/icon';

export const EXCEPTION_ICONS: Record<DayException['kind'], IconName> = {
  absence: 'calendar',
  no_show: 'alert',
  other_ride: 'swap',
  note: 'note',
};

export const exceptionsText = defineText({
  ko: {
    kind: { absence: '결석', no_show: '미탑승', other_ride: '다른 차·장소', note: '메모' },
    otherVan: '다른 차',
    otherStop: '다른 장소',
    guardiansWord: '보호자 알림',
    reason: '사유 (선택)',
    noteHint: '학생 카드에 표시됩니다. 보호자에게는 보내지 않습니다.',
    appliesTo: '적용할 노선',
    allRoutes: '모든 노선',
    thisRouteOnly: '이 노선에만 적용됩니다.',
    day: '날짜',
    insteadOf: '원래 노선',
    extraRide: '없음 (추가로 탑승)',
    rides: '이날 탈 노선',
    direction: '방향',
    usualDirection: '원래대로',
    stop: '이날 승하차 장소',
    knownStops: '노선의 장소에서 고르기',
    leavesRoute: (route: string) => `이날 ${route} 명단에서는 빠집니다.`,
    undo: '되돌리기',
  },
  en: {
    kind: {
      absence: 'Absent',
      no_show: 'No-show',
      other_ride: 'Another van or stop',
      note: 'Note',
    },
    otherVan: 'Another van',
    otherStop: 'Another stop',
    guardiansWord: 'guardian’s word',
    reason: 'Reason (optional)',
    noteHint: 'It shows on the student’s card, and is not sent to guardians.',
    appliesTo: 'Applies to',
    allRoutes: 'All routes',
    thisRouteOnly: 'It applies to this route only.',
    day: 'Day',
    insteadOf: 'Usual route',
    extraRide: 'None (an extra ride)',
    rides: 'Route that day',
    direction: 'Direction',
    usualDirection: 'As usual',
    stop: 'Stop that day',
    knownStops: 'Or one of the route’s stops',
    leavesRoute: (route) => `${route} will not expect them that day.`,
    undo: 'Undo',
  },
});

/** Words an exception in one line, such as 결석 · 감기. */
export function useExceptionText(): (exception: DayException) => string {
  const t = useText(exceptionsText);
  return ({ kind, insteadOfRouteId, stopName, source, note }) => {
    const heads = { ...t.kind, note: '', other_ride: insteadOfRouteId ? t.otherVan : t.otherStop };
    return [heads[kind], stopName, source === 'guardian' && t.guardiansWord, note]
      .filter(Boolean)
      .join(' · ');
  };
}
