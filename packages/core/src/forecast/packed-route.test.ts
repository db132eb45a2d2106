import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateTrip } from '../../test/simulated-trip.ts';
import { DAY } from '../seoul-time.ts';
import { learnRoute } from './learn.ts';
import { packRoute, unpackRoute } from './packed-route.ts';

const metres = fc.integer({ min: -8000, max: 8000 });
const stops = fc.array(fc.record({ east: metres, north: metres }), { minLength: 3, maxLength: 5 });

test('packing keeps a route to within half a metre and half a second', async () => {
  await fc.assert(
    fc.property(stops, (places) => {
      const way = places.map((place, index) => ({ ...place, stop: `stop ${index}`, halt: 30 }));
      const ways = [way, way.slice(0, -1), way];
      const route = learnRoute(ways.map((each, day) => simulateTrip(each, day * DAY)));
      const unpacked = unpackRoute(packRoute(route));

      expect(unpacked.stops).toEqual(route.stops);
      expect(unpacked.trips).toHaveLength(route.trips.length);
      for (const [index, { track, departure, visits }] of route.trips.entries()) {
        const twin = unpacked.trips[index]!;
        const errors = track.packed.map((value, at) => Math.abs(value - twin.track.packed[at]!));
        expect(Math.max(...errors)).toBeLessThan(0.5);
        expect(twin).toMatchObject({ departure, track: { startedAt: track.startedAt } });
        expect([...twin.visits]).toEqual(
          Array.from(visits, ([stop, { t, halt, tapped }]) => [
            stop,
            { t: expect.closeTo(t), halt: expect.closeTo(halt), tapped },
          ]),
        );
      }
    }),
    { numRuns: 20 },
  );
});
