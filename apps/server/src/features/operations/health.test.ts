import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addAcademy } from '../../../test/academy.ts';
import { testClock } from '../../../test/clock.ts';
import { emptyDataDir } from '../../../test/command.ts';
import { freshDatabase } from '../../../test/postgres.ts';
import { startTestServer, type TestServerOptions } from '../../../test/server.ts';
import { examine } from '../../cli/examine.ts';
import { askDatabase } from '../../db/check-database.ts';
import { openConnection } from '../../db/connection.ts';
import { DUTIES } from '../../vitals.ts';
import { queueMessages } from '../messages/index.ts';
import { deliveryLag } from './delivery-lag.ts';

const READY = [200, { status: 'ready' }];

async function serve(options: TestServerOptions = {}) {
  const databaseUrl = await freshDatabase();
  const server = await startTestServer({ databaseUrl, log: pino({ level: 'silent' }), ...options });
  onTestFinished(server.close);
  const place = await emptyDataDir({ DATABASE_URL: databaseUrl });
  onTestFinished(() => place.remove());
  const van = await (await addAcademy(server)).addVan(['김민준']);
  return {
    server,
    tap: () => van.tap('boarding', van.students).catch((error: unknown) => error),
    health: async () => {
      const response = await fetch(`${server.url}/healthz`);
      return [response.status, await response.json()];
    },
    doctorsFaults: async () => {
      const findings = await Array.fromAsync(examine(place.settings));
      return findings.flatMap(({ verdict, text }) => (verdict === 'FAULT' ? text : [])).join('\n');
    },
  };
}

const readOnly = (value: string) => `
  do $$ begin
    execute format('alter database %I set default_transaction_read_only = ${value}', current_database());
  end $$`;

const RECONNECT = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`;

/** PostgreSQL's answer to whatever needs new space. Changing a row still works, as on a real disk. */
const FILL_DISK = `
  create function no_room_for_table() returns event_trigger language plpgsql
    as $$ begin raise disk_full; end $$;
  create function no_room_for_row() returns trigger language plpgsql
    as $$ begin raise disk_full; end $$;
  create trigger no_room before insert on event execute function no_room_for_row();
  create event trigger no_room on ddl_command_start when tag in ('CREATE TABLE AS')
    execute function no_room_for_table()`;

test.each([
  { fault: 'read-only', causes: [readOnly('on'), RECONNECT], cure: readOnly('off') },
  {
    fault: 'disk_full',
    causes: [FILL_DISK],
    cure: 'drop function no_room_for_table, no_room_for_row cascade',
  },
])('$fault: taps, /healthz and doctor say so, and recover', async ({ fault, causes, cure }) => {
  const { server, tap, health, doctorsFaults } = await serve();
  await using operator = await openConnection(server.databaseUrl);
  await expect.poll(health).toEqual(READY);

  for (const statement of causes) await operator.query(statement);
  await expect.poll(health).toEqual([503, { status: 'database_unwritable' }]);
  expect(await tap()).toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(await doctorsFaults()).toMatch(fault);

  await operator.query(cure);
  await expect.poll(health).toEqual(READY);
  await expect.poll(tap).toHaveLength(1);
  await expect.poll(() => server.sent).toHaveLength(1);
  expect(await doctorsFaults()).not.toMatch(fault);
});

test.each(DUTIES)('/healthz fails when %s has stalled', async (stalled) => {
  const { server, health } = await serve();
  vi.spyOn(server.services.vitals, 'silenceOf').mockImplementation((duty) =>
    duty === stalled ? 2 * MINUTE : 0,
  );
  await expect.poll(health).toEqual([503, { status: `${stalled}_stalled` }]);
});

test('doctor finds a watchdog that is behind, and a van that no server watches', async () => {
  const stoppedClock = new Date();
  const { server, tap, doctorsFaults } = await serve({ now: () => stoppedClock });
  expect(await doctorsFaults()).not.toMatch(/sweep|no server/);

  await expect
    .poll(async () => {
      await sql`update watchdog_turn set swept_at = now() - interval '5 min'`.execute(server.db);
      return doctorsFaults();
    })
    .toMatch('the last good sweep');

  await tap();
  await server.close();
  await expect.poll(doctorsFaults).toMatch('no server is running, and a van is on the road');
});

test('a gateway’s outage is no fault, but a message that no server takes is', async () => {
  const send = vi.fn(() => Promise.reject(new Error('The gateway is away')));
  const { server, tap, health, doctorsFaults } = await serve({
    dispatcher: { send },
    clock: testClock(),
  });
  await tap();
  await expect.poll(() => send).toHaveBeenCalled();
  await expect.poll(health).toEqual(READY);
  expect(await doctorsFaults()).not.toMatch('has been due');

  await server.close();
  await askDatabase(
    server.databaseUrl,
    `update message set due_at = now() - interval '1 min', updated_at = now() - interval '2 min'`,
  );
  expect(await doctorsFaults()).toMatch('has been due');
});

test('a new message has been due only since it was queued', async () => {
  const now = new Date();
  const { server } = await serve({ now: () => now });
  const { id, name, admin } = await addAcademy(server);
  // One transaction, so that the server's own worker does not take it.
  await server.db.transaction().execute(async (db) => {
    const variables = { academy: name, student: '김민준' };
    await queueMessages(db, server.services, [
      { academyId: id, type: 'boarding', recipient: admin.phone, occurredAt: now, variables },
    ]);
    expect(await deliveryLag(db, new Date(now.getTime() + MINUTE))).toBe(MINUTE);
  });
});

/** A server that has called its monitor once. The monitor never answers. */
async function serveMonitored() {
  const calls: unknown[] = [];
  const monitor = createServer(({ url }) => calls.push(url));
  await once(monitor.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => monitor.close().closeAllConnections());
  const { port } = monitor.address() as AddressInfo;
  let now = Date.now();
  const { server } = await serve({
    env: { HEARTBEAT_URL: `http://127.0.0.1:${port}/ping` },
    now: () => new Date(now),
  });
  await expect.poll(() => calls).toEqual(['/ping']);
  return { server, calls, bringNextSweep: () => (now += MINUTE) };
}

test('each good sweep calls HEARTBEAT_URL, though the monitor never answers', async () => {
  const { calls, bringNextSweep } = await serveMonitored();
  bringNextSweep();
  await expect.poll(() => calls).toEqual(['/ping', '/ping']);
});

test('the heartbeat stops while one academy’s alerts are behind', async () => {
  const { server, calls } = await serveMonitored();
  const warn = vi.spyOn(server.services.log, 'warn').mockReturnValue();
  await sql`update watchdog_turn set left_behind =
    jsonb_build_object(gen_random_uuid(), now() - interval '5 min')`.execute(server.db);

  server.services.vitals.beat('watchdog');
  await expect.poll(() => warn.mock.calls.length > 0 || calls.length > 1).toBe(true);
  expect(calls).toEqual(['/ping']);
});

test('the heartbeat stops while the disk is full, though sweeps go on', async () => {
  const { server, calls, bringNextSweep } = await serveMonitored();
  const warn = vi.spyOn(server.services.log, 'warn');
  const wasWithheld = () => warn.mock.calls.some(([, text]) => text === 'no heartbeat was sent');
  await using operator = await openConnection(server.databaseUrl);
  await operator.query(FILL_DISK);

  bringNextSweep();
  await expect.poll(() => wasWithheld() || calls.length > 1).toBe(true);
  expect(calls).toEqual(['/ping']);
});
