import { MAX_ALERT_MINUTES, MAX_RIDE_MINUTES } from '@pickup/core/contract/alerts';
import { defineText } from '@/text';

export const alertText = defineText({
  ko: {
    title: {
      left_at_academy: (names: string) => `학원에 도착했는데 ${names} 학생이 아직 탑승 중입니다`,
      standing_still: (names: string) => `${names} 학생이 탄 차량이 멈춰 있습니다`,
      no_tap: (names: string) => `${names} 학생이 탄 차량에 승하차 기록이 없습니다`,
      aboard_too_long: (names: string) => `${names} 학생이 너무 오래 탑승 중입니다`,
      two_vans: (names: string) => `${names} 학생이 두 차량에 탑승 중입니다`,
      empty_check_missing: (): string => '빈 차 확인을 하지 않았습니다',
    },
    andOthers: (first: string, count: number) => `${first} 외 ${count}명`,
    advice: {
      left_at_academy: '지금 차 안을 확인해 주세요.',
      standing_still: '지금 차 안을 확인해 주세요.',
      no_tap: '지금 차 안을 확인해 주세요.',
      aboard_too_long: '지금 차 안을 확인해 주세요.',
      two_vans: '어느 차에 탔는지 확인하고 기록을 바로잡아 주세요.',
      empty_check_missing: '맨 뒷좌석까지 살펴본 뒤 확인을 눌러 주세요.',
    },
    since: (time: string) => `${time}부터`,
    escalated: '관리자에게도 알렸습니다.',
    openBoard: '명단 열기',
    seeThem: '차 안에 있는 것을 봤어요',
    repeated: (names: string, count: number) =>
      `${names} 학생이 차 안에 있다는 확인이 ${count}번 이어졌습니다`,
    behind: (minutes: number) => `안전 알림이 ${minutes}분째 늦어지고 있습니다`,
    behindAdvice:
      '차에 남은 학생이 있어도 알림이 오지 않을 수 있습니다. 운행 중인 차량에 직접 확인하고, 서버 담당자에게 알려 주세요.',
    times: '안전 알림 시간',
    timesAbout: `동승 선생님에게 먼저 알리고, 해결되지 않으면 관리자에게 알립니다. 보호자에게는 보내지 않습니다. 1분에서 ${MAX_ALERT_MINUTES}분까지, 탑승 시간은 ${MAX_RIDE_MINUTES}분까지 정할 수 있습니다.`,
    time: {
      leftAtAcademy: '학원 도착 후 내리지 않음 (분)',
      standingStill: '학생을 태운 채 정차 (분)',
      noTap: '학생을 태운 채 승하차 기록 없음 (분)',
      aboardTooLong: '한 학생의 최대 탑승 시간 (분)',
      emptyCheckMissing: '운행 후 빈 차 확인 없음 (분)',
      escalation: '관리자에게 알리기까지 (분)',
    },
    saveTimes: '알림 시간 저장',
  },
  en: {
    title: {
      left_at_academy: (names) => `${names}: still aboard after the others arrived`,
      standing_still: (names) => `The van is standing still with ${names} aboard`,
      no_tap: (names) => `No tap on the van with ${names} aboard`,
      aboard_too_long: (names) => `${names}: aboard for too long`,
      two_vans: (names) => `${names}: aboard two vans`,
      empty_check_missing: () => 'The empty-van check is missing',
    },
    andOthers: (first, count) => `${first} and ${count} others`,
    advice: {
      left_at_academy: 'Look inside the van now.',
      standing_still: 'Look inside the van now.',
      no_tap: 'Look inside the van now.',
      aboard_too_long: 'Look inside the van now.',
      two_vans: 'Find out which van they are in, and correct the other.',
      empty_check_missing: 'Check every seat, then confirm it.',
    },
    since: (time) => `since ${time}`,
    escalated: 'The administrators have been told.',
    openBoard: 'Open board',
    seeThem: 'I can see them aboard',
    repeated: (names, count) => `${names}: reported as seen aboard ${count} times in a row`,
    behind: (minutes) => `Safety alerts are ${minutes} min behind`,
    behindAdvice:
      'A child left aboard may raise no alert. Check with each van on the road, and tell whoever runs the server.',
    times: 'Safety alert times',
    timesAbout: `The chaperone is told first, then the administrators if the cause remains. Guardians are never told. Each time is from 1 to ${MAX_ALERT_MINUTES} minutes, and the longest ride up to ${MAX_RIDE_MINUTES}.`,
    time: {
      leftAtAcademy: 'Still aboard after others arrived (min)',
      standingStill: 'Standing still with a child aboard (min)',
      noTap: 'No tap with a child aboard (min)',
      aboardTooLong: 'Longest ride for one child (min)',
      emptyCheckMissing: 'No empty-van check after a trip (min)',
      escalation: 'Until administrators are told (min)',
    },
    saveTimes: 'Save alert times',
  },
});
