import type { ColumnField } from '../contract/roster-files.ts';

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
  toRoute: `${TO}${ROUTE}|등원`,
  toStop: `${TO}(?:${STOP}|지)`,
  toWeekdays: TO + DAYS,
  fromRoute: `${FROM}${ROUTE}|하원`,
  fromStop: `${FROM}(?:${STOP}|지)`,
  fromWeekdays: FROM + DAYS,
  guardianName: ofGuardian(`${NAME}?`),
  guardianPhone: ofGuardian(`(?:${PHONE}|번호)`),
  linkConsent: `${WHO}?(?:(?:위치(?:정보)?|링크){1,2}동의(?:여부)?|(?:link|location)consent)${WHO}?`,
  mutedTypes: `${WHO}?(?:받지않[을는]알림|muted(?:notices|types)?)${WHO}?`,
} satisfies Record<Exclude<ColumnField, 'ignore'>, string>).map(
  ([field, pattern]) => [field as ColumnField, whole(pattern)] as const,
);

const lettersOf = (header: string): string =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\P{L}|필수|선택|required|optional/gu, '');

/** A phone is a guardian's only where its header says so: a child must not get their own notice. */
export function fieldOf(header: string): ColumnField {
  const letters = lettersOf(header);
  return PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'ignore';
}

export const isBarePhone = (header: string): boolean => whole(PHONE).test(lettersOf(header));

const NOT_A_RELATION = new RegExp(ANY_GUARDIAN, 'gi');
const RELATION = new RegExp(RELATIONS.map(([, words]) => `(${words})`).join('|'), 'gi');

/** The relatives whom a header or a phone's label mentions: 엄마 and 모 are both 어머니. */
export function relationsIn(text: string): string[] {
  return [...text.replace(NOT_A_RELATION, '').matchAll(RELATION)].flatMap(
    ([, ...groups]) => RELATIONS[groups.findIndex(Boolean)]?.[0] ?? [],
  );
}

/** Which guardian a header speaks of, such as 어머니1 or 보호자2; null if it does not say. */
export function guardianIn(header: string): string | null {
  const number = /\d/.exec(header)?.[0];
  if (!number && !new RegExp(WHO).test(lettersOf(header).replace('여부', ''))) return null;
  return (relationsIn(header.replace('여부', ''))[0] ?? '보호자') + (number ?? '1');
}
