import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild, aRide, aRun, visitsTo } from '../../test/timetable.ts';
import type { Rider } from '../contract/board.ts';
import type { Direction } from '../contract/roster-entities.ts';
import { applyTap } from './apply-tap.ts';
import { riderOf } from './rider.ts';
import { DEPARTURE, hasChildrenToCollect, nextVisit, RETURN, routeLine } from './route-line.ts';
import { isAboard, isAwaited } from './standing.ts';
import { NOTICE_TYPES, type NoticeType } from './taps.ts';

const NOW = Date.parse('2027-03-08T06:00:00Z');
const run = aRun({ visits: visitsTo(['공원'], ['학교'], ['공원']) });

const rider = (id: string, direction: Direction | null, visitId: string, onRun = run) =>
  riderOf(aChild({ id, rides: [aRide({ direction, visitId })] }), onRun, NOW);

const ids = (riders: Rider[]) => riders.map(({ id }) => id);

/** Makes the taps a minute apart. */
const after = (riders: Rider[], ...taps: [NoticeType, string[]][]) =>
  taps.reduce((before, [type, studentIds], minute) => {
    const tappedAt = NOW + minute * 60_000;
    return applyTap(before, { type, studentIds, tappedAt }, tappedAt);
  }, riders);

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const rides = fc.tuple(
  fc.constantFrom('to_academy', 'from_academy', null),
  fc.constantFrom(...run.visits),
);
const loops = fc
  .array(rides, { maxLength: IDS.length })
  .map((all) => all.map(([direction, visit], index) => rider(IDS[index]!, direction, visit.id)));
const anyTaps = fc.array(fc.tuple(fc.constantFrom(...NOTICE_TYPES), fc.subarray(IDS)));

test('a child with a direction gets on at one visit and off at a later one', async () => {
  await fc.assert(
    fc.property(loops, (riders) => {
      const line = routeLine(run, riders);
      for (const child of riders) {
        const moves = line.flatMap(({ gettingOff, gettingOn }) => {
          if (gettingOff.includes(child)) return 'off';
          return gettingOn.includes(child) ? 'on' : [];
        });
        expect(moves).toEqual(child.direction ? ['on', 'off'] : []);
      }
    }),
  );
});

test('no tap changes anybody’s place on the line', async () => {
  const places = (riders: Rider[]) =>
    routeLine(run, riders).map((visit) => [visit.key, ids(visit.gettingOff), ids(visit.gettingOn)]);
  await fc.assert(
    fc.property(loops, anyTaps, (riders, taps) => {
      expect(places(after(riders, ...taps))).toEqual(places(riders));
    }),
  );
});

test('a crew that follows the next visit drives the line in order and delivers everyone', async () => {
  await fc.assert(
    fc.property(loops, (riders) => {
      const taps: [NoticeType, string[]][] = [];
      const next = () => nextVisit(routeLine(run, after(riders, ...taps)));
      for (const { key } of routeLine(run, riders)) {
        const visit = next()!;
        expect(visit.key).toBe(key);
        taps.push(['alighting', ids(visit.gettingOff)], ['boarding', ids(visit.gettingOn)]);
      }
      expect(next()).toBeUndefined();
      const delivered = after(riders, ...taps).filter(({ status }) => status === 'alighted');
      expect(ids(delivered)).toEqual(ids(riders.filter(({ direction }) => direction)));
    }),
  );
});

test('whatever is tapped, a van with a child aboard has somewhere to go and a reason to', async () => {
  await fc.assert(
    fc.property(loops, anyTaps, fc.boolean(), (riders, taps, departed) => {
      const tapped = after(riders, ...taps);
      const next = nextVisit(routeLine(run, tapped), departed ? NOW + 180_000 : null);
      const hasReason = next && (next.gettingOff.some(isAboard) || next.gettingOn.some(isAwaited));
      const isEmpty = !tapped.some((child) => child.direction && isAboard(child));
      expect(hasReason ?? isEmpty).toBe(true);
    }),
  );
});

test('the van goes back for a stop that it skipped, unless that child is a no-show', () => {
  const riders = [rider('a', 'to_academy', '공원0'), rider('b', 'to_academy', '학교1')];
  const skipped = after(riders, ['boarding', ['b']]);
  expect(nextVisit(routeLine(run, skipped))?.key).toBe('공원0');
  expect(nextVisit(routeLine(run, after(skipped, ['no_show', ['a']])))?.key).toBe(RETURN);
});

test('출발 leaves the rest of a class behind only if it follows the boardings', () => {
  const riders = [rider('a', 'from_academy', '학교1'), rider('b', 'from_academy', '학교1')];
  const line = routeLine(run, after(riders, ['boarding', ['a']]));
  expect(nextVisit(line, NOW - 1)?.key).toBe(DEPARTURE);
  expect(nextVisit(line, NOW + 1)?.key).toBe('학교1');
});

test.each([
  [true, false],
  [false, true],
])(
  'with the order stated: %s, an earlier stop is still to collect from: %s',
  (orderStated, expected) => {
    const own = aRun({ visits: run.visits.map((visit) => ({ ...visit, orderStated })) });
    const riders = [
      rider('a', 'to_academy', '공원0', own),
      rider('b', 'from_academy', '학교1', own),
    ];
    const emptied = after(riders, ['boarding', ['b']], ['alighting', ['b']]);
    expect(hasChildrenToCollect(own, emptied)).toBe(expected);
  },
);
