import type { Run } from '@pickup/core/contract/board';
import { seoulMoment } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { orderRuns } from './order-runs';

const TODAY = '2027-01-04';
const ended = { state: 'ended' };

const run = (departureTime: string | null, more = {}) =>
  ({
    route: { vehicleId: null, departureStated: true },
    duty: 'chaperone',
    departureTime,
    trip: null,
    expected: 5,
    waiting: 5,
    ...more,
  }) as Run;

const stagesAtFour = (...runs: Run[]) =>
  orderRuns(runs, seoulMoment(TODAY, '16:00')).map(({ departureTime, stage }) => [
    departureTime,
    stage,
  ]);

test('the run that needs the chaperone next comes first', () => {
  const stages = stagesAtFour(
    run('12:00', { expected: 0, waiting: 0 }),
    run('13:00', { trip: ended, waiting: 0 }),
    run('13:30'),
    run('14:00', { trip: ended, waiting: 1 }),
    run(null),
    run('17:00'),
    run('15:30'),
    run('18:00', { trip: { state: 'active', day: TODAY } }),
    run('19:00', {
      trip: { state: 'active', day: '2027-01-03', startedAt: '2027-01-03T10:00:00Z' },
    }),
  );
  expect(stages).toEqual([
    ['19:00', 'leftOpen'],
    ['18:00', 'onTrip'],
    ['14:00', 'untapped'],
    ['15:30', 'ahead'],
    ['17:00', 'ahead'],
    [null, 'ahead'],
    ['13:30', 'passed'],
    ['13:00', 'ended'],
    ['12:00', 'nobody'],
  ]);
});

test('the clock alone does not pass a run whose departure is an estimate', () => {
  const route = { vehicleId: null, departureStated: false };
  expect(stagesAtFour(run('15:00', { route }))).toEqual([['15:00', 'ahead']]);
});

test('a loop is no longer next once its van has made a later one', () => {
  const route = { vehicleId: 'van' };
  const stages = stagesAtFour(
    run('15:20', { route }),
    run('15:30'),
    run('15:40', { route, trip: ended, waiting: 0 }),
    run('16:10', { route }),
  );
  expect(stages).toEqual([
    ['15:30', 'ahead'],
    ['16:10', 'ahead'],
    ['15:20', 'passed'],
    ['15:40', 'ended'],
  ]);
});
