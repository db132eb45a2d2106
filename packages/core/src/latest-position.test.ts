import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetBy, type Fix } from './geo.ts';
import { afterFix, endOfPath, latestPosition, type Whereabouts } from './latest-position.ts';

const fix = (seconds: number, metres: number, accuracy = 8): Fix => ({
  ...offsetBy({ lat: 37.5, lng: 127 }, metres, 0),
  recordedAt: seconds * 1000,
  accuracy,
});
const believedAfter = (fixes: Fix[]) =>
  fixes.reduce<Whereabouts | undefined>(afterFix, undefined)?.believed;

test.each([
  ['a fix that admits more error than it moves', [fix(0, 0), fix(30, 400, 600)], 0],
  ['the same after a silence', [fix(0, 0), fix(300, 400, 600)], 0],
  ['a vague fix that rules out where a silent van was', [fix(0, 0), fix(300, 2000, 600)], 1],
  ['a phone whose fixes are all vague', [fix(0, 0, 600), fix(30, 400, 700)], 1],
  ['a leap', [fix(0, 0), fix(1, 900)], 0],
  ['a leap that the next fix bears out', [fix(0, 0), fix(1, 900), fix(2, 910)], 2],
  ['two leaps that disagree', [fix(0, 0), fix(1, 900), fix(2, -900)], 0],
  ['a fix that comes late', [fix(5, 0), fix(4, 10)], 0],
])('%s', (_, fixes, believed) => {
  expect(believedAfter(fixes)).toBe(fixes[believed]);
});

test('every fix of a real drive moves the van', async () => {
  const leg = fc.record({ seconds: fc.integer({ min: 1, max: 60 }), speed: fc.nat(35) });
  await fc.assert(
    fc.property(fc.array(leg), (legs) => {
      const path = [fix(0, 0)];
      let [time, metres] = [0, 0];
      for (const { seconds, speed } of legs) {
        path.push(fix((time += seconds), (metres += seconds * speed)));
      }
      expect(believedAfter(path)).toBe(path.at(-1));
      expect(endOfPath(path)).toBe(path.at(-1));
    }),
  );
});

test('a path does not end at a vague fix', () => {
  expect(endOfPath([fix(0, 0), fix(30, 200), fix(60, 600, 600)])).toEqual(fix(30, 200));
});

test('the reported position outranks the path, unless it is a stray or clearly older', () => {
  expect(latestPosition(fix(10, 0), fix(5, 20))).toEqual(fix(5, 20));
  expect(latestPosition(fix(60, 0), fix(5, 20))).toEqual(fix(60, 0));
  expect(latestPosition(fix(0, 0), fix(5, 400, 600))).toEqual(fix(0, 0));
});
