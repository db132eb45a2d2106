import type { Notice } from '@pickup/core/contract/notice';
import { listNotices } from '@pickup/core/contract/notices';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { getTrip } from '@pickup/core/contract/trips';
import { DAY } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../../../../test/academy.ts';
import { startTestServer } from '../../../../test/server.ts';

const server = await startTestServer();
afterAll(server.close);
const academy = await addAcademy(server);

const withdraw = ([notice]: Notice[]) =>
  academy.admin.call(withdrawEvent, { params: { id: notice!.eventId! } });
const tripOf = ([notice]: Notice[]) =>
  academy.admin.call(getTrip, { params: { id: notice!.tripId! } });

test('a withdrawn last alighting reopens the trip, and the timeline keeps both', async () => {
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students);
  const alighting = await van.tap('alighting', van.students);
  await withdraw(alighting);
  await withdraw(alighting);

  expect(await van.statuses()).toEqual(['aboard']);
  expect(await tripOf(alighting)).toMatchObject({
    state: 'active',
    events: [
      { type: 'boarding', withdrawnAt: null },
      { type: 'alighting', withdrawnByName: '한원장' },
    ],
  });
});

test('a withdrawn boarding leaves the child waiting, and ends a trip that carried no other', async () => {
  const van = await academy.addVan(['김민준']);
  const boarding = await van.tap('boarding', van.students);
  await withdraw(boarding);
  expect(await van.statuses()).toEqual(['waiting']);
  expect(await tripOf(boarding)).toMatchObject({ state: 'ended', studentCount: 0 });
});

test('a withdrawn walking departure leaves the child as they were', async () => {
  const van = await academy.addVan(['김민준']);
  await van.tap('boarding', van.students);
  await van.tap('arrival', van.students);
  await withdraw(await van.tap('walking_departure', van.students));
  expect(await van.statuses()).toEqual(['alighted']);
});

test('a child found still aboard during the next trip joins that trip', async () => {
  const van = await academy.addVan(['김민준', '이서연']);
  const [minjun, seoyeon] = van.students;
  await van.tap('boarding', [minjun]);
  const mistake = await van.tap('alighting', [minjun]);
  const next = await van.tap('boarding', [seoyeon]);
  await withdraw(mistake);
  await van.tap('alighting', [seoyeon]);

  expect(await van.statuses()).toEqual(['aboard', 'alighted']);
  expect((await tripOf(mistake)).state).toBe('ended');
  expect((await tripOf(next)).state).toBe('active');
});

test('a boarding that was carried into the next trip is withdrawn whole', async () => {
  const van = await academy.addVan(['김민준', '이서연']);
  const [minjun, seoyeon] = van.students;
  const [boarding] = await van.tap('boarding', [minjun]);
  const alighting = await van.tap('alighting', [minjun]);
  await van.tap('boarding', [seoyeon]);
  await withdraw(alighting);
  const { statusEvent } = (await van.board()).students[0]!;
  await van.chaperone.call(withdrawEvent, { params: statusEvent! });

  expect(await van.statuses()).toEqual(['waiting', 'aboard']);
  expect(await van.chaperone.call(listNotices, { query: {} })).toContainEqual(
    expect.objectContaining({ id: boarding!.id, withdrawn: true }),
  );
});

test('only a child’s latest record can be withdrawn, and only while it is recent', async () => {
  const van = await academy.addVan(['김민준']);
  const boarding = await van.tap('boarding', van.students);
  const alighting = await van.tap('alighting', van.students);
  await expect(withdraw(boarding)).rejects.toMatchObject({ code: 'not_latest_event' });
  server.clock.advance(DAY);
  await expect(withdraw(alighting)).rejects.toMatchObject({ code: 'too_old_to_withdraw' });
});
