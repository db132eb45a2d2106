import type { TripEvent } from '@pickup/core/contract/trips';
import { expect, test } from 'vitest';
import { storyOf } from './trip-story';

const at = (seconds: number) => new Date(seconds * 1000).toISOString();
const tap = (seconds: number, studentName: string, more = {}) =>
  ({ type: 'boarding', occurredAt: at(seconds), studentName, ...more }) as TripEvent;

test('taps made together share a halt, but a withdrawn one stands alone', () => {
  const events = [
    tap(0, '김민준'),
    tap(20, '이서연'),
    tap(30, '박서준', { withdrawnAt: at(90) }),
    tap(100, '최지우'),
    tap(110, '김민준', { type: 'alighting' }),
  ];
  const halts = storyOf({ points: [], events }).halts.map(({ names }) => names.join());
  expect(halts).toEqual(['김민준,이서연', '박서준', '최지우', '김민준']);
});

test.each([{ createdByName: '오수진' }, { stopName: '중앙공원' }, { receivedBy: '할머니' }])(
  'a tap that differs by %o has a halt of its own',
  (difference) => {
    const usual = { place: 'stop', stopName: '푸른초', createdByName: '정미경', receivedBy: null };
    const events = [tap(0, '김민준', usual), tap(5, '이서연', { ...usual, ...difference })];
    expect(storyOf({ points: [], events }).halts).toHaveLength(2);
  },
);

test('a tap during a gap is given no place', () => {
  const points = [0, 30, 330].map((seconds) => ({ recordedAt: at(seconds), lat: 37.5, lng: 127 }));
  const { gaps, halts } = storyOf({ points, events: [tap(25, '김민준'), tap(200, '이서연')] });
  expect(gaps).toEqual([{ from: at(30), minutes: 5 }]);
  expect(halts.map(({ place }) => place)).toEqual([points[1], undefined]);
});
