import { ApiError, ERRORS } from '@pickup/core/api-error';
import { ConnectionError } from '@/api/connection-error';
import { currentLanguage, defineText, textNow } from './language';

const text = defineText({
  ko: {
    offline: '연결이 없습니다. 신호를 확인하고 다시 시도해 주세요.',
    timeout: '서버의 응답이 없습니다. 다시 시도해 주세요.',
    unknown: '문제가 생겼습니다. 다시 시도해 주세요.',
  },
  en: {
    offline: 'No connection. Check your signal and retry.',
    timeout: 'The server did not answer. Please retry.',
    unknown: 'Something went wrong. Please retry.',
  },
});

/** What happened and what to do next, in the user's language. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return ERRORS[error.code][currentLanguage()];
  return textNow(text)[error instanceof ConnectionError ? error.kind : 'unknown'];
}
