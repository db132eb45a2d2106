import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrate } from '../src/db/migrate.ts';
import { startPrivatePostgres } from '../src/db/private-postgres.ts';

const TEMPLATE = 'migrated';

async function createDatabase(name: string, template: string) {
  const url = new URL(process.env.TEST_POSTGRES_URL!);
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`create database ${name} template ${template}`).finally(() => client.end());
  url.pathname = name;
  return url.href;
}

const newName = () => `t${randomUUID().replaceAll('-', '')}`;

/** An empty, migrated database of the caller's own. */
export const freshDatabase = () => createDatabase(newName(), TEMPLATE);

/** A database that no server has ever opened. */
export const blankDatabase = () => createDatabase(newName(), 'template0');

/** The global set-up of every test runner: one throwaway PostgreSQL. Returns its teardown. */
export default async function startTestPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'pickup-test-'));
  await chmod(folder, 0o711);
  const postgres = await startPrivatePostgres(join(folder, 'db'), {
    fsync: 'off',
    max_connections: '400',
  });
  process.env.TEST_POSTGRES_URL = postgres.urlOf('postgres');
  const stop = async () => {
    await postgres.stop();
    await rm(folder, { recursive: true });
  };

  try {
    await migrate(await createDatabase(TEMPLATE, 'template0'));
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}
