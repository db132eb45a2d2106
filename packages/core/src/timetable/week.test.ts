import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anException,
  aRide,
  aRoute,
  aRun,
  MONDAY,
  TIMETABLES,
  visitsTo,
} from '../../test/timetable.ts';
import type { Direction, Ride, Route } from '../contract/roster-entities.ts';
import { loadOf } from './seats.ts';
import { addMinutes } from './times.ts';
import { planWeek, type WeekFacts } from './week.ts';

describe('seats', () => {
  const visits = visitsTo(['공원'], ['푸른초'], ['도서관'], ['시장']);
  const anyRiders = fc.array(
    fc.record({
      direction: fc.constantFrom<Direction | null>('to_academy', 'from_academy', null),
      visitId: fc.constantFrom(...visits.map(({ id }) => id)),
      stated: fc.boolean(),
    }),
    { maxLength: 30, size: 'max' },
  );

  /** Drives the run, and counts heads after every stop. */
  function drive(order: typeof visits, riders: Parameters<typeof loadOf>[1]) {
    let aboard = riders.filter(({ direction }) => direction !== 'to_academy');
    const counts = [aboard.length];
    for (const { id } of order) {
      aboard = [
        ...aboard.filter((it) => it.direction !== 'from_academy' || it.visitId !== id),
        ...riders.filter((it) => it.direction === 'to_academy' && it.visitId === id),
      ];
      counts.push(aboard.length);
    }
    return Math.max(...counts);
  }

  test('are the most heads counted along the route', async () => {
    await fc.assert(
      fc.property(anyRiders, (some) => {
        const riders = some.map((rider) => ({ ...rider, stated: true }));
        const heads = drive(visits, riders);
        expect(loadOf(aRun({ visits }), riders)).toMatchObject({
          seatsUsed: heads,
          seatsCertain: heads,
          guesses: [],
        });
      }),
    );
  });

  test('are called certain only if they are needed however the guesses turn out', async () => {
    const guessed = visits.map((visit) => ({ ...visit, orderStated: false }));
    const anyOrder = fc.shuffledSubarray(visits, { minLength: visits.length });
    await fc.assert(
      fc.property(anyRiders, anyOrder, (riders, realOrder) => {
        const { seatsCertain, seatsUsed, guesses } = loadOf(aRun({ visits: guessed }), riders);
        const sure = riders.filter(({ stated }) => stated);
        expect(seatsCertain).toBeLessThanOrEqual(drive(realOrder, sure));
        const collected = sure.filter(({ direction }) => direction === 'to_academy');
        expect(seatsCertain).toBeGreaterThanOrEqual(collected.length);
        if (seatsCertain < seatsUsed) expect(guesses).not.toEqual([]);
      }),
    );
  });
});

describe('warnings', () => {
  const van = (id: string, chaperoneIds: string[] = []) => ({
    id,
    name: id,
    seats: 15,
    chaperoneIds,
  });

  /** A pick-up that is on the road for `minutes`. */
  const run = (id: string, departureTime: string, fields: Partial<Route> = {}, minutes = 20) =>
    aRoute({
      id,
      departureTime,
      direction: 'to_academy',
      visits: visitsTo(['공원', addMinutes(departureTime, minutes)]),
      ...fields,
    });

  const ride = (studentId: string, routeId: string, fields: Partial<Ride> = {}) => ({
    ...aRide({ routeId, visitId: '공원0', ...fields }),
    studentId,
  });

  /** Unless told otherwise, each route has one child of its own. */
  const warningsOf = (routes: Route[], facts: Partial<WeekFacts> = {}) =>
    planWeek({
      calendars: [{ day: MONDAY, closed: false, timetables: TIMETABLES, runExceptions: [] }],
      routes,
      vehicles: [van('yellow'), van('blue')],
      substitutes: [],
      rides: routes.map(({ id }) => ride(`child of ${id}`, id)),
      exceptions: [],
      ...facts,
    }).warnings.map(({ kind, subjectId }) => `${kind} ${subjectId}`);

  test('sixteen children overfill fifteen seats, until one is absent', () => {
    const routes = [run('a', '15:00', { vehicleId: 'yellow' })];
    const rides = Array.from({ length: 16 }, (_, child) => ride(`${child}`, 'a'));
    expect(warningsOf(routes, { rides })).toEqual(['too_few_seats yellow']);
    const exceptions = [anException({ studentId: '3' })];
    expect(warningsOf(routes, { rides, exceptions })).toEqual([]);
  });

  test('a van is in two places exactly when two of its runs share a minute on the road', async () => {
    const anySpan = fc.record({ from: fc.nat(60), minutes: fc.integer({ min: 1, max: 30 }) });
    await fc.assert(
      fc.property(fc.array(anySpan, { maxLength: 3 }), (spans) => {
        // The later ones pass midnight.
        const routes = spans.map(({ from, minutes }, index) =>
          run(`${index}`, addMinutes('22:50', from), { vehicleId: 'yellow' }, minutes),
        );
        const busy = spans.flatMap(({ from, minutes }) =>
          Array.from({ length: minutes }, (_, minute) => from + minute),
        );
        const shared = new Set(busy).size < busy.length;
        expect(warningsOf(routes)).toEqual(shared ? ['van_twice yellow'] : []);
      }),
    );
  });

  test('a loop that is kept as two routes is in one place', () => {
    const crew = { vehicleId: 'yellow', chaperoneIds: ['정미경'] };
    const home = run('home', '15:00', { ...crew, direction: 'from_academy' });
    expect(warningsOf([home, run('in', '15:00', crew)])).toEqual([]);
  });

  test('a chaperone cannot ride two vans, unless a substitute takes one', () => {
    const routes = [
      run('a', '15:00', { vehicleId: 'yellow' }),
      run('b', '15:10', { vehicleId: 'blue', chaperoneIds: ['정미경'] }),
    ];
    const vehicles = [van('yellow', ['정미경']), van('blue')];
    expect(warningsOf(routes, { vehicles })).toEqual(['chaperone_twice 정미경']);
    const substitutes = [{ routeId: 'a', userId: '이수진', day: MONDAY }];
    expect(warningsOf(routes, { vehicles, substitutes })).toEqual([]);
  });

  test('a child cannot be on two vans, but may be collected once they have been let off', () => {
    const rides = [ride('민준', 'a'), ride('민준', 'b')];
    const pickUp = run('b', '15:10');
    const home = (minutes: number) => run('a', '15:00', { direction: 'from_academy' }, minutes);
    expect(warningsOf([run('a', '15:00'), pickUp], { rides })).toEqual(['child_twice 민준']);
    expect(warningsOf([home(40), pickUp], { rides })).toEqual(['child_twice 민준']);
    expect(warningsOf([home(20), pickUp], { rides })).toEqual([]);
  });

  test('no guess raises one, be it of weekdays, a visit or a departure', () => {
    const routes = ['15:00', '15:10'].map((time) => run(time, time, { vehicleId: 'yellow' }));
    const rides = routes.flatMap(({ id }) =>
      Array.from({ length: 16 }, (_, child) => ride(`${child}`, id, { weekdaysStated: false })),
    );
    expect(warningsOf(routes, { rides })).toEqual([]);

    const unordered = routes.map((route) => ({
      ...route,
      visits: route.visits.map((visit) => ({ ...visit, orderStated: false })),
    }));
    expect(warningsOf(routes)).toEqual(['van_twice yellow']);
    expect(warningsOf(unordered)).toEqual([]);
    expect(warningsOf(routes.map((route) => ({ ...route, departureStated: false })))).toEqual([]);
  });
});
