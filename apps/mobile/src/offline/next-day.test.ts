import type { Trip } from '@pickup/core/contract/trips';
import { expect, test } from 'vitest';
import { anException, aRide } from '../../../../packages/core/test/timetable';
import { aBoard, aRider } from '../../test/boards';
import { boardOnDay } from './next-day';

test('yesterday’s board starts afresh, but for a child still aboard', () => {
  const monday = aBoard(
    aRider('aboard', null, '학교', { status: 'aboard' }),
    aRider('mondays', null, '학교', { status: 'alighted', rides: [aRide({ weekdays: [1] })] }),
    aRider('was absent', null, '학교', { expectedToday: false, exceptions: [anException({})] }),
  );
  const trip = { state: 'active' } as Trip;
  expect(boardOnDay({ ...monday, trip }, '2027-03-09')).toMatchObject({
    trip,
    students: [
      { status: 'aboard' },
      { status: 'waiting', expectedToday: false },
      { status: 'waiting', expectedToday: true, exceptions: [] },
    ],
  });
});
