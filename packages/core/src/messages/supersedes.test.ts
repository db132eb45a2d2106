import { expect, test } from 'vitest';
import type { MessageType } from '../contract/notice.ts';
import type { News } from './news.ts';
import { supersedes } from './supersedes.ts';

const MONDAY = '3월 8일(월)';
const TUESDAY = '3월 9일(화)';
const message = (type: MessageType, days?: string) => ({
  type,
  occurredAt: '2027-03-08T15:00:00+09:00',
  variables: { academy: '한빛영어', student: '김민준', days },
});

const announced = (news: News, days = MONDAY, rides = '등원') => {
  const { variables, ...facts } = message('announcement', days);
  return { ...facts, variables: { ...variables, news, rides } };
};

test.for([
  [announced('delay_undone'), announced('delay'), true],
  [announced('cancellation'), announced('van_change'), true],
  [announced('cancellation_undone'), announced('cancellation', MONDAY, '등원·하원'), true],
  [announced('cancellation_undone'), announced('cancellation', MONDAY, '하원'), false],
  [announced('cancellation_undone'), announced('cancellation', TUESDAY), false],
  [announced('van_change'), announced('delay'), false],
  [announced('timetable', TUESDAY), announced('timetable'), true],
  [message('alighting'), announced('cancellation'), false],
  [announced('delay'), message('boarding'), false],
  [message('alighting'), message('boarding'), true],
  [message('alighting'), message('correction'), true],
  [message('alighting'), message('approach'), true],
  [message('approach'), message('boarding'), false],
  [message('correction'), message('correction'), false],
  [message('absence', TUESDAY), message('boarding'), false],
  [message('absence_undone', TUESDAY), message('absence', `${MONDAY}, ${TUESDAY}`), true],
  [message('absence_undone', TUESDAY), message('absence', MONDAY), false],
  [message('absence_undone', `${MONDAY} 하원`), message('absence', MONDAY), true],
  [message('absence', `${MONDAY} 하원`), message('absence', `${MONDAY} 등원`), false],
  [message('boarding'), message('family_code'), false],
  [message('boarding'), message('absence', MONDAY), true],
  [message('boarding'), message('absence', TUESDAY), false],
] as const)('$0.type supersedes $1.type: $2 (%#)', ([later, earlier, expected]) => {
  expect(supersedes(later, earlier)).toBe(expected);
});
