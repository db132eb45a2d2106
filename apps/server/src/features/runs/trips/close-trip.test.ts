import { randomUUID } from 'node:crypto';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { getTrip } from '@pickup/core/contract/trips';
import { DAY, seoulDay } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { linkAmong } from '../../../../test/link-client.ts';
import { toldOf } from '../../../../test/loops.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);

test('yesterday’s trip closes once every child is accounted for, and tells no guardian', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연']);
  await van.tap('boarding', van.students);
  server.clock.advance(DAY);
  const params = (await van.board()).trip!;
  const children = van.students.map(({ id }) => ({ studentId: id, reason: '보호자와 통화함' }));

  await expect(
    van.chaperone.call(closeTrip, { params, body: { children: children.slice(1) } }),
  ).rejects.toMatchObject({ code: 'children_unaccounted' });
  expect(await van.statuses()).toEqual(['aboard', 'aboard']);

  await van.chaperone.call(closeTrip, { params, body: { children } });
  expect(await van.statuses()).toEqual(['waiting', 'waiting']);
  const trip = await academy.admin.call(getTrip, { params });
  expect(trip.state).toBe('ended');
  expect(trip.events.at(-1)).toMatchObject({ type: 'accounted_for', reason: '보호자와 통화함' });

  const toGuardians = await server.db
    .selectFrom('message')
    .select('type')
    .where('guardianId', 'is not', null)
    .execute();
  expect(toGuardians).toEqual([{ type: 'boarding' }, { type: 'boarding' }]);
});

test('a trip left open overnight is closed first, and today’s run is then its own', async () => {
  const van = await (await addAcademy(server)).addVan(['김민준', '이서연']);
  const [minjun, seoyeon] = van.students;
  const [yesterday] = await van.tap('boarding', [minjun]);
  server.clock.advance(DAY);

  const boardToday = van.tap.bind(null, 'boarding', [seoyeon], { localId: randomUUID() });
  await expect(boardToday()).rejects.toMatchObject({ code: 'trip_left_open' });
  await expect(van.tap('alighting', [minjun])).rejects.toMatchObject({ code: 'trip_left_open' });

  const children = [{ studentId: minjun!.id, reason: '하차를 누르지 못함' }];
  await van.chaperone.call(closeTrip, { params: { id: yesterday!.tripId! }, body: { children } });
  expect((await van.board()).trip).toBeNull();
  await boardToday();
  expect((await van.board()).trip).toMatchObject({
    day: seoulDay(server.clock.now()),
    studentCount: 1,
  });
});

test('a child who never boarded did not ride, on the board and the link, and is corrected', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan([
    { name: '김민준', guardians: [{ linkConsentAt: server.clock.now() }] },
  ]);
  const [child] = van.students;
  const notices = await van.tap('boarding', [child]);
  await toldOf(server, child);

  const children = [{ studentId: child!.id, reason: '타지 않았음' }];
  await van.chaperone.call(closeTrip, { params: { id: notices[0]!.tripId! }, body: { children } });
  expect((await van.board()).students).toMatchObject([
    { status: 'waiting', statusEvent: { type: 'did_not_ride' } },
  ]);
  const { ride } = await linkAmong(server, notices, child!.guardians[0]!).view();
  expect(ride.end).toEqual({ type: 'did_not_ride', at: null });
  expect((await toldOf(server, child)).at(-1)).toContain('승차 알림은 잘못 보낸 것입니다');
});

test('“did not ride” cannot be withdrawn, since that would put nobody back aboard', async () => {
  const van = await (await addAcademy(server)).addVan(['김민준']);
  const [boarding] = await van.tap('boarding', van.students);
  const children = [{ studentId: van.students[0]!.id, reason: '타지 않았음' }];
  await van.chaperone.call(closeTrip, { params: { id: boarding!.tripId! }, body: { children } });
  const { trip, students } = await van.board();
  expect(trip).toBeNull();
  await expect(
    van.chaperone.call(withdrawEvent, { params: students[0]!.statusEvent! }),
  ).rejects.toMatchObject({ code: 'boarding_withdrawn' });
});
