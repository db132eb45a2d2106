import type { ErrorCatalogue } from './catalogue.ts';

export const generalErrors = {
  bad_input: {
    status: 400,
    en: 'Some of what was entered is not valid. Check it and try again.',
    ko: '입력한 내용이 올바르지 않습니다. 확인한 뒤 다시 시도해 주세요.',
  },
  unauthenticated: { status: 401, en: 'Sign in again.', ko: '다시 로그인해 주세요.' },
  no_academy: {
    status: 403,
    en: 'This account is not linked to an academy. Give your code to its administrator.',
    ko: '학원에 연결되지 않은 계정입니다. 원장님께 연결 코드를 알려 주세요.',
  },
  admin_only: {
    status: 403,
    en: 'Only an administrator can do this.',
    ko: '관리자만 할 수 있습니다.',
  },
  not_found: {
    status: 404,
    en: 'This was not found. It may have been removed.',
    ko: '찾을 수 없습니다. 삭제되었거나 담당이 바뀌었을 수 있습니다.',
  },
  too_large: {
    status: 413,
    en: 'This is too large to send.',
    ko: '용량이 너무 커서 보낼 수 없습니다.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Wait a little and try again.',
    ko: '시도가 너무 많습니다. 잠시 후 다시 시도해 주세요.',
  },
  internal: {
    status: 500,
    en: 'The server could not finish this. Try again.',
    ko: '서버에서 처리하지 못했습니다. 다시 시도해 주세요.',
  },
  tile_unavailable: {
    status: 502,
    en: 'The map’s background could not be fetched.',
    ko: '배경 지도를 가져오지 못했습니다.',
  },
  database_unavailable: {
    status: 503,
    en: 'The server cannot read or store records just now. Try again shortly.',
    ko: '지금은 서버에서 기록을 읽거나 저장할 수 없습니다. 잠시 후 다시 시도해 주세요.',
  },
} satisfies ErrorCatalogue;
