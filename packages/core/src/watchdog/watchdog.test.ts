import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_ALERT_TIMES } from '../contract/alerts.ts';
import { offsetBy } from '../geo.ts';
import { DAY, HOUR, MINUTE, seoulMoment } from '../seoul-time.ts';
import { causesOfTrip } from './causes.ts';
import { NO_PACE } from './legs.ts';
import { nextSteps } from './steps.ts';
import type { WatchedTap, WatchedTrip } from './watched-trip.ts';

const START = seoulMoment('2027-03-08', '15:00').getTime();
const at = (minutes: number) => START + minutes * MINUTE;

const tripWith = (fields: Partial<WatchedTrip>): WatchedTrip => ({
  times: DEFAULT_ALERT_TIMES,
  departureTime: null,
  startedAt: START,
  endedAt: null,
  lastTapAt: START,
  departedAt: null,
  taps: [],
  visits: [],
  pace: NO_PACE,
  landmarks: new Map(),
  aboard: [{ id: 'a', boardedAt: START, seenAt: null, boardedElsewhereAt: null }],
  path: [],
  awaitsEmptyCheck: false,
  openAlerts: [],
  ...fields,
});

/** A fix every 30 s, each so many metres north and east of one spot. */
const pathOf = (offsets: number[][]) =>
  offsets.map(([north = 0, east = 0], index) => ({
    ...offsetBy({ lat: 37.5, lng: 127 }, north, east),
    recordedAt: at(index / 2),
  }));
const parked = (minutes: number) => Array.from({ length: minutes * 2 + 1 }, () => [0, 0]);

const arrivalAt = (time: number): WatchedTap => ({
  studentId: 'another',
  type: 'arrival',
  place: 'academy',
  at: time,
});

const stepsAt = (trip: WatchedTrip, now: number) =>
  nextSteps(trip.openAlerts, (time) => causesOfTrip(trip, time), now);

/** What the server does with the steps. */
function afterSweep(trip: WatchedTrip, now: number): WatchedTrip {
  const open = new Map(trip.openAlerts.map((alert) => [alert.id, alert]));
  for (const step of stepsAt(trip, now)) {
    if (step.action === 'raise') open.set(step.kind, { ...step, id: step.kind, raisedAt: now });
    else if (step.action === 'clear') open.delete(step.alertId);
    else open.set(step.alertId, { ...open.get(step.alertId)!, studentIds: step.studentIds });
  }
  return { ...trip, openAlerts: [...open.values()] };
}

const kindsAt = (now: number, fields: Partial<WatchedTrip>) =>
  afterSweep(tripWith(fields), now).openAlerts.map(({ kind }) => kind);

/** Sweeps every 15 s while the path comes in. */
function watch(path: ReturnType<typeof pathOf>, minutes: number) {
  const log: object[] = [];
  let trip = tripWith({});
  for (let minute = 0; minute <= minutes; minute += 0.25) {
    trip = { ...trip, path: path.filter(({ recordedAt }) => recordedAt <= at(minute)) };
    log.push(...stepsAt(trip, at(minute)).map((step) => ({ ...step, minute })));
    trip = afterSweep(trip, at(minute));
  }
  return log;
}

const jitter = (fixes: number) =>
  fc.array(fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 2, maxLength: 2 }), {
    minLength: fixes,
    maxLength: fixes,
  });

test('a parked van raises one alert at ten minutes, whatever its jitter and two stray fixes', async () => {
  await fc.assert(
    fc.property(jitter(39), fc.integer({ min: 1, max: 18 }), (offsets, stray) => {
      const log = watch(pathOf(offsets.toSpliced(stray, 2, [900, 0], [0, 110])), 19);
      expect(log).toMatchObject([{ action: 'raise', kind: 'standing_still', minute: 10.25 }]);
    }),
  );
});

