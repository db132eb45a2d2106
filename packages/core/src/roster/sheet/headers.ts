import type { ColumnField } from '../../contract/roster-files.ts';
import { namedWeekdays, withoutWeekdays } from './weekdays-in-text.ts';

const RELATIONS = Object.entries({
  할머니: '할머니|조모|grandmothers?',
  할아버지: '할아버지|조부|grandfathers?',
  어머니: '어머[니님]|엄마|모친|모|mothers?|moms?',
  아버지: '아버[지님]|아빠|부친|부|fathers?|dads?',
});
const ANY_GUARDIAN = '[주부]?보호자|학?부모님?|guardians?|parents?';
const WHO = `(?:${[ANY_GUARDIAN, ...RELATIONS.map(([, words]) => words)].join('|')})`;

const NAME = '(?:이름|성명|성함|명|(?:full)?name)';
const PHONE =
  '(?:(?:연락처|휴대폰|핸드폰|휴대전화|전화|폰|hp|tel|telephone|(?:mobile|cell)(?:phone)?|phone|contact)(?:번호|number|no)?)';
const ROUTE = '(?:노선|차량|호차|버스|셔틀|코스|route|van|bus|shuttle){1,2}(?:명|이름|name)?';
const STOP = '(?:장소|위치|정류장|정류소|정차지|(?:bus)?stop|location|place)(?:명|name)?';
const DAYS = '(?:요일|(?:week)?days?)';
const TIME = '(?:(?:예정)?(?:시간|시각)|time)';
const EITHER_WAY = '(?:승하차|등하원|탑승|이용|운행|수업|수강)?';
const TO = '(?:등원|승차|픽업|pickup|toacademy){1,2}(?:탑승)?';
const FROM = '(?:하원|하차|귀가|dropoff|fromacademy){1,2}';

const ofGuardian = (what: string): string => `${WHO}{1,2}${what}${WHO}?|${what}${WHO}`;
const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const PATTERNS = Object.entries({
  name: `(?:학생|원생|원아|아동|아이|자녀|수강생|students?|childs?)${NAME}?|이름|성명|(?:full)?name`,
  grade: '(?:학교)?학년반?|grade|year',
  route: EITHER_WAY + ROUTE,
  stop: `${EITHER_WAY}${STOP}|승하차지|탑승지`,
  weekdays: EITHER_WAY + DAYS,
  time: `(?:승하차|운행|정차|도착|출발|차량)?${TIME}`,
  toRoute: `${TO}${ROUTE}|등원`,
  toStop: `${TO}(?:${STOP}|지)?`,
  toTime: `(?:${TO}|탑승)(?:차량)?${TIME}`,
  toWeekdays: TO + DAYS,
  fromRoute: `${FROM}${ROUTE}|하원`,
  fromStop: `${FROM}(?:${STOP}|지)?`,
  fromTime: `${FROM}(?:차량)?${TIME}`,
  fromWeekdays: FROM + DAYS,
  class: `(?:수업|수련|수강|class|lesson)(?:부|반|명|시작|종료|끝|start|end)?${TIME}?|(?:시작|종료)${TIME}|교시|타임|시간대`,
  usesVan: `(?:차량|셔틀|버스)?(?:이용|탑승)(?:여부|구분)|(?:차량|셔틀|버스)(?:이용|여부)|등하원(?:구분)?|방향|direction|(?:uses|takes)(?:the)?van`,
  status:
    '(?:재원|등록|수강|학적|원생)?(?:상태|현황)|(?:재원|등록)(?:여부|구분)?|(?:enroll?ment)?status',
  gone: '(?:퇴원|휴원|퇴소|퇴관|휴관)+(?:여부|일자?|날짜)?|withdrawn|paused|lefton',
  note: '비고|메모|특이사항|참고(?:사항)?|notes?|remarks?|memo',
  guardianName: ofGuardian(`${NAME}?`),
  guardianPhone: ofGuardian(`(?:${PHONE}|번호)`),
  linkConsent: `${WHO}?(?:(?:위치(?:정보)?|링크){1,2}동의(?:여부)?|(?:link|location)consent)${WHO}?`,
  mutedTypes: `${WHO}?(?:받지않[을는]알림|muted(?:notices|types)?)${WHO}?`,
} satisfies Record<Exclude<ColumnField, 'ignore' | 'onDays'>, string>).map(
  ([field, pattern]) => [field as ColumnField, whole(pattern)] as const,
);

const lettersOf = (header: string): string =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\P{L}|필수|선택|required|optional/gu, '');

/** A phone is a guardian's only where its header says so: a child must not get their own notice. */
export function fieldOf(header: string): ColumnField {
  if (namedWeekdays(header)) return 'onDays';
  const letters = lettersOf(withoutWeekdays(header).text);
  return PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'ignore';
}

/** The weekdays that a column is about, as in 월 or 시간(화목); null for all. */
export const weekdaysOf = (header: string): number[] | null =>
  namedWeekdays(header) ?? withoutWeekdays(header).weekdays;

/** 등원 or 하차 alone, under which people write a van, a stop, a time or weekdays. */
export const isBareDirection = (header: string): boolean =>
  whole(`${TO}|${FROM}`).test(lettersOf(withoutWeekdays(header).text));

export const isBarePhone = (header: string): boolean => whole(PHONE).test(lettersOf(header));

const NOT_A_RELATION = new RegExp(ANY_GUARDIAN, 'gi');
const RELATION = new RegExp(RELATIONS.map(([, words]) => `(${words})`).join('|'), 'gi');

/** The relatives whom a header or a phone's label mentions: 엄마 and 모 are both 어머니. */
export function relationsIn(text: string): string[] {
  return [...text.replace(NOT_A_RELATION, '').matchAll(RELATION)].flatMap(
    ([, ...groups]) => RELATIONS[groups.findIndex(Boolean)]?.[0] ?? [],
  );
}

const LABEL = new RegExp(WHO, 'gi');

/** Whether a text says no more than 엄마, (부) or 보호자. */
export const isOnlyRelation = (text: string): boolean =>
  !/[\p{L}\d]/u.test(text.replace(LABEL, ''));

/** Which guardian a header speaks of, such as 어머니1 or 보호자2; null if it does not say. */
export function guardianIn(header: string): string | null {
  const number = /\d/.exec(header)?.[0];
  if (!number && !new RegExp(WHO).test(lettersOf(header).replace('여부', ''))) return null;
  return (relationsIn(header.replace('여부', ''))[0] ?? '보호자') + (number ?? '1');
}
