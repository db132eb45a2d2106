import { isDeepStrictEqual } from 'node:util';
import { carryChild } from '@pickup/core/contract/board';
import { createException } from '@pickup/core/contract/exceptions';
import { updateRoute } from '@pickup/core/contract/routes';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import {
  getStudentDay,
  getToday,
  getTodayRuns,
  listVans,
  type Today,
} from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import { outdatesRun, withRuns, withVans } from '@pickup/core/live/amend';
import { DAY, MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { addVehicle, goingHome } from '../../../test/loops.ts';
import { MONDAY_AFTERNOON } from '../../../test/server.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';

const server = await startWatchedServer();
const { clock, db } = server;
afterAll(server.close);
beforeEach(() => clock.set(MONDAY_AFTERNOON));

test('a run lists those who ride today, or would have, as they stand', async () => {
  const academy = await addAcademy(server);
  const tuesdays = { name: '화요일만', weekdays: [2] };
  const van = await academy.addVan(['탑승', '대기', '결석', '미탑승', '늦게 탑승', tuesdays]);
  const [aboard, , absent, missing, late, otherDay] = van.students;
  const day = seoulDay(clock.now());
  for (const child of [absent, otherDay]) {
    await academy.admin.call(createException, {
      body: { kind: 'absence', studentId: child!.id, fromDay: day, toDay: day },
    });
  }
  await van.tap('no_show', [missing, late]);
  await van.tap('boarding', [aboard, late]);

  const { runs, students } = await academy.admin.call(getToday);
  const standings = van.students.map(
    ({ id }) => runs[0]!.seats.find(({ studentId }) => studentId === id)?.standing,
  );
  expect(standings).toEqual(['aboard', 'waiting', 'absent', 'no_show', 'aboard', undefined]);
  expect(students).toHaveLength(6);
});

/** A pick-up that leaves at 15:00, for one child at 15:10 and another at 15:20. */
async function addPickUp({ weekdaysStated = true, orderStated = true } = {}) {
  const academy = await addAcademy(server);
  const weekdays = weekdaysStated ? [1] : undefined;
  const van = await academy.addVan(
    [
      { name: '김민준', stopName: '푸른초', weekdays },
      { name: '이서연', stopName: '중앙공원', weekdays },
    ],
    { direction: 'to_academy', departureTime: '15:00' },
  );
  const visits = (await van.board()).visits.map((visit, index) => ({
    ...visit,
    plannedTime: `15:${index + 1}0`,
    orderStated,
  }));
  await academy.admin.call(updateRoute, { params: van.route, body: { visits } });
  async function runAt(time: string) {
    clock.set(`2027-03-08T${time}:00+09:00`);
    return (await academy.admin.call(getToday)).runs[0]!;
  }
  return { academy, van, runAt };
}

test('a run is late by its next visit’s time, until it is made or given up', async () => {
  const { van, runAt } = await addPickUp();
  expect(await runAt('15:14')).toMatchObject({ minutesLate: null, next: null });
  expect(await runAt('15:17')).toMatchObject({ minutesLate: 7 });
  await van.tap('boarding', [van.students[0]]);
  const { minutesLate, next } = await runAt('15:18');
  expect(minutesLate).toBeNull();
  expect(next).toEqual({
    place: 'stop',
    stopName: '중앙공원',
    plannedTime: '15:20',
    guessed: false,
  });
  expect(await runAt('15:26')).toMatchObject({ minutesLate: 6 });
  await van.tap('arrival', [van.students[0]]);
  expect(await runAt('15:30')).toMatchObject({
    minutesLate: null,
    seats: [{ standing: 'alighted' }, { standing: 'missed', stated: true, seenSince: false }],
  });
});

test('a guess makes no run late', async () => {
  const guessedDays = await addPickUp({ weekdaysStated: false });
  expect(await guessedDays.runAt('15:40')).toMatchObject({ minutesLate: null });

  const guessedOrder = await addPickUp({ orderStated: false });
  expect(await guessedOrder.runAt('15:17')).toMatchObject({ minutesLate: null });
  // Its departure time is somebody's word.
  expect(await guessedOrder.runAt('15:25')).toMatchObject({ minutesLate: 25 });
});

test('an estimated departure gives nobody up as missed', async () => {
  const { academy, van, runAt } = await addPickUp({ orderStated: false });
  expect((await runAt('17:30')).seats[0]).toMatchObject({ standing: 'missed' });
  await academy.admin.call(updateRoute, { params: van.route, body: { departureStated: false } });
  expect((await runAt('17:30')).seats[0]).toMatchObject({ standing: 'waiting' });
});

test('stated visit times give a run up, even though its departure is an estimate', async () => {
  const { academy, van, runAt } = await addPickUp();
  await academy.admin.call(updateRoute, { params: van.route, body: { departureStated: false } });
  expect((await runAt('17:05')).seats[0]).toMatchObject({ standing: 'waiting' });
  expect((await runAt('17:15')).seats[0]).toMatchObject({ standing: 'missed' });
});

test('a run that was never made is missed for a child whom another van has taken home', async () => {
  const { academy, van, runAt } = await addPickUp();
  const home = await academy.addVan([], {
    name: '하원',
    direction: 'from_academy',
    departureTime: '16:00',
  });
  await runAt('16:00');
  await home.chaperone.call(carryChild, { params: home.route, body: { name: '김민준' } });
  await home.tap('boarding', [van.students[0]]);
  await home.tap('alighting', [van.students[0]]);
  expect((await academy.admin.call(getToday)).runs).toMatchObject([
    { seats: [{ standing: 'missed', seenSince: true }, { standing: 'waiting' }] },
    { seats: [{ standing: 'alighted', carriedBy: '정미경' }] },
  ]);
});

test('a van is shown at its last believable fix, and each viewing is logged once', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준']);
  const [notice] = await van.tap('boarding', van.students);
  const tripId = notice!.tripId!;
  const viewings = () =>
    db
      .selectFrom('auditEntry')
      .select('actorId')
      .where('subjectId', '=', tripId)
      .where('action', '=', 'location_viewed')
      .execute();
  expect(await academy.admin.call(listVans)).toMatchObject([{ tripId, position: null }]);
  expect(await viewings()).toEqual([]);

  const start = clock.now().getTime();
  const points = [37.5, 37.501, 35.1].map((lat, index) => ({
    lat,
    lng: 127,
    recordedAt: new Date(start + index * 30 * SECOND).toISOString(),
  }));
  clock.advance(MINUTE);
  const body = { sentAt: clock.now().toISOString(), points };
  await van.chaperone.call(uploadPoints, { params: { id: tripId }, body });
  expect(await academy.admin.call(listVans)).toMatchObject([{ position: { lat: 37.501 } }]);
  await academy.admin.call(listVans);
  expect(await viewings()).toEqual([{ actorId: academy.admin.id }]);
  clock.advance(10 * MINUTE);
  await academy.admin.call(listVans);
  expect(await viewings()).toHaveLength(2);

  await van.tap('alighting', van.students);
  expect(await academy.admin.call(listVans)).toEqual([]);
});

