import { getStudentDay, getToday, listVans } from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import { DAY, MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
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
  const exception = (kind: 'absence' | 'no_show', child?: { id: string }) => ({
    ...{ kind, academyId: academy.id, studentId: child!.id, fromDay: day, toDay: day },
    ...{ createdByName: '정미경', createdAt: clock.now() },
  });
  await db
    .insertInto('dayException')
    .values([
      ...[absent, otherDay].map((child) => exception('absence', child)),
      ...[missing, late].map((child) => exception('no_show', child)),
    ])
    .execute();
  await van.tap('boarding', [aboard, late]);

  const { runs, students } = await academy.admin.call(getToday);
  const standings = van.students.map(
    ({ id }) => runs[0]!.seats.find(({ studentId }) => studentId === id)?.standing,
  );
  expect(standings).toEqual(['aboard', 'waiting', 'absent', 'no_show', 'aboard', undefined]);
  expect(students).toHaveLength(6);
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
    ...{ lat, lng: 127 },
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
