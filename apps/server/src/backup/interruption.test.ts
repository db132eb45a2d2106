import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { emptyDataDir, startCommand } from '../../test/command.ts';
import { blankDatabase, freshDatabase } from '../../test/postgres.ts';
import { openSite } from '../cli/site.ts';
import { askDatabase } from '../db/check-database.ts';
import { writeBackup } from './archive.ts';

const PATIENTLY = { timeout: 40_000 };

/** Kills the command at the moment when it comes to wait for a lock that `hold` has taken. */
async function killMidway(args: string[], env: Record<string, string>, hold: string) {
  const url = env.DATABASE_URL!;
  const tools = `select from pg_stat_activity
    where datname = current_database() and application_name in ('pg_dump', 'psql')`;
  const holder = new pg.Client(url);
  await holder.connect();
  await holder.query(hold);
  await using command = startCommand(args, env);
  const isWaiting = `select exists (${tools} and wait_event_type = 'Lock')`;
  await vi.waitUntil(() => askDatabase(url, isWaiting), PATIENTLY);
  await command.kill('SIGKILL');
  await holder.end();
  await vi.waitUntil(() => askDatabase(url, `select not exists (${tools})`), PATIENTLY);
}

test('a backup that is killed leaves nothing behind', async () => {
  await using place = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  await killMidway(['backup', 'backup.tgz'], place.env, 'begin; lock table student');
  await expect.poll(() => readdir(place.path)).toEqual(['secrets.json']);
});

test('a restore that is killed leaves no dump, and no half of a database', async () => {
  await using here = await emptyDataDir({ DATABASE_URL: await freshDatabase() });
  await using site = await openSite(here.settings);
  // Far more than a pipe holds, so that the end of the dump is never handed over.
  await askDatabase(
    site.databaseUrl,
    "insert into academy (name) select repeat('x', 1000) from generate_series(1, 3000) returning 1",
  );
  const file = join(here.path, 'backup.tgz');
  await writeBackup(file, site, here.secretsFile);

  const DATABASE_URL = await blankDatabase();
  await using there = await emptyDataDir({ DATABASE_URL });
  const holdUpTables = `
    create function wait() returns event_trigger language plpgsql
      as 'begin perform pg_advisory_lock(1); end';
    create event trigger wait on ddl_command_end execute function wait();
    select pg_advisory_lock(1)`;
  await killMidway(['restore', file], there.env, holdUpTables);

  expect(await readdir(there.path)).toEqual(['secrets.json']);
  expect(await askDatabase(DATABASE_URL, "select to_regclass('academy') is null")).toBe(true);
});
