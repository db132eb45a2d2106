import { expect, test } from 'vitest';
import { simulateTrip } from '../../test/simulated-trip.ts';
import { aChild, aRide, aRun, MONDAY, visitsTo } from '../../test/timetable.ts';
import type { Route } from '../contract/roster-entities.ts';
import type { Trip } from '../contract/trips.ts';
import { boardOf } from '../runs/board.ts';
import { millisOf, seoulMoment, seoulTime } from '../seoul-time.ts';
import { estimateByTimetable } from './by-timetable.ts';

const at = (time: string) => millisOf(seoulMoment(MONDAY, time));
const VISITS = visitsTo(['공원', '15:10'], ['학교', '15:15'], ['시장', '15:20']);

/** 출발 is pressed at 14:55, and the van leaves at 15:04. Gives what each visit is told at `time`. */
function toldAt(time: string, route: Partial<Route> = {}, boardedAtSchool?: string) {
  const plan = aRun({ direction: 'to_academy', departureTime: '15:00', visits: VISITS, ...route });
  const children = VISITS.map(({ id }) => aChild({ id, rides: [aRide({ visitId: id })] }));
  const run = boardOf(plan, children, [], at(time));
  run.trip = { routeId: 'own', departedAt: new Date(at('14:55')).toISOString() } as Trip;

  const taps = boardedAtSchool ? [{ stop: '학교1', at: at(boardedAtSchool) }] : [];
  for (const tap of taps) {
    const occurredAt = new Date(tap.at).toISOString();
    run.students[1]!.status = 'aboard';
    run.students[1]!.statusEvent = { id: 'tap', type: 'boarding', place: 'stop', occurredAt };
  }
  const way = [
    { east: 0, north: 0, halt: 540 },
    { east: 20_000, north: 0 },
  ];
  const fixes = simulateTrip(way, at('14:55')).fixes.filter((fix) => fix.recordedAt <= at(time));
  const estimates = estimateByTimetable(run, { fixes, taps }, at(time));
  return VISITS.map(({ id }) => {
    const estimate = estimates.get(id);
    return estimate?.state === 'expected' ? seoulTime(estimate.at) : estimate?.state;
  });
}

test('stated times hold until the van is late leaving, and then move by its delay', () => {
  expect(toldAt('14:58')).toEqual(['15:10', '15:15', '15:20']);
  expect(toldAt('15:02')).toEqual(['15:12', '15:17', '15:22']);
  expect(toldAt('15:09')).toEqual(['15:14', '15:19', '15:24']);
});

test('a tap sets the delay afresh, and shows that the van has passed the stops before it', () => {
  expect(toldAt('15:22', {}, '15:22')).toEqual(['passed', '15:22', '15:27']);
});

test('a van that is long overdue is not said to be coming', () => {
  expect(toldAt('15:20')).toEqual([undefined, '15:20', '15:24']);
});

test('no guess gives a time', () => {
  const none = [undefined, undefined, undefined];
  const guessed = VISITS.map((visit) => ({ ...visit, orderStated: false }));
  expect(toldAt('15:09', { departureStated: false })).toEqual(none);
  expect(toldAt('15:22', { visits: guessed }, '15:22')).toEqual(none);
});
