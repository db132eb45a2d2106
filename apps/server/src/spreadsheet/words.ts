import type { EventType } from '@pickup/core/runs/taps';
import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import { NOTICE_NAMES } from '@pickup/core/roster/sheet/cells';
import { seoulDay, seoulTime } from '@pickup/core/seoul-time';
import type { Cell } from './write-workbook.ts';

export type Words = Record<'ko' | 'en', string>;

export const TYPES: Record<MessageType | EventType, Words> = {
  ...NOTICE_NAMES,
  no_show: { ko: '미탑승', en: 'No-show' },
  did_not_ride: { ko: '타지 않음', en: 'Did not ride' },
  accounted_for: { ko: '소재 확인', en: 'Accounted for' },
  correction: { ko: '정정', en: 'Correction' },
  staff_alert: { ko: '직원 경보', en: 'Staff alert' },
  approach: { ko: '도착 예정', en: 'Van approaching' },
  absence: { ko: '결석 확인', en: 'Absence' },
  announcement: { ko: '운행 안내', en: 'Announcement' },
  absence_undone: { ko: '결석 취소', en: 'Absence undone' },
  request_accepted: { ko: '요청 수락', en: 'Request accepted' },
  request_refused: { ko: '요청 거절', en: 'Request refused' },
  family_code: { ko: '인증번호', en: 'Sign-in code' },
  family_invitation: { ko: '초대', en: 'Invitation' },
};

export const STATUSES: Record<NoticeStatus, Words> = {
  queued: { ko: '보내는 중', en: 'Queued' },
  sent_kakao: { ko: '카카오톡 전달', en: 'Sent by KakaoTalk' },
  sent_sms: { ko: '문자 전달', en: 'Sent by SMS' },
  failed: { ko: '실패', en: 'Failed' },
  muted: { ko: '받지 않음', en: 'Muted' },
  withdrawn: { ko: '정정으로 취소', en: 'Withdrawn' },
};

export const clock = (instant: string | null): Cell =>
  instant && `${seoulDay(instant)} ${seoulTime(instant)}`;
