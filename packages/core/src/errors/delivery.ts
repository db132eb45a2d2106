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
  nothing_to_announce: {
    status: 409,
    en: 'Families have already been told this, or the run is over or not driven that day.',
    ko: '이미 알린 내용이거나, 운행이 끝났거나 없는 노선입니다.',
  },
  run_on_the_road: {
    status: 409,
    en: 'This run is on the road in another van. Change the van on its board first.',
    ko: '다른 차량으로 운행 중입니다. 먼저 운행 화면에서 차량을 바꿔 주세요.',
  },
  only_todays_runs: {
    status: 409,
    en: 'Only an administrator can tell families about another day.',
    ko: '다른 날의 운행은 관리자만 알릴 수 있습니다.',
  },
} satisfies ErrorCatalogue;
