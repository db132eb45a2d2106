import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  placeOf,
  simulateTrip,
  type SimulatedTrip,
  type Waypoint,
} from '../../test/simulated-trip.ts';
import { metresBetween, offsetBy } from '../geo.ts';
import { DAY, millisOf, MINUTE, SECOND } from '../seoul-time.ts';
import { learnRoute } from './learn.ts';
import { predictArrivals } from './predict.ts';

const START = millisOf('2027-03-08T17:00:00+09:00');

const at = (stop: string, east: number, north = 0, halt = 40) => ({ stop, east, north, halt });
const untapped = (way: Waypoint[], name: string) =>
  way.map((point) => (point.stop === name ? { ...point, stop: undefined } : point));
const without = (way: Waypoint[], name: string) => way.filter(({ stop }) => stop !== name);

const LINE: Waypoint[] = [at('academy', 0), at('a', 1500), at('b', 3000), at('c', 4500)];

/** One trip a day until yesterday, at slightly different speeds. */
const history = (ways: Waypoint[][]) =>
  ways.map((way, index) =>
    simulateTrip(way, START - (ways.length - index) * DAY, 7.9 + 0.1 * (index % 3)),
  );
const daily = (way: Waypoint[], days = 6) => history(Array.from({ length: days }, () => way));

/** The estimate for a stop so many seconds into a trip, and how much later the van really came. */
function ask(past: SimulatedTrip[], today: SimulatedTrip, seconds: number, stop: string) {
  const now = today.fixes[0]!.recordedAt + seconds * SECOND;
  const soFar = {
    fixes: today.fixes.filter(({ recordedAt }) => recordedAt <= now),
    taps: today.taps.filter((tap) => tap.at <= now),
  };
  const ahead = new Set([stop, ...today.taps.filter((tap) => tap.at > now).map((tap) => tap.stop)]);
  const estimate = predictArrivals(learnRoute(past), soFar, ahead, now).get(stop)!;
  const predicted = estimate.state === 'expected' ? millisOf(estimate.at) : NaN;
  const late = ((today.taps.find((tap) => tap.stop === stop)?.at ?? NaN) - predicted) / SECOND;
  return { state: estimate.state, toGo: (predicted - now) / SECOND, error: Math.abs(late) };
}

test('a trip like the past ones is predicted to within 30 s all along', () => {
  const today = simulateTrip(LINE, START);
  for (let seconds = 0; seconds < 680; seconds += 10) {
    expect(ask(daily(LINE), today, seconds, 'c').error).toBeLessThan(30);
  }
});

test('one trip is enough to learn a stop, and its time errs on the early side', () => {
  const today = simulateTrip(LINE, START);
  expect(ask([], today, 60, 'c').state).toBe('learning');
  const afterOne = ask(daily(LINE, 1), today, 60, 'c');
  expect(afterOne.error).toBeLessThan(120);
  expect(afterOne.toGo).toBeLessThan(ask(daily(LINE), today, 60, 'c').toGo);
  expect(ask(daily(LINE), today, 60, 'a new stop').state).toBe('learning');
});

test('a stale fix gives no time', () => {
  const { fixes, taps } = simulateTrip(LINE, START);
  const silentAfterAMinute = { fixes: fixes.slice(0, 3), taps };
  expect(ask(daily(LINE), silentAfterAMinute, 150, 'c').state).toBe('expected');
  expect(ask(daily(LINE), silentAfterAMinute, 170, 'c').state).toBe('stale');
});

test('a van on an unknown road or going the wrong way gives no time', () => {
  const astray = simulateTrip([at('academy', 0), at('c', 0, 4000)], START);
  const backwards = simulateTrip([{ east: 4000, north: 0 }, at('academy', 0)], START);
  expect(ask(daily(LINE), astray, 180, 'c').state).toBe('off_course');
  expect(ask(daily(LINE), backwards, 180, 'c').state).toBe('off_course');
});

test('a van has passed a stop that it drove by, and not one that it never came near', () => {
  const straightOn = simulateTrip(without(LINE, 'a'), START);
  expect(ask(daily(LINE), straightOn, 330, 'a').state).toBe('passed');
  const upASideRoad = LINE.with(1, at('a', 1500, 1500));
  expect(ask(daily(upASideRoad), straightOn, 540, 'a').state).toBe('off_course');
});

test('a van that leaves the known roads has passed a stop only if it came by when it was due', () => {
  const outAndBack = [at('academy', 0), { east: 3000, north: 0 }, at('home', 640, 20)];
  const garage = { east: 640, north: 4000 };
  const drivesOn = simulateTrip([...outAndBack.with(2, { east: 640, north: 20 }), garage], START);
  expect(ask(daily(outAndBack), drivesOn, 960, 'home').state).toBe('passed');
  const turnsOff = simulateTrip([at('academy', 0), { east: 1500, north: 0 }, garage], START);
  expect(ask(daily(outAndBack), turnsOff, 480, 'home').state).toBe('off_course');
});

test('a van that passes a stop on its way out is still a long way from it, with no tap to say so', () => {
  const outAndBack = [at('academy', 0), { east: 3000, north: 0 }, at('home', 640, 20)];
  const today = simulateTrip(outAndBack, START);
  expect(metresBetween(today.fixes[4]!, placeOf(outAndBack[2]!))).toBeLessThan(30);
  expect(ask(daily(outAndBack), today, 120, 'home').toGo).toBeGreaterThan(550);
  expect(ask(daily(outAndBack), today, 600, 'home').error).toBeLessThan(30);
});

