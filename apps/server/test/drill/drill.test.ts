import { offsetBy } from '@pickup/core/geo';
import { MINUTE, SECOND } from '@pickup/core/seoul-time';
import { expect, test } from 'vitest';
import type { Trace } from '../../src/replay/traces.ts';
import { drill } from './drill.ts';

/** Once round a circle, with a fix every 5 seconds. */
function inventedLoop(radius: number, minutes: number, stops: number): Trace {
  const names = { trip: `${radius} m in ${minutes} min`, route: 'loop' };
  const fixes = Array.from({ length: minutes * 12 + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / (minutes * 12);
    const position = offsetBy(
      { lat: 37.5, lng: 127 },
      radius * Math.cos(angle),
      radius * Math.sin(angle),
    );
    return { ...names, ...position, recordedAt: index * 5 * SECOND };
  });
  const arrivals = Array.from({ length: stops + 1 }, (_, stop) => ({
    ...names,
    stop,
    arrivedAt: Math.round((stop * minutes * MINUTE) / stops),
  }));
  return { ...names, fixes, arrivals, stops: [] };
}

test('proper trips raise nothing, and each fault raises its own alert on time', async () => {
  const results = await drill([inventedLoop(500, 8, 5), inventedLoop(200, 9, 3)]);
  expect(results).toHaveLength(16);
  expect(results.filter(({ right }) => !right)).toEqual([]);
  expect(results.flatMap(({ raised }) => raised)).toHaveLength(10);
});
