import { expect, test } from 'vitest';
import { aRoute, MONDAY, visitsTo } from '../../test/timetable.ts';
import { seoulMoment } from '../seoul-time.ts';
import { habitsOf } from './habits.ts';

const guesses = visitsTo(['가', '15:05'], ['나', '15:10'], ['다']).map((visit) => ({
  ...visit,
  orderStated: false,
}));
const route = aRoute({ departureTime: '15:00', visits: guesses });

const runs = (count: number, taps: Record<string, string>, departureTime = '15:00') =>
  Array.from({ length: count }, () => ({
    day: MONDAY,
    departureTime,
    firstTaps: new Map(Object.entries(taps).map(([id, time]) => [id, seoulMoment(MONDAY, time)])),
  }));

test('a time is offered where three runs agree on another, each by its own departure', () => {
  const inTerm = runs(2, { 가0: '15:06', 나1: '15:17' });
  expect(habitsOf(route, inTerm).usualTimes).toEqual([]);
  const inVacation = runs(1, { 가0: '10:06', 나1: '10:18' }, '10:00');
  expect(habitsOf(route, [...inTerm, ...inVacation]).usualTimes).toEqual([
    { visitId: '나1', time: '15:17' },
  ]);
});

test('scattered times are no habit', () => {
  const scattered = ['15:15', '15:25', '15:35'].flatMap((time) => runs(1, { 나1: time }));
  expect(habitsOf(route, scattered).usualTimes).toEqual([]);
});

test('runs bear out the visits that they made, in spite of one late tap', () => {
  const past = [
    ...runs(3, { 가0: '15:05', 나1: '15:10' }),
    ...runs(1, { 가0: '15:11', 나1: '15:10', 다2: '15:20' }),
  ];
  expect(habitsOf(route, past)).toMatchObject({ borneOutIds: ['가0', '나1'], usualOrder: null });
});

test('another order is offered, and bears nothing out', () => {
  const past = runs(3, { 가0: '15:05', 다2: '15:08', 나1: '15:10' });
  expect(habitsOf(route, past)).toMatchObject({
    borneOutIds: [],
    usualOrder: ['가0', '다2', '나1'],
  });
});

test.each([
  ['in one send', runs(5, { 가0: '15:20', 나1: '15:20' })],
  ['on different days', [...runs(5, { 가0: '15:05' }), ...runs(5, { 나1: '15:10' })]],
])('stops that are tapped %s show no order', (_, past) => {
  expect(habitsOf(route, past)).toMatchObject({ borneOutIds: [], usualOrder: null });
});
