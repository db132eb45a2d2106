import type { ErrorCatalogue } from './catalogue.ts';

/** What a guardian's own pages can be told. */
export const pageErrors = {
  approach_not_offered: {
    status: 409,
    en: 'The academy does not offer this message.',
    ko: '학원에서 제공하지 않는 알림입니다.',
  },
  not_a_ride_day: {
    status: 409,
    en: 'No ride is planned on one of these days. Choose the days again.',
    ko: '차량 이용 예정이 없는 날이 있습니다. 날짜를 다시 선택해 주세요.',
  },
  too_many_absence_changes: {
    status: 429,
    en: 'Absences cannot be changed any more today. Phone the academy.',
    ko: '오늘은 더 변경할 수 없습니다. 학원으로 전화해 주세요.',
  },
  too_late_to_change: {
    status: 409,
    en: 'It is too late for the crew to see this. Phone the academy.',
    ko: '차량이 곧 출발하거나 이미 출발해 변경할 수 없습니다. 학원으로 전화해 주세요.',
  },
  beyond_family_days: {
    status: 409,
    en: 'Choose days within five weeks from today.',
    ko: '오늘부터 5주 안의 날짜를 골라 주세요.',
  },
  too_many_requests_waiting: {
    status: 429,
    en: 'Too many requests are waiting for an answer. Phone the academy.',
    ko: '답변을 기다리는 요청이 너무 많습니다. 학원으로 전화해 주세요.',
  },
  request_answered: {
    status: 409,
    en: 'This request has already been answered.',
    ko: '이미 답변한 요청입니다.',
  },
  wrong_family_code: {
    status: 401,
    en: 'The code is wrong or has expired.',
    ko: '인증번호가 틀렸거나 시간이 지났습니다.',
  },
  invitation_spent: {
    status: 401,
    en: 'This invitation has been used or has expired. Sign in with your number.',
    ko: '이미 사용했거나 기간이 지난 초대입니다. 휴대폰 번호로 로그인해 주세요.',
  },
  proof_needed: {
    status: 403,
    en: 'Also enter the number of another of the child’s guardians.',
    ko: '학원에 등록된 다른 보호자의 번호도 입력해 주세요.',
  },
  wrong_proof: {
    status: 403,
    en: 'The academy has no such number for your child. Check it, or phone the academy.',
    ko: '학원에 등록된 번호와 다릅니다. 다시 확인하거나 학원에 문의해 주세요.',
  },
  no_child_open: {
    status: 403,
    en: 'No child can be shown to this number. Phone the academy.',
    ko: '이 번호로 볼 수 있는 자녀가 없습니다. 학원에 문의해 주세요.',
  },
} satisfies ErrorCatalogue;

export const guardianErrors = {
  ...pageErrors,
  request_outdated: {
    status: 409,
    en: 'The child is no longer waiting for that ride. Refuse the request, or phone the guardian.',
    ko: '학생이 그 차량을 기다리고 있지 않습니다. 요청을 거절하거나 보호자에게 전화해 주세요.',
  },
  consent_needed: {
    status: 409,
    en: 'Record this guardian’s consent first.',
    ko: '이 보호자의 동의를 먼저 기록해 주세요.',
  },
  invited_enough: {
    status: 429,
    en: 'This guardian has had three invitations today.',
    ko: '이 보호자에게는 오늘 초대를 세 번 보냈습니다.',
  },
} satisfies ErrorCatalogue;
