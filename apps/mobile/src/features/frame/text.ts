import { defineText } from '@/text';

export const frameText = defineText({
  ko: {
    trial: '체험판: 실제 메시지는 보내지 않습니다.',
    seeMessages: '보호자 화면',
    menu: '메뉴',
    places: {
      today: '오늘',
      week: '주간 운행표',
      students: '학생',
      routes: '노선',
      staff: '직원',
      trips: '운행',
      home: '승하차 체크',
      notices: '알림 내역',
      safety: '안전운행기록',
      timetables: '시간표',
      academy: '학원 설정',
      accessLog: '접근 기록',
      settings: '설정',
    },
  },
  en: {
    trial: 'Trial: no real message is sent.',
    seeMessages: 'Guardians’ page',
    menu: 'Menu',
    places: {
      today: 'Today',
      week: 'Week',
      students: 'Students',
      routes: 'Routes',
      staff: 'Staff',
      trips: 'Trips',
      home: 'Route boards',
      notices: 'Notices',
      safety: 'Safety record',
      timetables: 'Timetables',
      academy: 'Academy',
      accessLog: 'Access log',
      settings: 'Settings',
    },
  },
});