test('a van that moves, even at a walk, is not standing still', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 30, max: 500 }), jitter(39), (metresPerFix, offsets) => {
      const moving = offsets.map(([north, east], index) => [north! + index * metresPerFix, east!]);
      expect(watch(pathOf(moving), 19)).toEqual([]);
    }),
  );
});

test('driving off does not clear a standstill', () => {
  const drivingOff = Array.from({ length: 8 }, (_, index) => [200 * (index + 1), 0]);
  expect(watch(pathOf([...parked(11), ...drivingOff]), 15)).toMatchObject([
    { action: 'raise', minute: 10.25 },
  ]);
});

test('a phone that dies proves no standstill, and ends none', () => {
  expect(kindsAt(at(19), { path: pathOf(parked(8)) })).toEqual([]);
  expect(kindsAt(at(90), { path: pathOf(parked(11)) })).toEqual(['standing_still']);
});

test('fixes that say how poor they are, as underground, are not movement', () => {
  const path = pathOf(parked(11).map((_, index) => [(index % 5) * 150, 0]));
  expect(kindsAt(at(11), { path })).toEqual([]);
  const poor = path.map((fix) => ({ ...fix, accuracy: 600 }));
  expect(kindsAt(at(11), { path: poor })).toEqual(['standing_still']);
});

test('a standstill counts from the last tap, and from the departure time', () => {
  const path = pathOf(parked(16));
  for (const later of [{ lastTapAt: at(5) }, { departureTime: '15:05' }]) {
    expect(kindsAt(at(14.7), { path, ...later })).toEqual([]);
    expect(kindsAt(at(15), { path, ...later })).toEqual(['standing_still']);
  }
});

test.each([
  ['a run that leaves late, after midnight', '00:05', '23:50', 20],
  ['a run that boards before midnight', '23:55', '00:10', 35],
  ['a morning ride on the evening’s route', '09:00', '18:00', 20],
  ['a run an hour early', '17:00', '18:00', 20],
  ['an evening ride on the morning’s route', '20:30', '08:00', 20],
])('%s is watched from the right departure', (_, boarding, departureTime, minutes) => {
  const startedAt = seoulMoment('2027-03-08', boarding).getTime();
  const aboard = [{ id: 'a', boardedAt: startedAt, seenAt: null, boardedElsewhereAt: null }];
  const trip = { startedAt, lastTapAt: startedAt, departureTime, aboard };
  expect(kindsAt(startedAt + (minutes - 0.25) * MINUTE, trip)).toEqual([]);
  expect(kindsAt(startedAt + minutes * MINUTE, trip)).toEqual(['no_tap']);
});

test('a child who boards after the others arrived was not left behind', () => {
  const aboard = [
    { id: 'left', boardedAt: at(0), seenAt: null, boardedElsewhereAt: null },
    { id: 'next run', boardedAt: at(6), seenAt: null, boardedElsewhereAt: null },
  ];
  expect(stepsAt(tripWith({ aboard, taps: [arrivalAt(at(5))] }), at(12))).toMatchObject([
    { kind: 'left_at_academy', since: at(5), studentIds: ['left'] },
  ]);
});

const childrenAboard = (count: number) =>
  Array.from({ length: count }, (_, id) => ({ ...tripWith({}).aboard[0]!, id: String(id) }));

test('a child is missed a minute after the first of the others, unless a long line is getting off', () => {
  const taps = [0, 0.5, 0.9].map((minute) => arrivalAt(at(minute)));
  expect(kindsAt(at(0.95), { taps })).toEqual([]);
  expect(kindsAt(at(1), { taps, aboard: childrenAboard(2) })).toEqual(['left_at_academy']);

  expect(kindsAt(at(1.2), { taps, aboard: childrenAboard(5) })).toEqual([]);
  expect(kindsAt(at(1.25), { taps, aboard: childrenAboard(5) })).toEqual(['left_at_academy']);
  expect(kindsAt(at(1.4), { taps: [...taps, arrivalAt(at(1.1))] })).toEqual([]);
});

