import pg from 'pg';
import { OperatorError, reasonOf } from '../operator-error.ts';
import { OLDEST_POSTGRES } from './postgres-programs.ts';

/** One value, over a connection of its own. */
export async function askDatabase(url: string, query: string): Promise<unknown> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  const answer = client.query<unknown[]>({ text: query, rowMode: 'array' });
  return (await answer.finally(() => client.end())).rows[0]?.[0];
}

/** Refuses a database that does not answer or does not suit, and returns its major version. */
export async function checkDatabase(url: string): Promise<number> {
  const [version, encoding] = await Promise.all([
    askDatabase(url, 'show server_version_num'),
    askDatabase(url, 'show server_encoding'),
  ]).catch((error: unknown) => {
    throw new OperatorError(`The database could not be reached: ${reasonOf(error)}`);
  });
  const major = Math.floor(Number(version) / 10_000);
  if (major < OLDEST_POSTGRES) {
    throw new OperatorError(`This needs PostgreSQL ${OLDEST_POSTGRES} or later, not ${major}.`);
  }
  if (encoding !== 'UTF8') throw new OperatorError("The database's encoding must be UTF8.");
  return major;
}
