import { randomUUID } from 'node:crypto';
import { getRunWatch, listAlerts } from '@pickup/core/contract/alerts';
import { createException } from '@pickup/core/contract/exceptions';
import { eraseStudentData } from '@pickup/core/contract/privacy';
import { updateRoute, type RouteChange } from '@pickup/core/contract/routes';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { updateStop } from '@pickup/core/contract/stops';
import { getToday } from '@pickup/core/contract/today';
import { startTrip, uploadPoints } from '@pickup/core/contract/trips';
import { offsetBy } from '@pickup/core/geo';
import { DAY, MINUTE, SECOND, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import { ownAlarmAt } from '@pickup/core/watchdog/own-alarm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type StudentPlan } from '../../../test/academy.ts';
import { addVehicle, comingIn, goingHome } from '../../../test/loops.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';
import { sweep } from './sweep.ts';
import { SWEEP_INTERVAL } from './turns.ts';

const server = await startWatchedServer();
afterAll(server.close);
const { clock, sweepAfter } = server;

const today = (time: string) => seoulMoment(seoulDay(clock.now()), time);
const startNextDay = () => clock.set(new Date(today('15:00').getTime() + DAY));
beforeEach(startNextDay);

/** The last sweep that is sure to come before this time. */
function sweepBy(time: string) {
  clock.set(today(time));
  return sweepAfter(-SWEEP_INTERVAL);
}

const VISITS = [
  { stopName: '공원', plannedTime: '15:05' },
  { stopName: '푸른초', plannedTime: '15:10' },
  { stopName: '도서관', plannedTime: '15:35' },
];
const GUESSED = { visits: VISITS.map((visit) => ({ ...visit, orderStated: false })) };
const HOMEWARD = [goingHome('김민준', '푸른초'), goingHome('이서연', '도서관')];
const INBOUND = [comingIn('김민준', '공원'), comingIn('이서연', '푸른초')];

async function addRun(plans: StudentPlan[], change: RouteChange = {}) {
  const academy = await addAcademy(server);
  const vehicle = await addVehicle(academy);
  const van = await vehicle.addLoop(plans);
  const body = { departureTime: '15:00', visits: VISITS, ...change };
  const { visits } = await van.board();
  body.visits = body.visits.map((visit, index) => ({ ...visit, id: visits[index]!.id }));
  await academy.admin.call(updateRoute, { params: van.route, body });
  const stateWeekdays = (weekdaysStated: boolean) =>
    server.db
      .updateTable('ride')
      .set({ weekdaysStated })
      .where('routeId', '=', van.route.id)
      .execute();
  await stateWeekdays(true);
  return {
    ...van,
    academy,
    vehicle,
    stateWeekdays,
    tapAt(time: string, ...tap: Parameters<typeof van.tap>) {
      clock.set(today(time));
      return van.tap(...tap);
    },
    checkVan: async () =>
      van.chaperone.call(confirmEmptyVan, { params: (await van.board()).trip! }),
    alerts: async () =>
      (await van.chaperone.call(listAlerts)).map(
        ({ kind, students }) => `${kind}: ${students.map(({ name }) => name).join(' ')}`,
      ),
  };
}

test('a child carried past their stop has one alert, however many rules come to see it', async () => {
  const van = await addRun([goingHome('김민준', '공원'), comingIn('이서연', '푸른초')]);
  const [minjun, seoyeon] = van.students;
  await van.tapAt('15:00', 'boarding', [minjun]);
  await van.tapAt('15:06', 'boarding', [seoyeon]);
  await sweepBy('15:07');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:08');
  expect(await van.alerts()).toEqual(['passed_stop: 김민준']);

  await van.tapAt('15:20', 'arrival', [seoyeon]);
  await sweepBy('17:00');
  expect(await van.alerts()).toEqual(['passed_stop: 김민준']);
});

test('a child is due off as foreseen at the last tap, even for a server that has just started', async () => {
  const van = await addRun(HOMEWARD);
  await van.tapAt('15:15', 'boarding', van.students);
  await van.tapAt('15:26', 'alighting', [van.students[0]]);
  await sweepBy('15:55');
  expect(await van.alerts()).toEqual([]);

  clock.advance(MINUTE);
  await sweep({ ...server.services });
  expect(await van.alerts()).toEqual(['aboard_too_long: 이서연']);
});

test('a guessed order and its times raise nothing, so silence is all that counts', async () => {
  const van = await addRun(HOMEWARD, GUESSED);
  await van.tapAt('15:00', 'boarding', van.students);
  await van.tapAt('15:16', 'alighting', [van.students[1]]);
  await sweepBy('15:35');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:36');
  expect(await van.alerts()).toEqual(['no_tap: 김민준']);
});

test('a van that drives past a pinned stop is raised with no tap at all', async () => {
  const van = await addRun([goingHome('김민준', '공원')]);
  const northBy = (metres: number) => offsetBy({ lat: 37.5, lng: 127 }, metres, 0);
  const [notice] = await van.tapAt('15:00', 'boarding', van.students);
  const { stopId: id } = (await van.board()).visits[0]!;
  await van.academy.admin.call(updateStop, { params: { id }, body: { pin: northBy(1500) } });

  for (let minute = 0.5; minute <= 7; minute += 0.5) {
    await sweepAfter(30 * SECOND);
    expect(await van.alerts()).toEqual(minute > 6 ? ['passed_stop: 김민준'] : []);
    const sentAt = clock.now().toISOString();
    const points = [{ ...northBy(300 * minute), recordedAt: sentAt }];
    await van.chaperone.call(uploadPoints, {
      params: { id: notice!.tripId! },
      body: { sentAt, points },
    });
  }
});

test('children who have no stop are not due off together', async () => {
  const van = await addRun([goingHome('김민준', ''), goingHome('이서연', '')]);
  await van.tapAt('15:00', 'boarding', van.students);
  await van.tapAt('15:05', 'alighting', [van.students[0]]);
  await sweepBy('15:20');
  expect(await van.alerts()).toEqual([]);
});

test('three trips with no positions teach the server and the phone when a child is due', async () => {
  const van = await addRun(HOMEWARD, GUESSED);
  const [minjun, seoyeon] = van.students;
  for (const time of ['15:13', '15:14', '15:19']) {
    await van.tapAt('14:50', 'boarding', van.students);
    await van.tapAt('15:10', 'alighting', [minjun]);
    await van.tapAt(time, 'alighting', [seoyeon]);
    startNextDay();
  }
  const watch = await van.chaperone.call(getRunWatch, { params: van.route });
  await van.tapAt('14:58', 'boarding', van.students);
  expect(ownAlarmAt(await van.board(), watch)).toBe(today('15:15').getTime());

  await van.tapAt('15:12', 'alighting', [minjun]);
  await sweepBy('15:20');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:21');
  expect(await van.alerts()).toEqual(['aboard_too_long: 이서연']);
});

test('times that are stated during the trip count from the next sweep', async () => {
  const van = await addRun(HOMEWARD, GUESSED);
  await van.tapAt('15:00', 'boarding', van.students);
  await sweepBy('15:14');
  const visits = (await van.board()).visits.map((visit) => ({ ...visit, orderStated: true }));
  await van.academy.admin.call(updateRoute, { params: van.route, body: { visits } });
  await sweepBy('15:15');
  expect(await van.alerts()).toEqual(['aboard_too_long: 김민준']);
});

test('children on their way in are due off when their class starts', async () => {
  const van = await addRun(INBOUND);
  const { id: academyId, timetableId, admin } = van.academy;
  const { id: bringsClassId } = await server.db
    .insertInto('class')
    .values({ academyId, timetableId, name: '2부', startTime: '15:20', endTime: '16:10' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await admin.call(updateRoute, { params: van.route, body: { bringsClassId } });
  await van.tapAt('15:05', 'boarding', [van.students[0]]);
  await van.tapAt('15:10', 'boarding', [van.students[1]]);
  await sweepBy('15:24');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:25');
  expect(await van.alerts()).toEqual(['aboard_too_long: 김민준 이서연']);
});

test('a child who was never collected is raised after the run, until somebody explains it', async () => {
  const van = await addRun(INBOUND);
  const [minjun, seoyeon] = van.students;
  await van.tapAt('15:05', 'boarding', [minjun]);
  await van.tapAt('15:20', 'arrival', [minjun]);
  await van.checkVan();
  await sweepBy('15:21');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:22');
  expect(await van.alerts()).toEqual(['not_collected: 이서연']);

  const [noShow] = await van.tap('no_show', [seoyeon]);
  await sweepAfter(SWEEP_INTERVAL);
  await sweepAfter(SWEEP_INTERVAL);
  expect(await van.alerts()).toEqual([]);
  await van.chaperone.call(withdrawEvent, { params: { id: noShow!.eventId! } });
  await sweepAfter(SWEEP_INTERVAL);
  expect(await van.alerts()).toEqual(['not_collected: 이서연']);
  await sweepAfter(18 * 60 * MINUTE);
  expect(await van.alerts()).toEqual([]);
});

test('a run that has not started is raised ten minutes after its first visit, and shows late', async () => {
  const van = await addRun(INBOUND);
  await sweepBy('15:14');
  expect(await van.alerts()).toEqual([]);
  await sweepBy('15:15');
  const { admin } = van.academy;
  expect(await admin.call(listAlerts)).toMatchObject([
    {
      kind: 'run_not_started',
      tripId: null,
      vanId: van.vehicle.id,
      chaperonePhone: van.chaperone.phone,
    },
  ]);
  expect((await admin.call(getToday)).runs).toMatchObject([{ minutesLate: 9 }]);
  expect(await (await van.academy.addVan()).chaperone.call(listAlerts)).toEqual([]);

  await van.chaperone.call(startTrip, { body: { localId: randomUUID(), routeId: van.route.id } });
  await sweepAfter(SWEEP_INTERVAL);
  expect(await van.alerts()).toEqual([]);
});

test('erasing a child who never boarded clears their name from an alert that has since dropped them', async () => {
  const van = await addRun([comingIn('이서연', '공원'), comingIn('김민준', '푸른초')]);
  const { id: academyId, admin } = van.academy;
  const params = { id: van.students[1]!.id };
  const messages = server.db
    .selectFrom('message')
    .select('variables')
    .where('academyId', '=', academyId);
  await sweepBy('15:15');
  await sweepBy('15:20');
  const day = seoulDay(clock.now());
  await admin.call(createException, {
    body: { kind: 'absence', studentId: params.id, fromDay: day, toDay: day },
  });
  await sweepBy('15:21');
  const alert = server.db
    .selectFrom('alert')
    .select('studentIds')
    .where('academyId', '=', academyId);
  expect(await alert.execute()).toEqual([{ studentIds: [van.students[0]!.id] }]);
  expect(JSON.stringify(await messages.execute())).toContain('김민준');

  await admin.call(eraseStudentData, { params });
  expect(JSON.stringify(await messages.execute())).not.toContain('김민준');
});

test('a late run’s alert comes after midnight too, and expires', async () => {
  const visits = VISITS.map((visit) => ({ ...visit, plannedTime: '23:55' }));
  const van = await addRun(INBOUND, { departureTime: '23:50', visits });
  startNextDay();
  await sweepBy('00:05');
  expect(await van.alerts()).toEqual(['run_not_started: 김민준 이서연']);
  await sweepBy('02:00');
  expect(await van.alerts()).toEqual([]);
});

test('a departure time that an import only estimated makes no run late', async () => {
  const van = await addRun(HOMEWARD, GUESSED);
  await server.db
    .updateTable('route')
    .set({ departureStated: false })
    .where('id', '=', van.route.id)
    .execute();
  await sweepBy('15:40');
  expect(await van.alerts()).toEqual([]);
  expect((await van.academy.admin.call(getToday)).runs).toMatchObject([{ minutesLate: null }]);
});

test('nobody is missed whose weekdays are a guess, or whose route awaits confirming', async () => {
  const guessedDays = await addRun(INBOUND);
  await guessedDays.stateWeekdays(false);
  const vans = [guessedDays, await addRun(INBOUND, { ridersConfirmed: false })];
  await sweepBy('15:30');
  for (const van of vans) {
    expect(await van.alerts()).toEqual([]);
    await van.tap('boarding', [van.students[0]]);
    await van.tap('arrival', [van.students[0]]);
    await van.checkVan();
  }
  await sweepBy('15:40');
  for (const van of vans) expect(await van.alerts()).toEqual([]);
});
