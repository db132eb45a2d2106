import { randomUUID } from 'node:crypto';
import { putLinkSettings } from '@pickup/core/contract/guardian-link';
import { getTodayRuns } from '@pickup/core/contract/today';
import { startTrip, uploadPoints } from '@pickup/core/contract/trips';
import { afterAll, expect, test } from 'vitest';
import { placeOf } from '../../../../../packages/core/test/simulated-trip.ts';
import { addAcademy, nextPhone } from '../../../test/academy.ts';
import { linkClient } from '../../../test/link-client.ts';
import { addVehicle, comingIn, goingHome, toldOf } from '../../../test/loops.ts';
import { startTestServer } from '../../../test/server.ts';
import { tellApproaches } from './tell-approaches.ts';

const server = await startTestServer();
afterAll(server.close);

test('on a route’s first day, its first stop is told once the van has left, siblings together, with a link', async () => {
  const academy = await addAcademy(server);
  await academy.admin.call(putLinkSettings, {
    body: { approachMessages: true, approachByDefault: true },
  });
  const guardians = [{ linkConsentAt: new Date(0) }];
  const ofSiblings = { guardians: [{ phone: nextPhone(), linkConsentAt: new Date(0) }] };
  const vehicle = await addVehicle(academy);
  const { route, chaperone, students, tap } = await vehicle.addLoop(
    [
      comingIn('김민준', '공원', ofSiblings),
      goingHome('이서연', '공원', { guardians }),
      comingIn('김서아', '공원', ofSiblings),
    ],
    { departureTime: '15:00' },
  );
  const [waiting, aboard] = students;
  await server.db.updateTable('visit').set({ plannedTime: '15:05' }).execute();
  await tap('boarding', [aboard]);
  const trip = await chaperone.call(startTrip, {
    body: { localId: randomUUID(), routeId: route.id },
  });

  async function seenAt(time: string, east: number) {
    server.clock.set(`2027-03-08T${time}+09:00`);
    const sentAt = server.clock.now().toISOString();
    const points = [{ ...placeOf({ east, north: 0 }), recordedAt: sentAt }];
    await chaperone.call(uploadPoints, { params: trip, body: { sentAt, points } });
    await tellApproaches(server.services);
  }

  await seenAt('15:05:00', 0);
  await seenAt('15:07:00', 0);
  expect(await toldOf(server, waiting)).toEqual([]);

  await seenAt('15:08:00', 400);
  expect(await toldOf(server, waiting)).toEqual([
    expect.stringMatching(/약 4분 뒤 공원에 도착.*\n차량 위치 보기: \S+\/family$/),
  ]);
  const named = server.sent.map(({ variables }) => variables.student.split(', ').sort());
  expect(named).toContainEqual(['김민준', '김서아']);
  const [rideLink] = /http\S+/.exec((await toldOf(server, aboard))[1]!)!;
  expect(await linkClient(rideLink).view()).toMatchObject({
    student: '이서연',
    van: { estimate: { state: 'expected' } },
  });
});

/** A van that has set out to collect one child, who rides on Mondays alone. */
async function setOut(departureTime: string, plannedTime: string) {
  server.clock.set(`2027-03-08T${departureTime}:00+09:00`);
  const academy = await addAcademy(server);
  const body = { approachMessages: true, approachByDefault: true };
  await academy.admin.call(putLinkSettings, { body });
  const { addLoop } = await addVehicle(academy);
  const { route, chaperone, students } = await addLoop([comingIn('김민준', '공원')], {
    departureTime,
  });
  await server.db
    .updateTable('ride')
    .set({ weekdays: [1] })
    .where('routeId', '=', route.id)
    .execute();
  const retimeUnannounced = (plannedTime: string) =>
    server.db.updateTable('visit').set({ plannedTime }).where('routeId', '=', route.id).execute();
  await retimeUnannounced(plannedTime);
  const trip = await chaperone.call(startTrip, {
    body: { localId: randomUUID(), routeId: route.id },
  });

  /** What the guardian has been told once Today, and then the worker, have seen one more fix. */
  async function toldAfterFix(time: string, east: number) {
    server.clock.set(`${time}+09:00`);
    const sentAt = server.clock.now().toISOString();
    const points = [{ ...placeOf({ east, north: 0 }), recordedAt: sentAt }];
    await chaperone.call(uploadPoints, { params: trip, body: { sentAt, points } });
    await academy.admin.call(getTodayRuns, { query: { routeIds: route.id } });
    await tellApproaches(server.services);
    return toldOf(server, students[0]);
  }
  return { retimeUnannounced, toldAfterFix };
}

test('a forecast made for a screen sends nothing once the stop’s time has changed', async () => {
  const { retimeUnannounced, toldAfterFix } = await setOut('15:00', '15:05');
  await toldAfterFix('2027-03-08T15:07:30', 0);
  await retimeUnannounced('15:25');
  expect(await toldAfterFix('2027-03-08T15:08:00', 400)).toEqual([]);
});

test('a van that is late past midnight still tells of its approach', async () => {
  const { toldAfterFix } = await setOut('23:50', '23:59');
  await toldAfterFix('2027-03-08T23:57:00', 0);
  expect(await toldAfterFix('2027-03-08T23:58:00', 400)).toEqual([]);
  expect(await toldAfterFix('2027-03-09T00:03:00', 1200)).toHaveLength(1);
});
