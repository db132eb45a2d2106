import { weekdayOf, type Day } from '@pickup/core/seoul-time';
import { defineText } from './language';

const koreanWeekday = (weekday: number): string => '월화수목금토일'.charAt(weekday - 1);
const englishWeekday = (weekday: number): string =>
  'MonTueWedThuFriSatSun'.slice(weekday * 3 - 3, weekday * 3);

export const commonText = defineText({
  ko: {
    appName: '승하차 알림',
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    save: '저장',
    saved: '저장했습니다',
    add: '추가',
    edit: '수정',
    delete: '삭제',
    choose: '선택',
    retry: '다시 시도',
    refresh: '새로 고침',
    settings: '설정',
    loading: '불러오는 중',
    loadFailed: '불러오지 못했습니다',
    clearSearch: '검색어 지우기',
    discardQuestion: '입력한 내용을 버릴까요?',
    discard: '버리기',
    weekday: koreanWeekday,
    day: (day: Day) =>
      `${Number(day.slice(5, 7))}월 ${Number(day.slice(8))}일 (${koreanWeekday(weekdayOf(day))})`,
    direction: { to_academy: '등원', from_academy: '하원' },
    status: { waiting: '대기', aboard: '탑승 중', alighted: '하차 완료', walked: '도보 하원' },
    event: {
      boarding: '승차',
      alighting: '하차',
      arrival: '학원 도착',
      walking_departure: '도보 하원',
      accounted_for: '소재 확인',
    },
  },
  en: {
    appName: 'Pickup Notifier',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    saved: 'Saved',
    add: 'Add',
    edit: 'Edit',
    delete: 'Delete',
    choose: 'Choose',
    retry: 'Retry',
    refresh: 'Refresh',
    settings: 'Settings',
    loading: 'Loading',
    loadFailed: 'This could not be loaded',
    clearSearch: 'Clear',
    discardQuestion: 'Discard what you typed?',
    discard: 'Discard',
    weekday: englishWeekday,
    day: (day) => new Date(day).toUTCString().slice(0, 11).replace(' 0', ' '),
    direction: { to_academy: 'To the academy', from_academy: 'From the academy' },
    status: { waiting: 'waiting', aboard: 'aboard', alighted: 'alighted', walked: 'walked' },
    event: {
      boarding: 'Boarding',
      alighting: 'Alighting',
      arrival: 'Arrival',
      walking_departure: 'Walking departure',
      accounted_for: 'Accounted for',
    },
  },
});
