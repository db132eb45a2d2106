import { defineText } from '@/text';

export const staffText = defineText({
  ko: {
    title: '직원',
    linkCode: '연결 코드',
    linkHow: '선생님이 회원가입을 하면 화면에 6자리 코드가 나옵니다.',
    link: '연결',
    linked: (name: string) => `${name} 님을 연결했습니다. 노선을 맡겨 주세요.`,
    name: '이름',
    you: (name: string) => `${name} (나)`,
    role: '역할',
    roles: { chaperone: '동승 선생님', admin: '관리자' },
    phone: '휴대폰',
    email: '이메일',
    routes: '담당 노선',
    noRoute: '담당 노선 없음',
    promote: {
      label: '관리자로 지정',
      effect: '모든 학생과 운행 경로를 보고, 명단과 직원을 바꿀 수 있게 됩니다.',
    },
    demote: { label: '관리자 해제', effect: '맡은 노선만 볼 수 있게 됩니다.' },
    signOut: {
      label: '모든 기기에서 로그아웃',
      effect: '휴대폰을 잃어버렸을 때 쓰세요. 본인은 비밀번호로 다시 로그인할 수 있습니다.',
    },
    unlink: {
      label: '연결 해제',
      effect: '운행 중이어도 바로 담당 노선에서 빠지고, 학원의 정보를 볼 수 없게 됩니다.',
    },
  },
  en: {
    title: 'Staff',
    linkCode: 'Link code',
    linkHow: 'A chaperone sees this 6-character code after signing up.',
    link: 'Link',
    linked: (name) => `${name} is linked. Now assign a route.`,
    name: 'Name',
    you: (name) => `${name} (you)`,
    role: 'Role',
    roles: { chaperone: 'Chaperone', admin: 'Administrator' },
    phone: 'Phone',
    email: 'Email',
    routes: 'Routes',
    noRoute: 'No route',
    promote: {
      label: 'Promote to administrator',
      effect: 'They will see every student and path, and can change the roster and the staff.',
    },
    demote: { label: 'Demote to chaperone', effect: 'They will see only their own routes.' },
    signOut: {
      label: 'Log out of every device',
      effect: 'For a lost phone. They can sign in again with their password.',
    },
    unlink: {
      label: 'Unlink',
      effect: 'They lose their routes at once, even during a trip, and see nothing of the academy.',
    },
  },
});
