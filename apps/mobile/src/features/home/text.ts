import { defineText } from '@/text';

export const homeText = defineText({
  ko: {
    title: '오늘의 운행',
    noRoute: '아직 배정된 노선이 없습니다',
    noRouteAdvice: '원장님이 노선을 배정하면 여기에 나타납니다.',
    closed: '오늘은 휴원일입니다',
    expected: (count: number) => `${count}명`,
    aboard: (count: number) => `${count}명 탑승 중`,
    unsent: (count: number) => `확인할 알림 ${count}건`,
    next: '다음 운행',
    stage: {
      onTrip: '운행 중',
      unchecked: '빈 차 확인 필요',
      ahead: '운행 전',
      passed: '시간 지남',
      ended: '운행 종료',
      nobody: '오늘 운행 없음',
    },
  },
  en: {
    title: 'Today’s runs',
    noRoute: 'No route assigned yet',
    noRouteAdvice: 'Routes appear here once an administrator assigns them to you.',
    closed: 'The academy is closed today',
    expected: (count) => `${count} ${count === 1 ? 'student' : 'students'}`,
    aboard: (count) => `${count} aboard`,
    unsent: (count) => `Sends to check: ${count}`,
    next: 'Next',
    stage: {
      onTrip: 'On trip',
      unchecked: 'Check the van',
      ahead: 'Idle',
      passed: 'Time has passed',
      ended: 'Ended',
      nobody: 'No run today',
    },
  },
});
