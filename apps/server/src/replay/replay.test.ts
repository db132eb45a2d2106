import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listStaff } from '@pickup/core/contract/staff';
import { getTrip, listTrips } from '@pickup/core/contract/trips';
import { millisOf } from '@pickup/core/seoul-time';
import { afterAll, expect, test } from 'vitest';
import { testClock } from '../../test/clock.ts';
import { emptyDataDir, runCommand } from '../../test/command.ts';
import { startTestServer } from '../../test/server.ts';
import { postgresPrograms } from '../db/postgres-programs.ts';
import { createAcademy } from '../features/accounts/index.ts';
import { inventAccount } from './invented-staff.ts';

const server = await startTestServer({ clock: testClock(), messageViewerUrl: '/trial' });
const folder = await emptyDataDir();
afterAll(() => server.close().then(() => folder.remove()));

const email = 'director@example.com';
const director = await inventAccount(server.url, { name: '한지원', phone: '01000001001', email });
await createAcademy(server.services.database, {
  ...director.user,
  name: '한빛영어',
  at: new Date(),
});

// Five minutes due north, with a fix every five seconds.
const at = (seconds: number) => new Date(Date.UTC(2025, 9, 28, 6, 0, seconds)).toISOString();
const latAt = (seconds: number) => Number((37.512345 + seconds / 10_000).toFixed(6));
const LNG = 127.054321;
const STOPS = { 차고지: 0, 공원: 100, 도서관: 200, 종점: 300 };
const stops = Object.entries(STOPS);
const FILES = {
  'fixes.csv': [
    'trip,route,recordedAt,lat,lng',
    ...Array.from({ length: 61 }, (_, n) => ['7,north', at(n * 5), latAt(n * 5), LNG]),
  ],
  'stops.csv': [
    'route,stop,name,lat,lng,timetableMinute',
    ...stops.map(([name, seconds], stop) => ['north', stop, name, latAt(seconds), LNG, 0]),
  ],
  'arrivals.csv': [
    'trip,route,stop,arrivedAt',
    ...stops.map(([, seconds], stop) => ['7,north', stop, at(seconds)]),
  ],
};
for (const [name, rows] of Object.entries(FILES))
  await writeFile(join(folder.path, name), rows.join('\n'));

const replay = (url: string) =>
  runCommand(['replay', '.', '--url', url, '--password', director.password], folder.env);
const replayed = await replay(server.url);

test('a recorded trip replays with its own stops, times and path', async () => {
  const [listed] = await director.call(listTrips, {
    query: {
      date: (await server.db.selectFrom('trip').select('day').executeTakeFirstOrThrow()).day,
    },
  });
  expect(replayed).toEqual({
    code: 0,
    output: `Trip 7: ${server.url}/admin/trips/${listed!.id}\n`,
  });

  const { state, startedAt, events, points } = await director.call(getTrip, { params: listed! });
  const alightings = events
    .filter(({ type }) => type === 'alighting')
    .map(({ stopName, occurredAt }) => [
      stopName,
      (millisOf(occurredAt) - millisOf(startedAt)) / 1000,
    ]);
  expect(state).toBe('ended');
  expect(alightings).toEqual(
    stops.slice(1).map(([name, seconds]) => [name, expect.closeTo(seconds, -1)]),
  );
  expect(points.map(({ lat }) => lat)).toEqual(Array.from({ length: 11 }, (_, n) => latAt(n * 30)));
  expect(await director.call(listStaff)).toHaveLength(1);
});

test('a dump of the database holds no coordinate and no password', async () => {
  const program = join(await postgresPrograms(), 'pg_dump');
  const dump = execFileSync(program, [server.databaseUrl], { encoding: 'utf8' });
  const asDouble = Buffer.from(Float64Array.of(LNG).buffer);
  const asText = [String(LNG), '37.51234', director.password];
  const asBytes = [
    asDouble,
    Buffer.from(asDouble).reverse(),
    ...asText.map((it) => Buffer.from(it)),
  ];

  expect(dump).toContain('$argon2id$');
  for (const secret of [...asText, ...asBytes.map((it) => it.toString('hex'))]) {
    expect(dump).not.toContain(secret);
  }
});

test('a server that sends real messages is refused', async () => {
  const real = await startTestServer();
  expect(await replay(real.url).finally(real.close)).toMatchObject({
    code: 1,
    output: expect.stringContaining('No trial'),
  });
});
