import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild, aRide, aRun, MONDAY } from '../../test/timetable.ts';
import type { Rider } from '../contract/board.ts';
import { applyTap } from './apply-tap.ts';
import { knownPlaceOf } from './place.ts';
import { riderOf, type ChildEvent, type ChildFacts } from './rider.ts';
import { isAwaited } from './standing.ts';
import { NOTICE_TYPES, skipReason, type Tap } from './taps.ts';

const NOW = Date.parse('2027-03-08T06:00:00Z');
const run = aRun();

/** What is known of the child once the tap is on record. */
function recorded(child: ChildFacts, tap: Tap): ChildFacts {
  const rider = riderOf(child, run, NOW);
  if (skipReason(rider, tap, NOW)) return child;
  const event: ChildEvent = {
    id: `event ${child.events.length}`,
    type: tap.type,
    routeId: run.route.id,
    routeName: run.route.name,
    departureTime: null,
    day: MONDAY,
    runDay: MONDAY,
    occurredAt: new Date(tap.tappedAt).toISOString(),
    withdrawnAt: null,
    direction: rider.direction,
    visitId: null,
    stopName: '',
    place: knownPlaceOf(tap.type, rider, undefined),
  };
  const onTrips =
    tap.type === 'boarding'
      ? [{ routeId: run.route.id, boardingId: event.id, aboard: true }]
      : child.onTrips.map((ride) => ({ ...ride, aboard: false }));
  return { ...child, events: [...child.events, event], onTrips };
}

const shown = (rider: Rider) => ({
  status: rider.status,
  awaited: isAwaited(rider),
  event: { ...rider.statusEvent, id: null },
  onActiveTrip: rider.onActiveTrip,
  lastEventAt: rider.lastEventAt,
});

const taps = fc.record({
  type: fc.constantFrom(...NOTICE_TYPES),
  studentIds: fc.constant(['child']),
  tappedAt: fc.integer({ min: NOW - 60_000, max: NOW }),
});

test('a phone foresees the rider that the recorded events give, and touches no other', async () => {
  const directions = fc.constantFrom('to_academy', 'from_academy', null);
  await fc.assert(
    fc.property(directions, fc.array(taps), (direction, history) => {
      const child = aChild({ rides: [aRide({ direction })] });
      const other = riderOf(aChild({ id: 'other' }), run, NOW);
      const [foreseen, untouched] = history.reduce<Rider[]>(
        (riders, tap) => applyTap(riders, tap, NOW),
        [riderOf(child, run, NOW), other],
      );
      expect(shown(foreseen!)).toEqual(shown(riderOf(history.reduce(recorded, child), run, NOW)));
      expect(untouched).toBe(other);
    }),
  );
});
