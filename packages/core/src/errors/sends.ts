import type { ErrorCatalogue } from './catalogue.ts';

export const sendErrors = {
  already_aboard: { status: 409, en: 'Already aboard.', ko: '이미 탑승 중입니다.' },
  not_aboard: {
    status: 409,
    en: 'Not aboard. Send boarding first.',
    ko: '탑승 중이 아닙니다. 승차 알림을 먼저 보내 주세요.',
  },
  already_walked: { status: 409, en: 'Already left on foot.', ko: '이미 도보로 하원했습니다.' },
  aboard_a_van: {
    status: 409,
    en: 'Still aboard a van. Send alighting first.',
    ko: '아직 차량에 탑승 중입니다. 하차 알림을 먼저 보내 주세요.',
  },
  trip_not_ended: {
    status: 409,
    en: 'A walking departure can be sent once this trip has ended.',
    ko: '도보 하원은 이번 운행이 끝난 뒤에 보낼 수 있습니다.',
  },
  stale_tap: {
    status: 409,
    en: 'Something newer was already recorded, so this was not sent.',
    ko: '더 최근 기록이 있어 보내지 않았습니다.',
  },
  not_waiting: {
    status: 409,
    en: 'This child is already accounted for on this run.',
    ko: '이번 운행에서 이미 확인된 학생입니다.',
  },
  needs_handover: {
    status: 409,
    en: 'This child is handed to a named person. Alight them by themselves.',
    ko: '정해진 분께 인계하는 학생입니다. 따로 하차를 눌러 주세요.',
  },
  not_listed: {
    status: 409,
    en: 'This child is not on this run’s list, so nothing was recorded. Tell the director.',
    ko: '이번 운행 명단에 없는 학생이라 기록하지 못했습니다. 원장님께 알려 주세요.',
  },
  trip_left_open: {
    status: 409,
    en: 'A trip from an earlier day is still open. Check the van and close that trip first.',
    ko: '지난 운행이 아직 끝나지 않았습니다. 차 안을 확인하고 그 운행부터 마감해 주세요.',
  },
  trip_ended: {
    status: 409,
    en: 'This trip has already ended.',
    ko: '이미 끝난 운행입니다.',
  },
  unknown_name: {
    status: 404,
    en: 'No enrolled child has this name. Type the whole name.',
    ko: '이 이름의 원생이 없습니다. 성과 이름을 모두 입력해 주세요.',
  },
  ambiguous_name: {
    status: 409,
    en: 'Several children have this name. Choose which.',
    ko: '같은 이름의 원생이 여럿입니다. 누구인지 골라 주세요.',
  },
  batch_abandoned: {
    status: 409,
    en: 'This attempt arrived after it had been given up. Send it again.',
    ko: '너무 늦게 도착해 처리하지 않았습니다. 다시 보내 주세요.',
  },
  tap_too_old: {
    status: 400,
    en: 'This was tapped over four hours ago and can no longer be sent. Call the guardian instead.',
    ko: '누른 지 4시간이 지나 보낼 수 없습니다. 보호자에게 전화해 주세요.',
  },
  local_id_reused: {
    status: 409,
    en: 'This localId already belongs to a different send.',
    ko: '다른 알림에 쓰인 요청 번호입니다. 다시 눌러 주세요.',
  },
  not_latest_event: {
    status: 409,
    en: 'Withdraw this child’s later record first.',
    ko: '이 학생의 이후 기록부터 정정해 주세요.',
  },
  boarding_withdrawn: {
    status: 409,
    en: 'This child’s boarding was withdrawn. If they are in the van, send a boarding notice again.',
    ko: '승차 기록이 이미 취소되었습니다. 학생이 차에 있다면 승차 알림을 다시 보내 주세요.',
  },
  too_old_to_withdraw: {
    status: 409,
    en: 'This record is too old to withdraw. Call the guardian instead.',
    ko: '시간이 많이 지나 정정할 수 없습니다. 보호자에게 전화해 주세요.',
  },
  children_unaccounted: {
    status: 409,
    en: 'The children aboard have changed. Account for each of them.',
    ko: '탑승 중인 학생이 바뀌었습니다. 모든 학생을 다시 확인해 주세요.',
  },
} satisfies ErrorCatalogue;
