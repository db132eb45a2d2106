import type { ErrorCatalogue } from './catalogue.ts';

export const guardianErrors = {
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
} satisfies ErrorCatalogue;
