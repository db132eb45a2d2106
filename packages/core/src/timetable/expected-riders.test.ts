import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anException, aRide, aRun, MONDAY, visitsTo } from '../../test/timetable.ts';
import { riderLister } from './expected-riders.ts';
import { expectationOf } from './plan.ts';
import { daysOfWeek } from './week-days.ts';

const DAYS = daysOfWeek(MONDAY);
const CHILDREN = ['a', 'b', 'c'];
const ROUTES = ['own', 'other'];
const visits = visitsTo(['공원', '15:05'], ['푸른초', '15:10']);

const [studentId, routeId] = [fc.constantFrom(...CHILDREN), fc.constantFrom(...ROUTES)];
const anyRide = fc
  .record({
    studentId,
    routeId,
    visitId: fc.constantFrom(...visits.map(({ id }) => id)),
    weekdays: fc.subarray([1, 2, 3, 4, 5]),
    fromDay: fc.constantFrom(null, ...DAYS),
  })
  .map((fields) => ({ ...aRide(), ...fields }));
const anyException = fc
  .record({
    studentId,
    routeId,
    kind: fc.constantFrom('absence', 'other_ride'),
    toDay: fc.constantFrom(...DAYS),
  })
  .map(anException);

test('listing a week’s riders gives the same as asking about every child on every run', async () => {
  const anySchedules = fc.record({
    rides: fc.array(anyRide, { maxLength: 6 }),
    exceptions: fc.array(anyException, { maxLength: 2 }),
  });
  const weekdayTimes = [{ weekday: 3, departureTime: '14:00' }];
  const runs = DAYS.flatMap((day) =>
    ROUTES.map((id) =>
      aRun({ id, visits, departureTime: '15:00', weekdayTimes }, { day, closed: day === DAYS[3] }),
    ),
  );
  await fc.assert(
    fc.property(anySchedules, ({ rides, exceptions }) => {
      const ridersOf = riderLister({ rides, exceptions });
      for (const run of runs) {
        const asked = CHILDREN.map((id) => {
          const isTheirs = (it: { studentId: string }) => it.studentId === id;
          const schedule = {
            rides: rides.filter(isTheirs),
            exceptions: exceptions.filter(isTheirs),
          };
          return { studentId: id, ...expectationOf(schedule, run) };
        }).filter(({ attendance }) => attendance === 'expected');
        const listed = ridersOf(run).sort((a, b) => a.studentId.localeCompare(b.studentId));
        expect(asked).toMatchObject(listed);
      }
    }),
  );
});
