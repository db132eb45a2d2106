import { randomUUID } from 'node:crypto';
import {
  createSighting,
  DEFAULT_ALERT_TIMES,
  getAlertTimes,
  listAlerts,
  listRepeatedSightings,
  setAlertTimes,
  type Sighting,
} from '@pickup/core/contract/alerts';
import { uploadPoints } from '@pickup/core/contract/trips';
import { offsetBy } from '@pickup/core/geo';
import { POINT_INTERVAL } from '@pickup/core/points';
import { DAY, MINUTE, SECOND, seoulDay, seoulMoment } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';

const server = await startWatchedServer();
afterAll(server.close);
const { clock, sweepAfter } = server;
beforeEach(() => {
  clock.set(seoulMoment(seoulDay(clock.now().getTime() + DAY), '09:00').toISOString());
});

async function boardedVan(fields = {}) {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연'], fields);
  const [notice] = await van.tap('boarding', van.students);
  const params = { id: notice!.tripId! };
  const { call } = van.chaperone;
  return {
    ...van,
    academy,
    alerts: async () =>
      (await call(listAlerts)).map(
        ({ kind, students }) => `${kind}: ${students.map(({ name }) => name).join(' ')}`,
      ),
    sight: (sighting: Partial<Sighting> = {}) =>
      call(createSighting, { params, body: { localId: randomUUID(), ...sighting } }),
    /** The phone goes north from where the van is parked. */
    async record(minutes: number, metresPerFix: number) {
      const points = Array.from({ length: minutes * 2 }, (_, index) => {
        clock.advance(POINT_INTERVAL);
        const position = offsetBy({ lat: 37.5, lng: 127 }, index * metresPerFix, 0);
        return { ...position, recordedAt: clock.now().toISOString() };
      });
      await call(uploadPoints, { params, body: { sentAt: clock.now().toISOString(), points } });
      await sweepAfter(0);
    },
  };
}

test('walking off with the phone ends no alert, nor does a tap on another child', async () => {
  const van = await boardedVan();
  await van.record(11, 0);
  expect(await van.alerts()).toEqual(['standing_still: 김민준 이서연']);
  await van.record(8, 40);
  expect(await van.alerts()).toEqual(['standing_still: 김민준 이서연']);

  await van.tap('alighting', [van.students[1]]);
  await sweepAfter(SECOND);
  expect(await van.alerts()).toEqual(['standing_still: 김민준']);
  await van.sight();
  expect(await van.alerts()).toEqual([]);
  expect(await van.statuses()).toEqual(['aboard', 'alighted']);
});

test('a route set for 18:00 that runs at 09:00 is watched as any van is', async () => {
  const van = await boardedVan({ departureTime: '18:00' });
  await van.record(11, 0);
  expect(await van.alerts()).toEqual(['standing_still: 김민준 이서연']);
});

test('a van that has let a child off is no longer waiting for its departure', async () => {
  const van = await boardedVan({ departureTime: '09:25' });
  await van.tap('alighting', [van.students[1]]);
  await van.record(11, 0);
  expect(await van.alerts()).toEqual(['standing_still: 김민준']);
});

test('a child who stays aboard while others are tapped is raised by 75 minutes', async () => {
  const van = await boardedVan();
  for (const type of ['alighting', 'boarding', 'alighting', 'boarding'] as const) {
    await sweepAfter(15 * MINUTE);
    await van.tap(type, [van.students[1]]);
  }
  expect(await van.alerts()).toEqual([]);
  await sweepAfter(10 * MINUTE);
  expect(await van.alerts()).toEqual(['aboard_too_long: 김민준']);
});

test('a sighting counts from its press, once, and for the children it names', async () => {
  const van = await boardedVan();
  await sweepAfter(26 * MINUTE);
  const sighting = { localId: randomUUID(), ageMs: 5 * MINUTE, studentIds: [van.students[0]!.id] };
  await van.sight(sighting);
  expect(await van.alerts()).toEqual(['no_tap: 이서연']);

  await sweepAfter(15 * MINUTE - 15 * SECOND);
  await van.sight(sighting);
  expect(await van.alerts()).toEqual(['no_tap: 이서연']);
  await sweepAfter(5 * SECOND);
  expect(await van.alerts()).toEqual(['no_tap: 김민준 이서연']);
});

test('a sighting that arrives when its own wait is over ends nothing', async () => {
  const van = await boardedVan();
  await van.record(11, 0);
  await van.record(8, 40);
  await van.sight({ ageMs: 15 * MINUTE });
  await expect(van.sight({ ageMs: 1e30 })).rejects.toMatchObject({ code: 'tap_too_old' });
  expect(await van.alerts()).toEqual(['standing_still: 김민준 이서연']);
});

test('the third sighting in a row is shown to administrators for the rest of the day', async () => {
  const van = await boardedVan();
  const shown = () => van.academy.admin.call(listRepeatedSightings);
  for (let answers = 0; answers < 3; answers++) {
    expect(await shown()).toEqual([]);
    await sweepAfter(20 * MINUTE);
    await van.sight({ studentIds: [van.students[0]!.id] });
  }
  await van.tap('alighting', van.students);
  expect(await shown()).toMatchObject([
    { count: 3, students: [{ name: '김민준' }], lastSeenAt: clock.now().toISOString() },
  ]);
  clock.advance(DAY);
  expect(await shown()).toEqual([]);
});

test('the five times of 0.1.0 are read and set, and leave the sixth as it is', async () => {
  const { id, admin } = await addAcademy(server);
  const five = {
    leftAtAcademy: 1,
    standingStill: 2,
    noTap: 3,
    emptyCheckMissing: 4,
    escalation: 5,
  };
  const stored = { academyId: id, times: JSON.stringify(five) };
  await server.db.insertInto('alertSetting').values(stored).execute();
  expect(await admin.call(getAlertTimes)).toMatchObject({ ...DEFAULT_ALERT_TIMES, ...five });

  await admin.call(setAlertTimes, { body: { ...DEFAULT_ALERT_TIMES, aboardTooLong: 90 } });
  expect(await admin.call(setAlertTimes, { body: five })).toMatchObject({
    ...five,
    aboardTooLong: 90,
  });
});
