import type { ErrorCatalogue } from './catalogue.ts';

export const rosterErrors = {
  student_aboard: {
    status: 409,
    en: 'This student is aboard a van. Send alighting first.',
    ko: '차량에 탑승 중인 학생입니다. 하차 알림을 먼저 보내 주세요.',
  },
  route_on_trip: {
    status: 409,
    en: 'This route is on a trip. Try again once every child is off.',
    ko: '운행 중인 노선입니다. 모든 학생이 하차한 뒤 다시 시도해 주세요.',
  },
  stale_form: {
    status: 409,
    en: 'This was changed elsewhere in the meantime. Check it and save again.',
    ko: '그사이 다른 곳에서 내용이 바뀌었습니다. 확인한 뒤 다시 저장해 주세요.',
  },
  timetable_exists: {
    status: 409,
    en: 'There is already a timetable for these dates. Change that one instead.',
    ko: '같은 기간의 시간표가 이미 있습니다. 그 시간표를 고쳐 주세요.',
  },
  day_passed: {
    status: 400,
    en: 'That day has passed. Choose today or a later day.',
    ko: '이미 지난 날짜입니다. 오늘이나 그 이후 날짜를 골라 주세요.',
  },
} satisfies ErrorCatalogue;
