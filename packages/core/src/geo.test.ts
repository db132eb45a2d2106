import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawablePath, metresBetween, offsetBy, withoutSpikes } from './geo.ts';
import { SECOND } from './seoul-time.ts';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };

/** A van at up to 72 km/h, with a fix every 30 s. */
const drive = fc.array(fc.nat(600), { minLength: 5, maxLength: 30 }).map((steps) => {
  let north = 0;
  return steps.map((step, index) => ({
    ...offsetBy(SEOUL, (north += step), 0),
    recordedAt: index * 30 * SECOND,
  }));
});

test('Seoul is 325 km from Busan', () => {
  expect(metresBetween(SEOUL, BUSAN) / 1000).toBeCloseTo(325, 0);
});

test('an offset is as far as it says', async () => {
  const metres = fc.integer({ min: -3000, max: 3000 });
  await fc.assert(
    fc.property(metres, metres, (north, east) => {
      const measured = metresBetween(SEOUL, offsetBy(SEOUL, north, east));
      expect(measured).toBeCloseTo(Math.hypot(north, east), 0);
    }),
  );
});

test('a spike anywhere is left out, and nothing else is', async () => {
  await fc.assert(
    fc.property(drive, fc.nat(), (path, pick) => {
      const index = pick % path.length;
      const spiked = path.with(index, { ...path[index]!, ...BUSAN });
      expect(withoutSpikes(path)).toEqual(path);
      expect(drawablePath(spiked)).toEqual([path.toSpliced(index, 1)]);
    }),
  );
});

test('three missing fixes make a gap, and two do not', async () => {
  await fc.assert(
    fc.property(drive, (path) => {
      expect(drawablePath(path.toSpliced(1, 2))).toHaveLength(1);
      expect(drawablePath(path.toSpliced(1, 3))).toEqual([path.slice(0, 1), path.slice(4)]);
    }),
  );
});
