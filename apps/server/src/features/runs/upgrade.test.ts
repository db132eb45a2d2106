import { randomUUID } from 'node:crypto';
import { getBoard } from '@pickup/core/contract/board';
import { updateRoute } from '@pickup/core/contract/routes';
import { createSend, withdrawEvent } from '@pickup/core/contract/sends';
import { listTrips } from '@pickup/core/contract/trips';
import { DAY, millisOf, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { simulateTrip } from '../../../../../packages/core/test/simulated-trip.ts';
import { addUser } from '../../../test/academy.ts';
import { WAY_HOME } from '../../../test/guardian-van.ts';
import { linkClient } from '../../../test/link-client.ts';
import { blankDatabase } from '../../../test/postgres.ts';
import { MONDAY_AFTERNOON, startTestServer } from '../../../test/server.ts';
import { linkFor } from '../../access/guardian-link.ts';
import { createKeyring } from '../../crypto/keyring.ts';
import { sealPosition } from '../../crypto/position-cipher.ts';
import { newSecrets } from '../../crypto/secrets.ts';
import { openDatabase } from '../../db/database.ts';
import { migrate } from '../../db/migrate.ts';

const keyring = createKeyring(newSecrets());
const [academyId, routeId, studentId, guardianId, messageId] = Array.from({ length: 5 }, () =>
  randomUUID(),
) as [string, string, string, string, string];
const NOW = millisOf(MONDAY_AFTERNOON);
const START = NOW - 120 * SECOND;
const stopName = '푸른아파트 정문';

/**
 * As 0.1.0 stored them: three past trips home, and a fourth with its child aboard and a link sent.
 * Corrections may have carried that boarding over from earlier trips, leaving a copy on each.
 */
async function storeReleasedTrips(databaseUrl: string, corrections: number) {
  const { acrossAcademies, close } = openDatabase(databaseUrl, pino());
  const insert = (table: string, row: object) =>
    acrossAcademies
      .insertInto(table as 'ride')
      .values({ academyId, ...row } as never)
      .execute();
  const author = { createdBy: randomUUID(), createdByName: '정미경' };
  const phone = '+821000001000';

  await sql`insert into academy (id, name) values (${academyId}, '한빛영어')`.execute(
    acrossAcademies,
  );
  await insert('route', {
    id: routeId,
    name: '1호차',
    direction: 'from_academy',
    stops: [stopName],
  });
  await insert('student', { id: studentId, name: '김민준', nameInitials: 'ㄱㅁㅈ' });
  await insert('guardian', {
    id: guardianId,
    studentId,
    name: '어머니',
    phone,
    linkConsentAt: new Date(0),
  });
  await insert('ride', { studentId, routeId, stopName });

  for (const daysAgo of [3, 2, 1, 0]) {
    const { fixes, taps } = simulateTrip(WAY_HOME.slice(0, 3), START - daysAgo * DAY);
    const [tripId, eventId, boardedAt] = [randomUUID(), randomUUID(), new Date(taps[0]!.at)];
    const leftAt = daysAgo > 0 ? new Date(taps.at(-1)!.at) : null;
    const day = seoulDay(boardedAt);
    const crew = { chaperoneId: author.createdBy, chaperoneName: '정미경', startedBy: tripId };
    const trip = { ...crew, routeId, day, startedAt: boardedAt, recorded: true };
    const earlierIds = Array.from({ length: leftAt ? 0 : corrections }, () => randomUUID());
    for (const id of earlierIds) await insert('trip', { ...trip, id, endedAt: boardedAt });
    await insert('trip', { ...trip, id: tripId, endedAt: leftAt, pointCount: 1 });
    await insert('tripStudent', {
      tripId,
      studentId,
      boardedAt,
      leftAt,
      status: leftAt ? 'alighted' : 'aboard',
    });
    const event = { studentId, routeId, tripId, day, stopName, ...author };
    const boarding = { ...event, type: 'boarding', occurredAt: boardedAt };
    for (const [copy, id] of [...earlierIds, tripId].entries()) {
      await insert('event', { ...boarding, id: copy ? randomUUID() : eventId, tripId: id });
    }
    if (leftAt)
      await insert('event', { ...event, id: randomUUID(), type: 'alighting', occurredAt: leftAt });
    else {
      const stamps = { day, occurredAt: boardedAt, createdAt: boardedAt, updatedAt: boardedAt };
      const notice = { id: messageId, type: 'boarding', status: 'sent_kakao', variables: '{}' };
      await insert('message', {
        ...notice,
        ...stamps,
        eventId,
        studentId,
        guardianId,
        recipient: phone,
      });
    }
    for (const fix of fixes.filter(({ recordedAt }) => recordedAt <= NOW)) {
      const recordedAt = new Date(fix.recordedAt);
      await insert('locationPoint', {
        tripId,
        recordedAt,
        phoneTime: recordedAt,
        ...sealPosition(keyring, { academyId, tripId }, fix),
      });
    }
  }
  await close();
}

async function upgrade({ corrections = 0 } = {}) {
  const databaseUrl = await blankDatabase();
  await migrate(databaseUrl, '008-guardian-links');
  await storeReleasedTrips(databaseUrl, corrections);

  const server = await startTestServer({ databaseUrl, keyring });
  onTestFinished(server.close);
  const { call } = await addUser(server, { academyId, role: 'admin' });
  return { server, call };
}

const params = { id: routeId };

test('a trip that 0.1.0 left under way goes on, with its link and learned times, through a renaming too', async () => {
  const { server, call } = await upgrade();
  await call(updateRoute, {
    params,
    body: { renamedStops: [{ from: stopName, to: '푸른 1단지' }] },
  });

  server.clock.set(MONDAY_AFTERNOON);
  const link = linkClient(linkFor(server.services, messageId));
  expect(await link.view()).toMatchObject({
    ride: { from: '한빛영어', end: null },
    van: { estimate: { state: 'expected', at: expect.stringContaining('T06:10') } },
  });

  await call(createSend, {
    body: { localId: randomUUID(), routeId, studentIds: [studentId], type: 'alighting' },
  });
  expect(await call(getBoard, { params })).toMatchObject({
    trip: { state: 'ended', studentCount: 1 },
  });
  expect((await link.view()).ride).toMatchObject({ to: '푸른 1단지', end: { type: 'alighting' } });
});

test('a boarding that 0.1.0 carried over twice is one boarding, and its trips stay on record', async () => {
  const { server, call } = await upgrade({ corrections: 2 });
  const { ride } = await linkClient(linkFor(server.services, messageId)).view();
  expect.soft(ride.end).toBeNull();
  expect.soft(await call(listTrips, { query: {} })).toHaveLength(3);

  const { students } = await call(getBoard, { params });
  await call(withdrawEvent, { params: students[0]!.statusEvent! });
  expect((await call(getBoard, { params })).students).toMatchObject([{ status: 'waiting' }]);
});
