import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { addAcademy } from '../test/academy.ts';
import { emptyDataDir } from '../test/command.ts';
import { startDriving } from '../test/driving.ts';
import { startTestServer } from '../test/server.ts';
import { createLog } from './log.ts';

let written = '';
const log = createLog('debug', { write: (line) => (written += line) });
const server = await startTestServer({ log });
afterAll(server.close);

const PERSONAL = /\p{Script=Hangul}|Minjun|\+8210|0000-1234|@example|eyJ|37\.51|127\.05|hunter2/u;

test('a trip and its refusals are logged with no name, phone, token or coordinate', async () => {
  const van = await startDriving(await addAcademy(server), server.clock);
  await van.shownPath();
  const headers = { authorization: `Bearer ${await van.chaperone.token()}` };
  await fetch(`${server.url}/api/v1/trips?name=Minjun`, { headers });
  await fetch(`${server.url}/api/v1/students/${van.tripId}`, { headers });

  expect(written).toMatch(`"userId":"${van.chaperone.id}","code":"not_found"`);
  expect(written).toMatch('"code":"admin_only"');
  expect(written).not.toMatch(PERSONAL);
});

test('an error is logged without what it quotes', async () => {
  const rejected = await Promise.allSettled([
    sql`select ${'Minjun Kim'}::uuid`.execute(server.db),
    sql`insert into app_user (name, phone) values ('Minjun', '+821000001234')`.execute(server.db),
    Promise.try(() => JSON.parse('{"name": Minjun}')),
  ]);
  const errors = [
    ...rejected.map((result) => (result as PromiseRejectedResult).reason),
    new Error('김민준 010-0000-1234 at 37.512345,127.054321'),
    new Error('Mail failed', {
      cause: new Error('550 kim@example.com via smtp://me:hunter2@mail'),
    }),
  ];
  for (const err of errors) log.error({ err }, 'it failed');

  expect(written).toMatch(/"code":"22P02".*"code":"23502".*SyntaxError.*Mail failed/s);
  expect(written).not.toMatch(PERSONAL);
});

test('a log with no room ends nothing, and goes on once there is room', async () => {
  await using place = await emptyDataDir();
  const program = `
    import { truncate } from 'node:fs/promises';
    import { createLog } from ${JSON.stringify(new URL('log.ts', import.meta.url))};
    const log = createLog('info');
    for (let line = 0; line < 100; line++) log.info('filling the disk');
    await truncate('log');
    log.info('still here');`;
  const limited = 'ulimit -f 1; exec "$0" --input-type=module --eval "$1" >> log';
  await promisify(execFile)('sh', ['-c', limited, process.execPath, program], {
    cwd: place.path,
    timeout: 30_000,
    env: { PATH: process.env.PATH },
  });
  expect(await readFile(join(place.path, 'log'), 'utf8')).toMatch('still here');
});
