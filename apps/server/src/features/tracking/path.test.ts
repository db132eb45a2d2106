import { listVans } from '@pickup/core/contract/today';
import { getTrip, uploadPoints, type Point } from '@pickup/core/contract/trips';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';
import { openPosition } from '../../crypto/position-cipher.ts';
import { lastForecastOf } from './shared-forecast.ts';

const server = await startTestServer();
afterAll(server.close);
const academy = await addAcademy(server);

const point = (minutesAgo: number) => ({
  recordedAt: new Date(server.clock.now().getTime() - minutesAgo * MINUTE).toISOString(),
  lat: 37.5 + minutesAgo / 1000,
  lng: 127.0628,
  accuracy: 8,
});

async function tripBegunTenMinutesAgo() {
  const van = await academy.addVan(['김민준']);
  const [notice] = await van.tap('boarding', van.students, { ageMs: 10 * MINUTE });
  const params = { id: notice!.tripId! };
  return {
    ...params,
    van,
    upload: (points: Point[], by = van.chaperone) =>
      by.call(uploadPoints, { params, body: { sentAt: server.clock.now().toISOString(), points } }),
    read: () => academy.admin.call(getTrip, { params }),
  };
}

test('points A B C, then B A D, are four in time order', async () => {
  const trip = await tripBegunTenMinutesAgo();
  const [a, b, c, d] = [point(4), point(3), point(2), point(1)];
  await trip.upload([a, b, c]);
  expect(await trip.upload([b, a, d])).toMatchObject({ stored: 1, dropped: 2, state: 'active' });
  expect(await trip.read()).toMatchObject({
    points: [a, b, c, d],
    pointCount: 4,
    lastPointAt: d.recordedAt,
  });
});

test('a forecast that builds on the last one still has every point, and none that was erased', async () => {
  const { id, upload } = await tripBegunTenMinutesAgo();
  async function pointsInForecast() {
    await academy.admin.call(listVans);
    return lastForecastOf(id)?.path.length;
  }

  await upload([point(8), point(6)]);
  expect(await pointsInForecast()).toBe(2);
  await upload([point(5)]);
  expect(await pointsInForecast()).toBe(3);
  await upload([point(7)]);
  expect(await pointsInForecast()).toBe(4);
  await server.db.deleteFrom('locationPoint').execute();
  await upload([point(4)]);
  expect(await pointsInForecast()).toBe(1);
});

test('an upload that crosses the last alighting is counted, and cut at the trip’s end', async () => {
  const trip = await tripBegunTenMinutesAgo();
  const waitingForLocks = async () => {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
    return rows.length;
  };
  const [during, after] = [point(3), point(1)];
  const crossing = await server.db.transaction().execute(async (db) => {
    await db.selectFrom('trip').select('id').where('id', '=', trip.id).forNoKeyUpdate().execute();
    const upload = trip.upload([during, after]);
    await expect.poll(waitingForLocks).toBe(1);
    const alighting = trip.van.tap('alighting', trip.van.students, { ageMs: 2 * MINUTE });
    await expect.poll(waitingForLocks).toBe(2);
    return [upload, alighting];
  });
  await Promise.all(crossing);
  expect(await trip.read()).toMatchObject({ points: [during], pointCount: 1 });
});

test('a bad point is dropped without the good ones', async () => {
  const trip = await tripBegunTenMinutesAgo();
  const bad = [{ lat: 999 }, { lat: 0, lng: 0 }, { recordedAt: 'soon' }, point(-60), point(60)];
  const points = [...bad.map((fault) => ({ ...point(5), ...fault })), point(3), point(2), point(1)];
  expect(await trip.upload(points)).toMatchObject({ stored: 3, dropped: 5 });
});

test('a path ends where its trip did, whichever of the two arrives late', async () => {
  const trip = await tripBegunTenMinutesAgo();
  const [early, during, after, longAfter] = [point(8), point(6), point(3), point(1)];
  await trip.upload([during, after]);
  await trip.van.tap('alighting', trip.van.students, { ageMs: 5 * MINUTE });
  expect(await trip.upload([early, longAfter])).toMatchObject({
    stored: 1,
    dropped: 1,
    state: 'ended',
  });
  expect(await trip.read()).toMatchObject({
    points: [early, during],
    pointCount: 2,
    lastPointAt: during.recordedAt,
  });
});

test('a forgotten trip’s path stops after four hours, whatever its phone sends', async () => {
  const trip = await tripBegunTenMinutesAgo();
  server.clock.advance(4 * HOUR);
  const [inTime, late, now] = [point(11), point(9), point(0)];
  expect(await trip.upload([inTime, late, now])).toMatchObject({ stored: 1, dropped: 2 });
  await trip.van.tap('alighting', trip.van.students);
  expect(await trip.upload([late])).toMatchObject({ stored: 0, dropped: 1, state: 'ended' });
  expect(await trip.read()).toMatchObject({ points: [inTime], lastPointAt: inTime.recordedAt });
});

test('only the person who started a trip records it, and only with their consent', async () => {
  const trip = await tripBegunTenMinutesAgo();
  await expect(trip.upload([point(1)], academy.admin)).rejects.toMatchObject({ status: 404 });
  await server.db
    .updateTable('appUser')
    .set({ locationConsent: false })
    .where('id', '=', trip.van.chaperone.id)
    .execute();
  expect(await trip.upload([point(1)])).toMatchObject({ stored: 0, dropped: 1 });
});

test('a stored point does not open as another trip’s', async () => {
  const [trip, other] = [await tripBegunTenMinutesAgo(), await tripBegunTenMinutesAgo()];
  await trip.upload([point(1)]);
  const row = await server.db
    .selectFrom('locationPoint')
    .selectAll()
    .where('tripId', '=', trip.id)
    .executeTakeFirstOrThrow();
  const { keyring } = server.services;
  expect(openPosition(keyring, row).lng).toBe(127.0628);
  expect(() => openPosition(keyring, { ...row, tripId: other.id })).toThrow(/authenticate/);
});
