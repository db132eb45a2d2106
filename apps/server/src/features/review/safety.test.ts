import { requestFor } from '@pickup/core/contract/endpoint';
import {
  confirmBelts,
  confirmEmptyVan,
  exportSafetyRecord,
  getSafetyRecord,
  listSafetyRecords,
  printSafetyRecord,
} from '@pickup/core/contract/safety';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { HOUR, MINUTE } from '@pickup/core/seoul-time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { addAcademy, type TestVan } from '../../../test/academy.ts';
import { MONDAY_AFTERNOON } from '../../../test/server.ts';
import { startWatchedServer } from '../../../test/watched-server.ts';
import { readWorkbook } from '../../spreadsheet/index.ts';

const server = await startWatchedServer();
const { clock, db } = server;
afterAll(server.close);
beforeEach(() => clock.set(MONDAY_AFTERNOON));

async function depart(van: TestVan) {
  const [notice] = await van.tap('boarding', van.students);
  return { params: { id: notice!.tripId! } };
}

const refusal = (call: Promise<unknown>) => expect(call).rejects;

test('belts are confirmed during a trip and the empty van after it, each once', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준']);
  const trip = await depart(van);
  expect((await van.board()).trip).toMatchObject({
    beltsConfirmedAt: null,
    emptyConfirmedAt: null,
  });
  await refusal(van.chaperone.call(confirmEmptyVan, trip)).toMatchObject({ code: 'van_not_empty' });

  const beltsConfirmedAt = clock.now().toISOString();
  await van.chaperone.call(confirmBelts, trip);
  clock.advance(15 * MINUTE);
  await van.tap('alighting', van.students);
  const emptyConfirmedAt = clock.now().toISOString();
  await van.chaperone.call(confirmEmptyVan, trip);

  clock.advance(MINUTE);
  await academy.admin.call(confirmBelts, trip);
  await academy.admin.call(confirmEmptyVan, trip);
  expect((await van.board()).trip).toMatchObject({ beltsConfirmedAt, emptyConfirmedAt });
});

test('a check cannot be made up afterwards, or by someone off the route', async () => {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준']);
  const trip = await depart(van);
  for (const outsider of [await academy.addStaff(), (await addAcademy(server)).admin]) {
    await refusal(outsider.call(confirmBelts, trip)).toMatchObject({ code: 'not_found' });
  }
  await van.tap('alighting', van.students);
  await refusal(van.chaperone.call(confirmBelts, trip)).toMatchObject({ code: 'belts_after_trip' });
  clock.advance(13 * HOUR);
  await refusal(van.chaperone.call(confirmEmptyVan, trip)).toMatchObject({
    code: 'too_late_to_confirm',
  });
});

test('a trip that reopens loses its empty-van check', async () => {
  const van = await (await addAcademy(server)).addVan(['김민준']);
  const trip = await depart(van);
  const [alighting] = await van.tap('alighting', van.students);
  await van.chaperone.call(confirmEmptyVan, trip);
  await van.chaperone.call(withdrawEvent, { params: { id: alighting!.eventId! } });
  expect((await van.board()).trip).toMatchObject({ state: 'active', emptyConfirmedAt: null });
});

test('the quarter’s record shows trips, idle days, and only what was confirmed', async () => {
  const academy = await addAcademy(server);
  const academyId = academy.id;
  const { id: vehicleId } = await db
    .insertInto('vehicle')
    .values({
      academyId,
      name: '1호차',
      plate: '12가3456',
      driverName: '=1+1',
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('closureDay').values({ academyId, day: '2027-03-10' }).execute();
  const van = await academy.addVan(['김민준', '이서연'], { name: '<b>등원', vehicleId });
  await depart(await academy.addVan(['박서준']));

  const monday = await depart(van);
  await van.chaperone.call(confirmBelts, monday);
  clock.advance(20 * MINUTE);
  await van.tap('arrival', van.students);
  await academy.admin.call(confirmEmptyVan, monday);
  await db.updateTable('vehicle').set({ driverName: '최기사' }).execute();
  clock.set('2027-03-11T23:50:00+09:00');
  await depart(van);
  clock.advance(20 * MINUTE);
  await van.tap('alighting', van.students);

  await db.updateTable('vehicle').set({ plate: '99허9999' }).where('id', '=', vehicleId).execute();
  await db.updateTable('route').set({ name: '새 이름' }).where('id', '=', van.route.id).execute();

  await db.updateTable('vehicle').set({ name: '새 차', plate: '99나9999' }).execute();
  await db.updateTable('route').set({ name: '새 노선' }).where('id', '=', van.route.id).execute();

  const query = { quarter: '2027-Q1', vehicleId };
  async function download(endpoint: typeof exportSafetyRecord | typeof printSafetyRecord) {
    const { path, options } = requestFor(endpoint, {}, await academy.admin.token());
    const search = new URLSearchParams(query).toString();
    return fetch(`${server.url}${path}?${search}`, { headers: options.headers });
  }
  const [sheet] = await readWorkbook(await (await download(exportSafetyRecord)).bytes());
  const lines = sheet!.lines.map((line) => line.trim().replaceAll('\t', '|'));
  expect(lines).toContain('차량번호|12가3456');
  expect(lines.filter((line) => line.startsWith('2027-'))).toEqual([
    '2027-03-08|월|운행|<b>등원|15:00|15:20|=1+1|정미경|2|15:00 정미경|15:20 한원장',
    '2027-03-09|화|미운행',
    '2027-03-10|수|미운행 (휴원)',
    '2027-03-11|목|운행|<b>등원|23:50|03-12 00:10|최기사|정미경|2|미확인|미확인',
  ]);
  const page = await (await download(printSafetyRecord)).text();
  expect(page).toContain('<td>&lt;b&gt;등원</td>');
  expect(page).not.toContain('<b>');

  const listed = (quarter: string) => academy.admin.call(listSafetyRecords, { query: { quarter } });
  expect(await listed('2027-Q1')).toMatchObject([
    { vehicle: { id: vehicleId, name: '1호차', plate: '12가3456' } },
    { vehicle: null },
  ]);
  expect(await listed('2026-Q4')).toEqual([]);
  const unassigned = await academy.admin.call(getSafetyRecord, { query: { quarter: '2027-Q1' } });
  expect(unassigned.lines).toMatchObject([{ day: '2027-03-08', trip: { endedAt: null } }]);

  const exports = db.selectFrom('auditEntry').select('detail').where('action', '=', 'exported');
  expect(await exports.execute()).toHaveLength(2);
  const { admin: stranger } = await addAcademy(server);
  await refusal(stranger.call(getSafetyRecord, { query })).toMatchObject({ code: 'not_found' });
});
