import { randomUUID } from 'node:crypto';
import { ApiError } from '@pickup/core/api-error';
import type { Rider } from '@pickup/core/contract/board';
import { applyTap } from '@pickup/core/runs/apply-tap';
import { isAboard } from '@pickup/core/runs/standing';
import { judgeTap, NOTICE_TYPES, type Tap } from '@pickup/core/runs/taps';
import { listTrips } from '@pickup/core/contract/trips';
import { SECOND } from '@pickup/core/seoul-time';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../../test/server.ts';

// This clock stands still between steps, so that the model knows each tap's time exactly.
let now = Date.parse(MONDAY_AFTERNOON);
const server = await startTestServer({ now: () => new Date(now) });
afterAll(server.close);

const sends = fc.record({
  type: fc.constantFrom('boarding', ...NOTICE_TYPES),
  indexes: fc.subarray([0, 1, 2], { minLength: 1 }),
  ageMs: fc.constantFrom(0, 3 * SECOND, 30 * SECOND, 90 * SECOND),
});
const steps = fc.record({
  wait: fc.constantFrom(0, SECOND, 40 * SECOND),
  /** What each phone sends at this moment, if anything. */
  phones: fc.tuple(fc.option(sends, { freq: 3 }), fc.option(sends, { freq: 3 })),
  repeated: fc.boolean(),
});

const gistOf = ({ id, status, onActiveTrip, lastEventAt }: Rider) => ({
  id,
  status,
  onActiveTrip,
  lastEventAt,
});

/** These rides have no direction, so their trip ends whenever the van is empty. */
function afterTap(before: Rider[], tap: Tap) {
  const riders = applyTap(before, tap, now);
  return riders.some(isAboard)
    ? riders
    : riders.map((rider) => ({ ...rider, onActiveTrip: false }));
}

test('random sends from two phones end as the rules say, in one order or the other', async () => {
  const agrees = fc.property(fc.array(steps, { minLength: 8 }), async (script) => {
    const academy = await addAcademy(server);
    const van = await academy.addVan(['김민준', '박서준', '이서연']);
    let board = (await van.board()).students;

    for (const { wait, phones, repeated } of script) {
      now += wait;
      const taps = [van.chaperone, academy.admin].flatMap((by, phone) => {
        if (!phones[phone]) return [];
        const { type, indexes, ageMs } = phones[phone];
        const children = indexes.map((index) => van.students[index]!);
        const options = { by, ageMs, localId: randomUUID() };
        const send = () =>
          van.tap(type, children, options).then(
            (notices) => notices.map(({ studentId }) => studentId),
            (error: unknown) => (error instanceof ApiError && error.status === 409 ? [] : error),
          );
        return { type, studentIds: children.map(({ id }) => id), tappedAt: now - ageMs, send };
      });

      const told = await Promise.all(taps.map(({ send }) => send()));
      if (repeated) expect(await Promise.all(taps.map(({ send }) => send()))).toEqual(told);

      const outcomes = [taps, taps.toReversed()].map((order) => {
        const before = (count: number) => order.slice(0, count).reduce(afterTap, board);
        const accepted = taps.map((tap) => judgeTap(before(order.indexOf(tap)), tap, now).accepted);
        return {
          told: accepted.map((it) => it.map(({ id }) => id)),
          board: before(order.length).map(gistOf),
        };
      });
      board = (await van.board()).students;
      expect(outcomes).toContainEqual({ told, board: board.map(gistOf) });

      const trips = await academy.admin.call(listTrips, { query: {} });
      const active = trips.filter(({ state }) => state === 'active');
      expect(active).toHaveLength(board.some(isAboard) ? 1 : 0);
    }
  });
  await fc.assert(agrees, { numRuns: 15 });
});
