import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { getCACertificates } from 'node:tls';
import { postgresPrograms } from '../db/postgres-programs.ts';
import { OperatorError } from '../operator-error.ts';

export interface Postgres {
  databaseUrl: string;
  postgresMajor: number;
}

/** Runs one of PostgreSQL's own clients against the database. `scratch` is a private folder. */
export async function runPostgresTool(
  program: 'pg_dump' | 'psql',
  args: string[],
  { databaseUrl, postgresMajor }: Postgres,
  scratch: string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  // Any user of the machine can read a command line.
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  if (password) env.PGPASSWORD = password;
  url.password = '';
  url.searchParams.delete('password');
  // Unlike Node, these clients trust no authority until they are given a list.
  env.PGSSLROOTCERT = join(scratch, 'authorities.pem');
  await writeFile(env.PGSSLROOTCERT, getCACertificates().join('\n'));

  const folder = await postgresPrograms({ program, major: postgresMajor });
  const child = spawn(join(folder, program), ['--no-password', '--dbname', url.href, ...args], {
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [complaint] = await Promise.all([text(child.stderr), once(child, 'close')]);
  if (child.exitCode !== 0) throw new OperatorError(`${program} failed: ${complaint.trim()}`);
}
