/** Why a message failed, in words. A dispatcher may also give a code of its own. */
const FAIL_REASONS = {
  unconfirmed: {
    en: 'No delivery report came, so it may not have arrived.',
    ko: '전달 결과가 오지 않아 도착했는지 알 수 없습니다.',
  },
  too_late: {
    en: 'It was held back because too much time had passed.',
    ko: '시간이 너무 지나 보내지 않았습니다.',
  },
  superseded: {
    en: 'It was held back because a newer message about this student had gone.',
    ko: '이 학생의 더 최근 알림이 먼저 나가서 보내지 않았습니다.',
  },
  recipient_removed: {
    en: 'The student, guardian or number was removed before it was sent.',
    ko: '보내기 전에 학생, 보호자 또는 번호가 삭제되었습니다.',
  },
  bad_number: {
    en: 'The phone number is wrong or out of service.',
    ko: '잘못되었거나 사용하지 않는 전화번호입니다.',
  },
  unreachable: {
    en: 'Neither KakaoTalk nor SMS reached the phone.',
    ko: '카카오톡과 문자 모두 휴대폰에 전달되지 않았습니다.',
  },
  gateway_unavailable: {
    en: 'The message gateway is down or too busy.',
    ko: '발송 업체에 장애가 있거나 요청이 몰렸습니다.',
  },
  daily_cap: {
    en: 'The academy has reached its limit of messages for the day.',
    ko: '학원의 하루 발송 한도를 모두 썼습니다.',
  },
  balance_empty: {
    en: 'The message gateway’s balance is empty.',
    ko: '발송 업체의 잔액이 부족합니다.',
  },
  quota_spent: {
    en: 'The message gateway’s quota is spent.',
    ko: '발송 업체의 발송 한도를 모두 썼습니다.',
  },
  batch_failed: {
    en: 'The message gateway sent nothing and gave no reason. Its quota may be spent.',
    ko: '발송 업체가 사유 없이 발송을 거부했습니다. 발송 한도를 다 썼을 수 있습니다.',
  },
  bad_credentials: {
    en: 'The message gateway refused this server’s keys.',
    ko: '발송 업체가 서버의 인증 키를 거부했습니다.',
  },
  address_refused: {
    en: 'The message gateway does not allow this server’s IP address.',
    ko: '발송 업체가 이 서버의 IP 주소를 허용하지 않습니다.',
  },
  sender_unregistered: {
    en: 'The sender number is not registered with the message gateway.',
    ko: '발신 번호가 발송 업체에 등록되어 있지 않습니다.',
  },
  channel_rejected: {
    en: 'The KakaoTalk channel is unknown or blocked.',
    ko: '카카오톡 채널이 등록되지 않았거나 차단되었습니다.',
  },
  template_rejected: {
    en: 'Kakao has not approved a message’s template.',
    ko: '카카오의 승인을 받지 않은 알림톡 템플릿이 있습니다.',
  },
};
export type FailReason = keyof typeof FAIL_REASONS;

const isFailReason = (reason: string): reason is FailReason => Object.hasOwn(FAIL_REASONS, reason);

export function explainFailure(reason: string | null | undefined, language: 'en' | 'ko'): string {
  if (reason && isFailReason(reason)) return FAIL_REASONS[reason][language];
  const refused = {
    en: 'The message gateway could not deliver it.',
    ko: '발송 업체가 전달하지 못했습니다.',
  }[language];
  return reason ? `${refused} (${reason})` : refused;
}

/** Faults of the gateway or the account, which hit message after message, whoever it is for. */
export const TROUBLES = [
  'gateway_unavailable',
  'daily_cap',
  'balance_empty',
  'quota_spent',
  'batch_failed',
  'bad_credentials',
  'address_refused',
  'sender_unregistered',
  'channel_rejected',
  'template_rejected',
] as const satisfies FailReason[];
export type Trouble = (typeof TROUBLES)[number];

export const isTrouble = (reason: string | null | undefined): reason is Trouble =>
  TROUBLES.some((trouble) => trouble === reason);

/** These close KakaoTalk alone, so the same text can still go by SMS. */
export const closesOnlyKakao = (reason: string | null | undefined): boolean =>
  reason === 'channel_rejected' || reason === 'template_rejected';
