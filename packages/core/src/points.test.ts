import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { plausiblePoints } from './points.ts';
import { DAY, HOUR, MINUTE } from './seoul-time.ts';

const START = Date.parse('2027-03-08T06:00:00Z');
const at = (millis: number) => new Date(START + millis).toISOString();
const point = (millis: number) => ({ recordedAt: at(millis), lat: 37.5, lng: 127 });

test('an unreadable, empty or future point is dropped alone', () => {
  const points = [null, { ...point(0), lat: 0, lng: 0 }, point(HOUR), point(MINUTE)];
  const kept = plausiblePoints(
    { sentAt: at(MINUTE), points },

    at(MINUTE),
  );
  expect(kept).toMatchObject([point(MINUTE)]);
});

test('a phone whose clock is wrong gives the same path as one whose clock is right', async () => {
  const skews = fc
    .integer({ min: -7168 * DAY, max: 365 * DAY })
    .filter((it) => Math.abs(it) > MINUTE);
  const times = fc.array(fc.integer({ min: -10 * MINUTE, max: 30 * MINUTE }));
  const pathWith = (skew: number, millis: number[]) =>
    plausiblePoints(
      { sentAt: at(HOUR + skew), points: millis.map((it) => point(it + skew)) },
      at(HOUR),
    ).map(({ time }) => time);
  await fc.assert(
    fc.property(skews, times, (skew, millis) => {
      expect(pathWith(skew, millis)).toEqual(pathWith(0, millis));
    }),
  );
});