test('a van in a jam gets no nearer', () => {
  const jammed = LINE.toSpliced(1, 0, { east: 700, north: 0, halt: 300 });
  const today = simulateTrip(jammed, START);
  const [before, after] = [150, 420].map((seconds) => ask(daily(LINE), today, seconds, 'c').toGo);
  expect(after).toBeGreaterThanOrEqual(before!);
});

test('a slow day leaves longer to go from the same spot', () => {
  const road = [at('academy', 0, 0, 0), at('c', 7200)];
  const usual = ask(daily(road), simulateTrip(road, START, 8), 450, 'c');
  const slow = ask(daily(road), simulateTrip(road, START, 4), 900, 'c');
  expect(slow.toGo).toBeGreaterThan(1.15 * usual.toGo);
});

const LONG_HALT = LINE.with(2, at('b', 3000, 0, 150));

test('an absent child’s halt is left out', () => {
  const today = simulateTrip(without(LONG_HALT, 'b'), START);
  expect(ask(daily(LONG_HALT), today, 90, 'c').error).toBeLessThan(30);
});

test('the halt of a child who seldom rides is put in', () => {
  const ways = Array.from({ length: 12 }, (_, day) =>
    day % 4 ? without(LONG_HALT, 'b') : LONG_HALT,
  );
  expect(ask(history(ways), simulateTrip(LONG_HALT, START), 90, 'c').error).toBeLessThan(30);
});

test('a detour counts only on the days when its child rides', () => {
  const detour = LINE.with(2, at('b', 3000, 2000));
  const direct = without(detour, 'b');
  const past = history([detour, direct, detour, detour, direct, detour, direct, detour]);
  expect(ask(past, simulateTrip(detour, START), 90, 'c').error).toBeLessThan(30);
  expect(ask(past, simulateTrip(direct, START), 90, 'c').error).toBeLessThan(30);
});

test('a trip that begins at a later stop is not taken for a quick one', () => {
  const today = simulateTrip(LINE.slice(1), START + 4 * MINUTE);
  expect(ask(daily(LINE), today, 90, 'c').error).toBeLessThan(20);
});

test('the way to the first stop is learned from the first trip that was recorded from the academy', () => {
  const fromFirstStop = Array.from({ length: 5 }, () => LINE.slice(1));
  const today = simulateTrip(LINE, START);
  expect(ask(history(fromFirstStop), today, 90, 'a').state).toBe('learning');
  expect(ask(history([...fromFirstStop, LINE]), today, 90, 'a').error).toBeLessThan(30);
});

test('a van that is filling up is expected to leave at its usual time', () => {
  const waitingFor = (seconds: number) => LINE.with(0, at('academy', 0, 0, seconds));
  const boardedLate = simulateTrip(waitingFor(300), START + 5 * MINUTE);
  // A standing receiver wanders, sometimes down the road.
  const fixes = boardedLate.fixes.map((fix, index) => ({
    ...fix,
    ...offsetBy(fix, 0, 15 * (index % 3)),
  }));
  for (let seconds = 0; seconds < 300; seconds += 30) {
    expect(ask(daily(waitingFor(600)), { ...boardedLate, fixes }, seconds, 'a').error).toBeLessThan(
      30,
    );
  }
});

test('trips that forgot a tap, or made it late, still teach when the van came by', () => {
  const late = untapped(LINE, 'a').toSpliced(2, 0, at('a', 2800, 0, 0));
  const past = history([LINE, late, LINE, untapped(LINE, 'a'), LINE, late]);
  for (const { visits } of learnRoute(past).trips) {
    expect(Math.abs(visits.get('a')!.t - 228)).toBeLessThan(30);
  }
});

test('a tap for the wrong stop spoils no one else’s time', () => {
  const mistaken = simulateTrip(LINE.toSpliced(1, 0, at('c', 300, 0, 0)), START);
  expect(ask(daily(LINE), mistaken, 120, 'b').error).toBeLessThan(30);
});

test('trips whose recording broke off misplace no stop', () => {
  const past = daily(LINE, 8).map((trip, day) =>
    day < 3 ? trip : { ...trip, fixes: trip.fixes.slice(0, 10) },
  );
  expect(ask(past, simulateTrip(LINE, START), 480, 'c').error).toBeLessThan(30);
  expect(learnRoute(past).stops.get('c')!.place.x).toBeGreaterThan(4400);
});

test('any fixes and taps give each stop ahead an answer, and never a time in the past', async () => {
  const metres = fc.integer({ min: -400, max: 400 });
  const waypoint = fc.record({
    east: metres,
    north: metres,
    stop: fc.constantFrom('a', 'b', 'c', undefined),
    halt: fc.nat(90),
  });
  const way = fc.array(waypoint, { maxLength: 8 });
  const ahead = new Set(['a', 'b', 'c']);
  await fc.assert(
    fc.property(fc.array(way), way, (past, driven) => {
      const today = simulateTrip(driven, START);
      const now = today.fixes.at(-1)?.recordedAt ?? START;
      const estimates = predictArrivals(learnRoute(history(past)), today, ahead, now);
      expect(new Set(estimates.keys())).toEqual(ahead);
      for (const estimate of estimates.values()) {
        if (estimate.state === 'expected')
          expect(millisOf(estimate.at)).toBeGreaterThanOrEqual(now);
      }
    }),
  );
});
