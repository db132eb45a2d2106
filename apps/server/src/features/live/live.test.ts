import { randomUUID } from 'node:crypto';
import type { RouteChange } from '@pickup/core/contract/live';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { uploadPoints } from '@pickup/core/contract/trips';
import { DAY, seoulDay } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { addAcademy, type TestUser } from '../../../test/academy.ts';
import { listen as listenAt } from '../../../test/listen.ts';
import { startTestServer } from '../../../test/server.ts';
import { STREAMS_PER_USER } from '../../http/event-streams.ts';

const server = await startTestServer();
const { clock, databaseUrl, db, services } = server;
const joinServer = () => startTestServer({ clock, databaseUrl, keyring: services.keyring });
/** Streams are opened here, and changes are made on the first server. */
const other = await joinServer();
afterAll(() => Promise.all([server.close(), other.close()]));

const request = async (user: TestUser, { url } = other) =>
  listenAt<RouteChange>(`${url}/api/v1/live`, await user.token());

async function listen(user: TestUser, on = other) {
  const stream = await request(user, on);
  expect(stream.type).toBe('text/event-stream');
  return stream;
}

test('a tap and a fix reach, through another server, those who may see the route', async () => {
  const [academy, strangers] = [await addAcademy(server), await addAcademy(server)];
  const [van, neighbour] = [await academy.addVan(['김민준']), await academy.addVan(['이서연'])];
  const foreign = await strangers.addVan(['박서준']);
  const [own, admin, next, stranger] = await Promise.all(
    [van.chaperone, academy.admin, neighbour.chaperone, strangers.admin].map((it) => listen(it)),
  );

  const [notice] = await van.tap('boarding', van.students);
  const sentAt = clock.now().toISOString();
  await van.chaperone.call(uploadPoints, {
    params: { id: notice!.tripId! },
    body: { sentAt, points: [{ recordedAt: sentAt, lat: 37.5, lng: 127 }] },
  });
  const path = { tripId: notice!.tripId, pointCount: 1, lastPointAt: sentAt };
  const delivered = { id: notice!.id, status: 'sent_kakao' };
  const events = [
    { routeId: van.route.id, scope: 'route', kind: 'run' },
    { routeId: van.route.id, scope: 'position', path },
    { routeId: van.route.id, scope: 'route', kind: 'delivery', delivered },
  ];
  await expect.poll(own!.heard).toEqual(expect.arrayContaining(events));
  await expect.poll(admin!.heard).toEqual(expect.arrayContaining(events));

  // Events keep their order, so whoever hears only a later one was not sent the earlier.
  await neighbour.tap('boarding', neighbour.students);
  await foreign.tap('boarding', foreign.students);
  await expect
    .poll(next!.heard)
    .toContainEqual({ routeId: neighbour.route.id, scope: 'route', kind: 'run' });
  await expect
    .poll(stranger!.heard)
    .toContainEqual({ routeId: foreign.route.id, scope: 'route', kind: 'run' });
  expect(JSON.stringify([next!.heard(), stranger!.heard()])).not.toContain(van.route.id);
});

test('what happens to a child on one van reaches their other boards', async () => {
  const academy = await addAcademy(server);
  const [van, homeward] = [await academy.addVan(), await academy.addVan()];
  const child = await academy.addStudent({ name: '김민준' }, [van.route.id, homeward.route.id]);
  const { heard } = await listen(homeward.chaperone);
  const hasHeard = (times: number) =>
    expect.poll(heard).toEqual(
      Array(times).fill({
        routeId: homeward.route.id,
        scope: 'route',
        kind: 'run',
        indirect: true,
      }),
    );

  const [mistake] = await van.tap('boarding', [child]);
  await hasHeard(1);
  await van.chaperone.call(withdrawEvent, { params: { id: mistake!.eventId! } });
  await hasHeard(2);
  const [boarding] = await van.tap('boarding', [child]);
  await hasHeard(3);
  await van.chaperone.call(closeTrip, {
    params: { id: boarding!.tripId! },
    body: { children: [{ studentId: child.id, reason: '귀가 확인' }] },
  });
  await hasHeard(4);
});

