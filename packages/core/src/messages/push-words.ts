import type { AlertKind } from '../contract/alert-kind.ts';
import type { PushWords } from '../pusher.ts';
import type { MessageVariables } from './compose.ts';

const TITLE = '차량 안전 알림';
const STILL_ABOARD = '아직 내리지 않은 학생이 있습니다. 지금 차 안을 확인하고 앱에서 답해 주세요.';

const BODIES: Partial<Record<AlertKind, string>> = {
  two_vans: '두 차량에 탑승 중인 학생이 있습니다. 앱에서 확인해 주세요.',
  not_collected: '승차 기록이 없는 학생이 있습니다. 앱에서 확인해 주세요.',
  empty_check_missing: '빈 차 확인 기록이 없습니다. 차 안을 확인해 주세요.',
  run_not_started: '시작되지 않은 운행이 있습니다. 앱에서 확인해 주세요.',
};

/** It is given no name or other typed text, so none can reach a push service. */
export function pushWords({
  kind,
  wording,
}: Pick<MessageVariables, 'kind' | 'wording'>): PushWords {
  if (wording === 'drill') {
    return { title: `[훈련] ${TITLE}`, body: '실제 상황이 아닙니다. 앱을 열어 답해 주세요.' };
  }
  if (wording === 'van_unreachable') {
    return { title: TITLE, body: '학생이 탄 차량과 연락이 닿지 않습니다. 지금 확인해 주세요.' };
  }
  return { title: TITLE, body: (kind && BODIES[kind]) ?? STILL_ABOARD };
}
