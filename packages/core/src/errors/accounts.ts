import type { ErrorCatalogue } from './catalogue.ts';

export const accountErrors = {
  wrong_credentials: {
    status: 401,
    en: 'The email or the password is wrong.',
    ko: '이메일 또는 비밀번호가 맞지 않습니다.',
  },
  wrong_password: {
    status: 400,
    en: 'This is not your current password.',
    ko: '현재 비밀번호가 맞지 않습니다.',
  },
  common_password: {
    status: 400,
    en: 'This password is too easy to guess. Choose another.',
    ko: '너무 흔한 비밀번호입니다. 다른 비밀번호를 정해 주세요.',
  },
  email_taken: {
    status: 409,
    en: 'This email already has an account. Log in, or reset its password.',
    ko: '이미 가입된 이메일입니다. 로그인하거나 비밀번호를 재설정해 주세요.',
  },
  wrong_reset_code: {
    status: 400,
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    ko: '코드가 맞지 않거나 만료되었습니다. 다시 확인하거나 새 코드를 받아 주세요.',
  },
  unknown_link_code: {
    status: 404,
    en: 'Nobody is waiting with this code. Check it on their screen.',
    ko: '이 코드로 기다리는 분이 없습니다. 선생님 화면의 코드를 다시 확인해 주세요.',
  },
  last_admin: {
    status: 409,
    en: 'An academy needs an administrator. Promote someone else first.',
    ko: '학원에는 관리자가 한 명 이상 있어야 합니다. 다른 분을 먼저 관리자로 지정해 주세요.',
  },
} satisfies ErrorCatalogue;
