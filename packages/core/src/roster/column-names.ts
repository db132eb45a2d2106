import type { ColumnField } from '../contract/roster-files.ts';

/** The header that an export gives each field, and the name by which the app offers it. */
export const COLUMN_NAMES: Record<ColumnField, { ko: string; en: string }> = {
  ignore: { ko: '가져오지 않음', en: 'Leave out' },
  name: { ko: '학생 이름', en: 'Student name' },
  grade: { ko: '학년', en: 'Grade' },
  route: { ko: '노선', en: 'Route' },
  stop: { ko: '승하차 장소', en: 'Stop' },
  weekdays: { ko: '요일', en: 'Weekdays' },
  time: { ko: '시각', en: 'Time' },
  toRoute: { ko: '등원 노선', en: 'Pick-up route' },
  toStop: { ko: '등원 장소', en: 'Pick-up stop' },
  toWeekdays: { ko: '등원 요일', en: 'Pick-up days' },
  toTime: { ko: '등원 시각', en: 'Pick-up time' },
  fromRoute: { ko: '하원 노선', en: 'Drop-off route' },
  fromStop: { ko: '하원 장소', en: 'Drop-off stop' },
  fromWeekdays: { ko: '하원 요일', en: 'Drop-off days' },
  fromTime: { ko: '하원 시각', en: 'Drop-off time' },
  onDays: { ko: '그 요일의 탑승', en: 'That day’s ride' },
  class: { ko: '수업', en: 'Class' },
  usesVan: { ko: '차량 이용 여부', en: 'Takes the van' },
  status: { ko: '재원 상태', en: 'Enrolment status' },
  gone: { ko: '퇴원·휴원 여부', en: 'Withdrawn' },
  note: { ko: '메모', en: 'Note' },
  guardianName: { ko: '보호자 이름', en: 'Guardian name' },
  guardianPhone: { ko: '보호자 연락처', en: 'Guardian phone' },
  linkConsent: { ko: '위치 링크 동의', en: 'Link consent' },
  mutedTypes: { ko: '받지 않을 알림', en: 'Muted notices' },
};

/** The fields that may appear once for each guardian. */
export const PER_GUARDIAN: readonly ColumnField[] = [
  'guardianName',
  'guardianPhone',
  'linkConsent',
  'mutedTypes',
];
