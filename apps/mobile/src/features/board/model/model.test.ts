import type { Board, Rider } from '@pickup/core/contract/board';
import type { Notice } from '@pickup/core/contract/notice';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { describe, expect, test } from 'vitest';
import type { SendRow } from '../sends/pending-send';
import { cardsOf } from './cards';
import { boardOnDay, foresee, headCount } from './foresee';
import { fullName, layOut, namesakeMarks } from './lay-out';

const MONDAY = 1;
const route = { id: 'route', stops: ['학교', '공원', '아파트'] };

function child(id: string, more: Partial<Rider> & { weekdays?: number[] } = {}) {
  const { stopName = '학교', weekdays = [1, 2, 3, 4, 5] } = more;
  return {
    ...{ id, name: id, grade: '', stopName, status: 'waiting', expectedToday: true },
    ...{ rides: [{ routeId: route.id, stopName, weekdays }], exceptions: [], guardians: [] },
    ...{ statusEvent: null, onActiveTrip: false, aboardElsewhere: false, lastEventAt: null },
    ...more,
  } as Rider;
}

const send = (type: SendRow['type'], id: string, phase: SendRow['phase']) =>
  ({ type, phase, students: [{ id }], tappedAt: 0 }) as SendRow;
const ids = (students: Rider[]) => students.map(({ id }) => id);

describe('sends that the server does not have yet', () => {
  const students = [child('a'), child('b'), child('c', { status: 'aboard' })];

  test('those under way apply in order, and failed ones change nothing', () => {
    const sends = [
      send('boarding', 'a', 'sending'),
      send('alighting', 'a', 'cancellable'),
      send('boarding', 'b', 'failed'),
      send('alighting', 'c', 'failed'),
    ];
    const statuses = foresee(students, sends).map(({ status }) => status);
    expect(statuses).toEqual(['alighted', 'waiting', 'aboard']);
    expect(ids(headCount(students, sends))).toEqual(['b', 'c']);
  });

  test('an unsent boarding stops counting once another phone has taken the child off', () => {
    const alighted = child('a', { status: 'alighted', lastEventAt: '1970-01-01T00:10:00Z' });
    expect(headCount([alighted], [send('boarding', 'a', 'failed')])).toEqual([]);
  });
});

test('yesterday’s board starts afresh, but for a child still aboard', () => {
  const absence = { kind: 'absence', routeId: null, toDay: '2027-01-04' } as DayException;
  const monday = {
    route,
    day: '2027-01-04',
    trip: { state: 'active' },
    students: [
      child('aboard', { status: 'aboard' }),
      child('mondays', { status: 'alighted', weekdays: [MONDAY] }),
      child('was absent', { expectedToday: false, exceptions: [absence] }),
    ],
  } as Board;
  expect(boardOnDay(monday, '2027-01-05')).toMatchObject({
    trip: { state: 'active' },
    students: [
      { status: 'aboard' },
      { status: 'waiting', expectedToday: false },
      { status: 'waiting', expectedToday: true, exceptions: [] },
    ],
  });
});

test('children are grouped by stop in driving order, whatever their status', () => {
  const visit = { kind: 'other_ride', routeId: route.id } as DayException;
  const { stops, others } = layOut(
    [
      child('visitor', { stopName: '마트', weekdays: [2], exceptions: [visit] }),
      child('absent', { stopName: '아파트', expectedToday: false }),
      child('first', { status: 'alighted' }),
      child('tuesdays', { weekdays: [2], status: 'aboard' }),
    ],
    route,
    MONDAY,
  );
  expect(stops.map(({ name, students }) => [name, ...ids(students)])).toEqual([
    ['학교', 'first'],
    ['아파트', 'absent'],
    ['마트', 'visitor'],
  ]);
  expect(ids(others)).toEqual(['tuesdays']);
});

test('namesakes are told apart by grade, else stop, else a guardian’s number', () => {
  const guardians = (phone: string) => [{ phone }] as Rider['guardians'];
  const students = [
    child('1', { name: '김민준', grade: '초3' }),
    child('2', { name: '김민준', grade: '초5' }),
    child('3', { name: '이서연', grade: '초1' }),
    child('4', { name: '이서연', stopName: '공원' }),
    child('5', { name: '박서준', guardians: guardians('+821000001111') }),
    child('6', { name: '박서준', guardians: guardians('+821000002222') }),
    child('7', { name: '최하은', grade: '초2' }),
  ];
  expect(students.map((each) => fullName(each, namesakeMarks(students))).join()).toBe(
    '김민준 (초3),김민준 (초5),이서연 (학교),이서연 (공원),박서준 (1111),박서준 (2222),최하은',
  );
});

test('a failed notice stays on the card until a later one reaches that guardian', () => {
  const notice = (recipient: string, occurredAt: string, status: string, more = {}) =>
    ({ studentId: 'a', type: 'boarding', recipient, occurredAt, status, ...more }) as Notice;
  const notices = [
    notice('mother', '15:00', 'failed'),
    notice('father', '15:00', 'failed'),
    notice('mother', '15:20', 'sent_sms'),
    notice('father', '15:20', 'queued'),
    notice('aunt', '15:00', 'failed', { withdrawn: true }),
    notice('uncle', '15:00', 'failed', { type: 'approach' }),
  ];
  const cards = cardsOf([child('a'), child('b')], [], notices);
  expect(cards.map(({ failedNotices }) => failedNotices)).toEqual([[notices[1]], []]);
});
