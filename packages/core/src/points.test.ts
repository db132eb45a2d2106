import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { acceptPoints } from './points.ts';
import { DAY, HOUR, MINUTE } from './seoul-time.ts';

const START = Date.parse('2027-03-08T06:00:00Z');
const at = (millis: number) => new Date(START + millis).toISOString();
const point = (millis: number) => ({ recordedAt: at(millis), lat: 37.5, lng: 127 });
const ended = { startedAt: at(0), endedAt: at(20 * MINUTE) };

test('a backlog keeps what was recorded during the trip, however late it comes', () => {
  const points = [-MINUTE, 0, 20 * MINUTE, 20 * MINUTE + 1].map(point);
  const kept = acceptPoints({ sentAt: at(DAY), points }, ended, at(DAY));
  expect(kept.map(({ recordedAt }) => recordedAt)).toEqual([at(0), at(20 * MINUTE)]);
});

test('an unreadable, empty or future point is dropped alone', () => {
  const points = [null, { ...point(0), lat: 0, lng: 0 }, point(HOUR), point(MINUTE)];
  const kept = acceptPoints(
    { sentAt: at(MINUTE), points },
    { ...ended, endedAt: null },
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
    acceptPoints(
      { sentAt: at(HOUR + skew), points: millis.map((it) => point(it + skew)) },
      ended,
      at(HOUR),
    ).map(({ recordedAt }) => recordedAt);
  await fc.assert(
    fc.property(skews, times, (skew, millis) => {
      expect(pathWith(skew, millis)).toEqual(pathWith(0, millis));
    }),
  );
});
