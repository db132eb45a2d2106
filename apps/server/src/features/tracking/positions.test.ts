import { setLocationConsent } from '@pickup/core/contract/accounts';
import { reportPosition, type VanMove } from '@pickup/core/contract/positions';
import { listVans } from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import { offsetBy } from '@pickup/core/geo';
import { MAX_RECORDING } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { rowsOf } from '../../../test/busy-academy.ts';
import { listen } from '../../../test/listen.ts';
import { startTestServer } from '../../../test/server.ts';
import { apiClient } from '../../http/client.ts';

const isOverloaded = vi.fn(() => false);
const server = await startTestServer({ isOverloaded });
const { clock, databaseUrl, db, services } = server;
/** Vans are watched here, and report to the first server. */
const other = await startTestServer({ clock, databaseUrl, keyring: services.keyring });
afterAll(() => Promise.all([server.close(), other.close()]));

const north = (metres: number) => offsetBy({ lat: 37.512345, lng: 127.054321 }, metres, 0);

async function setOut() {
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준']);
  const { chaperone } = van;
  const [notice] = await van.tap('boarding', van.students);
  const params = { id: notice!.tripId! };

  function report(metres: number, accuracy = 8) {
    clock.advance(SECOND);
    return chaperone.call(reportPosition, { params, body: { ...north(metres), accuracy } });
  }
  function upload(metres: number) {
    clock.advance(SECOND);
    const sentAt = clock.now().toISOString();
    const points = [{ ...north(metres), recordedAt: sentAt }];
    return chaperone.call(uploadPoints, { params, body: { sentAt, points } });
  }
  const shown = async ({ url } = server) =>
    (await apiClient(url, academy.admin.token)(listVans))[0]?.position;
  const watch = async (query = '', { url } = other) =>
    listen<VanMove>(`${url}/api/v1/today/positions?${query}`, await academy.admin.token());
  const changeChaperone = (fields: object) =>
    db.updateTable('appUser').set(fields).where('id', '=', chaperone.id).execute();
  return { ...van, academy, tripId: params.id, report, upload, shown, watch, changeChaperone };
}

test('positions reach their own academy through another server, sealed, and strays do not', async () => {
  const [van, foreign] = [await setOut(), await setOut()];
  const [own, stranger] = [await van.watch(), await foreign.watch(`picked=${van.tripId}`)];
  const channel = new pg.Client(databaseUrl);
  await channel.connect();
  onTestFinished(() => channel.end());
  let notified = '';
  await channel
    .on('notification', ({ payload = '' }) => (notified += payload))
    .query('listen changes');

  await van.upload(0);
  await van.report(10);
  await van.report(60, 600);
  await van.report(50_000);
  expect(await van.report(20)).toEqual({ state: 'active', paceMs: 5000 });
  await foreign.report(0);

  const moves = [0, 10, 20].map((metres) => ({ tripId: van.tripId, position: north(metres) }));
  await expect.poll(own.heard).toMatchObject(moves);
  await expect.poll(stranger.heard).toMatchObject([{ tripId: foreign.tripId }]);
  expect(await van.shown(other)).toMatchObject(north(20));
  await expect.poll(() => notified).toContain('position ');
  const decoded = notified.split(/\s/).map((word) => Buffer.from(word, 'base64').toString());
  expect([notified, ...decoded].join()).not.toMatch(/37\.51|127\.05/);
});

test('a position is stored nowhere, but its collection is logged once', async () => {
  const van = await setOut();
  await van.report(0);
  const stored = async () => {
    const { trip, location_point, audit_entry } = await rowsOf(server, van.academy.id);
    return JSON.stringify([trip, location_point, audit_entry]);
  };
  const before = await stored();
  await van.report(10);
  expect(await stored()).toBe(before);
  expect(before.match(/location_collected/g)).toHaveLength(1);
});

