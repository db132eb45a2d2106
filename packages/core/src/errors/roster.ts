import type { ErrorCatalogue } from './catalogue.ts';

export const rosterErrors = {
  student_aboard: {
    status: 409,
    en: 'This student is aboard a van. Send alighting first.',
    ko: '차량에 탑승 중인 학생입니다. 하차 알림을 먼저 보내 주세요.',
  },
  student_exists: {
    status: 409,
    en: 'A student with this name and guardian is already on the roster. Edit that one instead.',
    ko: '이름과 보호자 번호가 같은 학생이 이미 명단에 있습니다. 그 학생을 고쳐 주세요.',
  },
  already_on_route: {
    status: 409,
    en: 'One of these students already rides that route on the same weekday. Nobody was moved.',
    ko: '같은 요일에 이미 그 노선을 타는 학생이 있어 아무도 옮기지 않았습니다.',
  },
  no_rides_for_class: {
    status: 409,
    en: 'No routes take this student to that class and home that day. Change each ride instead.',
    ko: '그날 그 수업에 맞는 노선이 없습니다. 다른 차·장소에서 하나씩 바꿔 주세요.',
  },
  absent_that_day: {
    status: 409,
    en: 'This student is recorded as absent that day. Undo the absence first.',
    ko: '그날 결석으로 되어 있는 학생입니다. 결석을 먼저 되돌려 주세요.',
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
  first_timetable: {
    status: 409,
    en: 'The first timetable holds whenever no other does, so it has no dates and cannot be deleted.',
    ko: '첫 시간표는 다른 시간표가 없는 날에 쓰이므로, 기간을 정하거나 삭제할 수 없습니다.',
  },
  too_many_timetables: {
    status: 409,
    en: 'There are 30 timetables ahead already. Delete one, or use one of their first days.',
    ko: '예정된 시간표가 이미 30개입니다. 하나를 삭제하거나, 이미 있는 시간표의 첫날을 골라 주세요.',
  },
  differs_on_that_day: {
    status: 409,
    en: 'That day’s timetable lacks this route, or has it otherwise. Open that timetable and make the change there.',
    ko: '그날의 시간표에는 이 노선이 없거나 내용이 다릅니다. 그 시간표를 열어서 고쳐 주세요.',
  },
  nothing_to_cover: {
    status: 409,
    en: 'They have no route on that day.',
    ko: '그날 맡은 노선이 없습니다.',
  },
  day_passed: {
    status: 400,
    en: 'That day has passed. Choose today or a later day.',
    ko: '이미 지난 날짜입니다. 오늘이나 그 이후 날짜를 골라 주세요.',
  },
} satisfies ErrorCatalogue;
