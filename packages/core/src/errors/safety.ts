import type { ErrorCatalogue } from './catalogue.ts';

export const safetyErrors = {
  belts_after_trip: {
    status: 409,
    en: 'This trip has ended. Belts can be confirmed only during a trip.',
    ko: '운행이 끝났습니다. 안전띠 확인은 운행 중에만 기록할 수 있습니다.',
  },
  van_not_empty: {
    status: 409,
    en: 'A child is still aboard. Send their alighting first.',
    ko: '아직 탑승 중인 학생이 있습니다. 하차 알림을 먼저 보내 주세요.',
  },
  too_late_to_confirm: {
    status: 409,
    en: 'This trip ended too long ago for its check to be recorded.',
    ko: '운행이 끝난 지 오래되어 확인을 기록할 수 없습니다.',
  },
  too_many_drills: {
    status: 429,
    en: 'Today’s three drills have been used. Try again tomorrow.',
    ko: '훈련은 하루에 세 번까지 할 수 있습니다. 내일 다시 해 주세요.',
  },
} satisfies ErrorCatalogue;
