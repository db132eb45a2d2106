import { millisOf, SECOND } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addFix, addTap, EMPTY_LEDGER, setConsent } from './ledger';

test('thinning keeps at most a point per interval, and drops no fix that was overdue', async () => {
  const tappedAt = Date.parse('2027-03-08T06:00:00Z');
  const started = addTap(setConsent(EMPTY_LEDGER, true), {
    localId: 'tap',
    routeId: 'a',
    tappedAt,
  });
  const pauses = fc.array(fc.nat(70 * SECOND), { minLength: 1, maxLength: 60, size: 'max' });
  await fc.assert(
    fc.property(pauses, (millis) => {
      let now = tappedAt;
      const times = millis.map((pause) => (now += pause));
      const { queue } = times.reduce(
        (ledger, timestamp) => addFix(ledger, { timestamp, lat: 37.5, lng: 127, accuracy: 8 }, now),
        started,
      );

      const kept = queue.map(({ point }) => millisOf(point.recordedAt));
      kept.forEach((time, index) =>
        expect(time - kept[0]!).toBeGreaterThanOrEqual((index * 30 - 5) * SECOND),
      );
      for (const timestamp of times) {
        expect(timestamp - kept.findLast((time) => time <= timestamp)!).toBeLessThan(30 * SECOND);
      }
    }),
  );
});