test('a missing empty-van check is an alert for as long as it is owed', () => {
  const trip = { aboard: [], endedAt: START, awaitsEmptyCheck: true };
  expect(kindsAt(START + 12 * HOUR, trip)).toEqual(['empty_check_missing']);
  expect(kindsAt(START + 12 * HOUR, { ...trip, awaitsEmptyCheck: false })).toEqual([]);
});

const moment = fc.integer({ min: 0, max: 40 }).map(at);
const anyTrip = fc
  .record({
    lastTapAt: moment,
    taps: fc.array(moment, { maxLength: 3 }).map((times) => times.toSorted().map(arrivalAt)),
    departureTime: fc.constantFrom(null, '14:30', '15:20'),
    path: fc.integer({ min: 0, max: 40 }).map((minutes) => pathOf(parked(minutes))),
    aboard: fc.uniqueArray(
      fc.record({
        id: fc.constantFrom('a', 'b', 'c'),
        boardedAt: moment,
        seenAt: fc.option(moment),
        boardedElsewhereAt: fc.option(moment),
      }),
      { selector: ({ id }) => id },
    ),
  })
  .map(tripWith);

test('a second sweep at the same moment has nothing to do, whatever came before', async () => {
  await fc.assert(
    fc.property(anyTrip, anyTrip, moment, fc.nat(10), (before, after, then, minutes) => {
      const { openAlerts } = afterSweep(before, then);
      const now = then + minutes * MINUTE;
      expect(stepsAt(afterSweep({ ...after, openAlerts }, now), now)).toEqual([]);
    }),
  );
});

test('no alert about a child clears by the clock alone, forwards or backwards', async () => {
  await fc.assert(
    fc.property(anyTrip, moment, fc.integer({ min: -5, max: 3000 }), (trip, then, minutes) => {
      const steps = stepsAt(afterSweep(trip, then), then + minutes * MINUTE);
      expect(steps.map(({ action }) => action)).not.toContain('clear');
    }),
  );
});

test('an alert raised by a clock that was a year ahead stays, and ends by a sighting', () => {
  const alerted = afterSweep(tripWith({}), START + 365 * DAY);
  expect(stepsAt(alerted, at(5))).toEqual([]);

  const aboard = alerted.aboard.map((child) => ({ ...child, seenAt: at(5) }));
  expect(stepsAt({ ...alerted, aboard }, at(5))).toEqual([{ action: 'clear', alertId: 'no_tap' }]);
});

test('neither movement, other taps nor longer times take a child out of an alert', async () => {
  const times = { ...DEFAULT_ALERT_TIMES, leftAtAcademy: 60, standingStill: 60, noTap: 60 };
  await fc.assert(
    fc.property(anyTrip, moment, (trip, then) => {
      const before = afterSweep({ ...trip, aboard: trip.aboard.slice(0, 1) }, then);
      expect(stepsAt({ ...before, times, path: [], lastTapAt: then }, then)).toEqual([]);
    }),
  );
});

test('a sighting ends every alert about a child, but for being aboard two vans', async () => {
  await fc.assert(
    fc.property(anyTrip, fc.integer({ min: 41, max: 200 }).map(at), (trip, now) => {
      const aboard = trip.aboard.map((child) => ({ ...child, seenAt: now }));
      const before = afterSweep(trip, now);
      expect(afterSweep({ ...before, aboard }, now).openAlerts).toEqual(
        before.openAlerts.filter(({ kind }) => kind === 'two_vans'),
      );
    }),
  );
});

test('every child aboard a silent van is named by one alert, and by no second', async () => {
  await fc.assert(
    fc.property(anyTrip, moment, (trip, then) => {
      const { openAlerts } = afterSweep(afterSweep(trip, then), at(200));
      const named = openAlerts.flatMap((it) => (it.kind === 'two_vans' ? [] : it.studentIds));
      expect(named.sort()).toEqual(trip.aboard.map(({ id }) => id).sort());
    }),
  );
});
