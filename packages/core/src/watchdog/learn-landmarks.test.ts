import { expect, test } from 'vitest';
import type { Course } from '../forecast/learn.ts';
import { metresBetween, offsetBy } from '../geo.ts';
import { SECOND } from '../seoul-time.ts';
import { metresFrom, pinned } from './landmark.ts';
import { landmarksOf, TRIPS_THAT_PLACE_A_STOP } from './learn-landmarks.ts';

const northBy = (metres: number, east = 0) => offsetBy({ lat: 37.5, lng: 127 }, metres, east);

/** A van drives north at 10 m/s past a stop at 1,500 m. The fixes at `jumps` seconds are far east. */
function tappedLateBy(seconds: number, jumps: number[] = []): Course {
  const fixes = Array.from({ length: 15 }, (_, index) => {
    const t = 30 * index;
    return { ...northBy(10 * t, jumps.includes(t) ? 900 : 0), recordedAt: t * SECOND };
  });
  return { fixes, taps: [{ stop: 'park', at: (150 + seconds) * SECOND }] };
}

const parkAfter = (...courses: Course[]) => landmarksOf(courses).get('park')!;

function placesAtPark(...courses: Course[]) {
  const park = parkAfter(...courses);
  const places = [1100, 1300, 1500, 1700, 1900, 2100];
  return places.filter((metres) => metresFrom(park, northBy(metres)) <= park.radius);
}

test('one trip puts a stop anywhere in the minute before its tap, and more trips narrow that', () => {
  expect(placesAtPark(tappedLateBy(40))).toEqual([1300, 1500, 1700, 1900]);
  expect(placesAtPark(tappedLateBy(40), tappedLateBy(5), tappedLateBy(55))).toEqual([1500]);
});

test('a crew that always taps on the spot narrows it too', () => {
  const courses = Array<Course>(TRIPS_THAT_PLACE_A_STOP).fill(tappedLateBy(0));
  expect(placesAtPark(tappedLateBy(0))).toEqual([1100, 1300, 1500]);
  expect(placesAtPark(...courses)).toEqual([1300, 1500]);
});

test('a stop is sure after three trips, and a tap made far down the road does not move it', () => {
  expect(parkAfter(tappedLateBy(5), tappedLateBy(55)).isSure).toBe(false);
  const park = parkAfter(tappedLateBy(5), tappedLateBy(55), tappedLateBy(240));
  expect(park.isSure).toBe(true);
  expect(metresBetween(park, northBy(1500))).toBeLessThan(60);
});

test('three fixes in a row that jump do not take the stop with them', () => {
  expect(placesAtPark(tappedLateBy(45, [150, 180, 210]))).toContain(1500);
});

test('a pin keeps the road that trips have shown, unless the stop has moved', () => {
  const park = parkAfter(tappedLateBy(5));
  expect(pinned(northBy(1520), park).passes).toHaveLength(1);
  expect(pinned(northBy(1500, 400), park).passes).toEqual([]);
});

test('a trip that went nowhere, or has no positions, places no stop', () => {
  const { fixes, taps } = tappedLateBy(0);
  const atDesk = fixes.map((fix) => ({ ...fix, ...northBy(0) }));
  expect(landmarksOf([{ fixes: [], taps }]).size).toBe(0);
  expect(
    landmarksOf([
      { fixes: atDesk, taps },
      { fixes: [], taps },
    ]).size,
  ).toBe(0);
});
