import { listStudents } from '@pickup/core/contract/students';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addAcademy } from '../../test/academy.ts';
import { startPgBouncer } from '../../test/pgbouncer.ts';
import { blankDatabase } from '../../test/postgres.ts';
import { startTestServer } from '../../test/server.ts';
import { checkDatabase } from './check-database.ts';

test.each([
  ['drops', 'options'],
  ['refuses', 'extra_float_digits'],
])('academies stay apart behind a PgBouncer that %s start-up options', async (_, ignored) => {
  await using stack = new AsyncDisposableStack();
  const settings = { ignore_startup_parameters: ignored };
  const { url } = stack.use(await startPgBouncer(await blankDatabase(), settings));
  await checkDatabase(url);
  const server = stack.adopt(await startTestServer({ databaseUrl: url }), (it) => it.close());
  const ours = await addAcademy(server);
  const van = await ours.addVan(['김민준']);
  await (await addAcademy(server)).addStudent({ name: '이서연' }, []);

  const listed = JSON.stringify(await ours.admin.call(listStudents));
  expect(listed).toMatch('김민준');
  expect(listed).not.toMatch('이서연');

  await van.tap('boarding', van.students);
  await expect.poll(() => server.sent).toHaveLength(1);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  const { rows } = await sql`show statement_timeout`.execute(server.db);
  expect(rows).toEqual([{ statementTimeout: '10s' }]);
});

test('a PgBouncer in transaction mode is refused', async () => {
  await using pooler = await startPgBouncer(await blankDatabase(), { pool_mode: 'transaction' });
  await expect(checkDatabase(pooler.url)).rejects.toThrow('must be in session mode');
});
