import { randomUUID } from 'node:crypto';
import {
  createSighting,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  listAlerts,
  setAlertTimes,
} from '@pickup/core/contract/alerts';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { uploadPoints } from '@pickup/core/contract/trips';
import { HOUR, MINUTE, SECOND, seoulTime } from '@pickup/core/seoul-time';
import { ROUNDS_OF_CALLS } from '@pickup/core/watchdog/ladder';
import { afterAll, expect, test } from 'vitest';
import { addAcademy, type TestAcademy, type TestVan } from '../../../test/academy.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';

const server = await startWatchedServer();
afterAll(server.close);
const { sweepAfter } = server;

async function boardedVan(fields = {}) {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연', '박서준'], fields);
  const [notice] = await van.tap('boarding', van.students);
  return { academy, van, trip: { id: notice!.tripId! } };
}

const kindsOn = async (van: TestVan) =>
  (await van.chaperone.call(listAlerts)).map(({ kind }) => kind);

async function toldIn(academy: TestAcademy) {
  const messages = await server.db
    .selectFrom('message')
    .select('recipient')
    .where('academyId', '=', academy.id)
    .where('type', '=', 'staff_alert')
    .orderBy('seq')
    .execute();
  return messages.map(({ recipient }) => recipient);
}

test('an alert names the children left, follows them as they are tapped, and clears', async () => {
  const { academy, van, trip } = await boardedVan();
  const [minjun, seoyeon, seojun] = van.students;
  await van.tap('arrival', [seoyeon]);

  await sweepAfter(50 * SECOND);
  expect(await kindsOn(van)).toEqual([]);
  await sweepAfter(10 * SECOND);
  expect(await academy.admin.call(listAlerts)).toMatchObject([
    {
      kind: 'left_at_academy',
      tripId: trip.id,
      students: [{ name: '김민준' }, { name: '박서준' }],
    },
  ]);

  await van.tap('arrival', [seojun]);
  await sweepAfter(MINUTE);
  expect(await van.chaperone.call(listAlerts)).toMatchObject([{ students: [{ name: '김민준' }] }]);
  expect(await van.statuses()).toEqual(['aboard', 'alighted', 'alighted']);

  await van.tap('arrival', [minjun]);
  await sweepAfter(4 * MINUTE);
  expect(await kindsOn(van)).toEqual([]);
  expect(await toldIn(academy)).toEqual([van.chaperone.phone]);
});

test.each([
  ['to_academy', ['left_at_academy']],
  ['from_academy', []],
  [null, []],
])('an alighting on a route going %s raises %j for those left', async (direction, kinds) => {
  const { van } = await boardedVan({ direction });
  await van.tap('alighting', [van.students[0]]);
  await sweepAfter(3 * MINUTE);
  expect(await kindsOn(van)).toEqual(kinds);
});

test('an arrival that was withdrawn leaves nobody behind', async () => {
  const { van } = await boardedVan();
  const [notice] = await van.tap('arrival', [van.students[0]]);
  await van.chaperone.call(withdrawEvent, { params: { id: notice!.eventId! } });
  await sweepAfter(10 * MINUTE);
  expect(await kindsOn(van)).toEqual([]);
});

test('waiting for the departure time does not count as silence', async () => {
  const departureTime = seoulTime(server.clock.now().getTime() + 30 * MINUTE);
  const { van } = await boardedVan({ departureTime });
  await sweepAfter(48 * MINUTE);
  expect(await kindsOn(van)).toEqual([]);
  await sweepAfter(2 * MINUTE);
  expect(await kindsOn(van)).toEqual(['no_tap']);
});

test('a cause that ends and returns is a new alert', async () => {
  const { academy, van, trip } = await boardedVan();
  for (const minutes of [20, 1]) await sweepAfter(minutes * MINUTE);
  await van.chaperone.call(createSighting, { params: trip, body: { localId: randomUUID() } });
  await sweepAfter(SECOND);
  expect(await kindsOn(van)).toEqual([]);
  for (const minutes of [20, 1]) await sweepAfter(minutes * MINUTE);
  expect(await toldIn(academy)).toEqual([van.chaperone.phone, van.chaperone.phone]);
});

