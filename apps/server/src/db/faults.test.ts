import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getToday } from '@pickup/core/contract/today';
import { uploadPoints } from '@pickup/core/contract/trips';
import { SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { pino } from 'pino';
import { test, vi } from 'vitest';
import { addAcademy, type TestVan } from '../../test/academy.ts';
import { startDatabaseProxy } from '../../test/database-proxy.ts';
import { freshDatabase } from '../../test/postgres.ts';
import { startTestServer, type TestServer } from '../../test/server.ts';
import { DUTIES } from '../vitals.ts';
import { checkDatabase } from './check-database.ts';
import { FOR_REQUESTS, openDatabase, type Isolation } from './database.ts';
import { EVERYDAY, FROZEN_SERVER } from './time-limits.ts';

// These wait for real time limits, so they all run at once.
vi.setConfig({ maxConcurrency: 10 });

const log = pino({ level: 'silent' });
const UNAVAILABLE = { status: 503, code: 'database_unavailable' };
const MORE_THAN_THE_POOL = { length: 2 * FOR_REQUESTS.withAcademy };
const TO_RECONNECT = { timeout: 30 * SECOND, interval: 250 };

async function serve(stack: AsyncDisposableStack, databaseUrl?: string) {
  const server = stack.adopt(await startTestServer({ databaseUrl, log }), (it) => it.close());
  const academy = await addAcademy(server);
  return { server, academy, van: await academy.addVan(['김민준']) };
}

async function serveThroughProxy(stack: AsyncDisposableStack) {
  const proxy = stack.use(await startDatabaseProxy(await freshDatabase()));
  return { proxy, ...(await serve(stack, proxy.url)) };
}

const healthOf = async ({ url }: TestServer) => (await fetch(`${url}/healthz`)).json();

test.concurrent(
  'a frozen database is reported, and the tap goes once it thaws',
  async ({ expect }) => {
    await using stack = new AsyncDisposableStack();
    const { proxy, server, van } = await serveThroughProxy(stack);
    const localId = randomUUID();

    proxy.freeze();
    await Promise.all([
      expect(healthOf(server)).resolves.toEqual({ status: 'database_unreachable' }),
      expect(van.tap('boarding', van.students, { localId })).rejects.toMatchObject(UNAVAILABLE),
      expect(checkDatabase(proxy.url)).rejects.toThrow('could not be reached'),
    ]);

    proxy.thaw();
    await expect.poll(() => healthOf(server)).toEqual({ status: 'ready' });
    await van.tap('boarding', van.students, { localId });
    await expect.poll(() => server.sent).toHaveLength(1);
  },
);

test.concurrent('connections that go silent are replaced', async ({ expect }) => {
  await using stack = new AsyncDisposableStack();
  const { proxy, server, academy, van } = await serveThroughProxy(stack);
  await Promise.all(Array.from(MORE_THAN_THE_POOL, van.board));
  const changes: unknown[] = [];
  server.services.changes.subscribe(academy.id, (change) => changes.push(change));
  const localId = randomUUID();

  proxy.silence();
  await Promise.all([
    expect.poll(() => van.tap('boarding', van.students, { localId }), TO_RECONNECT).toHaveLength(1),
    expect.poll(() => server.sent, TO_RECONNECT).toHaveLength(1),
    expect.poll(() => changes, TO_RECONNECT).not.toEqual([]),
  ]);
});

test.concurrent.for(['silence', 'freeze'] as const)(
  'a server stops after a %s',
  async (fault, { expect }) => {
    await using stack = new AsyncDisposableStack();
    const { proxy, server, van } = await serveThroughProxy(stack);
    await van.tap('boarding', van.students);
    proxy[fault]();
    await healthOf(server);
    await expect(server.close()).resolves.toBeUndefined();
  },
);

test.concurrent(
  'a server frozen in mid-send holds up that route alone, and not for long',
  async ({ expect }) => {
    await using stack = new AsyncDisposableStack();
    const { server, academy, van } = await serve(stack);
    const otherVans = [
      await academy.addVan(['박서준']),
      await (await addAcademy(server)).addVan(['이서연']),
    ];
    for (const it of [van, ...otherVans]) await it.tap('boarding', it.students);
    const trips = await server.db.selectFrom('trip').select(['id', 'routeId']).execute();
    const upload = ({ chaperone, route }: TestVan) => {
      const sentAt = server.clock.now().toISOString();
      return chaperone.call(uploadPoints, {
        params: trips.find(({ routeId }) => routeId === route.id)!,
        body: { sentAt, points: [{ lat: 37.5, lng: 127, accuracy: 5, recordedAt: sentAt }] },
      });
    };

    const proxy = stack.use(await startDatabaseProxy(server.databaseUrl));
    const other = stack.adopt(openDatabase(proxy.url, log), (it) => it.close());
    const frozen = Promise.withResolvers<undefined>();
    const frozenSend = other
      .withAcademy(academy.id, async (db) => {
        await sql`select from route join trip on route_id = route.id
      where route.id = ${van.route.id} for no key update`.execute(db);
        proxy.freeze();
        frozen.resolve(undefined);
      })
      .catch(() => 'undone');
    await frozen.promise;

    const localId = randomUUID();
    const repeats = Array.from(MORE_THAN_THE_POOL, () => [
      van.tap('alighting', van.students, { localId }),
      upload(van),
    ]).flat();
    const others = otherVans.map(async (it) => {
      await upload(it);
      await it.tap('alighting', it.students);
    });
    const first = await Promise.race([
      Promise.race(repeats).then(() => 'that route'),
      Promise.all(others).then(() => 'the others'),
    ]);
    expect(first).toBe('the others');

    await Promise.all(repeats);
    await expect.poll(() => server.sent).toHaveLength(6);
    proxy.thaw();
    expect(await frozenSend).toBe('undone');
  },
);

test.concurrent(
  'an academy cannot fill the pool, and its excess is refused',
  async ({ expect }) => {
    await using stack = new AsyncDisposableStack();
    const { server, van } = await serve(stack);
    const greedy = await addAcademy(server);
    const released = Promise.withResolvers<undefined>();
    stack.defer(() => released.resolve(undefined));
    const stuck = Array.from(MORE_THAN_THE_POOL, () =>
      server.services.database.withAcademy(greedy.id, () => released.promise),
    );

    await Promise.all([
      expect(van.tap('boarding', van.students)).resolves.toHaveLength(1),
      expect(Promise.all(stuck)).rejects.toThrow('no answer'),
    ]);
  },
);

test.concurrent('a tap does not wait behind its academy’s screens', async ({ expect }) => {
  await using stack = new AsyncDisposableStack();
  const { server, academy, van } = await serve(stack);
  const released = Promise.withResolvers<undefined>();
  const reading = Array.from(MORE_THAN_THE_POOL, () =>
    server.services.database.withAcademy(academy.id, () => released.promise, 'snapshot'),
  );

  const tapping = van.tap('boarding', van.students).finally(() => released.resolve(undefined));
  await Promise.all([expect(tapping).resolves.toHaveLength(1), ...reading]);
});

test.concurrent(
  'screens do not wait behind those of an academy that is stuck',
  async ({ expect }) => {
    await using stack = new AsyncDisposableStack();
    const { server, academy } = await serve(stack);
    const stuckId = randomUUID();
    const released = Promise.withResolvers<undefined>();
    const stick = (isolation?: Isolation) =>
      Array.from(MORE_THAN_THE_POOL, () =>
        server.services.database.withAcademy(stuckId, () => released.promise, isolation),
      );
    const stuck = [...stick(), ...stick('snapshot')];

    const reading = academy.admin.call(getToday).finally(() => released.resolve(undefined));
    await Promise.all([expect(reading).resolves.toHaveProperty('runs.length', 1), ...stuck]);
  },
);

test.concurrent('the workers go on while requests hold every connection', async ({ expect }) => {
  await using stack = new AsyncDisposableStack();
  const { server } = await serve(stack, await freshDatabase());
  for (let held = 0; held < FOR_REQUESTS.acrossAcademies; held++) {
    stack.adopt(await server.db.startTransaction().execute(), (it) => it.rollback().execute());
  }

  const beats = { watchdog: 0, delivery: 0 };
  for (const duty of DUTIES) server.services.vitals.onBeat(duty, () => beats[duty]++);
  await expect
    .poll(() => {
      server.clock.advance(10 * SECOND);
      return Math.min(beats.watchdog, beats.delivery);
    })
    .toBeGreaterThan(1);
});

test.concurrent('long work finishes, and a runaway statement does not', async ({ expect }) => {
  await using stack = new AsyncDisposableStack();
  const database = stack.adopt(openDatabase(await freshDatabase(), log), (it) => it.close());
  const slow = sql`select pg_sleep(${EVERYDAY.statement / SECOND + 3})`;
  const pausing = database.withAcademy(randomUUID(), () => sleep(2 * FROZEN_SERVER, 'committed'));

  await Promise.all([
    expect(pausing).resolves.toBe('committed'),
    expect(slow.execute(database.forLongWork)).resolves.toMatchObject({ rows: [{}] }),
    expect(slow.execute(database.acrossAcademies)).rejects.toThrow('statement timeout'),
  ]);
});
