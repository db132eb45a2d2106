import type { Run } from '@pickup/core/contract/board';
import { seoulMoment } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import { orderRuns } from './order-runs';

const run = (departureTime: string | null, more = {}) =>
  ({ route: { departureTime, active: true }, trip: null, expected: 5, waiting: 5, ...more }) as Run;

test('the run that needs the chaperone next comes first', () => {
  const runs = [
    run('12:00', { expected: 0, waiting: 0 }),
    run('13:00', { trip: { state: 'ended', emptyConfirmedAt: 'yes' } }),
    run('13:30'),
    run('14:00', { trip: { state: 'ended', emptyConfirmedAt: null } }),
    run(null),
    run('17:00'),
    run('15:30'),
    run('18:00', { trip: { state: 'active' } }),
  ];
  const ordered = orderRuns(runs, seoulMoment('2027-01-04', '16:00'));
  expect(ordered.map(({ route, stage }) => [route.departureTime, stage])).toEqual([
    ['18:00', 'onTrip'],
    ['14:00', 'unchecked'],
    ['15:30', 'ahead'],
    ['17:00', 'ahead'],
    [null, 'ahead'],
    ['13:30', 'passed'],
    ['13:00', 'ended'],
    ['12:00', 'nobody'],
  ]);
});
