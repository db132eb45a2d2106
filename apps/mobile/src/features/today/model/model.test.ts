import { Standing } from '@pickup/core/contract/board';
import type { TodayRider, TodayRun } from '@pickup/core/contract/today';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { concernsOf, countChildren, currentOf, isAsPlanned, ridesOf } from './children';
import { dayClockOf } from './day-clock';
import { stateOf, vanDaysOf } from './van-days';

const rider = (studentId: string, standing: Standing, more = {}) =>
  ({ studentId, standing, stated: true, seenSince: false, carriedBy: null, ...more }) as TodayRider;

const run = (id: string, seats: TodayRider[], more = {}) =>
  ({
    route: { id, name: id },
    vehicleId: null,
    trip: null,
    van: { headCount: 0, uncheckedTrip: null },
    minutesLate: null,
    seats,
    ...more,
  }) as TodayRun;

test('each child counts once, and a day with a missed ride is never as planned', async () => {
  const anyRider = fc
    .tuple(
      fc.constantFrom('a', 'b', 'c'),
      fc.constantFrom(...Standing.options),
      fc.boolean(),
      fc.boolean(),
    )
    .map(([id, standing, stated, seenSince]) => rider(id, standing, { stated, seenSince }));
  await fc.assert(
    fc.property(fc.array(anyRider), (riders) => {
      const today = { runs: riders.map((it, index) => run(String(index), [it])) };
      const counted = Object.values(countChildren(today)).reduce((sum, count) => sum + count);
      expect(counted).toBe(new Set(riders.map(({ studentId }) => studentId)).size);

      const { missed, noShow, perhapsMissed, seenSince } = concernsOf(today);
      const shown = [...missed, ...noShow, ...perhapsMissed, ...seenSince];
      const isMissed = ({ standing }: TodayRider) => standing === 'missed';
      expect(shown.filter(isMissed)).toHaveLength(riders.filter(isMissed).length);
      expect(isAsPlanned(today)).toBe(shown.length === 0);
      expect(missed.every(({ stated }) => stated)).toBe(true);
    }),
    { seed: 12 },
  );
});

test('a child who is home is not placed by the run that they missed', () => {
  const runs = [
    run('in', [rider('a', 'missed', { seenSince: true }), rider('b', 'alighted')]),
    run('home', [rider('a', 'alighted'), rider('b', 'missed')]),
  ];
  expect(currentOf(ridesOf({ runs }, 'a'))?.standing).toBe('alighted');
  expect(currentOf(ridesOf({ runs }, 'b'))?.standing).toBe('missed');
  expect(runs.map(stateOf)).toEqual(['unmade', 'missed']);
});

test('a van on two trips has one head count, and keeps the runs that it drove', () => {
  const onRoad = { trip: { state: 'active', vehicleId: 'ten' }, van: { headCount: 11 } };
  const vans = vanDaysOf({
    vehicles: [
      { id: 'ten', name: '10호차' },
      { id: 'two', name: '2호차' },
    ],
    runs: [
      run('first', [], { ...onRoad, vehicleId: 'ten', trip: { state: 'ended', vehicleId: 'two' } }),
      run('second', [], onRoad),
      run('third', [], onRoad),
    ],
  });
  expect(vans.map(({ name, headCount, runs }) => [name, headCount, runs.length])).toEqual([
    ['2호차', 0, 1],
    ['10호차', 11, 2],
  ]);
});

test('the clock holds each run that has a time, within whole hours', () => {
  const { from, to, now, spans } = dayClockOf({ day: '2027-03-08', asOf: '2027-03-08T06:00:00Z' }, [
    run('timed', [rider('a', 'waiting', { plannedTime: '16:05' })], { departureTime: '15:30' }),
    run('untimed', []),
  ]);
  expect([from, now, to]).toEqual([15 * 60, 15 * 60, 17 * 60]);
  expect([...spans]).toEqual([['timed', { from: 930, to: 965 }]]);
});
