import { expect, test } from 'vitest';
import { aRide, aRoute, MONDAY, visitsTo } from '../../test/timetable.ts';
import type { Ride, Route } from '../contract/roster-entities.ts';
import { weekInWords } from './week-in-words.ts';

const visits = visitsTo(['공원', '15:10']);

function told(ride: Partial<Ride>, fields: Partial<Route> = {}) {
  const route = aRoute({ direction: 'to_academy', departureTime: '15:00', visits, ...fields });
  return weekInWords([aRide({ visitId: '공원0', ...ride })], new Map([['own', route]]), MONDAY);
}

test('each weekday is told its own time', () => {
  const weekdayTimes = [{ weekday: 3, departureTime: '14:00' }];
  expect(told({ weekdays: [1, 3, 5] }, { weekdayTimes })).toEqual([
    '등원 14:10 공원 (수)',
    '등원 15:10 공원 (월금)',
  ]);
});

test('guessed times and weekdays are left out', () => {
  const guessed = visits.map((visit) => ({ ...visit, orderStated: false }));
  expect(told({ weekdaysStated: false }, { visits: guessed })).toEqual(['등원 공원']);
});

test('a ride that has ended, and a paused route, are not told of', () => {
  expect(told({ toDay: '2027-03-07' })).toEqual([]);
  expect(told({}, { active: false })).toEqual([]);
});