test('only the last trip of a route needs its empty-van check', async () => {
  const { van } = await boardedVan();
  await van.tap('alighting', van.students);
  await sweepAfter(4 * MINUTE);
  const [notice] = await van.tap('boarding', van.students);
  await sweepAfter(4 * MINUTE);
  await van.tap('alighting', van.students);
  await sweepAfter(4 * MINUTE);
  expect(await kindsOn(van)).toEqual([]);

  await sweepAfter(MINUTE);
  expect(await kindsOn(van)).toEqual(['empty_check_missing']);
  await van.chaperone.call(confirmEmptyVan, { params: { id: notice!.tripId! } });
  await sweepAfter(SECOND);
  expect(await kindsOn(van)).toEqual([]);
});

test('an alert outlasts its ladder, and stays overnight until the trip is closed', async () => {
  const { academy, van, trip } = await boardedVan();
  await sweepAfter(20 * MINUTE);
  for (let hours = 0; hours < 20; hours++) await sweepAfter(HOUR);
  expect(await kindsOn(van)).toEqual(['no_tap']);
  expect(await toldIn(academy)).toHaveLength(2 * (1 + ROUNDS_OF_CALLS));

  const children = van.students.map(({ id }) => ({ studentId: id, reason: '귀가 확인' }));
  await academy.admin.call(closeTrip, { params: trip, body: { children } });
  await sweepAfter(SECOND);
  expect(await kindsOn(van)).toEqual([]);
});

test('administrators are told at once, and once, when the chaperone has left', async () => {
  const { academy, van } = await boardedVan();
  await server.db.deleteFrom('appUser').where('id', '=', van.chaperone.id).execute();
  await sweepAfter(20 * MINUTE);
  expect(await toldIn(academy)).toEqual([academy.admin.phone]);
  await sweepAfter(MINUTE);
  expect(await toldIn(academy)).toEqual([academy.admin.phone]);
  expect(await academy.admin.call(listAlerts)).toMatchObject([{ chaperonePhone: null }]);
});

test('an administrator who rides along gets one message when two rungs fall due together', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students, { by: academy.admin });
  await sweepAfter(20 * MINUTE);
  await sweepAfter(3 * MINUTE);
  expect(await toldIn(academy)).toEqual([academy.admin.phone]);
});

test('an academy’s own times apply to it alone, and its alerts reach only their routes', async () => {
  const [{ academy, van }, other] = [await boardedVan(), await boardedVan()];
  const neighbour = await academy.addVan();
  const times = { ...DEFAULT_ALERT_TIMES, noTap: 7, escalation: 1 };
  await academy.admin.call(setAlertTimes, { body: DEFAULT_ALERT_TIMES });
  await academy.admin.call(setAlertTimes, { body: times });
  await expect(
    academy.admin.call(setAlertTimes, { body: { ...times, noTap: 0 } }),
  ).rejects.toMatchObject({ code: 'bad_input' });
  expect(await academy.admin.call(getAlertTimes)).toMatchObject(times);
  expect(await other.academy.admin.call(getAlertTimes)).toMatchObject(DEFAULT_ALERT_TIMES);

  await sweepAfter(7 * MINUTE);
  await sweepAfter(MINUTE);
  expect(await toldIn(academy)).toEqual([van.chaperone.phone, academy.admin.phone]);
  expect(await kindsOn(neighbour)).toEqual([]);
  expect(await other.academy.admin.call(listAlerts)).toEqual([]);
});

test('a path that cannot be decrypted does not silence the other alerts', async () => {
  const { van, trip } = await boardedVan();
  const sentAt = server.clock.now().toISOString();
  const points = [{ recordedAt: sentAt, lat: 37.5, lng: 127 }];
  await van.chaperone.call(uploadPoints, { params: trip, body: { sentAt, points } });
  await server.db
    .updateTable('locationPoint')
    .set({ cipher: Buffer.alloc(40) })
    .execute();
  server.services.log.level = 'silent';
  await sweepAfter(20 * MINUTE);
  expect(await kindsOn(van)).toEqual(['no_tap']);
});
