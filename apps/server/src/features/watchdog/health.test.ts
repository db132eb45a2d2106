import { getWatchdogState, listAlerts } from '@pickup/core/contract/alerts';
import { HOUR, MINUTE, SECOND } from '@pickup/core/seoul-time';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addAcademy, type TestAcademy } from '../../../test/academy.ts';
import { startTestServer } from '../../../test/server.ts';
import { stoppedClock } from '../../../test/watched-server.ts';
import { sweep } from './sweep.ts';
import { MAX_WATCHDOG_LAG, SWEEP_INTERVAL, watchdogLag } from './turns.ts';

const PATIENTLY = { timeout: 15_000 };

/** A server that has swept once, and sweeps again when its clock is moved. */
async function startSweepingServer() {
  const server = await startTestServer({ clock: stoppedClock(), watchdog: true });
  onTestFinished(server.close);
  const { metrics, vitals, log } = server.services;
  async function lastSweep() {
    const gauge = await metrics.getSingleMetric('pickup_watchdog_last_sweep_seconds')!.get();
    return gauge.values[0]!.value;
  }
  await expect.poll(lastSweep, PATIENTLY).toBeGreaterThan(0);
  await sql`update watchdog_turn set swept_at = now() - interval '1 hour'`.execute(server.db);

  const beat = vi.spyOn(vitals, 'beat');
  const error = vi.spyOn(log, 'error').mockReturnValue();
  return {
    ...server,
    lastSweep,
    beats: () => beat.mock.calls.filter(([duty]) => duty === 'watchdog').length,
    errors: () => error.mock.calls.map(([, message]) => message),
    async academyWithChildAboard() {
      const academy = await addAcademy(server);
      const van = await academy.addVan(['김민준']);
      await van.tap('boarding', van.students);
      return academy;
    },
  };
}

const isBehind = async ({ admin }: TestAcademy) => (await admin.call(getWatchdogState)).behind;
const alertsOf = ({ admin }: TestAcademy) => admin.call(listAlerts);

test('academies that a frozen server has locked fall behind alone, and fail no server', async () => {
  const server = await startSweepingServer();
  const frozen = new pg.Client(server.databaseUrl);
  await frozen.connect();
  onTestFinished(() => frozen.end());
  const locked: TestAcademy[] = [];
  while (locked.length < 3) {
    const academy = await server.academyWithChildAboard();
    await frozen.query(`select pg_advisory_lock(hashtext('watchdog'), hashtext($1))`, [academy.id]);
    locked.push(academy);
  }
  const free = await server.academyWithChildAboard();
  const before = await server.lastSweep();

  server.clock.advance(20 * MINUTE);
  await expect.poll(() => alertsOf(free), PATIENTLY).toHaveLength(1);
  await expect.poll(server.beats, PATIENTLY).toBe(1);
  expect(server.errors()).toContain('could not update alerts');
  expect(await server.lastSweep()).toBe(before);
  expect(await Promise.all([free, ...locked].map(isBehind))).toEqual([false, true, true, true]);
  expect(await watchdogLag(server.db)).toBeGreaterThanOrEqual(HOUR);

  await frozen.query('select pg_advisory_unlock_all()');
  server.clock.advance(SWEEP_INTERVAL);
  await expect.poll(server.beats, PATIENTLY).toBe(2);
  for (const academy of locked) expect(await alertsOf(academy)).toHaveLength(1);
  expect(await server.lastSweep()).toBeGreaterThan(before);
  expect(await watchdogLag(server.db)).toBeLessThan(MAX_WATCHDOG_LAG);
});

test('an alert that falls due between two sweeps does not wait for the second', async () => {
  const server = await startSweepingServer();
  const academy = await addAcademy(server);
  const van = await academy.addVan(['김민준', '이서연', '박서준', '최지우', '정하윤']);
  await van.tap('boarding', van.students);
  await van.tap('arrival', van.students.slice(4));
  server.clock.advance(55 * SECOND);
  await van.tap('arrival', van.students.slice(3, 4));
  await expect.poll(server.beats, PATIENTLY).toBe(1);
  // So far it is a long line that is getting off, and the watchdog must see that it has ended.
  await sweep(server.services);
  await van.tap('arrival', van.students.slice(1, 3));

  server.clock.advance(5 * SECOND);
  await expect.poll(() => alertsOf(academy), PATIENTLY).toHaveLength(1);
  expect(server.beats()).toBe(1);
});

test('a server trusts another’s turn only while good sweeps come of it', async () => {
  const server = await startSweepingServer();
  async function loseTurn() {
    const next = new Date(server.clock.now().getTime() + SWEEP_INTERVAL);
    await server.db.updateTable('watchdogTurn').set({ takenAt: next }).execute();
    const beats = server.beats();
    server.clock.set(next.toISOString());
    await expect.poll(server.beats, PATIENTLY).toBe(beats + 1);
  }

  const first = await server.lastSweep();
  await loseTurn();
  const second = await server.lastSweep();
  expect(second).toBeGreaterThan(first);

  await loseTurn();
  expect(await server.lastSweep()).toBe(second);
});