test('a route assigned later joins the stream', async () => {
  const academy = await addAcademy(server);
  const [{ route }, newcomer] = [await academy.addVan(), await academy.addStaff()];
  const stream = await listen(newcomer);
  const assignment = { academyId: academy.id, routeId: route.id, userId: newcomer.id };
  await db.insertInto('assignment').values(assignment).execute();
  services.changes.announce({ academyId: academy.id });
  await expect.poll(stream.heard).toEqual([{ routeId: route.id, scope: 'academy' }]);
});

test.each([
  ['logout', 'delete from session where user_id ='],
  ['demotion', `update app_user set role = 'chaperone' where id =`],
  ['unlinking', 'update app_user set academy_id = null where id ='],
  ['deleting the account', 'delete from app_user where id ='],
])('%s ends the stream before its next event', async (_, statement) => {
  const academy = await addAcademy(server);
  const { route } = await academy.addVan();
  const stream = await listen(academy.admin);
  await sql`${sql.raw(statement)} ${academy.admin.id}`.execute(db);
  services.changes.announce({ academyId: academy.id, routeId: route.id, positionOnly: true });
  await stream.ended;
  expect(stream.heard()).toEqual([]);
});

test('a substitute’s stream ends with their day', async () => {
  const academy = await addAcademy(server);
  const [{ route }, substitute] = [await academy.addVan(), await academy.addStaff()];
  const change = { academyId: academy.id, routeId: route.id };
  const day = seoulDay(clock.now());
  await db
    .insertInto('assignment')
    .values({ ...change, userId: substitute.id, day })
    .execute();
  const stream = await listen(substitute);
  services.changes.announce(change);
  await expect.poll(stream.heard).toHaveLength(1);

  clock.advance(DAY);
  services.changes.announce({ ...change, positionOnly: true });
  await stream.ended;
  expect(stream.heard()).toHaveLength(1);
});

test('what changes while a server cannot listen is made up for when it can', async () => {
  const academy = await addAcademy(server);
  const { route, chaperone } = await academy.addVan();
  const stream = await listen(chaperone);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'pickup-changes'`.execute(db);
  other.services.changes.announce({ academyId: academy.id, routeId: route.id });
  await expect
    .poll(() => new Set(stream.heard().map(({ scope }) => scope)))
    .toEqual(new Set(['academy', 'route']));
});

test('a burst larger than one notification arrives whole', async () => {
  const academyId = randomUUID();
  const routeIds = Array.from({ length: 3000 }, () => randomUUID());
  const heard: unknown[] = [];
  onTestFinished(other.services.changes.subscribe(academyId, ({ routeId }) => heard.push(routeId)));
  for (const routeId of routeIds)
    services.changes.announce({ academyId, routeId, positionOnly: true });
  await expect.poll(() => heard.length).toBe(routeIds.length);
  expect(heard).toEqual(routeIds);
});

test('the delivery of a message to every family does not flood the staff’s streams', async () => {
  const academy = await addAcademy(server);
  const { route, chaperone } = await academy.addVan();
  const stream = await listen(chaperone);
  const academyId = academy.id;
  for (let family = 0; family < 500; family++) {
    const delivered = { id: randomUUID(), status: 'sent_kakao' } as const;
    services.changes.announce({ academyId, kind: 'delivery', delivered });
  }
  services.changes.announce({ academyId, routeId: route.id });

  await expect.poll(() => stream.heard().at(-1)?.scope).toBe('route');
  expect(stream.heard().at(-2)?.scope).toBe('academy');
  // At most one for each notification, which holds about fifty.
  expect(stream.heard().length).toBeLessThan(25);
});

test('one user’s streams are limited, and a closed one frees its place', async () => {
  const { admin } = await addAcademy(server);
  const streams = await Promise.all(Array.from({ length: STREAMS_PER_USER }, () => listen(admin)));
  const status = async () => (await request(admin)).status;
  expect(await status()).toBe(429);
  streams[0]!.leave();
  await expect.poll(status).toBe(200);
});

test('asking for a stream’s head alone is answered at once', async () => {
  const { admin } = await addAcademy(server);
  const headers = { authorization: `Bearer ${await admin.token()}` };
  const answer = await fetch(`${other.url}/api/v1/live`, { method: 'HEAD', headers });
  expect(answer.headers.get('content-type')).toBe('text/event-stream');
});

test('a server stops although streams are open', async () => {
  const third = await joinServer();
  const stream = await listen((await addAcademy(server)).admin, third);
  await third.close();
  await expect(stream.ended).resolves.toBeUndefined();
});
