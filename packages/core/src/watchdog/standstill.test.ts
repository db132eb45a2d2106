import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetBy, type Fix } from '../geo.ts';
import { MINUTE, SECOND } from '../seoul-time.ts';
import { lastStandstill } from './standstill.ts';

const WAIT = 10 * MINUTE;

/** A phone whose fixes jump for `jumpSeconds` in every five minutes, and claim to be good. */
const anyPhone = fc.record({
  secondsPerFix: fc.constantFrom<number>(1, 5, 30),
  jumpSeconds: fc.constantFrom<number>(0, 10, 30, 60, 90),
  phase: fc.nat(299),
  jumps: fc.array(fc.record({ metres: fc.integer({ min: 200, max: 900 }), angle: fc.nat(359) }), {
    minLength: 1,
    maxLength: 7,
  }),
});
type Phone = typeof anyPhone extends fc.Arbitrary<infer Value> ? Value : never;

/** A quarter of an hour of a van that is `northAt` so many metres at each second. */
function pathOf(phone: Phone, northAt: (second: number) => number): Fix[] {
  return Array.from({ length: 900 / phone.secondsPerFix + 1 }, (_, index) => {
    const second = index * phone.secondsPerFix;
    const { metres, angle } = phone.jumps[index % phone.jumps.length]!;
    const jump = (second + phone.phase) % 300 < phone.jumpSeconds ? metres : 0;
    const north = northAt(second) + jump * Math.cos(angle);
    const position = offsetBy({ lat: 37.5, lng: 127 }, north, jump * Math.sin(angle));
    return { ...position, accuracy: 5, recordedAt: second * SECOND };
  });
}

function timeStill(path: Fix[]): number {
  const standstill = lastStandstill(path, WAIT);
  return standstill ? standstill.until - standstill.from : 0;
}

const parkingAt = (minute: number) => (second: number) => 8 * Math.min(second, minute * 60);

test('a standstill is found however often fixes come, and though they jump', async () => {
  await fc.assert(
    fc.property(anyPhone, (phone) => {
      expect(timeStill(pathOf(phone, parkingAt(3)))).toBeGreaterThanOrEqual(WAIT);
    }),
  );
});

test('jumps do not make a shorter halt into one', async () => {
  await fc.assert(
    fc.property(anyPhone, (phone) => {
      expect(timeStill(pathOf(phone, parkingAt(8)))).toBeLessThan(WAIT);
    }),
  );
});

test('a van that moves is not standing still, however often fixes come', async () => {
  await fc.assert(
    fc.property(anyPhone, fc.integer({ min: 2, max: 20 }), (phone, speed) => {
      expect(timeStill(pathOf(phone, (second) => second * speed))).toBeLessThan(WAIT);
    }),
  );
});

test('a standstill is found when every fix lands hundreds of metres from the van', () => {
  const jumps = Array.from({ length: 31 }, (_, n) => ({ metres: 200 + 5 * n, angle: 2.4 * n }));
  const phone = { secondsPerFix: 30, jumpSeconds: 300, phase: 0, jumps };
  expect(timeStill(pathOf(phone, parkingAt(3)))).toBeGreaterThanOrEqual(WAIT);
});
