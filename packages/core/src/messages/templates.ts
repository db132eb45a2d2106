const BOARDING = '[#{academy}] #{student} 학생이 #{time} #{place} 승차했습니다.';
const ALERT = '[#{academy}] #{time} 차량 안전 알림:';

/**
 * Every message that the product sends, by its template code, in the form that Kakao registers.
 * Kakao refuses a message that differs from the text it approved, so a change needs a new review.
 */
export const TEMPLATES = {
  boarding: BOARDING,
  boarding_link: `${BOARDING}\n차량 위치 보기: #{link}`,
  alighting: '[#{academy}] #{student} 학생이 #{time} #{place} 하차했습니다.',
  arrival: '[#{academy}] #{student} 학생이 #{time} 학원에 도착했습니다.',
  walking_departure: '[#{academy}] #{student} 학생이 #{time} 도보로 하원했습니다.',
  correction:
    '[#{academy}] 정정: #{student} 학생의 #{time} #{notice} 알림은 잘못 보낸 것입니다. 죄송합니다.',
  approach:
    '[#{academy}] 요청하신 알림입니다. #{student} 학생의 차량이 약 #{minutes}분 뒤 #{stop}에 도착할 예정입니다. (#{time} 기준)',
  absence:
    '[#{academy}] #{student} 학생이 #{days} 차량을 타지 않는 것으로 접수했습니다. (#{time}, 요청: #{guardian})',
  absence_undone:
    '[#{academy}] #{student} 학생이 #{days} 차량을 다시 타는 것으로 접수했습니다. (#{time}, 요청: #{guardian})',
  alert_left: `${ALERT} #{route} 차량이 학원에 도착했지만 #{student} 학생이 아직 탑승 중입니다. 지금 차 안을 확인해 주세요.`,
  alert_still: `${ALERT} #{student} 학생이 탑승 중인 #{route} 차량이 오래 멈춰 있습니다. 지금 차 안을 확인해 주세요.`,
  alert_no_tap: `${ALERT} #{student} 학생이 탑승 중인 #{route} 차량에 한동안 승하차 기록이 없습니다. 지금 차 안을 확인해 주세요.`,
  alert_two_vans: `${ALERT} #{student} 학생이 #{route} 차량과 다른 차량에 함께 탑승 중으로 되어 있습니다. 어느 차에 있는지 확인해 주세요.`,
  alert_empty_check: `${ALERT} #{route} 운행이 끝났지만 빈 차 확인 기록이 없습니다. 남은 학생이 없는지 차 안을 확인해 주세요.`,
};
export type TemplateCode = keyof typeof TEMPLATES;

export const isTemplateCode = (code: string): code is TemplateCode =>
  Object.hasOwn(TEMPLATES, code);

const VARIABLE = /#\{(\w+)\}/g;

export const variablesIn = (template: string): string[] =>
  Array.from(template.matchAll(VARIABLE), ([, name]) => name ?? '');

/** In one pass, so that a name which looks like a variable stays a name. */
export const fillTemplate = (template: string, values: Record<string, string>): string =>
  template.replace(VARIABLE, (_, name: string) => values[name] ?? '');