test('the pace follows who is watching, within what the chaperone agreed to', async () => {
  const van = await setOut();
  const pace = async () => (await van.report(0)).paceMs;
  const phone = await listen(`${server.url}/api/v1/live?watched=true`, await van.chaperone.token());
  expect(await pace()).toBe(30_000);

  await van.watch();
  await expect.poll(phone.text).toContain('event: watched');
  expect(await pace()).toBe(5000);
  const picking = await van.watch(`picked=${van.tripId}`, server);
  expect(await van.upload(0)).toMatchObject({ paceMs: 1000 });
  picking.leave();
  await expect.poll(pace).toBe(5000);

  await van.changeChaperone({ liveConsent: null });
  expect(await van.report(30)).toMatchObject({ paceMs: 30_000 });
  expect(await van.shown()).toMatchObject(north(30));
});

test('an overloaded server asks each van for the next slower pace', async () => {
  const [picked, onMap, unseen] = [await setOut(), await setOut(), await setOut()];
  await picked.watch(`picked=${picked.tripId}`, server);
  await onMap.watch('', server);
  const paces = () =>
    Promise.all([picked, onMap, unseen].map(async (van) => (await van.upload(0)).paceMs));
  await expect.poll(paces).toEqual([1000, 5000, 30_000]);

  isOverloaded.mockReturnValue(true);
  onTestFinished(() => void isOverloaded.mockReset());
  expect(await paces()).toEqual([5000, 30_000, 30_000]);
});

test('only an answer that says so agrees to live positions, and each change is logged', async () => {
  const { chaperone } = await setOut();
  const answer = async (granted: boolean, live?: boolean) =>
    (await chaperone.call(setLocationConsent, { body: { granted, live } })).liveConsent;
  expect(await answer(false, true)).toBeNull();
  expect(await answer(true)).toBeNull();
  expect(await answer(true, true)).toBe(true);
  expect(await answer(true)).toBe(true);
  const logged = db.selectFrom('auditEntry').select('detail').where('subjectId', '=', chaperone.id);
  const details = (await logged.execute()).map(({ detail }) => detail);
  expect(details.sort()).toEqual(['granted', 'granted_live', 'withdrawn']);
});

test('withdrawn consent, the fourth hour, the trip’s end and sign-out each stop the next position', async () => {
  const van = await setOut();
  const held = () => services.positions.latestOf(van.tripId);
  await van.report(0);
  await van.changeChaperone({ locationConsent: false });
  await van.report(10);
  await van.changeChaperone({ locationConsent: true });
  clock.advance(MAX_RECORDING);
  await van.report(20);
  await van.upload(20);
  clock.advance(-MAX_RECORDING);
  await van.tap('alighting', van.students);
  expect(await van.report(30)).toMatchObject({ state: 'ended' });
  expect(held()).toMatchObject(north(0));

  await db.deleteFrom('session').where('userId', '=', van.chaperone.id).execute();
  await expect(van.report(40)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('only the phone that started a trip reports its position', async () => {
  const { academy, tripId } = await setOut();
  const report = academy.admin.call(reportPosition, { params: { id: tripId }, body: north(0) });
  await expect(report).rejects.toMatchObject({ code: 'not_found' });
});

test('Today’s stream is one logged viewing, and ends at a demotion', async () => {
  const van = await setOut();
  const { admin, id: academyId } = van.academy;
  const stream = await van.watch();
  await van.report(0);
  await van.report(10);
  await expect.poll(stream.heard).toHaveLength(2);
  const viewings = db.selectFrom('auditEntry').select('action').where('actorId', '=', admin.id);
  expect(await viewings.execute()).toEqual([{ action: 'location_viewed' }]);

  await db.updateTable('appUser').set({ role: 'chaperone' }).where('id', '=', admin.id).execute();
  services.changes.announce({ academyId });
  await van.report(20);
  await stream.ended;
  expect(stream.heard()).toHaveLength(2);
});
