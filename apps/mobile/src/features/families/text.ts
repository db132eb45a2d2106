import { defineText } from '@/text';

export const approachText = defineText({
  ko: {
    title: '도착 5분 전 알림',
    allow: '원하는 보호자에게 보내기',
    byDefault: '따로 고르지 않은 보호자에게도 보내기',
    hint: '받는 보호자마다 운행 때 메시지가 한 건 더 나갑니다. 등원 또는 하원으로 지정한 탑승에만 보냅니다.',
    pick_up: '등원 차량이 올 때',
    drop_off: '하원 차량이 올 때',
  },
  en: {
    title: '“About 5 minutes away” message',
    allow: 'Send it to guardians who want it',
    byDefault: 'Also send it to those who have not chosen',
    hint: 'Each of them gets one more message per ride. It needs a ride with a direction.',
    pick_up: 'Before the pick-up',
    drop_off: 'Before the drop-off',
  },
});

export const defaultNoticesText = defineText({
  ko: {
    title: '기본으로 보내는 알림',
    hint: '받을 알림을 따로 고르지 않은 보호자 모두에게 바로 적용됩니다.',
  },
  en: {
    title: 'Notices sent by default',
    hint: 'A change holds at once for every guardian who has not chosen their own.',
  },
});

export const familiesText = defineText({
  ko: {
    title: '가족 페이지',
    about:
      '보호자는 앱 없이 차량이 오는 것을 보고, 안 타는 날을 직접 알립니다. 초대를 받으면 링크 한 번으로 시작합니다.',
    inUse: (used: number, all: number) => `번호 ${all}개 중 ${used}개가 사용 중`,
    search: '학생 이름으로 찾기',
    student: '학생',
    guardian: '보호자',
    state: '상태',
    states: {
      signedIn: '사용 중',
      invited: '초대함',
      notInvited: '초대 전',
      needsConsent: '동의 필요',
    },
    none: '아직 학생이 없습니다',
    noneAdvice: '학생을 등록하면 보호자를 초대할 수 있습니다.',
    noMatch: '찾는 학생이 없습니다',
    inviteAll: (count: number) => `모두 초대 (${count}명)`,
    inviteAdvice: (count: number) =>
      `메시지 ${count}건을 보냅니다. 형제자매의 보호자에게는 한 번만 가고, 이미 사용 중이거나 초대를 받은 보호자는 빠집니다.`,
    send: '초대 보내기',
    sendAgain: '초대 다시 보내기',
    sent: '초대를 보냈습니다',
    needConsent: (count: number) => `보호자 ${count}명은 동의를 기록해야 초대할 수 있습니다`,
    recordConsent: '동의 기록',
    untimed: (routes: number) =>
      `노선 ${routes}개는 순서와 시각을 확인해야 보호자에게 시간이 보입니다`,
    openRoutes: '노선 보기',
    byProof:
      '기록된 동의가 없습니다. 처음 로그인할 때 다른 보호자의 번호를 입력하고 직접 동의합니다.',
    signIns: '로그인한 기기',
    browser: '브라우저',
    lastUsed: (day: string) => `마지막 사용 ${day}`,
    end: '로그아웃시키기',
    notices: '받을 알림',
  },
  en: {
    title: 'Family page',
    about:
      'With no app, guardians see the van coming and say when a child will not ride. An invitation starts them with one link.',
    inUse: (used, all) => `${used} of ${all} numbers use it`,
    search: 'Find by student’s name',
    student: 'Student',
    guardian: 'Guardian',
    state: 'State',
    states: {
      signedIn: 'In use',
      invited: 'Invited',
      notInvited: 'Not invited',
      needsConsent: 'Needs consent',
    },
    none: 'No students yet',
    noneAdvice: 'Add students, and then invite their guardians.',
    noMatch: 'No such student',
    inviteAll: (count) => `Invite everyone (${count})`,
    inviteAdvice: (count) =>
      `Messages to send: ${count}. A guardian of siblings gets one, and whoever is signed in or invited gets none.`,
    send: 'Send invitation',
    sendAgain: 'Invite again',
    sent: 'Invitation sent',
    needConsent: (count) => `Guardians who need recorded consent to be invited: ${count}`,
    recordConsent: 'Record consent',
    untimed: (routes) => `Routes whose times families see only once you confirm them: ${routes}`,
    openRoutes: 'See routes',
    byProof:
      'No consent is recorded. At their first sign-in they enter another guardian’s number, and consent themselves.',
    signIns: 'Signed-in devices',
    browser: 'Browser',
    lastUsed: (day) => `Last used ${day}`,
    end: 'Sign out',
    notices: 'Notices',
  },
});

export const requestsText = defineText({
  ko: {
    title: (count: number) => `보호자 요청 ${count}건`,
    stop: (name: string) => `장소 변경: ${name}`,
    class: (name: string) => `수업 변경: ${name}`,
    offRoute: '노선에 없는 장소',
    accept: '수락',
    refuse: '거절',
    told: '보호자에게 결과를 알렸습니다',
  },
  en: {
    title: (count) => `Guardians’ requests (${count})`,
    stop: (name) => `Another stop: ${name}`,
    class: (name) => `Another class: ${name}`,
    offRoute: 'Not on the route',
    accept: 'Accept',
    refuse: 'Refuse',
    told: 'The guardians are being told',
  },
});