test('a child’s day starts afresh at midnight, unless they are still aboard', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연']);
  const [forgotten, home] = van.students;
  await van.tap('boarding', van.students);
  clock.advance(MINUTE);
  await van.tap('alighting', [home]);
  const dayOf = (child?: { id: string }) => academy.admin.call(getStudentDay, { params: child! });
  const both = [{ type: 'boarding' }, { type: 'alighting' }];
  expect(await dayOf(home)).toMatchObject({ events: both, notices: both });

  clock.advance(DAY);
  expect((await dayOf(home)).events).toEqual([]);
  expect((await dayOf(forgotten)).events).toMatchObject([{ type: 'boarding' }]);
  await expect(
    (await addAcademy(server)).admin.call(getStudentDay, { params: home! }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('the runs that a tap announces, laid over Today and its vans, give what fetching them whole does', async () => {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const [van, homeward, other] = [
    await academy.addVan(),
    await academy.addVan(),
    await academy.addVan(['이서연']),
  ];
  const child = await academy.addStudent({ name: '김민준' }, [van.route.id, homeward.route.id]);
  const announced = new Set<string | undefined>();
  server.services.changes.subscribe(academy.id, ({ kind, routeId }) => {
    if (kind === 'run') announced.add(routeId);
  });

  for (const [tapped, type, children] of [
    [van, 'boarding', [child]],
    [other, 'boarding', other.students],
    [van, 'alighting', [child]],
    [homeward, 'boarding', [child]],
  ] as const) {
    clock.advance(SECOND);
    const [today, vans] = [await call(getToday), await call(listVans)];
    announced.clear();
    await tapped.tap(type, [...children]);
    await expect.poll(() => announced).toContain(tapped.route.id);
    const runs = await call(getTodayRuns, { query: { routeIds: [...announced].join() } });
    expect(runs.runs.length).toBeLessThan(today.runs.length);
    expect(withRuns(today, runs)).toEqual(await call(getToday));
    expect(withVans(vans, runs)).toEqual(await call(listVans));
  }
});

test('Today leaves a later loop unfetched, unless the tap changes how its children stand', async () => {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const { addLoop } = await addVehicle(academy);
  const loopAt = (departureTime: string, names: string[]) =>
    addLoop(
      names.map((name) => goingHome(name, '공원')),
      { name: departureTime, departureTime },
    );
  const first = await loopAt('14:00', ['김민준']);
  const second = await loopAt('20:00', ['이서연']);
  const secondIn = ({ runs }: Today) => runs.find(({ route }) => route.id === second.route.id)!;

  /** Whether the second loop is fetched after the tap, and whether its children's standing changed. */
  async function effectOf(tap: () => Promise<unknown>) {
    const before = await call(getToday);
    await tap();
    return [
      outdatesRun(before, { routeId: second.route.id, kind: 'run', indirect: true }),
      !isDeepStrictEqual(secondIn(before).seats, secondIn(await call(getToday)).seats),
    ];
  }

  expect(await effectOf(() => first.tap('boarding', first.students))).toEqual([false, false]);
  await first.chaperone.call(carryChild, { params: first.route, body: { name: '이서연' } });
  const [carried] = await first.tap('boarding', second.students);
  const withdraw = () => call(withdrawEvent, { params: { id: carried!.eventId! } });
  expect(await effectOf(withdraw)).toEqual([true, true]);
});

test('a correction that reopens a checked trip puts both of its runs back on the road', async () => {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const { addLoop } = await addVehicle(academy);
  const first = await addLoop([goingHome('김민준', '공원')], { name: '1부' });
  const second = await addLoop([goingHome('이서연', '공원')], { name: '2부' });
  await first.tap('boarding', first.students);
  await second.tap('boarding', second.students);
  await second.tap('alighting', second.students);
  const [alighting] = await first.tap('alighting', first.students);
  await call(confirmEmptyVan, { params: { id: alighting!.tripId! } });
  const shown = await call(getToday);

  await call(withdrawEvent, { params: { id: alighting!.eventId! } });
  const routeIds = [first.route.id];
  const change = { routeId: second.route.id, kind: 'run', indirect: true } as const;
  if (outdatesRun(shown, change)) routeIds.push(second.route.id);
  const runs = await call(getTodayRuns, { query: { routeIds: routeIds.join() } });
  const whole = await call(getToday);
  const statesIn = (today: Today) => today.runs.map(({ trip }) => trip?.state);
  expect(statesIn(whole)).toEqual(['active', 'active']);
  expect(statesIn(withRuns(shown, runs) ?? whole)).toEqual(statesIn(whole));
});

test.each(['boarding', 'walking_departure'] as const)(
  'after a %s on a later run, Today stops expecting the child on one that is not yet due',
  async (type) => {
    const academy = await addAcademy(server);
    const { call } = academy.admin;
    const { addLoop } = await addVehicle(academy);
    const earlier = await addLoop([], { name: '20:00', departureTime: '20:00' });
    const later = await addLoop([], { name: '21:00', departureTime: '21:00' });
    const child = await academy.addStudent({ name: '박서준' }, [earlier.route.id, later.route.id]);
    const shown = await call(getToday);

    await later.tap(type, [child]);
    const routeIds = [later.route.id];
    const change = { routeId: earlier.route.id, kind: 'run', indirect: true } as const;
    if (outdatesRun(shown, change)) routeIds.push(earlier.route.id);
    const runs = await call(getTodayRuns, { query: { routeIds: routeIds.join() } });
    const whole = await call(getToday);
    const seatsIn = (today: Today) => today.runs.map(({ seats }) => seats);
    expect(seatsIn(whole)[0]).toMatchObject([{ standing: 'missed', seenSince: true }]);
    expect(seatsIn(withRuns(shown, runs) ?? whole)).toEqual(seatsIn(whole));
  },
);

test('a pick-up on a route with no time does not make Today fetch everything', async () => {
  const academy = await addAcademy(server);
  const { call } = academy.admin;
  const pickUp = await academy.addVan([], { direction: 'to_academy' });
  const home = await academy.addVan([], { direction: 'from_academy', departureTime: '20:00' });
  const child = await academy.addStudent({ name: '박서준' }, [pickUp.route.id, home.route.id]);
  const shown = await call(getToday);

  await pickUp.tap('boarding', [child]);
  const runs = await call(getTodayRuns, { query: { routeIds: pickUp.route.id } });
  expect(withRuns(shown, runs)).toEqual(await call(getToday));
});
