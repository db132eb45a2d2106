import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { getCACertificates } from 'node:tls';
import { postgresPrograms } from '../db/postgres-programs.ts';
import { OperatorError } from '../operator-error.ts';

export interface Postgres {
  databaseUrl: string;
  postgresMajor: number;
}

/** Runs one of PostgreSQL's own clients against the database. `talk` feeds it or reads from it. */
export async function runPostgresTool(
  program: 'pg_dump' | 'psql',
  args: string[],
  { databaseUrl, postgresMajor }: Postgres,
  talk: (child: ChildProcessWithoutNullStreams) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  // Any user of the machine can read a command line.
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  if (password) env.PGPASSWORD = password;
  url.password = '';
  url.searchParams.delete('password');
  // Unlike Node, these clients trust no authority until they are given a list.
  await using scratch = await mkdtempDisposable(join(tmpdir(), 'pickup-authorities-'));
  env.PGSSLROOTCERT = join(scratch.path, 'authorities.pem');
  await writeFile(env.PGSSLROOTCERT, getCACertificates().join('\n'));

  const folder = await postgresPrograms({ program, major: postgresMajor });
  const child = spawn(join(folder, program), ['--no-password', '--dbname', url.href, ...args], {
    env,
  });
  const talking = talk(child);
  talking.catch(() => child.kill());
  const [complaint] = await Promise.all([text(child.stderr), once(child, 'close')]);
  // If the client gave up by itself, its complaint says more than the broken pipe does.
  if (child.exitCode === 0 || !complaint) await talking;
  if (child.exitCode !== 0) throw new OperatorError(`${program} failed: ${complaint.trim()}`);
}
