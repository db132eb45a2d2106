import { spawn } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { chmod, chown, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emptyDataDir } from '../../test/command.ts';
import { askDatabase } from './check-database.ts';
import { startPrivatePostgres } from './private-postgres.ts';

test('two commands share one PostgreSQL, under any path, for as long as either needs it', async () => {
  await using place = await emptyDataDir();
  await chmod(place.path, 0o711);
  const name = `학원 자료, ${'long'.repeat(30)}`;
  const folder = join(place.path, name);
  const [first, second] = await Promise.all([
    startPrivatePostgres(folder),
    startPrivatePostgres(folder),
  ]);
  const ask = (query: string) => askDatabase(second.urlOf('postgres'), query);

  expect(await readdir(place.path)).toEqual([name]);
  expect(await ask('show listen_addresses')).toBe('');
  expect(
    await ask("select array(select unnest(array['나래', '김민준', '강산']) order by 1)"),
  ).toEqual(['강산', '김민준', '나래']);

  const joiner = await startPrivatePostgres(folder);
  await Promise.all([first.stop(), second.stop()]);
  await expect.poll(() => ask('select 1')).toBe(1);

  await joiner.stop();
  expect(existsSync(join(folder, 'postmaster.pid'))).toBe(false);
});

test('after a power cut it starts, though another program now has its process number', async () => {
  await using place = await emptyDataDir();
  await chmod(place.path, 0o711);
  const folder = join(place.path, 'postgres');
  const before = await startPrivatePostgres(folder);
  const socketFolder = new URL(before.urlOf('postgres')).searchParams.get('host')!;
  const locks = [join(folder, 'postmaster.pid'), join(socketFolder, '.s.PGSQL.5432.lock')].map(
    (file) => ({ file, text: readFileSync(file, 'utf8') }),
  );
  await before.stop();

  const { uid, gid } = await stat(folder);
  using another = spawn('sleep', ['600'], { uid, gid, cwd: '/' });
  for (const { file, text } of locks) {
    await writeFile(file, text.replace(/^\d+/, String(another.pid)));
    await chown(file, uid, gid);
  }

  const after = await startPrivatePostgres(folder);
  expect(await askDatabase(after.urlOf('postgres'), 'select 1')).toBe(1);
  await after.stop();
  expect(another.signalCode).toBeNull();
});
