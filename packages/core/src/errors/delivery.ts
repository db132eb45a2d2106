import type { ErrorCatalogue } from './catalogue.ts';

export const deliveryErrors = {
  notice_not_failed: {
    status: 409,
    en: 'This notice is no longer marked as failed, so it was not sent again.',
    ko: '실패한 알림이 아니어서 다시 보내지 않았습니다.',
  },
  notice_unconfirmed: {
    status: 409,
    en: 'This notice may have arrived. Call the guardian instead of sending it twice.',
    ko: '이미 도착했을 수 있는 알림입니다. 다시 보내는 대신 보호자에게 전화해 주세요.',
  },
  notice_outdated: {
    status: 409,
    en: 'This notice is out of date and would mislead. Call instead.',
    ko: '시간이 지나 오해를 줄 수 있는 알림입니다. 전화로 알려 주세요.',
  },
  recipient_removed: {
    status: 409,
    en: 'This student or guardian has been removed, so nothing can be sent.',
    ko: '삭제된 학생이나 보호자에게는 보낼 수 없습니다.',
  },
} satisfies ErrorCatalogue;
