import type { LineVisit } from '@pickup/core/runs/route-line';
import { defineText, textNow } from '@/text';
import type { Step } from './model/steps';

export const boardText = defineText({
  ko: {
    title: '운행',
    noticeLog: '알림 내역',
    tripState: { idle: '운행 전', active: '운행 중', ended: '운행 종료' },
    departs: (time: string) => `${time} 출발`,
    awaited: (count: number) => `대기 ${count}명`,
    points: (count: number) => `위치 ${count}개 기록`,
    aboard: '명 탑승',
    next: '다음',
    guessed: '순서 미확인',
    finished: '운행을 마쳤습니다',
    toAccountFor: (count: number) => `확인할 학생 ${count}명`,
    leftOpen: '끝나지 않은 운행',
    closedToday: '오늘은 휴원일입니다',
    stale: (when: string) => `${when} 기준 명단`,
    staleAdvice: '서버에 연결되지 않습니다. 전화는 걸 수 있습니다.',

    search: '학생 찾기 (이름 또는 초성)',
    noStudents: '이 노선에 학생이 없습니다',
    noStudentsAdvice: '원장님이 학생을 배정하면 여기에 나타납니다.',
    noMatch: '찾는 학생이 없습니다',
    noMatchAdvice: '이름의 일부나 초성으로 찾아 보세요.',
    noStop: '장소 미정',
    academy: '학원',
    side: { gettingOff: '내릴 아이', gettingOn: '탈 아이' },
    group: { plain: '그 밖의 학생', notToday: '오늘 타는 날이 아닌 학생' },
    children: (count: number) => `${count}명`,
    forAll: {
      boarding: (count: number) => `모두 승차 (${count}명)`,
      alighting: (count: number) => `모두 하차 (${count}명)`,
      arrival: (count: number) => `모두 도착 (${count}명)`,
    },
    forSome: {
      boarding: (who: string) => `${who} 승차`,
      alighting: (who: string) => `${who} 하차`,
    },
    carry: '명단에 없는 학생 태우기',
    navigateTo: (stop: string) => `${stop} 길 안내`,
    noStopsLeft: '남은 장소가 없습니다',

    // Short enough for a card's one line.
    standing: {
      absent: '결석',
      no_show: '미탑승',
      moved: '다른 차',
      did_not_ride: '타지 않음',
      missed: '기록 없음',
    },
    sending: '보내는 중',
    alight: '하차',
    alightChild: (name: string) => `${name} 하차`,
    callGuardian: (name: string) => `${name} 보호자에게 전화`,
    moreFor: (name: string) => `${name} 더 보기`,
    namesake: (mark: string) => `동명이인 · ${mark}`,
    twoVans: '두 차량에 탑승 중으로 되어 있습니다',
    otherVan: '다른 차량에 탑승 중',
    carried: '오늘만 다른 운행',
    handoverTo: (people: string) => `인계 · ${people}`,
    mayGoAlone: '혼자 하차',
    withHint: (name: string, earlier: string) => `${name}(앞서 ${earlier})`,
    noticeFailed: '알림이 가지 않았습니다. 전화해 주세요',

    sendBoarding: (count: number) => `승차 알림 보내기 (${count}명)`,
    clearTicks: '선택 해제',
    depart: '출발',
    endTrip: '운행 마감',
    closeOldTrip: '지난 운행부터 마감하기',
    followingRun: (run: string) => `다음 운행 · ${run}`,
    confirmBelts: '안전띠 확인',
    confirmEmpty: '차량에 남은 학생 없음',
    checkVan: '맨 뒷좌석까지 살펴본 뒤 눌러 주세요.',
    confirmNoneStayed: '앞 운행에서 남은 학생 없음',
    checkBesideClass: (count: number) => `방금 탄 ${count}명뿐인지 맨 뒷좌석까지 봐 주세요.`,
    confirmOldVan: (van: string) => `${van}에 남은 학생 없음`,
    checkOldVan: (van: string) => `타고 온 ${van}의 맨 뒷좌석까지 봐 주세요.`,
    beltsConfirmed: '안전띠 확인을 기록했습니다',
    emptyConfirmed: '빈 차 확인을 기록했습니다',

    untapped: '승차 기록이 없습니다. 타지 않았나요?',
    otherAnswer: (name: string) => `${name} 다른 사유`,
    askGuardian: (name: string) => `${name} 보호자에게 물어보기`,
    aboardOtherRuns: (count: number) => `다른 운행 ${count}명 탑승 중`,
    closeOtherTrip: '지난 운행이 끝나지 않았습니다. 차 안을 확인하고 마감해 주세요.',

    cancelSend: '보내기 취소',
    andOthers: (name: string, others: number) => `${name} 외 ${others}명`,
  },
  en: {
    title: 'Route board',
    noticeLog: 'Notice log',
    tripState: { idle: 'Idle', active: 'On trip', ended: 'Idle · trip ended' },
    departs: (time) => `Leaves at ${time}`,
    awaited: (count) => `${count} to board`,
    points: (count) => `${count} ${count === 1 ? 'point' : 'points'}`,
    aboard: 'aboard',
    next: 'Next',
    guessed: 'order unconfirmed',
    finished: 'Run finished',
    toAccountFor: (count) => `${count} to account for`,
    leftOpen: 'Trip left open',
    closedToday: 'The academy is closed today',
    stale: (when) => `As of ${when}`,
    staleAdvice: 'The server cannot be reached. You can still call guardians.',

    search: 'Search by name or initials',
    noStudents: 'No students on this route',
    noStudentsAdvice: 'They appear here once an administrator assigns them.',
    noMatch: 'No student matches',
    noMatchAdvice: 'Try part of the name, or its initial consonants.',
    noStop: 'No stop set',
    academy: 'Academy',
    side: { gettingOff: 'Getting off', gettingOn: 'Getting on' },
    group: { plain: 'Other students', notToday: 'Not riding today' },
    children: (count) => String(count),
    forAll: {
      boarding: (count) => `Board all (${count})`,
      alighting: (count) => `Alight all (${count})`,
      arrival: (count) => `All arrived (${count})`,
    },
    forSome: { boarding: (who) => `Board ${who}`, alighting: (who) => `Alight ${who}` },
    carry: 'Carry a child who is not listed',
    navigateTo: (stop) => `Directions to ${stop}`,
    noStopsLeft: 'No stops are left',

    standing: {
      absent: 'absent',
      no_show: 'no-show',
      moved: 'moved',
      did_not_ride: 'no ride',
      missed: 'no tap',
    },
    sending: 'sending',
    alight: 'Alight',
    alightChild: (name) => `Alight ${name}`,
    callGuardian: (name) => `Call ${name}’s guardian`,
    moreFor: (name) => `More for ${name}`,
    namesake: (mark) => `Same name · ${mark}`,
    twoVans: 'Marked aboard two vans',
    otherVan: 'Aboard another van',
    carried: 'On another run today',
    handoverTo: (people) => `Hand over to ${people}`,
    mayGoAlone: 'Gets off alone',
    withHint: (name, earlier) => `${name} (earlier: ${earlier})`,
    noticeFailed: 'A notice failed. Please call',

    sendBoarding: (count) => `Send boarding (${count})`,
    clearTicks: 'Clear ticks',
    depart: 'Depart',
    endTrip: 'Close the trip',
    closeOldTrip: 'Close the old trip first',
    followingRun: (run) => `Next run · ${run}`,
    confirmBelts: 'Belts checked',
    confirmEmpty: 'No child is left in the van',
    checkVan: 'Look right to the back row first.',
    confirmNoneStayed: 'Nobody is left from the last run',
    checkBesideClass: (count) =>
      `Look to the back row: only the ${count} who just boarded belong here.`,
    confirmOldVan: (van) => `No child is left in ${van}`,
    checkOldVan: (van) => `Look right to the back row of ${van} first.`,
    beltsConfirmed: 'Belt check recorded',
    emptyConfirmed: 'Empty-van check recorded',

    untapped: 'Expected, but never tapped. What happened?',
    otherAnswer: (name) => `Another answer for ${name}`,
    askGuardian: (name) => `Ask ${name}’s guardian`,
    aboardOtherRuns: (count) => `Also aboard: ${count} from other runs`,
    closeOtherTrip: 'An earlier day’s trip is still open. Check the van and close it.',

    cancelSend: 'Cancel',
    andOthers: (name, others) => `${name} and ${others} more`,
  },
});

export function visitName({ place, stopName }: Pick<LineVisit, 'place' | 'stopName'>): string {
  const t = textNow(boardText);
  return place === 'academy' ? t.academy : stopName || t.noStop;
}

/** It says "all" only if it is for all. Away from the cards, a step for one child is `named`. */
export function stepLabel({ type, cards, all }: Step, { named } = { named: false }): string {
  const t = textNow(boardText);
  const [first, second] = cards;
  if (type === 'arrival' || (all && second)) return t.forAll[type](cards.length);
  return t.forSome[type](named && first && !second ? first.label : t.children(cards.length));
}
