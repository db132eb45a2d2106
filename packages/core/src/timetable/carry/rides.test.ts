import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRide, aRoute, MONDAY, visitsTo } from '../../../test/timetable.ts';
import type { Ride } from '../../contract/roster-entities.ts';
import { addDays } from '../../seoul-time.ts';
import { spellsFrom, timetableOn } from '../calendar.ts';
import { rideEditor, ridesOn } from './rides.ts';
import { meaningOf } from './week.ts';

const DAYS = Array.from({ length: 12 }, (_, index) => addDays(MONDAY, index));
const timetables = [
  { id: 'term', fromDay: null, toDay: null },
  { id: 'next', fromDay: DAYS[8]!, toDay: null },
];
const WAYS = ['to_academy', 'from_academy'] as const;
const visits = visitsTo(['공원'], ['역']);
const routes = timetables.flatMap(({ id }) =>
  WAYS.map((direction) => ({
    ...aRoute({ id: `${id} ${direction}`, timetableId: id, direction, visits }),
    lineageId: direction,
  })),
);

const rideOn = (routeId: string) =>
  fc
    .tuple(fc.constantFrom(...visits), fc.subarray([1, 2, 3]))
    .map(([visit, weekdays]) =>
      aRide({ routeId, visitId: visit.id, stopName: visit.stopName, weekdays }),
    );
const edits = fc.record({
  fromDay: fc.constantFrom(...DAYS),
  week: fc
    .tuple(...WAYS.map((way) => rideOn(`term ${way}`)))
    .map((rides) => rides.filter(({ weekdays }) => weekdays.length > 0)),
});

/** Named by the first term's routes, whichever timetable holds. */
const weekOn = (rides: Ride[], day: string) =>
  ridesOn(rides, day)
    .filter(({ routeId }) => routeId.startsWith(timetableOn(timetables, day)!.id))
    .map((ride) => ({ ...ride, routeId: ride.routeId.replace('next', 'term') }));

test('an edit holds on its day, leaves earlier days alone, and is never lost later unannounced', async () => {
  const legsOf = (week: Ride[]) =>
    week.flatMap((ride) => ride.weekdays.map((day) => `${ride.routeId} ${day} ${ride.visitId}`));

  await fc.assert(
    fc.property(fc.array(edits, { maxLength: 5 }), (series) => {
      let known: Ride[] = [];
      for (const { fromDay, week: after } of series) {
        const before = weekOn(known, fromDay);
        const edit = rideEditor({ timetables, routes, today: MONDAY, fromDay });
        const { rides, misses } = edit(known, { before, after });
        const reached = spellsFrom(timetables, fromDay).map(({ timetable }) => timetable.id);
        const untouched = known.filter(({ routeId }) => !reached.includes(routeId.split(' ')[0]!));
        const stored = [...untouched, ...rides];

        const added = legsOf(after).filter((leg) => !legsOf(before).includes(leg));
        for (const day of DAYS) {
          const [was, is] = [weekOn(known, day), weekOn(stored, day)];
          if (day <= fromDay) expect(meaningOf(is)).toEqual(meaningOf(day < fromDay ? was : after));
          else if (misses.length === 0) expect(legsOf(is)).toEqual(expect.arrayContaining(added));
        }
        known = stored;
      }
    }),
  );
});

test('spells say of every day what `timetableOn` says', async () => {
  const day = fc.constantFrom(...DAYS);
  const dated = fc.tuple(day, fc.option(fc.nat(5))).map(([fromDay, length]) => ({
    id: `${fromDay} ${length}`,
    fromDay,
    toDay: length === null ? null : addDays(fromDay, length),
  }));
  await fc.assert(
    fc.property(fc.uniqueArray(dated, { selector: ({ id }) => id }), (all) => {
      const spells = spellsFrom(all, MONDAY);
      for (const it of DAYS) {
        const spell = spells.find(({ fromDay, toDay }) => fromDay <= it && it <= (toDay ?? it));
        expect(spell?.timetable).toBe(timetableOn(all.toReversed(), it));
      }
    }),
  );
});
